import { findLast, minBy, range } from 'lodash-es';
import { WINDOW_SIZES } from '../../../scripts/preview/previewPage';
import { getPrayerPeriod } from '../../../src/prayer/timeline';
import {
  computeClockLayout,
  positionSun,
} from '../../../src/screens/clock/clockLayout';
import { THEME_IDS } from '../../../src/settings/settings';
import { getContrastRatio, mixColors } from '../../../src/theme/color';
import { getPalette } from '../../../src/theme/palettes';
import {
  getSkyColors,
  getSkyStops,
  getSunArc,
  SKY_TEXT_LIMIT,
} from '../../../src/theme/sky';
import {
  HALO_FALLOFF,
  HALO_SCALE,
  HORIZON_GLOW_OPACITY,
  SKY_FOREGROUND,
  SKY_SCRIM_OPACITY,
  SUN_HALO_OPACITY,
} from '../../../src/theme/tokens';
import { MINUTE_MS } from '../../../src/time/durations';
import { LONDON } from '../../support/households';
import { buildTimelineAt } from '../../support/timelineAt';

const MIN_CONTRAST = 4.5;
const MIDNIGHT = Date.parse('2027-03-20T00:00Z');
const TIMELINE = buildTimelineAt(MIDNIGHT, LONDON);
const MINUTES = range(24 * 60).map(index => MIDNIGHT + index * MINUTE_MS);

const TEXT_BACKGROUNDS = {
  text: ['background', 'card', 'control', 'tint', 'dangerTint'],
  secondary: ['background', 'card', 'control', 'tint'],
  accent: ['background', 'card', 'control', 'tint', 'dangerTint'],
  danger: ['background', 'card', 'dangerTint'],
  onAccent: ['accent', 'danger'],
};

/** Returns the stops on either side of `offset`, and its position between them. */
function findSegment(stops, offset) {
  const from = findLast(stops.slice(0, -1), stop => stop.offset <= offset);
  const to = stops[stops.indexOf(from) + 1];
  return {
    from,
    to,
    fraction: Math.min(1, (offset - from.offset) / (to.offset - from.offset)),
  };
}

function getSkyColorAt(themeId, now, offset) {
  const stops = getSkyStops(
    getSkyColors(themeId, getPrayerPeriod(TIMELINE, now), now),
  );
  const { from, to, fraction } = findSegment(stops, offset);
  return mixColors(from.color, to.color, fraction);
}

/** The colour at the end edge of the time and dates, level with the sun. */
function getColorBesideSun(themeId, now, { orbit, scale, summary, sky }) {
  const sun = positionSun(
    orbit,
    scale,
    getSunArc(getPrayerPeriod(TIMELINE, now), now),
  );
  const y = Math.min(
    sun.y,
    summary.y + summary.height,
    SKY_TEXT_LIMIT * sky.height,
  );
  const distance = Math.hypot(
    Math.max(0, sun.x - summary.x - summary.width),
    sun.y - y,
  );
  const { from, to, fraction } = findSegment(
    HALO_FALLOFF,
    distance / (sun.radius * HALO_SCALE),
  );
  const strength = from.strength + fraction * (to.strength - from.strength);
  return mixColors(
    getSkyColorAt(themeId, now, y / sky.height),
    SKY_FOREGROUND.sun,
    SUN_HALO_OPACITY * strength,
  );
}

function getLowestContrast(textColor, backgrounds) {
  return getContrastRatio(
    textColor,
    minBy(backgrounds, color => getContrastRatio(textColor, color)),
  );
}

it('computes the WCAG ratio of a known pair', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(THEME_IDS)('the %s theme keeps 4.5:1', themeId => {
  it.each(['light', 'dark'])(
    'for each text colour on each of its %s surfaces',
    scheme => {
      const palette = getPalette(themeId, scheme);
      const failingPairs = Object.entries(TEXT_BACKGROUNDS)
        .flatMap(([tone, surfaces]) => surfaces.map(surface => [tone, surface]))
        .filter(
          ([tone, surface]) =>
            getContrastRatio(palette[tone], palette[surface]) < MIN_CONTRAST,
        );

      expect(failingPairs).toEqual([]);
    },
  );

  it('for white text on the sky, in every minute of a day', () => {
    const backgrounds = MINUTES.flatMap(now =>
      [0, 0.3, 0.62, 0.75, SKY_TEXT_LIMIT].map(offset =>
        getSkyColorAt(themeId, now, offset),
      ),
    );

    expect(
      getLowestContrast(SKY_FOREGROUND.text, backgrounds),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it('for a gold chip anywhere on the sky, in every minute of a day', () => {
    const backgrounds = MINUTES.flatMap(now => [
      ...[0, 0.62, SKY_TEXT_LIMIT].map(offset =>
        getSkyColorAt(themeId, now, offset),
      ),
      // At the lowest line of text, under half of the horizon glow remains.
      mixColors(
        getSkyColorAt(themeId, now, 0.94),
        SKY_FOREGROUND.lowSun,
        HORIZON_GLOW_OPACITY / 2,
      ),
    ]).map(color => mixColors(color, '#000000', SKY_SCRIM_OPACITY));

    expect(
      getLowestContrast(SKY_FOREGROUND.gold, backgrounds),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it("for text inside the sun's halo, at every window size", () => {
    const daytime = MINUTES.filter(
      now =>
        now > Date.parse(TIMELINE.today.times.Sunrise) &&
        now < Date.parse(TIMELINE.today.times.Maghrib),
    );
    const backgrounds = Object.values(WINDOW_SIZES).flatMap(size => {
      const insets = { top: 0, bottom: 0, left: 0, right: 0, ...size.insets };
      const layout = computeClockLayout({
        ...size,
        insets,
        hasIqamah: true,
        footer: 'TICKER',
      });
      return daytime.map(now => getColorBesideSun(themeId, now, layout));
    });

    expect(
      getLowestContrast(SKY_FOREGROUND.text, backgrounds),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
