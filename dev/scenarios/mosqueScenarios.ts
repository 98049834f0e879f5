import { range } from 'lodash-es';
import type { Recording } from '../../contract/mosque';
import type { InitialRoute } from '../../src/navigation/routes';
import type { AudioPlayer } from '../../src/services/audioPlayer';
import { addDays } from '../../src/time/calendarDates';
import { HOUR_MS, MINUTE_MS } from '../../src/time/durations';
import { SAMPLE_MOSQUE_IDS } from '../mosque/sampleMosques';
import type { Scenario, Scenarios } from './scenario';
import { pressTestIds, typeText, waitForTestId } from './userActions';

const {
  main,
  live,
  arabic,
  longTexts,
  noIqamah,
  noRecordings,
  noDonations,
  otherTimezone,
} = SAMPLE_MOSQUE_IDS;

const FRIDAY = '2027-01-15T12:55:10Z';
const EVENING = '2027-01-12T20:30:10Z';

const SEARCH: InitialRoute[] = [{ name: 'MosqueSearch' }];
const HUB: InitialRoute[] = [{ name: 'MosqueHub' }];
const ARCHIVE: InitialRoute[] = [...HUB, { name: 'AudioArchive' }];
const DONATE: InitialRoute[] = [...HUB, { name: 'Donate' }];
const SETTINGS: InitialRoute[] = [
  { name: 'Settings', params: { page: 'mosque' } },
];

const LARGE_ARCHIVE: Recording[] = range(2000).map(index => ({
  id: `lesson-${index}`,
  title: `Morning hadith, lesson ${2000 - index}`,
  recordedAt: `${addDays('2027-01-11', -index)}T07:20:00Z`,
  durationSec: 600,
  audioUrl: '/api/dev/audio/recordings/600.wav',
}));

/** The states that every screen of a linked mosque has. */
function createLinkedScenarios(
  name: string,
  routes: InitialRoute[],
): Scenarios {
  return {
    [name]: { routes, mosque: { id: main } },
    [`${name}-loading`]: {
      routes,
      mosque: { id: main, syncAgeMs: 9.5 * HOUR_MS },
      api: { slow: true },
      runSteps: () => pressTestIds('sync-now'),
    },
    [`${name}-offline`]: {
      routes,
      mosque: { id: main, syncAgeMs: 9.5 * HOUR_MS },
      api: { offline: true },
    },
    [`${name}-refused`]: {
      routes,
      mosque: { id: main, syncAgeMs: 40 * MINUTE_MS },
      api: { refusing: true },
    },
    [`${name}-long-texts`]: { routes, mosque: { id: longTexts } },
    [`${name}-arabic`]: {
      routes,
      mosque: { id: arabic },
      settings: { language: 'ar', digitSystem: 'ARABIC_INDIC' },
    },
  };
}

function createSearchScenario(query: string, expectedTestId: string): Scenario {
  return {
    routes: SEARCH,
    async runSteps() {
      await typeText('mosque-search-field', query);
      await waitForTestId(expectedTestId);
    },
  };
}

/** `apiSwitch` is turned on after the search, so that it affects only the preview. */
function createPreviewScenario(
  mosqueId: string,
  apiSwitch?: 'slow' | 'offline' | 'refusing',
): Scenario {
  return {
    routes: SEARCH,
    async runSteps({ apiSwitches }) {
      await pressTestIds('mosque-near-me');
      await waitForTestId('mosque-results');
      if (apiSwitch) {
        apiSwitches[apiSwitch] = true;
      }
      await pressTestIds(`mosque-result-${mosqueId}`);
      await waitForTestId('mosque-preview');
    },
  };
}

/** `play` replaces the player's own, to hold it in one state. */
function createPlayerScenario(
  mosqueId: string,
  play?: AudioPlayer['play'],
): Scenario {
  return {
    now: EVENING,
    routes: ARCHIVE,
    mosque: { id: mosqueId },
    overrideServices: ({ audioPlayer }) => ({
      audioPlayer: { ...audioPlayer, play: play ?? audioPlayer.play },
    }),
    async runSteps({ runtime }) {
      await pressTestIds(`recording-${mosqueId}-recording-1`);
      runtime.audio.seekMosqueAudio(712);
      await waitForTestId('player-screen');
    },
  };
}

