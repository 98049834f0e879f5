import { screen } from '@testing-library/react-native';
import { difference } from 'lodash-es';
import { MAKKAH } from '../../support/households';
import {
  pressTestIds,
  renderApp,
  restartApp,
  stepClockTo,
} from '../../support/renderApp';
import { createServices, openPage } from './settingsApp';

// In the table, Ramadan 1448 has 29 days, and Eid al-Fitr is on 2027-03-09.
const RAMADAN_29 = { ...MAKKAH, now: '2027-03-08T10:00:00Z' };
const DAY_AFTER_TABLE_EID = { ...MAKKAH, now: '2027-03-10T10:00:00Z' };

const getToday = () => screen.getByTestId('hijri-today');

describe('the offset', () => {
  test('acceptance check 10: an offset of +1 advances the hijri date by one day', async () => {
    await renderApp(createServices());
    expect(screen.getByTestId('hijri-date')).toHaveTextContent(
      '4 Shaʿban 1448',
    );
    await pressTestIds(
      'settings-button',
      'settings-page-hijri',
      'hijri-offset-increase',
      'back-button',
    );
    expect(screen.getByTestId('hijri-date')).toHaveTextContent(
      '5 Shaʿban 1448',
    );
  });

  test('shows its result as it changes', async () => {
    await openPage('hijri');
    await pressTestIds('hijri-offset-decrease');
    expect(screen.getByTestId('hijri-offset')).toHaveTextContent('−1 day');
    expect(getToday()).toHaveTextContent(/^3 Shaʿban 1448/);
  });

  test.each([
    [2, 'hijri-offset-increase'],
    [-2, 'hijri-offset-decrease'],
  ])('stops at %i', async (hijriOffset, testId) => {
    await openPage('hijri', createServices({ hijriOffset }));
    expect(screen.getByTestId(testId)).toBeDisabled();
  });

  test('survives a restart', async () => {
    const { services } = await openPage('hijri');
    await pressTestIds('hijri-offset-increase', 'hijri-offset-increase');
    await restartApp(services);
    expect(screen.getByTestId('hijri-date')).toHaveTextContent(
      '6 Shaʿban 1448',
    );
  });
});

describe('the date', () => {
  test('is the next one after Maghrib, and says that it is evening', async () => {
    await openPage('hijri', createServices({ now: '2027-01-12T20:00:00Z' }));
    expect(getToday()).toHaveTextContent(
      /^5 Shaʿban 1448.*Evening of Tuesday 12 January/,
    );
  });

  test('shows without a location', async () => {
    await openPage(
      'hijri',
      createServices({ latitude: null, longitude: null }),
    );
    expect(getToday()).toHaveTextContent(/^4 Shaʿban 1448/);
  });

  test('is replaced by a notice outside the hijri table', async () => {
    await openPage('hijri', createServices({ now: '1970-01-01T00:03:00Z' }));
    expect(screen.getByTestId('hijri-wrong-date')).toBeVisible();
  });
});

describe("the month's length", () => {
  test.each([
    [
      '2027-02-06',
      /Start of Ramadan: Sunday 7 February/,
      /Start of Ramadan: Monday 8 February/,
    ],
    [
      '2027-03-08',
      /Eid al-Fitr: Tuesday 9 March/,
      /Eid al-Fitr: Wednesday 10 March/,
    ],
    ['2027-05-06', /Eid al-Adha: Sunday 16 May/, /Eid al-Adha: Monday 17 May/],
    ['2027-06-01', /1 Muharram: Saturday 5 June/, /1 Muharram: Sunday 6 June/],
  ])(
    'shows what follows from each choice on %s',
    async (date, expectedFor29, expectedFor30) => {
      await openPage('hijri', createServices({ now: `${date}T10:00:00Z` }));
      expect(screen.getByTestId('month-length-29')).toHaveTextContent(
        expectedFor29,
      );
      expect(screen.getByTestId('month-length-30')).toHaveTextContent(
        expectedFor30,
      );
    },
  );

  test('gives Ramadan a 30th day, after a restart', async () => {
    const { services } = await openPage('hijri', createServices(RAMADAN_29));
    await pressTestIds('month-length-30');
    await restartApp(services);
    await stepClockTo(services, '2027-03-09T10:00:00Z');
    expect(screen.getByTestId('hijri-date')).toHaveTextContent(/30 Ramadan/);
  });

  test('confirms the date of the Eid that follows', async () => {
    await openPage('hijri', createServices(RAMADAN_29));
    await pressTestIds('month-length-30');
    expect(screen.getByTestId('event-eidAlFitr')).toHaveTextContent(
      /10 March 2027$/,
    );
  });

  test("returns to the calendar's value", async () => {
    await openPage('hijri', createServices(RAMADAN_29));
    await pressTestIds('month-length-30', 'month-length-calendar');
    expect(screen.getByTestId('event-eidAlFitr')).toHaveTextContent(
      /9 March 2027 · expected$/,
    );
  });

  test('stays on its month when a choice turns the 1st into the 2nd', async () => {
    await openPage(
      'hijri',
      createServices({
        ...DAY_AFTER_TABLE_EID,
        hijriMonthLengths: { '1448-09': 30 },
      }),
    );
    await pressTestIds('month-length-29');
    expect(getToday()).toHaveTextContent(/^2 Shawwal/);
    await pressTestIds('month-length-30');
    expect(getToday()).toHaveTextContent(/^1 Shawwal/);
  });

  test('can be undone during the next month', async () => {
    await openPage(
      'hijri',
      createServices({
        now: '2027-03-15T10:00:00Z',
        hijriMonthLengths: { '1448-09': 30 },
      }),
    );
    expect(getToday()).toHaveTextContent(/^6 Shawwal/);
    await pressTestIds('undo-month-length');
    expect(getToday()).toHaveTextContent(/^7 Shawwal/);
  });
});

describe('the coming events', () => {
  test('are listed by date', async () => {
    await openPage('hijri');
    expect(
      screen
        .getAllByTestId(/^event-/)
        .map(row => row.props.testID.replace('event-', '')),
    ).toEqual([
      'midShaban',
      'ramadanStart',
      'laylatAlQadr',
      'eidAlFitr',
      'arafah',
      'eidAlAdha',
      'newYear',
      'ashura',
      'mawlid',
      'israMiraj',
    ]);
  });

  test('date a night by the evening on which it starts', async () => {
    await openPage('hijri');
    expect(screen.getByTestId('event-laylatAlQadr')).toHaveTextContent(
      /27 Ramadan · Evening of Friday 5 March 2027/,
    );
  });

  test("each have a switch that cancels that event's two notifications", async () => {
    const { services } = await openPage('hijri');
    const listTitles = () =>
      [...services.notifier.pending.values()].map(({ title }) => title);
    const titlesBefore = listTitles();
    await pressTestIds('event-mawlid');
    expect(difference(titlesBefore, listTitles())).toEqual([
      'Tomorrow: Mawlid',
      'Today: Mawlid',
    ]);
  });

  test('have no switches until event notifications are on', async () => {
    await openPage('hijri', createServices({ eventNotifsOn: false }));
    expect(screen.queryAllByRole('switch')).toHaveLength(0);
    await pressTestIds('turn-on-events');
    expect(screen.getAllByRole('switch')).toHaveLength(10);
  });
});
