import { range } from 'lodash-es';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Rect } from 'react-native-svg';
import { useCycleProgress, useReducedMotion } from '../../theme/motion';
import { SKY_FOREGROUND } from '../../theme/tokens';
import { SECOND_MS } from '../../time/durations';

// Nested translucent strokes make the soft edge, since inset shadows need Android 10.
const STROKE_COUNT = 16;
const STROKE_OPACITY = 0.1;
const SOLID_WIDTH_FRACTION = 0.018;

export function BorderGlow({ pulseHz }: { pulseHz: number }) {
  const { width, height } = useSafeAreaFrame();
  const opacity = useCycleProgress(
    SECOND_MS / pulseHz,
    !useReducedMotion(),
  ).interpolate({
    inputRange: [0, 0.15, 0.5, 0.85, 1],
    outputRange: [1, 0.9, 0.25, 0.9, 1],
  });
  // Half of each stroke falls outside the screen.
  const solidStrokeWidth = 2 * SOLID_WIDTH_FRACTION * Math.min(width, height);
  const frame = { width, height, fill: 'none', stroke: SKY_FOREGROUND.glow };
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { opacity }]}
      testID="border-glow"
    >
      <Svg width={width} height={height}>
        {range(1, STROKE_COUNT + 1).map(index => {
          const fraction = index / STROKE_COUNT;
          return (
            <Rect
              key={index}
              {...frame}
              strokeWidth={solidStrokeWidth * (1 + 2 * fraction)}
              strokeOpacity={STROKE_OPACITY * (1.2 - fraction)}
            />
          );
        })}
        <Rect {...frame} strokeWidth={solidStrokeWidth} />
      </Svg>
    </Animated.View>
  );
}
