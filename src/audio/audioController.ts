import { createI18n } from '../i18n/createI18n';
import type { RuntimeCore } from '../runtime/runtimeCore';
import type { AudioPlayerEvent } from '../services/audioPlayer';
import { createStore, type ReadonlyStore } from '../storage/store';
import type { MosqueAudioControls } from './mosqueAudio';
import { createMosqueChannel } from './mosqueChannel';
import {
  reportCommandFailure,
  SOUND_PRIORITIES,
  type Sound,
  type SoundKind,
  type SoundOutcome,
} from './sound';
import { startSoundWatchdog, type SoundWatchdog } from './soundWatchdog';

export interface AudioController extends MosqueAudioControls {
  /** A sound that is outranked by the current one is dropped, not queued. */
  playSound(sound: Sound): void;
  /** Stops the current sound if it is of this `kind`. */
  stopSound(kind: SoundKind): void;
  previewVoiceId: ReadonlyStore<string | null>;
  stopPreview(): void;
  stopAll(): void;
}

interface SoundPlayback {
  sound: Sound;
  watchdog: SoundWatchdog;
}

/** The only owner of the device's player. */
export function startAudioController(core: RuntimeCore): AudioController {
  const { audioPlayer: player } = core.services;
  const mosqueChannel = createMosqueChannel(core);
  const previewVoiceId = createStore<string | null>(null);
  let current: SoundPlayback | null = null;

  function replacePlayback(next: SoundPlayback | null, outcome: SoundOutcome) {
    const previous = current;
    current = next;
    previewVoiceId.set(next?.sound.voiceId ?? null);
    previous?.watchdog.cancel();
    previous?.sound.onEnd?.(outcome);
  }

  function endSound(outcome: SoundOutcome) {
    replacePlayback(null, outcome);
    // `onEnd` can have started another sound.
    if (!current) {
      mosqueChannel.reclaimPlayer();
    }
  }

  function playSound(sound: Sound) {
    if (
      current &&
      SOUND_PRIORITIES[current.sound.kind] > SOUND_PRIORITIES[sound.kind]
    ) {
      sound.onEnd?.('PREEMPTED');
      return;
    }
    const watchdog = startSoundWatchdog(core, sound.clips, endSound);
    replacePlayback({ sound, watchdog }, 'PREEMPTED');
    mosqueChannel.yieldPlayer();

    const title =
      sound.title ?? createI18n(core.locale.get()).t('common.appName');
    const tracks = sound.clips.map(({ source }) => ({ source, title }));
    player
      .play(tracks, { volume: sound.getVolume(core.settings.get()) })
      .catch(() => {
        if (current?.sound === sound) {
          endSound('FAILED');
        }
      });
  }

  function handleSoundEvent(
    { sound, watchdog }: SoundPlayback,
    event: AudioPlayerEvent,
  ) {
    switch (event.type) {
      case 'PLAYING':
        watchdog.reportPlaying();
        return sound.onPlaying?.();
      case 'TRACK_STARTED':
        return sound.onClipStart?.(event.trackIndex);
      case 'PROGRESS':
        return watchdog.reportProgress(event.positionSec);
      case 'ENDED':
        return endSound('ENDED');
      case 'ERROR':
        return endSound('FAILED');
      case 'INTERRUPTED':
      case 'REMOTE_PAUSE':
      case 'REMOTE_STOP':
        // Mosque audio must not resume over a phone call, or after a press of Pause.
        mosqueChannel.controls.pauseMosqueAudio();
        return endSound('INTERRUPTED');
    }
  }

  core.addCleanup(
    player.subscribe(event =>
      current
        ? handleSoundEvent(current, event)
        : mosqueChannel.handleEvent(event),
    ),
  );
  core.settings.subscribe(() => {
    if (current) {
      player
        .setVolume(current.sound.getVolume(core.settings.get()))
        .catch(reportCommandFailure);
    }
  });

  return {
    ...mosqueChannel.controls,
    playSound,
    stopSound(kind) {
      if (current?.sound.kind === kind) {
        endSound('STOPPED');
      }
    },
    previewVoiceId,
    stopPreview() {
      if (previewVoiceId.get() !== null) {
        endSound('STOPPED');
      }
    },
    stopAll() {
      mosqueChannel.controls.stopMosqueAudio();
      if (current) {
        endSound('STOPPED');
      }
    },
  };
}
