import { z } from 'zod';
import { PRAYER_NAMES, type PrayerDay } from '../prayer/prayerDay';
import {
  adhanPrefsSchema,
  DEFAULT_ADHAN_PREFS,
  type AdhanPrefs,
} from '../settings/adhanPrefs';
import { DEFAULT_SETTINGS } from '../settings/defaultSettings';
import { settingsSchema, type Settings } from '../settings/settings';
import type { RecordDefinition } from './recordFormat';

export const SETTINGS_RECORD: RecordDefinition<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
  hasBackup: true,
};

export const ADHAN_PREFS_RECORD: RecordDefinition<AdhanPrefs> = {
  key: 'adhanPrefs',
  schema: adhanPrefsSchema,
  defaultValue: DEFAULT_ADHAN_PREFS,
  hasBackup: true,
};

const setupSchema = z.object({
  isOnboarded: z.boolean(),
  /** The `id` of the zone mismatch that the household has dismissed. */
  dismissedZoneMismatchId: z.string().nullable(),
});

export type Setup = z.infer<typeof setupSchema>;

export const SETUP_RECORD: RecordDefinition<Setup> = {
  key: 'setup',
  schema: setupSchema,
  defaultValue: { isOnboarded: false, dismissedZoneMismatchId: null },
  hasBackup: true,
};

const prayerDaySchema: z.ZodType<PrayerDay> = z.object({
  date: z.iso.date(),
  times: z.record(z.enum(PRAYER_NAMES), z.iso.datetime()),
  estimatedPrayers: z.array(z.enum(PRAYER_NAMES)),
  hijriDay: z.int(),
  hijriMonth: z.int(),
  hijriYear: z.int(),
});

const prayerDayCacheSchema = z.object({
  /** One field, so that invalid `days` also invalidate their `cacheKey`. */
  entry: z
    .object({ cacheKey: z.string(), days: z.array(prayerDaySchema) })
    .nullable(),
});

export type PrayerDayCache = z.infer<typeof prayerDayCacheSchema>;

export const PRAYER_DAYS_RECORD: RecordDefinition<PrayerDayCache> = {
  key: 'prayerDays',
  schema: prayerDayCacheSchema,
  defaultValue: { entry: null },
};
