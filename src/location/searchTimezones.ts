import { memoize, range, sortBy, uniq } from 'lodash-es';
import { formatUtcOffset, listTimezones } from '../time/zones';
import { searchCities } from './searchCities';
import { matchesPrefixes, toSearchWords } from './searchText';

/** Every half hour, and the quarter-hour offsets of Nepal, Eucla and the Chatham Islands. */
const FIXED_OFFSET_MINUTES = [
  ...range(-12, 14.5, 0.5),
  5.75,
  8.75,
  12.75,
  13.75,
].map(hours => hours * 60);

const getZoneKeywords = memoize(toSearchWords);

/**
 * Finds IANA zones by their own name, then by a city in them, since few people know
 * that Houston is in America/Chicago. An empty `query` matches every zone.
 */
export function searchTimezones(query: string): string[] {
  if (query.trim() === '') {
    return listTimezones();
  }
  const words = toSearchWords(query);
  return uniq([
    ...listTimezones().filter(
      timezone =>
        words.length > 0 && matchesPrefixes(words, getZoneKeywords(timezone)),
    ),
    ...searchCities(query).map(city => city.timezone),
  ]);
}

/** A change of zone rules is usually an hour, so those nearest to `offsetMinutes` come first. */
export function listFixedOffsetTimezones(offsetMinutes: number): string[] {
  return sortBy(FIXED_OFFSET_MINUTES, minutes =>
    Math.abs(minutes - offsetMinutes),
  ).map(formatUtcOffset);
}
