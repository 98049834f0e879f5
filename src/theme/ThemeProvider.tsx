import { mapValues } from 'lodash-es';
import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useRecoilValue } from 'recoil';
import type { Direction } from '../i18n/locale';
import type { ColorScheme } from '../settings/colorScheme';
import type { ThemeId } from '../settings/settings';
import { localeAtom, settingsAtom } from '../state/atoms';
import { createRequiredContext } from '../state/requiredContext';
import { useRuntime } from '../state/runtimeContext';
import { colorSchemeSelector } from '../state/selectors';
import { getPalette, type Palette } from './palettes';
import {
  MAX_FONT_SCALE,
  MIN_TABLET_SIDE,
  SPACE,
  TEXT_VARIANTS,
  type TextVariant,
} from './tokens';

export interface Theme {
  themeId: ThemeId;
  scheme: ColorScheme;
  colors: Palette;
  direction: Direction;
  /** True on a phone. */
  isCompact: boolean;
  isPortrait: boolean;
  /** The distance from the screen's edge to its content. */
  gutter: number;
  fontScale: number;
  /** With `fontScale` applied. */
  fontSizes: Record<TextVariant, number>;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren) {
  const { themeId } = useRecoilValue(settingsAtom);
  const { direction } = useRecoilValue(localeAtom);
  const scheme = useRecoilValue(colorSchemeSelector);
  // This hook also re-renders when the system's font scale changes.
  const { width, height } = useWindowDimensions();
  const fontScale = Math.min(
    useRuntime().services.preferences.getFontScale(),
    MAX_FONT_SCALE,
  );
  const isCompact = Math.min(width, height) < MIN_TABLET_SIDE;
  const isPortrait = height > width;

  const theme = useMemo<Theme>(
    () => ({
      themeId,
      scheme,
      colors: getPalette(themeId, scheme),
      direction,
      isCompact,
      isPortrait,
      gutter: isCompact ? SPACE.lg : SPACE.xxl,
      fontScale,
      fontSizes: mapValues(
        TEXT_VARIANTS,
        ({ size, compactSize }) => (isCompact ? compactSize : size) * fontScale,
      ),
    }),
    [themeId, scheme, direction, isCompact, isPortrait, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns a hook for styles that depend on the theme. They are built once for each theme. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const stylesByTheme = new WeakMap<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
