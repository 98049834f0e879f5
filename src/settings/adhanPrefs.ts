import { z } from 'zod';
import type { AdhanPrayer } from '../prayer/prayerDay';

/** The `voiceId` of "Chime only", and the recording id of that chime. */
export const CHIME_VOICE_ID = 'chime-prayer';

export interface AdhanPref {
  prayer: AdhanPrayer;
  enabled: boolean;
  voiceId: string;
  duaAfter: boolean;
}

export type AdhanPrefs = Record<AdhanPrayer, AdhanPref>;

function createPrefSchema(prayer: AdhanPrayer): z.ZodType<AdhanPref> {
  return z.object({
    prayer: z.literal(prayer).catch(prayer),
    enabled: z.boolean().catch(true),
    voiceId: z
      .string()
      .catch(prayer === 'Fajr' ? 'besim-azemi-fajr' : 'asim-javed'),
    duaAfter: z.boolean().catch(false),
  });
}

export const adhanPrefsSchema = z.object({
  Fajr: createPrefSchema('Fajr'),
  Dhuhr: createPrefSchema('Dhuhr'),
  Asr: createPrefSchema('Asr'),
  Maghrib: createPrefSchema('Maghrib'),
  Isha: createPrefSchema('Isha'),
});

export const DEFAULT_ADHAN_PREFS: AdhanPrefs = adhanPrefsSchema.parse({
  Fajr: {},
  Dhuhr: {},
  Asr: {},
  Maghrib: {},
  Isha: {},
});
