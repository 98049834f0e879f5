import { sql, type SqlBool } from 'kysely';
import uniqBy from 'lodash-es/uniqBy';
import { computeDistanceKm } from '../../contract/distance';
import type { MosqueSummary } from '../../contract/mosque';
import {
  MAX_SEARCH_RESULT_COUNT,
  type Coordinates,
  type MosqueSearch,
} from '../../contract/mosqueRequests';
import { createSearchTiers, type SearchTerm } from '../../contract/searchKeys';
import type { Database } from '../database/openDatabase';
import { toLocation } from './location';

/** Bounds the work for a query such as "masjid", which matches half of all mosques. */
export const MAX_CANDIDATE_COUNT = 1000;

const RESULT_COLUMNS = ['id', 'name', 'city', 'lat', 'lng'] as const;

type SearchResult = Omit<MosqueSummary, 'distance'>;

function buildMatchCondition(terms: SearchTerm[]) {
  const conditions = terms.map(keys => sql`search_keys && ${keys}::text[]`);
  return sql<SqlBool>`${sql.join(conditions, sql` and `)}`;
}

function buildDistance(origin: Coordinates) {
  return sql<number>`location <-> ${toLocation(origin)}`;
}

function selectNearest(database: Database, origin: Coordinates, limit: number) {
  return database
    .selectFrom('mosques')
    .select(RESULT_COLUMNS)
    .orderBy(buildDistance(origin))
    .limit(limit);
}

/** The matches among the mosques nearest to `origin`. */
function selectNearbyMatches(
  database: Database,
  terms: SearchTerm[],
  origin: Coordinates,
) {
  const nearest = selectNearest(database, origin, MAX_CANDIDATE_COUNT);
  return database
    .selectFrom(nearest.select(['location', 'search_keys']).as('nearest'))
    .select([...RESULT_COLUMNS, 'location'])
    .where(buildMatchCondition(terms))
    .orderBy(buildDistance(origin))
    .limit(MAX_SEARCH_RESULT_COUNT);
}

/**
 * Ranks the first `MAX_CANDIDATE_COUNT` matches of the index. With an `origin`, the
 * matches near it are candidates too, so that the limit cannot cut them off.
 */
function findMatches(
  database: Database,
  terms: SearchTerm[],
  origin: Coordinates | null,
): Promise<SearchResult[]> {
  // Materialized, because under a limit the planner expects early hits from a table scan.
  const withMatches = database.with(
    cte => cte('matches').materialized(),
    query =>
      query
        .selectFrom('mosques')
        .select([...RESULT_COLUMNS, 'location'])
        .where(buildMatchCondition(terms)),
  );
  const firstMatches = sql`(select * from matches limit ${MAX_CANDIDATE_COUNT})`;
  const candidates = origin
    ? sql<SearchResult>`(${firstMatches} union ${selectNearbyMatches(database, terms, origin)})`
    : sql<SearchResult>`${firstMatches}`;
  const results = withMatches
    .selectFrom(candidates.as('candidates'))
    .select(RESULT_COLUMNS);
  return (origin ? results.orderBy(buildDistance(origin)) : results)
    .orderBy(sql`length(name)`)
    .orderBy('id')
    .limit(MAX_SEARCH_RESULT_COUNT)
    .execute();
}

async function findResults(
  database: Database,
  { query, origin }: MosqueSearch,
): Promise<SearchResult[]> {
  if (query === null) {
    return origin
      ? selectNearest(database, origin, MAX_SEARCH_RESULT_COUNT).execute()
      : [];
  }
  let results: SearchResult[] = [];
  for (const terms of createSearchTiers(query)) {
    const matches = await findMatches(database, terms, origin);
    results = uniqBy([...results, ...matches], 'id');
    if (results.length >= MAX_SEARCH_RESULT_COUNT) {
      break;
    }
  }
  return results.slice(0, MAX_SEARCH_RESULT_COUNT);
}

export async function searchMosques(
  database: Database,
  search: MosqueSearch,
): Promise<MosqueSummary[]> {
  const { origin } = search;
  const results = await findResults(database, search);
  return results.map(mosque => ({
    ...mosque,
    distance: origin && computeDistanceKm(origin, mosque),
  }));
}
