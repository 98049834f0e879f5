import { startAudioController } from '../audio/audioController';
import { startVoiceLibrary } from '../audio/voiceLibrary';
import { startMosqueSync } from '../mosque/mosqueSync';
import { startEventNotifications } from '../notifications/eventNotifications';
import type { AppServices } from '../services/appServices';
import { startAlertDispatcher } from './alertDispatcher';
import { startDeviceNotices } from './deviceNotices';
import { startDisplayController } from './displayController';
import { startRuntimeCore } from './runtimeCore';

/** Loads the stored state and starts everything that runs without React. */
export async function startRuntime(services: AppServices) {
  const core = await startRuntimeCore(services);
  const audio = startAudioController(core);
  const [voices, mosque, notifications] = await Promise.all([
    startVoiceLibrary(core, audio),
    startMosqueSync(core),
    startEventNotifications(core),
  ]);
  const alerts = await startAlertDispatcher(core, {
    audio,
    voices,
    iqamahEntries: mosque.iqamahEntries,
  });
  const display = startDisplayController(core, alerts);
  const notices = startDeviceNotices(core);

  let linkedMosqueId = mosque.details.get()?.id;
  mosque.details.subscribe(() => {
    if (mosque.details.get()?.id !== linkedMosqueId) {
      linkedMosqueId = mosque.details.get()?.id;
      audio.stopMosqueAudio();
    }
  });

  async function resetAllData() {
    audio.stopAll();
    alerts.dismissAdhan();
    alerts.dismissIqamah();
    // Clearing the stores opens onboarding, so the steps that can reject come first.
    await voices.removeAllVoices();
    await notifications.cancelAll();
    await core.persistence.clearAll();
  }

  return {
    ...core,
    audio,
    voices,
    mosque,
    notifications,
    alerts,
    display,
    notices,
    resetAllData,
  };
}

export type AppRuntime = Awaited<ReturnType<typeof startRuntime>>;
