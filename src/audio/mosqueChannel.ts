import { clamp, isEqual } from 'lodash-es';
import { createClockTimeout } from '../runtime/clockTimeout';
import type { RuntimeCore } from '../runtime/runtimeCore';
import type { AudioPlayerEvent, AudioTrack } from '../services/audioPlayer';
import { createStore } from '../storage/store';
import { SECOND_MS } from '../time/durations';
import type {
  MosqueAudioControls,
  MosqueAudioItem,
  MosquePlayback,
  MosquePlaybackStatus,
} from './mosqueAudio';
import { reportCommandFailure } from './sound';

const BUFFERING_TIMEOUT_MS = 30 * SECOND_MS;

/** The volume setting is for alerts. Mosque audio follows the device's volume alone. */
const MOSQUE_VOLUME = 1;

/** The audio controller's lowest priority: it has the player whenever no sound does. */
export interface MosqueChannel {
  controls: MosqueAudioControls;
  handleEvent(event: AudioPlayerEvent): void;
  /** A sound is about to replace the player's queue. */
  yieldPlayer(): void;
  /** The sound is over: continues what was playing before it, or stops the player. */
  reclaimPlayer(): void;
}

function toTrack(item: MosqueAudioItem): AudioTrack {
  return {
    source: { kind: 'REMOTE', url: item.url, isLive: item.isLive },
    title: item.title,
    artist: item.mosqueName,
  };
}

export function createMosqueChannel(core: RuntimeCore): MosqueChannel {
  const { audioPlayer: player } = core.services;
  const playback = createStore<MosquePlayback | null>(null, isEqual);
  const positionSec = createStore(0);
  const bufferingTimeout = createClockTimeout(core, () => unloadTrack('ERROR'));
  /** The track in the player's queue. Its identity tells a late rejection from a current one. */
  let loadedTrack: AudioTrack | null = null;
  let hasYielded = false;
  let playsOnReclaim = false;

  playback.subscribe(() =>
    playback.get()?.status === 'BUFFERING'
      ? bufferingTimeout.start(BUFFERING_TIMEOUT_MS)
      : bufferingTimeout.cancel(),
  );

  function isActive(): boolean {
    const status = playback.get()?.status;
    return status === 'PLAYING' || status === 'BUFFERING';
  }

  function setStatus(status: MosquePlaybackStatus) {
    const current = playback.get();
    playback.set(current && { item: current.item, status });
  }

  function unloadTrack(status: 'ENDED' | 'ERROR') {
    loadedTrack = null;
    setStatus(status);
    player.stop().catch(reportCommandFailure);
  }

  function runCommand(command: () => Promise<void>) {
    const track = loadedTrack;
    command().catch(() => {
      if (track === loadedTrack) {
        unloadTrack('ERROR');
      }
    });
  }

  function loadItem(item: MosqueAudioItem, startPositionSec: number) {
    positionSec.set(item.isLive ? 0 : startPositionSec);
    playback.set({ item, status: hasYielded ? 'PAUSED' : 'BUFFERING' });
    playsOnReclaim = hasYielded;
    if (!hasYielded) {
      const track = toTrack(item);
      loadedTrack = track;
      runCommand(() =>
        player.play([track], {
          volume: MOSQUE_VOLUME,
          startPositionSec: item.isLive ? undefined : startPositionSec,
        }),
      );
    }
  }

  function pauseMosqueAudio() {
    playsOnReclaim = false;
    if (isActive()) {
      setStatus('PAUSED');
      runCommand(() => player.pause());
    }
  }

  function resumeMosqueAudio() {
    const current = playback.get();
    if (!current || isActive()) {
      return;
    }
    const { item, status } = current;
    if (loadedTrack && !item.isLive) {
      setStatus('BUFFERING');
      runCommand(() => player.resume());
    } else {
      loadItem(item, status === 'ENDED' ? 0 : positionSec.get());
    }
  }

  function seekMosqueAudio(targetSec: number) {
    const current = playback.get();
    if (!current || current.item.isLive) {
      return;
    }
    positionSec.set(clamp(targetSec, 0, current.item.durationSec ?? Infinity));
    if (loadedTrack) {
      runCommand(() => player.seekTo(positionSec.get()));
    } else if (current.status === 'ENDED') {
      setStatus('PAUSED');
    }
  }

  function stopMosqueAudio() {
    if (loadedTrack) {
      player.stop().catch(reportCommandFailure);
    }
    loadedTrack = null;
    playsOnReclaim = false;
    playback.set(null);
    positionSec.set(0);
  }

  function handleEvent(event: AudioPlayerEvent) {
    if (!loadedTrack) {
      return;
    }
    switch (event.type) {
      case 'BUFFERING':
      case 'PLAYING':
        // A seek makes a paused player buffer too.
        if (isActive()) {
          setStatus(event.type);
        }
        return;
      case 'PROGRESS':
        // A loading player can report 0 before it has reached its start position.
        if (playback.get()?.status === 'PLAYING') {
          positionSec.set(event.positionSec);
        }
        return;
      case 'ENDED':
      case 'ERROR':
        return unloadTrack(event.type);
      case 'INTERRUPTED':
      case 'REMOTE_PAUSE':
        return pauseMosqueAudio();
      case 'REMOTE_PLAY':
        return resumeMosqueAudio();
      case 'REMOTE_STOP':
        return stopMosqueAudio();
      case 'REMOTE_SEEK':
        return seekMosqueAudio(event.positionSec);
    }
  }

  return {
    controls: {
      mosquePlayback: playback,
      mosquePositionSec: positionSec,
      playMosqueAudio: item => loadItem(item, 0),
      pauseMosqueAudio,
      resumeMosqueAudio,
      seekMosqueAudio,
      stopMosqueAudio,
    },
    handleEvent,
    yieldPlayer() {
      hasYielded = true;
      loadedTrack = null;
      if (isActive()) {
        playsOnReclaim = true;
        setStatus('PAUSED');
      }
    },
    reclaimPlayer() {
      hasYielded = false;
      if (playsOnReclaim) {
        resumeMosqueAudio();
      } else {
        player.stop().catch(reportCommandFailure);
      }
    },
  };
}
