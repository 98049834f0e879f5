// Where the sun does not rise or set, times are taken from a latitude nearer the equator.
// That latitude is a continuous function of the declination, so the times do not jump.
import { getNoonDeclination, type SolarDay } from '../astronomy/solarDay';

/** Asr is defined by the noon shadow, which needs the sun's centre above the horizon. */
const MIN_NOON_ALTITUDE_DEGREES = 1;
/** How far the sun sinks below the horizon in an estimated night: enough for over two hours. */
const ESTIMATED_NIGHT_DEPTH_DEGREES = 1;

/** Each equals the location's own latitude unless its times are estimated. */
export interface ReferenceLatitudes {
  morning: number;
  noon: number;
  evening: number;
}

function limitForPolarNight(latitude: number, noonDeclination: number): number {
  const maxZenithDistance = 90 - MIN_NOON_ALTITUDE_DEGREES;
  return Math.min(
    noonDeclination + maxZenithDistance,
    Math.max(noonDeclination - maxZenithDistance, latitude),
  );
}

/**
 * A real night is kept however short it is, because a lower latitude would put iftar
 * before sunset. Real nights shrink to zero, so the estimated ones grow from zero.
 */
function limitForPolarDay(
  latitude: number,
  midnightDeclination: number,
  horizon: number,
): number {
  const midnightAltitude = Math.abs(latitude + midnightDeclination) - 90;
  const excess = midnightAltitude - horizon;
  if (excess <= 0) {
    return latitude;
  }
  const nightDepth = Math.min(excess, ESTIMATED_NIGHT_DEPTH_DEGREES);
  return latitude - Math.sign(latitude) * (excess + nightDepth);
}

/** `horizon` is the sun's altitude at sunrise and sunset. */
export function getReferenceLatitudes(
  day: SolarDay,
  latitude: number,
  horizon: number,
): ReferenceLatitudes {
  const noon = limitForPolarNight(latitude, getNoonDeclination(day));
  return {
    morning: limitForPolarDay(noon, day.startPosition.declination, horizon),
    noon,
    evening: limitForPolarDay(noon, day.endPosition.declination, horizon),
  };
}
