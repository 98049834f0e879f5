import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '../../../src/time/durations';
import { LONDON } from '../../support/households';
import { createMosqueDetails } from '../../support/mosqueDetails';
import { applyChange, pressTestIds } from '../../support/renderApp';
import { renderMosqueApp, typeQuery } from './mosqueApp';

const RIVERSIDE = createMosqueDetails();
const HILLTOP = createMosqueDetails({
  id: 'hilltop',
  name: 'Hilltop Mosque',
  lat: 51.7,
});
const FAILURE_MESSAGE = 'Connect to the internet to find mosques.';

const renderSearch = options =>
  renderMosqueApp({
    otherMosques: [HILLTOP, RIVERSIDE],
    routeNames: ['MosqueSearch'],
    ...options,
  });
const listResultIds = () =>
  screen
    .queryAllByTestId(/^mosque-result-/)
    .map(row => row.props.testID.replace('mosque-result-', ''));

test('sends one request after the typing pauses', async () => {
  const { api } = await renderSearch();
  await typeQuery('ri', 100);
  await typeQuery('riv', 100);
  await typeQuery('river ');
  expect(api.listRequests()).toMatchObject([
    { url: 'https://mosques.test/mosques?q=river' },
  ]);
});

test('sends nothing for a single letter', async () => {
  const { api } = await renderSearch();
  await typeQuery(' r ');
  expect(api.listRequests()).toEqual([]);
});

test.each([
  ['2.6 mi', {}],
  ['4.2 km', { countryCode: 'IE' }],
  ['4,2 km', { countryCode: 'FR', language: 'fr' }],
  [
    '٤٫٢ كم',
    { countryCode: 'SA', language: 'ar', digitSystem: 'ARABIC_INDIC' },
  ],
])('a result shows its name, its city and "%s"', async (distance, settings) => {
  await renderSearch({ settings: { ...LONDON, ...settings } });
  await typeQuery('river');
  expect(screen.getByTestId('mosque-result-riverside')).toHaveTextContent(
    `Riverside MosqueLondon${distance}`,
  );
});

test('Near me lists the nearest mosque first', async () => {
  await renderSearch();
  await pressTestIds('mosque-near-me');
  expect(listResultIds()).toEqual(['riverside', 'hilltop']);
});

test('Near me is absent without a location', async () => {
  await renderSearch({
    settings: { ...LONDON, latitude: null, longitude: null },
  });
  expect(screen.getByTestId('mosque-search-field')).toBeOnTheScreen();
  expect(screen.queryByTestId('mosque-near-me')).toBeNull();
});

test('a late response does not replace a newer one', async () => {
  const { api } = await renderSearch();
  const releaseResponse = api.delayNextResponse();
  await typeQuery('river');
  await typeQuery('hill');
  await applyChange(releaseResponse);
  expect(listResultIds()).toEqual(['hilltop']);
  expect(api.listRequests()).toHaveLength(2);
});

test('a search without a match says so', async () => {
  await renderSearch();
  await typeQuery('Timbuktu');
  expect(screen.getByText('No mosques found')).toBeOnTheScreen();
});

test('a slow search shows a skeleton until it times out', async () => {
  const { api, services } = await renderSearch();
  api.switches.slow = true;
  await typeQuery('river');
  expect(screen.getByTestId('skeleton')).toBeOnTheScreen();
  await applyChange(() => services.clock.stepBy(10 * SECOND_MS));
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('offline, the screen asks for a connection before anything is typed', async () => {
  await renderSearch({ isOffline: true });
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a search that failed offline runs again when connectivity returns', async () => {
  const { setOffline } = await renderSearch({ isOffline: true });
  await typeQuery('river');
  await applyChange(() => setOffline(false));
  expect(listResultIds()).toEqual(['riverside']);
});

test('a refused search can be retried', async () => {
  const { api } = await renderSearch();
  api.switches.refusing = true;
  await typeQuery('river');
  api.switches.refusing = false;
  await pressTestIds('mosque-search-retry');
  expect(listResultIds()).toEqual(['riverside']);
});

describe('the preview', () => {
  test("shows today's iqamah times, and stores nothing", async () => {
    const { services } = await renderSearch();
    await pressTestIds('mosque-near-me', 'mosque-result-riverside');
    expect(screen.getByTestId('preview-iqamah')).toHaveTextContent(
      /Fajr06:45.*Isha19:30/,
    );
    expect(JSON.stringify([...services.storage.items])).not.toContain(
      'riverside',
    );
  });

  test('cannot link until the details have loaded', async () => {
    const { api } = await renderSearch();
    await pressTestIds('mosque-near-me');
    api.switches.refusing = true;
    await pressTestIds('mosque-result-riverside');
    expect(screen.getByTestId('mosque-link')).toBeDisabled();
    api.switches.refusing = false;
    await pressTestIds('mosque-preview-retry');
    expect(screen.getByTestId('mosque-link')).toBeEnabled();
  });

  test('asks for a newer app when the zone is unknown', async () => {
    await renderSearch({
      otherMosques: [{ ...RIVERSIDE, timezone: 'Europe/Atlantis' }],
    });
    await pressTestIds('mosque-near-me', 'mosque-result-riverside');
    expect(screen.getByText(/needs a newer version/)).toBeOnTheScreen();
  });

  test('names the mosque that linking replaces', async () => {
    await renderSearch({ linkedMosque: RIVERSIDE, otherMosques: [HILLTOP] });
    await pressTestIds('mosque-near-me', 'mosque-result-hilltop');
    expect(
      screen.getByText('Linking replaces Riverside Mosque.'),
    ).toBeOnTheScreen();
    await pressTestIds('mosque-link');
    expect(screen.getByTestId('mosque-chip')).toHaveTextContent(
      'Hilltop Mosque',
    );
  });
});
