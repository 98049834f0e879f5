import { MS_PER_DEGREE } from '../astronomy/sunPosition';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { getUtcOffsetMinutes } from '../time/zones';

/** Any fixed instant would serve; a recent one has the offsets that zones use today. */
const REFERENCE_INSTANT = Date.UTC(2027, 0, 1);

/**
 * Returns a function from an epoch day in `timezone` to the one in mean solar time at
 * `longitude`. They differ across the date line: Samoa's 15 January is the sun's 14 January.
 *
 * Only whole-day changes of the zone's offset count. Otherwise DST would repeat or skip a
 * solar day in a zone that is about twelve hours from `longitude`.
 */
export function createSolarDateConverter(
  longitude: number,
  timezone: string,
): (epochDay: number) => number {
  const getOffsetMs = (instant: number) =>
    getUtcOffsetMinutes(instant, timezone) * MINUTE_MS;
  const referenceOffsetMs = getOffsetMs(REFERENCE_INSTANT);
  const daysAheadOfSun = Math.round(
    (referenceOffsetMs - longitude * MS_PER_DEGREE) / DAY_MS,
  );
  return epochDay => {
    const offsetChangeMs =
      getOffsetMs((epochDay + 0.5) * DAY_MS) - referenceOffsetMs;
    return epochDay - daysAheadOfSun - Math.round(offsetChangeMs / DAY_MS);
  };
}
