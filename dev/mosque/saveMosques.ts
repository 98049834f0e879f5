import type { MosqueDetails } from '../../contract/mosque';
import type { Database } from '../../server/database/openDatabase';
import { saveMosque, saveTimetable } from '../../server/mosques/writeMosque';

/** Bypasses the import's validation, since the samples' audio has http URLs. */
export async function saveMosques(
  database: Database,
  mosques: MosqueDetails[],
): Promise<void> {
  for (const mosque of mosques) {
    await saveMosque(database, mosque);
    await saveTimetable(database, mosque.id, mosque.iqamahDays);
  }
}
