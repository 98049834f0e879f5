import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { getVoiceKind } from '../../../audio/voices';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { getSalahName } from '../../../i18n/salahName';
import { ADHAN_PRAYERS, type AdhanPrayer } from '../../../prayer/prayerDay';
import { useAdhanPrefs } from './useAdhanPrefs';
import { VoiceDialog } from './VoiceDialog';

const PRAYERS_AFTER_FAJR = ADHAN_PRAYERS.filter(prayer => prayer !== 'Fajr');

function SharedVoiceRow({ voiceId }: { voiceId: string }) {
  const { t } = useTranslation();
  const [prefs, updatePrefs] = useAdhanPrefs();
  const isShared = PRAYERS_AFTER_FAJR.every(
    prayer => prefs[prayer].voiceId === voiceId,
  );
  return isShared ? (
    <ListRow
      title={t('settings.voices.usedForAll')}
      tone="secondary"
      leading={<Icon glyph={CheckCheck} tone="secondary" />}
    />
  ) : (
    <ListRow
      title={t('settings.voices.useForAll')}
      tone="accent"
      leading={<Icon glyph={Copy} tone="accent" />}
      trailing={null}
      onPress={() => updatePrefs(PRAYERS_AFTER_FAJR, { voiceId })}
      testID="share-voice"
    />
  );
}

interface PrayerVoiceDialogProps {
  prayer: AdhanPrayer;
  onClose(): void;
}

export function PrayerVoiceDialog({ prayer, onClose }: PrayerVoiceDialogProps) {
  const { t } = useTranslation();
  const [prefs, updatePrefs] = useAdhanPrefs();
  const selectedId = prefs[prayer].voiceId;
  return (
    <VoiceDialog
      title={t('settings.voices.title', {
        prayer: getSalahName(t, prayer),
      })}
      kind={getVoiceKind(prayer)}
      selectedId={selectedId}
      onSelect={voiceId => updatePrefs([prayer], { voiceId })}
      onClose={onClose}
    >
      {prayer !== 'Fajr' && <SharedVoiceRow voiceId={selectedId} />}
    </VoiceDialog>
  );
}