const rejectPlayback = () =>
  Promise.reject(new Error('Simulated player failure.'));

export const MOSQUE_SCENARIOS: Scenarios = {
  'mosque-search': { routes: SEARCH },
  'mosque-search-results': createSearchScenario('masjid', 'mosque-results'),
  'mosque-search-nearby': {
    routes: SEARCH,
    mosque: { id: main },
    runSteps: () => pressTestIds('mosque-near-me'),
  },
  'mosque-search-loading': {
    ...createSearchScenario('masjid', 'skeleton'),
    api: { slow: true },
  },
  'mosque-search-empty': createSearchScenario(
    'Timbuktu',
    'mosque-search-empty',
  ),
  'mosque-search-offline': { routes: SEARCH, api: { offline: true } },
  'mosque-search-refused': {
    ...createSearchScenario('masjid', 'mosque-search-failure'),
    api: { refusing: true },
  },
  'mosque-search-long-texts': createSearchScenario(
    'west midlands',
    'mosque-results',
  ),

  'mosque-preview': createPreviewScenario(main),
  'mosque-preview-replace': {
    ...createPreviewScenario(live),
    mosque: { id: main },
  },
  'mosque-preview-loading': createPreviewScenario(main, 'slow'),
  'mosque-preview-empty': createPreviewScenario(noIqamah),
  'mosque-preview-offline': createPreviewScenario(main, 'offline'),
  'mosque-preview-refused': createPreviewScenario(main, 'refusing'),
  'mosque-preview-long-texts': createPreviewScenario(longTexts),

  ...createLinkedScenarios('mosque-hub', HUB),
  'mosque-hub-live': { routes: HUB, mosque: { id: live } },
  'mosque-hub-friday': { routes: HUB, mosque: { id: main }, now: FRIDAY },
  'mosque-hub-empty': {
    routes: HUB,
    mosque: {
      id: noIqamah,
      changes: { announcements: [], recordings: [], donateUrl: null },
    },
  },
  'mosque-hub-other-timezone': { routes: HUB, mosque: { id: otherTimezone } },

  ...createLinkedScenarios('archive', ARCHIVE),
  'archive-empty': { routes: ARCHIVE, mosque: { id: noRecordings } },
  'archive-large': {
    routes: ARCHIVE,
    mosque: { id: main, changes: { recordings: LARGE_ARCHIVE } },
  },
  'archive-playing': {
    routes: ARCHIVE,
    mosque: { id: main },
    async runSteps() {
      await pressTestIds(`recording-${main}-recording-2`);
      await waitForTestId('player-screen');
      await pressTestIds('back-button');
    },
  },

  player: createPlayerScenario(main),
  'player-live': {
    routes: HUB,
    mosque: { id: live },
    runSteps: () => pressTestIds('hub-listen-live'),
  },
  'player-loading': createPlayerScenario(main, () => Promise.resolve()),
  'player-empty': {
    routes: [...ARCHIVE, { name: 'Player' }],
    mosque: { id: main },
  },
  'player-offline': {
    ...createPlayerScenario(main, rejectPlayback),
    api: { offline: true },
  },
  'player-refused': createPlayerScenario(main, rejectPlayback),
  'player-long-texts': createPlayerScenario(longTexts),
  'player-arabic': {
    ...createPlayerScenario(arabic),
    settings: { language: 'ar', digitSystem: 'ARABIC_INDIC' },
  },

  ...createLinkedScenarios('donate', DONATE),
  'donate-empty': { routes: DONATE, mosque: { id: noDonations } },

  ...createLinkedScenarios('settings-mosque', SETTINGS),
  'settings-mosque-empty': { routes: SETTINGS },
  'settings-mosque-unlink': {
    routes: SETTINGS,
    mosque: { id: main },
    runSteps: () => pressTestIds('mosque-unlink'),
  },
};
