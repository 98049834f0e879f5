import { screen } from '@testing-library/react-native';
import { range } from 'lodash-es';
import { MINUTE_MS } from '../../../src/time/durations';
import {
  createAnnouncement,
  createIqamahDay,
  createIqamahDays,
  createJumuahSessions,
  createMosqueDetails,
} from '../../support/mosqueDetails';
import {
  applyChange,
  pressTestIds,
  stepClockTo,
} from '../../support/renderApp';
import { renderMosqueApp, typeQuery } from './mosqueApp';

const MOSQUE = createMosqueDetails({
  announcements: [createAnnouncement('Tafsir &amp; tea after Isha')],
  jumuahSessions: createJumuahSessions(
    ['14:00', '14:15'],
    ['12:30', '12:50'],
    ['13:15', '13:35'],
  ),
});

test('acceptance check 5: linking a mosque shows its iqamah times and announcements', async () => {
  await renderMosqueApp({ otherMosques: [MOSQUE] });
  await pressTestIds('settings-button', 'settings-page-mosque', 'mosque-find');
  await typeQuery('riverside');
  await pressTestIds('mosque-result-riverside', 'mosque-link');

  Object.entries(MOSQUE.iqamahDays[0].times).forEach(([prayer, time]) =>
    expect(screen.getByTestId(`iqamah-time-${prayer}`)).toHaveTextContent(time),
  );
  expect(screen.getByTestId('announcement-ticker')).toHaveTextContent(
    /Tafsir & tea after Isha/,
  );
});

test("acceptance check 6: three sessions in time order replace Friday's Dhuhr iqamah", async () => {
  await renderMosqueApp({ linkedMosque: MOSQUE, now: '2027-01-15T10:00:00Z' });
  expect(screen.getByTestId('jumuah-sessions')).toHaveTextContent(
    /12:30.*13:15.*14:00/,
  );
  expect(screen.queryByTestId('iqamah-time-Dhuhr')).toBeNull();
});

test('acceptance check 9: offline, the clock works and shows cached iqamah times with a badge', async () => {
  const { services } = await renderMosqueApp({
    linkedMosque: MOSQUE,
    now: '2027-01-12T12:05:00Z',
    lastSyncedAt: '2027-01-12T03:00:00Z',
    isOffline: true,
  });
  expect(screen.getByTestId('prayer-time-Dhuhr')).toHaveTextContent('12:10');
  expect(screen.getByTestId('hijri-date')).toHaveTextContent('4 Shaʿban 1448');
  expect(screen.getByTestId('iqamah-time-Dhuhr')).toHaveTextContent('13:00');
  expect(screen.getByTestId('offline-badge')).toHaveTextContent(/9 h ago/);

  await stepClockTo(services, '2027-01-12T12:10:00Z');
  expect(services.audioPlayer.getPlayingTrackId()).toBe('asim-javed');
});

test('acceptance check 11: unlinking removes the iqamah times, the ticker, the hub and the cache', async () => {
  const { services } = await renderMosqueApp({ linkedMosque: MOSQUE });
  const mosqueTestIds = /^(iqamah-time-Asr|announcement-ticker|mosque-chip)$/;
  expect(screen.queryAllByTestId(mosqueTestIds)).toHaveLength(3);

  await pressTestIds(
    'settings-button',
    'settings-page-mosque',
    'mosque-unlink',
    'dialog-confirm',
  );
  expect(screen.getByText('No mosque linked')).toBeOnTheScreen();
  expect(
    screen.queryAllByTestId(mosqueTestIds, { includeHiddenElements: true }),
  ).toHaveLength(0);
  expect(JSON.stringify([...services.storage.items])).not.toMatch(/riverside/i);
});

test('acceptance check 12: without a stream, Listen Live is disabled with "Not live now"', async () => {
  await renderMosqueApp({ linkedMosque: MOSQUE });
  await pressTestIds('mosque-chip');
  expect(screen.getByTestId('hub-listen-live')).toBeDisabled();
  expect(screen.getByTestId('hub-listen-live')).toHaveTextContent(
    /Listen Live.*Not live now/,
  );
});

describe('thirty days into an outage', () => {
  async function renderOutage(iqamahDays) {
    const { services } = await renderMosqueApp({
      linkedMosque: { ...MOSQUE, iqamahDays },
      now: '2027-01-01T10:00:00Z',
      isOffline: true,
    });
    for (const day of range(2, 32)) {
      await stepClockTo(services, Date.UTC(2027, 0, day, 10));
    }
  }

  test("the Clock shows that day's published times", async () => {
    await renderOutage([
      ...createIqamahDays('2027-01-01', 30),
      createIqamahDay('2027-01-31', { Asr: '15:15' }),
    ]);
    expect(screen.getByTestId('iqamah-time-Asr')).toHaveTextContent('15:15');
    expect(screen.getByTestId('offline-badge')).toHaveTextContent(
      /30 days ago/,
    );
  });

  test('the Clock shows a dash once the timetable has run out', async () => {
    await renderOutage(createIqamahDays('2027-01-01', 30));
    expect(screen.getByTestId('iqamah-time-Asr')).toHaveTextContent('–');
  });
});

test("today's Isha iqamah stays until it has passed", async () => {
  const iqamahDays = [
    createIqamahDay('2027-01-17', { Isha: '19:30' }),
    createIqamahDay('2027-01-18', { Isha: '19:45' }),
  ];
  const { services } = await renderMosqueApp({
    linkedMosque: { ...MOSQUE, iqamahDays },
    now: '2027-01-17T18:20:00Z',
  });
  expect(screen.getByTestId('iqamah-time-Isha')).toHaveTextContent('19:30');
  await stepClockTo(services, '2027-01-17T19:35:00Z');
  expect(screen.getByTestId('iqamah-time-Isha')).toHaveTextContent('19:45');
});

test("a day's requests are only mosque look-ups, without any identifier", async () => {
  const globalFetch = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Unexpected request.'));
  const { api, services } = await renderMosqueApp({
    otherMosques: [MOSQUE],
    routeNames: ['MosqueSearch'],
  });
  await typeQuery('riverside');
  await pressTestIds(
    'mosque-near-me',
    'mosque-result-riverside',
    'mosque-link',
    'mosque-chip',
    'hub-donate',
  );
  for (let stepIndex = 0; stepIndex < 96; stepIndex += 1) {
    await applyChange(() => services.clock.stepBy(15 * MINUTE_MS));
  }

  const detailsUrl = 'https://mosques.test/mosques/riverside';
  const etag = (await api.fetch.mock.results[2].value).headers.get('ETag');
  expect(api.listRequests()).toEqual([
    { url: 'https://mosques.test/mosques?q=riverside', headers: {} },
    { url: 'https://mosques.test/mosques?lat=51.51&lng=-0.13', headers: {} },
    { url: detailsUrl, headers: {} },
    ...Array(96).fill({ url: detailsUrl, headers: { 'If-None-Match': etag } }),
  ]);
  expect(globalFetch).not.toHaveBeenCalled();
});
