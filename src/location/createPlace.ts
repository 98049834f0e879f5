import lookUpTimezone from '@photostructure/tz-lookup';
import {
  formatUtcOffset,
  getUtcOffsetMinutes,
  isKnownTimezone,
} from '../time/zones';
import { findNearestCity, type City, type NearestCity } from './cities';
import { formatCoordinates, type Coordinates } from './coordinates';
import type { Place } from './place';

/** A position farther than this from every city is named by its coordinates. */
const CITY_NAME_RADIUS_KM = 50;
/** Within this distance a city's zone is more reliable than the coarse zone map. */
const CITY_ZONE_RADIUS_KM = 10;

export function createCityPlace(city: City): Place {
  return {
    latitude: city.latitude,
    longitude: city.longitude,
    placeName: city.name,
    placeNameArabic: city.arabicName,
    countryCode: city.countryCode,
    timezone: city.timezone,
    followsDeviceTimezone: false,
  };
}

function suggestTimezone(position: Coordinates, nearest: NearestCity): string {
  const timezone = lookUpTimezone(position.latitude, position.longitude);
  if (nearest.distanceKm <= CITY_ZONE_RADIUS_KM || !isKnownTimezone(timezone)) {
    return nearest.city.timezone;
  }
  // The nautical zones have inverted signs in their names: Etc/GMT+5 is UTC-05:00.
  return timezone.startsWith('Etc/')
    ? formatUtcOffset(getUtcOffsetMinutes(0, timezone))
    : timezone;
}

/** Keeps the exact position, and takes its name and country from the nearest city. */
export function createCoordinatePlace(position: Coordinates): Place {
  const { latitude, longitude } = position;
  const nearest = findNearestCity(position);
  return {
    ...createCityPlace(nearest.city),
    ...(nearest.distanceKm > CITY_NAME_RADIUS_KM && {
      placeName: formatCoordinates(position, 2),
      placeNameArabic: null,
    }),
    latitude,
    longitude,
    timezone: suggestTimezone(position, nearest),
  };
}

export function createDevicePlace(
  position: Coordinates,
  deviceTimezone: string,
): Place {
  const place = createCoordinatePlace(position);
  return {
    ...place,
    timezone: isKnownTimezone(deviceTimezone) ? deviceTimezone : place.timezone,
    followsDeviceTimezone: true,
  };
}
