import { z } from 'zod';
import manifest from '../../assets/audio/manifest.json';
import type { AdhanPrayer } from '../prayer/prayerDay';
import type { AudioSource } from '../services/audioPlayer';
import type { Settings } from '../settings/settings';

export const voiceKindSchema = z.enum(['ADHAN', 'FAJR_ADHAN', 'DUA']);
export type VoiceKind = z.infer<typeof voiceKindSchema>;

export interface BundledVoice {
  id: string;
  kind: VoiceKind;
  title: string;
  author: string;
  license: string;
  originUrl: string;
  modifications: string;
  durationSec: number;
}

export const BUNDLED_VOICES: BundledVoice[] = manifest.map(entry => ({
  id: entry.id,
  kind: voiceKindSchema.parse(entry.kind),
  title: entry.title,
  author: entry.author,
  license: entry.license,
  originUrl: entry.originUrl,
  modifications: entry.modifications,
  durationSec: entry.excerpt
    ? entry.excerpt.endSec - entry.excerpt.startSec
    : entry.durationSec,
}));

/** An audio file on the device. */
export interface AudioClip {
  source: AudioSource;
  /** Null for an imported file. */
  durationSec: number | null;
}

const MAX_CHIME_DURATION_SEC = 6;

export function getChimeClip(recordingId: string): AudioClip {
  return {
    source: { kind: 'BUNDLED', recordingId },
    durationSec: MAX_CHIME_DURATION_SEC,
  };
}

export function getVoiceKind(prayer: AdhanPrayer): VoiceKind {
  return prayer === 'Fajr' ? 'FAJR_ADHAN' : 'ADHAN';
}

export function getVoiceVolume(
  kind: VoiceKind,
  { volume, fajrVolume }: Settings,
): number {
  return kind === 'FAJR_ADHAN' ? Math.min(volume, fajrVolume ?? 1) : volume;
}
