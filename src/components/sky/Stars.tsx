import { isEqual } from 'lodash-es';
import { memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useCycleProgress, useReducedMotion } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import type { Size } from '../ui/useMeasuredSize';
import { createStarField, type Rectangle, type Star } from './starField';

/** One period for each layer. They share no factor, so the pattern does not visibly repeat. */
const TWINKLE_PERIODS_MS = [3700, 5300, 7900];

interface StarLayerProps extends Size {
  stars: Star[];
  periodMs: number;
  isTwinkling: boolean;
}

function StarLayer({
  stars,
  periodMs,
  isTwinkling,
  width,
  height,
}: StarLayerProps) {
  const isMirrored = useTheme().direction === 'rtl';
  const opacity = useCycleProgress(periodMs, isTwinkling).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.3, 1],
  });
  return (
    <Animated.View style={[styles.layer, { opacity }]}>
      <Svg width={width} height={height}>
        {stars.map(star => (
          <Circle
            key={star.index}
            cx={isMirrored ? width - star.x : star.x}
            cy={star.y}
            r={star.radius}
            fill="white"
            fillOpacity={star.opacity}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

interface StarsProps extends Size {
  /** Where text or the moon is. */
  excludedAreas: Rectangle[];
  isTwinkling?: boolean;
}

function StarLayers({
  excludedAreas,
  isTwinkling = false,
  ...size
}: StarsProps) {
  const isMotionReduced = useReducedMotion();
  const stars = createStarField(size, excludedAreas);
  return (
    <View style={styles.layer} testID="stars">
      {TWINKLE_PERIODS_MS.map((periodMs, layerIndex) => (
        <StarLayer
          key={periodMs}
          stars={stars.filter(
            star => star.index % TWINKLE_PERIODS_MS.length === layerIndex,
          )}
          periodMs={periodMs}
          isTwinkling={isTwinkling && !isMotionReduced}
          {...size}
        />
      ))}
    </View>
  );
}

export const Stars = memo(StarLayers, isEqual);

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
