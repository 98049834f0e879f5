import { compact, isEqual } from 'lodash-es';
import { z } from 'zod';
import type { DatedPrayer } from '../alerts/alert';
import type { AudioController } from '../audio/audioController';
import type { SoundOutcome } from '../audio/sound';
import type { VoiceLibrary } from '../audio/voiceLibrary';
import {
  getChimeClip,
  getVoiceKind,
  getVoiceVolume,
  type AudioClip,
} from '../audio/voices';
import { createI18n } from '../i18n/createI18n';
import { getSalahName } from '../i18n/salahName';
import { ADHAN_PRAYERS } from '../prayer/prayerDay';
import { CHIME_VOICE_ID } from '../settings/adhanPrefs';
import type { RecordDefinition } from '../storage/recordFormat';
import { createStore, deriveStore, type ReadonlyStore } from '../storage/store';
import { MINUTE_MS } from '../time/durations';
import { createClockTimeout } from './clockTimeout';
import type { RuntimeCore } from './runtimeCore';

const SILENT_OVERLAY_MS = MINUTE_MS;
const PRAYER_CHIME = getChimeClip(CHIME_VOICE_ID);

export interface Announcement extends DatedPrayer {
  targetTime: number;
  /** True when "Try it" started it. */
  isTrial: boolean;
}

export interface ActiveAdhan extends Announcement {
  phase: 'ADHAN' | 'DUA' | 'CHIME' | 'SILENT';
}

const playbackFailureSchema = z.object({
  prayer: z.enum(ADHAN_PRAYERS),
  at: z.number(),
  reason: z.enum(['MISSING_RECORDING', 'PLAYER_ERROR']),
});

export type PlaybackFailure = z.infer<typeof playbackFailureSchema>;

export const PLAYBACK_FAILURE_RECORD: RecordDefinition<{
  failure: PlaybackFailure | null;
}> = {
  key: 'playbackFailure',
  schema: z.object({ failure: playbackFailureSchema.nullable() }),
  defaultValue: { failure: null },
};

export interface AdhanAnnouncer {
  activeAdhan: ReadonlyStore<ActiveAdhan | null>;
  playbackFailure: ReadonlyStore<PlaybackFailure | null>;
  playAdhan(announcement: Announcement): void;
  showSilentAdhan(announcement: Announcement): void;
  dismissAdhan(): void;
}

/** Runs one adhan at a time. A failed recording falls back to the chime, and that to silence. */
export async function startAdhanAnnouncer(
  core: RuntimeCore,
  audio: AudioController,
  voices: VoiceLibrary,
): Promise<AdhanAnnouncer> {
  const record = await core.persistence.openStore(PLAYBACK_FAILURE_RECORD);
  const activeAdhan = createStore<ActiveAdhan | null>(null, isEqual);
  const silentTimeout = createClockTimeout(core, () => activeAdhan.set(null));

  function dismissAdhan() {
    silentTimeout.cancel();
    audio.stopSound('ADHAN');
    activeAdhan.set(null);
  }

  function showSilentAdhan(announcement: Announcement) {
    audio.stopSound('ADHAN');
    activeAdhan.set({ ...announcement, phase: 'SILENT' });
    silentTimeout.start(SILENT_OVERLAY_MS);
  }

  function playFallbackChime(
    announcement: Announcement,
    reason: PlaybackFailure['reason'],
  ) {
    const { prayer } = announcement;
    record.update({ failure: { prayer, at: core.now.get(), reason } });
    playClips({ ...announcement, phase: 'CHIME' }, [PRAYER_CHIME]);
  }

  function handleSoundEnd(announcement: Announcement, outcome: SoundOutcome) {
    const failedPhase = outcome === 'FAILED' && activeAdhan.get()?.phase;
    if (failedPhase === 'ADHAN') {
      playFallbackChime(announcement, 'PLAYER_ERROR');
    } else if (failedPhase === 'CHIME') {
      showSilentAdhan(announcement);
    } else if (outcome !== 'PREEMPTED') {
      // Only a later adhan can preempt this one, and it already has the overlay.
      activeAdhan.set(null);
    }
  }

  /** `clips` is the call to prayer, then the dua if there is one. */
  function playClips(adhan: ActiveAdhan, clips: AudioClip[]) {
    const { prayer } = adhan;
    silentTimeout.cancel();
    activeAdhan.set(adhan);
    audio.playSound({
      kind: 'ADHAN',
      clips,
      title: getSalahName(createI18n(core.locale.get()).t, prayer),
      getVolume: settings => getVoiceVolume(getVoiceKind(prayer), settings),
      onClipStart(clipIndex) {
        if (clipIndex > 0) {
          activeAdhan.set({ ...adhan, phase: 'DUA' });
        }
      },
      onEnd: outcome => handleSoundEnd(adhan, outcome),
    });
  }

  function playAdhan(announcement: Announcement) {
    const { prayer } = announcement;
    const { voiceId, duaAfter } = core.adhanPrefs.get()[prayer];
    const isChime = voiceId === CHIME_VOICE_ID;
    const callClip = isChime
      ? PRAYER_CHIME
      : voices.findClip(voiceId, getVoiceKind(prayer));
    if (!callClip) {
      playFallbackChime(announcement, 'MISSING_RECORDING');
      return;
    }
    if (record.get().failure?.prayer === prayer) {
      record.update({ failure: null });
    }
    const duaClip =
      duaAfter && voices.findClip(core.settings.get().duaVoiceId, 'DUA');
    playClips(
      { ...announcement, phase: isChime ? 'CHIME' : 'ADHAN' },
      compact([callClip, duaClip]),
    );
  }

  // A prayer that is switched off has no next adhan to clear its failure.
  core.adhanPrefs.subscribe(() => {
    const { failure } = record.get();
    if (failure && !core.adhanPrefs.get()[failure.prayer].enabled) {
      record.update({ failure: null });
    }
  });

  return {
    activeAdhan,
    playbackFailure: deriveStore([record], () => record.get().failure),
    playAdhan,
    showSilentAdhan,
    dismissAdhan,
  };
}
