import { screen, within } from '@testing-library/react-native';
import {
  CHIME_VOICE_ID,
  DEFAULT_ADHAN_PREFS,
} from '../../../src/settings/adhanPrefs';
import { createRecordedApi } from '../../support/mosqueApi';
import { createMosqueDetails } from '../../support/mosqueDetails';
import { pressTestIds, restartApp, stepClockTo } from '../../support/renderApp';
import { renderFirstLaunch, submitCity } from './locationApp';

const BIRMINGHAM_TIMES = {
  Fajr: '06:09',
  Sunrise: '08:14',
  Dhuhr: '12:17',
  Asr: '14:00',
  Maghrib: '16:19',
  Isha: '18:16',
};

test('acceptance check 1: denying location and choosing a city and MWL shows six times and a running ring', async () => {
  const { services } = await renderFirstLaunch();
  await pressTestIds('use-device-location');
  expect(screen.getByText(/Location was not allowed/)).toBeOnTheScreen();
  await submitCity('birmingham');
  await pressTestIds('method-MWL', 'method-submit', 'onboarding-skip');

  Object.entries(BIRMINGHAM_TIMES).forEach(([prayer, time]) =>
    expect(screen.getByTestId(`prayer-time-${prayer}`)).toHaveTextContent(time),
  );
  await stepClockTo(services, Date.parse('2027-01-12T13:50:15Z'));
  expect(screen.getByTestId('countdown-ring')).toHaveTextContent(/9\D+45/);
  await stepClockTo(services, Date.parse('2027-01-12T13:50:16Z'));
  expect(screen.getByTestId('countdown-ring')).toHaveTextContent(/9\D+44/);
});

test('a restart after onboarding opens the Clock', async () => {
  const { services } = await renderFirstLaunch();
  await submitCity('makkah');
  await pressTestIds('method-submit', 'onboarding-skip');
  await restartApp(services);

  expect(screen.getByTestId('place-name')).toHaveTextContent('Makkah');
});

test('a restart during onboarding keeps the chosen city', async () => {
  const { services } = await renderFirstLaunch();
  await submitCity('makkah');
  await restartApp(services);

  expect(screen.getByTestId('place-summary')).toHaveTextContent(/^Makkah/);
});

test('the first step changes the language', async () => {
  await renderFirstLaunch();
  await pressTestIds('onboarding-language', 'onboarding-language-ar');

  expect(screen.getByText('أين منزلك؟')).toBeOnTheScreen();
});

test("suggests the country's method and Asr school", async () => {
  await renderFirstLaunch();
  await submitCity('lahore');

  expect(screen.getByTestId('method-KARACHI')).toBeChecked();
  expect(screen.getByTestId('asr-school-HANAFI')).toBeChecked();
});

test('lists seventeen methods with their angles, the suggested one first', async () => {
  await renderFirstLaunch();
  await submitCity('riyadh');

  const rows = screen.getAllByTestId(/^method-[A-Z]/);
  expect(rows).toHaveLength(17);
  expect(
    within(rows[0]).getByText(
      'Suggested · Fajr 18.5° · Isha 90 min after Maghrib',
    ),
  ).toBeOnTheScreen();
});

test("the day's times follow the method", async () => {
  await renderFirstLaunch();
  await submitCity('birmingham');
  expect(screen.getByTestId('today-time-Fajr')).not.toHaveTextContent(
    BIRMINGHAM_TIMES.Fajr,
  );
  await pressTestIds('method-MWL');

  expect(screen.getByTestId('today-time-Fajr')).toHaveTextContent(
    BIRMINGHAM_TIMES.Fajr,
  );
});

test('the Hanafi school shows a later Asr', async () => {
  await renderFirstLaunch();
  await submitCity('birmingham');
  await pressTestIds('asr-school-HANAFI');

  expect(screen.getByTestId('today-time-Asr')).toHaveTextContent(/^14:3/);
});

test('going back keeps the chosen method', async () => {
  await renderFirstLaunch();
  await submitCity('birmingham');
  await pressTestIds('method-ISNA', 'onboarding-back', 'place-submit');

  expect(screen.getByTestId('method-ISNA')).toBeChecked();
});

test('going back to choose another country suggests its method', async () => {
  await renderFirstLaunch();
  await submitCity('birmingham');
  await pressTestIds('onboarding-back');
  await submitCity('ankara');

  expect(screen.getByTestId('method-TURKEY')).toBeChecked();
});

test.each(['TEHRAN', 'JAFARI'])(
  '%s sets every voice to the chime, and says why',
  async method => {
    const { runtime } = await renderFirstLaunch();
    await submitCity('birmingham');
    await pressTestIds(`method-${method}`);
    expect(screen.getByText(/Sunni wording/)).toBeOnTheScreen();
    await pressTestIds('method-submit');

    expect(
      Object.values(runtime.adhanPrefs.get()).map(pref => pref.voiceId),
    ).toEqual(Array(5).fill(CHIME_VOICE_ID));
  },
);

test('changing from TEHRAN to MWL restores the recorded voices', async () => {
  const { runtime } = await renderFirstLaunch();
  await submitCity('tehran');
  await pressTestIds(
    'method-submit',
    'onboarding-back',
    'method-MWL',
    'method-submit',
  );

  expect(runtime.adhanPrefs.get()).toEqual(DEFAULT_ADHAN_PREFS);
});

test('an impossible system date replaces the times with a notice', async () => {
  await renderFirstLaunch({ now: '1970-01-01T12:00:00Z' });
  await submitCity('birmingham');

  expect(
    screen.getByText('Check this device’s date and time'),
  ).toBeOnTheScreen();
});

test('linking a mosque ends onboarding on the Clock', async () => {
  const { fetch } = createRecordedApi(createMosqueDetails());
  await renderFirstLaunch({ fetch });
  await submitCity('london');
  await pressTestIds(
    'method-submit',
    'mosque-near-me',
    'mosque-result-riverside',
    'mosque-link',
  );

  expect(screen.getByTestId('mosque-chip')).toHaveTextContent(
    'Riverside Mosque',
  );
});

test('skipping the mosque sends no request', async () => {
  const fetch = jest.fn();
  await renderFirstLaunch({ fetch });
  await submitCity('london');
  await pressTestIds('method-submit', 'onboarding-skip');

  expect(fetch).not.toHaveBeenCalled();
});
