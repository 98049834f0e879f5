import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useRecoilValue } from 'recoil';
import { SkyChip } from '../../components/SkyChip';
import { AppText } from '../../components/ui/AppText';
import { FitToWidth } from '../../components/ui/FitToWidth';
import { scheduleAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { CurrentTime, HijriDate } from './ClockTexts';
import { toAbsoluteStyle } from './clockLayout';
import { useClockLayout } from './useClockLayout';
import { useStatusChips } from './useStatusChips';

const MAX_FULL_SIZE_CHIP_COUNT = 2;

function StatusChips() {
  const { scale, isStacked } = useClockLayout();
  const chips = useStatusChips();
  const fontSize = Math.max(
    12,
    (chips.length > MAX_FULL_SIZE_CHIP_COUNT ? 21 : 25) * scale,
  );
  if (chips.length === 0) {
    return null;
  }
  return (
    <View
      style={[
        styles.chips,
        isStacked && styles.centered,
        { gap: 10 * scale, marginTop: 16 * scale },
      ]}
    >
      {chips.map(chip => (
        <SkyChip key={chip.testID} fontSize={fontSize} {...chip} />
      ))}
    </View>
  );
}

interface TimeSummaryProps {
  /** The height that `onContentLayout` last reported. */
  contentHeight: number;
  onContentLayout(event: LayoutChangeEvent): void;
}

/** The time, both dates and the status chips. Many chips scale the whole block down to fit. */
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
  const dateSize = (38 * (scale + labelScale)) / 2;

  return (
    <View style={[toAbsoluteStyle(summary), styles.centered]}>
      <View onLayout={onContentLayout} style={fitStyle}>
        <CurrentTime size={216 * scale} align={align} />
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
        <StatusChips />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  chips: { flexDirection: 'row', flexWrap: 'wrap' },
});
