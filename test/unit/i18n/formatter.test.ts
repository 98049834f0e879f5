import { createI18n } from '../../../src/i18n/createI18n';
import { createFormatter } from '../../../src/i18n/formatter';
import { HOUR_MS, MINUTE_MS } from '../../../src/time/durations';

function createTestFormatter(changes) {
  const locale = {
    language: 'en',
    direction: 'ltr',
    digitSystem: 'WESTERN',
    uses24HourClock: true,
    timezone: 'Europe/London',
    ...changes,
  };
  return createFormatter(createI18n(locale).t, locale);
}

it.each([
  ['00:05', '12:05', 'AM'],
  ['12:05', '12:05', 'PM'],
  ['16:20', '4:20', 'PM'],
])('shows %s as %s %s on a 12-hour clock', (time, digits, dayPeriod) => {
  const { formatTimeParts } = createTestFormatter({ uses24HourClock: false });

  expect(formatTimeParts(Date.parse(`2027-01-12T${time}Z`))).toEqual({
    digits,
    dayPeriod,
  });
});

it.each([
  ['WESTERN', '16:20'],
  ['ARABIC_INDIC', '١٦:٢٠'],
  ['EASTERN_ARABIC_INDIC', '۱۶:۲۰'],
])('shows a time in %s digits', (digitSystem, expected) => {
  expect(
    createTestFormatter({ language: 'ar', digitSystem }).formatTime(
      Date.parse('2027-01-12T16:20Z'),
    ),
  ).toBe(expected);
});

it('puts the weekday last in Turkish', () => {
  expect(
    createTestFormatter({ language: 'tr' }).formatDate('2027-01-12', {
      weekday: 'long',
    }),
  ).toBe('12 Ocak Salı');
});

it.each([
  [1, '1m'],
  [59 * MINUTE_MS + 1, '1h 0m'],
])('rounds a duration of %i ms up to %s', (durationMs, expected) => {
  expect(createTestFormatter().formatDuration(durationMs)).toBe(expected);
});

it('uses the Arabic dual for two hours', () => {
  expect(createTestFormatter({ language: 'ar' }).formatAge(2 * HOUR_MS)).toBe(
    'قبل ساعتين',
  );
});

it('puts no middle dot beside Arabic-Indic digits', () => {
  expect(
    createTestFormatter({ digitSystem: 'ARABIC_INDIC' }).joinParts([
      '١',
      null,
      '٢',
    ]),
  ).toBe('١, ٢');
});
