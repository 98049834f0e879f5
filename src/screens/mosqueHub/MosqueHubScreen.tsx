import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { JumuahGroup } from '../../components/mosque/JumuahGroup';
import { NotLinkedMessage } from '../../components/mosque/NotLinkedMessage';
import { SyncBanner } from '../../components/mosque/SyncBanner';
import { useSyncSummary } from '../../components/mosque/useSyncSummary';
import { AppText } from '../../components/ui/AppText';
import { Screen, ScrollColumn } from '../../components/ui/Screen';
import { mosqueDetailsAtom, scheduleAtom } from '../../state/atoms';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { FRIDAY, getWeekday } from '../../time/calendarDates';
import { AnnouncementsGroup } from './AnnouncementsGroup';
import { HubActions } from './HubActions';
import { IqamahGroup } from './IqamahGroup';
import { useHasNarrowColumns } from './useHasNarrowColumns';

function HeaderCaption({ city }: { city: string }) {
  const { t } = useTranslation();
  const { age } = useSyncSummary();
  return (
    <View style={useStyles().caption}>
      <AppText
        variant="caption"
        weight="SemiBold"
        tone="secondary"
        numberOfLines={1}
        isUserText
      >
        {city}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {t('mosque.sync.lastUpdated', { age })}
      </AppText>
    </View>
  );
}

export function MosqueHubScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useHasNarrowColumns();
  const details = useRecoilValue(mosqueDetailsAtom);
  // On a Friday the sessions are among the day's iqamah times.
  const isFriday = getWeekday(useRecoilValue(scheduleAtom).date) === FRIDAY;
  if (!details) {
    return (
      <Screen title={t('mosque.settings.linked')}>
        <NotLinkedMessage />
      </Screen>
    );
  }
  return (
    <Screen
      title={details.name}
      isUserTitle
      headerEnd={<HeaderCaption city={details.city} />}
      testID="mosque-hub-screen"
    >
      <ScrollColumn>
        <SyncBanner />
        <HubActions details={details} />
        <View style={styles.columns}>
          <View style={styles.column}>
            <IqamahGroup details={details} />
            {!isFriday && (
              <JumuahGroup
                details={details}
                timeVariant={isNarrow ? 'heading' : 'title'}
              />
            )}
          </View>
          <View style={styles.column}>
            <AnnouncementsGroup />
          </View>
        </View>
      </ScrollColumn>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ isCompact, isPortrait, fontScale }) => {
  const gap = isCompact ? SPACE.lg : SPACE.xl;
  return {
    caption: {
      display: isCompact && isPortrait ? 'none' : 'flex',
      maxWidth: (isCompact ? 160 : 200) * fontScale,
      alignItems: 'flex-end',
    },
    columns: { flexDirection: isPortrait ? 'column' : 'row', gap },
    column: { flex: isPortrait ? undefined : 1, gap },
  };
});
