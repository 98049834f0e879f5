import {
  listIqamahChanges,
  listIqamahEntries,
  listJumuahEntries,
} from '../../../src/mosque/iqamah';
import {
  createIqamahDay,
  createJumuahSessions,
  createMosqueDetails,
} from '../../support/mosqueDetails';

const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';
const SATURDAY = '2027-01-16';
const UNSORTED_SESSIONS = createJumuahSessions(
  ['14:00', '14:15'],
  ['12:30', '12:50'],
  ['13:15', '13:35'],
);

const formatInstant = instant => new Date(instant).toISOString().slice(0, 16);
const formatEntry = entry => `${entry.prayer} ${formatInstant(entry.time)}`;

function listDayEntries(date, times, timezone = 'Europe/London') {
  const iqamahDays = [createIqamahDay(date, times)];
  return listIqamahEntries(createMosqueDetails({ timezone, iqamahDays }), date);
}

describe('listIqamahEntries', () => {
  test('lists the five published times in order', () => {
    expect(listDayEntries(TUESDAY).map(formatEntry)).toEqual([
      'Fajr 2027-01-12T06:45',
      'Dhuhr 2027-01-12T13:00',
      'Asr 2027-01-12T14:45',
      'Maghrib 2027-01-12T16:30',
      'Isha 2027-01-12T19:30',
    ]);
  });

  test('reads "17:30" in New York on 2023-10-02 as 21:30Z', () => {
    const entries = listDayEntries(
      '2023-10-02',
      { Asr: '17:30' },
      'America/New_York',
    );
    expect(entries.map(formatEntry)).toContain('Asr 2023-10-02T21:30');
  });

  test('keeps the published wall time on the day that DST starts', () => {
    const [fajr] = listDayEntries('2027-03-28', { Fajr: '05:45' });
    expect(formatEntry(fajr)).toBe('Fajr 2027-03-28T04:45');
  });

  test("puts an Isha of 00:15 after its date's midnight", () => {
    const isha = listDayEntries('2027-06-21', { Isha: '00:15' }, 'UTC').at(-1);
    expect(formatEntry(isha)).toBe('Isha 2027-06-22T00:15');
    expect(isha.date).toBe('2027-06-21');
  });

  test("puts a Maghrib of 00:08 after its date's midnight", () => {
    const entries = listDayEntries(
      '2027-06-21',
      { Maghrib: '00:08', Isha: '01:00' },
      'Atlantic/Reykjavik',
    );
    expect(entries.slice(-2).map(formatEntry)).toEqual([
      'Maghrib 2027-06-22T00:08',
      'Isha 2027-06-22T01:00',
    ]);
  });

  test('lists nothing for a date without a row', () => {
    expect(listIqamahEntries(createMosqueDetails(), '2027-02-01')).toEqual([]);
  });

  test("replaces Friday's Dhuhr with the sessions", () => {
    const details = createMosqueDetails({ jumuahSessions: UNSORTED_SESSIONS });
    const dhuhrEntries = listIqamahEntries(details, FRIDAY).filter(
      entry => entry.prayer === 'Dhuhr',
    );
    expect(dhuhrEntries.map(formatEntry)).toEqual([
      'Dhuhr 2027-01-15T12:50',
      'Dhuhr 2027-01-15T13:35',
      'Dhuhr 2027-01-15T14:15',
    ]);
  });

  test("keeps Friday's Dhuhr when the mosque has no sessions", () => {
    expect(listDayEntries(FRIDAY).map(formatEntry)).toContain(
      'Dhuhr 2027-01-15T13:00',
    );
  });

  test("keeps Thursday's Dhuhr when the mosque has sessions", () => {
    const details = createMosqueDetails({ jumuahSessions: UNSORTED_SESSIONS });
    expect(listIqamahEntries(details, THURSDAY).map(formatEntry)).toContain(
      'Dhuhr 2027-01-14T13:00',
    );
  });

  test('lists only the sessions for a Friday without a row', () => {
    const details = createMosqueDetails({
      iqamahDays: [],
      jumuahSessions: createJumuahSessions(['12:30', '12:50']),
    });
    expect(listIqamahEntries(details, FRIDAY).map(formatEntry)).toEqual([
      'Dhuhr 2027-01-15T12:50',
    ]);
  });
});

