import type { ColorScheme } from '../settings/colorScheme';
import type { ThemeId } from '../settings/settings';

const NEUTRAL_COLORS = {
  light: {
    background: '#FAF7F2',
    card: '#FFFDF9',
    control: '#F1ECE3',
    border: '#EDE8DF',
    outline: '#958E83',
    text: '#1A1814',
    secondary: '#6B6660',
    danger: '#B91C1C',
    dangerTint: '#FBE9E7',
    onAccent: '#FFFFFF',
  },
  dark: {
    background: '#141210',
    card: '#1D1A17',
    control: '#26221E',
    border: '#2A2622',
    outline: '#6F6A62',
    text: '#E8E5DE',
    secondary: '#A39F97',
    danger: '#F87171',
    dangerTint: '#361A18',
    onAccent: '#141210',
  },
};

type AccentPair = [accent: string, tint: string];

const ACCENT_COLORS: Record<ThemeId, Record<ColorScheme, AccentPair>> = {
  emerald: { light: ['#1F5F4A', '#E2EEE9'], dark: ['#5CBB99', '#152F25'] },
  lapis: { light: ['#1D4ED8', '#DBEAFE'], dark: ['#7DD3FC', '#0C2A52'] },
  desert: { light: ['#9A4708', '#FEF3C7'], dark: ['#FBBF24', '#3F2A05'] },
  rose: { light: ['#9F2D4D', '#F7E3E9'], dark: ['#E58FA6', '#3A1622'] },
  violet: { light: ['#5B4B9E', '#E9E4F6'], dark: ['#B4A6E8', '#241D40'] },
  onyx: { light: ['#E8E5DE', '#1D1A17'], dark: ['#E8E5DE', '#1D1A17'] },
};

export function getPalette(themeId: ThemeId, scheme: ColorScheme) {
  const [accent, tint] = ACCENT_COLORS[themeId][scheme];
  // Onyx is always dark, on true black for OLED panels.
  const neutrals =
    themeId === 'onyx'
      ? { ...NEUTRAL_COLORS.dark, background: '#000000', card: '#0E0D0B' }
      : NEUTRAL_COLORS[scheme];
  return { ...neutrals, accent, tint };
}

export type Palette = ReturnType<typeof getPalette>;
