import fc from 'fast-check';
import { range } from 'lodash-es';
import {
  getMonthKey,
  getMonthLength,
  toGregorianDate,
  toHijriDate,
} from '../../../src/hijri/hijriCalendar';
import { HIJRI_OFFSET_RANGE } from '../../../src/settings/settings';
import {
  addDays,
  fromEpochDay,
  toEpochDay,
} from '../../../src/time/calendarDates';

fc.configureGlobal({ seed: 1448, numRuns: 300 });

const FIRST_DATE = '1999-04-17';
const LAST_DATE = '2097-04-13';

const createSettings = (hijriMonthLengths = {}, hijriOffset = 0) => ({
  hijriMonthLengths,
  hijriOffset,
});
const TABLE_SETTINGS = createSettings();

/** Returns the first dates of `months` in 1448 AH. */
function listMonthStarts(months, settings) {
  return months.map(hijriMonth =>
    toGregorianDate({ hijriYear: 1448, hijriMonth, hijriDay: 1 }, settings),
  );
}

describe('the table', () => {
  test("equals ICU's islamic-umalqura calendar on every date", () => {
    const icuFormat = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
      timeZone: 'UTC',
    });
    const dates = range(toEpochDay(FIRST_DATE), toEpochDay(LAST_DATE) + 1).map(
      fromEpochDay,
    );
    const mismatchedDates = dates.filter(date => {
      const { hijriDay, hijriMonth, hijriYear } = toHijriDate(
        date,
        TABLE_SETTINGS,
      );
      return !icuFormat
        .format(new Date(date))
        .startsWith(`${hijriMonth}/${hijriDay}/${hijriYear}`);
    });
    expect(mismatchedDates).toEqual([]);
  });

  test.each([addDays(FIRST_DATE, -1), addDays(LAST_DATE, 1)])(
    'has no hijri date for %s',
    date => {
      expect(toHijriDate(date, TABLE_SETTINGS)).toBeNull();
    },
  );

  test.each([
    [1419, 12],
    [1521, 1],
  ])('has no month %i-%i', (hijriYear, hijriMonth) => {
    expect(
      toGregorianDate({ hijriYear, hijriMonth, hijriDay: 1 }, TABLE_SETTINGS),
    ).toBeNull();
    expect(getMonthLength(hijriYear, hijriMonth, TABLE_SETTINGS)).toBeNull();
  });

  test('has no 30th in a month of 29 days', () => {
    expect(
      toGregorianDate(
        { hijriYear: 1448, hijriMonth: 9, hijriDay: 30 },
        TABLE_SETTINGS,
      ),
    ).toBeNull();
  });
});

test('a month key pads the month to two digits', () => {
  expect(getMonthKey(1448, 9)).toBe('1448-09');
});

test.each([
  [-2, 29, 8],
  [0, 1, 9],
  [1, 2, 9],
])(
  'an offset of %i makes 2027-02-08 day %i of month %i',
  (hijriOffset, hijriDay, hijriMonth) => {
    expect(toHijriDate('2027-02-08', createSettings({}, hijriOffset))).toEqual({
      hijriDay,
      hijriMonth,
      hijriYear: 1448,
    });
  },
);

// In the table, months 8 to 11 of 1448 have 30, 29, 30 and 29 days, and months 9 to 12
// start on 02-08, 03-09, 04-08 and 05-07 of 2027.
describe('a confirmed month length', () => {
  test('of 30 delays the next month, which then ends on its table date', () => {
    expect(
      listMonthStarts([9, 10, 11, 12], createSettings({ '1448-09': 30 })),
    ).toEqual(['2027-02-08', '2027-03-10', '2027-04-08', '2027-05-07']);
  });

  test('of 29 advances the next month, which then ends on its table date', () => {
    expect(listMonthStarts([9, 10], createSettings({ '1448-08': 29 }))).toEqual(
      ['2027-02-07', '2027-03-09'],
    );
  });

  test('carries its delay over a month that cannot be shorter', () => {
    const settings = createSettings({ '1448-09': 30, '1448-10': 30 });
    expect(listMonthStarts([11, 12], settings)).toEqual([
      '2027-04-09',
      '2027-05-08',
    ]);
  });

  test('is shifted whole by the offset', () => {
    expect(
      listMonthStarts([9, 10], createSettings({ '1448-09': 30 }, -1)),
    ).toEqual(['2027-02-09', '2027-03-11']);
  });
});

describe('for any offset and confirmed lengths', () => {
  const monthArbitrary = fc.integer({ min: 1, max: 11 });
  const settingsArbitrary = fc.record({
    hijriOffset: fc.integer(HIJRI_OFFSET_RANGE),
    hijriMonthLengths: fc.dictionary(
      monthArbitrary.map(month => getMonthKey(1448, month)),
      fc.constantFrom(29, 30),
    ),
  });

  test('a date survives the round trip', () => {
    const dateArbitrary = fc
      .nat(500)
      .map(dayCount => addDays('2026-06-01', dayCount));
    fc.assert(
      fc.property(settingsArbitrary, dateArbitrary, (settings, date) => {
        expect(toGregorianDate(toHijriDate(date, settings), settings)).toBe(
          date,
        );
      }),
    );
  });

  test('a month has its confirmed length', () => {
    fc.assert(
      fc.property(settingsArbitrary, monthArbitrary, (settings, month) => {
        const confirmedLength =
          settings.hijriMonthLengths[getMonthKey(1448, month)];
        fc.pre(confirmedLength !== undefined);
        expect(getMonthLength(1448, month, settings)).toBe(confirmedLength);
      }),
    );
  });

  test('months start 29 or 30 days apart', () => {
    fc.assert(
      fc.property(settingsArbitrary, monthArbitrary, (settings, month) => {
        const [start, nextStart] = listMonthStarts(
          [month, month + 1],
          settings,
        ).map(toEpochDay);
        expect([29, 30]).toContain(nextStart - start);
      }),
    );
  });
});
