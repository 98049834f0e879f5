import { z } from 'zod';
import { PRAYER_NAMES } from '../prayer/prayerDay';
import { isKnownTimezone } from '../time/zones';

export const METHOD_IDS = [
  'MWL',
  'ISNA',
  'UMM_AL_QURA',
  'EGYPT',
  'KARACHI',
  'TEHRAN',
  'DUBAI',
  'MOONSIGHTING',
  'JAFARI',
  'TURKEY',
  'SINGAPORE',
  'MALAYSIA',
  'INDONESIA',
  'QATAR',
  'KUWAIT',
  'FRANCE',
  'MOROCCO',
] as const;
export const ASR_SCHOOLS = ['STANDARD', 'HANAFI'] as const;
export const HIGH_LATITUDE_RULES = [
  'TWILIGHT_ANGLE',
  'SEVENTH_OF_NIGHT',
  'MIDDLE_OF_NIGHT',
] as const;
export const THEME_IDS = [
  'emerald',
  'lapis',
  'desert',
  'rose',
  'violet',
  'onyx',
] as const;
export const APPEARANCES = ['AUTOMATIC', 'LIGHT', 'DARK'] as const;
export const HOUR_FORMATS = ['DEVICE', 'H12', 'H24'] as const;
export const LANGUAGE_CODES = ['en', 'ar', 'ur', 'fr', 'tr', 'id'] as const;
export const DIGIT_SYSTEMS = [
  'WESTERN',
  'ARABIC_INDIC',
  'EASTERN_ARABIC_INDIC',
] as const;

export interface NumberRange {
  min: number;
  max: number;
}

export const ADJUSTMENT_RANGE: NumberRange = { min: -30, max: 30 };
export const HIJRI_OFFSET_RANGE: NumberRange = { min: -2, max: 2 };
export const NIGHT_DIM_RANGE: NumberRange = { min: 10, max: 60 };
export const IQAMAH_ALERT_RANGE: NumberRange = { min: 0, max: 30 };

const createIntegerSchema = ({ min, max }: NumberRange) =>
  z.int().min(min).max(max);
const volumeSchema = z.number().min(0).max(1);

export const settingsSchema = z.object({
  /** Both are null until a location is chosen. */
  latitude: z.number().min(-90).max(90).nullable(),
  longitude: z.number().min(-180).max(180).nullable(),
  placeName: z.string(),
  /** Shown instead of `placeName` in Arabic and Urdu. */
  placeNameArabic: z.string().nullable(),
  /** ISO 3166-1 alpha-2. It selects the suggested method. */
  countryCode: z.string().nullable(),
  timezone: z.string().refine(isKnownTimezone),
  /** While true, `timezone` is overwritten when the device's zone changes. */
  followsDeviceTimezone: z.boolean(),

  method: z.enum(METHOD_IDS),
  asrSchool: z.enum(ASR_SCHOOLS),
  highLatitudeRule: z.enum(HIGH_LATITUDE_RULES),
  adjustments: z.record(
    z.enum(PRAYER_NAMES),
    createIntegerSchema(ADJUSTMENT_RANGE).catch(0),
  ),

  hijriOffset: createIntegerSchema(HIJRI_OFFSET_RANGE),
  /** Month lengths that the household confirmed, keyed by hijri year and month: "1448-09". */
  hijriMonthLengths: z.record(
    z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
    z.literal([29, 30]),
  ),
  eventNotifsOn: z.boolean(),
  disabledEventIds: z.array(z.string()),

  volume: volumeSchema,
  /** An upper limit on `volume` for the Fajr adhan; null for none. */
  fajrVolume: volumeSchema.nullable(),
  duaVoiceId: z.string(),
  iqamahAlertMinutes: createIntegerSchema(IQAMAH_ALERT_RANGE),
  ramadanAlertsOn: z.boolean(),
  ramadanSound: z.boolean(),

  themeId: z.enum(THEME_IDS),
  appearance: z.enum(APPEARANCES),
  largeTextOn: z.boolean(),
  nightModeOn: z.boolean(),
  nightDimPercent: createIntegerSchema(NIGHT_DIM_RANGE),

  language: z.enum(['DEVICE', ...LANGUAGE_CODES]),
  digitSystem: z.enum(DIGIT_SYSTEMS),
  hourFormat: z.enum(HOUR_FORMATS),
});

export type Settings = z.infer<typeof settingsSchema>;
export type MethodId = Settings['method'];
export type AsrSchool = Settings['asrSchool'];
export type HighLatitudeRule = Settings['highLatitudeRule'];
export type ThemeId = Settings['themeId'];
export type DigitSystem = Settings['digitSystem'];
export type LanguageCode = (typeof LANGUAGE_CODES)[number];
