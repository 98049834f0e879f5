import {
  createCoordinatePlace,
  createDevicePlace,
} from '../../../src/location/createPlace';
import { getPlaceName } from '../../../src/location/place';

const CAIRO = { latitude: 30.06, longitude: 31.25 };

test('typed coordinates keep their value and take the name of the nearest city', () => {
  expect(createCoordinatePlace(CAIRO)).toEqual({
    ...CAIRO,
    placeName: 'Cairo',
    placeNameArabic: 'القاهرة',
    countryCode: 'EG',
    timezone: 'Africa/Cairo',
    followsDeviceTimezone: false,
  });
});

test('a city beside a zone border overrides the zone map', () => {
  const yuma = { latitude: 32.7253, longitude: -114.6244 };

  expect(createCoordinatePlace(yuma).timezone).toBe('America/Phoenix');
});

test('a position far from every city is named by its coordinates', () => {
  expect(
    createCoordinatePlace({ latitude: 0, longitude: 0 }).placeName,
  ).toMatch('0.00°N 0.00°E');
});

test('a position at sea gets a fixed offset', () => {
  expect(createCoordinatePlace({ latitude: 30, longitude: -45 }).timezone).toBe(
    'UTC-03:00',
  );
});

test("a device position follows the device's zone", () => {
  expect(createDevicePlace(CAIRO, 'Europe/Athens')).toMatchObject({
    timezone: 'Europe/Athens',
    followsDeviceTimezone: true,
  });
});

test("a device position takes the local zone when the device's is unknown", () => {
  expect(createDevicePlace(CAIRO, 'Africa/Unlisted').timezone).toBe(
    'Africa/Cairo',
  );
});

test.each([
  ['ar', 'القاهرة'],
  ['ur', 'القاهرة'],
  ['fr', 'Cairo'],
])('the place name in %s is %s', (language, expected) => {
  expect(getPlaceName(createCoordinatePlace(CAIRO), language)).toBe(expected);
});

test('a place without an Arabic name keeps its Latin one in Arabic', () => {
  expect(
    getPlaceName({ placeName: 'Ibadan', placeNameArabic: null }, 'ar'),
  ).toBe('Ibadan');
});
