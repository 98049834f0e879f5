import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, type Tone } from '../../components/ui/AppText';
import { FitToWidth } from '../../components/ui/FitToWidth';
import { Icon } from '../../components/ui/Icon';
import { useFormatter } from '../../state/LocaleProvider';
import type { TimesRowCell } from '../../state/timesRow';

const MIN_LABEL_SIZE = 10;

interface IqamahLineProps {
  cell: TimesRowCell;
  scale: number;
  tone: Tone;
}

/** The mosque's times for a prayer: its iqamah, or the khutbah of each Jumu'ah session. */
export function useIqamahText({ iqamahs, isJumuah }: TimesRowCell) {
  const { t } = useTranslation();
  const { formatTimeParts } = useFormatter();
  return {
    label: t(isJumuah ? 'common.khutbah' : 'common.iqamah'),
    times: iqamahs.map(
      ({ time, jumuah }) => formatTimeParts(jumuah?.khutbahTime ?? time).digits,
    ),
  };
}

export function IqamahLine({ cell, scale, tone }: IqamahLineProps) {
  const { label, times } = useIqamahText(cell);
  const lineStyle = [styles.line, { height: 42 * scale }];
  if (cell.prayer === 'Sunrise') {
    return (
      <View style={lineStyle}>
        <Icon
          glyph={Sunrise}
          size={28 * scale}
          tone={cell.isNext ? tone : 'secondary'}
        />
      </View>
    );
  }
  return (
    <FitToWidth style={lineStyle}>
      <View style={[styles.row, { gap: 9 * scale }]}>
        <AppText
          size={Math.max(MIN_LABEL_SIZE, 17 * scale)}
          weight="Medium"
          tone={cell.isNext ? tone : 'secondary'}
        >
          {label}
        </AppText>
        <View
          style={[styles.row, { gap: 16 * scale }]}
          testID={
            cell.isJumuah ? 'jumuah-sessions' : `iqamah-time-${cell.prayer}`
          }
        >
          {(times.length > 0 ? times : ['–']).map((time, index) => (
            <AppText
              key={index}
              size={32 * scale}
              weight="SemiBold"
              tone={tone}
              isTabular
              isTight
            >
              {time}
            </AppText>
          ))}
        </View>
      </View>
    </FitToWidth>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'baseline' },
});
