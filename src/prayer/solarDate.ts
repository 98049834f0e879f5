import { MS_PER_DEGREE } from '../astronomy/sunPosition';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { getUtcOffsetMinutes } from '../time/zones';

/** Any fixed instant would serve; a recent one has the offsets that zones use today. */
const REFERENCE_INSTANT = Date.UTC(2027, 0, 1);

/**
 * Converts a zone's `epochDay` to the date in mean solar time at `longitude`. They differ
 * across the date line: Samoa's 15 January is the sun's 14 January.
 *
 * Only whole-day changes of the zone's offset count. Otherwise DST would repeat or skip a
 * solar day in a zone that is about twelve hours from `longitude`.
 */
export function toSolarEpochDay(
  epochDay: number,
  longitude: number,
  timezone: string,
): number {
  const getOffsetMs = (instant: number) =>
    getUtcOffsetMinutes(instant, timezone) * MINUTE_MS;
  const referenceOffsetMs = getOffsetMs(REFERENCE_INSTANT);
  const offsetChangeMs =
    getOffsetMs((epochDay + 0.5) * DAY_MS) - referenceOffsetMs;
  const offsetFromSunMs = referenceOffsetMs - longitude * MS_PER_DEGREE;
  return (
    epochDay -
    Math.round(offsetFromSunMs / DAY_MS) -
    Math.round(offsetChangeMs / DAY_MS)
  );
}
