import range from 'lodash-es/range';
import {
  HEADER,
  listProblems,
  ONE_DAY,
  parseLines,
  TIME_CELLS,
} from './timetableSupport';

const PRAYER_HEADINGS = HEADER.replace('Date,', '');

function createTable(dateCells) {
  return [HEADER, ...dateCells.map(cell => `"${cell}",${TIME_CELLS}`)];
}

async function parseDates(lines, options?) {
  return (await parseLines(lines, options)).map(day => day.date);
}

test.each([
  '2027-01-15',
  '2027/1/15',
  '20270115',
  '2027-01-15 00:00:00',
  '2027-01-15T00:00:00Z',
  '15/01/2027',
  '15.1.27',
  '1/15/2027',
  '15 Jan 2027',
  '15-Jan-27',
  '15JAN2027',
  'January 15, 2027',
  'Friday 15th of January 2027',
  'Fri 15/01/2027',
  'vendredi 15 janvier 2027',
  '15 Ocak 2027',
  '46402',
])('reads the date %j', async cell => {
  expect(await parseDates(createTable([cell]))).toEqual(['2027-01-15']);
});

describe('the order of day and month', () => {
  const ambiguousTable = createTable(['01/02/2027', '02/02/2027']);

  test('is never guessed', async () => {
    expect(await listProblems(ambiguousTable)).toEqual([
      'row 2, column A (Date): "01/02/2027" is ambiguous: day/month or month/day; pass --date-order dmy or --date-order mdy',
    ]);
  });

  test.each([
    ['dmy', '2027-02-01'],
    ['mdy', '2027-01-02'],
  ])('follows --date-order %s', async (dateOrder, expected) => {
    expect(await parseDates(ambiguousTable, { dateOrder })).toEqual([
      expected,
      '2027-02-02',
    ]);
  });

  test('follows from any day above 12', async () => {
    expect(await parseDates(createTable(['02/01/2027', '02/13/2027']))).toEqual(
      ['2027-02-01', '2027-02-13'],
    );
  });
});

describe('a February timetable', () => {
  const createFebruary = (year, dayCount) =>
    createTable(range(1, dayCount + 1).map(day => `${day}/02/${year}`));

  test.each([
    [2027, 28],
    [2028, 29],
  ])('for %i imports with %i rows', async (year, dayCount) => {
    expect(await parseLines(createFebruary(year, dayCount))).toHaveLength(
      dayCount,
    );
  });

  test('is refused for 2027-02-29, by row number', async () => {
    expect(await listProblems(createFebruary(2027, 29))).toEqual([
      expect.stringContaining(
        'row 30, column A (Date): "29/02/2027" reads as 2027-02-29, which is not a date',
      ),
    ]);
  });
});

describe('a day number takes its month from', () => {
  test.each(
    Object.entries({
      'the title': ['Prayer times, January 2027', ...createTable([15])],
      'a French title': [
        'Horaires des prières, janvier 2027',
        ...createTable([15]),
      ],
      'a title among other dates': [
        'sep=,',
        'January 2027',
        'Printed 20 December 2026',
        'Times may change',
        ...createTable(['15.0']),
      ],
      'the heading of its column': [
        'Timetable 2027',
        `Day,Jan,${PRAYER_HEADINGS}`,
        `Fri,15,${TIME_CELLS}`,
      ],
      'a Month column': [
        `Year,Month,Day,${PRAYER_HEADINGS}`,
        `2027,1,15,${TIME_CELLS}`,
      ],
    }),
  )('%s', async (_source, lines) => {
    expect(await parseLines(lines)).toEqual(ONE_DAY);
  });

  test('the title of its own table', async () => {
    const lines = [
      'December 2026',
      ...createTable([5]),
      'January',
      ...createTable([5]),
    ];
    expect(await parseDates(lines)).toEqual(['2026-12-05', '2027-01-05']);
  });

  test('--month, which runs on into the next month and year', async () => {
    const options = { firstMonth: { year: 2026, month: 12 } };
    expect(await parseDates(createTable([31, 1]), options)).toEqual([
      '2026-12-31',
      '2027-01-01',
    ]);
  });
});

test.each(['Prayer times', 'February / March 2027'])(
  'asks for --month under the title %j',
  async title => {
    expect(await listProblems([title, ...createTable([27, 28, 1])])).toEqual([
      expect.stringMatching(
        /^row 3, column A \(Date\): "27" has no month.*--month YYYY-MM$/,
      ),
    ]);
  },
);

test('asks for --month when day numbers start again under one title', async () => {
  expect(
    await listProblems(['March 2027', ...createTable([28, 1, 2])]),
  ).toEqual([expect.stringContaining('"1" has no month')]);
});

test('never assumes the current year', async () => {
  expect(await listProblems(createTable(['15 Jan']))).toEqual([
    expect.stringContaining('"15 Jan" has no year'),
  ]);
});

test('dates the December rows of a January table in the year before', async () => {
  expect(
    await parseDates(['January 2027', ...createTable(['31 Dec', '1 Jan'])]),
  ).toEqual(['2026-12-31', '2027-01-01']);
});

test('notices a stale title by the weekday', async () => {
  expect(
    await listProblems([
      'January 2026',
      `Day,${HEADER}`,
      `Fri,15,${TIME_CELLS}`,
    ]),
  ).toEqual([
    'row 3, column B (Date): "15" is Thursday 2026-01-15, but the row says Friday',
  ]);
});

test('refuses two rows with different times for one date', async () => {
  expect(
    await listProblems([
      ...createTable(['2027-01-15']),
      '2027-01-15,6:45,1:30,2:45,4:24,7:30',
    ]),
  ).toEqual([
    'row 3, column A (Date): "2027-01-15" repeats 2027-01-15 of row 2 with other times',
  ]);
});

test.each(['1-7 Jan', 'Jan 22-28', '22-28 Jan', '1-7'])(
  'does not read the range of days %j as one date',
  async cell => {
    const problems = await listProblems(
      ['January 2027', ...createTable([cell])],
      { dateOrder: 'dmy' },
    );
    expect(problems).toEqual([
      expect.stringContaining(`"${cell}" is not a date`),
    ]);
  },
);

test('does not read the days of Ramadan as days of the Gregorian month', async () => {
  const lines = [
    'Ramadan 1448',
    'March 2027',
    `Day,${PRAYER_HEADINGS}`,
    `22,${TIME_CELLS}`,
  ];
  expect(await listProblems(lines)).toEqual([
    expect.stringContaining('"22" has no month'),
  ]);
});
