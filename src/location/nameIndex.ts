/**
 * Maps the first letter of a key to a string of entries, ";key:cityIndex", most
 * populous city first. A lookup is a native `indexOf` that stops at its limit, and
 * nothing is parsed or sorted when the index loads.
 */
export type NameIndex = Partial<Record<string, string>>;

const RADIX = 36;
/** Three base-36 digits address 46,656 cities. */
const CITY_INDEX_WIDTH = 3;

/** `keysByCity` holds each city's search keys, in the order of the city table. */
export function buildNameIndex(keysByCity: string[][]): NameIndex {
  if (keysByCity.length > RADIX ** CITY_INDEX_WIDTH) {
    throw new RangeError(
      `CITY_INDEX_WIDTH ${CITY_INDEX_WIDTH} cannot address ${keysByCity.length} cities.`,
    );
  }
  const nameIndex: NameIndex = {};
  keysByCity.forEach((keys, cityIndex) => {
    const digits = cityIndex.toString(RADIX).padStart(CITY_INDEX_WIDTH, '0');
    for (const key of keys) {
      const initial = key.charAt(0);
      nameIndex[initial] = `${nameIndex[initial] ?? ''};${key}:${digits}`;
    }
  });
  return nameIndex;
}

/** Returns the indexes of up to `limit` cities with a key that starts with `prefix`. */
export function findByPrefix(
  nameIndex: NameIndex,
  prefix: string,
  limit: number,
): number[] {
  const entries = nameIndex[prefix.charAt(0)] ?? '';
  const pattern = `;${prefix}`;
  const cityIndexes = new Set<number>();
  let offset = entries.indexOf(pattern);
  while (offset >= 0 && cityIndexes.size < limit) {
    const start = entries.indexOf(':', offset) + 1;
    const end = start + CITY_INDEX_WIDTH;
    cityIndexes.add(parseInt(entries.slice(start, end), RADIX));
    offset = entries.indexOf(pattern, end);
  }
  return [...cityIndexes];
}

/** Returns the index of every city that has exactly `key`. */
export function findByKey(nameIndex: NameIndex, key: string): number[] {
  return findByPrefix(nameIndex, `${key}:`, Infinity);
}
