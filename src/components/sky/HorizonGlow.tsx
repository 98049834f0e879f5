import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { SKY_TEXT_LIMIT } from '../../theme/sky';
import { HORIZON_GLOW_OPACITY, SKY_FOREGROUND } from '../../theme/tokens';
import type { Size } from '../ui/useMeasuredSize';

/** Twilight along the lower edge of a sky of the given size. `strength` runs from 0 to 1. */
export function HorizonGlow({
  width,
  height,
  strength,
}: Size & { strength: number }) {
  const gradientId = useId();
  const glowHeight = (1 - SKY_TEXT_LIMIT) * height;
  return (
    <Svg width={width} height={glowHeight} style={styles.glow}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop
            offset={0}
            stopColor={SKY_FOREGROUND.lowSun}
            stopOpacity={strength * HORIZON_GLOW_OPACITY}
          />
          <Stop
            offset={0.5}
            stopColor={SKY_FOREGROUND.lowSun}
            stopOpacity={0.35 * strength * HORIZON_GLOW_OPACITY}
          />
          <Stop offset={1} stopColor={SKY_FOREGROUND.lowSun} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse
        cx={width / 2}
        cy={glowHeight}
        rx={width / 2}
        ry={glowHeight}
        fill={`url(#${gradientId})`}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ glow: { position: 'absolute', bottom: 0 } });
