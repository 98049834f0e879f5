import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PRAYER_NAMES, type PrayerDay } from '../../prayer/prayerDay';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { FitToWidth } from '../ui/FitToWidth';
import { PrayerTimeText } from './PrayerTimeText';

interface TodayTimesProps {
  day: PrayerDay;
  columnCount: 3 | 6;
}

/** A grid of the six times, in colours for the sky. */
export function TodayTimes({ day, columnCount }: TodayTimesProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {PRAYER_NAMES.map(prayer => (
        <View
          key={prayer}
          accessible
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <FitToWidth>
            <AppText variant="caption" weight="Medium" tone="sky">
              {t(`common.prayers.${prayer}`)}
            </AppText>
          </FitToWidth>
          <FitToWidth>
            <PrayerTimeText
              day={day}
              prayer={prayer}
              variant="title"
              tone="sky"
              testID={`today-time-${prayer}`}
            />
          </FitToWidth>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md },
  cell: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
