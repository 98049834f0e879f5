import { memoize, range, sortBy, uniq } from 'lodash-es';
import { formatUtcOffset, listTimezones } from '../time/zones';
import { searchCities } from './searchCities';
import { matchesPrefixes, toSearchWords } from './searchText';

/** The offsets in use that are not whole hours. */
const FRACTIONAL_OFFSET_HOURS = [
  -9.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 8.75, 9.5, 10.5, 12.75, 13.75,
];
const FIXED_OFFSET_MINUTES = [
  ...range(-12, 15),
  ...FRACTIONAL_OFFSET_HOURS,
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
