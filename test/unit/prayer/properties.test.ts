import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { computePrayerDays } from '../../../src/prayer/computePrayerDays';
import { PRAYER_NAMES } from '../../../src/prayer/prayerDay';
import {
  buildTimeline,
  getPrayerPeriod,
  getPrayerTime,
} from '../../../src/prayer/timeline';
import { DEFAULT_SETTINGS } from '../../../src/settings/defaultSettings';
import {
  ADJUSTMENT_RANGE,
  ASR_SCHOOLS,
  HIGH_LATITUDE_RULES,
  HIJRI_OFFSET_RANGE,
  METHOD_IDS,
} from '../../../src/settings/settings';
import {
  addDays,
  fromEpochDay,
  toEpochDay,
} from '../../../src/time/calendarDates';
import { MINUTE_MS, SECOND_MS } from '../../../src/time/durations';
import {
  formatUtcOffset,
  listTimezones,
  toInstant,
} from '../../../src/time/zones';
import { createReferenceSun } from '../../support/referenceSun';
import { computeDay, listGapMinutes, listInstants } from './prayerSupport';

fc.configureGlobal({ seed: 1448, numRuns: 500 });

const createDegreesArbitrary = (min, max) =>
  fc
    .integer({ min: min * 1000, max: max * 1000 })
    .map(millidegrees => millidegrees / 1000);

const adjustmentArbitrary = fc.oneof(
  fc.integer(ADJUSTMENT_RANGE),
  fc.constantFrom(ADJUSTMENT_RANGE.min, 0, ADJUSTMENT_RANGE.max),
);

const settingsArbitrary = fc
  .record({
    latitude: fc.oneof(
      createDegreesArbitrary(-90, 90),
      createDegreesArbitrary(60, 72),
      createDegreesArbitrary(-90, -60),
      fc.constantFrom(-90, 90),
    ),
    longitude: fc.oneof(
      createDegreesArbitrary(-180, 180),
      fc.constantFrom(-180, 180),
    ),
    timezone: fc.oneof(
      fc.constantFrom(...listTimezones()),
      fc
        .integer({ min: -12 * 4, max: 14 * 4 })
        .map(quarterHours => formatUtcOffset(15 * quarterHours)),
    ),
    method: fc.constantFrom(...METHOD_IDS),
    asrSchool: fc.constantFrom(...ASR_SCHOOLS),
    highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
    adjustments: fc.record(
      Object.fromEntries(
        PRAYER_NAMES.map(prayer => [prayer, adjustmentArbitrary]),
      ),
    ),
    hijriOffset: fc.integer(HIJRI_OFFSET_RANGE),
  })
  .map(fields => ({ ...DEFAULT_SETTINGS, ...fields }));

const dateArbitrary = fc
  .noBias(
    fc.integer({
      min: toEpochDay('2012-01-02'),
      max: toEpochDay('2095-12-31'),
    }),
  )
  .map(fromEpochDay);

function assertForAnyInput(checkInput) {
  fc.assert(fc.property(settingsArbitrary, dateArbitrary, checkInput));
}

describe('for any coordinates, zone, date, method, rule and adjustments', () => {
  test('a date has six ISO instants on whole minutes', () => {
    assertForAnyInput((settings, date) => {
      const { times } = computeDay(settings, date);
      expect(Object.keys(times)).toEqual(PRAYER_NAMES);
      for (const time of Object.values(times)) {
        expect(new Date(time).toISOString()).toBe(time);
        expect(Date.parse(time) % MINUTE_MS).toBe(0);
      }
    });
  });

  test('times increase strictly, across days too', () => {
    assertForAnyInput((settings, date) => {
      const instants = computePrayerDays(settings, date, 30).flatMap(
        listInstants,
      );
      expect(instants).toHaveLength(180);
      expect(Math.min(...listGapMinutes(instants))).toBeGreaterThanOrEqual(1);
    });
  });

  test('no solar day is repeated or skipped', () => {
    assertForAnyInput((settings, date) => {
      const dhuhrTimes = computePrayerDays(settings, date, 30).map(day =>
        getPrayerTime(day, 'Dhuhr'),
      );
      const driftMinutes = listGapMinutes(dhuhrTimes).map(gap =>
        Math.abs(gap - 24 * 60),
      );
      expect(Math.max(...driftMinutes)).toBeLessThanOrEqual(1);
    });
  });

  test('a date has the same result alone and in a range', () => {
    assertForAnyInput((settings, date) => {
      const days = computePrayerDays(settings, date, 3);
      expect(days.map(day => computeDay(settings, day.date))).toEqual(days);
    });
  });

  test('an unadjusted Maghrib is not before sunset', () => {
    assertForAnyInput((settings, date) => {
      const day = computeDay(
        { ...settings, adjustments: DEFAULT_SETTINGS.adjustments },
        date,
      );
      const sunset = createReferenceSun(settings).findEarliestSunset(
        getPrayerTime(day, 'Dhuhr'),
      );
      fc.pre(sunset !== null);
      const roundingMs = settings.method === 'EGYPT' ? 30 * SECOND_MS : 0;
      expect(getPrayerTime(day, 'Maghrib')).toBeGreaterThanOrEqual(
        sunset - roundingMs,
      );
    });
  });

  test.each(['00:00', '23:59'])(
    "a date's timeline has a prayer on each side of %s",
    wallTime => {
      assertForAnyInput((settings, date) => {
        const timeline = buildTimeline(
          computePrayerDays(settings, addDays(date, -1), 3),
          date,
        );
        const now = toInstant(date, wallTime, settings.timezone);
        const { previous, next } = getPrayerPeriod(timeline, now);
        expect(previous.time).toBeLessThanOrEqual(now);
        expect(next.time).toBeGreaterThan(now);
      });
    },
  );

  test.each(['Pacific/Kiritimati', 'America/St_Johns', 'Pacific/Pago_Pago'])(
    'a process with TZ=%s computes the same days',
    processTimezone => {
      const inputs = fc.sample(
        fc.tuple(settingsArbitrary, dateArbitrary, fc.constant(3)),
        300,
      );
      const output = execFileSync(
        process.execPath,
        ['--import', 'tsx', require.resolve('./printPrayerDays')],
        {
          env: { ...process.env, TZ: processTimezone },
          input: JSON.stringify(inputs),
          encoding: 'utf8',
        },
      );
      expect(JSON.parse(output)).toEqual({
        processTimezone,
        results: inputs.map(input => computePrayerDays(...input)),
      });
    },
  );
});
