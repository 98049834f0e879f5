// This module evaluates the city list. Metro defers that until one of its exports is
// used, so use them only inside functions that the Clock does not call.
import generatedCities from '../../assets/data/cities.json';
import { UNITS_PER_DEGREE, type CityTable } from './cityTable';
import {
  getDistanceKm,
  KM_PER_LATITUDE_DEGREE,
  type Coordinates,
} from './coordinates';
import { getCountryKeywords } from './countries';

const cities: CityTable = generatedCities;

export interface City extends Coordinates {
  /** The rank by population, from 0. */
  index: number;
  name: string;
  arabicName: string | null;
  regionName: string | null;
  countryCode: string;
  timezone: string;
}

export interface NearestCity {
  city: City;
  distanceKm: number;
}

function getCell<T>(column: T[], rowIndex: number): T {
  const value = column[rowIndex];
  if (value === undefined) {
    throw new RangeError(`rowIndex ${rowIndex} is outside the city table.`);
  }
  return value;
}

export function getCity(index: number): City {
  const areaIndex = getCell(cities.areaIndexes, index);
  return {
    index,
    name: getCell(cities.names, index),
    arabicName: getCell(cities.arabicNames, index) || null,
    latitude: getCell(cities.latitudes, index) / UNITS_PER_DEGREE,
    longitude: getCell(cities.longitudes, index) / UNITS_PER_DEGREE,
    regionName: getCell(cities.areas.regionNames, areaIndex) || null,
    countryCode: getCell(cities.areas.countryCodes, areaIndex),
    timezone: getCell(cities.areas.timezones, areaIndex),
  };
}

/** The search words that name the region or the country of the city at `index`. */
export function getAreaKeywords(index: number): string[] {
  const areaIndex = getCell(cities.areaIndexes, index);
  return getCell(cities.areas.regionKeywords, areaIndex)
    .split(' ')
    .concat(getCountryKeywords(getCell(cities.areas.countryCodes, areaIndex)));
}

export function findNearestCity(position: Coordinates): NearestCity {
  let nearest = { index: 0, distanceKm: Infinity };
  cities.latitudes.forEach((latitudeUnits, index) => {
    const latitude = latitudeUnits / UNITS_PER_DEGREE;
    // The difference in latitude excludes most cities without trigonometry.
    const lowerBoundKm =
      Math.abs(latitude - position.latitude) * KM_PER_LATITUDE_DEGREE;
    if (lowerBoundKm >= nearest.distanceKm) {
      return;
    }
    const longitude = getCell(cities.longitudes, index) / UNITS_PER_DEGREE;
    const distanceKm = getDistanceKm(position, { latitude, longitude });
    if (distanceKm < nearest.distanceKm) {
      nearest = { index, distanceKm };
    }
  });
  return { city: getCity(nearest.index), distanceKm: nearest.distanceKm };
}

/** Returns the `limit` most populous cities in `timezone`. */
export function listLargestCities(timezone: string, limit: number): City[] {
  const largestCities: City[] = [];
  cities.areaIndexes.forEach((areaIndex, index) => {
    if (
      largestCities.length < limit &&
      cities.areas.timezones[areaIndex] === timezone
    ) {
      largestCities.push(getCity(index));
    }
  });
  return largestCities;
}
