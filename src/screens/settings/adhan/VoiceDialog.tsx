import FilePlus from 'lucide-react-native/icons/file-plus';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  MAX_IMPORT_MEGABYTES,
  type ImportFailure,
} from '../../../audio/voiceImport';
import type { VoiceKind } from '../../../audio/voices';
import { CardGroup } from '../../../components/ui/CardGroup';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { Dialog } from '../../../components/ui/Dialog';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { useRuntime } from '../../../state/runtimeContext';
import { useTheme } from '../../../theme/ThemeProvider';
import { DialogError } from '../DialogError';
import { useVoiceChoices, type VoiceChoice } from './useVoiceChoices';
import { VoiceRow } from './VoiceRow';

const IMPORT_LIMITS = {
  formats: 'MP3, M4A, WAV',
  megabytes: MAX_IMPORT_MEGABYTES,
};

type Failure = Exclude<ImportFailure, 'CANCELLED'> | 'PREVIEW_FAILED';

function ImportRow({ isBusy, onPress }: { isBusy: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ListRow
      title={t(isBusy ? 'settings.voices.importing' : 'settings.voices.import')}
      subtitle={t('settings.voices.importHint', IMPORT_LIMITS)}
      tone="accent"
      leading={<Icon glyph={FilePlus} tone="accent" />}
      trailing={isBusy && <ActivityIndicator color={colors.accent} />}
      onPress={isBusy ? undefined : onPress}
      testID="import-voice"
    />
  );
}

interface VoiceDialogProps extends PropsWithChildren {
  title: string;
  kind: VoiceKind;
  selectedId: string;
  onSelect(voiceId: string): void;
  onClose(): void;
}

/** Chooses, previews, imports and removes voices. `children` are extra rows above the import. */
export function VoiceDialog({
  title,
  kind,
  selectedId,
  onSelect,
  onClose,
  children,
}: VoiceDialogProps) {
  const { t } = useTranslation();
  const { audio, voices } = useRuntime();
  const choices = useVoiceChoices(kind);
  const [isImporting, setIsImporting] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [voiceToRemove, setVoiceToRemove] = useState<VoiceChoice | null>(null);
  useEffect(() => () => audio.stopPreview(), [audio]);

  function previewVoice(voiceId: string) {
    setFailure(null);
    voices.previewVoice(voiceId, () => setFailure('PREVIEW_FAILED'));
  }

  async function importVoice() {
    audio.stopPreview();
    setFailure(null);
    setIsImporting(true);
    const result = await voices.importVoice(kind);
    setIsImporting(false);
    if (result.status === 'IMPORTED') {
      onSelect(result.voiceId);
    } else if (result.status !== 'CANCELLED') {
      setFailure(result.status);
    }
  }

  function removeVoice(voiceId: string) {
    setVoiceToRemove(null);
    void voices.removeVoice(voiceId);
  }

  if (voiceToRemove) {
    return (
      <ConfirmDialog
        title={t('settings.voices.remove.title')}
        message={t('settings.voices.remove.message', {
          name: voiceToRemove.title,
        })}
        confirmLabel={t('settings.voices.remove.confirm')}
        onConfirm={() => removeVoice(voiceToRemove.id)}
        onCancel={() => setVoiceToRemove(null)}
      />
    );
  }
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        failure && (
          <DialogError
            message={t(`settings.voices.failures.${failure}`, IMPORT_LIMITS)}
            testID="voice-failure"
          />
        )
      }
      testID="voice-dialog"
    >
      <CardGroup
        footnote={
          kind === 'FAJR_ADHAN' ? t('settings.voices.fajrNote') : undefined
        }
      >
        {choices.map(voice => (
          <VoiceRow
            key={voice.id}
            voice={voice}
            isSelected={voice.id === selectedId}
            onSelect={() => onSelect(voice.id)}
            onPreview={() => previewVoice(voice.id)}
            onRemove={() => setVoiceToRemove(voice)}
          />
        ))}
      </CardGroup>
      <CardGroup>
        {children}
        <ImportRow isBusy={isImporting} onPress={importVoice} />
      </CardGroup>
    </Dialog>
  );
}
