import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { getSkyStops } from '../../theme/sky';
import type { SkyColors } from '../../theme/skyPalettes';
import type { Size } from '../ui/useMeasuredSize';

export function SkyGradient({
  colors,
  width,
  height,
}: Size & { colors: SkyColors }) {
  const gradientId = useId();
  return (
    <Svg
      width={width}
      height={height}
      style={StyleSheet.absoluteFill}
      testID="sky-gradient"
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {getSkyStops(colors).map(({ offset, color }) => (
            <Stop key={offset} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
