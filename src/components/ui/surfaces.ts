import type { Palette } from '../../theme/palettes';
import { SKY_SCRIM_OPACITY } from '../../theme/tokens';
import type { Tone } from './AppText';

export type Surface =
  | 'primary'
  | 'tinted'
  | 'neutral'
  | 'plain'
  | 'danger'
  | 'dangerTinted'
  | 'sky';

/** The background of a button or tile, and the tone of the content on it. */
export function getSurface(
  colors: Palette,
  surface: Surface,
): { backgroundColor: string; tone: Tone } {
  const surfaces = {
    primary: { backgroundColor: colors.accent, tone: 'onAccent' },
    tinted: { backgroundColor: colors.tint, tone: 'accent' },
    neutral: { backgroundColor: colors.control, tone: 'text' },
    plain: { backgroundColor: 'transparent', tone: 'accent' },
    danger: { backgroundColor: colors.danger, tone: 'onAccent' },
    dangerTinted: { backgroundColor: colors.dangerTint, tone: 'danger' },
    sky: {
      backgroundColor: `rgba(0, 0, 0, ${SKY_SCRIM_OPACITY})`,
      tone: 'sky',
    },
  } as const;
  return surfaces[surface];
}
