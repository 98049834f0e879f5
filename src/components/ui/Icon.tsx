import type Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { getToneColor, type Tone } from './AppText';

export type IconGlyph = typeof Check;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  tone?: Tone;
  isFilled?: boolean;
  /** Mirrors the glyph in a right-to-left layout. */
  isDirectional?: boolean;
}

export function Icon({
  glyph: Glyph,
  size = 22,
  tone = 'text',
  isFilled,
  isDirectional,
}: IconProps) {
  const theme = useTheme();
  const color = getToneColor(theme, tone);
  return (
    <View
      aria-hidden
      style={isDirectional && theme.direction === 'rtl' && styles.mirrored}
    >
      <Glyph
        size={size}
        color={color}
        fill={isFilled ? color : 'none'}
        strokeWidth={2}
      />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
