import type { Prayer } from './headings';

const HALF_DAY_MINUTES = 12 * 60;
const DAY_MINUTES = 24 * 60;

/**
 * The hours in which each iqamah can fall, at any latitude; those above 24 are after
 * midnight. No range exceeds 12 hours, so a time without AM or PM has one reading.
 */
const HOUR_RANGES: Record<Prayer, { start: number; end: number }> = {
  Fajr: { start: 1, end: 11 },
  Dhuhr: { start: 11, end: 17 },
  Asr: { start: 11, end: 22 },
  Maghrib: { start: 13, end: 25 },
  Isha: { start: 15, end: 27 },
};

// 13:30, 1.30, 13h30, 1330, 1:30:00, 1:30 p.m., 7pm; optionally after an ISO date.
const TIME_PATTERN =
  /^(?:\d{4}-\d\d-\d\d[ t])?(\d{1,2})(?:(?: ?[:.,h] ?)?([0-5]\d)(?::[0-5]\d(?:\.0+)?)?|h|(?= ?[apصم])) ?(?:([apصم])\.? ?(?:m\.?)?)?$/;
const DITTO_PATTERN =
  /^(-? ?(["“”„〃]{1,2}|['‘’′,]{2}|do\.?) ?-?|ditto|idem|same|same as above)$/i;

export function isDittoMark(text: string): boolean {
  return DITTO_PATTERN.test(text);
}

export function isTimeText(text: string): boolean {
  return TIME_PATTERN.test(text.toLowerCase());
}

export function isDecimalNumber(text: string): boolean {
  return /^\d{1,2}[.,]\d{1,2}$/.test(text);
}

/** Restores the zeros that a spreadsheet drops from the numbers 1.30 and 7.00. */
export function padDecimalTime(text: string): string {
  const [, hour, tenths = '0'] = /^(\d{1,2})(?:[.,](\d))?$/.exec(text) ?? [];
  return hour === undefined ? text : `${hour}.${tenths}0`;
}

export function formatWallTime(minutes: number): string {
  return [Math.floor(minutes / 60) % 24, minutes % 60]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}

/** Returns each time of day that `text` can denote, in minutes after midnight. */
function listReadings(text: string): number[] {
  const [, hourText, minuteText = '0', meridiem] =
    TIME_PATTERN.exec(text.toLowerCase()) ?? [];
  const hour = Number(hourText);
  if (hourText === undefined || hour > 24) {
    return [];
  }
  const minutes = (hour * 60 + Number(minuteText)) % DAY_MINUTES;
  const readings =
    hour >= 1 && hour <= 12
      ? [minutes, (minutes + HALF_DAY_MINUTES) % DAY_MINUTES]
      : [minutes];
  if (meridiem === undefined) {
    return readings;
  }
  const isMorning = meridiem === 'a' || meridiem === 'ص';
  return readings.filter(reading =>
    isMorning ? reading < HALF_DAY_MINUTES : reading >= HALF_DAY_MINUTES,
  );
}

/** `minutes` counts from the date's midnight, so an Isha at 00:15 is 1455. */
export function parsePrayerTime(
  text: string,
  prayer: Prayer,
): { minutes: number } | { problem: string } {
  const readings = listReadings(text);
  if (readings.length === 0) {
    return { problem: 'is not a time such as 13:30 or 1:30 PM' };
  }
  const start = HOUR_RANGES[prayer].start * 60;
  const end = HOUR_RANGES[prayer].end * 60;
  const minutes = readings
    .flatMap(reading => [reading, reading + DAY_MINUTES])
    .find(reading => reading >= start && reading < end);
  return minutes === undefined
    ? {
        problem: `is outside the range of ${prayer}, ${formatWallTime(start)} to ${formatWallTime(end - 1)}`,
      }
    : { minutes };
}
