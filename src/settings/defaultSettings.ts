import type { Settings } from './settings';

export const DEFAULT_SETTINGS: Settings = {
  latitude: null,
  longitude: null,
  placeName: '',
  placeNameArabic: null,
  countryCode: null,
  timezone: 'UTC',
  followsDeviceTimezone: false,

  method: 'MWL',
  asrSchool: 'STANDARD',
  highLatitudeRule: 'TWILIGHT_ANGLE',
  adjustments: { Fajr: 0, Sunrise: 0, Dhuhr: 0, Asr: 0, Maghrib: 0, Isha: 0 },

  hijriOffset: 0,
  hijriMonthLengths: {},
  eventNotifsOn: true,
  disabledEventIds: [],

  volume: 0.8,
  fajrVolume: null,
  duaVoiceId: 'dua-after-adhan',
  iqamahAlertMinutes: 10,
  ramadanAlertsOn: true,
  ramadanSound: true,

  themeId: 'emerald',
  appearance: 'AUTOMATIC',
  largeTextOn: false,
  nightModeOn: false,
  nightDimPercent: 30,

  language: 'DEVICE',
  digitSystem: 'WESTERN',
  hourFormat: 'DEVICE',
};
