import { getSunPosition } from '../../../src/astronomy/sunPosition';
import { SECOND_MS } from '../../../src/time/durations';

// Examples 25.a and 28.a of Meeus are for 1992 October 13.0 in dynamical time.
const EXAMPLE_INSTANT = Date.parse('1992-10-12T23:59:01Z');

test("the declination equals Meeus's worked example", () => {
  expect(getSunPosition(EXAMPLE_INSTANT).declination).toBeCloseTo(-7.78507, 3);
});

test("the equation of time is within 2 s of Meeus's worked example", () => {
  const expectedMs = (13 * 60 + 42.6) * SECOND_MS;
  const { equationOfTimeMs } = getSunPosition(EXAMPLE_INSTANT);
  expect(Math.abs(equationOfTimeMs - expectedMs)).toBeLessThan(2 * SECOND_MS);
});
