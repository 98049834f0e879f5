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
export const MAX_CANDIDATE_COUNT = 500;
/** Lower, because a row costs more from the location index than from the key index. */
const NEARBY_CANDIDATE_COUNT = 150;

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
    .select([...RESULT_COLUMNS, buildDistance(origin).as('chord')])
    .orderBy('chord')
    .limit(limit);
}

function findNearbyMatches(
  database: Database,
  terms: SearchTerm[],
  origin: Coordinates,
) {
  const nearest = selectNearest(database, origin, NEARBY_CANDIDATE_COUNT);
  return database
    .selectFrom(nearest.select('search_keys').as('nearest'))
    .select(RESULT_COLUMNS)
    .where(buildMatchCondition(terms))
    .orderBy('chord')
    .limit(MAX_SEARCH_RESULT_COUNT)
    .execute();
}

/** Ranks the first `MAX_CANDIDATE_COUNT` matches by distance, then by the shorter name. */
function findIndexMatches(
  database: Database,
  terms: SearchTerm[],
  origin: Coordinates | null,
) {
  const candidates = database
    .selectFrom('mosques')
    .select([...RESULT_COLUMNS, 'location'])
    .where(buildMatchCondition(terms))
    .limit(MAX_CANDIDATE_COUNT);
  const matches = database
    .selectFrom(candidates.as('candidates'))
    .select([
      ...RESULT_COLUMNS,
      sql<number>`count(*) over ()::integer`.as('candidateCount'),
    ]);
  return (origin ? matches.orderBy(buildDistance(origin)) : matches)
    .orderBy(sql`length(name)`)
    .orderBy('id')
    .limit(MAX_SEARCH_RESULT_COUNT)
    .execute();
}

async function findMatches(
  database: Database,
  terms: SearchTerm[],
  origin: Coordinates | null,
): Promise<SearchResult[]> {
  const matches = await findIndexMatches(database, terms, origin);
  // Truncated candidates can lack the very matches that are nearest.
  const isTruncated = matches[0]?.candidateCount === MAX_CANDIDATE_COUNT;
  return origin && isTruncated
    ? [...(await findNearbyMatches(database, terms, origin)), ...matches]
    : matches;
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
  return results.map(({ id, name, city, lat, lng }) => ({
    id,
    name,
    city,
    lat,
    lng,
    distance: origin && computeDistanceKm(origin, { lat, lng }),
  }));
}
