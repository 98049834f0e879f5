import { toHijriDate, type HijriDate } from '../hijri/hijriCalendar';
import { scheduleAtom, settingsAtom } from './atoms';
import { createSelector, hijriDaySelector } from './selectors';

export interface HijriToday extends HijriDate {
  /** The date of this hijri day's daytime, which is tomorrow after Maghrib. */
  date: string;
}

/** Without a location there is no Maghrib, so the date advances at midnight. Null outside the hijri table. */
export const hijriTodaySelector = createSelector(
  'hijriToday',
  (get): HijriToday | null => {
    const { date } = get(hijriDaySelector) ?? get(scheduleAtom);
    const hijriDate = toHijriDate(date, get(settingsAtom));
    return hijriDate && { ...hijriDate, date };
  },
);

/** The bundled recordings have the Sunni wording, which these methods' households do not use. */
export const isShiaMethodSelector = createSelector('isShiaMethod', get => {
  const { method } = get(settingsAtom);
  return method === 'TEHRAN' || method === 'JAFARI';
});
