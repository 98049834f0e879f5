import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { pressTestIds, stepClockTo } from '../../support/renderApp';
import { renderRoute } from './locationApp';

const renderTimetable = settings =>
  renderRoute({ name: 'Timetable' }, settings);
const listRows = () => screen.getAllByTestId(/^timetable-day-/);
const getRowDate = row => row.props.testID.replace('timetable-day-', '');

test('the row of times opens thirty days, starting today', async () => {
  await renderRoute();
  await pressTestIds('prayer-cell-Asr');

  const dates = listRows().map(getRowDate);
  expect(dates).toHaveLength(30);
  expect([dates[0], dates[29]]).toEqual(['2027-01-12', '2027-02-10']);
});

test('a row has both dates and six times', async () => {
  await renderTimetable();

  expect(screen.getByTestId('timetable-day-2027-02-08')).toHaveTextContent(
    /^Mon 8 February1 Ramadan(\d\d:\d\d){6}$/,
  );
});

test('only today and the Fridays are highlighted', async () => {
  await renderTimetable();

  const highlightedRows = listRows().filter(
    row => StyleSheet.flatten(row.props.style).backgroundColor,
  );
  expect(highlightedRows.map(getRowDate)).toEqual([
    '2027-01-12',
    '2027-01-15',
    '2027-01-22',
    '2027-01-29',
    '2027-02-05',
  ]);
});

test('"Today" moves at midnight', async () => {
  const { services } = await renderTimetable({ now: '2027-01-12T23:59:59Z' });
  await stepClockTo(services, Date.parse('2027-01-13T00:00:00Z'));

  expect(listRows()[0]).toHaveTextContent(/^Wed 13 JanuaryToday/);
});

test('estimated times are marked and explained', async () => {
  await renderTimetable({ now: '2027-06-21T12:00:00Z' });

  expect(listRows()[0]).toHaveTextContent(/≈02:31[^≈]+≈23:27$/);
  expect(screen.getByTestId('estimated-note')).toBeOnTheScreen();
});

test('there is no note without an estimated time', async () => {
  await renderTimetable();

  expect(screen.queryByTestId('estimated-note')).toBeNull();
});

test("a row's accessibility label names each prayer", async () => {
  await renderTimetable({ now: '2027-06-21T12:00:00Z' });

  expect(listRows()[0]).toHaveAccessibleName(
    /^Today, Monday 21 June, .*Fajr 02:31, Estimated, Sunrise /,
  );
});
