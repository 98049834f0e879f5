import { findLast } from 'lodash-es';
import { PRAYER_NAMES, type PrayerDay, type PrayerName } from './prayerDay';

export interface TimelineEntry {
  prayer: PrayerName;
  time: number;
  day: PrayerDay;
}

/** Three days as one sorted list. Everything that depends on the time of day derives from it. */
export interface Timeline {
  yesterday: PrayerDay;
  today: PrayerDay;
  tomorrow: PrayerDay;
  entries: TimelineEntry[];
}

/** The interval between two adjacent entries. */
export interface PrayerPeriod {
  previous: TimelineEntry;
  next: TimelineEntry;
}

export function getPrayerTime(day: PrayerDay, prayer: PrayerName): number {
  return Date.parse(day.times[prayer]);
}

function createEntry(day: PrayerDay, prayer: PrayerName): TimelineEntry {
  return { prayer, time: getPrayerTime(day, prayer), day };
}

/** Returns null unless the consecutive `days` include `date` and both adjacent dates. */
export function buildTimeline(
  days: PrayerDay[],
  date: string,
): Timeline | null {
  const index = days.findIndex(day => day.date === date);
  const [yesterday, today, tomorrow] = [
    days[index - 1],
    days[index],
    days[index + 1],
  ];
  if (!yesterday || !today || !tomorrow) {
    return null;
  }
  const entries = [yesterday, today, tomorrow].flatMap(day =>
    PRAYER_NAMES.map(prayer => createEntry(day, prayer)),
  );
  return { yesterday, today, tomorrow, entries };
}

/** An instant outside the timeline gets its first or last entry. */
export function getPrayerPeriod(timeline: Timeline, now: number): PrayerPeriod {
  return {
    previous:
      findLast(timeline.entries, entry => entry.time <= now) ??
      createEntry(timeline.yesterday, 'Fajr'),
    next:
      timeline.entries.find(entry => entry.time > now) ??
      createEntry(timeline.tomorrow, 'Isha'),
  };
}

/** The elapsed fraction of `period`, from 0 to 1. */
export function getPeriodProgress(
  { previous, next }: PrayerPeriod,
  now: number,
): number {
  return Math.min(
    1,
    Math.max(0, (now - previous.time) / (next.time - previous.time)),
  );
}

/** Returns the day whose hijri date applies at `now`: the hijri date advances at Maghrib. */
export function getCurrentHijriDay(timeline: Timeline, now: number): PrayerDay {
  const nextMaghrib = timeline.entries.find(
    entry => entry.prayer === 'Maghrib' && entry.time > now,
  );
  return nextMaghrib?.day ?? timeline.tomorrow;
}
