import { embedLeftToRight } from './textDirection';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Degrees; north and east are positive. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

function getHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** The great-circle distance. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    getHaversine(to.latitude - from.latitude) +
    getHaversine(to.longitude - from.longitude) *
      Math.cos(from.latitude * RADIANS_PER_DEGREE) *
      Math.cos(to.latitude * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** "52.48°N 1.90°W". */
export function formatCoordinates(
  { latitude, longitude }: Coordinates,
  fractionDigits: number,
): string {
  const formatDegrees = (degrees: number) =>
    `${Math.abs(degrees).toFixed(fractionDigits)}°`;
  return embedLeftToRight(
    `${formatDegrees(latitude)}${latitude < 0 ? 'S' : 'N'} ${formatDegrees(longitude)}${longitude < 0 ? 'W' : 'E'}`,
  );
}
