import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { ESTIMATE_MARK } from '../../components/location/PrayerTimeText';
import { AppText } from '../../components/ui/AppText';
import { Card, Divider } from '../../components/ui/CardGroup';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { scheduleAtom, settingsAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { placeNameSelector } from '../../state/selectors';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { DayRow, HeaderRow } from './TimetableRows';

/** From this width, at the default font scale, the hijri date has a column of its own. */
const WIDE_TABLE_WIDTH = 1180;

export function TimetableScreen() {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  const styles = useStyles();
  const { days, date: today } = useRecoilValue(scheduleAtom);
  const { method, latitude } = useRecoilValue(settingsAtom);
  const placeName = useRecoilValue(placeNameSelector);
  const { fontScale } = useTheme();
  const isWide = useWindowDimensions().width >= WIDE_TABLE_WIDTH * fontScale;

  if (days.length === 0) {
    const textKey =
      latitude === null ? 'clock.noLocation' : 'clock.notices.WRONG_DATE';
    return (
      <Screen title={t('timetable.title')} testID="timetable-screen">
        <StateMessage
          icon={CalendarX}
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}
        />
      </Screen>
    );
  }

  const source = (
    <View style={styles.source}>
      <AppText variant="caption" tone="secondary">
        {joinParts([placeName, t(`location.methods.${method}`)])}
      </AppText>
    </View>
  );
  return (
    <Screen
      title={t('timetable.title')}
      headerEnd={source}
      testID="timetable-screen"
    >
      <View style={styles.content}>
        <Card style={styles.table}>
          <HeaderRow isWide={isWide} />
          <Divider />
          <FlatList
            data={days}
            keyExtractor={day => day.date}
            initialNumToRender={days.length}
            ItemSeparatorComponent={Divider}
            renderItem={({ item: day }) => (
              <DayRow day={day} isToday={day.date === today} isWide={isWide} />
            )}
          />
        </Card>
        {days.some(day => day.estimatedPrayers.length > 0) && (
          <AppText
            variant="caption"
            tone="secondary"
            style={styles.note}
            testID="estimated-note"
          >
            {`${ESTIMATE_MARK} ${t('timetable.estimatedNote')}`}
          </AppText>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ isCompact }) => ({
  source: { width: 0, flexGrow: 1, alignItems: 'flex-end' },
  content: {
    flex: 1,
    gap: isCompact ? SPACE.xs : SPACE.md,
    paddingBottom: isCompact ? SPACE.sm : SPACE.xl,
  },
  table: { flexShrink: 1 },
  note: { paddingHorizontal: SPACE.sm },
}));
