import { sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import type { MosqueDetails } from '../../contract/mosque';
import {
  IQAMAH_FUTURE_DAY_COUNT,
  IQAMAH_PAST_DAY_COUNT,
} from '../../contract/mosqueRequests';
import type { Database } from '../database/openDatabase';
import type { Tables } from '../database/tables';

/** The one primary-key select of a revalidation. */
export function findMosqueRevision(database: Database, id: string) {
  return database
    .selectFrom('mosques')
    .select(['revision', 'timezone'])
    .where('id', '=', id)
    .executeTakeFirst();
}

function formatColumn(column: keyof Tables['iqamah_days'], format: string) {
  return sql<string>`to_char(${sql.ref(column)}, ${sql.lit(format)})`;
}

function selectIqamahDays(database: Database, id: string, localDate: string) {
  const addDays = (dayCount: number) =>
    sql<string>`${localDate}::date + ${dayCount}::integer`;
  return database
    .selectFrom('iqamah_days')
    .select([
      'mosque_id as mosqueId',
      formatColumn('date', 'YYYY-MM-DD').as('date'),
      jsonBuildObject({
        Fajr: formatColumn('fajr', 'HH24:MI'),
        Dhuhr: formatColumn('dhuhr', 'HH24:MI'),
        Asr: formatColumn('asr', 'HH24:MI'),
        Maghrib: formatColumn('maghrib', 'HH24:MI'),
        Isha: formatColumn('isha', 'HH24:MI'),
      }).as('times'),
    ])
    .where('mosque_id', '=', id)
    .where('date', '>=', addDays(-IQAMAH_PAST_DAY_COUNT))
    .where('date', '<=', addDays(IQAMAH_FUTURE_DAY_COUNT))
    .orderBy('iqamah_days.date');
}

/** Reads in one statement, so that a concurrent import is seen whole or not at all. */
export function findMosqueDetails(
  database: Database,
  id: string,
  localDate: string,
): Promise<MosqueDetails | undefined> {
  return database
    .selectFrom('mosques')
    .innerJoin('mosque_contents', 'mosque_id', 'id')
    .select([
      'id',
      'name',
      'city',
      'lat',
      'lng',
      'timezone',
      'live_stream_url as liveStreamUrl',
      'donate_url as donateUrl',
      'donation_options as donationOptions',
      jsonArrayFrom(selectIqamahDays(database, id, localDate)).as('iqamahDays'),
      'jumuah_sessions as jumuahSessions',
      'announcements',
      'recordings',
    ])
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function hasMosques(database: Database): Promise<boolean> {
  const mosque = await database
    .selectFrom('mosques')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  return mosque !== undefined;
}
