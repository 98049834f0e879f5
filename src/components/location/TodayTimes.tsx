import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PRAYER_NAMES, type PrayerDay } from '../../prayer/prayerDay';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { useMeasuredSize } from '../ui/useMeasuredSize';
import { PrayerTimeText } from './PrayerTimeText';

/** The cell width that each text needs with its margins, in multiples of its font size. */
const WIDTH_EM = { name: 5.8, time: 3.7, estimatedTime: 4.4 };

interface TodayTimesProps {
  day: PrayerDay;
  columnCount: 3 | 6;
}

/** A grid of the six times, in colours for the sky. */
export function TodayTimes({ day, columnCount }: TodayTimesProps) {
  const { t } = useTranslation();
  const { fontSizes } = useTheme();
  const [gridSize, measureGrid] = useMeasuredSize();
  const cellWidth = (gridSize?.width || Infinity) / columnCount;
  const timeWidthEm =
    day.estimatedPrayers.length > 0 ? WIDTH_EM.estimatedTime : WIDTH_EM.time;
  const nameSize = Math.min(fontSizes.caption, cellWidth / WIDTH_EM.name);
  const timeSize = Math.min(fontSizes.title, cellWidth / timeWidthEm);
  return (
    <View onLayout={measureGrid} style={styles.grid}>
      {PRAYER_NAMES.map(prayer => (
        <View
          key={prayer}
          accessible
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <AppText size={nameSize} weight="Medium" tone="sky">
            {t(`common.prayers.${prayer}`)}
          </AppText>
          <PrayerTimeText
            day={day}
            prayer={prayer}
            size={timeSize}
            weight="Bold"
            tone="sky"
            testID={`today-time-${prayer}`}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md },
  cell: { flexGrow: 1, alignItems: 'center' },
});
