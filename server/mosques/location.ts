import { sql } from 'kysely';
import { toUnitVector } from '../../contract/distance';
import type { Coordinates } from '../../contract/mosqueRequests';

/** Returns the SQL value of `mosques.location` for `coordinates`. */
export function toLocation(coordinates: Coordinates) {
  const { x, y, z } = toUnitVector(coordinates);
  return sql<string>`cube(${[x, y, z]}::float8[])`;
}
