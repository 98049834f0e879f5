import { Platform } from 'react-native';
import TrackPlayer, {
  Event,
  State,
  type PlaybackState,
} from 'react-native-track-player';
import type { AudioPlayerEvent } from '../../services/audioPlayer';

/**
 * DETACHED: the native queue is empty or is being replaced, so its events are stale.
 * STARTING: playback is requested but not yet reported.
 * HALTED: paused, interrupted, ended or failed.
 */
type Phase = 'DETACHED' | 'STARTING' | 'PLAYING' | 'HALTED';

export interface PlaybackMonitor {
  attachQueue(): void;
  detachQueue(): void;
  expectPause(): void;
  expectResume(): void;
  reportState(playbackState: PlaybackState): void;
}

type EmitEvent = (event: AudioPlayerEvent) => void;

export function forwardRemoteCommands(emit: EmitEvent): void {
  TrackPlayer.addEventListener(Event.RemotePlay, () =>
    emit({ type: 'REMOTE_PLAY' }),
  );
  TrackPlayer.addEventListener(Event.RemotePause, () =>
    emit({ type: 'REMOTE_PAUSE' }),
  );
  TrackPlayer.addEventListener(Event.RemoteStop, () =>
    emit({ type: 'REMOTE_STOP' }),
  );
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
    emit({ type: 'REMOTE_SEEK', positionSec: position }),
  );
}

/** Translates the library's playback events, and drops those of a replaced queue. */
export function createPlaybackMonitor(emit: EmitEvent): PlaybackMonitor {
  let phase: Phase = 'DETACHED';

  const isActive = () => phase === 'STARTING' || phase === 'PLAYING';

  function reportHalt(event: AudioPlayerEvent) {
    if (phase !== 'DETACHED') {
      phase = 'HALTED';
      emit(event);
    }
  }

  function reportState(playbackState: PlaybackState) {
    const { state } = playbackState;
    if (state === State.Error) {
      // Unlike Event.PlaybackError, this payload has one shape on both platforms.
      reportHalt({ type: 'ERROR', message: playbackState.error.message });
    } else if (isActive() && state === State.Playing) {
      phase = 'PLAYING';
      emit({ type: 'PLAYING' });
    } else if (
      isActive() &&
      (state === State.Loading || state === State.Buffering)
    ) {
      emit({ type: 'BUFFERING' });
    }
  }

  TrackPlayer.addEventListener(Event.PlaybackState, reportState);
  TrackPlayer.addEventListener(Event.PlaybackQueueEnded, () =>
    reportHalt({ type: 'ENDED' }),
  );
  TrackPlayer.addEventListener(Event.PlaybackActiveTrackChanged, event => {
    if (phase !== 'DETACHED' && event.index !== undefined) {
      emit({ type: 'TRACK_STARTED', trackIndex: event.index });
    }
  });
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, event => {
    // While it loads, iOS reports position 0 in place of the start position.
    if (phase === 'PLAYING') {
      emit({
        type: 'PROGRESS',
        positionSec: event.position,
        durationSec: event.duration,
      });
    }
  });
  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, event => {
    // The native player pauses by itself when its speaker or headset disconnects.
    if (phase === 'PLAYING' && !event.playWhenReady) {
      reportHalt({ type: 'INTERRUPTED' });
    }
  });
  TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused, permanent }) => {
    // On iOS, `permanent` marks the end of an interruption that began earlier.
    const isInterruptionEnd = Platform.OS === 'ios' && permanent;
    if (isActive() && paused && !isInterruptionEnd) {
      reportHalt({ type: 'INTERRUPTED' });
    }
  });

  return {
    attachQueue() {
      phase = 'STARTING';
    },
    detachQueue() {
      phase = 'DETACHED';
    },
    expectPause() {
      if (isActive()) {
        phase = 'HALTED';
      }
    },
    expectResume() {
      if (phase === 'HALTED') {
        phase = 'STARTING';
      }
    },
    reportState,
  };
}
