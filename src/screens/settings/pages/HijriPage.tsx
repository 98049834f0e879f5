import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { CardGroup } from '../../../components/ui/CardGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { StateMessage } from '../../../components/ui/StateMessage';
import { Stepper } from '../../../components/ui/Stepper';
import { HIJRI_OFFSET_RANGE } from '../../../settings/settings';
import { scheduleAtom } from '../../../state/atoms';
import { useFormatter } from '../../../state/LocaleProvider';
import { hijriTodaySelector } from '../../../state/settingsSelectors';
import { MonthLengthGroup } from '../hijri/MonthLengthGroup';
import { UpcomingEvents } from '../hijri/UpcomingEvents';
import { SkyHeader } from '../SkyHeader';
import { useSettings } from '../useSettings';

function OffsetRow() {
  const { t } = useTranslation();
  const [{ hijriOffset: offset }, updateSettings] = useSettings();
  const title = t('settings.hijri.offset');
  const offsetText =
    offset === 0
      ? t('settings.hijri.noOffset')
      : t(`settings.hijri.${offset > 0 ? 'daysAhead' : 'daysBehind'}`, {
          count: Math.abs(offset),
        });
  return (
    <ListRow
      title={title}
      subtitle={t('settings.hijri.offsetHint')}
      accessory={
        <Stepper
          label={title}
          value={offset}
          valueText={offsetText}
          range={HIJRI_OFFSET_RANGE}
          onChange={hijriOffset => updateSettings({ hijriOffset })}
          testID="hijri-offset"
        />
      }
    />
  );
}

export function HijriPage() {
  const { t } = useTranslation();
  const { formatDate, formatHijriDate } = useFormatter();
  const { date } = useRecoilValue(scheduleAtom);
  const today = useRecoilValue(hijriTodaySelector);
  if (!today) {
    return (
      <StateMessage
        icon={CalendarX}
        title={t('clock.notices.WRONG_DATE.title')}
        message={t('clock.notices.WRONG_DATE.message')}
        testID="hijri-wrong-date"
      />
    );
  }
  const dateText = formatDate(date, { weekday: 'long' });
  const isAfterMaghrib = today.date > date;
  return (
    <>
      <CardGroup>
        <SkyHeader
          title={formatHijriDate(today)}
          subtitle={
            isAfterMaghrib
              ? t('settings.hijri.eveningOf', { date: dateText })
              : dateText
          }
          testID="hijri-today"
        />
        <OffsetRow />
      </CardGroup>
      <MonthLengthGroup today={today} />
      <UpcomingEvents fromDate={today.date} />
    </>
  );
}
