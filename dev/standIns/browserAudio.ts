import type {
  AudioFiles,
  AudioPlayer,
  AudioPlayerEvent,
  AudioSource,
  AudioTrack,
} from '../../src/services/audioPlayer';
import { createEmitter } from '../../src/services/emitter';
import { RECORDING_URLS } from '../assetUrls';

function getSourceUrl(source: AudioSource): string {
  switch (source.kind) {
    case 'BUNDLED':
      return RECORDING_URLS[source.recordingId] ?? '';
    case 'IMPORTED':
      return source.fileName;
    case 'REMOTE':
      return source.url;
  }
}

export function createBrowserAudioPlayer(): AudioPlayer {
  const { emit, subscribe } = createEmitter<AudioPlayerEvent>();
  const audio = document.body.appendChild(new Audio());
  let queue: AudioTrack[] = [];
  let trackIndex = 0;

  function startPlayback() {
    // Load failures arrive as the element's error event.
    audio.play().catch((error: DOMException) => {
      if (error.name === 'NotAllowedError') {
        console.warn('The browser blocks sound until the page is clicked.');
      }
    });
  }

  function startTrack(index: number, positionSec = 0) {
    const track = queue[index];
    if (!track) {
      emit({ type: 'ENDED' });
      return;
    }
    trackIndex = index;
    audio.src = getSourceUrl(track.source);
    audio.currentTime = positionSec;
    startPlayback();
  }

  audio.onloadstart = () => emit({ type: 'TRACK_STARTED', trackIndex });
  audio.onwaiting = () => emit({ type: 'BUFFERING' });
  audio.onplaying = () => emit({ type: 'PLAYING' });
  audio.onended = () => startTrack(trackIndex + 1);
  audio.onerror = () =>
    emit({ type: 'ERROR', message: audio.error?.message ?? '' });
  audio.ontimeupdate = () => {
    if (audio.readyState > audio.HAVE_NOTHING) {
      emit({
        type: 'PROGRESS',
        positionSec: audio.currentTime,
        durationSec: Number.isFinite(audio.duration) ? audio.duration : 0,
      });
    }
  };

  return {
    subscribe,
    hasRecording: recordingId => recordingId in RECORDING_URLS,
    async play(tracks, { volume, startPositionSec }) {
      queue = tracks;
      audio.volume = volume;
      startTrack(0, startPositionSec);
    },
    pause: async () => audio.pause(),
    resume: async () => startPlayback(),
    async stop() {
      audio.removeAttribute('src');
      audio.load();
    },
    async seekTo(positionSec) {
      audio.currentTime = positionSec;
    },
    async setVolume(volume) {
      audio.volume = volume;
    },
  };
}

/** An imported file is an object URL, so it lasts until the page reloads. */
export function createBrowserAudioFiles(): AudioFiles {
  const objectUrls: string[] = [];
  return {
    pickFile: () =>
      new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), {
          type: 'file',
          accept: 'audio/*',
        });
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(
            file
              ? {
                  uri: URL.createObjectURL(file),
                  name: file.name,
                  sizeBytes: file.size,
                }
              : null,
          );
        };
        input.click();
      }),
    async importFile({ uri, sizeBytes }) {
      objectUrls.push(uri);
      return { fileName: uri, sizeBytes: sizeBytes ?? 0 };
    },
    removeFile: async fileName => URL.revokeObjectURL(fileName),
    removeAllFiles: async () =>
      objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url)),
  };
}
