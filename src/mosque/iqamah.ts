import { sortBy } from 'lodash-es';
import {
  MAX_JUMUAH_SESSION_COUNT,
  type IqamahDay,
  type MosqueDetails,
} from '../../contract/mosque';
import { ADHAN_PRAYERS, type AdhanPrayer } from '../prayer/prayerDay';
import { addDays, FRIDAY, getWeekday } from '../time/calendarDates';
import { getWallTime, toInstant } from '../time/zones';

const MIN_CHANGE_MINUTES = 5;
const MINUTES_PER_DAY = 24 * 60;

export interface IqamahEntry {
  prayer: AdhanPrayer;
  /** The timetable's date. A Maghrib or Isha can fall after its midnight. */
  date: string;
  time: number;
  /** Set for a Jumu'ah session, whose `prayer` is Dhuhr. */
  jumuah: { khutbahTime: number; label: string | null } | null;
}

export interface JumuahEntry extends IqamahEntry {
  jumuah: NonNullable<IqamahEntry['jumuah']>;
}

function isAfterMidnight({ times }: IqamahDay, prayer: AdhanPrayer): boolean {
  return (
    (prayer === 'Maghrib' || prayer === 'Isha') && times[prayer] < times.Dhuhr
  );
}

function listTimetableEntries(
  { iqamahDays, timezone }: MosqueDetails,
  date: string,
): IqamahEntry[] {
  const day = iqamahDays.find(candidate => candidate.date === date);
  if (!day) {
    return [];
  }
  return ADHAN_PRAYERS.map(prayer => ({
    prayer,
    date,
    time: toInstant(
      isAfterMidnight(day, prayer) ? addDays(date, 1) : date,
      day.times[prayer],
      timezone,
    ),
    jumuah: null,
  }));
}

/** The sessions of the first Friday on or after `date`: at most three, in time order. */
export function listJumuahEntries(
  { jumuahSessions, timezone }: MosqueDetails,
  date: string,
): JumuahEntry[] {
  const friday = addDays(date, (FRIDAY - getWeekday(date) + 7) % 7);
  return sortBy(jumuahSessions, 'iqamahTime')
    .slice(0, MAX_JUMUAH_SESSION_COUNT)
    .map(({ iqamahTime, khutbahTime, label }) => ({
      prayer: 'Dhuhr',
      date: friday,
      time: toInstant(friday, iqamahTime, timezone),
      jumuah: { khutbahTime: toInstant(friday, khutbahTime, timezone), label },
    }));
}

/**
 * The iqamahs that the mosque published for `date`, in time order. On a Friday the
 * Jumu'ah sessions replace Dhuhr. They are weekly, so they need no timetable row.
 */
export function listIqamahEntries(
  details: MosqueDetails,
  date: string,
): IqamahEntry[] {
  const sessions =
    getWeekday(date) === FRIDAY ? listJumuahEntries(details, date) : [];
  const dailyEntries = listTimetableEntries(details, date).filter(
    entry => entry.prayer !== 'Dhuhr' || sessions.length === 0,
  );
  return sortBy([...dailyEntries, ...sessions], 'time');
}

/** The shorter distance between two instants' wall-clock times, across midnight too. */
function getWallDifferenceMinutes(
  firstInstant: number,
  secondInstant: number,
  timezone: string,
): number {
  const first = getWallTime(firstInstant, timezone);
  const second = getWallTime(secondInstant, timezone);
  const difference = Math.abs(
    (first.hour - second.hour) * 60 + first.minute - second.minute,
  );
  return Math.min(difference, MINUTES_PER_DAY - difference);
}

/**
 * The iqamahs of the day after `date` that move by five minutes or more. Maghrib is
 * left out, because it follows the sunset. Jumu'ah is no change to Dhuhr, so
 * Saturday's Dhuhr is compared with Thursday's.
 */
export function listIqamahChanges(
  details: MosqueDetails,
  date: string,
): IqamahEntry[] {
  const findEntry = (entryDate: string, prayer: AdhanPrayer) =>
    listIqamahEntries(details, entryDate).find(
      entry => entry.prayer === prayer,
    );

  return listIqamahEntries(details, addDays(date, 1))
    .filter(({ prayer, jumuah }) => prayer !== 'Maghrib' && !jumuah)
    .filter(({ prayer, time }) => {
      const current = findEntry(date, prayer);
      const previous = current?.jumuah
        ? findEntry(addDays(date, -1), prayer)
        : current;
      return (
        previous !== undefined &&
        getWallDifferenceMinutes(previous.time, time, details.timezone) >=
          MIN_CHANGE_MINUTES
      );
    });
}
