import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { RING_SCRIM_OPACITY } from '../theme/tokens';

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  color: string;
}

export function ProgressRing({
  size,
  strokeWidth,
  progress,
  color,
}: ProgressRingProps) {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const track = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Circle
        cx={center}
        cy={center}
        r={center - strokeWidth}
        fill="black"
        fillOpacity={RING_SCRIM_OPACITY}
      />
      <Circle {...track} stroke="white" strokeOpacity={0.2} />
      <Circle
        {...track}
        stroke={color}
        strokeLinecap="round"
        strokeDasharray={[progress * circumference, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
        testID="ring-progress"
      />
    </Svg>
  );
}
