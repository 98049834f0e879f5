import type { TimetableOptions } from '../../../server/import/timetable/options';
import { parseTimetable } from '../../../server/import/timetable/parseTimetable';

export const HEADER = 'Date,Fajr,Dhuhr,Asr,Maghrib,Isha';
export const TIME_CELLS = '7:00,1:30,2:45,4:24,7:30';
export const TIMES = {
  Fajr: '07:00',
  Dhuhr: '13:30',
  Asr: '14:45',
  Maghrib: '16:24',
  Isha: '19:30',
};
export const ROW = `2027-01-15,${TIME_CELLS}`;
/** The result of parsing `HEADER` and `ROW`. */
export const ONE_DAY = [{ date: '2027-01-15', times: TIMES }];

export function parseLines(lines: string[], options?: TimetableOptions) {
  return parseTimetable(Buffer.from(lines.join('\n')), options);
}

/** Returns the problems for which `lines` are refused, or none when they parse. */
export function listProblems(
  lines: string[],
  options?: TimetableOptions,
): Promise<string[]> {
  return parseLines(lines, options).then(
    () => [],
    error => error.problems,
  );
}
