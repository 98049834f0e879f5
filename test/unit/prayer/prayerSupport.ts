import { computePrayerDays } from '../../../src/prayer/computePrayerDays';
import { PRAYER_NAMES } from '../../../src/prayer/prayerDay';
import { getPrayerTime } from '../../../src/prayer/timeline';
import { DEFAULT_SETTINGS } from '../../../src/settings/defaultSettings';
import { MINUTE_MS, padTwoDigits } from '../../../src/time/durations';
import { getWallTime, toInstant } from '../../../src/time/zones';

export function createSettings(latitude, longitude, timezone, overrides = {}) {
  return { ...DEFAULT_SETTINGS, latitude, longitude, timezone, ...overrides };
}

export const APIA = createSettings(-13.8333, -171.7667, 'Pacific/Apia');
export const TROMSO = createSettings(69.6492, 18.9553, 'Europe/Oslo');
export const REYKJAVIK = createSettings(
  64.1466,
  -21.9426,
  'Atlantic/Reykjavik',
);

export function computeDay(settings, date) {
  return computePrayerDays(settings, date, 1)[0];
}

export function listInstants(day) {
  return PRAYER_NAMES.map(prayer => getPrayerTime(day, prayer));
}

export function getMinutesBetween(day, firstPrayer, secondPrayer) {
  return (
    (getPrayerTime(day, secondPrayer) - getPrayerTime(day, firstPrayer)) /
    MINUTE_MS
  );
}

/** Returns the minutes from each of `instants` to the next. */
export function listGapMinutes(instants) {
  return instants
    .slice(1)
    .map((instant, index) => (instant - instants[index]) / MINUTE_MS);
}

/** Returns the wall times of `prayers` as a timetable prints them: "06:15 07:33". */
export function computeWallTimes(settings, date, prayers = PRAYER_NAMES) {
  const day = computeDay(settings, date);
  return prayers
    .map(prayer => getWallTime(getPrayerTime(day, prayer), settings.timezone))
    .map(({ hour, minute }) => `${padTwoDigits(hour)}:${padTwoDigits(minute)}`)
    .join(' ');
}

/** Returns how many minutes each of the six times lies from `wallTimes`: "06:15 07:33 …". */
export function listErrorMinutes(settings, date, wallTimes) {
  const instants = listInstants(computeDay(settings, date));
  return wallTimes
    .split(' ')
    .map(wallTime => toInstant(date, wallTime, settings.timezone))
    .map((expected, index) => Math.abs(instants[index] - expected) / MINUTE_MS);
}
