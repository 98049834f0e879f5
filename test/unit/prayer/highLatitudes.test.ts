import { computePrayerDays } from '../../../src/prayer/computePrayerDays';
import { PRAYER_NAMES } from '../../../src/prayer/prayerDay';
import { getPrayerTime } from '../../../src/prayer/timeline';
import { HIGH_LATITUDE_RULES } from '../../../src/settings/settings';
import { LONDON } from '../../support/households';
import { createReferenceSun } from '../../support/referenceSun';
import {
  computeDay,
  computeWallTimes,
  createSettings,
  getMinutesBetween,
  listGapMinutes,
  listInstants,
  REYKJAVIK,
  TROMSO,
} from './prayerSupport';

const MIDSUMMER = '2027-06-21';

/** The minutes from Maghrib on `date` to the next Sunrise. */
function computeNightMinutes(settings, date) {
  const [day, nextDay] = computePrayerDays(settings, date, 2);
  return listGapMinutes([
    getPrayerTime(day, 'Maghrib'),
    getPrayerTime(nextDay, 'Sunrise'),
  ])[0];
}

function expectShareOfNight(
  settings,
  firstPrayer,
  secondPrayer,
  nightFraction,
) {
  const minutes = getMinutesBetween(
    computeDay(settings, MIDSUMMER),
    firstPrayer,
    secondPrayer,
  );
  const expectedMinutes =
    computeNightMinutes(settings, MIDSUMMER) * nightFraction;
  expect(Math.abs(minutes - expectedMinutes)).toBeLessThan(2);
}

/** The largest change of any prayer's time of day between consecutive `days`. */
function getMaxDailyChangeMinutes(days) {
  const gapMinutes = PRAYER_NAMES.flatMap(prayer =>
    listGapMinutes(days.map(day => getPrayerTime(day, prayer))),
  );
  return Math.max(...gapMinutes.map(gap => Math.abs(gap - 24 * 60)));
}

describe('a night without full darkness', () => {
  test('gives London a Fajr and an Isha by default', () => {
    expect(computeWallTimes(LONDON, MIDSUMMER, ['Fajr', 'Isha'])).toBe(
      '02:31 23:27',
    );
  });

  test.each([
    ['TWILIGHT_ANGLE', 18 / 60, 17 / 60],
    ['SEVENTH_OF_NIGHT', 1 / 7, 1 / 7],
    ['MIDDLE_OF_NIGHT', 1 / 2, 1 / 2],
  ])(
    'is divided by the rule %s',
    (highLatitudeRule, fajrFraction, ishaFraction) => {
      const settings = { ...LONDON, highLatitudeRule };
      expectShareOfNight(settings, 'Fajr', 'Sunrise', fajrFraction);
      expectShareOfNight(settings, 'Maghrib', 'Isha', ishaFraction);
    },
  );

  test.each(HIGH_LATITUDE_RULES)(
    'has Fajr and Isha marked as estimated under %s',
    highLatitudeRule => {
      expect(
        computeDay({ ...LONDON, highLatitudeRule }, MIDSUMMER).estimatedPrayers,
      ).toEqual(['Fajr', 'Isha']);
    },
  );

  test('limits an interval Isha to the middle of the night', () => {
    const oulu = createSettings(65.0121, 25.4651, 'Europe/Helsinki', {
      method: 'UMM_AL_QURA',
    });
    expectShareOfNight(oulu, 'Maghrib', 'Isha', 1 / 2);
  });

  test.each(HIGH_LATITUDE_RULES)(
    "leaves time between Tehran's Maghrib and Isha under %s",
    highLatitudeRule => {
      const day = computeDay(
        { ...REYKJAVIK, method: 'TEHRAN', highLatitudeRule },
        MIDSUMMER,
      );
      expect(getMinutesBetween(day, 'Maghrib', 'Isha')).toBeGreaterThan(15);
    },
  );

  test('is divided in sevenths by the Moonsighting Committee above 55°', () => {
    const settings = { ...REYKJAVIK, method: 'MOONSIGHTING' };
    const { Fajr, Isha } = computeDay(
      { ...REYKJAVIK, highLatitudeRule: 'SEVENTH_OF_NIGHT' },
      MIDSUMMER,
    ).times;
    expect(computeDay(settings, MIDSUMMER).times).toMatchObject({ Fajr, Isha });
  });

  test('needs no estimate from the Moonsighting Committee below 55°', () => {
    expect(
      computeDay({ ...LONDON, method: 'MOONSIGHTING' }, MIDSUMMER)
        .estimatedPrayers,
    ).toEqual([]);
  });
});

