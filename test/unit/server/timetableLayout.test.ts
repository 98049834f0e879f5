import { readFileSync } from 'node:fs';
import { timetableOptionsSchema } from '../../../server/import/timetable/options';
import { parseTimetable } from '../../../server/import/timetable/parseTimetable';
import {
  HEADER,
  listProblems,
  ONE_DAY,
  parseLines,
  ROW,
  TIME_CELLS,
} from './timetableSupport';

const PAIRED_ROW =
  '2027-01-15,6:09,7:00,8:14,12:17,1:30,2:01,2:45,4:19,4:24,6:16,7:30';
const MERGED_HEADER = 'Date,Fajr,,Sunrise,Zuhr,,Asr,,Maghrib,,Isha,';
const SUBHEADER =
  ',Begins,Jamaat,,Begins,Jamaat,Begins,Jamaat,Begins,Jamaat,Begins,Jamaat';

describe('reads the iqamah times from a table with', () => {
  test.each(
    Object.entries({
      'title rows': [
        'Masjid an-Nur',
        '"Fajr, Asr and Isha change weekly"',
        HEADER,
        ROW,
      ],
      'empty rows': ['', HEADER, ',,,,,', ROW, '', ''],
      'empty columns': [`,${HEADER},,`, `,${ROW},,`],
      'notes under it': [HEADER, ROW, 'Times may change', "Jumu'ah,,1:15,1:45"],
      'a byte-order mark': [`\uFEFF${HEADER}`, ROW],
      'Windows line endings': [`${HEADER}\r`, `${ROW}\r`],
      semicolons: [
        'Masjid an-Nur, Birmingham',
        HEADER.replaceAll(',', ';'),
        `Jan 15, 2027;${TIME_CELLS.replaceAll(',', ';')}`,
      ],
      tabs: [HEADER, ROW].map(line => line.replaceAll(',', '\t')),
      'extra columns': [
        `Hijri Date,Day,${HEADER},Jumu'ah Iqamah,Notes`,
        `7,Fri,${ROW},1:15,Food bank`,
      ],
      'reordered columns': [HEADER, ROW].map(line =>
        line.split(',').reverse().join(),
      ),
      'upper-case headings': [HEADER.toUpperCase(), ROW],
      'other spellings': ["date,fajar,Duhr,'Asr,Magrib,‘Ishā’", ROW],
      'Turkish headings': ['Tarih,Sabah,Öğle,İkindi,Akşam,Yatsı', ROW],
      'Arabic headings and digits': [
        'التاريخ,الفجر,الظهر,العصر,المغرب,العشاء',
        '٢٠٢٧-٠١-١٥,٧:٠٠ ص,١:٣٠ م,٢:٤٥,٤:٢٤,۷:۳۰',
      ],
      'Begins columns': [
        'Date,Fajr Begins,"Fajr\nJamaat",Sunrise,Zuhr Start,Zuhr Jama\'ah,asr_begins,asr_iqamah,MaghribAdhan,MaghribIqama,Isha Begins,Iqamah Isha',
        PAIRED_ROW,
      ],
      'an Iqamah column after each prayer': [
        'Date,Fajr,Iqamah,Sunrise,Dhuhr,Iqamah,Asr,Iqamah,Maghrib,Iqamah,Isha,Iqamah',
        PAIRED_ROW,
      ],
      'one Maghrib column among Jamaat columns': [
        'Date,Fajr Jamaat,Zuhr Jamaat,Asr Jamaat,Maghrib,Isha Jamaat',
        ROW,
      ],
      'prayers merged above Begins and Jamaat': [
        MERGED_HEADER,
        SUBHEADER,
        PAIRED_ROW,
      ],
      'a rule between its two header rows': [
        MERGED_HEADER,
        '-,,',
        SUBHEADER,
        PAIRED_ROW,
      ],
      'Beginning and Jamaat merged above the prayers': [
        'Date,Beginning times,,,,,Jamaat times,,,,',
        ',Fajr,Zuhr,Asr,Maghrib,Isha,Fajr,Zuhr,Asr,Maghrib,Isha',
        `2027-01-15,6:09,12:17,2:01,4:19,6:16,${TIME_CELLS}`,
      ],
      'a repeated header and row': [HEADER, ROW, HEADER, ROW],
    }),
  )('%s', async (_form, lines) => {
    expect(await parseLines(lines)).toEqual(ONE_DAY);
  });
});

test('reads a file saved as UTF-16', async () => {
  const file = Buffer.from(`\uFEFF${HEADER}\r\n${ROW}`, 'utf16le');
  expect(await parseTimetable(file)).toEqual(ONE_DAY);
});

test('reads "Jama’ah" in a Windows code page', async () => {
  const lines = [
    MERGED_HEADER,
    SUBHEADER.replaceAll('Jamaat', 'Jama\x92ah'),
    PAIRED_ROW,
  ];
  expect(await parseTimetable(Buffer.from(lines.join('\n'), 'latin1'))).toEqual(
    ONE_DAY,
  );
});

test('the two example timetables hold the same 31 days', async () => {
  const plain = await parseTimetable(
    readFileSync('docs/examples/timetable.csv'),
  );
  const printed = await parseTimetable(
    readFileSync('docs/examples/printed-timetable.csv'),
  );
  expect(plain).toHaveLength(31);
  expect(printed).toEqual(plain);
});

test.each([
  'Date,Fajr,Dhuhr,Asr,Maghrib Begins,Isha',
  'Date,Fajr,Iqamah,Dhuhr,Iqamah,Asr,Iqamah,Maghrib,Isha,Iqamah',
])('never takes a start time as the iqamah under "%s"', async header => {
  expect(await listProblems([header, ROW])).toEqual([
    'no column is headed as the Maghrib iqamah; pass --column Maghrib=<letter>',
  ]);
});

test('does not choose between two unlabelled columns under one prayer', async () => {
  expect(await listProblems([MERGED_HEADER, PAIRED_ROW])).toContain(
    'columns B and C can each be the Fajr iqamah; pass --column Fajr=<letter>',
  );
});

test('--column settles an ambiguous header', async () => {
  const lines = [
    'Date,Fajr,Dhuhr,Asr 1,Asr 2,Maghrib,Isha',
    '2027-01-15,7:00,1:30,2:15,2:45,4:24,7:30',
  ];
  const options = timetableOptionsSchema.parse({ column: ['asr=e'] });
  expect(await parseLines(lines, options)).toEqual(ONE_DAY);
});

test('refuses a row that an unquoted comma has shifted', async () => {
  expect(
    await listProblems([HEADER, `Jan 15, 2027,${TIME_CELLS}`]),
  ).toContainEqual(
    expect.stringContaining('row 2: "7:30" is beyond the header\'s 6 columns'),
  );
});

test.each([[['']], [[HEADER]], [['%PDF-1.7', '1 0 obj']]])(
  'says that %j has no timetable',
  async lines => {
    await expect(parseLines(lines)).rejects.toThrow(
      'The file has no timetable',
    );
  },
);
