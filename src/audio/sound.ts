import type { Settings } from '../settings/settings';
import type { AudioClip } from './voices';

/** A sound replaces one of equal or lower priority. Mosque audio yields to them all. */
export const SOUND_PRIORITIES = { PREVIEW: 1, CHIME: 2, ADHAN: 3 } as const;
export type SoundKind = keyof typeof SOUND_PRIORITIES;

export type SoundOutcome =
  | 'ENDED'
  /** The player reported an error, or never started. */
  | 'FAILED'
  /** The player started, and never reported the end. */
  | 'TIMED_OUT'
  /** By a phone call, another app or the system's media controls. */
  | 'INTERRUPTED'
  | 'STOPPED'
  /** Another sound has the player: it replaced this one, or outranked it from the start. */
  | 'PREEMPTED';

/** Clips that play once, in order, and cannot be paused. */
export interface Sound {
  kind: SoundKind;
  clips: AudioClip[];
  /** Shown in the system's media controls. The default is the app's name. */
  title?: string;
  /** The voice that a PREVIEW plays. */
  voiceId?: string;
  /** Called again on each change of settings, so that the volume follows its slider. */
  getVolume(settings: Settings): number;
  onPlaying?(): void;
  onClipStart?(clipIndex: number): void;
  /** Called exactly once. A sound that starts inside it keeps mosque audio paused. */
  onEnd?(outcome: SoundOutcome): void;
}

/** The rejection handler of a player command whose failure needs no recovery. */
export function reportCommandFailure(error: unknown): void {
  console.warn('An audio player command failed.', error);
}
