import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getVoiceVolume } from '../../../audio/voices';
import { CardGroup } from '../../../components/ui/CardGroup';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow, SwitchRow } from '../../../components/ui/ListRow';
import { Switch } from '../../../components/ui/Switch';
import { ADHAN_PRAYERS } from '../../../prayer/prayerDay';
import { useFormatter } from '../../../state/LocaleProvider';
import { useRuntime } from '../../../state/runtimeContext';
import { SliderRow } from '../ControlRows';
import { useSettings } from '../useSettings';
import { useAdhanPrefs } from './useAdhanPrefs';
import { useVoiceLabel } from './useVoiceChoices';
import { VoiceDialog } from './VoiceDialog';

const VOLUME_RANGE_PERCENT = { min: 0, max: 100 };
const VOLUME_STEP_PERCENT = 5;

/** Half of `volume`, rounded up to a step of the slider. */
function getInitialFajrVolume(volume: number): number {
  const stepCount = Math.ceil(
    Math.round(volume * 100) / 2 / VOLUME_STEP_PERCENT,
  );
  return (stepCount * VOLUME_STEP_PERCENT) / 100;
}

interface VolumeRowProps {
  title: string;
  subtitle?: string;
  volume: number;
  maxVolume?: number;
  onChange(volume: number): void;
  testID: string;
}

function VolumeRow({
  volume,
  maxVolume = 1,
  onChange,
  ...rowProps
}: VolumeRowProps) {
  const { t } = useTranslation();
  const percent = Math.round(volume * 100);
  // The slider requires `upperLimit` to be above its minimum.
  const maxPercent = Math.max(Math.round(maxVolume * 100), VOLUME_STEP_PERCENT);
  return (
    <SliderRow
      value={percent}
      valueText={t('common.percent', { value: percent })}
      range={VOLUME_RANGE_PERCENT}
      upperLimit={maxPercent}
      step={VOLUME_STEP_PERCENT}
      onChange={nextPercent => onChange(nextPercent / 100)}
      {...rowProps}
    />
  );
}

function DuaRow() {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  const [settings, updateSettings] = useSettings();
  const [prefs, updatePrefs] = useAdhanPrefs();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const voiceLabel = useVoiceLabel('DUA', settings.duaVoiceId);
  const isOn = ADHAN_PRAYERS.some(prayer => prefs[prayer].duaAfter);
  const title = t('settings.adhan.dua');
  return (
    <>
      <ListRow
        title={title}
        subtitle={joinParts([isOn && voiceLabel, t('settings.adhan.duaHint')])}
        onPress={() => setIsDialogOpen(true)}
        accessory={
          <Switch
            label={title}
            isOn={isOn}
            onChange={duaAfter => updatePrefs(ADHAN_PRAYERS, { duaAfter })}
            testID="dua-switch"
          />
        }
        testID="dua-voice"
      />
      {isDialogOpen && (
        <VoiceDialog
          title={t('settings.adhan.duaRecording')}
          kind="DUA"
          selectedId={settings.duaVoiceId}
          onSelect={duaVoiceId => updateSettings({ duaVoiceId })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

export function SoundGroup() {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  const [settings, updateSettings] = useSettings();
  const hasFajrVolume = settings.fajrVolume !== null;
  return (
    <CardGroup title={t('settings.adhan.sound')}>
      <DuaRow />
      <VolumeRow
        title={t('settings.adhan.volume')}
        subtitle={t('settings.adhan.volumeHint')}
        volume={settings.volume}
        onChange={volume => updateSettings({ volume })}
        testID="volume"
      />
      <SwitchRow
        title={t('settings.adhan.quieterFajr')}
        isOn={hasFajrVolume}
        onChange={isOn =>
          updateSettings({
            fajrVolume: isOn ? getInitialFajrVolume(settings.volume) : null,
          })
        }
        testID="fajr-volume-switch"
      />
      {hasFajrVolume && (
        <VolumeRow
          title={t('settings.adhan.fajrVolume')}
          volume={getVoiceVolume('FAJR_ADHAN', settings)}
          maxVolume={settings.volume}
          onChange={fajrVolume => updateSettings({ fajrVolume })}
          testID="fajr-volume"
        />
      )}
      <ListRow
        title={t('settings.adhan.try')}
        subtitle={t('settings.adhan.tryHint')}
        trailing={<IconTile icon={Play} isFilled size={44} />}
        onPress={alerts.tryAdhan}
        testID="try-adhan"
      />
    </CardGroup>
  );
}