describe('listJumuahEntries', () => {
  const listKhutbahTimes = (jumuahSessions, date) =>
    listJumuahEntries(createMosqueDetails({ jumuahSessions }), date).map(
      entry => formatInstant(entry.jumuah.khutbahTime),
    );

  test("sorts tomorrow's sessions on a Thursday", () => {
    expect(listKhutbahTimes(UNSORTED_SESSIONS, THURSDAY)).toEqual([
      '2027-01-15T12:30',
      '2027-01-15T13:15',
      '2027-01-15T14:00',
    ]);
  });

  test('keeps the earliest three of four sessions', () => {
    const sessions = [
      ...UNSORTED_SESSIONS,
      ...createJumuahSessions(['12:00', '12:15']),
    ];
    expect(listKhutbahTimes(sessions, FRIDAY)).toEqual([
      '2027-01-15T12:00',
      '2027-01-15T12:30',
      '2027-01-15T13:15',
    ]);
  });

  test("lists next week's sessions on a Saturday", () => {
    expect(listKhutbahTimes(UNSORTED_SESSIONS, SATURDAY)[0]).toBe(
      '2027-01-22T12:30',
    );
  });
});

describe('listIqamahChanges', () => {
  function listChanges(date, timesByDate, jumuahSessions = UNSORTED_SESSIONS) {
    const iqamahDays = Object.entries(timesByDate).map(([rowDate, times]) =>
      createIqamahDay(rowDate, times),
    );
    return listIqamahChanges(
      createMosqueDetails({ iqamahDays, jumuahSessions }),
      date,
    ).map(formatEntry);
  }

  test('lists the times that move by five minutes in either direction', () => {
    expect(
      listChanges(TUESDAY, {
        [TUESDAY]: {},
        [WEDNESDAY]: { Fajr: '06:40', Isha: '19:35' },
      }),
    ).toEqual(['Fajr 2027-01-13T06:40', 'Isha 2027-01-13T19:35']);
  });

  test('ignores a move of four minutes', () => {
    expect(
      listChanges(TUESDAY, { [TUESDAY]: {}, [WEDNESDAY]: { Asr: '14:49' } }),
    ).toEqual([]);
  });

  test('ignores Maghrib', () => {
    expect(
      listChanges(TUESDAY, {
        [TUESDAY]: {},
        [WEDNESDAY]: { Maghrib: '16:45' },
      }),
    ).toEqual([]);
  });

  test('ignores a move of three minutes across midnight', () => {
    expect(
      listChanges(TUESDAY, {
        [TUESDAY]: { Isha: '23:58' },
        [WEDNESDAY]: { Isha: '00:01' },
      }),
    ).toEqual([]);
  });

  test('ignores the start of DST when the wall times stay', () => {
    expect(
      listChanges('2027-03-27', { '2027-03-27': {}, '2027-03-28': {} }),
    ).toEqual([]);
  });

  test('lists nothing when today has no row', () => {
    expect(listChanges(TUESDAY, { [WEDNESDAY]: {} })).toEqual([]);
  });

  test.each([THURSDAY, FRIDAY])(
    "does not take Jumu'ah for a change to Dhuhr on %s",
    date => {
      expect(
        listChanges(date, {
          [THURSDAY]: {},
          [FRIDAY]: { Dhuhr: '12:30' },
          [SATURDAY]: {},
        }),
      ).toEqual([]);
    },
  );

  test("compares Saturday's Dhuhr with Thursday's", () => {
    expect(
      listChanges(FRIDAY, {
        [THURSDAY]: {},
        [FRIDAY]: { Dhuhr: '13:15' },
        [SATURDAY]: { Dhuhr: '13:15' },
      }),
    ).toEqual(['Dhuhr 2027-01-16T13:15']);
  });

  test("lists Friday's Dhuhr when the mosque has no sessions", () => {
    expect(
      listChanges(
        THURSDAY,
        { [THURSDAY]: {}, [FRIDAY]: { Dhuhr: '12:30' } },
        [],
      ),
    ).toEqual(['Dhuhr 2027-01-15T12:30']);
  });
});
