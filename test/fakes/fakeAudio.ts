import type {
  AudioFiles,
  AudioPlayer,
  AudioPlayerEvent,
  AudioTrack,
  PickedFile,
  PlayOptions,
} from '../../src/services/audioPlayer';
import { createEmitter } from '../../src/services/emitter';

export interface PlayCall extends PlayOptions {
  /** Each track's recording id, file name or URL. */
  trackIds: string[];
}

function getTrackId({ source }: AudioTrack): string {
  switch (source.kind) {
    case 'BUNDLED':
      return source.recordingId;
    case 'IMPORTED':
      return source.fileName;
    case 'REMOTE':
      return source.url;
  }
}

export function createFakeAudioPlayer() {
  const events = createEmitter<AudioPlayerEvent>();
  const playCalls: PlayCall[] = [];
  const faults = { rejectsPlay: false, missingRecordingIds: new Set<string>() };
  const state = {
    queue: [] as string[],
    trackIndex: 0,
    isPlaying: false,
    volume: 1,
    positionSec: 0,
  };

  const player: AudioPlayer = {
    hasRecording: recordingId => !faults.missingRecordingIds.has(recordingId),
    async play(tracks, options) {
      const trackIds = tracks.map(getTrackId);
      playCalls.push({ trackIds, ...options });
      if (faults.rejectsPlay) {
        throw new Error('Simulated player failure.');
      }
      Object.assign(state, {
        queue: trackIds,
        trackIndex: 0,
        isPlaying: true,
        volume: options.volume,
        positionSec: options.startPositionSec ?? 0,
      });
      events.emit({ type: 'TRACK_STARTED', trackIndex: 0 });
      events.emit({ type: 'PLAYING' });
    },
    async pause() {
      state.isPlaying = false;
    },
    async resume() {
      state.isPlaying = true;
      events.emit({ type: 'PLAYING' });
    },
    async stop() {
      Object.assign(state, { queue: [], isPlaying: false });
    },
    async seekTo(positionSec) {
      state.positionSec = positionSec;
    },
    async setVolume(volume) {
      state.volume = volume;
    },
    subscribe: events.subscribe,
  };

  /** Plays the current track to its end. */
  function finishTrack() {
    state.trackIndex += 1;
    state.isPlaying = state.trackIndex < state.queue.length;
    events.emit(
      state.isPlaying
        ? { type: 'TRACK_STARTED', trackIndex: state.trackIndex }
        : { type: 'ENDED' },
    );
  }

  return {
    ...player,
    playCalls,
    faults,
    state,
    finishTrack,
    getPlayingTrackId: () =>
      state.isPlaying ? state.queue[state.trackIndex] : null,
    emit: events.emit,
    getListenerCount: events.getListenerCount,
  };
}

export function createFakeAudioFiles() {
  const fileNames = new Set<string>();
  const picker = { nextFile: null as PickedFile | null };
  let importCount = 0;

  const audioFiles: AudioFiles = {
    pickFile: async () => picker.nextFile,
    async importFile(file) {
      importCount += 1;
      const fileName = `${importCount}-${file.name}`;
      fileNames.add(fileName);
      return { fileName, sizeBytes: file.sizeBytes ?? 1 };
    },
    async removeFile(fileName) {
      fileNames.delete(fileName);
    },
    removeAllFiles: async () => fileNames.clear(),
  };
  return { ...audioFiles, fileNames, picker };
}
