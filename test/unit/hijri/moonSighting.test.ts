import { range } from 'lodash-es';
import { toHijriDate } from '../../../src/hijri/hijriCalendar';
import {
  getEndingMonth,
  isSightingPromptDue,
} from '../../../src/hijri/moonSighting';
import { addDays } from '../../../src/time/calendarDates';

describe('getEndingMonth', () => {
  test.each([2, 29, 30])('is the current month on day %i', hijriDay => {
    expect(
      getEndingMonth({ hijriDay, hijriMonth: 9, hijriYear: 1448 }),
    ).toEqual({ hijriMonth: 9, hijriYear: 1448 });
  });

  test('is the previous month on the 1st', () => {
    expect(
      getEndingMonth({ hijriDay: 1, hijriMonth: 10, hijriYear: 1448 }),
    ).toEqual({ hijriMonth: 9, hijriYear: 1448 });
  });

  test("is the previous year's last month on 1 Muharram", () => {
    expect(
      getEndingMonth({ hijriDay: 1, hijriMonth: 1, hijriYear: 1449 }),
    ).toEqual({ hijriMonth: 12, hijriYear: 1448 });
  });
});

describe('isSightingPromptDue', () => {
  /** Returns "month-day" for each hijri date of 2027 on which the prompt is due. */
  function listPromptDays(hijriMonthLengths) {
    const settings = { hijriOffset: 0, hijriMonthLengths };
    return range(365)
      .map(dayIndex => toHijriDate(addDays('2027-01-01', dayIndex), settings))
      .filter(hijriDate => isSightingPromptDue(hijriDate, settings))
      .map(({ hijriMonth, hijriDay }) => `${hijriMonth}-${hijriDay}`);
  }

  test("holds on the 29th of Sha'ban, Ramadan and Dhul-Qa'dah, and on the next day", () => {
    expect(listPromptDays({})).toEqual([
      '8-29',
      '8-30',
      '9-29',
      '10-1',
      '11-29',
      '12-1',
    ]);
  });

  test('follows a confirmed length', () => {
    expect(listPromptDays({ '1448-09': 30 })).toEqual([
      '8-29',
      '8-30',
      '9-29',
      '9-30',
      '11-29',
      '12-1',
    ]);
  });
});
