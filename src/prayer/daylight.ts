// Sunrise to sunset: the part of the calculation that needs no adjacent day.
import {
  createSolarDay,
  findAltitudeTime,
  getMidnightAltitude,
  getNoonDeclination,
  getShadowAltitude,
  getTransitTime,
  HORIZON_DEGREES,
  type SolarDay,
} from '../astronomy/solarDay';
import { getSunPosition, type SunPosition } from '../astronomy/sunPosition';
import type { AsrSchool, Settings } from '../settings/settings';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { METHODS, type FixedSunPosition } from './methods';
import {
  getReferenceLatitudes,
  type ReferenceLatitudes,
} from './polarEstimate';

const SHADOW_RATIOS: Record<AsrSchool, number> = { STANDARD: 1, HANAFI: 2 };

export type LocatedSettings = Settings & {
  latitude: number;
  longitude: number;
};

/** The instants are unrounded and have no offsets. */
export interface Daylight {
  solarEpochDay: number;
  /** The sun as the method models it. */
  sun: SolarDay;
  fajrAndAsrSun: SolarDay;
  latitudes: ReferenceLatitudes;
  sunrise: number;
  transit: number;
  asr: number;
  sunset: number;
  /** Sunset at the location, whatever the method models. Null under the midnight sun. */
  trueSunset: number | null;
}

function getSunPositionAtHour(
  solarEpochDay: number,
  utcHour: number,
): SunPosition {
  return getSunPosition(solarEpochDay * DAY_MS + utcHour * HOUR_MS);
}

function fixSunPosition(
  day: SolarDay,
  solarEpochDay: number,
  hours: FixedSunPosition,
): SolarDay {
  const { declination } = getSunPositionAtHour(
    solarEpochDay,
    hours.declinationHour,
  );
  const { equationOfTimeMs } = getSunPositionAtHour(
    solarEpochDay,
    hours.equationOfTimeHour,
  );
  const position = { declination, equationOfTimeMs };
  return {
    meanNoon: day.meanNoon,
    startPosition: position,
    endPosition: position,
  };
}

function findAsr(
  settings: LocatedSettings,
  solarEpochDay: number,
  sun: SolarDay,
  latitude: number,
): number {
  const { noonShadowHour } = METHODS[settings.method];
  const noonDeclination =
    noonShadowHour === undefined
      ? getNoonDeclination(sun)
      : getSunPositionAtHour(solarEpochDay, noonShadowHour).declination;
  const altitude = getShadowAltitude(
    latitude,
    noonDeclination,
    SHADOW_RATIOS[settings.asrSchool],
  );
  return findAltitudeTime(sun, latitude, altitude, 'SETTING');
}

function findTrueSunset(trueSun: SolarDay, latitude: number): number | null {
  return getMidnightAltitude(trueSun, latitude, 'SETTING') < HORIZON_DEGREES
    ? findAltitudeTime(trueSun, latitude, HORIZON_DEGREES, 'SETTING')
    : null;
}

export function computeDaylight(
  settings: LocatedSettings,
  solarEpochDay: number,
): Daylight {
  const { fixedSunPosition, horizonAngle } = METHODS[settings.method];
  const horizon = horizonAngle ? -horizonAngle : HORIZON_DEGREES;
  const trueSun = createSolarDay(solarEpochDay, settings.longitude);
  const fajrAndAsrSun = fixedSunPosition
    ? fixSunPosition(trueSun, solarEpochDay, fixedSunPosition)
    : trueSun;
  const sun = fixedSunPosition?.scope === 'ALL_TIMES' ? fajrAndAsrSun : trueSun;
  const latitudes = getReferenceLatitudes(sun, settings.latitude);
  return {
    solarEpochDay,
    sun,
    fajrAndAsrSun,
    latitudes,
    sunrise: findAltitudeTime(sun, latitudes.morning, horizon, 'RISING'),
    transit: getTransitTime(sun),
    asr: findAsr(settings, solarEpochDay, fajrAndAsrSun, latitudes.asr),
    sunset: findAltitudeTime(sun, latitudes.evening, horizon, 'SETTING'),
    trueSunset: findTrueSunset(trueSun, settings.latitude),
  };
}
