import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { getVoiceKind } from '../../../audio/voices';
import { Banner } from '../../../components/ui/Banner';
import { CardGroup } from '../../../components/ui/CardGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Switch } from '../../../components/ui/Switch';
import { getSalahName } from '../../../i18n/salahName';
import { ADHAN_PRAYERS, type AdhanPrayer } from '../../../prayer/prayerDay';
import type { PlaybackFailure } from '../../../runtime/adhanAnnouncer';
import { localeAtom, playbackFailureAtom } from '../../../state/atoms';
import { useFormatter } from '../../../state/LocaleProvider';
import { isShiaMethodSelector } from '../../../state/settingsSelectors';
import { getLocalDate } from '../../../time/zones';
import { PrayerVoiceDialog } from '../adhan/PrayerVoiceDialog';
import { SoundGroup } from '../adhan/SoundGroup';
import { useAdhanPrefs } from '../adhan/useAdhanPrefs';
import { useVoiceLabel } from '../adhan/useVoiceChoices';

interface PrayerProps {
  prayer: AdhanPrayer;
  onChooseVoice(prayer: AdhanPrayer): void;
}

function PlaybackFailureBanner({
  prayer,
  at,
  reason,
  onChooseVoice,
}: PlaybackFailure & PrayerProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { timezone } = useRecoilValue(localeAtom);
  return (
    <Banner
      icon={TriangleAlert}
      surface="dangerTinted"
      title={t('settings.adhan.failure.title', {
        prayer: getSalahName(t, prayer),
      })}
      message={t(`settings.adhan.failure.${reason}`, {
        date: formatDate(getLocalDate(at, timezone)),
        time: formatTime(at),
      })}
      action={{
        label: t('settings.adhan.failure.action'),
        onPress: () => onChooseVoice(prayer),
        testID: 'playback-failure-action',
      }}
      testID="playback-failure"
    />
  );
}

function PrayerRow({ prayer, onChooseVoice }: PrayerProps) {
  const { t } = useTranslation();
  const [prefs, updatePrefs] = useAdhanPrefs();
  const { enabled, voiceId } = prefs[prayer];
  const voiceLabel = useVoiceLabel(getVoiceKind(prayer), voiceId);
  const name = getSalahName(t, prayer);
  return (
    <ListRow
      title={name}
      value={enabled ? voiceLabel : t('common.off')}
      onPress={() => onChooseVoice(prayer)}
      accessory={
        <Switch
          label={t('settings.adhan.prayerSwitch', { prayer: name })}
          isOn={enabled}
          onChange={isOn => updatePrefs([prayer], { enabled: isOn })}
          testID={`adhan-switch-${prayer}`}
        />
      }
      testID={`adhan-voice-${prayer}`}
    />
  );
}

export function AdhanPage() {
  const { t } = useTranslation();
  const isShiaMethod = useRecoilValue(isShiaMethodSelector);
  const failure = useRecoilValue(playbackFailureAtom);
  const [dialogPrayer, setDialogPrayer] = useState<AdhanPrayer | null>(null);
  return (
    <>
      {failure && (
        <PlaybackFailureBanner {...failure} onChooseVoice={setDialogPrayer} />
      )}
      {isShiaMethod && (
        <Banner
          icon={Info}
          surface="tinted"
          title={t('settings.adhan.wording.title')}
          message={t('settings.adhan.wording.message')}
          testID="wording-note"
        />
      )}
      <CardGroup title={t('settings.adhan.prayers')}>
        {ADHAN_PRAYERS.map(prayer => (
          <PrayerRow
            key={prayer}
            prayer={prayer}
            onChooseVoice={setDialogPrayer}
          />
        ))}
      </CardGroup>
      <SoundGroup />
      {dialogPrayer && (
        <PrayerVoiceDialog
          prayer={dialogPrayer}
          onClose={() => setDialogPrayer(null)}
        />
      )}
    </>
  );
}
