import { screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../../src/settings/defaultSettings';
import { pressTestIds, restartApp } from '../../support/renderApp';
import { enterText, renderRoute, submitCity } from './locationApp';

const ROUTE = { name: 'Settings', params: { page: 'location' } };

const renderPage = settings => renderRoute(ROUTE, settings);
const getTime = prayer => screen.getByTestId(`today-time-${prayer}`);
const renderAdjustedPage = minutes =>
  renderPage({ adjustments: { ...DEFAULT_SETTINGS.adjustments, ...minutes } });

test('acceptance check 2: changing MWL to ISNA changes Fajr and Isha at once', async () => {
  await renderPage();
  expect(getTime('Fajr')).toHaveTextContent('06:01');
  expect(getTime('Isha')).toHaveTextContent('18:11');
  await pressTestIds('method', 'method-ISNA', 'back-button');

  expect(screen.getByTestId('prayer-time-Fajr')).toHaveTextContent('06:21');
  expect(screen.getByTestId('prayer-time-Isha')).toHaveTextContent('17:57');
});

test('a new method survives a restart', async () => {
  const { services } = await renderPage();
  await pressTestIds('method', 'method-EGYPT');
  await restartApp(services, [ROUTE]);

  expect(screen.getByTestId('method')).toHaveTextContent(/Egyptian/);
});

test('a new city brings its zone and keeps the method', async () => {
  const { runtime } = await renderPage({ followsDeviceTimezone: true });
  await pressTestIds('place');
  await submitCity('makkah');

  expect(runtime.settings.get()).toMatchObject({
    placeName: 'Makkah',
    timezone: 'Asia/Riyadh',
    followsDeviceTimezone: false,
    method: 'MWL',
  });
});

test("a new country offers that country's method", async () => {
  await renderPage();
  await pressTestIds('place');
  await submitCity('makkah');
  await pressTestIds('accept-suggested-method');

  expect(screen.getByTestId('method')).toHaveTextContent(/Umm al-Qura/);
});

test('closing the dialog discards the selected city', async () => {
  const { runtime } = await renderPage();
  await pressTestIds('place');
  await enterText('city-search', 'makkah');
  await pressTestIds('city-result-0', 'dialog-close');

  expect(runtime.settings.get().placeName).toBe('London');
});

test("choosing a zone stops following the device's", async () => {
  const { runtime } = await renderPage({ followsDeviceTimezone: true });
  await pressTestIds('timezone');
  await enterText('timezone-search', 'houston');
  await pressTestIds('timezone-America/Chicago');

  expect(runtime.settings.get()).toMatchObject({
    timezone: 'America/Chicago',
    followsDeviceTimezone: false,
  });
});

test("the zone can follow the device's", async () => {
  const { runtime } = await renderPage({ timezone: 'Europe/Paris' });
  await pressTestIds('timezone', 'timezone-DEVICE');

  expect(runtime.settings.get()).toMatchObject({
    timezone: 'Europe/London',
    followsDeviceTimezone: true,
  });
});

test('a device zone that the bundled rules lack is not offered', async () => {
  const { services } = await renderPage();
  services.preferences.state.timezone = 'Europe/Unlisted';
  await pressTestIds('timezone');

  expect(screen.queryByTestId('timezone-DEVICE')).toBeNull();
});

test('a fixed offset shifts the times', async () => {
  await renderPage();
  await pressTestIds('timezone', 'timezone-mode-OFFSET', 'timezone-UTC+01:00');

  expect(getTime('Fajr')).toHaveTextContent('07:01');
});

test('the Hanafi school gives a later Asr', async () => {
  await renderPage();
  await pressTestIds('asr-school', 'asr-school-HANAFI');

  expect(getTime('Asr')).toHaveTextContent(/^14:[23]/);
});

test('the high-latitude rule moves a midsummer Fajr', async () => {
  await renderPage({ now: '2027-06-21T12:00:00Z' });
  expect(getTime('Fajr')).toHaveTextContent('02:31');
  await pressTestIds(
    'high-latitude-rule',
    'high-latitude-rule-SEVENTH_OF_NIGHT',
  );

  expect(getTime('Fajr')).toHaveTextContent('03:40');
});

test('MOONSIGHTING offers no high-latitude rule, because it has its own', async () => {
  await renderPage({ method: 'MOONSIGHTING' });

  expect(screen.getByTestId('high-latitude-rule')).toHaveTextContent(
    /Set by the method/,
  );
});

test('an adjustment shows its result as it changes', async () => {
  await renderPage();
  await pressTestIds('adjustment-Fajr-decrease', 'adjustment-Fajr-decrease');

  expect(screen.getByTestId('adjusted-time-Fajr')).toHaveTextContent('05:59');
});

test('an adjustment stops at 30 minutes in both directions', async () => {
  await renderAdjustedPage({ Fajr: -30, Isha: 30 });

  expect(screen.getByTestId('adjustment-Fajr-decrease')).toBeDisabled();
  expect(screen.getByTestId('adjustment-Isha-increase')).toBeDisabled();
});

test('all adjustments can be cleared at once', async () => {
  const { runtime } = await renderAdjustedPage({ Fajr: -12, Isha: 5 });
  await pressTestIds('reset-adjustments');

  expect(runtime.settings.get().adjustments).toEqual(
    DEFAULT_SETTINGS.adjustments,
  );
});
