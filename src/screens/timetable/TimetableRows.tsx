import { compact } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ESTIMATE_MARK } from '../../components/location/PrayerTimeText';
import { AppText } from '../../components/ui/AppText';
import { FitToWidth } from '../../components/ui/FitToWidth';
import {
  PRAYER_NAMES,
  type PrayerDay,
  type PrayerName,
} from '../../prayer/prayerDay';
import { getPrayerTime } from '../../prayer/timeline';
import { useFormatter } from '../../state/LocaleProvider';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADII, SPACE } from '../../theme/tokens';
import { FRIDAY, getWeekday } from '../../time/calendarDates';
import type { TableLayout } from './useTableLayout';

interface RowProps {
  layout: TableLayout;
}

interface DayRowProps extends RowProps {
  day: PrayerDay;
  isToday: boolean;
}

/** Hidden from screen readers, because each day's label names its prayers. */
export function HeaderRow({ layout: { isWide, titleSize } }: RowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const titleProps = {
    size: titleSize,
    weight: 'SemiBold',
    tone: 'secondary',
  } as const;
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <View style={isWide ? styles.wideDates : styles.stackedDates}>
        <View style={isWide && styles.gregorianColumn}>
          <AppText {...titleProps}>{t('timetable.date')}</AppText>
        </View>
        {isWide && (
          <AppText {...titleProps}>{t('timetable.hijriDate')}</AppText>
        )}
      </View>
      {PRAYER_NAMES.map(prayer => (
        <FitToWidth key={prayer} style={styles.timeCell}>
          <AppText {...titleProps}>{t(`common.prayers.${prayer}`)}</AppText>
        </FitToWidth>
      ))}
    </View>
  );
}

export function DayRow({ day, isToday, layout }: DayRowProps) {
  const { isWide, titleSize, dateSize, detailSize, timeSize } = layout;
  const { t } = useTranslation();
  const { formatDate, formatHijriDate, formatTime, formatTimeParts } =
    useFormatter();
  const styles = useStyles();
  const isFriday = getWeekday(day.date) === FRIDAY;
  const tone = isToday ? 'accent' : 'text';
  const weight = isToday || isFriday ? 'Bold' : 'Medium';
  const isEstimated = (prayer: PrayerName) =>
    day.estimatedPrayers.includes(prayer);
  const accessibilityLabel = compact([
    isToday && t('calendar.today'),
    formatDate(day.date, { weekday: 'long' }),
    formatHijriDate(day),
    ...PRAYER_NAMES.flatMap(prayer => [
      `${t(`common.prayers.${prayer}`)} ${formatTime(getPrayerTime(day, prayer))}`,
      isEstimated(prayer) && t('clock.estimated'),
    ]),
  ]).join(', ');

  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      style={[
        styles.row,
        isWide && styles.wideRow,
        isFriday && styles.friday,
        isToday && styles.today,
      ]}
      testID={`timetable-day-${day.date}`}
    >
      <View style={isWide ? styles.wideDates : styles.stackedDates}>
        <View style={[styles.gregorianDate, isWide && styles.gregorianColumn]}>
          <AppText size={dateSize} weight={weight} tone={tone}>
            {formatDate(day.date, { weekday: 'short' })}
          </AppText>
          {isToday && (
            <View style={styles.badge}>
              <AppText size={titleSize} weight="SemiBold" tone="onAccent">
                {t('calendar.today')}
              </AppText>
            </View>
          )}
        </View>
        <AppText size={detailSize} tone={isToday ? 'accent' : 'secondary'}>
          {formatHijriDate(day, { withYear: false })}
        </AppText>
      </View>
      {PRAYER_NAMES.map(prayer => (
        <View key={prayer} style={[styles.timeCell, styles.time]}>
          <View style={styles.timeMargin}>
            {isEstimated(prayer) && (
              <AppText size={detailSize} weight="SemiBold" tone="accent">
                {ESTIMATE_MARK}
              </AppText>
            )}
          </View>
          <AppText size={timeSize} weight={weight} tone={tone} isTabular>
            {formatTimeParts(getPrayerTime(day, prayer)).digits}
          </AppText>
          <View style={styles.timeMargin} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isCompact }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: isCompact ? SPACE.md : SPACE.xl,
    paddingEnd: SPACE.xs,
    paddingVertical: isCompact ? SPACE.xs : SPACE.sm,
  },
  wideRow: { paddingVertical: SPACE.md },
  header: { paddingVertical: isCompact ? SPACE.sm : SPACE.md },
  friday: { backgroundColor: colors.control },
  today: { backgroundColor: colors.tint },
  stackedDates: { width: '29%' },
  wideDates: { width: '40%', flexDirection: 'row', alignItems: 'center' },
  gregorianColumn: { width: '56%' },
  gregorianDate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  badge: {
    paddingHorizontal: SPACE.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  timeCell: { flex: 1 },
  time: { flexDirection: 'row', alignItems: 'center' },
  // Equal margins keep a column's digits aligned, with or without the estimate mark.
  timeMargin: { flex: 1, alignItems: 'flex-end' },
}));
