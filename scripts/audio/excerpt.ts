import { OggVorbisDecoder } from '@wasm-audio-decoders/ogg-vorbis';
import { meanBy } from 'lodash-es';
import type { Excerpt } from './manifest';
import { applyFades, encodeWav } from './wav';

const FADE_SEC = { in: 0.1, out: 0.4 };

/** Cuts `excerpt` from an Ogg Vorbis file, which older iOS cannot play, to a mono WAV. */
export async function cutExcerpt(
  oggBytes: Uint8Array,
  { startSec, endSec }: Excerpt,
): Promise<Uint8Array> {
  const decoder = new OggVorbisDecoder();
  await decoder.ready;
  const { channelData, sampleRate } = await decoder.decodeFile(oggBytes);
  decoder.free();

  const startIndex = Math.round(startSec * sampleRate);
  const samples = Float64Array.from(
    { length: Math.round(endSec * sampleRate) - startIndex },
    (_, index) =>
      meanBy(channelData, channel => channel[startIndex + index] ?? 0),
  );
  return encodeWav(applyFades(samples, sampleRate, FADE_SEC), sampleRate);
}
