import { getRamadanState } from '../../../src/ramadan/ramadanState';
import { LONDON, MAKKAH } from '../../support/households';
import { buildTimelineAt } from '../../support/timelineAt';

function getStateAt(instant, settings = LONDON) {
  const now = Date.parse(instant);
  return getRamadanState(buildTimelineAt(now, settings), now);
}

it('starts with night 1 at the last Maghrib of Shaʿban', () => {
  expect(getStateAt('2027-02-07T17:00:59Z')).toBeNull();
  expect(getStateAt('2027-02-07T17:01Z')).toEqual({
    dayNumber: 1,
    isDaytime: false,
    suhoorEndsAt: Date.parse('2027-02-08T05:34Z'),
    iftarAt: Date.parse('2027-02-08T17:03Z'),
  });
});

it('turns to daytime at Fajr, and counts down to the next suhoor', () => {
  expect(getStateAt('2027-02-08T05:33:59Z').isDaytime).toBe(false);
  expect(getStateAt('2027-02-08T05:34Z')).toMatchObject({
    dayNumber: 1,
    isDaytime: true,
    suhoorEndsAt: Date.parse('2027-02-09T05:33Z'),
  });
});

it('turns to the next night at iftar', () => {
  expect(getStateAt('2027-02-08T17:03Z')).toMatchObject({
    dayNumber: 2,
    isDaytime: false,
    iftarAt: Date.parse('2027-02-09T17:05Z'),
  });
});

it('has no suhoor before Eid', () => {
  expect(getStateAt('2027-03-08T12:00Z')).toMatchObject({
    dayNumber: 29,
    suhoorEndsAt: null,
  });
});

it('ends at the last iftar', () => {
  expect(getStateAt('2027-03-08T17:53Z')).toBeNull();
});

it('has a day 30 when the household sets that length', () => {
  const settings = { ...MAKKAH, hijriMonthLengths: { '1448-09': 30 } };

  expect(getStateAt('2027-03-09T12:00+03:00', settings).dayNumber).toBe(30);
});
