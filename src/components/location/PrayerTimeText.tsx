import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PrayerDay, PrayerName } from '../../prayer/prayerDay';
import { getPrayerTime } from '../../prayer/timeline';
import { useFormatter } from '../../state/LocaleProvider';
import { AppText, type AppTextProps } from '../ui/AppText';

export const ESTIMATE_MARK = '≈';
const MARK_SCALE = 0.75;

interface PrayerTimeTextProps extends AppTextProps {
  day: PrayerDay;
  prayer: PrayerName;
}

/** A prayer's time, marked when it is estimated. As on the Clock, it has no AM/PM. */
export function PrayerTimeText({
  day,
  prayer,
  ...textProps
}: PrayerTimeTextProps) {
  const { t } = useTranslation();
  const { digits } = useFormatter().formatTimeParts(getPrayerTime(day, prayer));
  return (
    <View style={styles.row}>
      {day.estimatedPrayers.includes(prayer) && (
        <AppText
          size={textProps.size && textProps.size * MARK_SCALE}
          tone={textProps.tone}
          aria-label={t('clock.estimated')}
        >
          {ESTIMATE_MARK}
        </AppText>
      )}
      <AppText isTabular {...textProps}>
        {digits}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
