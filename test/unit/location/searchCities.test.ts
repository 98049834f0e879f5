import fc from 'fast-check';
import cities from '../../../assets/data/cities.json';
import { getCity } from '../../../src/location/cities';
import {
  MAX_QUERY_LENGTH,
  searchCities,
} from '../../../src/location/searchCities';

const listResults = query =>
  searchCities(query).map(city => `${city.name} ${city.countryCode}`);

test('ranks the cities of one name by population', () => {
  expect(searchCities('birmingham').map(city => city.regionName)).toEqual([
    'England',
    'Alabama',
    'Michigan',
  ]);
});

describe.each([
  ['a prefix', { birm: 'Birmingham GB', 'kuala l': 'Kuala Lumpur MY' }],
  ['any case', { LAHORE: 'Lahore PK', İSTANBUL: 'Istanbul TR' }],
  [
    'a name without its accents',
    {
      'sao paulo': 'São Paulo BR',
      tromso: 'Tromsø NO',
      diyarbakir: 'Diyarbakır TR',
      lodz: 'Łódź PL',
    },
  ],
  [
    'any spacing',
    {
      ' abu-dhabi ': 'Abu Dhabi AE',
      abudhabi: 'Abu Dhabi AE',
      'stoke on trent': 'Stoke-on-Trent GB',
    },
  ],
  [
    'an abbreviation',
    { 'saint louis': 'St. Louis US', 'ft worth': 'Fort Worth US' },
  ],
  ['a name without its article', { hague: 'The Hague NL', قاهرة: 'Cairo EG' }],
  [
    'an alternate name',
    {
      Makkah: 'Makkah SA',
      Mecca: 'Makkah SA',
      Bombay: 'Mumbai IN',
      München: 'Munich DE',
      Muenchen: 'Munich DE',
      Jiddah: 'Jeddah SA',
      Roma: 'Rome IT',
    },
  ],
  [
    'an Arabic spelling variant',
    {
      مكة: 'Makkah SA',
      مكه: 'Makkah SA',
      مَكَّة: 'Makkah SA',
      مکہ: 'Makkah SA',
      الاسكندريه: 'Alexandria EG',
      دبى: 'Dubai AE',
      'ابو ظبي': 'Abu Dhabi AE',
      لاہور: 'Lahore PK',
    },
  ],
  [
    'a country',
    {
      'birmingham uk': 'Birmingham GB',
      'birmingham usa': 'Birmingham US',
      'hyderabad pak': 'Hyderabad PK',
      'tripoli, liban': 'Tripoli LB',
      'طرابلس، لبنان': 'Tripoli LB',
    },
  ],
])('finds a city by %s', (_, expectedByQuery) => {
  test.each(Object.entries(expectedByQuery))('%s', (query, expected) => {
    expect(listResults(query)[0]).toBe(expected);
  });
});

test.each([
  ['portland, or', 'Oregon'],
  ['portland me', 'Maine'],
  ['newark de', 'Delaware'],
  ['London, ON', 'Ontario'],
  ['Washington, D.C.', 'District of Columbia'],
  ['birmingham, michigan, united states', 'Michigan'],
])('"%s" selects the region %s', (query, regionName) => {
  expect(searchCities(query).map(city => city.regionName)).toEqual([
    regionName,
  ]);
});

test('ignores an unknown region after a comma', () => {
  expect(listResults('Luton, Bedfordshire')).toEqual(['Luton GB']);
});

test('ranks every real name above a larger city that has it as an alternate', () => {
  const names = searchCities('victoria').map(city => city.name);

  expect(names.indexOf('Hong Kong')).toBeGreaterThan(
    names.lastIndexOf('Victoria'),
  );
});

test('ranks an exact name above a somewhat larger prefix match', () => {
  expect(listResults('bath').slice(0, 2)).toEqual(['Bath GB', 'Bathinda IN']);
});

test('ranks a much larger prefix match above an exact name', () => {
  expect(listResults('duba').slice(0, 2)).toEqual(['Dubai AE', 'Duba SA']);
});

test.each(['', '   ', ',', ';:', 'zzzz', '.*', '🕌'])(
  'finds nothing for "%s"',
  query => {
    expect(searchCities(query)).toEqual([]);
  },
);

test('refuses a query over the length limit', () => {
  expect(searchCities('london'.padEnd(MAX_QUERY_LENGTH + 1))).toEqual([]);
});

test('returns at most twenty distinct cities for any text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), query => {
      const indexes = searchCities(query).map(city => city.index);
      return indexes.length <= 20 && new Set(indexes).size === indexes.length;
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('finds every city by its name, region and country', () => {
  const unreachableNames = cities.names.filter((_, index) => {
    const { name, regionName, countryCode } = getCity(index);
    const query = `${name}, ${regionName ?? ''} ${countryCode}`;
    return !searchCities(query).some(city => city.index === index);
  });

  expect(unreachableNames).toEqual([]);
});
