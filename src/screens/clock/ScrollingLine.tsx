import { Fragment, useMemo } from 'react';
import { Animated, StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { UNBOUNDED_MARGIN } from '../../components/ui/FitToWidth';
import { useMeasuredSize } from '../../components/ui/useMeasuredSize';
import { detectDirection } from '../../theme/fonts';
import { useCycleProgress } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { SECOND_MS } from '../../time/durations';
import { EdgeFade } from './EdgeFade';
import { useIsClockVisible } from './useIsClockVisible';

/** About seven characters a second. */
const SPEED_EM_PER_SECOND = 3.4;
const SEPARATOR_WIDTH_EM = 3;

export interface TickerLineProps {
  texts: string[];
  fontSize: number;
}

function Sequence({
  texts,
  fontSize,
  isLooping,
  ...viewProps
}: TickerLineProps & ViewProps & { isLooping: boolean }) {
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
              (isLooping || index < texts.length - 1) && {
                backgroundColor: colors.outline,
              },
            ]}
          />
        </Fragment>
      ))}
    </View>
  );
}

/** The texts on one line, which stands still if it fits and otherwise scrolls in a loop. */
export function ScrollingLine({ texts, fontSize }: TickerLineProps) {
  const [viewport, measureViewport] = useMeasuredSize();
  const [sequence, measureSequence] = useMeasuredSize();
  const isClockVisible = useIsClockVisible();
  const layoutDirection = useTheme().direction;
  const sequenceWidth = sequence?.width ?? 0;
  const isLooping =
    viewport !== null &&
    sequenceWidth - SEPARATOR_WIDTH_EM * fontSize > viewport.width;

  // The line moves in the reading direction of its own text, whatever the interface's language.
  const direction = isLooping
    ? detectDirection(texts.join(' '))
    : layoutDirection;
  const loopDistance = direction === 'rtl' ? sequenceWidth : -sequenceWidth;
  const loopDurationMs =
    (sequenceWidth / (SPEED_EM_PER_SECOND * fontSize)) * SECOND_MS;
  const progress = useCycleProgress(
    loopDurationMs,
    isLooping && isClockVisible,
  );
  const translateX = useMemo(
    () => Animated.multiply(progress, loopDistance),
    [progress, loopDistance],
  );

  const isReversed = direction !== layoutDirection;
  const rowStyle = isReversed ? styles.reversedRow : styles.row;
  const sequenceProps = { texts, fontSize, isLooping, style: rowStyle };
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
        {isLooping && <Sequence {...sequenceProps} aria-hidden />}
      </Animated.View>
      {isLooping && <EdgeFade fadeWidth={fontSize} {...viewport} />}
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
