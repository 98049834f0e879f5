import { range } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useCycleProgress, useReducedMotion } from '../../theme/motion';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADII, SPACE } from '../../theme/tokens';
import { CardGroup } from './CardGroup';

const PULSE_PERIOD_MS = 1600;

/** The outline of a list that is loading. */
export function SkeletonRows({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useCycleProgress(
    PULSE_PERIOD_MS,
    !useReducedMotion(),
  ).interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}
      testID="skeleton"
    >
      <CardGroup>
        {range(rowCount).map(index => (
          <View key={index} style={styles.row}>
            <View style={[styles.bar, styles.title]} />
            <View style={[styles.bar, styles.subtitle]} />
          </View>
        ))}
      </CardGroup>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, isCompact }) => ({
  row: {
    gap: SPACE.sm,
    paddingHorizontal: isCompact ? SPACE.lg : SPACE.xl,
    paddingVertical: isCompact ? SPACE.md : SPACE.lg,
  },
  bar: { borderRadius: RADII.pill, backgroundColor: colors.border },
  title: { width: '55%', height: 16 },
  subtitle: { width: '30%', height: 12 },
}));
