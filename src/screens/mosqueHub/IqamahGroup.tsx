import { compact } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecoilValue } from 'recoil';
import type { MosqueDetails } from '../../../contract/mosque';
import { useTimezoneNote } from '../../components/mosque/useTimezoneNote';
import { AppText } from '../../components/ui/AppText';
import { CardGroup } from '../../components/ui/CardGroup';
import { ListRow } from '../../components/ui/ListRow';
import { TimeText } from '../../components/ui/TimeText';
import { getSalahName } from '../../i18n/salahName';
import { listIqamahEntries, type IqamahEntry } from '../../mosque/iqamah';
import { ADHAN_PRAYERS, type AdhanPrayer } from '../../prayer/prayerDay';
import { getPrayerTime } from '../../prayer/timeline';
import { localeAtom, minuteAtom, scheduleAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { useHasNarrowColumns } from './useHasNarrowColumns';

interface IqamahRowProps {
  prayer: AdhanPrayer;
  title: string;
  /** Undefined when the mosque published none. */
  entry?: IqamahEntry;
  isNext?: boolean;
}

function IqamahRow({ prayer, title, entry, isNext }: IqamahRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const isNarrow = useHasNarrowColumns();
  const styles = useStyles();
  const { uses24HourClock } = useRecoilValue(localeAtom);
  const today = useRecoilValue(scheduleAtom).timeline?.today;
  const caption = entry?.jumuah
    ? `${t('common.khutbah')} ${formatTime(entry.jumuah.khutbahTime)}`
    : today &&
      `${t('common.adhan')} ${formatTime(getPrayerTime(today, prayer))}`;
  const subtitleLines = compact([entry?.jumuah?.label, isNarrow && caption]);
  const times = (
    <>
      {!isNarrow && (
        <AppText variant="caption" tone="secondary" isTabular>
          {caption}
        </AppText>
      )}
      <View style={[styles.time, !uses24HourClock && styles.timeWithDayPeriod]}>
        {entry ? (
          <TimeText
            instant={entry.time}
            variant="title"
            tone={isNext ? 'accent' : 'text'}
            dayPeriodScale={0.5}
          />
        ) : (
          <AppText variant="title" tone="secondary">
            –
          </AppText>
        )}
      </View>
    </>
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitleLines.join('\n') || undefined}
      isHighlighted={isNext}
      trailing={times}
      testID={`hub-iqamah-${prayer}`}
    />
  );
}

export function IqamahGroup({ details }: { details: MosqueDetails }) {
  const { t } = useTranslation();
  const minute = useRecoilValue(minuteAtom);
  const timezoneNote = useTimezoneNote(details.timezone);
  const entries = listIqamahEntries(details, useRecoilValue(scheduleAtom).date);
  const sessions = entries.filter(entry => entry.jumuah);
  const nextEntry = entries.find(entry => entry.time > minute);
  const isPublished = entries.length > sessions.length;

  function getTitle(entry: IqamahEntry): string {
    if (!entry.jumuah) {
      return getSalahName(t, entry.prayer);
    }
    return sessions.length === 1
      ? t('common.jumuah')
      : t('mosque.iqamah.session', { number: sessions.indexOf(entry) + 1 });
  }

  function renderRows(prayer: AdhanPrayer) {
    const prayerEntries = entries.filter(entry => entry.prayer === prayer);
    if (prayerEntries.length === 0) {
      return (
        <IqamahRow
          key={prayer}
          prayer={prayer}
          title={getSalahName(t, prayer)}
        />
      );
    }
    return prayerEntries.map((entry, index) => (
      <IqamahRow
        key={`${prayer}-${index}`}
        prayer={prayer}
        title={getTitle(entry)}
        entry={entry}
        isNext={entry === nextEntry}
      />
    ));
  }

  return (
    <CardGroup
      title={t('mosque.iqamah.today')}
      footnote={isPublished ? timezoneNote : t('mosque.iqamah.unpublished')}
    >
      {ADHAN_PRAYERS.flatMap(renderRows)}
    </CardGroup>
  );
}

// The time column has a minimum width, so that the captions beside it line up.
const useStyles = createThemedStyles(({ fontSizes }) => ({
  time: { minWidth: fontSizes.title * 3.1, alignItems: 'flex-end' },
  timeWithDayPeriod: { minWidth: fontSizes.title * 3.9 },
}));
