import { pick } from 'lodash-es';
import { computePrayerDays } from '../prayer/computePrayerDays';
import type { PrayerDay } from '../prayer/prayerDay';
import { buildTimeline, type Timeline } from '../prayer/timeline';
import type { Settings } from '../settings/settings';
import type { PersistentStore } from '../storage/persistentStore';
import type { PrayerDayCache } from '../storage/records';
import { addDays } from '../time/calendarDates';

const SCHEDULE_DAY_COUNT = 30;

const CALCULATION_FIELDS = [
  'latitude',
  'longitude',
  'timezone',
  'method',
  'asrSchool',
  'highLatitudeRule',
  'adjustments',
  'hijriOffset',
  'hijriMonthLengths',
] as const;

export interface Schedule {
  /** Identifies every input of the calculation. */
  cacheKey: string;
  /** Today, in the location's zone. */
  date: string;
  /** Thirty days from `date`. */
  days: PrayerDay[];
  /** Null without a location, and when `date` is outside the hijri table. */
  timeline: Timeline | null;
}

interface ScheduleInputs {
  settings: Settings;
  date: string;
  /** Part of the cache key, because a new build can bring new zone rules. */
  builtAt: number;
}

/** Reads the days from `cache` when they match the inputs; otherwise computes and caches them. */
export function loadSchedule(
  cache: PersistentStore<PrayerDayCache>,
  { settings, date, builtAt }: ScheduleInputs,
): Schedule {
  const cacheKey = JSON.stringify([
    builtAt,
    date,
    pick(settings, CALCULATION_FIELDS),
  ]);
  const { entry } = cache.get();
  const daysFromYesterday =
    entry?.cacheKey === cacheKey
      ? entry.days
      : computePrayerDays(settings, addDays(date, -1), SCHEDULE_DAY_COUNT + 1);
  cache.update({
    entry:
      daysFromYesterday.length > 0
        ? { cacheKey, days: daysFromYesterday }
        : null,
  });
  return {
    cacheKey,
    date,
    days: daysFromYesterday.filter(day => day.date >= date),
    timeline: buildTimeline(daysFromYesterday, date),
  };
}
