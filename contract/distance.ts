import type { Coordinates } from './mosqueRequests';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A point on the unit sphere, which has no seam at the date line or the poles. */
export function toUnitVector({ lat, lng }: Coordinates) {
  const latitude = lat * RADIANS_PER_DEGREE;
  const longitude = lng * RADIANS_PER_DEGREE;
  return {
    x: Math.cos(latitude) * Math.cos(longitude),
    y: Math.cos(latitude) * Math.sin(longitude),
    z: Math.sin(latitude),
  };
}

/** The `distance` of a search result: great-circle kilometres, to two decimals. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const a = toUnitVector(from);
  const b = toUnitVector(to);
  const chord = Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
  const angle = 2 * Math.asin(Math.min(1, chord / 2));
  return Number((angle * EARTH_RADIUS_KM).toFixed(2));
}
