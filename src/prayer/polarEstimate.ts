// Where the sun does not rise or set, times are taken from a latitude nearer the equator.
// That latitude is a continuous function of the declination, so the times do not jump.
import { clamp } from 'lodash-es';
import {
  getMidnightAltitude,
  getNoonDeclination,
  HORIZON_DEGREES,
  type Direction,
  type SolarDay,
} from '../astronomy/solarDay';

/** Asr is defined by the noon shadow, which needs the sun's centre above the horizon. */
const MAX_NOON_ZENITH_DEGREES = 89;
/** Nearer the pole, the midnight sun stays too high to cast Asr's shadow. */
const MAX_ASR_LATITUDE_DEGREES = 80;
/** How far the sun sinks below the horizon in an estimated night: enough for over two hours. */
const ESTIMATED_NIGHT_DEPTH_DEGREES = 1;

/** Each equals the location's own latitude unless its times are estimated. */
export interface ReferenceLatitudes {
  morning: number;
  asr: number;
  evening: number;
}

/**
 * A real night is kept however short it is, because a lower latitude would put iftar
 * before sunset. Real nights shrink to zero, so the estimated ones grow from zero.
 */
function limitForMidnightSun(
  day: SolarDay,
  latitude: number,
  direction: Direction,
): number {
  const heightAboveHorizon =
    getMidnightAltitude(day, latitude, direction) - HORIZON_DEGREES;
  if (heightAboveHorizon <= 0) {
    return latitude;
  }
  const nightDepth = Math.min(
    heightAboveHorizon,
    ESTIMATED_NIGHT_DEPTH_DEGREES,
  );
  return latitude - Math.sign(latitude) * (heightAboveHorizon + nightDepth);
}

function limitForPolarNight(day: SolarDay, latitude: number): number {
  const declination = getNoonDeclination(day);
  return clamp(
    latitude,
    declination - MAX_NOON_ZENITH_DEGREES,
    declination + MAX_NOON_ZENITH_DEGREES,
  );
}

export function getReferenceLatitudes(
  day: SolarDay,
  latitude: number,
): ReferenceLatitudes {
  const sunlitLatitude = limitForPolarNight(day, latitude);
  return {
    morning: limitForMidnightSun(day, sunlitLatitude, 'RISING'),
    asr: clamp(
      sunlitLatitude,
      -MAX_ASR_LATITUDE_DEGREES,
      MAX_ASR_LATITUDE_DEGREES,
    ),
    evening: limitForMidnightSun(day, sunlitLatitude, 'SETTING'),
  };
}
