// A timezone is an IANA name or a fixed offset such as "UTC+05:30". The rules are
// bundled, because the tzdata of an old tablet is out of date.
import moment from 'moment-timezone';
import { fromEpochDay, toEpochDay } from './calendarDates';
import { DAY_MS, HOUR_MS, MINUTE_MS, padTwoDigits } from './durations';

const FIXED_OFFSET_PATTERN = /^UTC([+-])(0\d|1[0-4]):([0-5]\d)$/;

export interface WallTime {
  hour: number;
  minute: number;
}

export function isKnownTimezone(timezone: string): boolean {
  return (
    FIXED_OFFSET_PATTERN.test(timezone) || moment.tz.zone(timezone) !== null
  );
}

/** The zones that are in use in some country, sorted by name. */
export function listTimezones(): string[] {
  const names = moment.tz
    .countries()
    .flatMap(code => moment.tz.zonesForCountry(code));
  return [...new Set(names)].sort();
}

/** Returns the fixed-offset timezone for `offsetMinutes` east of UTC. */
export function formatUtcOffset(offsetMinutes: number): string {
  const magnitude = Math.abs(offsetMinutes);
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `UTC${sign}${padTwoDigits(Math.floor(magnitude / 60))}:${padTwoDigits(magnitude % 60)}`;
}

/** Minutes east of UTC. */
export function getUtcOffsetMinutes(instant: number, timezone: string): number {
  const fixedOffset = FIXED_OFFSET_PATTERN.exec(timezone);
  if (fixedOffset) {
    const [, sign, hours, minutes] = fixedOffset;
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  }
  const zone = moment.tz.zone(timezone);
  if (!zone) {
    throw new RangeError(`Unknown timezone "${timezone}".`);
  }
  // moment counts minutes west of UTC. Subtraction avoids a negative zero.
  return 0 - zone.utcOffset(instant);
}

function shiftToZone(instant: number, timezone: string): number {
  return instant + getUtcOffsetMinutes(instant, timezone) * MINUTE_MS;
}

export function getLocalDate(instant: number, timezone: string): string {
  return fromEpochDay(Math.floor(shiftToZone(instant, timezone) / DAY_MS));
}

export function getWallTime(instant: number, timezone: string): WallTime {
  const shifted = new Date(shiftToZone(instant, timezone));
  return { hour: shifted.getUTCHours(), minute: shifted.getUTCMinutes() };
}

/**
 * Converts `wallTime` ("HH:mm") on `date` to an instant. A time that a DST change
 * repeats resolves to its first occurrence, and a skipped one moves forward by the gap.
 */
export function toInstant(
  date: string,
  wallTime: string,
  timezone: string,
): number {
  const [hour = 0, minute = 0] = wallTime.split(':').map(Number);
  const shifted =
    toEpochDay(date) * DAY_MS + hour * HOUR_MS + minute * MINUTE_MS;
  const byEarlierOffset =
    shifted - getUtcOffsetMinutes(shifted - DAY_MS, timezone) * MINUTE_MS;
  const byLaterOffset =
    shifted - getUtcOffsetMinutes(shifted + DAY_MS, timezone) * MINUTE_MS;
  return (
    [byEarlierOffset, byLaterOffset].find(
      instant => shiftToZone(instant, timezone) === shifted,
    ) ?? byEarlierOffset
  );
}
