import { createRecordingItem } from '../../src/mosque/audioItems';
import { HOUR_MS } from '../../src/time/durations';
import { SAMPLE_MOSQUE_IDS } from '../mosque/sampleMosques';
import type { Scenario, Scenarios } from './scenario';
import { pressTestIds } from './userActions';

const mosque = { id: SAMPLE_MOSQUE_IDS.main };
const FRIDAY_MORNING = '2027-01-15T10:54:14Z';
const NIGHT = '2027-01-12T22:08:25Z';
const OFFLINE: Scenario = {
  mosque: { ...mosque, syncAgeMs: 9.5 * HOUR_MS },
  api: { offline: true },
};

const rejectStorageCall = () =>
  Promise.reject(new Error('Simulated storage failure.'));

const playFirstRecording: Scenario['runSteps'] = ({ runtime }) => {
  const details = runtime.mosque.details.get();
  const recording = details?.recordings[0];
  if (details && recording) {
    runtime.audio.playMosqueAudio(createRecordingItem(recording, details.name));
  }
};

export const CLOCK_SCENARIOS: Scenarios = {
  'clock-day': { mosque },
  'clock-phone': { mosque },
  'clock-dawn-no-mosque': { now: '2027-01-12T07:36:20Z' },
  'clock-dusk': { now: '2027-01-12T16:40:10Z', mosque },
  'clock-night-offline': { now: NIGHT, ...OFFLINE },
  'clock-night-mode': {
    now: '2027-01-19T23:12:05Z',
    settings: { nightModeOn: true },
  },
  'clock-thursday': { now: '2027-01-14T09:20:10Z', mosque },
  'clock-friday': { now: FRIDAY_MORNING, mosque },
  'clock-friday-12-hour': {
    now: '2027-01-15T12:22:14Z',
    mosque,
    settings: { hourFormat: 'H12' },
  },
  'clock-arabic': {
    now: '2027-01-12T15:02:18Z',
    mosque: { id: SAMPLE_MOSQUE_IDS.arabic },
    settings: { language: 'ar' },
  },
  'clock-arabic-digits': {
    now: FRIDAY_MORNING,
    mosque: { id: SAMPLE_MOSQUE_IDS.arabic },
    settings: {
      language: 'ar',
      digitSystem: 'ARABIC_INDIC',
      hourFormat: 'H12',
    },
  },
  'clock-ramadan-day': { now: '2027-02-20T11:05:10Z', mosque },
  'clock-ramadan-night': { now: '2027-02-20T21:30:10Z', mosque },
  'clock-event-eve': { now: '2027-03-05T21:00:10Z' },
  'clock-event-day': { now: '2027-06-15T10:15:10Z' },
  'clock-moon-sighting': { now: '2027-03-08T18:30:10Z' },
  'clock-all-chips': {
    now: '2027-03-04T12:30:10Z',
    ...OFFLINE,
    settings: { hijriOffset: 2 },
    runSteps(context) {
      context.runtime.alerts.startMute('THROUGH_ISHA');
      return playFirstRecording(context);
    },
  },
  'clock-long-texts': {
    mosque: { id: SAMPLE_MOSQUE_IDS.longTexts },
    settings: { placeName: 'Royal Leamington Spa and Warwick District' },
  },
  'clock-no-iqamah': { mosque: { id: SAMPLE_MOSQUE_IDS.noIqamah } },
  'clock-mini-player': { mosque, runSteps: playFirstRecording },
  'clock-muted': {
    runSteps: () => pressTestIds('mute-button', 'mute-THROUGH_ISHA'),
  },
  'clock-mute-dialog': {
    runSteps: () =>
      pressTestIds('mute-button', 'mute-NEXT_ADHAN', 'mute-button'),
  },
  'clock-estimated': {
    now: '2027-06-21T12:10:10Z',
    settings: {
      latitude: 69.6492,
      longitude: 18.9553,
      timezone: 'Europe/Oslo',
      placeName: 'Tromsø',
      placeNameArabic: null,
    },
  },
  'clock-large-text': { settings: { largeTextOn: true } },
  'clock-no-location': {
    settings: {
      latitude: null,
      longitude: null,
      placeName: '',
      placeNameArabic: null,
    },
  },
  'clock-wrong-date': { now: '2019-06-03T09:41:10Z' },
  'clock-impossible-date': { now: '1970-01-01T00:03:10Z' },
  'clock-zone-mismatch': {
    mosque,
    overrideServices: ({ preferences }) => ({
      preferences: { ...preferences, getUtcOffsetMinutes: () => 60 },
    }),
  },
  'clock-storage-full': {
    overrideServices: ({ storage }) => ({
      storage: { ...storage, setItem: rejectStorageCall },
    }),
  },
  'clock-storage-unreadable': {
    overrideServices: ({ storage }) => ({
      storage: { ...storage, getItem: rejectStorageCall },
    }),
  },
};
