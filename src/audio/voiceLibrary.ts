import { mapValues } from 'lodash-es';
import { z } from 'zod';
import type { RuntimeCore } from '../runtime/runtimeCore';
import { CHIME_VOICE_ID, DEFAULT_ADHAN_PREFS } from '../settings/adhanPrefs';
import { DEFAULT_SETTINGS } from '../settings/defaultSettings';
import type { RecordDefinition } from '../storage/recordFormat';
import { deriveStore, type ReadonlyStore } from '../storage/store';
import type { AudioController } from './audioController';
import {
  getImportedClip,
  importAudioFile,
  removeImportedFile,
  type ImportFailure,
} from './voiceImport';
import {
  BUNDLED_VOICES,
  getChimeClip,
  getVoiceVolume,
  voiceKindSchema,
  type AudioClip,
  type VoiceKind,
} from './voices';

export { MAX_IMPORT_MEGABYTES } from './voiceImport';

const importedVoiceSchema = z.object({
  id: z.string(),
  kind: voiceKindSchema,
  title: z.string(),
  fileName: z.string(),
});

export type ImportedVoice = z.infer<typeof importedVoiceSchema>;

export const IMPORTED_VOICES_RECORD: RecordDefinition<{
  voices: ImportedVoice[];
}> = {
  key: 'importedVoices',
  schema: z.object({ voices: z.array(importedVoiceSchema) }),
  defaultValue: { voices: [] },
  hasBackup: true,
};

export interface VoiceOption {
  id: string;
  title: string;
  isImported: boolean;
  /** False for a bundled voice whose recording this build lacks. */
  isAvailable: boolean;
}

export type ImportResult =
  { status: 'IMPORTED'; voiceId: string } | { status: ImportFailure };

export interface VoiceLibrary {
  importedVoices: ReadonlyStore<ImportedVoice[]>;
  /** The bundled voices, then the imported ones. The chime is not among them. */
  listVoices(kind: VoiceKind): VoiceOption[];
  /** Returns null unless `voiceId` is an available voice of this `kind`. */
  findClip(voiceId: string, kind: VoiceKind): AudioClip | null;
  /** Also accepts CHIME_VOICE_ID. Calls `onFailure` if the voice is missing or cannot play. */
  previewVoice(voiceId: string, onFailure?: () => void): void;
  /** Changes nothing unless the status is IMPORTED. Never rejects. */
  importVoice(kind: VoiceKind): Promise<ImportResult>;
  /** Each preference that used the imported voice returns to its default. */
  removeVoice(voiceId: string): Promise<void>;
  removeAllVoices(): Promise<void>;
}

interface Voice extends VoiceOption {
  kind: VoiceKind;
  clip: AudioClip;
}

function restoreDefaultVoice(
  { settings, adhanPrefs }: RuntimeCore,
  removedVoiceId: string,
) {
  if (settings.get().duaVoiceId === removedVoiceId) {
    settings.update({ duaVoiceId: DEFAULT_SETTINGS.duaVoiceId });
  }
  adhanPrefs.update(
    mapValues(adhanPrefs.get(), pref =>
      pref.voiceId === removedVoiceId
        ? { ...pref, voiceId: DEFAULT_ADHAN_PREFS[pref.prayer].voiceId }
        : pref,
    ),
  );
}

export async function startVoiceLibrary(
  core: RuntimeCore,
  audio: AudioController,
): Promise<VoiceLibrary> {
  const { audioPlayer, audioFiles } = core.services;
  const record = await core.persistence.openStore(IMPORTED_VOICES_RECORD);
  const importedVoices = deriveStore([record], () => record.get().voices);

  function listAllVoices(): Voice[] {
    return [
      ...BUNDLED_VOICES.map(({ id, kind, title, durationSec }): Voice => ({
        id,
        kind,
        title,
        isImported: false,
        isAvailable: audioPlayer.hasRecording(id),
        clip: { source: { kind: 'BUNDLED', recordingId: id }, durationSec },
      })),
      ...importedVoices.get().map(({ id, kind, title, fileName }) => ({
        id,
        kind,
        title,
        isImported: true,
        isAvailable: true,
        clip: getImportedClip(fileName),
      })),
    ];
  }

  const findAvailableVoice = (voiceId: string) =>
    listAllVoices().find(voice => voice.id === voiceId && voice.isAvailable);

  function unregisterVoice({ id }: ImportedVoice) {
    if (audio.previewVoiceId.get() === id) {
      audio.stopPreview();
    }
    restoreDefaultVoice(core, id);
    record.update({
      voices: importedVoices.get().filter(voice => voice.id !== id),
    });
  }

  return {
    importedVoices,
    listVoices: kind =>
      listAllVoices()
        .filter(voice => voice.kind === kind)
        .map(({ id, title, isImported, isAvailable }) => ({
          id,
          title,
          isImported,
          isAvailable,
        })),
    findClip(voiceId, kind) {
      const voice = findAvailableVoice(voiceId);
      return voice?.kind === kind ? voice.clip : null;
    },
    previewVoice(voiceId, onFailure) {
      const voice = findAvailableVoice(voiceId);
      const clip =
        voiceId === CHIME_VOICE_ID ? getChimeClip(voiceId) : voice?.clip;
      if (!clip) {
        onFailure?.();
        return;
      }
      audio.playSound({
        kind: 'PREVIEW',
        clips: [clip],
        voiceId,
        getVolume: settings => getVoiceVolume(voice?.kind ?? 'ADHAN', settings),
        onEnd(outcome) {
          if (outcome === 'FAILED') {
            onFailure?.();
          }
        },
      });
    },
    async importVoice(kind) {
      const result = await importAudioFile(audioFiles, audio);
      if (result.status !== 'IMPORTED') {
        return result;
      }
      const { fileName, title } = result;
      const voice = { id: `imported/${fileName}`, kind, title, fileName };
      record.update({ voices: [...importedVoices.get(), voice] });
      return { status: 'IMPORTED', voiceId: voice.id };
    },
    async removeVoice(voiceId) {
      const voice = importedVoices.get().find(({ id }) => id === voiceId);
      if (voice) {
        unregisterVoice(voice);
        await removeImportedFile(audioFiles, voice.fileName);
      }
    },
    async removeAllVoices() {
      importedVoices.get().forEach(unregisterVoice);
      await audioFiles.removeAllFiles();
    },
  };
}
