import type { Unsubscribe } from './emitter';

export type AudioSource =
  /** A recording or chime that ships in the app. */
  | { kind: 'BUNDLED'; recordingId: string }
  /** A file that `AudioFiles.importFile` copied into the app. */
  | { kind: 'IMPORTED'; fileName: string }
  | { kind: 'REMOTE'; url: string; isLive: boolean };

export interface AudioTrack {
  source: AudioSource;
  /** Shown in the system's media controls. */
  title: string;
  artist?: string;
}

export interface PlayOptions {
  /** From 0 to 1. */
  volume: number;
  startPositionSec?: number;
}

export type AudioPlayerEvent =
  | { type: 'BUFFERING' }
  | { type: 'PLAYING' }
  | { type: 'TRACK_STARTED'; trackIndex: number }
  /** About once a second during playback. `durationSec` is 0 when unknown. */
  | { type: 'PROGRESS'; positionSec: number; durationSec: number }
  /** The last track played to its end. `stop` and `play` never cause it. */
  | { type: 'ENDED' }
  | { type: 'ERROR'; message: string }
  /** A phone call or another app took the audio, and playback is paused. */
  | { type: 'INTERRUPTED' }
  /** Requests from the system's media controls. The player does not act on them. */
  | { type: 'REMOTE_PLAY' }
  | { type: 'REMOTE_PAUSE' }
  | { type: 'REMOTE_STOP' }
  | { type: 'REMOTE_SEEK'; positionSec: number };

/** The device's single player. Commands take effect in call order. */
export interface AudioPlayer {
  /** Whether this build contains the file for a bundled `recordingId`. */
  hasRecording(recordingId: string): boolean;
  /** Replaces the queue and starts it. The replaced queue emits no further event. */
  play(tracks: AudioTrack[], options: PlayOptions): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Empties the queue and removes the system's media controls. */
  stop(): Promise<void>;
  seekTo(positionSec: number): Promise<void>;
  setVolume(volume: number): Promise<void>;
  subscribe(listener: (event: AudioPlayerEvent) => void): Unsubscribe;
}

export interface PickedFile {
  uri: string;
  name: string;
  /** Null when the file's provider reports no size. */
  sizeBytes: number | null;
}

export interface ImportedFile {
  /** Unique, and relative: the app's directory moves on each iOS update. */
  fileName: string;
  sizeBytes: number;
}

export interface AudioFiles {
  /** Opens the system's picker. Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  importFile(file: PickedFile): Promise<ImportedFile>;
  removeFile(fileName: string): Promise<void>;
  removeAllFiles(): Promise<void>;
}
