import { Children } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  detectDirection,
  getFontFamily,
  hasArabicScript,
} from '../../theme/fonts';
import { useTheme, type Theme } from '../../theme/ThemeProvider';
import {
  SKY_FOREGROUND,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../../theme/tokens';

export type Tone =
  'text' | 'secondary' | 'accent' | 'danger' | 'onAccent' | 'sky' | 'gold';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  tone?: Tone;
  /** A font size fitted to the window. It replaces the variant's, and ignores the font scale. */
  size?: number;
  isTabular?: boolean;
  /** One line of digits, which need no room for ascenders or descenders. */
  isTight?: boolean;
  isCentered?: boolean;
  /** Text from a mosque or a file name, which runs in its own direction. */
  isUserText?: boolean;
  /** A span inside another `AppText`, whose line height and direction it keeps. */
  isInline?: boolean;
}

const LARGE_FONT_SIZE = 26;

export function getToneColor({ colors }: Theme, tone: Tone): string {
  if (tone === 'sky') {
    return SKY_FOREGROUND.text;
  }
  return tone === 'gold' ? SKY_FOREGROUND.gold : colors[tone];
}

function getLineHeightRatio(
  text: string,
  fontSize: number,
  isTight = false,
): number {
  if (hasArabicScript(text)) {
    return isTight ? 1.18 : 1.5;
  }
  if (isTight) {
    return 1.08;
  }
  return fontSize >= LARGE_FONT_SIZE ? 1.22 : 1.38;
}

/** Large Latin text is set tighter. Letter spacing would break the joins between Arabic letters. */
function getLetterSpacing(text: string, fontSize: number): number {
  return fontSize >= LARGE_FONT_SIZE && !hasArabicScript(text)
    ? fontSize * -0.02
    : 0;
}

/** All text in the app. It selects the font from the script of its content. */
export function AppText({
  variant = 'body',
  weight,
  tone = 'text',
  size,
  isTabular,
  isTight,
  isCentered,
  isUserText,
  isInline,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  const text = Children.toArray(textProps.children)
    .filter(child => typeof child === 'string')
    .join('');
  const fontSize = size ?? theme.fontSizes[variant];
  const direction = isUserText ? detectDirection(text) : theme.direction;
  const fontStyle: TextStyle = {
    fontSize,
    fontFamily: getFontFamily(text, weight ?? TEXT_VARIANTS[variant].weight),
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    letterSpacing: getLetterSpacing(text, fontSize),
    color: getToneColor(theme, tone),
  };
  const lineHeight = Math.round(
    fontSize * getLineHeightRatio(text, fontSize, isTight),
  );
  const paragraphStyle: TextStyle = {
    lineHeight,
    height: isTight ? lineHeight : undefined,
    textAlign: isCentered ? 'center' : undefined,
    // Android aligns text by `direction`, and iOS by `writingDirection`.
    direction,
    writingDirection: direction,
  };
  // The theme's font sizes already include the system's font scale.
  return (
    <Text
      allowFontScaling={false}
      style={[fontStyle, !isInline && paragraphStyle, style]}
      {...textProps}
    />
  );
}
