import BellOff from 'lucide-react-native/icons/bell-off';
import { xor } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { CardGroup } from '../../../components/ui/CardGroup';
import { ListRow, SwitchRow } from '../../../components/ui/ListRow';
import {
  isEventEnabled,
  listUpcomingEvents,
  type UpcomingEvent,
} from '../../../hijri/islamicEvents';
import { useFormatter } from '../../../state/LocaleProvider';
import { addDays } from '../../../time/calendarDates';
import { useSettings } from '../useSettings';

const DATE_OPTIONS = { weekday: 'long', withYear: true } as const;

function EventRow({ event, date, hijriYear, isExpected }: UpcomingEvent) {
  const { t } = useTranslation();
  const { formatDate, formatHijriDate, joinParts } = useFormatter();
  const [settings, updateSettings] = useSettings();
  const dateText =
    event.period === 'NIGHT'
      ? t('settings.hijri.eveningOf', {
          date: formatDate(addDays(date, -1), DATE_OPTIONS),
        })
      : formatDate(date, DATE_OPTIONS);
  const rowProps = {
    title: t(`events.${event.id}.name`),
    subtitle: joinParts([
      formatHijriDate({ ...event, hijriYear }, { withYear: false }),
      dateText,
      isExpected && t('settings.hijri.expected'),
    ]),
    testID: `event-${event.id}`,
  };
  return settings.eventNotifsOn ? (
    <SwitchRow
      isOn={isEventEnabled(event, settings)}
      onChange={() =>
        updateSettings({
          disabledEventIds: xor(settings.disabledEventIds, [event.id]),
        })
      }
      {...rowProps}
    />
  ) : (
    <ListRow {...rowProps} />
  );
}

export function UpcomingEvents({ fromDate }: { fromDate: string }) {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  return (
    <>
      {!settings.eventNotifsOn && (
        <Banner
          icon={BellOff}
          message={t('settings.hijri.notificationsOff')}
          action={{
            label: t('settings.hijri.turnOn'),
            onPress: () => updateSettings({ eventNotifsOn: true }),
            testID: 'turn-on-events',
          }}
        />
      )}
      <CardGroup
        title={t('settings.hijri.events')}
        footnote={
          settings.eventNotifsOn ? t('settings.hijri.eventsNote') : undefined
        }
      >
        {listUpcomingEvents(fromDate, settings).map(upcomingEvent => (
          <EventRow key={upcomingEvent.event.id} {...upcomingEvent} />
        ))}
      </CardGroup>
    </>
  );
}
