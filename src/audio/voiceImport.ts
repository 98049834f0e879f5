import type { AudioFiles, PickedFile } from '../services/audioPlayer';
import type { AudioController } from './audioController';
import type { AudioClip } from './voices';

export const MAX_IMPORT_MEGABYTES = 30;

/** Decimal, as the file managers of Android and iOS count. */
const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;
const SUPPORTED_EXTENSION = /\.(mp3|m4a|wav)$/i;

export type ImportFailure =
  | 'CANCELLED'
  | 'TOO_LARGE'
  | 'UNSUPPORTED_TYPE'
  | 'UNPLAYABLE'
  | 'PLAYER_BUSY'
  | 'COPY_FAILED';

type FileImportResult =
  | { status: 'IMPORTED'; fileName: string; title: string }
  | { status: ImportFailure };

export function getImportedClip(fileName: string): AudioClip {
  return { source: { kind: 'IMPORTED', fileName }, durationSec: null };
}

/** Never rejects: a file that stays behind is unused, and Reset all data removes it. */
export function removeImportedFile(
  audioFiles: AudioFiles,
  fileName: string,
): Promise<void> {
  return audioFiles
    .removeFile(fileName)
    .catch(error => console.warn(`Removing "${fileName}" failed.`, error));
}

/** Starts the file at volume 0. Resolves with null as soon as it plays. */
function probeFile(
  audio: AudioController,
  fileName: string,
): Promise<ImportFailure | null> {
  return new Promise(resolve => {
    audio.playSound({
      kind: 'PREVIEW',
      clips: [getImportedClip(fileName)],
      getVolume: () => 0,
      onPlaying() {
        resolve(null);
        audio.stopSound('PREVIEW');
      },
      onEnd(outcome) {
        // A file that ends without having played has no audio in it.
        const isUnplayable = outcome === 'FAILED' || outcome === 'ENDED';
        resolve(isUnplayable ? 'UNPLAYABLE' : 'PLAYER_BUSY');
      },
    });
  });
}

async function copyPickedFile(
  audioFiles: AudioFiles,
  audio: AudioController,
  file: PickedFile,
): Promise<FileImportResult> {
  if (!SUPPORTED_EXTENSION.test(file.name)) {
    return { status: 'UNSUPPORTED_TYPE' };
  }
  if ((file.sizeBytes ?? 0) > MAX_IMPORT_BYTES) {
    return { status: 'TOO_LARGE' };
  }
  const { fileName, sizeBytes } = await audioFiles.importFile(file);
  const failure =
    sizeBytes > MAX_IMPORT_BYTES
      ? 'TOO_LARGE'
      : await probeFile(audio, fileName);
  if (failure) {
    await removeImportedFile(audioFiles, fileName);
    return { status: failure };
  }
  const title = file.name.replace(SUPPORTED_EXTENSION, '').trim() || file.name;
  return { status: 'IMPORTED', fileName, title };
}

/** Lets the user pick a file, copies it into the app and checks that it plays. Never rejects. */
export async function importAudioFile(
  audioFiles: AudioFiles,
  audio: AudioController,
): Promise<FileImportResult> {
  try {
    const file = await audioFiles.pickFile();
    return file
      ? await copyPickedFile(audioFiles, audio, file)
      : { status: 'CANCELLED' };
  } catch {
    return { status: 'COPY_FAILED' };
  }
}
