import { randomUUID } from 'node:crypto';
import chunk from 'lodash-es/chunk';
import type { IqamahDay, MosqueDetails } from '../../contract/mosque';
import { createSearchKeys } from '../../contract/searchKeys';
import type { Database } from '../database/openDatabase';
import { InputError } from '../inputError';
import { toLocation } from './location';

export type MosqueProfile = Omit<MosqueDetails, 'iqamahDays'>;
export type TimetableDay = Omit<IqamahDay, 'mosqueId'>;

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

export function toMosqueRow(mosque: MosqueProfile) {
  const { id, name, city, lat, lng, timezone } = mosque;
  return {
    id,
    name,
    city,
    lat,
    lng,
    timezone,
    revision: randomUUID(),
    location: toLocation(mosque),
    search_keys: createSearchKeys(mosque),
  };
}

export function toContentsRow(mosque: MosqueProfile) {
  return {
    mosque_id: mosque.id,
    live_stream_url: mosque.liveStreamUrl,
    donate_url: mosque.donateUrl,
    donation_options: JSON.stringify(mosque.donationOptions),
    jumuah_sessions: JSON.stringify(mosque.jumuahSessions),
    announcements: JSON.stringify(mosque.announcements),
    recordings: JSON.stringify(mosque.recordings),
  };
}

function createUnknownMosqueError(id: string): InputError {
  return new InputError(`No mosque has the id "${id}".`);
}

/** Creates or replaces a mosque. Its iqamah days stay. */
export async function saveMosque(
  database: Database,
  mosque: MosqueProfile,
): Promise<void> {
  const mosqueRow = toMosqueRow(mosque);
  const contentsRow = toContentsRow(mosque);
  await database.transaction().execute(async transaction => {
    await transaction
      .insertInto('mosques')
      .values(mosqueRow)
      .onConflict(conflict => conflict.column('id').doUpdateSet(mosqueRow))
      .execute();
    await transaction
      .insertInto('mosque_contents')
      .values(contentsRow)
      .onConflict(conflict =>
        conflict.column('mosque_id').doUpdateSet(contentsRow),
      )
      .execute();
  });
}

function upsertIqamahDays(
  database: Database,
  id: string,
  days: TimetableDay[],
) {
  return database
    .insertInto('iqamah_days')
    .values(
      days.map(({ date, times }) => ({
        mosque_id: id,
        date,
        fajr: times.Fajr,
        dhuhr: times.Dhuhr,
        asr: times.Asr,
        maghrib: times.Maghrib,
        isha: times.Isha,
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['mosque_id', 'date']).doUpdateSet(({ ref }) => ({
        fajr: ref('excluded.fajr'),
        dhuhr: ref('excluded.dhuhr'),
        asr: ref('excluded.asr'),
        maghrib: ref('excluded.maghrib'),
        isha: ref('excluded.isha'),
      })),
    )
    .execute();
}

/** Creates or replaces all of `days` or none. The mosque's other dates stay. */
export async function saveTimetable(
  database: Database,
  id: string,
  days: TimetableDay[],
): Promise<void> {
  await database.transaction().execute(async transaction => {
    await transaction
      .updateTable('mosques')
      .set({ revision: randomUUID() })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(() => createUnknownMosqueError(id));
    for (const batch of chunk(days, INSERT_BATCH_SIZE)) {
      await upsertIqamahDays(transaction, id, batch);
    }
  });
}

/** Deletes a mosque with its contents and iqamah days, and returns its name. */
export async function deleteMosque(
  database: Database,
  id: string,
): Promise<string> {
  const { name } = await database
    .deleteFrom('mosques')
    .where('id', '=', id)
    .returning('name')
    .executeTakeFirstOrThrow(() => createUnknownMosqueError(id));
  return name;
}
