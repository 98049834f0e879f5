// Where the sun does not rise or set, times are taken from a latitude nearer the equator.
// That latitude is a continuous function of the declination, so the times do not jump.
import { clamp } from 'lodash-es';
import {
  getMidnightAltitude,
  getNoonDeclination,
  type SolarDay,
} from '../astronomy/solarDay';

/** Asr is defined by the noon shadow, which needs the sun's centre above the horizon. */
const MAX_NOON_ZENITH_DEGREES = 89;
/** How far the sun sinks below the horizon in an estimated night: enough for over two hours. */
const ESTIMATED_NIGHT_DEPTH_DEGREES = 1;

/** Each equals the location's own latitude unless its times are estimated. */
export interface ReferenceLatitudes {
  morning: number;
  noon: number;
  evening: number;
}

/**
 * `midnightHeight` is the sun's degrees above the horizon at midnight. A real night is kept
 * however short it is, because a lower latitude would put iftar before sunset. Real nights
 * shrink to zero, so the estimated ones grow from zero.
 */
function limitForPolarDay(latitude: number, midnightHeight: number): number {
  if (midnightHeight <= 0) {
    return latitude;
  }
  const nightDepth = Math.min(midnightHeight, ESTIMATED_NIGHT_DEPTH_DEGREES);
  return latitude - Math.sign(latitude) * (midnightHeight + nightDepth);
}

/** `horizon` is the sun's altitude at sunrise and sunset. */
export function getReferenceLatitudes(
  day: SolarDay,
  latitude: number,
  horizon: number,
): ReferenceLatitudes {
  const declination = getNoonDeclination(day);
  const noon = clamp(
    latitude,
    declination - MAX_NOON_ZENITH_DEGREES,
    declination + MAX_NOON_ZENITH_DEGREES,
  );
  return {
    morning: limitForPolarDay(
      noon,
      getMidnightAltitude(day, noon, 'RISING') - horizon,
    ),
    noon,
    evening: limitForPolarDay(
      noon,
      getMidnightAltitude(day, noon, 'SETTING') - horizon,
    ),
  };
}
