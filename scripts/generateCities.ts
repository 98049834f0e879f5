// Writes the city table, its name indexes and the country names to assets/data.
// The cities are from GeoNames (CC BY 4.0) and the country names from Unicode CLDR.
// cities/nameOverrides.json is model-written, and covers what GeoNames cannot tell:
// which alternate names are in common use, and which of several is the Arabic one.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { uniqBy } from 'lodash-es';
import moment from 'moment-timezone';
import { UNITS_PER_DEGREE, type CityTable } from '../src/location/cityTable';
import { buildNameIndex } from '../src/location/nameIndex';
import { toSearchWords } from '../src/location/searchText';
import { selectArabicName } from './cities/arabicNames';
import { buildCountryTable } from './cities/countryTable';
import nameOverrides from './cities/nameOverrides.json';
import { listAlternateKeys, listPrimaryKeys } from './cities/searchKeys';
import { loadSourceCities, type SourceCity } from './cities/sourceCities';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/data');

const regionAbbreviations: Partial<Record<string, string>> =
  nameOverrides.regionAbbreviations;

interface NamedCity extends SourceCity {
  arabicName: string;
  primaryKeys: string[];
  alternateKeys: string[];
}

/** Resolves each key, such as "GB London", to the most populous city with that name. */
function resolveOverrides<T>(
  cities: SourceCity[],
  overrides: Record<string, T>,
): Map<SourceCity, T> {
  return new Map(
    Object.entries(overrides).map(([key, value]) => {
      const match = cities.find(
        city => `${city.countryCode} ${city.name}` === key,
      );
      if (!match) {
        throw new Error(`nameOverrides.json key "${key}" matches no city.`);
      }
      return [match, value];
    }),
  );
}

function addNames(cities: SourceCity[]): NamedCity[] {
  const arabicNames = resolveOverrides(cities, nameOverrides.arabicNames);
  const commonNames = resolveOverrides(cities, nameOverrides.commonNames);
  return cities.map(city => {
    const arabicName = arabicNames.get(city) ?? selectArabicName(city) ?? '';
    const primaryKeys = listPrimaryKeys(city, [
      arabicName,
      ...(commonNames.get(city) ?? []),
    ]);
    const alternateKeys = listAlternateKeys(city, primaryKeys);
    return { ...city, arabicName, primaryKeys, alternateKeys };
  });
}

function getRegionKeywords(city: SourceCity): string {
  // An alphabetic GeoNames code is the postal abbreviation, as in the United States.
  const abbreviation =
    regionAbbreviations[`${city.countryCode} ${city.regionName}`] ??
    (/^[A-Z]+$/.test(city.regionCode) ? city.regionCode : '');
  return toSearchWords(`${abbreviation} ${city.regionName}`).join(' ');
}

function buildCityTable(cities: NamedCity[]): CityTable {
  const getAreaKey = (city: SourceCity) =>
    [city.countryCode, city.regionCode, city.timezone].join();
  const areas = uniqBy(cities, getAreaKey);
  const areaKeys = areas.map(getAreaKey);
  const toUnits = (degrees: number) => Math.round(degrees * UNITS_PER_DEGREE);
  return {
    names: cities.map(city => city.name),
    arabicNames: cities.map(city => city.arabicName),
    latitudes: cities.map(city => toUnits(city.latitude)),
    longitudes: cities.map(city => toUnits(city.longitude)),
    areaIndexes: cities.map(city => areaKeys.indexOf(getAreaKey(city))),
    areas: {
      countryCodes: areas.map(area => area.countryCode),
      regionNames: areas.map(area => area.regionName),
      regionKeywords: areas.map(getRegionKeywords),
      timezones: areas.map(area => area.timezone),
    },
  };
}

function writeJson(fileName: string, value: unknown) {
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, fileName),
    `${JSON.stringify(value)}\n`,
  );
}

function generateCities() {
  const cities = addNames(loadSourceCities());
  writeJson('cities.json', buildCityTable(cities));
  writeJson('cityNames.json', {
    primary: buildNameIndex(cities.map(city => city.primaryKeys)),
    alternate: buildNameIndex(cities.map(city => city.alternateKeys)),
  });
  writeJson(
    'countries.json',
    buildCountryTable([
      ...moment.tz.countries(),
      ...cities.map(city => city.countryCode),
    ]),
  );
  console.log(`Wrote ${cities.length} cities to ${OUTPUT_DIRECTORY}.`);
}

generateCities();
