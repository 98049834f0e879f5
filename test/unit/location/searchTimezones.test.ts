import {
  listFixedOffsetTimezones,
  searchTimezones,
} from '../../../src/location/searchTimezones';
import {
  formatUtcOffset,
  getUtcOffsetMinutes,
  isKnownTimezone,
  listTimezones,
} from '../../../src/time/zones';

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

test('the fixed offsets start with those nearest to the current one', () => {
  expect(listFixedOffsetTimezones(330).slice(0, 4)).toEqual([
    'UTC+05:30',
    'UTC+05:45',
    'UTC+05:00',
    'UTC+06:00',
  ]);
});

test('the fixed offsets include the offset of every zone', () => {
  const zoneOffsets = listTimezones().map(timezone =>
    formatUtcOffset(getUtcOffsetMinutes(NOW, timezone)),
  );

  expect(listFixedOffsetTimezones(0)).toEqual(
    expect.arrayContaining(zoneOffsets),
  );
});

test('every fixed offset is a valid setting', () => {
  expect(listFixedOffsetTimezones(0).every(isKnownTimezone)).toBe(true);
});