test('a dark night marks no time as estimated', () => {
  expect(computeDay(LONDON, '2027-01-15').estimatedPrayers).toEqual([]);
});

describe('the midnight sun', () => {
  const lapland = createSettings(66.7222, 17.7189, 'Europe/Stockholm');

  test('leaves half an hour between the six times at midsummer', () => {
    const instants = listInstants(computeDay(lapland, '2020-06-21'));
    expect(Math.min(...listGapMinutes(instants))).toBeGreaterThan(30);
  });

  test('marks the four times that depend on the night', () => {
    expect(computeDay(lapland, '2020-06-21').estimatedPrayers).toEqual([
      'Fajr',
      'Sunrise',
      'Maghrib',
      'Isha',
    ]);
  });

  test.each([
    [69.6, MIDSUMMER],
    [90, MIDSUMMER],
    [-77.8, '2027-12-21'],
  ])(
    'gets a night of over two hours at latitude %d on %s',
    (latitude, date) => {
      expect(
        computeNightMinutes(createSettings(latitude, 0, 'UTC'), date),
      ).toBeGreaterThan(120);
    },
  );

  test("leaves an hour for the Hanafi Asr at the pole, where shadows don't lengthen", () => {
    const day = computeDay(
      createSettings(90, 0, 'UTC', { asrSchool: 'HANAFI' }),
      MIDSUMMER,
    );
    expect(getMinutesBetween(day, 'Asr', 'Maghrib')).toBeGreaterThan(60);
  });
});

describe('the polar night', () => {
  test('marks every time but Dhuhr', () => {
    expect(computeDay(TROMSO, '2026-12-21').estimatedPrayers).toEqual([
      'Fajr',
      'Sunrise',
      'Asr',
      'Maghrib',
      'Isha',
    ]);
  });

  test('keeps Asr between Dhuhr and Maghrib when the sun barely rises', () => {
    const day = computeDay(TROMSO, '2026-01-19');
    expect(day.times.Asr).toMatch(/^2026-01-19/);
    expect(getMinutesBetween(day, 'Dhuhr', 'Asr')).toBeGreaterThan(5);
    expect(getMinutesBetween(day, 'Asr', 'Maghrib')).toBeGreaterThan(5);
  });
});

describe('from one day to the next in Tromsø', () => {
  test('no time moves over 8 minutes into, through and out of the polar night', () => {
    expect(
      getMaxDailyChangeMinutes(computePrayerDays(TROMSO, '2026-11-01', 100)),
    ).toBeLessThanOrEqual(8);
  });

  test('no time moves over 2 minutes in the weeks around midsummer', () => {
    expect(
      getMaxDailyChangeMinutes(computePrayerDays(TROMSO, '2027-05-25', 55)),
    ).toBeLessThanOrEqual(2);
  });

  // The last real sunset can be 35 minutes later than the one before it.
  test('no time moves faster than a real sunset at either end of the midnight sun', () => {
    expect(
      getMaxDailyChangeMinutes(
        computePrayerDays(TROMSO, '2027-01-01', 4 * 365),
      ),
    ).toBeLessThanOrEqual(35);
  });
});

test.each(['MWL', 'TURKEY', 'INDONESIA', 'TEHRAN'])(
  "%s's Maghrib is before sunset on no day of a year in Tromsø",
  method => {
    const sun = createReferenceSun(TROMSO);
    const earlyDays = computePrayerDays(
      { ...TROMSO, method },
      '2027-01-01',
      365,
    ).filter(day => {
      const sunset = sun.findEarliestSunset(getPrayerTime(day, 'Dhuhr'));
      return sunset !== null && getPrayerTime(day, 'Maghrib') < sunset;
    });
    expect(earlyDays).toEqual([]);
  },
);
