import type { AdhanAlert, Alert, RamadanAlert } from '../alerts/alert';
import { listAdhanAlerts } from '../alerts/listAlerts';
import type { Mute, MuteScope } from '../alerts/mute';
import type { AudioController } from '../audio/audioController';
import type { VoiceLibrary } from '../audio/voiceLibrary';
import { getChimeClip } from '../audio/voices';
import type { IqamahEntry } from '../mosque/iqamah';
import { RAMADAN_STAGES } from '../ramadan/stages';
import type { ReadonlyStore } from '../storage/store';
import {
  startAdhanAnnouncer,
  type ActiveAdhan,
  type Announcement,
  type PlaybackFailure,
} from './adhanAnnouncer';
import {
  createIqamahCountdown,
  createRamadanCountdown,
} from './alertCountdowns';
import {
  ALERT_LOG_RECORD,
  startAlertScheduler,
  type AlertSnapshot,
} from './alertScheduler';
import { startMuteController } from './muteController';
import type { RuntimeCore } from './runtimeCore';

export type { ActiveAdhan, Mute, MuteScope, PlaybackFailure, RamadanAlert };

const CHIME_RECORDING_IDS = {
  IQAMAH: 'chime-iqamah',
  SUHOOR: 'chime-suhoor',
  IFTAR: 'chime-iftar',
};

export interface AlertDispatcher {
  activeAdhan: ReadonlyStore<ActiveAdhan | null>;
  /** Set from the iqamah alert until the iqamah or a tap. */
  activeIqamah: ReadonlyStore<IqamahEntry | null>;
  ramadanAlert: ReadonlyStore<RamadanAlert | null>;
  /** A mute silences every adhan and chime. Their overlays still show. */
  mute: ReadonlyStore<Mute | null>;
  /** The latest adhan that could not play, until that prayer's next one does. */
  playbackFailure: ReadonlyStore<PlaybackFailure | null>;
  dismissAdhan(): void;
  dismissIqamah(): void;
  dismissRamadanStage(): void;
  /** Plays the next adhan as it will sound, also while muted. */
  tryAdhan(): void;
  startMute(scope: MuteScope): void;
  endMute(): void;
}

interface AlertDependencies {
  audio: AudioController;
  voices: VoiceLibrary;
  iqamahEntries: ReadonlyStore<IqamahEntry[]>;
}

/** The next adhan that is switched on, or Dhuhr at this minute if there is none. */
function getTrialAnnouncement(core: RuntimeCore): Announcement {
  const { timeline, date: today } = core.schedule.get();
  const nextAdhan = (timeline ? listAdhanAlerts(timeline) : []).find(
    alert =>
      alert.targetTime > core.now.get() &&
      core.adhanPrefs.get()[alert.prayer].enabled,
  );
  const { prayer, date, targetTime } = nextAdhan ?? {
    prayer: 'Dhuhr',
    date: today,
    targetTime: core.minute.get(),
  };
  return { prayer, date, targetTime, isTrial: true };
}

/** Turns each due alert into its overlay and its sound, whichever screen is open. */
export async function startAlertDispatcher(
  core: RuntimeCore,
  { audio, voices, iqamahEntries }: AlertDependencies,
): Promise<AlertDispatcher> {
  const [announcer, muteController, log] = await Promise.all([
    startAdhanAnnouncer(core, audio, voices),
    startMuteController(core),
    core.persistence.openStore(ALERT_LOG_RECORD),
  ]);
  const iqamahCountdown = createIqamahCountdown(iqamahEntries);
  const ramadanCountdown = createRamadanCountdown();

  function announceAdhan(alert: AdhanAlert) {
    const { prayer, date, targetTime } = alert;
    const announcement = { prayer, date, targetTime, isTrial: false };
    const { enabled } = core.adhanPrefs.get()[prayer];
    if (enabled && !muteController.isMuted(alert)) {
      announcer.playAdhan(announcement);
    } else {
      announcer.showSilentAdhan(announcement);
    }
  }

  function playChime(alert: Exclude<Alert, AdhanAlert>, volumeFactor: number) {
    if (!muteController.isMuted(alert)) {
      audio.playSound({
        kind: 'CHIME',
        clips: [getChimeClip(CHIME_RECORDING_IDS[alert.kind])],
        getVolume: ({ volume }) => volume * volumeFactor,
      });
    }
  }

  function dispatchAlert(alert: Alert) {
    if (alert.kind === 'ADHAN') {
      announceAdhan(alert);
    } else if (alert.kind === 'IQAMAH') {
      iqamahCountdown.showIqamah(alert);
      if (!alert.isSilent) {
        playChime(alert, 1);
      }
    } else if (core.settings.get().ramadanSound) {
      playChime(alert, RAMADAN_STAGES[alert.stage].volumeFactor);
    }
  }

  function refreshCountdowns(snapshot: AlertSnapshot) {
    iqamahCountdown.refreshIqamah(snapshot);
    ramadanCountdown.refreshStage(snapshot);
  }

  startAlertScheduler(core, {
    log,
    iqamahEntries,
    onAlert: dispatchAlert,
    onRelist: refreshCountdowns,
    onCheck(snapshot) {
      refreshCountdowns(snapshot);
      muteController.expireMute(snapshot.now);
    },
  });

  return {
    activeAdhan: announcer.activeAdhan,
    activeIqamah: iqamahCountdown.activeIqamah,
    ramadanAlert: ramadanCountdown.ramadanAlert,
    mute: muteController.mute,
    playbackFailure: announcer.playbackFailure,
    dismissAdhan: announcer.dismissAdhan,
    dismissIqamah: iqamahCountdown.dismissIqamah,
    dismissRamadanStage: ramadanCountdown.dismissStage,
    startMute: muteController.startMute,
    endMute: muteController.endMute,
    tryAdhan() {
      if (!announcer.activeAdhan.get()) {
        announcer.playAdhan(getTrialAnnouncement(core));
      }
    },
  };
}
