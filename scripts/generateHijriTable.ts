// Writes the Umm al-Qura month lengths from Node's ICU data, which Hermes lacks.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { toEpochDay } from '../src/time/calendarDates';
import { DAY_MS } from '../src/time/durations';

const FIRST_YEAR = 1420;
const LAST_YEAR = 1520;
/** 1 Muharram of `FIRST_YEAR`. */
const FIRST_DATE = '1999-04-17';
const OUTPUT_PATH = path.join(__dirname, '../assets/data/hijriTable.json');

const dayFormat = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
  day: 'numeric',
  timeZone: 'UTC',
});

function listMonthLengthsByYear(): number[][] {
  const years: number[][] = [];
  let monthStart = toEpochDay(FIRST_DATE);
  for (let year = FIRST_YEAR; year <= LAST_YEAR; year++) {
    const monthLengths: number[] = [];
    for (let month = 1; month <= 12; month++) {
      if (dayFormat.format(monthStart * DAY_MS) !== '1') {
        throw new Error(
          `Epoch day ${monthStart} does not start month ${month} of ${year} AH.`,
        );
      }
      const monthLength =
        dayFormat.format((monthStart + 29) * DAY_MS) === '30' ? 30 : 29;
      monthLengths.push(monthLength);
      monthStart += monthLength;
    }
    years.push(monthLengths);
  }
  return years;
}

// One line a year keeps a regenerated table reviewable as a diff.
const yearLines = listMonthLengthsByYear().map(
  monthLengths => `    [${monthLengths.join(', ')}]`,
);
writeFileSync(
  OUTPUT_PATH,
  `{
  "firstYear": ${FIRST_YEAR},
  "firstDate": "${FIRST_DATE}",
  "monthLengthsByYear": [
${yearLines.join(',\n')}
  ]
}
`,
);
console.log(`Wrote ${FIRST_YEAR} to ${LAST_YEAR} AH to ${OUTPUT_PATH}.`);
