import {
  HEADER,
  listProblems,
  ONE_DAY,
  parseLines,
  ROW,
  TIMES,
} from './timetableSupport';

function createLines(cells) {
  return [HEADER, `2027-01-15,${Object.values({ ...TIMES, ...cells })}`];
}

test.each([
  '1:30 PM',
  '1:30pm',
  '1.30 p.m.',
  '13:30',
  '13:30:00',
  '1.30',
  '1:30',
  '01:30',
  '13h30',
  '1330',
  '"13,30"',
  ' 1:30\u202FPM ',
])('reads the Dhuhr time %j as 13:30', async Dhuhr => {
  expect(await parseLines(createLines({ Dhuhr }))).toEqual(ONE_DAY);
});

test.each([
  ['Dhuhr', '11:55', '11:55'],
  ['Dhuhr', '12:15', '12:15'],
  ['Isha', '8 PM', '20:00'],
  ['Isha', '11:55', '23:55'],
  ['Isha', '12:15', '00:15'],
  ['Isha', '00:15', '00:15'],
  ['Isha', '12:15 AM', '00:15'],
])('reads %s %j as %s', async (prayer, text, expected) => {
  const [day] = await parseLines(createLines({ [prayer]: text }));
  expect(day.times[prayer]).toBe(expected);
});

test('restores the zeros that a spreadsheet dropped from decimal times', async () => {
  expect(await parseLines([HEADER, '2027-01-15,7,1.3,2.45,4.24,7.3'])).toEqual(
    ONE_DAY,
  );
});

test.each(['""""', '"', "''", '”', '〃', '-do-', 'Ditto'])(
  'repeats the time above the ditto mark %s',
  async mark => {
    const days = await parseLines([
      HEADER,
      ROW,
      `2027-01-16,${mark},${mark},${mark},4:26,${mark}`,
    ]);
    expect(days[1].times).toEqual({ ...TIMES, Maghrib: '16:26' });
  },
);

test('refuses a ditto mark in the first row', async () => {
  expect(await listProblems(createLines({ Asr: '〃' }))).toEqual([
    'row 2, column D (Asr): "〃" has no time above it to repeat',
  ]);
});

test('refuses an empty cell, and names the flag that fills it', async () => {
  expect(
    await listProblems([HEADER, ROW, '2027-01-16,,1:30,2:45,4:24,7:30']),
  ).toEqual([
    'row 3, column B (Fajr): "" is empty; if that means the time above, pass --fill-blanks',
  ]);
});

test('--fill-blanks repeats the time above an empty cell', async () => {
  const days = await parseLines([HEADER, ROW, '2027-01-16,,,,4:26,'], {
    shouldFillBlanks: true,
  });
  expect(days[1].times).toEqual({ ...TIMES, Maghrib: '16:26' });
});

test.each([
  '5',
  '+5',
  'Sunset',
  '4:6O',
  '4:60',
  '25:00',
  '4:2',
  '4:24/4:30',
  '-',
])('does not guess at the Maghrib time %j', async Maghrib => {
  expect(await listProblems(createLines({ Maghrib }))).toEqual([
    `row 2, column E (Maghrib): "${Maghrib}" is not a time such as 13:30 or 1:30 PM`,
  ]);
});

test('refuses a time of day at which the prayer cannot be', async () => {
  expect(await listProblems(createLines({ Dhuhr: '1:30 AM' }))).toEqual([
    'row 2, column C (Dhuhr): "1:30 AM" is outside the range of Dhuhr, 11:00 to 16:59',
  ]);
});

test('refuses prayers that are out of order', async () => {
  expect(await listProblems(createLines({ Asr: '12:45' }))).toEqual([
    'row 2, column D (Asr): "12:45" reads as 12:45, which is before Dhuhr at 13:30',
  ]);
});

test('accepts Isha combined with Maghrib', async () => {
  const [day] = await parseLines(
    createLines({ Maghrib: '9:40', Isha: '9:40' }),
  );
  expect(day.times.Isha).toBe('21:40');
});

test('lists every error at once, by the row numbers of the file', async () => {
  const problems = await listProblems([
    'Title',
    '',
    HEADER,
    '2027-01-15,x,1:30,2:45,4:24,y',
    '',
    'tomorrow,7:00,1:30,2:45,4:24,7:30',
  ]);
  expect(problems.map(problem => problem.split(' is ')[0])).toEqual([
    'row 4, column B (Fajr): "x"',
    'row 4, column F (Isha): "y"',
    'row 6, column A (Date): "tomorrow"',
  ]);
});
