import { computeDistanceKm } from '../../contract/distance';
import type { MosqueDetails, MosqueSummary } from '../../contract/mosque';
import {
  MAX_SEARCH_RESULT_COUNT,
  type MosqueSearch,
} from '../../contract/mosqueRequests';
import { createSearchKeys, createSearchTiers } from '../../contract/searchKeys';

/** Returns the index of the first tier of `query` that `mosque` matches, or -1. */
function findTierIndex(mosque: MosqueDetails, query: string): number {
  const keys = new Set(createSearchKeys(mosque));
  return createSearchTiers(query).findIndex(terms =>
    terms.every(term => term.some(key => keys.has(key))),
  );
}

export function searchMosquesInMemory(
  mosques: MosqueDetails[],
  { query, origin }: MosqueSearch,
): MosqueSummary[] {
  return mosques
    .map(mosque => ({
      mosque,
      tierIndex: query === null ? 0 : findTierIndex(mosque, query),
      distance: origin && computeDistanceKm(origin, mosque),
    }))
    .filter(({ tierIndex }) => tierIndex >= 0)
    .sort(
      (a, b) =>
        a.tierIndex - b.tierIndex ||
        (a.distance ?? 0) - (b.distance ?? 0) ||
        a.mosque.name.length - b.mosque.name.length ||
        (a.mosque.id < b.mosque.id ? -1 : 1),
    )
    .slice(0, MAX_SEARCH_RESULT_COUNT)
    .map(({ mosque: { id, name, city, lat, lng }, distance }) => ({
      id,
      name,
      city,
      lat,
      lng,
      distance,
    }));
}
