import { sortBy, union } from 'lodash-es';
import nameIndexes from '../../assets/data/cityNames.json';
import { getAreaKeywords, getCity, type City } from './cities';
import { findByKey, findByPrefix } from './nameIndex';
import { matchesPrefixes, toSearchWords } from './searchText';

export const MAX_QUERY_LENGTH = 100;
const RESULT_LIMIT = 20;
/** How many prefix matches a qualifier filters. It also filters every exact match. */
const CANDIDATE_LIMIT = 100;
/** "bath" puts Bath before the larger Bathinda, but "duba" keeps Dubai before Duba. */
const EXACT_MATCH_WEIGHT = 10;
const COMMA_SUFFIX = /[,،].*/;

/** Returns city indexes, best match first. */
type NameLookup = (key: string) => number[];

function findByPrimaryName(key: string): number[] {
  const exactMatches = findByKey(nameIndexes.primary, key);
  const prefixMatches = findByPrefix(nameIndexes.primary, key, CANDIDATE_LIMIT);
  return sortBy(union(exactMatches, prefixMatches), index =>
    exactMatches.includes(index) ? index / EXACT_MATCH_WEIGHT : index,
  );
}

function findByAlternateName(key: string): number[] {
  return findByKey(nameIndexes.alternate, key);
}

function findByAlternatePrefix(key: string): number[] {
  return findByPrefix(nameIndexes.alternate, key, CANDIDATE_LIMIT);
}

/** Whole words take precedence, so that "ca" selects California and not Carolina. */
function filterByArea(cityIndexes: number[], qualifiers: string[]): number[] {
  if (qualifiers.length === 0) {
    return cityIndexes;
  }
  const prefixMatches = cityIndexes.filter(index =>
    matchesPrefixes(qualifiers, getAreaKeywords(index)),
  );
  const wordMatches = prefixMatches.filter(index =>
    qualifiers.every(word => getAreaKeywords(index).includes(word)),
  );
  return wordMatches.length > 0 ? wordMatches : prefixMatches;
}

/**
 * Reads `query` as a name followed by words of its region or country. The name is the
 * longest run of words before any comma that has a match.
 */
function findMatches(query: string, findByName: NameLookup): number[] {
  const words = toSearchWords(query);
  const nameWords = toSearchWords(query.replace(COMMA_SUFFIX, ''));
  for (let count = nameWords.length; count > 0; count--) {
    const matches = filterByArea(
      findByName(words.slice(0, count).join('')),
      words.slice(count),
    );
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

/**
 * GeoNames' alternates include historic and foreign names. Beside primary matches, an
 * alternate is listed last, and only if it is exact and belongs to a larger city.
 */
function rankMatches(query: string): number[] {
  const primaryMatches = findMatches(query, findByPrimaryName);
  const alternateMatches = findMatches(query, findByAlternateName);
  const [bestIndex] = primaryMatches;
  if (bestIndex === undefined) {
    return union(alternateMatches, findMatches(query, findByAlternatePrefix));
  }
  return union(
    primaryMatches,
    alternateMatches.filter(index => index < bestIndex),
  );
}

/**
 * Finds cities by the start of their name, ranked by population. Text after a comma is
 * ignored when it matches no region or country, as in "Luton, Bedfordshire".
 */
export function searchCities(query: string): City[] {
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const matches = rankMatches(query);
  if (matches.length === 0 && COMMA_SUFFIX.test(query)) {
    return searchCities(query.replace(COMMA_SUFFIX, ''));
  }
  return matches.slice(0, RESULT_LIMIT).map(getCity);
}
