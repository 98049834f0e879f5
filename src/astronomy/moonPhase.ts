// Chapter and formula numbers refer to Jean Meeus, Astronomical Algorithms, 2nd edition.
import { normalizeAngle, sin } from './angles';
import { getSunLongitude, toJulianCenturies } from './sunPosition';

/** The moon's ecliptic longitude in degrees, without nutation (chapter 47). */
function getMoonLongitude(centuries: number): number {
  // Formulas 47.1 to 47.5.
  const meanLongitude = 218.3164477 + 481_267.88123421 * centuries;
  const meanElongation = 297.8501921 + 445_267.1114034 * centuries;
  const sunAnomaly = 357.5291092 + 35_999.0502909 * centuries;
  const moonAnomaly = 134.9633964 + 477_198.8675055 * centuries;
  const argumentOfLatitude = 93.272095 + 483_202.0175233 * centuries;
  // The terms of table 47.A that exceed 0.03°.
  return (
    meanLongitude +
    6.288774 * sin(moonAnomaly) +
    1.274027 * sin(2 * meanElongation - moonAnomaly) +
    0.658314 * sin(2 * meanElongation) +
    0.213618 * sin(2 * moonAnomaly) -
    0.185116 * sin(sunAnomaly) -
    0.114332 * sin(2 * argumentOfLatitude) +
    0.058793 * sin(2 * meanElongation - 2 * moonAnomaly) +
    0.057066 * sin(2 * meanElongation - sunAnomaly - moonAnomaly) +
    0.053322 * sin(2 * meanElongation + moonAnomaly) +
    0.045758 * sin(2 * meanElongation - sunAnomaly) -
    0.040923 * sin(sunAnomaly - moonAnomaly) -
    0.03472 * sin(meanElongation) -
    0.030383 * sin(sunAnomaly + moonAnomaly)
  );
}

/** Degrees in [0, 360): 0 is new moon, 90 first quarter, 180 full and 270 last quarter. */
export function getMoonElongation(instant: number): number {
  const centuries = toJulianCenturies(instant);
  return normalizeAngle(
    getMoonLongitude(centuries) - getSunLongitude(centuries),
  );
}
