// Chapter and formula numbers refer to Jean Meeus, Astronomical Algorithms, 2nd edition.
import { DAY_MS } from '../time/durations';
import { atan2, cos, sin, tan } from './angles';
import { getSunPosition, MS_PER_DEGREE, type SunPosition } from './sunPosition';

/** The altitude of the sun's centre at sunrise and sunset: 34′ of refraction and 16′ of radius. */
export const HORIZON_DEGREES = -50 / 60;

const HALF_DAY_MS = DAY_MS / 2;
const MS_PER_RADIAN = HALF_DAY_MS / Math.PI;
const CONVERGENCE_TOLERANCE_MS = 1000;
const MAX_ITERATION_COUNT = 20;

/** The sun over one meridian, from one mean solar midnight to the next. */
export interface SolarDay {
  /** The instant of mean solar noon. */
  meanNoon: number;
  startPosition: SunPosition;
  endPosition: SunPosition;
}

export type Direction = 'RISING' | 'SETTING';

/** `epochDay` is the date in mean solar time at `longitude`. */
export function createSolarDay(epochDay: number, longitude: number): SolarDay {
  const start = epochDay * DAY_MS - longitude * MS_PER_DEGREE;
  return {
    meanNoon: start + HALF_DAY_MS,
    startPosition: getSunPosition(start),
    endPosition: getSunPosition(start + DAY_MS),
  };
}

/** Linear interpolation across a day errs by at most 0.001° and 0.1 s. */
function interpolatePosition(day: SolarDay, instant: number): SunPosition {
  const { meanNoon, startPosition: start, endPosition: end } = day;
  const fraction = 0.5 + (instant - meanNoon) / (2 * HALF_DAY_MS);
  return {
    declination:
      start.declination + fraction * (end.declination - start.declination),
    equationOfTimeMs:
      start.equationOfTimeMs +
      fraction * (end.equationOfTimeMs - start.equationOfTimeMs),
  };
}

export function getNoonDeclination(day: SolarDay): number {
  return interpolatePosition(day, day.meanNoon).declination;
}

export function getTransitTime(day: SolarDay): number {
  return day.meanNoon - interpolatePosition(day, day.meanNoon).equationOfTimeMs;
}

/** The sun's altitude at the midnight before its rising, or after its setting. */
export function getMidnightAltitude(
  day: SolarDay,
  latitude: number,
  direction: Direction,
): number {
  const { declination } =
    direction === 'RISING' ? day.startPosition : day.endPosition;
  return Math.abs(latitude + declination) - 90;
}

/**
 * Returns the instant at which the sun passes `altitude`, iterated to the sun's position
 * at that instant (chapter 15). If the sun does not reach `altitude`, returns the instant
 * of its closest approach: solar midnight or noon.
 */
export function findAltitudeTime(
  day: SolarDay,
  latitude: number,
  altitude: number,
  direction: Direction,
): number {
  const sign = direction === 'RISING' ? -1 : 1;
  const sinAltitude = sin(altitude);
  const sinLatitude = sin(latitude);
  const cosLatitude = cos(latitude);
  let time = day.meanNoon + (sign * HALF_DAY_MS) / 2;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const { declination, equationOfTimeMs } = interpolatePosition(day, time);
    const declinationRadians = (declination * Math.PI) / 180;
    // Formula 15.1.
    const cosHourAngle =
      (sinAltitude - sinLatitude * Math.sin(declinationRadians)) /
      (cosLatitude * Math.cos(declinationRadians));
    const hourAngleRadians = Math.acos(Math.min(1, Math.max(-1, cosHourAngle)));
    const previousTime = time;
    time =
      day.meanNoon - equationOfTimeMs + sign * hourAngleRadians * MS_PER_RADIAN;
    if (Math.abs(time - previousTime) < CONVERGENCE_TOLERANCE_MS) {
      break;
    }
  }
  return time;
}

/** Returns the sun's altitude when a shadow exceeds its noon length by `shadowRatio` object heights. */
export function getShadowAltitude(
  latitude: number,
  noonDeclination: number,
  shadowRatio: number,
): number {
  return atan2(1, shadowRatio + tan(Math.abs(latitude - noonDeclination)));
}
