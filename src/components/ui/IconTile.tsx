import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADII } from '../../theme/tokens';
import type { Tone } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { getSurface, type Surface } from './surfaces';

export interface IconTileProps {
  icon: IconGlyph;
  surface?: Surface;
  /** Overrides the surface's tone. */
  tone?: Tone;
  size?: number;
  isFilled?: boolean;
  isDirectional?: boolean;
}

export function IconTile({
  icon,
  surface = 'tinted',
  tone,
  size = 46,
  ...iconProps
}: IconTileProps) {
  const { backgroundColor, tone: surfaceTone } = getSurface(
    useTheme().colors,
    surface,
  );
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon
        glyph={icon}
        size={Math.round(size * 0.48)}
        tone={tone ?? surfaceTone}
        {...iconProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
