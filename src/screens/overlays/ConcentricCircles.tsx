import { range } from 'lodash-es';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Size } from '../../components/ui/useMeasuredSize';

const CIRCLE_COUNT = 5;

export function ConcentricCircles({ width, height }: Size) {
  const spacing = Math.max(width, height) / 10;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {range(CIRCLE_COUNT).map(index => (
        <Circle
          key={index}
          cx={width / 2}
          cy={0.44 * height}
          r={(index + 2.2) * spacing}
          fill="none"
          stroke="white"
          strokeWidth={1.5}
          strokeOpacity={0.13 - 0.024 * index}
        />
      ))}
    </Svg>
  );
}
