import { listIqamahEntries } from '../../../src/mosque/iqamah';
import {
  buildTimesRow,
  findIqamahCountdown,
} from '../../../src/state/timesRow';
import { LONDON } from '../../support/households';
import {
  createIqamahDay,
  createJumuahSessions,
  createMosqueDetails,
} from '../../support/mosqueDetails';
import { buildTimelineAt } from '../../support/timelineAt';

function buildRowAt(instant, details) {
  const now = Date.parse(instant);
  const timeline = buildTimelineAt(now, LONDON);
  const { yesterday, today, tomorrow } = timeline;
  const entries = details
    ? [yesterday, today, tomorrow].flatMap(day =>
        listIqamahEntries(details, day.date),
      )
    : [];
  return buildTimesRow(timeline, entries, now);
}

const listPrayers = (row, flag) =>
  row.cells.filter(cell => cell[flag]).map(cell => cell.prayer);

it('mutes the finished times but not the current prayer', () => {
  expect(listPrayers(buildRowAt('2027-01-12T12:42Z'), 'isFinished')).toEqual([
    'Fajr',
    'Sunrise',
  ]);
});

it('marks the next prayer', () => {
  expect(listPrayers(buildRowAt('2027-01-12T12:42Z'), 'isNext')).toEqual([
    'Asr',
  ]);
});

it.each([
  ['2027-01-17T18:20Z', 'today'],
  ['2027-01-17T19:29Z', 'today'],
  ['2027-01-17T19:30Z', 'tomorrow'],
  ['2027-01-18T00:00Z', 'today'],
])('at %s, with an Isha iqamah of 19:30, shows %s', (instant, expected) => {
  expect(buildRowAt(instant, createMosqueDetails()).relativeDay).toBe(expected);
});

it('stays on yesterday until an Isha iqamah after midnight', () => {
  const details = createMosqueDetails({
    iqamahDays: [createIqamahDay('2027-01-17', { Isha: '00:15' })],
  });

  expect(buildRowAt('2027-01-18T00:10Z', details).relativeDay).toBe(
    'yesterday',
  );
});

describe('findIqamahCountdown', () => {
  const details = createMosqueDetails({
    jumuahSessions: createJumuahSessions(
      ['12:30', '12:50'],
      ['13:05', '13:25'],
    ),
  });
  const findCountdownAt = instant =>
    findIqamahCountdown(buildRowAt(instant, details), Date.parse(instant));

  it.each(['2027-01-12T12:00Z', '2027-01-12T13:00Z'])(
    'finds none outside adhan to iqamah, at %s',
    instant => {
      expect(findCountdownAt(instant)).toBeNull();
    },
  );

  it.each([
    ['the iqamah', '2027-01-12T12:42Z', false, '2027-01-12T13:00Z'],
    ['the next khutbah', '2027-01-15T12:40Z', true, '2027-01-15T13:05Z'],
    [
      "the last session's iqamah",
      '2027-01-15T13:10Z',
      false,
      '2027-01-15T13:25Z',
    ],
  ])('counts down to %s at %s', (_description, instant, isKhutbah, target) => {
    expect(findCountdownAt(instant)).toMatchObject({
      isKhutbah,
      targetTime: Date.parse(target),
    });
  });
});
