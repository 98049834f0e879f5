import type { TFunction } from 'i18next';
import { truncate } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import type { VoiceOption } from '../../../audio/voiceLibrary';
import { BUNDLED_VOICES, type VoiceKind } from '../../../audio/voices';
import { CHIME_VOICE_ID } from '../../../settings/adhanPrefs';
import { importedVoicesAtom } from '../../../state/atoms';
import { useRuntime } from '../../../state/runtimeContext';
import { SECOND_MS, splitDuration } from '../../../time/durations';

const MAX_LABEL_LENGTH = 32;

export interface VoiceChoice extends VoiceOption {
  description: string;
}

/** A bundled voice has a name in each language. An imported one keeps its title. */
export function getVoiceName(
  t: TFunction,
  { id, title }: Pick<VoiceOption, 'id' | 'title'>,
): string {
  const namesById: Record<string, string> = t('settings.voices.names', {
    returnObjects: true,
  });
  return namesById[id] ?? title;
}

/** With units, because "3:16" beside a prayer's name would read as its time. */
function formatRecordingDuration(t: TFunction, durationSec: number): string {
  const { minutes, seconds } = splitDuration(durationSec * SECOND_MS);
  return minutes > 0
    ? t('settings.voices.minutesAndSeconds', { minutes, seconds })
    : t('settings.voices.seconds', { seconds });
}

/** The voices of one `kind` with their texts, then the chime unless `kind` is DUA. */
export function useVoiceChoices(kind: VoiceKind): VoiceChoice[] {
  const { t } = useTranslation();
  const { voices } = useRuntime();
  // Subscribes to the store that `listVoices` reads.
  useRecoilValue(importedVoicesAtom);

  function describeVoice({ id, isAvailable }: VoiceOption): string {
    const bundledVoice = BUNDLED_VOICES.find(voice => voice.id === id);
    if (!bundledVoice) {
      return t('settings.voices.imported');
    }
    return isAvailable
      ? formatRecordingDuration(t, bundledVoice.durationSec)
      : t('settings.voices.notIncluded');
  }

  const choices = voices.listVoices(kind).map(voice => ({
    ...voice,
    title: getVoiceName(t, voice),
    description: describeVoice(voice),
  }));
  const chime = {
    id: CHIME_VOICE_ID,
    title: t('settings.voices.chime'),
    description: t('settings.voices.chimeHint'),
    isImported: false,
    isAvailable: true,
  };
  return kind === 'DUA' ? choices : [...choices, chime];
}

/** The name of a chosen voice, or a note that its recording is missing. */
export function useVoiceLabel(kind: VoiceKind, voiceId: string): string {
  const { t } = useTranslation();
  const voice = useVoiceChoices(kind).find(({ id }) => id === voiceId);
  return voice?.isAvailable
    ? truncate(voice.title, { length: MAX_LABEL_LENGTH, omission: '…' })
    : t('settings.voices.missing');
}
