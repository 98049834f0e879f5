// Maghrib, Isha and Fajr as intervals from the two ends of a night, with their limits in
// the short nights of high latitudes.
import {
  findAltitudeTime,
  getMidnightAltitude,
  type Direction,
  type SolarDay,
} from '../astronomy/solarDay';
import type { HighLatitudeRule } from '../settings/settings';
import { MINUTE_MS } from '../time/durations';
import type { Daylight, LocatedSettings } from './daylight';
import { METHODS } from './methods';
import { getSeasonalTwilightMs } from './seasonalTwilight';

/** From this latitude, the Moonsighting Committee replaces its angles by a seventh of the night. */
const MOONSIGHTING_HIGH_LATITUDE_DEGREES = 55;

export interface Night {
  dayBefore: Daylight;
  dayAfter: Daylight;
  /** Whether the daytime of `dayBefore` is in Ramadan. */
  followsRamadanDay: boolean;
}

export interface Twilight {
  durationMs: number;
  /** Whether a share of the night set `durationMs`, in place of the method's own rule. */
  isLimited: boolean;
}

/** Returns the largest share of the night that a twilight of `angle` degrees may take. */
function getNightFraction(rule: HighLatitudeRule, angle: number): number {
  switch (rule) {
    case 'TWILIGHT_ANGLE':
      return angle / 60;
    case 'SEVENTH_OF_NIGHT':
      return 1 / 7;
    case 'MIDDLE_OF_NIGHT':
      return 1 / 2;
  }
}

function limitTwilight(
  durationMs: number,
  night: Night,
  nightFraction: number,
): Twilight {
  const limitMs =
    (night.dayAfter.sunrise - night.dayBefore.sunset) * nightFraction;
  return {
    durationMs: Math.min(durationMs, limitMs),
    isLimited: durationMs > limitMs,
  };
}

/** Returns null if the sun does not sink `angle` degrees below the horizon. */
function findAngleTime(
  sun: SolarDay,
  latitude: number,
  angle: number,
  direction: Direction,
): number | null {
  return getMidnightAltitude(sun, latitude, direction) <= -angle
    ? findAltitudeTime(sun, latitude, -angle, direction)
    : null;
}

/** The interval from sunset until the sun is at `angle`: infinite if it never is. */
function getDuskMs(day: Daylight, angle: number): number {
  const time = findAngleTime(day.sun, day.latitudes.evening, angle, 'SETTING');
  return time === null ? Infinity : time - day.sunset;
}

/** The interval from the sun at `angle` until sunrise: infinite if it never was. */
function getDawnMs(day: Daylight, angle: number): number {
  const time = findAngleTime(
    day.fajrAndAsrSun,
    day.latitudes.morning,
    angle,
    'RISING',
  );
  return time === null ? Infinity : day.sunrise - time;
}

function getAngleTwilight(
  settings: LocatedSettings,
  night: Night,
  prayer: 'Fajr' | 'Isha',
  angle: number,
): Twilight {
  const day = prayer === 'Fajr' ? night.dayAfter : night.dayBefore;
  const angleMs =
    prayer === 'Fajr' ? getDawnMs(day, angle) : getDuskMs(day, angle);
  if (settings.method !== 'MOONSIGHTING') {
    return limitTwilight(
      angleMs,
      night,
      getNightFraction(settings.highLatitudeRule, angle),
    );
  }
  const seasonalMs = getSeasonalTwilightMs(
    prayer,
    day.solarEpochDay,
    settings.latitude,
  );
  return Math.abs(settings.latitude) >= MOONSIGHTING_HIGH_LATITUDE_DEGREES
    ? limitTwilight(seasonalMs, night, 1 / 7)
    : { durationMs: Math.min(angleMs, seasonalMs), isLimited: false };
}

/** From sunset to Maghrib. */
export function getMaghribTwilight(
  settings: LocatedSettings,
  night: Night,
): Twilight {
  const { maghribAngle, fajrAngle } = METHODS[settings.method];
  if (maghribAngle === undefined) {
    return { durationMs: 0, isLimited: false };
  }
  // In proportion to its angle, so that Maghrib stays well before Isha under every rule.
  const nightFraction =
    getNightFraction(settings.highLatitudeRule, fajrAngle) *
    (maghribAngle / fajrAngle);
  return limitTwilight(
    getDuskMs(night.dayBefore, maghribAngle),
    night,
    nightFraction,
  );
}

/** From sunset to Isha. */
export function getIshaTwilight(
  settings: LocatedSettings,
  night: Night,
): Twilight {
  const { isha } = METHODS[settings.method];
  if ('angle' in isha) {
    return getAngleTwilight(settings, night, 'Isha', isha.angle);
  }
  const minutes = night.followsRamadanDay ? isha.ramadanMinutes : isha.minutes;
  // Not the household's rule: a seventh of the night would shorten Ramadan's interval in Makkah.
  return limitTwilight(minutes * MINUTE_MS, night, 1 / 2);
}

/** From Fajr to sunrise. */
export function getFajrTwilight(
  settings: LocatedSettings,
  night: Night,
): Twilight {
  return getAngleTwilight(
    settings,
    night,
    'Fajr',
    METHODS[settings.method].fajrAngle,
  );
}
