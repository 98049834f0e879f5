// Chapter and formula numbers refer to Jean Meeus, Astronomical Algorithms, 2nd edition.
import { DAY_MS, SECOND_MS } from '../time/durations';
import { asin, atan2, cos, normalizeSignedAngle, sin } from './angles';

/** The time in which the sun's hour angle grows by one degree. */
export const MS_PER_DEGREE = DAY_MS / 360;

const J2000_INSTANT = Date.UTC(2000, 0, 1, 12);
const JULIAN_CENTURY_MS = 36_525 * DAY_MS;
/** Dynamical time minus UT (chapter 10). An error of a minute moves sunset by under 0.2 s. */
const DELTA_T_MS = 69 * SECOND_MS;
const ABERRATION_DEGREES = 0.00569;

export interface SunPosition {
  /** Degrees north of the celestial equator. */
  declination: number;
  /** Apparent minus mean solar time. */
  equationOfTimeMs: number;
}

/** Julian centuries of dynamical time since J2000.0 (formula 25.1). */
export function toJulianCenturies(instant: number): number {
  return (instant + DELTA_T_MS - J2000_INSTANT) / JULIAN_CENTURY_MS;
}

/** Formula 25.2. */
function getMeanLongitude(centuries: number): number {
  return 280.46646 + centuries * (36_000.76983 + centuries * 0.0003032);
}

/** The sun's ecliptic longitude in degrees, with aberration and without nutation (chapter 25). */
export function getSunLongitude(centuries: number): number {
  const meanAnomaly =
    357.52911 + centuries * (35_999.05029 - centuries * 0.0001537);
  const equationOfCenter =
    (1.914602 - 0.004817 * centuries) * sin(meanAnomaly) +
    (0.019993 - 0.000101 * centuries) * sin(2 * meanAnomaly) +
    0.000289 * sin(3 * meanAnomaly);
  return getMeanLongitude(centuries) + equationOfCenter - ABERRATION_DEGREES;
}

export function getSunPosition(instant: number): SunPosition {
  const centuries = toJulianCenturies(instant);
  const lunarNodeLongitude = 125.04 - 1934.136 * centuries;
  const nutation = -0.00478 * sin(lunarNodeLongitude);
  const longitude = getSunLongitude(centuries) + nutation;
  // Formulas 22.2 and 25.8.
  const obliquity =
    23.439291 - 0.0130042 * centuries + 0.00256 * cos(lunarNodeLongitude);
  // Formulas 25.6 and 25.7.
  const rightAscension = atan2(cos(obliquity) * sin(longitude), cos(longitude));
  const declination = asin(sin(obliquity) * sin(longitude));
  // Formula 28.1.
  const equationOfTime = normalizeSignedAngle(
    getMeanLongitude(centuries) -
      ABERRATION_DEGREES -
      rightAscension +
      nutation * cos(obliquity),
  );
  return { declination, equationOfTimeMs: equationOfTime * MS_PER_DEGREE };
}
