import type { TFunction } from 'i18next';
import { getCurrentEvent, listUpcomingEvents } from '../hijri/islamicEvents';
import { computePrayerDays } from '../prayer/computePrayerDays';
import { buildTimeline, getPrayerTime } from '../prayer/timeline';
import type { Settings } from '../settings/settings';
import { addDays } from '../time/calendarDates';
import { toInstant } from '../time/zones';
import { describeEvent, type EventText } from './eventText';

const MORNING_WALL_TIME = '09:00';

export interface EventNotification extends EventText {
  /** The same after a change of settings, so that scheduling it again replaces it. */
  id: string;
  at: number;
}

/** Each notification says what the Clock's banner says at its instant. */
function listDateNotifications(
  t: TFunction,
  date: string,
  settings: Settings,
): EventNotification[] {
  const days = computePrayerDays(settings, addDays(date, -1), 3);
  const timeline = buildTimeline(days, date);
  if (!timeline) {
    return [];
  }
  const instants = {
    eve: getPrayerTime(timeline.yesterday, 'Maghrib'),
    day: toInstant(date, MORNING_WALL_TIME, settings.timezone),
  };
  return Object.entries(instants).flatMap(([suffix, at]) => {
    const currentEvent = getCurrentEvent(timeline, at, settings);
    if (!currentEvent) {
      return [];
    }
    const id = `${currentEvent.event.id}-${currentEvent.hijriYear}-${suffix}`;
    return { id, at, ...describeEvent(t, currentEvent) };
  });
}

/**
 * Lists both notifications of each enabled event's next occurrence from `date`.
 * That makes at most 20, and Android allows 50 to be pending.
 */
export function listEventNotifications(
  t: TFunction,
  date: string,
  settings: Settings,
): EventNotification[] {
  return listUpcomingEvents(date, settings).flatMap(upcomingEvent =>
    listDateNotifications(t, upcomingEvent.date, settings),
  );
}
