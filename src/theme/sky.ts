import type { PrayerName } from '../prayer/prayerDay';
import {
  getPeriodProgress,
  getPrayerTime,
  type PrayerPeriod,
} from '../prayer/timeline';
import type { ThemeId } from '../settings/settings';
import { getContrastRatio, mixColors } from './color';
import { SKY_PALETTES, type SkyColors, type SkyPhase } from './skyPalettes';
import { SKY_FOREGROUND } from './tokens';

const MIDDLE_STOP_OFFSET = 0.62;
/** Below this fraction of the sky's height, text needs a scrim. */
export const SKY_TEXT_LIMIT = 0.85;
/** Above WCAG's 4.5, to leave a margin for the sun's halo. */
const MIN_STOP_CONTRAST = 4.85;

/** A period opens on an even mix of its `start` phases, holds `main`, and blends into the next. */
const PERIOD_PHASES: Record<
  PrayerName,
  { start: [SkyPhase, SkyPhase]; main: SkyPhase }
> = {
  Fajr: { start: ['night', 'night'], main: 'dawn' },
  Sunrise: { start: ['dawn', 'morning'], main: 'morning' },
  Dhuhr: { start: ['morning', 'noon'], main: 'noon' },
  Asr: { start: ['noon', 'afternoon'], main: 'afternoon' },
  Maghrib: { start: ['sunset', 'sunset'], main: 'dusk' },
  Isha: { start: ['night', 'night'], main: 'night' },
};
const BLEND_FRACTION = 0.35;

function mixSkies(from: SkyColors, to: SkyColors, fraction: number): SkyColors {
  return [
    mixColors(from[0], to[0], fraction),
    mixColors(from[1], to[1], fraction),
    mixColors(from[2], to[2], fraction),
  ];
}

export function getSkyColors(
  themeId: ThemeId,
  period: PrayerPeriod,
  now: number,
): SkyColors {
  const palette = SKY_PALETTES[themeId];
  const progress = getPeriodProgress(period, now);
  const nearestBoundary = progress < 0.5 ? period.previous : period.next;
  const [before, after] = PERIOD_PHASES[nearestBoundary.prayer].start;
  return mixSkies(
    mixSkies(palette[before], palette[after], 0.5),
    palette[PERIOD_PHASES[period.previous.prayer].main],
    Math.min(1, Math.min(progress, 1 - progress) / BLEND_FRACTION),
  );
}

function darkenForText(color: string): string {
  let darkened = color;
  while (getContrastRatio(darkened, SKY_FOREGROUND.text) < MIN_STOP_CONTRAST) {
    darkened = mixColors(darkened, '#000000', 0.02);
  }
  return darkened;
}

/** The gradient's stops. An extra one keeps white text readable down to `SKY_TEXT_LIMIT`. */
export function getSkyStops([top, middle, bottom]: SkyColors) {
  const limitFraction =
    (SKY_TEXT_LIMIT - MIDDLE_STOP_OFFSET) / (1 - MIDDLE_STOP_OFFSET);
  return [
    { offset: 0, color: top },
    { offset: MIDDLE_STOP_OFFSET, color: darkenForText(middle) },
    {
      offset: SKY_TEXT_LIMIT,
      color: darkenForText(mixColors(middle, bottom, limitFraction)),
    },
    { offset: 1, color: bottom },
  ];
}

export interface SunArc {
  /** From 0 at Sunrise to 1 at Maghrib. */
  progress: number;
  /** 1 at midday, 0 at Sunrise and Maghrib, and -1 at Fajr and Isha. */
  elevation: number;
}

/** Where the sun is during a `period` between Fajr and Isha. */
export function getSunArc(period: PrayerPeriod, now: number): SunArc {
  const { prayer, day } = period.previous;
  if (prayer === 'Fajr') {
    return { progress: 0, elevation: getPeriodProgress(period, now) - 1 };
  }
  if (prayer === 'Maghrib') {
    return { progress: 1, elevation: -getPeriodProgress(period, now) };
  }
  const sunrise = getPrayerTime(day, 'Sunrise');
  const progress = (now - sunrise) / (getPrayerTime(day, 'Maghrib') - sunrise);
  return { progress, elevation: Math.sin(Math.PI * progress) };
}
