import { IMPORTED_VOICES_RECORD } from '../../src/audio/voiceLibrary';
import type { SettingsPageId } from '../../src/navigation/routes';
import { PLAYBACK_FAILURE_RECORD } from '../../src/runtime/adhanAnnouncer';
import type { PickedFile } from '../../src/services/audioPlayer';
import { DEFAULT_ADHAN_PREFS } from '../../src/settings/adhanPrefs';
import { ADHAN_PREFS_RECORD } from '../../src/storage/records';
import { createFakeAudioPlayer } from '../../test/fakes/fakeAudio';
import { SAMPLE_MOSQUE_IDS } from '../mosque/sampleMosques';
import type { Scenario, Scenarios } from './scenario';
import { pressTestIds, scrollToTestId, waitForTestId } from './userActions';

const HOUSEHOLD: Scenario = {
  mosque: { id: SAMPLE_MOSQUE_IDS.main },
  settings: { nightModeOn: true },
};

const IMPORTED_VOICE = {
  id: 'sample',
  kind: 'ADHAN',
  title: 'Adhan from our village mosque, recorded in Ramadan',
  fileName: 'sample.mp3',
};
const IMPORTED_VOICE_RECORDS = {
  [IMPORTED_VOICES_RECORD.key]: { voices: [IMPORTED_VOICE] },
  [ADHAN_PREFS_RECORD.key]: {
    Asr: { ...DEFAULT_ADHAN_PREFS.Asr, voiceId: IMPORTED_VOICE.id },
  },
};

const rejectCall = () => Promise.reject(new Error('Simulated device failure.'));

function createPageScenario(
  page: SettingsPageId,
  changes: Scenario = {},
): Scenario {
  return {
    ...HOUSEHOLD,
    routes: [{ name: 'Settings', params: { page } }],
    ...changes,
  };
}

function createRefusedImportScenario(file: Omit<PickedFile, 'uri'>): Scenario {
  return createPageScenario('adhan', {
    overrideServices: ({ audioFiles }) => ({
      audioFiles: {
        ...audioFiles,
        pickFile: async () => ({ ...file, uri: 'data:,text' }),
      },
    }),
    async runSteps() {
      await pressTestIds('adhan-voice-Asr', 'import-voice');
      await waitForTestId('voice-failure');
    },
  });
}

const ADHAN_SCENARIOS: Scenarios = {
  settings: createPageScenario('adhan', {
    runSteps: () => pressTestIds('adhan-switch-Dhuhr', 'dua-switch'),
  }),
  'settings-adhan-sound': createPageScenario('adhan', {
    records: IMPORTED_VOICE_RECORDS,
    async runSteps() {
      await pressTestIds('dua-switch', 'fajr-volume-switch');
      await scrollToTestId('try-adhan');
    },
  }),
  'settings-adhan-failure': createPageScenario('adhan', {
    records: {
      [PLAYBACK_FAILURE_RECORD.key]: {
        failure: {
          prayer: 'Fajr',
          at: Date.parse('2027-01-12T06:09Z'),
          reason: 'PLAYER_ERROR',
        },
      },
    },
  }),
  'settings-adhan-jafari': createPageScenario('adhan', {
    settings: { method: 'JAFARI' },
  }),
  'settings-voices': createPageScenario('adhan', {
    // A silent player, so that the preview needs no recording.
    overrideServices: () => ({ audioPlayer: createFakeAudioPlayer() }),
    runSteps: () =>
      pressTestIds('adhan-voice-Asr', 'voice-aaqib-azeez', 'preview-shalqar'),
  }),
  'settings-voices-fajr': createPageScenario('adhan', {
    runSteps: () => pressTestIds('adhan-voice-Fajr'),
  }),
  'settings-voices-dua': createPageScenario('adhan', {
    runSteps: () => pressTestIds('dua-switch', 'dua-voice'),
  }),
  'settings-voices-missing': createPageScenario('adhan', {
    overrideServices: ({ audioPlayer }) => ({
      audioPlayer: { ...audioPlayer, hasRecording: () => false },
    }),
    runSteps: () => pressTestIds('adhan-voice-Asr'),
  }),
  'settings-import-busy': createPageScenario('adhan', {
    overrideServices: ({ audioFiles }) => ({
      audioFiles: { ...audioFiles, pickFile: () => new Promise(() => {}) },
    }),
    async runSteps() {
      await pressTestIds('adhan-voice-Fajr', 'import-voice');
      await scrollToTestId('import-voice');
    },
  }),
  'settings-import-done': createPageScenario('adhan', {
    records: IMPORTED_VOICE_RECORDS,
    async runSteps() {
      await pressTestIds('adhan-voice-Asr');
      await scrollToTestId('voice-sample');
    },
  }),
  'settings-import-remove': createPageScenario('adhan', {
    records: IMPORTED_VOICE_RECORDS,
    runSteps: () => pressTestIds('adhan-voice-Asr', 'remove-sample'),
  }),
  'settings-import-too-large': createRefusedImportScenario({
    name: 'Adhan.wav',
    sizeBytes: 48_000_000,
  }),
  'settings-import-wrong-type': createRefusedImportScenario({
    name: 'Adhan.flac',
    sizeBytes: 4,
  }),
  'settings-import-unplayable': createRefusedImportScenario({
    name: 'Adhan.mp3',
    sizeBytes: 4,
  }),
};

