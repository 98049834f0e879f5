import type { AudioPlayer } from '../../src/services/audioPlayer';
import {
  DEFAULT_ADHAN_PREFS,
  type AdhanPref,
} from '../../src/settings/adhanPrefs';
import { ADHAN_PREFS_RECORD } from '../../src/storage/records';
import { createFakeAudioPlayer } from '../../test/fakes/fakeAudio';
import { SAMPLE_MOSQUE_IDS } from '../mosque/sampleMosques';
import type { Scenario, Scenarios } from './scenario';
import { waitForTestId } from './userActions';

const mosque = { id: SAMPLE_MOSQUE_IDS.main };

function createMaghribScenario(
  prefChanges: Partial<AdhanPref>,
  expectedTestId = 'alert-overlay',
): Scenario {
  return {
    now: '2027-01-12T16:18:59.500Z',
    mosque,
    records: {
      [ADHAN_PREFS_RECORD.key]: {
        Maghrib: { ...DEFAULT_ADHAN_PREFS.Maghrib, ...prefChanges },
      },
    },
    async runSteps() {
      await waitForTestId(expectedTestId);
    },
  };
}

export const ALERT_SCENARIOS: Scenarios = {
  'adhan-overlay': createMaghribScenario({}),
  'adhan-overlay-silent': createMaghribScenario({ enabled: false }),
  'adhan-overlay-dua': {
    ...createMaghribScenario({ duaAfter: true }, 'dua-text'),
    // A silent player that goes straight to the second track, so no recording is needed.
    overrideServices() {
      const audioPlayer = createFakeAudioPlayer();
      const play: AudioPlayer['play'] = async (tracks, options) => {
        await audioPlayer.play(tracks, options);
        setTimeout(audioPlayer.finishTrack, 100);
      };
      return { audioPlayer: { ...audioPlayer, play } };
    },
  },
  'iqamah-alert': { now: '2027-01-12T12:50:08Z', mosque },
  'clock-ramadan-alert-10': { now: '2027-02-20T17:20:08Z', mosque },
  'clock-ramadan-alert': { now: '2027-02-20T17:25:08Z', mosque },
  'clock-ramadan-alert-1': { now: '2027-02-20T17:29:08Z', mosque },
  'clock-suhoor-alert-10': { now: '2027-02-20T05:10:08Z' },
  'clock-suhoor-alert-5': { now: '2027-02-20T05:15:08Z' },
  'clock-suhoor-alert-1': { now: '2027-02-20T05:19:08Z' },
  'ramadan-alert-over-screen': {
    now: '2027-02-20T17:25:08Z',
    routes: [{ name: 'Timetable' }],
  },
};
