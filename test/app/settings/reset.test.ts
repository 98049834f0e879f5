import { screen } from '@testing-library/react-native';
import { seedLinkedMosque } from '../../support/linkedMosque';
import { createMosqueDetails } from '../../support/mosqueDetails';
import {
  pressTestIds,
  renderApp,
  restartApp,
  stepClockTo,
} from '../../support/renderApp';
import { createServices, importFile } from './settingsApp';

/** A dimmed Clock with a mosque, notifications and an imported voice, then Reset's confirmation. */
async function openConfirmation() {
  const services = createServices({
    now: '2027-01-12T22:00:00Z',
    nightModeOn: true,
  });
  seedLinkedMosque(services, createMosqueDetails());
  await renderApp(services);
  expect(services.display.state.brightness).toBe(0.3);
  await pressTestIds(
    'settings-button',
    'settings-page-adhan',
    'adhan-voice-Asr',
  );
  await importFile(services, 'Village.mp3');
  await pressTestIds('dialog-close', 'settings-page-about', 'reset-all-data');
  return services;
}

const listDeviceData = ({ storage, audioFiles, notifier }) => ({
  keys: [...storage.items.keys()],
  files: [...audioFiles.fileNames],
  notifications: [...notifier.pending.keys()],
});

const NO_DATA = { keys: [], files: [], notifications: [] };

test('cancelling the confirmation removes nothing', async () => {
  const services = await openConfirmation();
  const dataBefore = listDeviceData(services);
  await pressTestIds('dialog-cancel');
  expect(Object.values(dataBefore)).not.toContainEqual([]);
  expect(listDeviceData(services)).toEqual(dataBefore);
});

test('Reset leaves no stored key, imported file or pending notification', async () => {
  const services = await openConfirmation();
  await pressTestIds('dialog-confirm');
  expect(listDeviceData(services)).toEqual(NO_DATA);
});

test('nothing is stored again as time passes after Reset', async () => {
  const services = await openConfirmation();
  await pressTestIds('dialog-confirm');
  await stepClockTo(services, '2027-01-13T13:00:00Z');
  expect(listDeviceData(services)).toEqual(NO_DATA);
});

test("after Reset the brightness is the user's own, also at night", async () => {
  const services = await openConfirmation();
  await pressTestIds('dialog-confirm');
  await stepClockTo(services, '2027-01-12T22:05:00Z');
  expect(services.display.state.brightness).toBeNull();
});

test('Reset returns to onboarding, also after a restart', async () => {
  const services = await openConfirmation();
  await pressTestIds('dialog-confirm');
  expect(screen.getByTestId('onboarding-screen')).toBeVisible();
  await restartApp(services);
  expect(screen.getByTestId('onboarding-screen')).toBeVisible();
});

describe.each([
  ['audioFiles', 'removeAllFiles'],
  ['notifier', 'cancelAll'],
])('when %s.%s rejects', (service, method) => {
  async function failReset() {
    const services = await openConfirmation();
    jest
      .spyOn(services[service], method)
      .mockRejectedValueOnce(new Error('Simulated device failure.'));
    await pressTestIds('dialog-confirm');
    return services;
  }

  test('a dialog says that Reset did not finish', async () => {
    await failReset();
    expect(screen.getByText('The reset did not finish')).toBeOnTheScreen();
  });

  test('a second attempt finishes it', async () => {
    const services = await failReset();
    await pressTestIds('dialog-confirm');
    expect(listDeviceData(services)).toEqual(NO_DATA);
  });
});
