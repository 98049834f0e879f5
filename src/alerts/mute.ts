import type { AdhanPrayer } from '../prayer/prayerDay';
import type { Timeline } from '../prayer/timeline';
import { isSamePrayer, type AdhanAlert, type DatedPrayer } from './alert';
import { listAdhanAlerts } from './listAlerts';

export type MuteScope = 'NEXT_ADHAN' | 'THROUGH_ISHA';

export interface Mute {
  /** The last prayer that the mute covers. */
  prayer: AdhanPrayer;
  /** That prayer's time. */
  endsAt: number;
}

function listUpcomingAdhans(timeline: Timeline, now: number): AdhanAlert[] {
  return listAdhanAlerts(timeline).filter(({ targetTime }) => targetTime > now);
}

/** Returns null for THROUGH_ISHA between Isha and midnight, when tonight's has passed. */
export function findLastMutedPrayer(
  timeline: Timeline,
  now: number,
  scope: MuteScope,
): DatedPrayer | null {
  const adhan = listUpcomingAdhans(timeline, now).find(
    ({ prayer, date }) =>
      scope === 'NEXT_ADHAN' ||
      (prayer === 'Isha' && date !== timeline.tomorrow.date),
  );
  return adhan ? { prayer: adhan.prayer, date: adhan.date } : null;
}

/** Returns the mute that ends with `lastPrayer`, or null if that is outside the timeline. */
export function resolveMute(
  timeline: Timeline,
  lastPrayer: DatedPrayer,
): Mute | null {
  const adhan = listAdhanAlerts(timeline).find(alert =>
    isSamePrayer(alert, lastPrayer),
  );
  return adhan ? { prayer: adhan.prayer, endsAt: adhan.targetTime } : null;
}

/** Returns the mute that `scope` would start at `now`, or null if it covers no prayer. */
export function getMute(
  timeline: Timeline,
  now: number,
  scope: MuteScope,
): Mute | null {
  const lastPrayer = findLastMutedPrayer(timeline, now, scope);
  return lastPrayer && resolveMute(timeline, lastPrayer);
}

/** True once `lastPrayer` has passed, and when the clock is set back to an earlier day's. */
export function hasMuteEnded(
  timeline: Timeline,
  now: number,
  lastPrayer: DatedPrayer,
): boolean {
  const nextOccurrence = listUpcomingAdhans(timeline, now).find(
    ({ prayer }) => prayer === lastPrayer.prayer,
  );
  return nextOccurrence?.date !== lastPrayer.date;
}
