import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createAnnouncement,
  createJumuahSessions,
  createMosqueDetails,
} from '../../support/mosqueDetails';
import { pressTestIds, stepClockTo } from '../../support/renderApp';
import { renderMosqueApp } from './mosqueApp';

const jumuahSessions = createJumuahSessions(
  ['13:15', '13:35'],
  ['12:30', '12:50'],
);

const renderHub = (fields, options) =>
  renderMosqueApp({
    linkedMosque: createMosqueDetails(fields),
    routeNames: ['MosqueHub'],
    ...options,
  });

test("shows today's iqamah beside its adhan", async () => {
  await renderHub();
  expect(screen.getByTestId('hub-iqamah-Dhuhr')).toHaveTextContent(
    /Adhan 12:10.*13:00/,
  );
});

test('shows dashes and the reason for a date without a row', async () => {
  await renderHub({ iqamahDays: [] });
  expect(screen.getAllByText('–')).toHaveLength(5);
  expect(screen.getByText(/has not published/)).toBeOnTheScreen();
});

test("shows a mosque in another zone in the home's time, and says so", async () => {
  await renderHub({ timezone: 'Europe/Paris' });
  expect(screen.getByTestId('hub-iqamah-Isha')).toHaveTextContent(/18:30$/);
  expect(screen.getByText(/another time zone/)).toBeOnTheScreen();
});

test("lists the Jumu'ah sessions in time order on a weekday", async () => {
  await renderHub({ jumuahSessions });
  expect(screen.getByTestId('mosque-jumuah')).toHaveTextContent(
    /12:30.*12:50.*13:15.*13:35/,
  );
});

test("lists the sessions in Dhuhr's place on a Friday", async () => {
  await renderHub({ jumuahSessions }, { now: '2027-01-15T10:00:00Z' });
  const [firstRow, secondRow] = screen.getAllByTestId('hub-iqamah-Dhuhr');
  expect(firstRow).toHaveTextContent(/Jumuʿah 1.*12:30.*12:50/);
  expect(secondRow).toHaveTextContent(/Jumuʿah 2.*13:15.*13:35/);
});

test.each([
  ['2027-01-13T00:00:00Z', 'Today'],
  ['2027-01-17T00:00:00Z', 'Until 16 January'],
  ['2028-02-01T12:00:00Z', 'Until 1 February 2028'],
  [null, 'Since 1 January'],
])('an announcement that ends at %s reads "%s"', async (endsAt, expected) => {
  await renderHub({
    announcements: [createAnnouncement('Tafsir', { endsAt })],
  });
  expect(screen.getByTestId('hub-announcement')).toHaveTextContent(
    `Tafsir${expected}`,
  );
});

test('offline, a banner gives the age of the data', async () => {
  await renderHub(
    {},
    { isOffline: true, lastSyncedAt: '2027-01-12T01:00:00Z' },
  );
  expect(screen.getByTestId('sync-banner')).toHaveTextContent(
    /Offline.*9 h ago/,
  );
});

test("a refusal's banner goes once an update succeeds", async () => {
  const { api, services } = await renderHub();
  api.switches.refusing = true;
  await stepClockTo(services, '2027-01-12T10:15:00Z');
  api.switches.refusing = false;
  await pressTestIds('sync-now');
  expect(screen.queryByTestId('sync-banner')).toBeNull();
});

describe('Donate', () => {
  async function openDonate(donateUrl) {
    await renderHub({ donateUrl });
    await pressTestIds('hub-donate');
  }

  test("shows an option's host, and opens its page in the browser", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await openDonate('https://give.example/riverside');
    expect(screen.getByText('give.example')).toBeOnTheScreen();
    await pressTestIds('donation-0');
    expect(openUrl).toHaveBeenLastCalledWith('https://give.example/riverside');
  });

  test('gives the address when no browser opens', async () => {
    jest
      .spyOn(Linking, 'openURL')
      .mockRejectedValue(new Error('No Activity found.'));
    await openDonate('https://give.example/riverside');
    await pressTestIds('donation-0');
    expect(screen.getByTestId('donate-failure')).toHaveTextContent(
      /give\.example\/riverside/,
    );
  });

  test('offers no page that is not https', async () => {
    await openDonate('http://give.example/riverside');
    expect(screen.getByText('No donation page yet')).toBeOnTheScreen();
  });
});
