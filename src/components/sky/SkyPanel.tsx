import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SKY_PALETTES, type SkyPhase } from '../../theme/skyPalettes';
import { useTheme } from '../../theme/ThemeProvider';
import { useMeasuredSize, type Size } from '../ui/useMeasuredSize';
import type { BodyPosition } from './Halo';
import { CRESCENT_ELONGATION_DEG, Moon } from './Moon';
import { SkyGradient } from './SkyGradient';
import { getBoundingSquare, type Rectangle } from './starField';
import { Stars } from './Stars';
import { Sun } from './Sun';

const SUN_ELEVATIONS: Partial<Record<SkyPhase, number>> = {
  morning: 0.8,
  noon: 1,
  afternoon: 0.5,
  sunset: 0,
};

interface SceneProps {
  phase: SkyPhase;
  /** The sun or the crescent: `x` and `y` as fractions of the panel, `radius` in points. */
  body?: BodyPosition;
  /** Areas without stars, as fractions of the panel. */
  textAreas?: Rectangle[];
}

function Scene({
  phase,
  body,
  textAreas = [],
  width,
  height,
}: SceneProps & Size) {
  const position = body && {
    x: body.x * width,
    y: body.y * height,
    radius: body.radius,
  };
  const sunElevation = SUN_ELEVATIONS[phase];
  if (sunElevation !== undefined) {
    return position && <Sun elevation={sunElevation} {...position} />;
  }
  const excludedAreas = textAreas
    .map(area => ({
      x: area.x * width,
      y: area.y * height,
      width: area.width * width,
      height: area.height * height,
    }))
    .concat(position ? getBoundingSquare(position) : []);
  return (
    <>
      <Stars width={width} height={height} excludedAreas={excludedAreas} />
      {position && (
        <Moon elongationDeg={CRESCENT_ELONGATION_DEG} {...position} />
      )}
    </>
  );
}

/** Still artwork in the theme's sky colours, behind `children`. */
export function SkyPanel({
  style,
  children,
  ...sceneProps
}: PropsWithChildren<SceneProps & { style?: StyleProp<ViewStyle> }>) {
  const colors = SKY_PALETTES[useTheme().themeId][sceneProps.phase];
  const [size, measurePanel] = useMeasuredSize();
  return (
    <View
      onLayout={measurePanel}
      style={[styles.panel, { backgroundColor: colors[0] }, style]}
    >
      {size && <SkyGradient colors={colors} {...size} />}
      {size && <Scene {...sceneProps} {...size} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { overflow: 'hidden' } });
