import { RAMADAN } from '../hijri/hijriCalendar';
import {
  getCurrentHijriDay,
  getPrayerTime,
  type Timeline,
} from '../prayer/timeline';

export interface RamadanState {
  /** The hijri day, counted from the Maghrib before it. */
  dayNumber: number;
  /** True from Fajr to Maghrib. */
  isDaytime: boolean;
  /** The next end of suhoor; null after the last Fajr of the month. */
  suhoorEndsAt: number | null;
  iftarAt: number | null;
}

/** Returns null outside Ramadan, which starts and ends at a Maghrib. */
export function getRamadanState(
  timeline: Timeline,
  now: number,
): RamadanState | null {
  const day = getCurrentHijriDay(timeline, now);
  if (day.hijriMonth !== RAMADAN) {
    return null;
  }
  const findNextTime = (prayer: 'Fajr' | 'Maghrib') =>
    timeline.entries.find(
      entry =>
        entry.prayer === prayer &&
        entry.time > now &&
        entry.day.hijriMonth === RAMADAN,
    )?.time ?? null;

  return {
    dayNumber: day.hijriDay,
    isDaytime: now >= getPrayerTime(day, 'Fajr'),
    suhoorEndsAt: findNextTime('Fajr'),
    iftarAt: findNextTime('Maghrib'),
  };
}
