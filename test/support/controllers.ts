import { mapValues } from 'lodash-es';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { startAudioController } from '../../src/audio/audioController';
import { startVoiceLibrary } from '../../src/audio/voiceLibrary';
import { startMosqueSync } from '../../src/mosque/mosqueSync';
import { startAlertDispatcher } from '../../src/runtime/alertDispatcher';
import { startRuntimeCore } from '../../src/runtime/runtimeCore';
import { DEFAULT_ADHAN_PREFS } from '../../src/settings/adhanPrefs';
import { ADHAN_PREFS_RECORD } from '../../src/storage/records';
import { MINUTE_MS, SECOND_MS } from '../../src/time/durations';
import { createHouseholdServices, LONDON, seedRecord } from './households';
import { seedLinkedMosque } from './linkedMosque';

export { flushPromises };

/**
 * The ISO instant of `time` on Tuesday 2027-01-12, when LONDON has Fajr 06:01,
 * Sunrise 08:02, Dhuhr 12:10, Asr 13:57 (Hanafi 14:29), Maghrib 16:16 and Isha 18:11.
 */
export const toJanuaryInstant = time => `2027-01-12T${time}Z`;

/** The ISO instant of `time` on 1 Ramadan 1448, when LONDON has Fajr 05:34 and Maghrib 17:03. */
export const toRamadanInstant = time => `2027-02-08T${time}Z`;

/** Returns a list that receives each later value of `store` other than null. */
export function recordValues(store) {
  const values = [];
  store.subscribe(() => store.get() && values.push(store.get()));
  return values;
}

/** Starts the audio and alert controllers on existing services, as a launch does. */
export async function launchControllers(services) {
  const { clock, audioPlayer: player } = services;
  const core = await startRuntimeCore(services);
  const mosque = await startMosqueSync(core);
  const audio = startAudioController(core);
  const voices = await startVoiceLibrary(core, audio);
  const alerts = await startAlertDispatcher(core, {
    audio,
    voices,
    iqamahEntries: mosque.iqamahEntries,
  });

  return {
    services,
    clock,
    player,
    core,
    mosque,
    audio,
    voices,
    alerts,
    listPlayedIds: () => player.playCalls.flatMap(call => call.trackIds),

    /** Ticks each second. `onSecond` receives the count of seconds so far. */
    runSeconds(secondCount, onSecond = () => {}) {
      for (let second = 1; second <= secondCount; second += 1) {
        clock.stepBy(SECOND_MS);
        onSecond(second);
      }
    },

    /** Ticks each minute up to the ISO instant `end`. Each sound ends within its minute. */
    async runUntil(end) {
      while (clock.getNow() < Date.parse(end)) {
        while (player.state.isPlaying) {
          player.finishTrack();
          await flushPromises();
        }
        clock.stepBy(MINUTE_MS);
      }
    },

    async restartAt(instant) {
      await flushPromises();
      core.stop();
      await player.stop();
      clock.stepTo(instant);
      return launchControllers(services);
    },

    importFile(kind, { name = 'Our imam.mp3', sizeBytes = 4_000_000 } = {}) {
      services.audioFiles.picker.nextFile = { uri: name, name, sizeBytes };
      return voices.importVoice(kind);
    },
  };
}

/** `settings` and `adhanPrefs` are changes to LONDON and to the default preferences. */
export function startControllers({ now, settings, adhanPrefs = {}, mosque }) {
  const services = createHouseholdServices({
    now,
    settings: { ...LONDON, ...settings },
  });
  seedRecord(
    services,
    ADHAN_PREFS_RECORD,
    mapValues(DEFAULT_ADHAN_PREFS, pref => ({
      ...pref,
      ...adhanPrefs[pref.prayer],
    })),
  );
  if (mosque) {
    seedLinkedMosque(services, mosque);
  }
  return launchControllers(services);
}
