import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { Banner } from '../../../components/ui/Banner';
import { CardGroup } from '../../../components/ui/CardGroup';
import { Icon } from '../../../components/ui/Icon';
import { ListRow, SwitchRow } from '../../../components/ui/ListRow';
import { isEventEnabled, ISLAMIC_EVENTS } from '../../../hijri/islamicEvents';
import { RAMADAN_STAGES } from '../../../ramadan/stages';
import { IQAMAH_ALERT_RANGE } from '../../../settings/settings';
import {
  isNotificationPermissionDeniedAtom,
  mosqueDetailsAtom,
} from '../../../state/atoms';
import { useRuntime } from '../../../state/runtimeContext';
import { SliderRow } from '../ControlRows';
import { useSettings } from '../useSettings';

function IqamahGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ iqamahAlertMinutes: minutes }, updateSettings] = useSettings();
  const hasMosque = useRecoilValue(mosqueDetailsAtom) !== null;
  return (
    <CardGroup title={t('common.iqamah')}>
      <SliderRow
        title={t('settings.alerts.iqamah')}
        subtitle={t('settings.alerts.iqamahHint')}
        value={minutes}
        valueText={
          minutes > 0
            ? t('settings.alerts.minutes', { minutes })
            : t('common.off')
        }
        range={IQAMAH_ALERT_RANGE}
        step={1}
        onChange={iqamahAlertMinutes => updateSettings({ iqamahAlertMinutes })}
        testID="iqamah-minutes"
      />
      {!hasMosque && (
        <ListRow
          title={t('settings.alerts.noMosque')}
          subtitle={t('settings.alerts.noMosqueHint')}
          leading={<Icon glyph={Info} tone="accent" />}
          onPress={() => navigation.navigate('MosqueSearch')}
          testID="iqamah-no-mosque"
        />
      )}
    </CardGroup>
  );
}

function RamadanGroup() {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  return (
    <CardGroup title={t('settings.alerts.ramadanTitle')}>
      <SwitchRow
        title={t('settings.alerts.ramadan')}
        subtitle={t('settings.alerts.ramadanHint', {
          first: RAMADAN_STAGES.T10.leadMinutes,
          second: RAMADAN_STAGES.T5.leadMinutes,
          third: RAMADAN_STAGES.T1.leadMinutes,
        })}
        isOn={settings.ramadanAlertsOn}
        onChange={ramadanAlertsOn => updateSettings({ ramadanAlertsOn })}
        testID="ramadan-alerts-switch"
      />
      {settings.ramadanAlertsOn && (
        <SwitchRow
          title={t('settings.alerts.ramadanSound')}
          subtitle={t('settings.alerts.ramadanSoundHint')}
          isOn={settings.ramadanSound}
          onChange={ramadanSound => updateSettings({ ramadanSound })}
          testID="ramadan-sound-switch"
        />
      )}
    </CardGroup>
  );
}

function EventsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [settings, updateSettings] = useSettings();
  const enabledEvents = ISLAMIC_EVENTS.filter(event =>
    isEventEnabled(event, settings),
  );
  return (
    <CardGroup title={t('settings.alerts.events')}>
      <SwitchRow
        title={t('settings.alerts.notifications')}
        subtitle={t('settings.alerts.notificationsHint')}
        isOn={settings.eventNotifsOn}
        onChange={eventNotifsOn => updateSettings({ eventNotifsOn })}
        testID="event-notifications-switch"
      />
      {settings.eventNotifsOn && (
        <ListRow
          title={t('settings.alerts.chooseEvents')}
          value={t('settings.alerts.chosenEvents', {
            chosen: enabledEvents.length,
            total: ISLAMIC_EVENTS.length,
          })}
          onPress={() => navigation.navigate('Settings', { page: 'hijri' })}
          testID="choose-events"
        />
      )}
    </CardGroup>
  );
}

export function AlertsPage() {
  const { t } = useTranslation();
  const { notifications } = useRuntime();
  const [{ eventNotifsOn }] = useSettings();
  const isDenied = useRecoilValue(isNotificationPermissionDeniedAtom);
  return (
    <>
      {eventNotifsOn && isDenied && (
        <Banner
          icon={BellOff}
          surface="dangerTinted"
          title={t('settings.alerts.blocked.title')}
          message={t('settings.alerts.blocked.message')}
          action={{
            label: t('settings.alerts.blocked.action'),
            onPress: notifications.requestPermission,
            testID: 'allow-notifications',
          }}
          testID="notifications-blocked"
        />
      )}
      <IqamahGroup />
      <RamadanGroup />
      <EventsGroup />
    </>
  );
}
