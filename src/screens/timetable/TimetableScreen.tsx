import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { ESTIMATE_MARK } from '../../components/location/PrayerTimeText';
import { AppText } from '../../components/ui/AppText';
import { Card, Divider } from '../../components/ui/CardGroup';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { scheduleAtom, settingsAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { useRuntime } from '../../state/runtimeContext';
import { placeNameSelector } from '../../state/selectors';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { DayRow, HeaderRow } from './TimetableRows';
import { useTableLayout } from './useTableLayout';

export function TimetableScreen() {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  const styles = useStyles();
  const { days, date: today } = useRecoilValue(scheduleAtom);
  const { method, latitude } = useRecoilValue(settingsAtom);
  const placeName = useRecoilValue(placeNameSelector);
  const { preferences } = useRuntime().services;
  const layout = useTableLayout();

  if (days.length === 0) {
    const textKey =
      latitude === null ? 'clock.noLocation' : 'clock.notices.WRONG_DATE';
    return (
      <Screen title={t('timetable.title')} testID="timetable-screen">
        <StateMessage
          icon={CalendarX}
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}
          action={
            latitude === null
              ? undefined
              : {
                  label: t('common.openSystemSettings'),
                  onPress: () => preferences.openSystemSettings(),
                }
          }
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
          <HeaderRow layout={layout} />
          <Divider />
          <FlatList
            data={days}
            keyExtractor={day => day.date}
            initialNumToRender={days.length}
            ItemSeparatorComponent={Divider}
            renderItem={({ item: day }) => (
              <DayRow day={day} isToday={day.date === today} layout={layout} />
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
