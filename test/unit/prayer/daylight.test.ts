import fc from 'fast-check';
import { computeDaylight } from '../../../src/prayer/daylight';
import { toEpochDay } from '../../../src/time/calendarDates';
import { DAY_MS, SECOND_MS } from '../../../src/time/durations';
import { createReferenceSun } from '../../support/referenceSun';
import { createSettings } from './prayerSupport';

const RADIANS_PER_DEGREE = Math.PI / 180;

const inputArbitrary = fc.record({
  latitude: fc.oneof(
    fc.integer({ min: -55, max: 55 }),
    fc.constantFrom(-55, 55),
  ),
  longitude: fc.integer({ min: -180, max: 180 }),
  epochDay: fc.integer({
    min: toEpochDay('2000-01-01'),
    max: toEpochDay('2096-12-31'),
  }),
});

function expectAgreement(event, findExpectedTime, overrides = {}) {
  fc.assert(
    fc.property(inputArbitrary, ({ latitude, longitude, epochDay }) => {
      const settings = createSettings(latitude, longitude, 'UTC', overrides);
      const sun = createReferenceSun(settings);
      const transit = sun.findTransit((epochDay - longitude / 360) * DAY_MS);
      const errorMs =
        computeDaylight(settings, epochDay)[event] -
        findExpectedTime({ sun, transit, latitude });
      expect(Math.abs(errorMs)).toBeLessThan(10 * SECOND_MS);
    }),
    { seed: 1448, numRuns: 400 },
  );
}

describe('up to 55° of latitude, astronomy-engine agrees within 10 s on', () => {
  test('sunrise', () => {
    expectAgreement('sunrise', ({ sun, transit }) =>
      sun.findRising(transit - DAY_MS / 2),
    );
  });

  test('the transit', () => {
    expectAgreement('transit', ({ transit }) => transit);
  });

  test.each([
    ['STANDARD', 1],
    ['HANAFI', 2],
  ])('the %s Asr', (asrSchool, shadowRatio) => {
    const findExpectedAsr = ({ sun, transit, latitude }) => {
      const noonZenithDistance = Math.abs(
        latitude - sun.getDeclination(transit),
      );
      const shadowLength =
        shadowRatio + Math.tan(noonZenithDistance * RADIANS_PER_DEGREE);
      return sun.findSetting(
        transit,
        Math.atan(1 / shadowLength) / RADIANS_PER_DEGREE,
      );
    };
    expectAgreement('asr', findExpectedAsr, { asrSchool });
  });

  test('sunset', () => {
    expectAgreement('sunset', ({ sun, transit }) => sun.findSetting(transit));
  });
});
