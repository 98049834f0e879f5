import { screen } from '@testing-library/react-native';
import { createMosqueDetails } from '../../support/mosqueDetails';
import { pressTestIds, stepClockTo } from '../../support/renderApp';
import { renderMosqueApp } from './mosqueApp';

const linkedMosque = createMosqueDetails({
  liveStreamUrl: 'https://audio.example/live',
});

async function renderMosquePage() {
  const app = await renderMosqueApp({ linkedMosque, routeNames: ['Settings'] });
  await pressTestIds('settings-page-mosque');
  return app;
}

test('cancelling the confirmation keeps the mosque', async () => {
  await renderMosquePage();
  await pressTestIds('mosque-unlink', 'dialog-cancel');
  expect(screen.getByTestId('mosque-open-hub')).toHaveTextContent(
    /Riverside Mosque/,
  );
});

test('a failed update is reported until a sync succeeds', async () => {
  const { api, services } = await renderMosquePage();
  api.switches.offline = true;
  await pressTestIds('sync-now');
  expect(screen.getByTestId('sync-status')).toHaveTextContent(
    /Could not update/,
  );
  api.switches.offline = false;
  await stepClockTo(services, '2027-01-12T10:15:00Z');
  expect(screen.getByTestId('sync-status')).toHaveTextContent(/Up to date/);
});

test('unlinking stops mosque audio', async () => {
  const { services } = await renderMosquePage();
  await pressTestIds(
    'mosque-open-hub',
    'hub-listen-live',
    'back-button',
    'back-button',
  );
  expect(services.audioPlayer.state.isPlaying).toBe(true);
  await pressTestIds('mosque-unlink', 'dialog-confirm');
  expect(services.audioPlayer.state.isPlaying).toBe(false);
});
