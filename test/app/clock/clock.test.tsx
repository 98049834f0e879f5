import { fireEvent, screen } from '@testing-library/react-native';
import { PRAYER_NAMES } from '../../../src/prayer/prayerDay';
import { DEFAULT_SETTINGS } from '../../../src/settings/defaultSettings';
import { LONDON } from '../../support/households';
import { pressTestIds, stepClockTo } from '../../support/renderApp';
import { renderClock } from '../../support/renderClock';

it('shows the time and both dates', async () => {
  await renderClock('2027-01-12T12:42:18Z');

  expect(screen.getByTestId('current-time')).toHaveTextContent('12:42');
  expect(screen.getByTestId('gregorian-date')).toHaveTextContent(
    'Tuesday 12 January',
  );
  expect(screen.getByTestId('hijri-date')).toHaveTextContent('4 Shaʿban 1448');
});

it('shows AM or PM on a 12-hour clock', async () => {
  await renderClock('2027-01-12T15:02Z', { hourFormat: 'H12' });

  expect(screen.getByTestId('current-time')).toHaveTextContent('3:02 PM');
});

it("shows the location's time, not the device's", async () => {
  await renderClock('2027-01-12T12:42Z', { timezone: 'Asia/Riyadh' });

  expect(screen.getByTestId('current-time')).toHaveTextContent('15:42');
});

it('counts down by the second', async () => {
  const { services, getTime } = await renderClock('2027-01-12T12:42Z');

  await stepClockTo(services, getTime('Asr') - 3_600_000);
  expect(screen.getByTestId('countdown')).toHaveTextContent('1h00m00s');
  await stepClockTo(services, getTime('Asr') - 3_599_000);
  expect(screen.getByTestId('countdown')).toHaveTextContent('59m59s');
});

it('gives a screen reader the countdown in whole minutes', async () => {
  const { services, getTime } = await renderClock('2027-01-12T12:42Z');
  await stepClockTo(services, getTime('Asr') - 17.5 * 60_000);

  expect(screen.getByTestId('countdown-ring')).toHaveAccessibleName(
    /^Asr in 18m, /,
  );
});

it('advances the hijri date at Maghrib', async () => {
  const { services, getTime } = await renderClock('2027-01-12T12:42Z');
  await stepClockTo(services, getTime('Maghrib'));
  await pressTestIds('alert-overlay');

  expect(screen.getByTestId('hijri-date')).toHaveTextContent('5 Shaʿban 1448');
});

it('keeps the screen awake', async () => {
  const { services } = await renderClock('2027-01-12T12:42Z');

  expect(services.display.state.isKeptAwake).toBe(true);
});

it('asks for a location, and shows no times, without one', async () => {
  await renderClock('2027-01-12T12:42Z', DEFAULT_SETTINGS);

  expect(screen.getByText('Set your location')).toBeOnTheScreen();
  expect(screen.queryAllByTestId(/^prayer-time-/)).toEqual([]);
});

it('marks estimated times and explains the mark', async () => {
  await renderClock('2027-06-21T10:00Z', LONDON);

  expect(
    screen.getAllByText(/^\w+ ≈$/).map(text => text.props.children),
  ).toEqual(['Fajr ≈', 'Isha ≈']);
  expect(screen.getByTestId('row-legend')).toHaveTextContent('≈ Estimated');
});

it('says that the row shows tomorrow after Isha', async () => {
  await renderClock('2027-01-12T22:00Z');

  expect(screen.getByTestId('row-legend')).toHaveTextContent('Tomorrow');
});

it('shows only the time, the countdown and the hijri date in Large text', async () => {
  await renderClock('2027-01-12T12:42Z', { largeTextOn: true });

  expect(screen.getByTestId('clock-screen')).toHaveTextContent(
    /^12:42Asr in1h\d\dm00s4 Shaʿban 1448$/,
  );
});

it('opens Settings on a long press', async () => {
  await renderClock('2027-01-12T12:42Z');
  fireEvent(screen.getByTestId('clock-screen'), 'longPress');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('returns to the Clock after ten minutes without a touch', async () => {
  const { services } = await renderClock('2027-01-12T10:00Z');
  await pressTestIds('prayer-cell-Asr');
  expect(screen.queryByTestId('clock-screen')).toBeNull();

  for (let minute = 1; minute <= 10; minute++) {
    await stepClockTo(services, services.clock.getNow() + 60_000);
  }
  expect(screen.getAllByTestId(/^prayer-time-/)).toHaveLength(
    PRAYER_NAMES.length,
  );
});

describe('in Ramadan', () => {
  it('shows the day number and both countdowns', async () => {
    await renderClock('2027-02-20T11:00Z');

    expect(screen.getByTestId('ramadan-day')).toHaveTextContent('Day 13');
    expect(screen.getByTestId('iftar-countdown')).toHaveTextContent(
      /^Iftar in 6h 2\dm$/,
    );
    expect(screen.getByTestId('suhoor-countdown')).toHaveTextContent(
      /^Suhoor ends in 18h 1\dm$/,
    );
  });

  it('counts the night before its day', async () => {
    await renderClock('2027-02-20T21:00Z');

    expect(screen.getByTestId('ramadan-day')).toHaveTextContent('Night 14');
    expect(screen.getByTestId('countdown-ring')).toHaveTextContent(
      /^Suhoor ends in/,
    );
  });

  it('leads from the 29th to the choice of 29 or 30 days', async () => {
    await renderClock('2027-03-08T11:00Z');
    await pressTestIds('sighting-chip');

    expect(screen.getByRole('radio', { name: /30 days/ })).toBeOnTheScreen();
  });
});

it('shows an event from Maghrib on its eve', async () => {
  await renderClock('2027-03-05T21:00Z');

  expect(screen.getByTestId('event-banner')).toHaveTextContent(
    'Tonight: Laylat al-Qadr is sought',
  );
});
