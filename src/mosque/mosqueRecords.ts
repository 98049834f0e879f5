import { z } from 'zod';
import { mosqueDetailsSchema } from '../../contract/mosque';
import type { RecordDefinition } from '../storage/recordFormat';
import { isKnownTimezone } from '../time/zones';

const mosqueLinkSchema = z.object({
  mosqueId: z.string().nullable(),
  lastSyncedAt: z.iso.datetime().nullable(),
  /** Whether the server answered the latest sync with an error status. */
  wasRefused: z.boolean(),
});

export type MosqueLink = z.infer<typeof mosqueLinkSchema>;

/** Small, because every sync writes it. It outlasts a corrupt cache, which the next sync refills. */
export const MOSQUE_LINK_RECORD: RecordDefinition<MosqueLink> = {
  key: 'mosqueLink',
  schema: mosqueLinkSchema,
  defaultValue: { mosqueId: null, lastSyncedAt: null, wasRefused: false },
  hasBackup: true,
};

const mosqueCacheSchema = z.object({
  /** One field, so that invalid `details` also invalidate their `etag`. */
  entry: z
    .object({
      details: mosqueDetailsSchema.refine(({ timezone }) =>
        isKnownTimezone(timezone),
      ),
      etag: z.string().nullable(),
    })
    .nullable(),
});

export type MosqueCache = z.infer<typeof mosqueCacheSchema>;

/** Holds up to a year of iqamah times, and is written only when the response changes. */
export const MOSQUE_CACHE_RECORD: RecordDefinition<MosqueCache> = {
  key: 'mosqueCache',
  schema: mosqueCacheSchema,
  defaultValue: { entry: null },
};
