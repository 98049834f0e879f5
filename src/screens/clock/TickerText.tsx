import { Fragment, useMemo } from 'react';
import { Animated, StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { useMeasuredSize } from '../../components/ui/useMeasuredSize';
import { useTickValue } from '../../state/runtimeContext';
import { detectDirection } from '../../theme/fonts';
import { useCycleProgress, useReducedMotion } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { SECOND_MS } from '../../time/durations';
import { UNBOUNDED_MARGIN } from '../../components/ui/FitToWidth';
import { useIsClockVisible } from './useIsClockVisible';

/** About seven characters a second. */
const SPEED_EM_PER_SECOND = 3.4;
const SEPARATOR_WIDTH_EM = 3;
const PAGE_DURATION_MS = 8 * SECOND_MS;
/** Pages overlap, so that a word cut at the edge of one is whole on the next. */
const PAGE_ADVANCE_FRACTION = 0.8;

interface TickerTextProps {
  texts: string[];
  fontSize: number;
}

interface SequenceProps extends TickerTextProps, ViewProps {
  isLastSeparatorShown: boolean;
}

function Sequence({
  texts,
  fontSize,
  isLastSeparatorShown,
  ...viewProps
}: SequenceProps) {
  const { colors } = useTheme();
  const size = 0.4 * fontSize;
  const separatorStyle = {
    width: size,
    height: size,
    marginHorizontal: (SEPARATOR_WIDTH_EM * fontSize - size) / 2,
  };
  return (
    <View {...viewProps}>
      {texts.map((text, index) => (
        <Fragment key={index}>
          <AppText size={fontSize} weight="Medium" isUserText>
            {text}
          </AppText>
          <View
            style={[
              styles.separator,
              separatorStyle,
              (isLastSeparatorShown || index < texts.length - 1) && {
                backgroundColor: colors.outline,
              },
            ]}
          />
        </Fragment>
      ))}
    </View>
  );
}

/** One line of announcements. It stands still if it fits; otherwise it scrolls, or pages under reduced motion. */
export function TickerText({ texts, fontSize }: TickerTextProps) {
  const [viewport, measureViewport] = useMeasuredSize();
  const [sequence, measureSequence] = useMeasuredSize();
  const isMotionReduced = useReducedMotion();
  const isVisible = useIsClockVisible();
  const layoutDirection = useTheme().direction;

  const sequenceWidth = sequence?.width ?? 0;
  const viewportWidth = viewport?.width ?? 0;
  const overflowWidth =
    sequenceWidth - SEPARATOR_WIDTH_EM * fontSize - viewportWidth;
  const isMoving = viewportWidth > 0 && overflowWidth > 0;
  const isScrolling = isMoving && !isMotionReduced;

  // The line moves in the reading direction of its own text, whatever the interface's language.
  const direction = isMoving
    ? detectDirection(texts.join(' '))
    : layoutDirection;
  const sign = direction === 'rtl' ? 1 : -1;
  const isReversed = direction !== layoutDirection;

  const progress = useCycleProgress(
    (sequenceWidth / (SPEED_EM_PER_SECOND * fontSize)) * SECOND_MS,
    isScrolling && isVisible,
  );
  const scrollOffset = useMemo(
    () => Animated.multiply(progress, sign * sequenceWidth),
    [progress, sign, sequenceWidth],
  );
  const pageWidth = PAGE_ADVANCE_FRACTION * viewportWidth;
  const pageIndex = useTickValue(now =>
    isMoving && isMotionReduced
      ? Math.floor(now / PAGE_DURATION_MS) %
        (Math.ceil(overflowWidth / pageWidth) + 1)
      : 0,
  );

  const translateX = isScrolling ? scrollOffset : sign * pageIndex * pageWidth;
  const rowStyle = isReversed ? styles.reversedRow : styles.row;
  const sequenceProps = {
    texts,
    fontSize,
    isLastSeparatorShown: isScrolling,
    style: rowStyle,
  };
  return (
    <View
      onLayout={measureViewport}
      style={styles.viewport}
      testID="ticker-viewport"
    >
      <Animated.View
        style={[
          rowStyle,
          isReversed ? styles.fromEnd : styles.fromStart,
          { transform: [{ translateX }] },
        ]}
        testID="ticker-track"
      >
        <Sequence
          {...sequenceProps}
          onLayout={measureSequence}
          testID="ticker-sequence"
        />
        {isScrolling && <Sequence {...sequenceProps} aria-hidden />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  reversedRow: { flexDirection: 'row-reverse', alignItems: 'center' },
  fromStart: { alignSelf: 'flex-start', marginEnd: UNBOUNDED_MARGIN },
  fromEnd: { alignSelf: 'flex-end', marginStart: UNBOUNDED_MARGIN },
  separator: { transform: [{ rotate: '45deg' }] },
});
