import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useRecoilValue } from 'recoil';
import { AppText } from '../../components/ui/AppText';
import { FitToWidth } from '../../components/ui/FitToWidth';
import { scheduleAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { CurrentTime, HijriDate } from './ClockTexts';
import { toAbsoluteStyle } from './clockLayout';
import { StatusChips } from './StatusChips';
import { useClockLayout } from './useClockLayout';
import { useStatusChips } from './useStatusChips';

/** By chip count: more chips make the time, the dates and the chips smaller. */
function getDensity(chipCount: number) {
  if (chipCount <= 2) {
    return { textScale: 1, chipSize: 25 };
  }
  return chipCount <= 4
    ? { textScale: 0.94, chipSize: 21 }
    : { textScale: 0.84, chipSize: 20 };
}

interface TimeSummaryProps {
  /** The height that `onContentLayout` last reported. */
  contentHeight: number;
  onContentLayout(event: LayoutChangeEvent): void;
}

/** The time, both dates and the status chips. The block scales down if it is too tall. */
export function TimeSummary({
  contentHeight,
  onContentLayout,
}: TimeSummaryProps) {
  const { summary, scale, labelScale, isStacked } = useClockLayout();
  const { formatDate } = useFormatter();
  const { date } = useRecoilValue(scheduleAtom);
  const startEdge = useTheme().direction === 'rtl' ? 'right' : 'left';
  const fitStyle = {
    transformOrigin: isStacked ? 'center' : startEdge,
    transform: [{ scale: Math.min(1, summary.height / contentHeight) }],
  };
  const align = isStacked ? 'center' : 'start';
  const chips = useStatusChips();
  const { textScale, chipSize } = getDensity(chips.length);
  const smallTextScale = (scale + labelScale) / 2;
  const dateSize = 38 * textScale * smallTextScale;

  return (
    <View style={[toAbsoluteStyle(summary), styles.centered]}>
      <View onLayout={onContentLayout} style={fitStyle}>
        <CurrentTime size={216 * textScale * scale} align={align} />
        <FitToWidth align={align}>
          <AppText
            size={dateSize}
            weight="SemiBold"
            tone="sky"
            testID="gregorian-date"
          >
            {formatDate(date, { weekday: 'long' })}
          </AppText>
        </FitToWidth>
        <HijriDate size={dateSize} align={align} />
        {chips.length > 0 && (
          <StatusChips chips={chips} fontSize={chipSize * smallTextScale} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
