import type { IqamahDay } from '../../contract/mosque';
import { computePrayerDays } from '../../src/prayer/computePrayerDays';
import type { AdhanPrayer, PrayerDay } from '../../src/prayer/prayerDay';
import { DEFAULT_SETTINGS } from '../../src/settings/defaultSettings';
import { MINUTE_MS, padTwoDigits } from '../../src/time/durations';
import { getWallTime, toInstant } from '../../src/time/zones';
import type { SampleProfile } from './sampleProfiles';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const EARLIEST_ISHA_IQAMAH = '19:30';
const RAMADAN = 9;

export function computeSamplePrayerDays(
  { lat, lng, timezone }: SampleProfile,
  startDate: string,
  dayCount: number,
): PrayerDay[] {
  return computePrayerDays(
    { ...DEFAULT_SETTINGS, latitude: lat, longitude: lng, timezone },
    startDate,
    dayCount,
  );
}

export function isInRamadan(day: PrayerDay): boolean {
  return day.hijriMonth === RAMADAN;
}

function ceilToQuarterHour(instant: number): number {
  return Math.ceil(instant / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
}

export function createSampleIqamahDay(
  { id, timezone }: SampleProfile,
  day: PrayerDay,
): IqamahDay {
  const addToAdhan = (prayer: AdhanPrayer, minutes: number) =>
    Date.parse(day.times[prayer]) + minutes * MINUTE_MS;
  const formatTime = (instant: number) => {
    const { hour, minute } = getWallTime(instant, timezone);
    return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
  };
  const fajr = isInRamadan(day)
    ? addToAdhan('Fajr', 20)
    : ceilToQuarterHour(addToAdhan('Fajr', 40));
  const isha = Math.max(
    ceilToQuarterHour(addToAdhan('Isha', 15)),
    toInstant(day.date, EARLIEST_ISHA_IQAMAH, timezone),
  );
  return {
    mosqueId: id,
    date: day.date,
    times: {
      Fajr: formatTime(fajr),
      Dhuhr: formatTime(ceilToQuarterHour(addToAdhan('Dhuhr', 30))),
      Asr: formatTime(ceilToQuarterHour(addToAdhan('Asr', 35))),
      Maghrib: formatTime(addToAdhan('Maghrib', isInRamadan(day) ? 10 : 5)),
      Isha: formatTime(isha),
    },
  };
}
