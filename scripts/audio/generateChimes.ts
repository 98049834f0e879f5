/** Synthesizes the alert chimes. They differ in timbre, register, contour and rhythm. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sumBy } from 'lodash-es';
import { CHIMES_DIRECTORY } from './manifest';
import { applyFades, encodeWav } from './wav';

const SAMPLE_RATE = 22_050;
const PEAK_AMPLITUDE = 0.7;
const FADE_SEC = { in: 0.01, out: 0.6 };
/** An idle amplifier or Bluetooth speaker drops the start of a stream. */
const LEADING_SILENCE_SEC = 0.2;

interface Timbre {
  attackSec: number;
  /** Each is a sine at `ratio` times the pitch, with the time constant `decaySec`. */
  partials: { ratio: number; gain: number; decaySec: number }[];
}

interface Chime {
  durationSec: number;
  timbre: Timbre;
  notes: [startSec: number, midiNote: number][];
}

const BELL: Timbre = {
  attackSec: 0.02,
  partials: [
    { ratio: 1, gain: 1, decaySec: 1.1 },
    { ratio: 2, gain: 0.4, decaySec: 0.7 },
    { ratio: 3.01, gain: 0.14, decaySec: 0.4 },
    { ratio: 4.17, gain: 0.05, decaySec: 0.2 },
  ],
};
const MARIMBA: Timbre = {
  attackSec: 0.006,
  partials: [
    { ratio: 1, gain: 1, decaySec: 0.26 },
    { ratio: 3.93, gain: 0.22, decaySec: 0.06 },
  ],
};
const HARP: Timbre = {
  attackSec: 0.008,
  partials: [
    { ratio: 1, gain: 1, decaySec: 0.75 },
    { ratio: 2, gain: 0.3, decaySec: 0.35 },
    { ratio: 3, gain: 0.1, decaySec: 0.18 },
  ],
};
/** The two close partials beat at about 4 Hz. */
const GLASS: Timbre = {
  attackSec: 0.06,
  partials: [
    { ratio: 1, gain: 1, decaySec: 0.5 },
    { ratio: 1.005, gain: 0.45, decaySec: 0.5 },
    { ratio: 2.71, gain: 0.08, decaySec: 0.25 },
  ],
};

// No note is below G4 (67), where a tablet's speaker loses most of its output.
const CHIMES: Record<string, Chime> = {
  // Three slow bells, descending.
  'chime-prayer': {
    durationSec: 4.8,
    timbre: BELL,
    notes: [
      [0, 74],
      [0.8, 71],
      [1.6, 67],
    ],
  },
  // A quick pair of wooden notes, three times.
  'chime-suhoor': {
    durationSec: 3.6,
    timbre: MARIMBA,
    notes: [
      [0, 69],
      [0.2, 72],
      [1, 69],
      [1.2, 72],
      [2, 69],
      [2.2, 72],
    ],
  },
  // One ascending arpeggio.
  'chime-iftar': {
    durationSec: 4,
    timbre: HARP,
    notes: [
      [0, 72],
      [0.18, 76],
      [0.36, 79],
      [0.54, 81],
      [0.72, 84],
      [1.08, 88],
    ],
  },
  // One high note, twice.
  'chime-iqamah': {
    durationSec: 3.4,
    timbre: GLASS,
    notes: [
      [0, 81],
      [1.1, 81],
    ],
  },
};

function getNoteAmplitude(
  timbre: Timbre,
  midiNote: number,
  elapsedSec: number,
): number {
  if (elapsedSec < 0) {
    return 0;
  }
  const frequencyHz = 440 * 2 ** ((midiNote - 69) / 12);
  const phase = 2 * Math.PI * frequencyHz * elapsedSec;
  const amplitude = sumBy(
    timbre.partials,
    ({ ratio, gain, decaySec }) =>
      gain * Math.exp(-elapsedSec / decaySec) * Math.sin(ratio * phase),
  );
  return amplitude * Math.min(1, elapsedSec / timbre.attackSec);
}

function renderChime({ durationSec, timbre, notes }: Chime): Float64Array {
  const samples = Float64Array.from(
    { length: Math.round(durationSec * SAMPLE_RATE) },
    (_, index) => {
      const timeSec = index / SAMPLE_RATE - LEADING_SILENCE_SEC;
      return sumBy(notes, ([startSec, midiNote]) =>
        getNoteAmplitude(timbre, midiNote, timeSec - startSec),
      );
    },
  );
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)));
  const normalized = samples.map(sample => (sample / peak) * PEAK_AMPLITUDE);
  return applyFades(normalized, SAMPLE_RATE, FADE_SEC);
}

mkdirSync(CHIMES_DIRECTORY, { recursive: true });
for (const [recordingId, chime] of Object.entries(CHIMES)) {
  const outputPath = path.join(CHIMES_DIRECTORY, `${recordingId}.wav`);
  writeFileSync(outputPath, encodeWav(renderChime(chime), SAMPLE_RATE));
  console.log(`Wrote ${outputPath}`);
}
