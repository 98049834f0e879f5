import { convertEpochDayToHijri, RAMADAN } from '../hijri/hijriCalendar';
import type { Settings } from '../settings/settings';
import { fromEpochDay, toEpochDay } from '../time/calendarDates';
import { MINUTE_MS, padTwoDigits } from '../time/durations';
import { computeDaylight } from './daylight';
import { computePrayerCycle, type PrayerCycle } from './prayerCycle';
import { PRAYER_NAMES, type PrayerDay } from './prayerDay';
import { createSolarDateConverter } from './solarDate';

/** lodash's `memoize` is several times slower than a Map on numeric keys. */
function memoizeByDay<Result>(compute: (epochDay: number) => Result) {
  const results = new Map<number, Result>();
  return (epochDay: number): Result => {
    let result = results.get(epochDay);
    if (result === undefined) {
      result = compute(epochDay);
      results.set(epochDay, result);
    }
    return result;
  };
}

/** Equals `toISOString` for an `instant` on a whole minute, but reuses the formatted date. */
function formatInstant(
  instant: number,
  formatDate: typeof fromEpochDay,
): string {
  const epochMinute = instant / MINUTE_MS;
  const epochHour = Math.floor(epochMinute / 60);
  const date = formatDate(Math.floor(epochHour / 24));
  return `${date}T${padTwoDigits(epochHour % 24)}:${padTwoDigits(epochMinute % 60)}:00.000Z`;
}

/** A day takes its morning from the cycle that ends on it, and the rest from the one that starts. */
function joinCycles(
  ending: PrayerCycle,
  starting: PrayerCycle,
  formatDate: typeof fromEpochDay,
) {
  return {
    times: {
      Fajr: formatInstant(ending.times.Fajr, formatDate),
      Sunrise: formatInstant(ending.times.Sunrise, formatDate),
      Dhuhr: formatInstant(starting.times.Dhuhr, formatDate),
      Asr: formatInstant(starting.times.Asr, formatDate),
      Maghrib: formatInstant(starting.times.Maghrib, formatDate),
      Isha: formatInstant(starting.times.Isha, formatDate),
    },
    estimatedPrayers: PRAYER_NAMES.filter(prayer =>
      prayer === 'Fajr' || prayer === 'Sunrise'
        ? ending.isEstimated[prayer]
        : starting.isEstimated[prayer],
    ),
  };
}

/**
 * Returns `dayCount` days from `startDate`, a date in `settings.timezone`, or none without
 * a location. It omits dates outside the hijri table, and a date that the zone skipped by
 * crossing the date line. A date's result depends on `settings` alone.
 */
export function computePrayerDays(
  settings: Settings,
  startDate: string,
  dayCount: number,
): PrayerDay[] {
  const { latitude, longitude, timezone } = settings;
  if (latitude === null || longitude === null) {
    return [];
  }
  const locatedSettings = { ...settings, latitude, longitude };

  // Adjacent days share a night, so each step is computed once and looked up again.
  const formatDate = memoizeByDay(fromEpochDay);
  const getHijriDate = memoizeByDay(epochDay =>
    convertEpochDayToHijri(epochDay, settings),
  );
  const getSolarEpochDay = memoizeByDay(
    createSolarDateConverter(longitude, timezone),
  );
  const getDaylight = memoizeByDay(solarEpochDay =>
    computeDaylight(locatedSettings, solarEpochDay),
  );
  const getCycle = memoizeByDay(epochDay =>
    computePrayerCycle(locatedSettings, {
      dayBefore: getDaylight(getSolarEpochDay(epochDay)),
      dayAfter: getDaylight(getSolarEpochDay(epochDay) + 1),
      followsRamadanDay: getHijriDate(epochDay)?.hijriMonth === RAMADAN,
    }),
  );

  const days: PrayerDay[] = [];
  const startEpochDay = toEpochDay(startDate);
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const epochDay = startEpochDay + dayIndex;
    const hijriDate = getHijriDate(epochDay);
    const isSkipped =
      getSolarEpochDay(epochDay) === getSolarEpochDay(epochDay - 1);
    if (hijriDate && !isSkipped) {
      days.push({
        date: formatDate(epochDay),
        ...joinCycles(getCycle(epochDay - 1), getCycle(epochDay), formatDate),
        ...hijriDate,
      });
    }
  }
  return days;
}
