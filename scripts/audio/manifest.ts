import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

// Relative to the project root, which is the working directory of npm scripts.
const MANIFEST_PATH = 'assets/audio/manifest.json';
export const RECORDINGS_DIRECTORY = 'assets/audio/recordings';
export const CHIMES_DIRECTORY = 'assets/audio/chimes';

const excerptSchema = z.object({
  startSec: z.number().nonnegative(),
  endSec: z.number().positive(),
  /** Checksum of the WAV file that is cut from the source. */
  sha256: z.hash('sha256'),
});

const recordingSchema = z.object({
  id: z.string().regex(/^[a-z0-9-]+$/),
  fileName: z.string().regex(/^[a-z0-9-]+\.(m4a|mp3|ogg|wav)$/),
  excerpt: excerptSchema.optional(),
  downloadUrl: z.url(),
  /** Checksum of the source file. */
  sha256: z.hash('sha256'),
});

export type Excerpt = z.infer<typeof excerptSchema>;
export type Recording = z.infer<typeof recordingSchema>;

export function readManifest(): Recording[] {
  const result = z
    .array(recordingSchema)
    .safeParse(JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')));
  if (!result.success) {
    throw new Error(
      `${MANIFEST_PATH} is invalid.\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function getOutputFileName(recording: Recording): string {
  const extension = recording.excerpt
    ? '.wav'
    : path.extname(recording.fileName);
  return `${recording.id}${extension}`;
}

export function getOutputPath(recording: Recording): string {
  return path.join(RECORDINGS_DIRECTORY, getOutputFileName(recording));
}

/** Whether the output file of `recording` exists and has the manifest's checksum. */
export function isPrepared(recording: Recording): boolean {
  const outputPath = getOutputPath(recording);
  const expectedSha256 = (recording.excerpt ?? recording).sha256;
  return (
    existsSync(outputPath) &&
    computeSha256(readFileSync(outputPath)) === expectedSha256
  );
}
