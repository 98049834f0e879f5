import type { TFunction } from 'i18next';
import type { PrayerDay } from '../prayer/prayerDay';
import { getWeekday, splitDate } from '../time/calendarDates';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  padTwoDigits,
  splitDuration,
} from '../time/durations';
import { getWallTime } from '../time/zones';
import { localizeDigits } from './digits';
import type { Locale } from './locale';

export interface TimeParts {
  digits: string;
  /** AM or PM; null on a 24-hour clock. */
  dayPeriod: string | null;
}

export interface DateOptions {
  weekday?: 'long' | 'short';
  withYear?: boolean;
}

type HijriDate = Pick<PrayerDay, 'hijriDay' | 'hijriMonth' | 'hijriYear'>;

/** Formats numbers, times and dates in the locale's language, digits and zone. */
export function createFormatter(t: TFunction, locale: Locale) {
  const names = {
    long: t('calendar.weekdays', { returnObjects: true }),
    short: t('calendar.shortWeekdays', { returnObjects: true }),
    months: t('calendar.months', { returnObjects: true }),
    hijriMonths: t('calendar.hijriMonths', { returnObjects: true }),
  };

  function formatDigits(value: string | number): string {
    return localizeDigits(value, locale.digitSystem);
  }

  function formatDecimal(value: number | string): string {
    const westernSeparator = t('common.decimalSeparator');
    return formatDigits(value).replace(
      '.',
      locale.digitSystem === 'WESTERN' ? westernSeparator : '٫',
    );
  }

  function formatTimeParts(
    instant: number,
    timezone = locale.timezone,
  ): TimeParts {
    const { hour, minute } = getWallTime(instant, timezone);
    const hourText = locale.uses24HourClock
      ? padTwoDigits(hour)
      : hour % 12 || 12;
    return {
      digits: formatDigits(`${hourText}:${padTwoDigits(minute)}`),
      dayPeriod: locale.uses24HourClock
        ? null
        : t(hour < 12 ? 'calendar.am' : 'calendar.pm'),
    };
  }

  function formatTime(instant: number, timezone = locale.timezone): string {
    const { digits, dayPeriod } = formatTimeParts(instant, timezone);
    return dayPeriod ? `${digits}\u00A0${dayPeriod}` : digits;
  }

  function formatDate(
    date: string,
    { weekday, withYear }: DateOptions = {},
  ): string {
    const { year, month, day } = splitDate(date);
    const dayAndMonth = t('calendar.dayAndMonth', {
      day,
      month: names.months[month - 1],
    });
    const text = withYear
      ? t('calendar.withYear', { date: dayAndMonth, year })
      : dayAndMonth;
    return weekday
      ? t('calendar.withWeekday', {
          date: text,
          weekday: names[weekday][getWeekday(date)],
        })
      : text;
  }

  function formatHijriDate(
    { hijriDay, hijriMonth, hijriYear }: HijriDate,
    { withYear = true } = {},
  ): string {
    const date = t('calendar.dayAndMonth', {
      day: hijriDay,
      month: formatHijriMonth(hijriMonth),
    });
    return withYear ? t('calendar.withYear', { date, year: hijriYear }) : date;
  }

  function formatHijriMonth(hijriMonth: number): string {
    return names.hijriMonths[hijriMonth - 1] ?? '';
  }

  /** "11h 54m". Rounds up, so the last minute reads "1m". */
  function formatDuration(durationMs: number): string {
    const { hours, minutes } = splitDuration(
      Math.ceil(durationMs / MINUTE_MS) * MINUTE_MS,
    );
    return hours > 0
      ? t('calendar.duration.hoursAndMinutes', { hours, minutes })
      : t('calendar.duration.minutes', { minutes });
  }

  /** "1:16:42", or "16:42" under an hour. */
  function formatTimer(durationMs: number): string {
    const { hours, minutes, seconds } = splitDuration(durationMs);
    const leadingFields =
      hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
    return formatDigits(`${leadingFields}:${padTwoDigits(seconds)}`);
  }

  /** "9 h ago". */
  function formatAge(ageMs: number): string {
    if (ageMs >= 2 * DAY_MS) {
      return t('calendar.age.days', { count: Math.floor(ageMs / DAY_MS) });
    }
    if (ageMs >= HOUR_MS) {
      return t('calendar.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
    }
    if (ageMs >= MINUTE_MS) {
      return t('calendar.age.minutes', {
        count: Math.floor(ageMs / MINUTE_MS),
      });
    }
    return t('calendar.age.justNow');
  }

  /** Joins the parts that are present. A middle dot would read as an Arabic-Indic zero. */
  function joinParts(parts: (string | null | undefined | false)[]): string {
    const latinSeparator = locale.digitSystem === 'WESTERN' ? ' · ' : ', ';
    return parts
      .filter(Boolean)
      .join(locale.direction === 'rtl' ? '، ' : latinSeparator);
  }

  return {
    formatDigits,
    formatDecimal,
    formatTimeParts,
    formatTime,
    formatDate,
    formatHijriDate,
    formatHijriMonth,
    formatDuration,
    formatTimer,
    formatAge,
    joinParts,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
