import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecoilValue } from 'recoil';
import type { Announcement } from '../../../contract/mosque';
import { AppText } from '../../components/ui/AppText';
import { CardGroup } from '../../components/ui/CardGroup';
import { StateMessage } from '../../components/ui/StateMessage';
import { localeAtom, scheduleAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { activeAnnouncementsSelector } from '../../state/selectors';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { splitDate } from '../../time/calendarDates';
import { getLocalDate } from '../../time/zones';

function AnnouncementRow({
  announcement: { text, startsAt, endsAt },
}: {
  announcement: Announcement;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { timezone } = useRecoilValue(localeAtom);
  const today = useRecoilValue(scheduleAtom).date;
  // `endsAt` is exclusive: an announcement that ends at midnight lasts until the day before.
  const date = getLocalDate(
    endsAt ? Date.parse(endsAt) - 1 : Date.parse(startsAt),
    timezone,
  );
  const period = t(
    endsAt ? 'mosque.announcements.until' : 'mosque.announcements.since',
    {
      date: formatDate(date, {
        withYear: splitDate(date).year !== splitDate(today).year,
      }),
    },
  );
  return (
    <View style={useStyles().row} testID="hub-announcement">
      <AppText isUserText selectable>
        {text}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {date === today ? t('calendar.today') : period}
      </AppText>
    </View>
  );
}

export function AnnouncementsGroup() {
  const { t } = useTranslation();
  const styles = useStyles();
  const announcements = useRecoilValue(activeAnnouncementsSelector);
  return (
    <CardGroup title={t('mosque.announcements.title')}>
      {announcements.map(announcement => (
        <AnnouncementRow key={announcement.id} announcement={announcement} />
      ))}
      {announcements.length === 0 && (
        <View style={styles.empty}>
          <StateMessage
            icon={Megaphone}
            title={t('mosque.announcements.emptyTitle')}
            message={t('mosque.announcements.emptyMessage')}
          />
        </View>
      )}
    </CardGroup>
  );
}

const useStyles = createThemedStyles(({ isCompact }) => ({
  row: {
    gap: SPACE.xs,
    paddingHorizontal: isCompact ? SPACE.lg : SPACE.xl,
    paddingVertical: isCompact ? SPACE.md : SPACE.lg,
  },
  empty: { paddingVertical: isCompact ? SPACE.lg : SPACE.section },
}));
