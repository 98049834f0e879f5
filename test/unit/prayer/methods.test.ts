import { getSeasonalTwilightMs } from '../../../src/prayer/seasonalTwilight';
import { getPrayerTime } from '../../../src/prayer/timeline';
import { HIGH_LATITUDE_RULES } from '../../../src/settings/settings';
import { toEpochDay } from '../../../src/time/calendarDates';
import { MINUTE_MS, SECOND_MS } from '../../../src/time/durations';
import { MAKKAH } from '../../support/households';
import { createReferenceSun } from '../../support/referenceSun';
import {
  computeDay,
  computeWallTimes,
  createSettings,
  getMinutesBetween,
} from './prayerSupport';

describe('angles', () => {
  const settings = createSettings(35, 0, 'UTC');
  const sun = createReferenceSun(settings);
  const midnight = Date.parse('2027-04-01T00:00Z');
  const noon = Date.parse('2027-04-01T12:00Z');
  const computeTime = (method, prayer) =>
    getPrayerTime(computeDay({ ...settings, method }, '2027-04-01'), prayer);

  test.each([
    ['MWL', 18, 17],
    ['ISNA', 15, 15],
    ['KARACHI', 18, 18],
    ['FRANCE', 12, 12],
    ['EGYPT', 19.5, 17.5],
    ['KUWAIT', 18, 17.5],
    ['TEHRAN', 17.7, 14],
    ['JAFARI', 16, 14],
  ])(
    '%s has Fajr at %d° and Isha at %d°, to the nearest minute',
    (method, fajrAngle, ishaAngle) => {
      const fajrErrorMs =
        computeTime(method, 'Fajr') - sun.findRising(midnight, -fajrAngle);
      const ishaErrorMs =
        computeTime(method, 'Isha') - sun.findSetting(noon, -ishaAngle);
      expect(Math.abs(fajrErrorMs)).toBeLessThan(35 * SECOND_MS);
      expect(Math.abs(ishaErrorMs)).toBeLessThan(35 * SECOND_MS);
    },
  );

  test.each([
    ['TEHRAN', 4.5],
    ['JAFARI', 4],
  ])('%s has Maghrib at %d°', (method, angle) => {
    const errorMs =
      computeTime(method, 'Maghrib') - sun.findSetting(noon, -angle);
    expect(Math.abs(errorMs)).toBeLessThan(MINUTE_MS);
  });
});

describe("Umm al-Qura's Isha", () => {
  const getIntervalMinutes = (overrides, date) =>
    getMinutesBetween(
      computeDay({ ...MAKKAH, ...overrides }, date),
      'Maghrib',
      'Isha',
    );

  test.each([
    ['the eve of Ramadan', '2027-02-07', '18:14 19:44'],
    ['1 Ramadan', '2027-02-08', '18:15 20:15'],
    ['the eve of Eid', '2027-03-08', '18:28 20:28'],
    ['Eid', '2027-03-09', '18:28 19:58'],
  ])("equals KACST's timetable on %s", (_label, date, expectedTimes) => {
    expect(computeWallTimes(MAKKAH, date, ['Maghrib', 'Isha'])).toBe(
      expectedTimes,
    );
  });

  test('follows the hijri offset', () => {
    expect(getIntervalMinutes({ hijriOffset: -1 }, '2027-02-08')).toBe(90);
    expect(getIntervalMinutes({ hijriOffset: -1 }, '2027-03-09')).toBe(120);
  });

  test('follows a confirmed 30th of Ramadan', () => {
    expect(
      getIntervalMinutes(
        { hijriMonthLengths: { '1448-09': 30 } },
        '2027-03-09',
      ),
    ).toBe(120);
  });

  test.each(HIGH_LATITUDE_RULES)(
    'keeps its 120 minutes in a summer Ramadan under %s',
    highLatitudeRule => {
      expect(getIntervalMinutes({ highLatitudeRule }, '2016-06-21')).toBe(120);
    },
  );
});

test("Qatar's Isha is 90 minutes after Maghrib, in Ramadan too", () => {
  const doha = createSettings(25.2854, 51.531, 'Asia/Qatar', {
    method: 'QATAR',
  });
  expect(
    getMinutesBetween(computeDay(doha, '2027-02-20'), 'Maghrib', 'Isha'),
  ).toBe(90);
});

describe("the Moonsighting Committee's twilight", () => {
  const getMinutes = (prayer, date, latitude) =>
    getSeasonalTwilightMs(prayer, toEpochDay(date), latitude) / MINUTE_MS;

  test('lasts 75 minutes at the equator', () => {
    expect(getMinutes('Fajr', '2027-04-01', 0)).toBe(75);
  });

  test.each([
    ['2026-12-21', 103.65, 100.6],
    ['2027-03-22', 94.44, 77.05],
    ['2027-05-07', 107.74, 65.79],
    ['2027-06-22', 123.1, 81.14],
    ['2027-08-07', 107.74, 65.79],
    ['2027-09-22', 94.44, 77.05],
  ])(
    'on %s at 55° lasts %d minutes at Fajr and %d at Isha',
    (date, fajrMinutes, ishaMinutes) => {
      expect(getMinutes('Fajr', date, 55)).toBeCloseTo(fajrMinutes);
      expect(getMinutes('Isha', date, 55)).toBeCloseTo(ishaMinutes);
    },
  );

  test('has its winter in June south of the equator', () => {
    expect(getMinutes('Fajr', '2027-06-21', -40)).toBe(
      getMinutes('Fajr', '2027-12-21', 40),
    );
  });
});
