import { memoize, range } from 'lodash-es';
import { convertEpochDayToHijri, RAMADAN } from '../hijri/hijriCalendar';
import type { Settings } from '../settings/settings';
import { fromEpochDay, toEpochDay } from '../time/calendarDates';
import { computeDaylight } from './daylight';
import { computePrayerCycle, type PrayerCycle } from './prayerCycle';
import { PRAYER_NAMES, type PrayerDay, type PrayerName } from './prayerDay';
import { toSolarEpochDay } from './solarDate';

/** A day takes its morning from the cycle that ends on it, and the rest from the one that starts. */
function joinCycles(endingCycle: PrayerCycle, startingCycle: PrayerCycle) {
  const selectCycle = (prayer: PrayerName) =>
    prayer === 'Fajr' || prayer === 'Sunrise' ? endingCycle : startingCycle;
  const formatTime = (prayer: PrayerName) =>
    new Date(selectCycle(prayer).times[prayer]).toISOString();
  return {
    times: {
      Fajr: formatTime('Fajr'),
      Sunrise: formatTime('Sunrise'),
      Dhuhr: formatTime('Dhuhr'),
      Asr: formatTime('Asr'),
      Maghrib: formatTime('Maghrib'),
      Isha: formatTime('Isha'),
    },
    estimatedPrayers: PRAYER_NAMES.filter(
      prayer => selectCycle(prayer).isEstimated[prayer],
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
  const getHijriDate = memoize((epochDay: number) =>
    convertEpochDayToHijri(epochDay, settings),
  );
  const getSolarEpochDay = memoize((epochDay: number) =>
    toSolarEpochDay(epochDay, longitude, timezone),
  );
  const getDaylight = memoize((solarEpochDay: number) =>
    computeDaylight(locatedSettings, solarEpochDay),
  );
  const getCycle = memoize((epochDay: number) =>
    computePrayerCycle(locatedSettings, {
      dayBefore: getDaylight(getSolarEpochDay(epochDay)),
      dayAfter: getDaylight(getSolarEpochDay(epochDay) + 1),
      followsRamadanDay: getHijriDate(epochDay)?.hijriMonth === RAMADAN,
    }),
  );

  const startEpochDay = toEpochDay(startDate);
  return range(startEpochDay, startEpochDay + dayCount, 1).flatMap(epochDay => {
    const hijriDate = getHijriDate(epochDay);
    const isSkipped =
      getSolarEpochDay(epochDay) === getSolarEpochDay(epochDay - 1);
    if (!hijriDate || isSkipped) {
      return [];
    }
    return {
      date: fromEpochDay(epochDay),
      ...joinCycles(getCycle(epochDay - 1), getCycle(epochDay)),
      ...hijriDate,
    };
  });
}
