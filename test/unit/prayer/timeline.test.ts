import { computePrayerDays } from '../../../src/prayer/computePrayerDays';
import {
  buildTimeline,
  getCurrentHijriDay,
  getPeriodProgress,
  getPrayerPeriod,
  getPrayerTime,
} from '../../../src/prayer/timeline';
import { addDays } from '../../../src/time/calendarDates';
import { toInstant } from '../../../src/time/zones';
import { LONDON } from '../../support/households';
import { createSettings, listInstants, REYKJAVIK } from './prayerSupport';

const DAYS = computePrayerDays(LONDON, '2027-01-14', 3);
const TIMELINE = buildTimeline(DAYS, '2027-01-15');

/** Returns the timeline of `date`, and the instant of `wallTime` on it. */
function createTimelineAt(settings, date, wallTime) {
  return {
    timeline: buildTimeline(
      computePrayerDays(settings, addDays(date, -1), 3),
      date,
    ),
    now: toInstant(date, wallTime, settings.timezone),
  };
}

const formatEntry = ({ prayer, day }) => `${prayer} of ${day.date}`;

describe('buildTimeline', () => {
  test('lists the times of yesterday, today and tomorrow in order', () => {
    expect(TIMELINE.entries.map(entry => entry.time)).toEqual(
      DAYS.flatMap(listInstants),
    );
  });

  test.each([
    ['yesterday', '2027-01-14'],
    ['tomorrow', '2027-01-16'],
    ['today', '2027-02-01'],
  ])('returns null when the days lack %s', (_missingDay, date) => {
    expect(buildTimeline(DAYS, date)).toBeNull();
  });
});

describe('getPrayerPeriod', () => {
  test.each([
    ['00:00', 'Isha of 2027-01-14', 'Fajr of 2027-01-15'],
    ['07:00', 'Fajr of 2027-01-15', 'Sunrise of 2027-01-15'],
    ['10:00', 'Sunrise of 2027-01-15', 'Dhuhr of 2027-01-15'],
    ['23:59', 'Isha of 2027-01-15', 'Fajr of 2027-01-16'],
  ])('at %s runs from %s to %s', (wallTime, expectedPrevious, expectedNext) => {
    const { previous, next } = getPrayerPeriod(
      TIMELINE,
      toInstant('2027-01-15', wallTime, LONDON.timezone),
    );
    expect([previous, next].map(formatEntry)).toEqual([
      expectedPrevious,
      expectedNext,
    ]);
  });

  test("advances at the prayer's exact instant", () => {
    const dhuhr = getPrayerTime(TIMELINE.today, 'Dhuhr');
    expect(getPrayerPeriod(TIMELINE, dhuhr - 1).next.prayer).toBe('Dhuhr');
    expect(getPrayerPeriod(TIMELINE, dhuhr).next.prayer).toBe('Asr');
  });

  test("has yesterday's Isha next when it falls after midnight", () => {
    const paris = createSettings(48.8566, 2.3522, 'Europe/Paris', {
      highLatitudeRule: 'MIDDLE_OF_NIGHT',
    });
    const { timeline, now } = createTimelineAt(paris, '2027-06-22', '00:45');
    expect(formatEntry(getPrayerPeriod(timeline, now).next)).toBe(
      'Isha of 2027-06-21',
    );
  });

  test("has yesterday's Maghrib next when it falls after midnight", () => {
    const { timeline, now } = createTimelineAt(
      REYKJAVIK,
      '2027-06-22',
      '00:01',
    );
    expect(formatEntry(getPrayerPeriod(timeline, now).next)).toBe(
      'Maghrib of 2027-06-21',
    );
  });
});

describe('getPeriodProgress', () => {
  test.each([
    [500, 0],
    [1000, 0],
    [1250, 0.25],
    [2000, 1],
    [2500, 1],
  ])('at %i, between 1000 and 2000, is %d', (now, expectedProgress) => {
    const period = { previous: { time: 1000 }, next: { time: 2000 } };
    expect(getPeriodProgress(period, now)).toBe(expectedProgress);
  });
});

describe('getCurrentHijriDay', () => {
  test('advances at Maghrib', () => {
    const maghrib = getPrayerTime(TIMELINE.today, 'Maghrib');
    expect(getCurrentHijriDay(TIMELINE, maghrib - 1)).toBe(TIMELINE.today);
    expect(getCurrentHijriDay(TIMELINE, maghrib)).toBe(TIMELINE.tomorrow);
  });

  test('does not advance again at midnight', () => {
    expect(getCurrentHijriDay(TIMELINE, Date.parse('2027-01-15T00:00Z'))).toBe(
      TIMELINE.today,
    );
  });

  test('waits for a Maghrib that falls after midnight', () => {
    const { timeline, now } = createTimelineAt(
      REYKJAVIK,
      '2027-06-22',
      '00:01',
    );
    expect(getCurrentHijriDay(timeline, now)).toBe(timeline.yesterday);
  });
});
