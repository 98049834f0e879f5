import { Platform } from 'react-native';
import TrackPlayer, { Event, State } from 'react-native-track-player';
import type { Lifecycle } from '../../services/appServices';
import type {
  AudioPlayer,
  AudioPlayerEvent,
  AudioTrack,
  PlayOptions,
} from '../../services/audioPlayer';
import { createEmitter } from '../../services/emitter';
import { createTaskQueue } from '../../services/taskQueue';
import { SECOND_MS } from '../../time/durations';
import {
  createPlaybackMonitor,
  forwardRemoteCommands,
} from './playbackMonitor';
import { createPlayerTrack, type AudioAssets } from './playerTracks';
import { setUpPlayer } from './setUpPlayer';

/** A native promise that never settles must not block every later adhan. */
const COMMAND_TIMEOUT_MS = 10 * SECOND_MS;

type Command = () => Promise<void>;

function runWithTimeout(command: Command): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(`The player did not respond in ${COMMAND_TIMEOUT_MS} ms.`),
        ),
      COMMAND_TIMEOUT_MS,
    );
    command()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function reportFailure(error: unknown): void {
  console.warn('A player command failed.', error);
}

async function clearNativeQueue(): Promise<void> {
  // iOS replaces a failed AVPlayer only on a load from the error state, which
  // `reset` leaves. Without this, one failure could silence every later queue.
  if (
    Platform.OS === 'ios' &&
    (await TrackPlayer.getPlaybackState()).state === State.Error
  ) {
    await TrackPlayer.retry();
  }
  await TrackPlayer.reset();
}

export function createAudioPlayer(
  assets: AudioAssets,
  lifecycle: Lifecycle,
): AudioPlayer {
  const events = createEmitter<AudioPlayerEvent>();
  const monitor = createPlaybackMonitor(events.emit);
  const enqueueTask = createTaskQueue();
  let isSetUp = false;
  let latestQueueId = 0;
  let currentVolume = 1;

  const enqueue = (command: Command) =>
    enqueueTask(() => runWithTimeout(command));
  const enqueueIfSetUp = (command: Command) =>
    enqueue(async () => (isSetUp ? command() : undefined));

  async function ensureSetUp() {
    if (!isSetUp) {
      await setUpPlayer();
      isSetUp = true;
    }
  }

  /** Spares the first adhan the service's start. After a failure, `play` tries again. */
  function setUpInForeground() {
    if (lifecycle.isForeground()) {
      enqueue(ensureSetUp).catch(reportFailure);
    }
  }

  function invalidateQueue() {
    monitor.detachQueue();
    latestQueueId += 1;
  }

  async function startQueue(
    queueId: number,
    tracks: AudioTrack[],
    options: PlayOptions,
  ) {
    await ensureSetUp();
    await clearNativeQueue();
    await TrackPlayer.setVolume(options.volume);
    if (queueId !== latestQueueId) {
      return;
    }
    const playerTracks = tracks.map(track => createPlayerTrack(track, assets));
    monitor.attachQueue();
    await TrackPlayer.add(playerTracks);
    // Also for position 0: iOS keeps the pending seek of a track that never loaded,
    // and would apply it to this one.
    if (!playerTracks[0]?.isLiveStream) {
      await TrackPlayer.seekTo(options.startPositionSec ?? 0);
    }
    if (queueId === latestQueueId) {
      await TrackPlayer.play();
    }
  }

  const player: AudioPlayer = {
    hasRecording: recordingId => assets[recordingId] !== undefined,
    play(tracks, options) {
      invalidateQueue();
      const queueId = latestQueueId;
      currentVolume = options.volume;
      return enqueue(() => startQueue(queueId, tracks, options));
    },
    pause: () =>
      enqueueIfSetUp(() => {
        monitor.expectPause();
        return TrackPlayer.pause();
      }),
    resume: () =>
      enqueueIfSetUp(async () => {
        monitor.expectResume();
        await TrackPlayer.play();
        // iOS can keep the playing state through an interruption, and then sends no event.
        monitor.reportState(await TrackPlayer.getPlaybackState());
      }),
    stop() {
      invalidateQueue();
      return enqueueIfSetUp(clearNativeQueue);
    },
    seekTo: positionSec =>
      enqueueIfSetUp(() => TrackPlayer.seekTo(positionSec)),
    setVolume(volume) {
      currentVolume = volume;
      return enqueueIfSetUp(() => TrackPlayer.setVolume(volume));
    },
    subscribe: events.subscribe,
  };

  // Android reports the loss of the audio focus, but keeps playing.
  events.subscribe(event => {
    if (event.type === 'INTERRUPTED') {
      player.pause().catch(reportFailure);
    }
  });
  // On Android 7 the library halves the volume to duck, and never restores it.
  TrackPlayer.addEventListener(Event.RemoteDuck, () => {
    player.setVolume(currentVolume).catch(reportFailure);
  });
  forwardRemoteCommands(events.emit);
  lifecycle.subscribe(setUpInForeground);
  setUpInForeground();

  return player;
}
