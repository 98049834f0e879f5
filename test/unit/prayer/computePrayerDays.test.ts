import { computePrayerDays } from '../../../src/prayer/computePrayerDays';
import { PRAYER_NAMES } from '../../../src/prayer/prayerDay';
import { getPrayerTime } from '../../../src/prayer/timeline';
import { DEFAULT_SETTINGS } from '../../../src/settings/defaultSettings';
import { MINUTE_MS } from '../../../src/time/durations';
import { getLocalDate, getWallTime } from '../../../src/time/zones';
import { LONDON, MAKKAH } from '../../support/households';
import {
  APIA,
  computeDay,
  computeWallTimes,
  createSettings,
  getMinutesBetween,
  listErrorMinutes,
  listGapMinutes,
  listInstants,
  REYKJAVIK,
} from './prayerSupport';

const listDates = days => days.map(day => day.date);

function applyAdjustments(settings, adjustments) {
  return {
    ...settings,
    adjustments: { ...settings.adjustments, ...adjustments },
  };
}

function listHoursBetweenDhuhrs(days) {
  const dhuhrTimes = days.map(day => getPrayerTime(day, 'Dhuhr'));
  return listGapMinutes(dhuhrTimes).map(minutes => Math.round(minutes / 60));
}

describe('the range of dates', () => {
  test('is consecutive from startDate', () => {
    expect(listDates(computePrayerDays(LONDON, '2028-02-28', 3))).toEqual([
      '2028-02-28',
      '2028-02-29',
      '2028-03-01',
    ]);
  });

  test('is empty without a location', () => {
    expect(computePrayerDays(DEFAULT_SETTINGS, '2027-01-15', 30)).toEqual([]);
  });

  test.each(['1970-01-01', '2200-01-01'])(
    'is empty on %s, outside the hijri table',
    date => {
      expect(computePrayerDays(LONDON, date, 30)).toEqual([]);
    },
  );

  test('starts where the hijri table does', () => {
    expect(listDates(computePrayerDays(LONDON, '1999-04-15', 3))).toEqual([
      '1999-04-17',
    ]);
  });
});

describe('zones', () => {
  test("a DST day's times all use the new offset", () => {
    const toronto = createSettings(43.6532, -79.3832, 'America/Toronto', {
      method: 'ISNA',
    });
    const errorMinutes = listErrorMinutes(
      toronto,
      '2022-03-13',
      '06:15 07:33 13:28 16:45 19:21 20:40',
    );
    expect(Math.max(...errorMinutes)).toBeLessThanOrEqual(1);
  });

  test('Casablanca is on UTC in 2027, whatever the tzdata of the device', () => {
    expect(
      getWallTime(Date.parse('2027-01-09T12:00Z'), 'Africa/Casablanca'),
    ).toEqual({ hour: 12, minute: 0 });
  });

  test('Apia, across the date line, has the times of its own sun', () => {
    expect(computeWallTimes(APIA, '2027-01-15')).toBe(
      '04:52 06:10 12:37 15:58 19:02 20:15',
    );
  });

  test.each(['2011-12-29', '2011-12-31', '2027-01-15'])(
    "Apia's times for %s all fall on that date",
    date => {
      const localDates = listInstants(computeDay(APIA, date)).map(instant =>
        getLocalDate(instant, APIA.timezone),
      );
      expect(localDates).toEqual(Array(6).fill(date));
    },
  );

  test('the date that Samoa skipped is omitted', () => {
    expect(listDates(computePrayerDays(APIA, '2011-12-29', 3))).toEqual([
      '2011-12-29',
      '2011-12-31',
    ]);
  });

  test.each(['2027-03-13', '2027-11-06'])(
    'DST after %s keeps one Dhuhr a day, in a zone twelve hours from the longitude',
    startDate => {
      const settings = createSettings(30, 112.5, 'America/New_York');
      expect(
        listHoursBetweenDhuhrs(computePrayerDays(settings, startDate, 3)),
      ).toEqual([24, 24]);
    },
  );

  test('a Maghrib after midnight belongs to the date before', () => {
    const maghrib = getPrayerTime(
      computeDay(REYKJAVIK, '2027-06-21'),
      'Maghrib',
    );
    expect(getLocalDate(maghrib, REYKJAVIK.timezone)).toBe('2027-06-22');
  });
});

describe('adjustments', () => {
  test.each(
    PRAYER_NAMES.flatMap(prayer => [
      [prayer, -30],
      [prayer, 30],
    ]),
  )('%s moves alone, by %i minutes', (prayer, minutes) => {
    const day = computeDay(MAKKAH, '2027-02-08');
    const expectedTime = new Date(
      getPrayerTime(day, prayer) + minutes * MINUTE_MS,
    ).toISOString();
    const settings = applyAdjustments(MAKKAH, { [prayer]: minutes });
    expect(computeDay(settings, '2027-02-08').times).toEqual({
      ...day.times,
      [prayer]: expectedTime,
    });
  });

  test('Isha yields to the next Fajr', () => {
    const settings = applyAdjustments(
      { ...LONDON, highLatitudeRule: 'MIDDLE_OF_NIGHT' },
      { Fajr: -10, Isha: 30 },
    );
    expect(computeWallTimes(settings, '2027-06-21', ['Isha'])).toBe('00:51');
    expect(computeWallTimes(settings, '2027-06-22', ['Fajr'])).toBe('00:52');
  });

  test('Fajr yields to Sunrise', () => {
    const settings = { ...REYKJAVIK, highLatitudeRule: 'SEVENTH_OF_NIGHT' };
    const day = computeDay(
      applyAdjustments(settings, { Fajr: 30 }),
      '2027-06-21',
    );
    expect(day.times.Sunrise).toBe(
      computeDay(settings, '2027-06-21').times.Sunrise,
    );
    expect(getMinutesBetween(day, 'Fajr', 'Sunrise')).toBe(1);
  });

  test('an earlier Fajr does not pull Maghrib forward in a very short night', () => {
    const lulea = createSettings(65.5848, 22.1547, 'Europe/Stockholm');
    const settings = applyAdjustments(lulea, { Maghrib: 30 });
    const day = computeDay(
      applyAdjustments(settings, { Fajr: -30, Sunrise: -30 }),
      '2027-06-21',
    );
    expect(day.times.Maghrib).toBe(
      computeDay(settings, '2027-06-21').times.Maghrib,
    );
  });
});

describe('the hijri date', () => {
  test("an offset of -1 makes 2023-03-23 the 30th of Sha'ban", () => {
    expect(
      computeDay({ ...MAKKAH, hijriOffset: -1 }, '2023-03-23'),
    ).toMatchObject({ hijriDay: 30, hijriMonth: 8, hijriYear: 1444 });
  });

  test('a Ramadan 1448 of 30 days puts Eid on 2027-03-10', () => {
    const settings = { ...MAKKAH, hijriMonthLengths: { '1448-09': 30 } };
    expect(computePrayerDays(settings, '2027-03-09', 2)).toMatchObject([
      { hijriDay: 30, hijriMonth: 9 },
      { hijriDay: 1, hijriMonth: 10 },
    ]);
  });
});
