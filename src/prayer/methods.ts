import type { MethodId } from '../settings/settings';
import type { PrayerName } from './prayerDay';

export type Rounding = 'NEAREST' | 'UP' | 'DOWN';

/** Isha at a fixed interval after sunset. */
export interface IshaInterval {
  minutes: number;
  /** Applies on dates whose daytime is in Ramadan. */
  ramadanMinutes: number;
}

/** An authority that reads the sun's position once a day, at these hours UT. */
export interface FixedSunPosition {
  declinationHour: number;
  equationOfTimeHour: number;
  scope: 'ALL_TIMES' | 'FAJR_AND_ASR';
}

/** Angles are degrees of the sun's centre below the horizon. */
export interface Method {
  fajrAngle: number;
  isha: { angle: number } | IshaInterval;
  /** Without it, Maghrib is at sunset. */
  maghribAngle?: number;
  /** The angle of sunrise and sunset, where it is not 50′. */
  horizonAngle?: number;
  offsetMinutes?: Partial<Record<PrayerName, number>>;
  /** A time that is not listed rounds to the nearest minute. */
  rounding?: Partial<Record<PrayerName, Rounding>>;
  /** The true sunset, rounded this way, is the earliest Maghrib. The default is up. */
  trueSunsetRounding?: Rounding;
  fixedSunPosition?: FixedSunPosition;
  /** The hour UT whose declination gives Asr's noon shadow, where it is not local noon. */
  noonShadowHour?: number;
}

/** No prayer starts early, and Fajr's time does not end late. */
const CONSERVATIVE_ROUNDING = {
  Fajr: 'UP',
  Sunrise: 'DOWN',
  Dhuhr: 'UP',
  Asr: 'UP',
  Maghrib: 'UP',
  Isha: 'UP',
} as const;

/** For methods without an official timetable: Dhuhr follows the transit, and iftar the sunset. */
const DEFAULT_MARGINS = {
  offsetMinutes: { Dhuhr: 1 },
  rounding: { Maghrib: 'UP' },
} as const;

export const METHODS: Record<MethodId, Method> = {
  MWL: { fajrAngle: 18, isha: { angle: 17 }, ...DEFAULT_MARGINS },
  ISNA: { fajrAngle: 15, isha: { angle: 15 }, ...DEFAULT_MARGINS },
  KARACHI: { fajrAngle: 18, isha: { angle: 18 }, ...DEFAULT_MARGINS },
  FRANCE: { fajrAngle: 12, isha: { angle: 12 }, ...DEFAULT_MARGINS },
  // The Survey Authority prints sunset to the nearest minute, with no margin.
  EGYPT: {
    fajrAngle: 19.5,
    isha: { angle: 17.5 },
    trueSunsetRounding: 'NEAREST',
  },
  UMM_AL_QURA: {
    fajrAngle: 18.5,
    isha: { minutes: 90, ramadanMinutes: 120 },
    rounding: CONSERVATIVE_ROUNDING,
    fixedSunPosition: {
      declinationHour: 21,
      equationOfTimeHour: 9,
      scope: 'FAJR_AND_ASR',
    },
  },
  DUBAI: {
    fajrAngle: 18.2,
    isha: { angle: 18.2 },
    offsetMinutes: { Sunrise: -3, Dhuhr: 3, Asr: 1, Maghrib: 3 },
    rounding: { Sunrise: 'DOWN', Maghrib: 'UP' },
  },
  QATAR: {
    fajrAngle: 18,
    isha: { minutes: 90, ramadanMinutes: 90 },
    offsetMinutes: { Maghrib: 1, Isha: 1 },
  },
  KUWAIT: { fajrAngle: 18, isha: { angle: 17.5 }, rounding: { Maghrib: 'UP' } },
  TEHRAN: { fajrAngle: 17.7, isha: { angle: 14 }, maghribAngle: 4.5 },
  JAFARI: {
    fajrAngle: 16,
    isha: { angle: 14 },
    maghribAngle: 4,
    rounding: { Maghrib: 'UP' },
  },
  // Its seasonal limits on Fajr and Isha are in seasonalTwilight.ts.
  MOONSIGHTING: {
    fajrAngle: 18,
    isha: { angle: 18 },
    offsetMinutes: { Dhuhr: 5, Maghrib: 3 },
  },
  TURKEY: {
    fajrAngle: 18,
    isha: { angle: 17 },
    offsetMinutes: { Sunrise: -7, Dhuhr: 5, Asr: 4, Maghrib: 7 },
    fixedSunPosition: {
      declinationHour: 0,
      equationOfTimeHour: 0,
      scope: 'ALL_TIMES',
    },
  },
  MOROCCO: {
    fajrAngle: 19,
    isha: { angle: 17 },
    offsetMinutes: { Sunrise: -4, Dhuhr: 5, Maghrib: 5 },
    rounding: { Fajr: 'DOWN' },
  },
  SINGAPORE: {
    fajrAngle: 20,
    isha: { angle: 18 },
    offsetMinutes: { Dhuhr: 1 },
    rounding: { ...CONSERVATIVE_ROUNDING, Sunrise: 'UP' },
  },
  MALAYSIA: {
    fajrAngle: 18,
    isha: { angle: 18 },
    offsetMinutes: { Dhuhr: 1 },
    rounding: CONSERVATIVE_ROUNDING,
  },
  INDONESIA: {
    fajrAngle: 20,
    isha: { angle: 18 },
    horizonAngle: 1,
    noonShadowHour: 0,
    offsetMinutes: {
      Fajr: 2,
      Sunrise: -2,
      Dhuhr: 3,
      Asr: 2,
      Maghrib: 2,
      Isha: 2,
    },
    rounding: CONSERVATIVE_ROUNDING,
  },
};
