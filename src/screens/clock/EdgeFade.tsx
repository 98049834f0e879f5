import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Size } from '../../components/ui/useMeasuredSize';
import { useTheme } from '../../theme/ThemeProvider';

/** Fades the content beneath it into the background at both side edges. */
export function EdgeFade({
  width,
  height,
  fadeWidth,
}: Size & { fadeWidth: number }) {
  const gradientId = useId();
  const { background } = useTheme().colors;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={background} />
          <Stop
            offset={fadeWidth / width}
            stopColor={background}
            stopOpacity={0}
          />
          <Stop
            offset={1 - fadeWidth / width}
            stopColor={background}
            stopOpacity={0}
          />
          <Stop offset={1} stopColor={background} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
