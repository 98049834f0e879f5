import { convertEpochDayToHijri, RAMADAN } from '../hijri/hijriCalendar';
import type { Settings } from '../settings/settings';
import { fromEpochDay, toEpochDay } from '../time/calendarDates';
import { padTwoDigits } from '../time/durations';
import { computeDaylight } from './daylight';
import { computePrayerCycle, type PrayerCycle } from './prayerCycle';
import { PRAYER_NAMES, type PrayerDay } from './prayerDay';
import { createSolarDateConverter } from './solarDate';

/** lodash's `memoize` keeps numeric keys in a plain object, which is slower than a Map. */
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

/** Gives the format of `toISOString`, which is slower than the whole calculation of a time. */
function formatMinute(
  epochMinute: number,
  formatDate: typeof fromEpochDay,
): string {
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
      Fajr: formatMinute(ending.times.Fajr, formatDate),
      Sunrise: formatMinute(ending.times.Sunrise, formatDate),
      Dhuhr: formatMinute(starting.times.Dhuhr, formatDate),
      Asr: formatMinute(starting.times.Asr, formatDate),
      Maghrib: formatMinute(starting.times.Maghrib, formatDate),
      Isha: formatMinute(starting.times.Isha, formatDate),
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
