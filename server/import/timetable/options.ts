import { z } from 'zod';
import { findPrayer, type Prayer } from './headings';
import { toColumnIndex } from './sheet';

export type DateOrder = 'dmy' | 'mdy';
export type ColumnName = Prayer | 'Date';

/** Each option settles something that a file can leave ambiguous. */
export interface TimetableOptions {
  dateOrder?: DateOrder;
  /** The month of the first row. `month` runs from 1 to 12. */
  firstMonth?: { year: number; month: number };
  shouldFillBlanks?: boolean;
  columnIndexes?: Partial<Record<ColumnName, number>>;
  sheetName?: string;
}

const monthSchema = z
  .string()
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Expected a month such as 2027-02')
  .transform(text => ({
    year: Number(text.slice(0, 4)),
    month: Number(text.slice(5)),
  }));

const columnSchema = z.string().transform((text, context) => {
  const [, heading = '', letters = ''] =
    /^(.+)=([a-z]{1,2})$/i.exec(text) ?? [];
  const name = heading.toLowerCase() === 'date' ? 'Date' : findPrayer(heading);
  if (!name) {
    context.addIssue(
      `Expected a value such as Date=A or Maghrib=H, not "${text}"`,
    );
    return z.NEVER;
  }
  return [name, toColumnIndex(letters)] as const;
});

/** Parses the command line's flags. */
export const timetableOptionsSchema = z
  .object({
    'date-order': z
      .string()
      .toLowerCase()
      .pipe(z.enum(['dmy', 'mdy']))
      .optional(),
    month: monthSchema.optional(),
    'fill-blanks': z.boolean().optional(),
    column: z.array(columnSchema).default([]),
    sheet: z.string().optional(),
  })
  .transform((flags): TimetableOptions => ({
    dateOrder: flags['date-order'],
    firstMonth: flags.month,
    shouldFillBlanks: flags['fill-blanks'],
    columnIndexes: Object.fromEntries(flags.column),
    sheetName: flags.sheet,
  }));
