import { screen } from '@testing-library/react-native';
import { applyChange, pressTestIds } from '../../support/renderApp';
import {
  createServices,
  moveSlider,
  openPage,
  restartOnPage,
  stepToPrayer,
} from './settingsApp';

const BEFORE_FAJR = '2027-01-12T05:00:00Z';

async function failAsrAdhan() {
  const app = await openPage('adhan');
  app.services.audioPlayer.faults.rejectsPlay = true;
  await stepToPrayer(app, 'Asr');
  await applyChange(app.runtime.alerts.dismissAdhan);
}

test('a prayer that is switched off stays silent after a restart', async () => {
  const { services } = await openPage('adhan');
  await pressTestIds('adhan-switch-Asr');
  await stepToPrayer(await restartOnPage('adhan', services), 'Asr');
  expect(screen.getByTestId('alert-overlay')).toBeOnTheScreen();
  expect(services.audioPlayer.playCalls).toEqual([]);
});

test('the voice, the dua and the volume apply after a restart', async () => {
  const { services } = await openPage('adhan');
  await moveSlider('volume', 55);
  await pressTestIds('dua-switch', 'adhan-voice-Asr', 'voice-shalqar');
  await stepToPrayer(await restartOnPage('adhan', services), 'Asr');
  expect(services.audioPlayer.playCalls).toEqual([
    { trackIds: ['shalqar', 'dua-after-adhan'], volume: 0.55 },
  ]);
});

test('the quieter Fajr starts at half of the volume', async () => {
  await openPage('adhan');
  await pressTestIds('fajr-volume-switch');
  expect(screen.getByTestId('fajr-volume-value')).toHaveTextContent('40%');
});

test('the Fajr volume applies to Fajr alone', async () => {
  const app = await openPage('adhan', createServices({ now: BEFORE_FAJR }));
  await pressTestIds('fajr-volume-switch');
  await moveSlider('fajr-volume', 25);
  await stepToPrayer(app, 'Fajr');
  await stepToPrayer(app, 'Dhuhr');
  expect(app.services.audioPlayer.playCalls.map(call => call.volume)).toEqual([
    0.25, 0.8,
  ]);
});

test('the Fajr volume never reads above the volume', async () => {
  await openPage('adhan', createServices({ fajrVolume: 0.6 }));
  await moveSlider('volume', 30);
  expect(screen.getByTestId('fajr-volume-value')).toHaveTextContent('30%');
});

test('"Try it" plays the next adhan under its overlay', async () => {
  const { services } = await openPage(
    'adhan',
    createServices({ now: BEFORE_FAJR }),
  );
  await pressTestIds('try-adhan');
  expect(screen.getByTestId('alert-overlay')).toBeOnTheScreen();
  expect(services.audioPlayer.getPlayingTrackId()).toBe('besim-azemi-fajr');
});

test('a banner says which adhan could not play, when and why', async () => {
  await failAsrAdhan();
  expect(screen.getByTestId('playback-failure')).toHaveTextContent(
    /The Asr adhan could not play.*On 12 January at 13:5\d, this device failed to play/,
  );
});

test("the failure's banner opens that prayer's voices", async () => {
  await failAsrAdhan();
  await pressTestIds('playback-failure-action');
  expect(screen.getByText('Voice for Asr')).toBeOnTheScreen();
});

test.each(['TEHRAN', 'JAFARI'])(
  'with %s, a note points to the import',
  async method => {
    await openPage('adhan', createServices({ method }));
    expect(screen.getByTestId('wording-note')).toHaveTextContent(
      /Sunni wording.*import your own/,
    );
  },
);

test('other methods have no note on the wording', async () => {
  await openPage('adhan');
  expect(screen.queryByTestId('wording-note')).toBeNull();
});
