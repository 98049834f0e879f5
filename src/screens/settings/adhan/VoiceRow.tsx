import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow, RadioRow } from '../../../components/ui/ListRow';
import { previewVoiceIdAtom } from '../../../state/atoms';
import { useRuntime } from '../../../state/runtimeContext';
import type { VoiceChoice } from './useVoiceChoices';

const BUTTON_SIZE = 40;

interface VoiceRowProps {
  voice: VoiceChoice;
  isSelected: boolean;
  onSelect(): void;
  onPreview(): void;
  onRemove(): void;
}

export function VoiceRow({
  voice,
  isSelected,
  onSelect,
  onPreview,
  onRemove,
}: VoiceRowProps) {
  const { t } = useTranslation();
  const { audio } = useRuntime();
  const { id, title, description } = voice;
  const isPlaying = useRecoilValue(previewVoiceIdAtom) === id;
  const rowProps = { title, subtitle: description, testID: `voice-${id}` };
  if (!voice.isAvailable) {
    // A missing voice cannot be selected, but the list still shows the current selection.
    return isSelected ? (
      <RadioRow {...rowProps} isSelected onSelect={onSelect} />
    ) : (
      <ListRow tone="secondary" {...rowProps} />
    );
  }
  return (
    <RadioRow
      {...rowProps}
      isUserText={voice.isImported}
      isSelected={isSelected}
      onSelect={onSelect}
      accessory={
        <>
          {voice.isImported && (
            <IconButton
              icon={Trash}
              surface="plain"
              tone="danger"
              size={BUTTON_SIZE}
              label={t('settings.voices.remove.label', { name: title })}
              onPress={onRemove}
              testID={`remove-${id}`}
            />
          )}
          <IconButton
            icon={isPlaying ? Square : Play}
            isFilled
            surface={isPlaying ? 'primary' : 'tinted'}
            size={BUTTON_SIZE}
            label={
              isPlaying
                ? t('common.stop')
                : t('settings.voices.listen', { name: title })
            }
            onPress={isPlaying ? audio.stopPreview : onPreview}
            testID={`preview-${id}`}
          />
        </>
      }
    />
  );
}
