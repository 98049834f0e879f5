import { range } from 'lodash-es';
import { getMoonPath } from '../../../src/components/sky/moonPath';
import { createStarField } from '../../../src/components/sky/starField';
import { getPrayerPeriod } from '../../../src/prayer/timeline';
import { getContrastRatio } from '../../../src/theme/color';
import { getSkyColors } from '../../../src/theme/sky';
import { SKY_PALETTES } from '../../../src/theme/skyPalettes';
import { MINUTE_MS } from '../../../src/time/durations';
import { LONDON } from '../../support/households';
import { buildTimelineAt } from '../../support/timelineAt';

const MIDNIGHT = Date.parse('2027-01-12T00:00Z');
const TIMELINE = buildTimelineAt(MIDNIGHT, LONDON);
const getColorsAt = now =>
  getSkyColors('emerald', getPrayerPeriod(TIMELINE, now), now);

it.each([
  ['00:10', 'night'],
  ['07:00', 'dawn'],
  ['10:05', 'morning'],
  ['13:05', 'noon'],
  ['15:05', 'afternoon'],
  ['17:15', 'dusk'],
])('shows the sky of its period at %s: %s', (time, phase) => {
  expect(getColorsAt(Date.parse(`2027-01-12T${time}Z`))).toEqual(
    SKY_PALETTES.emerald[phase],
  );
});

it('changes the horizon by no visible step from one minute to the next', () => {
  const steps = range(24 * 60)
    .map(index => MIDNIGHT + index * MINUTE_MS)
    .map(now =>
      getContrastRatio(getColorsAt(now)[2], getColorsAt(now + MINUTE_MS)[2]),
    );

  expect(Math.max(...steps)).toBeLessThan(1.05);
});

it('keeps stars out of an excluded area', () => {
  const stars = createStarField({ width: 1280, height: 530 }, [
    { x: 0, y: 0, width: 640, height: 530 },
  ]);

  expect(stars.length).toBeGreaterThan(50);
  expect(Math.min(...stars.map(star => star.x))).toBeGreaterThan(640);
});

it.each([
  [
    'a waxing crescent on the right',
    60,
    51,
    'M 0 -10 A 10 10 0 0 1 0 10 A 5 10 0 0 0 0 -10',
  ],
  [
    'a waning gibbous on the left',
    240,
    51,
    'M 0 -10 A 10 10 0 0 0 0 10 A 5 10 0 0 0 0 -10',
  ],
  [
    'a waxing crescent on the left, south of the equator',
    60,
    -33,
    'M 0 -10 A 10 10 0 0 0 0 10 A 5 10 0 0 1 0 -10',
  ],
])('draws %s', (_description, elongationDeg, latitude, expectedPath) => {
  expect(getMoonPath(elongationDeg, latitude, 10)).toBe(expectedPath);
});
