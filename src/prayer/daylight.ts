// The part of a day's calculation that needs neither adjacent day.
import {
  createSolarDay,
  findAltitudeTime,
  HORIZON_DEGREES,
  type SolarDay,
} from '../astronomy/solarDay';
import { getSunPosition } from '../astronomy/sunPosition';
import type { Settings } from '../settings/settings';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { METHODS, type FixedSunPosition } from './methods';
import {
  getReferenceLatitudes,
  type ReferenceLatitudes,
} from './polarEstimate';

export type LocatedSettings = Settings & {
  latitude: number;
  longitude: number;
};

export interface Daylight {
  /** The date in mean solar time. */
  epochDay: number;
  trueSun: SolarDay;
  /** The sun as the method models it. */
  sun: SolarDay;
  fajrAndAsrSun: SolarDay;
  latitudes: ReferenceLatitudes;
  sunrise: number;
  sunset: number;
}

function fixSunPosition(
  day: SolarDay,
  epochDay: number,
  hours: FixedSunPosition,
): SolarDay {
  const getPositionAt = (hour: number) =>
    getSunPosition(epochDay * DAY_MS + hour * HOUR_MS);
  const position = {
    declination: getPositionAt(hours.declinationHour).declination,
    equationOfTimeMs: getPositionAt(hours.equationOfTimeHour).equationOfTimeMs,
  };
  return {
    meanNoon: day.meanNoon,
    startPosition: position,
    endPosition: position,
  };
}

export function computeDaylight(
  settings: LocatedSettings,
  epochDay: number,
): Daylight {
  const { fixedSunPosition, horizonAngle } = METHODS[settings.method];
  const horizon = horizonAngle ? -horizonAngle : HORIZON_DEGREES;
  const trueSun = createSolarDay(epochDay, settings.longitude);
  const fajrAndAsrSun = fixedSunPosition
    ? fixSunPosition(trueSun, epochDay, fixedSunPosition)
    : trueSun;
  const sun = fixedSunPosition?.scope === 'ALL_TIMES' ? fajrAndAsrSun : trueSun;
  const latitudes = getReferenceLatitudes(sun, settings.latitude, horizon);
  return {
    epochDay,
    trueSun,
    sun,
    fajrAndAsrSun,
    latitudes,
    sunrise: findAltitudeTime(sun, latitudes.morning, horizon, 'RISING'),
    sunset: findAltitudeTime(sun, latitudes.evening, horizon, 'SETTING'),
  };
}
