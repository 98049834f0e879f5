import { memoize, sortBy, uniq } from 'lodash-es';
import { DAY_MS } from '../time/durations';
import {
  formatUtcOffset,
  getUtcOffsetMinutes,
  listTimezones,
} from '../time/zones';
import { searchCities } from './searchCities';
import { matchesPrefixes, toSearchWords } from './searchText';

const HALF_YEAR_MS = 183 * DAY_MS;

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

/** Each offset that a zone uses in either season around `now`, from west to east. */
export function listFixedOffsetTimezones(now: number): string[] {
  const offsets = listTimezones().flatMap(timezone => [
    getUtcOffsetMinutes(now, timezone),
    getUtcOffsetMinutes(now + HALF_YEAR_MS, timezone),
  ]);
  return sortBy(uniq(offsets)).map(formatUtcOffset);
}
