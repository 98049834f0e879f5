import { SearchMoonQuarter } from 'astronomy-engine';
import fc from 'fast-check';
import { normalizeSignedAngle } from '../../../src/astronomy/angles';
import { getMoonElongation } from '../../../src/astronomy/moonPhase';
import { MINUTE_MS } from '../../../src/time/durations';

fc.configureGlobal({ seed: 1448, numRuns: 500 });

const TOLERANCE_MS = 15 * MINUTE_MS;
const instantArbitrary = fc.integer({
  min: Date.UTC(1999, 0),
  max: Date.UTC(2097, 0),
});

function expectQuarterNear(instant, quarterElongation) {
  const getDegreesPastQuarter = offsetMs =>
    normalizeSignedAngle(
      getMoonElongation(instant + offsetMs) - quarterElongation,
    );
  expect(getDegreesPastQuarter(-TOLERANCE_MS)).toBeLessThan(0);
  expect(getDegreesPastQuarter(TOLERANCE_MS)).toBeGreaterThan(0);
}

test.each([
  [90, '2020-01-03T04:45Z'],
  [180, '2020-01-10T19:21Z'],
  [270, '2020-01-17T12:58Z'],
  [0, '2020-01-24T21:42Z'],
])(
  "the elongation passes %i° at the US Naval Observatory's %s",
  (elongation, publishedTime) => {
    expectQuarterNear(Date.parse(publishedTime), elongation);
  },
);

test('every quarter is within 15 minutes of astronomy-engine', () => {
  fc.assert(
    fc.property(instantArbitrary, instant => {
      const { quarter, time } = SearchMoonQuarter(new Date(instant));
      expectQuarterNear(time.date.getTime(), 90 * quarter);
    }),
  );
});

test('the elongation lies in [0, 360)', () => {
  fc.assert(
    fc.property(instantArbitrary, instant => {
      expect(getMoonElongation(instant)).toBeGreaterThanOrEqual(0);
      expect(getMoonElongation(instant)).toBeLessThan(360);
    }),
  );
});
