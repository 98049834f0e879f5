import {
  listFixedOffsetTimezones,
  searchTimezones,
} from '../../../src/location/searchTimezones';
import { isKnownTimezone, listTimezones } from '../../../src/time/zones';

const NOW = Date.parse('2027-01-15T12:00:00Z');

test.each([
  ['new york', 'America/New_York'],
  ['Europe/Lon', 'Europe/London'],
  ['houston', 'America/Chicago'],
  ['جدة', 'Asia/Riyadh'],
])('"%s" finds %s first', (query, expected) => {
  expect(searchTimezones(query)[0]).toBe(expected);
});

test('an empty query lists every zone', () => {
  expect(searchTimezones(' ')).toEqual(listTimezones());
});

test.each(['zzzz', '???'])('"%s" finds no zone', query => {
  expect(searchTimezones(query)).toEqual([]);
});

test('the fixed offsets include quarter hours and summer-only offsets', () => {
  expect(listFixedOffsetTimezones(NOW)).toEqual(
    expect.arrayContaining(['UTC-02:30', 'UTC+00:00', 'UTC+05:45']),
  );
});

test('every fixed offset is a valid setting', () => {
  expect(listFixedOffsetTimezones(NOW).every(isKnownTimezone)).toBe(true);
});
