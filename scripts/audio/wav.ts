import { WaveFile } from 'wavefile';

const MAX_16_BIT_SAMPLE = 32_767;

/** Scales the first and the last `fadeSec` of `samples` linearly to silence. */
export function applyFades(
  samples: Float64Array,
  sampleRate: number,
  fadeSec: { in: number; out: number },
): Float64Array {
  return samples.map((sample, index) => {
    const elapsedSec = index / sampleRate;
    const remainingSec = (samples.length - 1 - index) / sampleRate;
    return (
      sample * Math.min(1, elapsedSec / fadeSec.in, remainingSec / fadeSec.out)
    );
  });
}

/** Encodes `samples` (-1 to 1) as mono 16-bit PCM, which both platforms play. */
export function encodeWav(
  samples: Float64Array,
  sampleRate: number,
): Uint8Array {
  const wav = new WaveFile();
  wav.fromScratch(
    1,
    sampleRate,
    '16',
    samples.map(sample => Math.round(sample * MAX_16_BIT_SAMPLE)),
  );
  return wav.toBuffer();
}
