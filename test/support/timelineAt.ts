import { computePrayerDays } from '../../src/prayer/computePrayerDays';
import { buildTimeline } from '../../src/prayer/timeline';
import { addDays } from '../../src/time/calendarDates';
import { getLocalDate } from '../../src/time/zones';

/** The timeline that the runtime holds at the instant `now`. */
export function buildTimelineAt(now, settings) {
  const date = getLocalDate(now, settings.timezone);
  return buildTimeline(computePrayerDays(settings, addDays(date, -1), 3), date);
}
