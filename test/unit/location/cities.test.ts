import fc from 'fast-check';
import { min } from 'lodash-es';
import cities from '../../../assets/data/cities.json';
import { findNearestCity, getCity } from '../../../src/location/cities';
import { getDistanceKm } from '../../../src/location/coordinates';
import { getCountryName } from '../../../src/location/countries';
import { searchCities } from '../../../src/location/searchCities';
import { LANGUAGE_CODES } from '../../../src/settings/settings';
import { isKnownTimezone } from '../../../src/time/zones';

const allCities = cities.names.map((_, index) => getCity(index));

test('a city has its position, region, country and zone', () => {
  expect(searchCities('birmingham')[0]).toMatchObject({
    latitude: 52.4814,
    longitude: -1.8998,
    regionName: 'England',
    countryCode: 'GB',
    timezone: 'Europe/London',
  });
});

test('the bundled zone rules know the zone of every city', () => {
  expect(allCities.filter(city => !isKnownTimezone(city.timezone))).toEqual([]);
});

test('a zone that is newer than the city records replaces theirs', () => {
  expect(searchCities('coyhaique')[0].timezone).toBe('America/Coyhaique');
});

test('a reassigned region code does not give a city the wrong region', () => {
  expect(searchCities('hanoi')[0].regionName).toBe('Hanoi');
});

test.each([
  ['Cairo', 'القاهرة'],
  ['Jeddah', 'جدة'],
  ['Damascus', 'دمشق'],
  ['Oran', 'وهران'],
  ['Faisalabad', 'فیصل آباد'],
])('the Arabic-script name of %s is %s', (query, expected) => {
  expect(searchCities(query)[0].arabicName).toBe(expected);
});

test('a city with conflicting Arabic-script names gets none', () => {
  expect(searchCities('ibadan')[0].arabicName).toBeNull();
});

test.each(LANGUAGE_CODES)('every country has a name in %s', language => {
  expect(
    cities.areas.countryCodes.filter(
      code => getCountryName(code, language) === code,
    ),
  ).toEqual([]);
});

test('London is 344 km from Paris', () => {
  expect(
    getDistanceKm(
      { latitude: 51.5074, longitude: -0.1278 },
      { latitude: 48.8566, longitude: 2.3522 },
    ),
  ).toBeCloseTo(344, 0);
});

test('the nearest city can be across the date line', () => {
  const { city } = findNearestCity({ latitude: -16.5, longitude: -179.9 });

  expect(city.name).toBe('Labasa');
});

test('the nearest city equals that of an exhaustive comparison', () => {
  const positions = fc.record({
    latitude: fc.integer({ min: -900, max: 900 }).map(value => value / 10),
    longitude: fc.integer({ min: -1800, max: 1800 }).map(value => value / 10),
  });
  fc.assert(
    fc.property(positions, position => {
      expect(findNearestCity(position).distanceKm).toBe(
        min(allCities.map(city => getDistanceKm(position, city))),
      );
    }),
    { seed: 1, numRuns: 20 },
  );
});
