import { useNavigation } from '@react-navigation/native';
import { compact } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, type Tone } from '../../components/ui/AppText';
import { FitToWidth } from '../../components/ui/FitToWidth';
import { Touchable } from '../../components/ui/Touchable';
import type { Size } from '../../components/ui/useMeasuredSize';
import { useFormatter } from '../../state/LocaleProvider';
import type { TimesRowCell } from '../../state/timesRow';
import { useTheme } from '../../theme/ThemeProvider';
import { IqamahLine, useIqamahText } from './IqamahLine';

interface PrayerCellProps extends Size {
  cell: TimesRowCell;
  scale: number;
  hasIqamah: boolean;
}

function getCellTone({ isNext, isFinished }: TimesRowCell): Tone {
  if (isNext) {
    return 'accent';
  }
  return isFinished ? 'secondary' : 'text';
}

export function PrayerCell({
  cell,
  scale,
  hasIqamah,
  width,
  height,
}: PrayerCellProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime, formatTimeParts, joinParts } = useFormatter();
  const navigation = useNavigation();
  const iqamah = useIqamahText(cell);
  const tone = getCellTone(cell);
  const name = joinParts([
    t(`common.prayers.${cell.prayer}`),
    cell.isJumuah && t('common.jumuah'),
  ]);
  const accessibilityLabel = compact([
    `${name} ${formatTime(cell.time)}`,
    cell.isEstimated && t('clock.estimated'),
    ...iqamah.times.map(time => `${iqamah.label} ${time}`),
  ]).join(', ');

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={cell.isNext}
      accessibilityHint={t('clock.timetableHint')}
      onPress={() => navigation.navigate('Timetable')}
      onLongPress={() => navigation.navigate('Settings')}
      style={[
        styles.cell,
        {
          width,
          height,
          borderRadius: 24 * scale,
          paddingHorizontal: 10 * scale,
        },
        cell.isNext && { backgroundColor: colors.tint },
      ]}
      testID={`prayer-cell-${cell.prayer}`}
    >
      <FitToWidth>
        <AppText size={28 * scale} weight="SemiBold" tone={tone}>
          {cell.isEstimated ? `${name} ≈` : name}
        </AppText>
      </FitToWidth>
      <FitToWidth>
        <AppText
          size={60 * scale}
          weight="Bold"
          tone={tone}
          isTabular
          isTight
          testID={`prayer-time-${cell.prayer}`}
        >
          {formatTimeParts(cell.time).digits}
        </AppText>
      </FitToWidth>
      {hasIqamah && <IqamahLine cell={cell} scale={scale} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
});