export const SETTINGS_SCENARIOS: Scenarios = {
  ...ADHAN_SCENARIOS,
  'settings-index': { ...HOUSEHOLD, routes: [{ name: 'Settings' }] },
  'settings-storage-full': createPageScenario('alerts', {
    overrideServices: ({ storage }) => ({
      storage: { ...storage, setItem: rejectCall },
    }),
  }),
  'settings-alerts': createPageScenario('alerts'),
  'settings-alerts-no-mosque': createPageScenario('alerts', {
    mosque: undefined,
    settings: {
      iqamahAlertMinutes: 0,
      ramadanAlertsOn: false,
      eventNotifsOn: false,
    },
  }),
  'settings-alerts-blocked': createPageScenario('alerts', {
    overrideServices: () => ({
      notificationPermission: {
        isGranted: async () => false,
        request: async () => false,
      },
    }),
  }),
  'settings-display': createPageScenario('display'),
  'settings-display-night': createPageScenario('display', {
    now: '2027-01-12T21:08:10Z',
    runSteps: () => scrollToTestId('night-brightness'),
  }),
  'settings-display-onyx': createPageScenario('display', {
    now: '2027-01-12T16:24:10Z',
    settings: { themeId: 'onyx' },
  }),
  'settings-hijri': createPageScenario('hijri'),
  'settings-hijri-sighting': createPageScenario('hijri', {
    now: '2027-03-09T18:30:10Z',
    settings: {
      hijriOffset: -1,
      hijriMonthLengths: { '1448-08': 30, '1448-09': 30 },
    },
  }),
  'settings-hijri-events': createPageScenario('hijri', {
    settings: { disabledEventIds: ['mawlid'] },
    runSteps: () => scrollToTestId('event-israMiraj'),
  }),
  'settings-hijri-events-off': createPageScenario('hijri', {
    settings: { eventNotifsOn: false },
    runSteps: () => scrollToTestId('event-ramadanStart'),
  }),
  'settings-hijri-wrong-date': createPageScenario('hijri', {
    now: '1970-01-01T00:03:10Z',
    mosque: undefined,
  }),
  'settings-language': createPageScenario('language'),
  'settings-language-digits': createPageScenario('language', {
    settings: { language: 'ur', digitSystem: 'EASTERN_ARABIC_INDIC' },
    runSteps: () => pressTestIds('digits'),
  }),
  'settings-about': createPageScenario('about'),
  'settings-about-credits': createPageScenario('about', {
    runSteps: () => scrollToTestId('translations-note'),
  }),
  'settings-about-credit': createPageScenario('about', {
    runSteps: () => pressTestIds('credit-Atcovi'),
  }),
  'settings-reset': createPageScenario('about', {
    runSteps: () => pressTestIds('reset-all-data'),
  }),
  'settings-reset-failed': createPageScenario('about', {
    overrideServices: ({ audioFiles }) => ({
      audioFiles: { ...audioFiles, removeAllFiles: rejectCall },
    }),
    runSteps: () => pressTestIds('reset-all-data', 'dialog-confirm'),
  }),
};
