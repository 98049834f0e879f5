import {
  getCurrentEvent,
  listUpcomingEvents,
} from '../../../src/hijri/islamicEvents';
import { LONDON, MAKKAH } from '../../support/households';
import { buildTimelineAt } from '../../support/timelineAt';

function getEventAt(instant, changes) {
  const now = Date.parse(instant);
  const settings = { ...LONDON, ...changes };
  return getCurrentEvent(buildTimelineAt(now, settings), now, settings);
}

describe('getCurrentEvent', () => {
  it.each([
    ['2027-03-08T17:52:59Z', undefined],
    ['2027-03-08T17:53:00Z', 'TOMORROW'],
    ['2027-03-09T00:00:00Z', 'TODAY'],
    ['2027-03-09T17:54:59Z', 'TODAY'],
    ['2027-03-09T17:55:00Z', undefined],
  ])('at %s gives Eid al-Fitr the timing %s', (instant, timing) => {
    expect(getEventAt(instant)?.timing).toBe(timing);
  });

  it.each([
    ['2027-03-05T17:48:00Z', 'TONIGHT'],
    ['2027-03-06T04:43:59Z', 'TONIGHT'],
    ['2027-03-06T04:44:00Z', 'LAST_NIGHT'],
  ])('at %s gives Laylat al-Qadr the timing %s', (instant, timing) => {
    expect(getEventAt(instant).timing).toBe(timing);
  });

  it.each([{ eventNotifsOn: false }, { disabledEventIds: ['eidAlFitr'] }])(
    'returns null with the setting %j',
    changes => {
      expect(getEventAt('2027-03-09T12:00Z', changes)).toBeNull();
    },
  );
});

describe('listUpcomingEvents', () => {
  it('lists each event once, on its Umm al-Qura date', () => {
    const rows = listUpcomingEvents('2027-01-12', LONDON).map(
      ({ event, date, hijriYear, isExpected }) => [
        event.id,
        date,
        hijriYear,
        isExpected,
      ],
    );

    expect(rows).toEqual([
      ['midShaban', '2027-01-23', 1448, false],
      ['ramadanStart', '2027-02-08', 1448, true],
      ['laylatAlQadr', '2027-03-06', 1448, false],
      ['eidAlFitr', '2027-03-09', 1448, true],
      ['arafah', '2027-05-15', 1448, true],
      ['eidAlAdha', '2027-05-16', 1448, true],
      ['newYear', '2027-06-06', 1449, false],
      ['ashura', '2027-06-15', 1449, false],
      ['mawlid', '2027-08-14', 1449, false],
      ['israMiraj', '2027-12-25', 1449, false],
    ]);
  });

  it('keeps an event through its own day, then moves it to the next year', () => {
    expect(listUpcomingEvents('2027-03-09', LONDON)[0].date).toBe('2027-03-09');
    expect(listUpcomingEvents('2027-03-10', LONDON).at(-1)).toMatchObject({
      event: { id: 'eidAlFitr' },
      hijriYear: 1449,
    });
  });

  it('follows the hijri offset', () => {
    const [first] = listUpcomingEvents('2027-01-12', {
      ...LONDON,
      hijriOffset: 1,
    });

    expect(first.date).toBe('2027-01-22');
  });

  it('confirms Eid for 10 March once Ramadan 1448 is set to 30 days', () => {
    const [first] = listUpcomingEvents('2027-03-08', {
      ...MAKKAH,
      hijriMonthLengths: { '1448-09': 30 },
    });

    expect(first).toMatchObject({
      event: { id: 'eidAlFitr' },
      date: '2027-03-10',
      isExpected: false,
    });
  });

  it('is empty outside the hijri table', () => {
    expect(listUpcomingEvents('2200-01-01', LONDON)).toEqual([]);
  });
});
