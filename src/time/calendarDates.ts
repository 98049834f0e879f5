// A calendar date is an ISO string, "YYYY-MM-DD", and has no zone.
import { DAY_MS } from './durations';

export const THURSDAY = 4;
export const FRIDAY = 5;

/** Days since 1970-01-01. */
export function toEpochDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** `month` runs from 1 to 12. */
export function splitDate(date: string) {
  const midnight = new Date(date);
  return {
    year: midnight.getUTCFullYear(),
    month: midnight.getUTCMonth() + 1,
    day: midnight.getUTCDate(),
  };
}
