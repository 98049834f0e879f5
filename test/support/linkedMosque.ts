import {
  MOSQUE_CACHE_RECORD,
  MOSQUE_LINK_RECORD,
} from '../../src/mosque/mosqueRecords';
import { seedRecord } from './households';

/** Puts a linked mosque in the fake storage, as a sync at the instant `lastSyncedAt` would have. */
export function seedLinkedMosque(
  services,
  details,
  lastSyncedAt = services.clock.getNow(),
) {
  seedRecord(services, MOSQUE_CACHE_RECORD, { entry: { details, etag: null } });
  seedRecord(services, MOSQUE_LINK_RECORD, {
    mosqueId: details.id,
    lastSyncedAt: new Date(lastSyncedAt).toISOString(),
  });
}
