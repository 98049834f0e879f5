import type { MosqueDetails, MosqueSummary } from '../../contract/mosque';
import {
  MAX_SEARCH_RESULT_COUNT,
  type Coordinates,
  type MosqueSearch,
} from '../../contract/mosqueRequests';
import { createSearchKeys, createSearchTiers } from '../../contract/searchKeys';

/** The radius that PostgreSQL's earthdistance uses. */
const EARTH_RADIUS_KM = 6378.168;
const RADIANS_PER_DEGREE = Math.PI / 180;

function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const distance = 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
  return Number(distance.toFixed(2));
}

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
