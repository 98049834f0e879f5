import { sortBy } from 'lodash-es';
import type { PrayerDay } from '../prayer/prayerDay';
import {
  getCurrentHijriDay,
  getPrayerTime,
  type Timeline,
} from '../prayer/timeline';
import type { Settings } from '../settings/settings';
import { getLocalDate } from '../time/zones';
import {
  getMonthKey,
  toGregorianDate,
  toHijriDate,
  type HijriSettings,
} from './hijriCalendar';

/** `id` is also the key of the event's name and text. A NIGHT event is the night before its day. */
export const ISLAMIC_EVENTS = [
  { id: 'newYear', hijriMonth: 1, hijriDay: 1, period: 'DAY' },
  { id: 'ashura', hijriMonth: 1, hijriDay: 10, period: 'DAY' },
  { id: 'mawlid', hijriMonth: 3, hijriDay: 12, period: 'DAY' },
  { id: 'israMiraj', hijriMonth: 7, hijriDay: 27, period: 'NIGHT' },
  { id: 'midShaban', hijriMonth: 8, hijriDay: 15, period: 'NIGHT' },
  { id: 'ramadanStart', hijriMonth: 9, hijriDay: 1, period: 'DAY' },
  { id: 'laylatAlQadr', hijriMonth: 9, hijriDay: 27, period: 'NIGHT' },
  { id: 'eidAlFitr', hijriMonth: 10, hijriDay: 1, period: 'DAY' },
  { id: 'arafah', hijriMonth: 12, hijriDay: 9, period: 'DAY' },
  { id: 'eidAlAdha', hijriMonth: 12, hijriDay: 10, period: 'DAY' },
] as const;

export type IslamicEvent = (typeof ISLAMIC_EVENTS)[number];

/** The events that wait for a moon sighting at the end of the month before theirs. */
const SIGHTED_EVENT_IDS: IslamicEvent['id'][] = [
  'ramadanStart',
  'eidAlFitr',
  'arafah',
  'eidAlAdha',
];

export interface UpcomingEvent {
  event: IslamicEvent;
  /** The date of the event's daytime. */
  date: string;
  hijriYear: number;
  /** True until the household has confirmed the length of the month before. */
  isExpected: boolean;
}

export type EventTiming = 'TONIGHT' | 'LAST_NIGHT' | 'TOMORROW' | 'TODAY';

export interface CurrentEvent extends UpcomingEvent {
  timing: EventTiming;
}

export function isEventEnabled(
  event: IslamicEvent,
  { eventNotifsOn, disabledEventIds }: Settings,
): boolean {
  return eventNotifsOn && !disabledEventIds.includes(event.id);
}

function isDateExpected(
  { id, hijriMonth }: IslamicEvent,
  hijriYear: number,
  { hijriMonthLengths }: HijriSettings,
): boolean {
  return (
    SIGHTED_EVENT_IDS.includes(id) &&
    !(getMonthKey(hijriYear, hijriMonth - 1) in hijriMonthLengths)
  );
}

function getEventTiming(
  event: IslamicEvent,
  day: PrayerDay,
  now: number,
  timezone: string,
): EventTiming {
  if (event.period === 'NIGHT') {
    return now < getPrayerTime(day, 'Fajr') ? 'TONIGHT' : 'LAST_NIGHT';
  }
  return getLocalDate(now, timezone) < day.date ? 'TOMORROW' : 'TODAY';
}

/** An event is current from the Maghrib on its eve to the next. Null if it is switched off. */
export function getCurrentEvent(
  timeline: Timeline,
  now: number,
  settings: Settings,
): CurrentEvent | null {
  const day = getCurrentHijriDay(timeline, now);
  const event = ISLAMIC_EVENTS.find(
    ({ hijriMonth, hijriDay }) =>
      hijriMonth === day.hijriMonth && hijriDay === day.hijriDay,
  );
  if (!event || !isEventEnabled(event, settings)) {
    return null;
  }
  return {
    event,
    date: day.date,
    hijriYear: day.hijriYear,
    isExpected: isDateExpected(event, day.hijriYear, settings),
    timing: getEventTiming(event, day, now, settings.timezone),
  };
}

/** Lists each event's first occurrence on or after `date`, by date, switched off or not. */
export function listUpcomingEvents(
  date: string,
  settings: HijriSettings,
): UpcomingEvent[] {
  const today = toHijriDate(date, settings);
  if (!today) {
    return [];
  }
  const upcomingEvents = ISLAMIC_EVENTS.flatMap(event => {
    const hasPassed =
      event.hijriMonth === today.hijriMonth
        ? event.hijriDay < today.hijriDay
        : event.hijriMonth < today.hijriMonth;
    const hijriYear = today.hijriYear + (hasPassed ? 1 : 0);
    const eventDate = toGregorianDate({ ...event, hijriYear }, settings);
    const isExpected = isDateExpected(event, hijriYear, settings);
    return eventDate ? { event, date: eventDate, hijriYear, isExpected } : [];
  });
  return sortBy(upcomingEvents, 'date');
}
