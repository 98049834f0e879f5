// What a year should hold. Only the prayer times come from the app: hijri months and
// wall-clock times come from Intl, and the alert rules are stated here a second time.
import { sortBy } from 'lodash-es';
import { computePrayerDays } from '../../src/prayer/computePrayerDays';
import { HOUR_MS, MINUTE_MS } from '../../src/time/durations';
import {
  createIqamahDay,
  createJumuahSessions,
  createMosqueDetails,
} from '../support/mosqueDetails';

/** With alerts 10 minutes ahead, these fall after, during, before and on their adhan. */
const IQAMAH_DELAY_MINUTES = {
  Fajr: 20,
  Dhuhr: 15,
  Asr: 12,
  Maghrib: 5,
  Isha: 10,
};
const JUMUAH_TIMES = [
  ['13:15', '13:30'],
  ['14:00', '14:15'],
  ['14:45', '15:00'],
];

const hijriMonthFormat = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
  month: 'numeric',
  timeZone: 'UTC',
});

function listIqamahs({ date, times }, wallTimeFormat) {
  const iqamahs = Object.entries(IQAMAH_DELAY_MINUTES).map(
    ([prayer, delayMinutes]) => ({
      prayer,
      time: Date.parse(times[prayer]) + delayMinutes * MINUTE_MS,
    }),
  );
  if (new Date(date).getUTCDay() !== 5) {
    return iqamahs;
  }
  const localNoon = wallTimeFormat.format(new Date(`${date}T12:00Z`));
  const utcOffsetMs = (Number.parseInt(localNoon, 10) - 12) * HOUR_MS;
  return [
    ...iqamahs.filter(({ prayer }) => prayer !== 'Dhuhr'),
    ...JUMUAH_TIMES.map(([, iqamahTime]) => ({
      prayer: 'Jumuah',
      time: Date.parse(`${date}T${iqamahTime}Z`) - utcOffsetMs,
    })),
  ];
}

function listStageAlerts({ date, times }) {
  if (hijriMonthFormat.format(new Date(date)) !== '9') {
    return [];
  }
  const targets = [
    { kind: 'SUHOOR', targetTime: Date.parse(times.Fajr) },
    { kind: 'IFTAR', targetTime: Date.parse(times.Maghrib) },
  ];
  return targets.flatMap(target =>
    [
      [10, 0.5],
      [5, 0.75],
      [1, 1],
    ].map(([minutes, volumeFactor]) => ({
      ...target,
      stage: `T${minutes}`,
      dueAt: target.targetTime - minutes * MINUTE_MS,
      volumeFactor,
    })),
  );
}

/** Returns a mosque's timetable, and each list of alerts in time order. */
export function createExpectedYear(settings, startDate, dayCount) {
  const days = computePrayerDays(settings, startDate, dayCount);
  const wallTimeFormat = new Intl.DateTimeFormat('en-GB', {
    timeStyle: 'short',
    timeZone: settings.timezone,
  });

  const adhans = days.flatMap(({ times }) =>
    Object.keys(IQAMAH_DELAY_MINUTES).map(prayer => ({
      kind: 'ADHAN',
      prayer,
      dueAt: Date.parse(times[prayer]),
      targetTime: Date.parse(times[prayer]),
    })),
  );
  const stages = days.flatMap(listStageAlerts);
  const iqamahAlerts = days
    .flatMap(day => listIqamahs(day, wallTimeFormat))
    .map(({ time }) => ({
      kind: 'IQAMAH',
      dueAt: time - 10 * MINUTE_MS,
      targetTime: time,
      volumeFactor: 1,
    }));

  const mosque = createMosqueDetails({
    timezone: settings.timezone,
    jumuahSessions: createJumuahSessions(...JUMUAH_TIMES),
    iqamahDays: days.map(day =>
      createIqamahDay(
        day.date,
        Object.fromEntries(
          listIqamahs(day, wallTimeFormat)
            .filter(({ prayer }) => prayer !== 'Jumuah')
            .map(({ prayer, time }) => [prayer, wallTimeFormat.format(time)]),
        ),
      ),
    ),
  });

  const alerts = sortBy([...adhans, ...stages, ...iqamahAlerts], 'dueAt');
  return { mosque, adhans, stages, alerts };
}
