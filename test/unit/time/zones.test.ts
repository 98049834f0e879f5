import {
  formatUtcOffset,
  getLocalDate,
  getUtcOffsetMinutes,
  getWallTime,
  isKnownTimezone,
  toInstant,
} from '../../../src/time/zones';

it('reads 12:00 in Casablanca at 2027-01-09T12:00Z, whatever tzdata the device has', () => {
  expect(
    getWallTime(Date.parse('2027-01-09T12:00Z'), 'Africa/Casablanca'),
  ).toEqual({ hour: 12, minute: 0 });
});

it('gives the local date across the date line', () => {
  expect(getLocalDate(Date.parse('2027-01-14T11:00Z'), 'Pacific/Apia')).toBe(
    '2027-01-15',
  );
});

it.each([-720, -210, 0, 345, 840])(
  'round-trips a fixed offset of %i minutes',
  offsetMinutes => {
    expect(getUtcOffsetMinutes(0, formatUtcOffset(offsetMinutes))).toBe(
      offsetMinutes,
    );
  },
);

it.each(['', 'Mars/Olympus', 'UTC+25:00', 'constructor'])(
  'does not know the timezone "%s"',
  timezone => {
    expect(isKnownTimezone(timezone)).toBe(false);
  },
);

describe('toInstant', () => {
  it.each([
    ['before the spring change', '2027-03-28', '00:30', '2027-03-28T00:30Z'],
    ['inside the spring gap', '2027-03-28', '01:30', '2027-03-28T01:30Z'],
    ['after the spring change', '2027-03-28', '05:30', '2027-03-28T04:30Z'],
    ['in the repeated autumn hour', '2027-10-31', '01:30', '2027-10-31T00:30Z'],
    ['after the autumn change', '2027-10-31', '06:00', '2027-10-31T06:00Z'],
  ])('converts a London time %s', (_description, date, wallTime, expected) => {
    expect(toInstant(date, wallTime, 'Europe/London')).toBe(
      Date.parse(expected),
    );
  });
});
