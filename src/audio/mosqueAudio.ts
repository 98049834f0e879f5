import type { ReadonlyStore } from '../storage/store';

/** An archive recording or the live stream. */
export interface MosqueAudioItem {
  id: string;
  title: string;
  mosqueName: string;
  url: string;
  isLive: boolean;
  durationSec: number | null;
  recordedAt: string | null;
}

export type MosquePlaybackStatus =
  'BUFFERING' | 'PLAYING' | 'PAUSED' | 'ENDED' | 'ERROR';

export interface MosquePlayback {
  item: MosqueAudioItem;
  /** PAUSED also while an adhan, a chime or a preview has the player. */
  status: MosquePlaybackStatus;
}

export interface MosqueAudioControls {
  mosquePlayback: ReadonlyStore<MosquePlayback | null>;
  mosquePositionSec: ReadonlyStore<number>;
  playMosqueAudio(item: MosqueAudioItem): void;
  pauseMosqueAudio(): void;
  /** Also retries after ERROR and restarts after ENDED. A live stream resumes at the live edge. */
  resumeMosqueAudio(): void;
  /** Does nothing for a live stream. */
  seekMosqueAudio(positionSec: number): void;
  stopMosqueAudio(): void;
}
