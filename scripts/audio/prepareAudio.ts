/**
 * Fills assets/audio/recordings from the manifest. It copies from AUDIO_SOURCE_DIRECTORY
 * when that is set, and downloads otherwise. An unavailable recording is reported and
 * left out, so that the app still builds; only a release build requires all of them.
 */
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { cutExcerpt } from './excerpt';
import {
  computeSha256,
  getOutputFileName,
  getOutputPath,
  isPrepared,
  readManifest,
  RECORDINGS_DIRECTORY,
  type Recording,
} from './manifest';
import { INDEX_FILE_NAME, writeIndex } from './recordingIndex';

const DOWNLOAD_TIMEOUT_MS = 90_000;

async function readSource(recording: Recording): Promise<Uint8Array> {
  const sourceDirectory = process.env.AUDIO_SOURCE_DIRECTORY;
  if (sourceDirectory) {
    return readFile(path.join(sourceDirectory, recording.fileName));
  }
  const response = await fetch(recording.downloadUrl, {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(
      `${recording.downloadUrl} returned HTTP ${response.status}`,
    );
  }
  return new Uint8Array(await response.arrayBuffer());
}

function verifyChecksum(
  label: string,
  bytes: Uint8Array,
  expectedSha256: string,
): void {
  const actualSha256 = computeSha256(bytes);
  if (actualSha256 !== expectedSha256) {
    throw new Error(
      `${label} has SHA-256 ${actualSha256}, expected ${expectedSha256}`,
    );
  }
}

async function writeRecording(recording: Recording): Promise<void> {
  let bytes = await readSource(recording);
  verifyChecksum('the source', bytes, recording.sha256);
  if (recording.excerpt) {
    bytes = await cutExcerpt(bytes, recording.excerpt);
    verifyChecksum('the excerpt', bytes, recording.excerpt.sha256);
  }
  await writeFile(getOutputPath(recording), bytes);
}

async function removeFilesExcept(fileNames: string[]): Promise<void> {
  for (const fileName of await readdir(RECORDINGS_DIRECTORY)) {
    if (!fileNames.includes(fileName)) {
      await rm(path.join(RECORDINGS_DIRECTORY, fileName), { recursive: true });
    }
  }
}

async function prepareAudio(): Promise<void> {
  const recordings = readManifest();
  await mkdir(RECORDINGS_DIRECTORY, { recursive: true });
  await Promise.all(
    recordings
      .filter(recording => !isPrepared(recording))
      .map(recording =>
        writeRecording(recording).catch((error: Error) =>
          console.warn(`Missing recording ${recording.id}: ${error.message}`),
        ),
      ),
  );

  const prepared = recordings.filter(isPrepared);
  writeIndex(prepared);
  await removeFilesExcept([
    INDEX_FILE_NAME,
    ...prepared.map(getOutputFileName),
  ]);

  console.log(
    `${prepared.length} of ${recordings.length} recordings are in ${RECORDINGS_DIRECTORY}.`,
  );
  if (prepared.length < recordings.length) {
    console.warn(
      'The app plays a chime in place of a missing adhan. Run `npm run audio:prepare` ' +
        'with network access, or set AUDIO_SOURCE_DIRECTORY to a directory with the files.',
    );
  }
}

prepareAudio().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
