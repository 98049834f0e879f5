import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/time/durations';
import { seedLinkedMosque } from '../../support/linkedMosque';
import { createMosqueDetails } from '../../support/mosqueDetails';
import {
  applyChange,
  pressTestIds,
  restartApp,
  stepClockTo,
} from '../../support/renderApp';
import {
  createServices,
  moveSlider,
  openPage,
  restartOnPage,
  stepToPrayer,
} from './settingsApp';

describe('the iqamah alert', () => {
  /** The mosque's Dhuhr iqamah is at 13:00. */
  function openWithMosque() {
    const services = createServices();
    seedLinkedMosque(services, createMosqueDetails());
    return openPage('alerts', services);
  }

  test('comes the chosen minutes before the iqamah, after a restart', async () => {
    const { services } = await openWithMosque();
    await moveSlider('iqamah-minutes', 15);
    await restartApp(services);
    await stepClockTo(services, '2027-01-12T12:45:00Z');
    expect(services.audioPlayer.getPlayingTrackId()).toBe('chime-iqamah');
  });

  test('is off at 0 minutes', async () => {
    const { services } = await openWithMosque();
    await moveSlider('iqamah-minutes', 0);
    await stepClockTo(services, '2027-01-12T12:50:00Z');
    await stepClockTo(services, '2027-01-12T13:00:00Z');
    expect(screen.getByTestId('iqamah-minutes-value')).toHaveTextContent('Off');
    expect(services.audioPlayer.playCalls).toEqual([]);
  });

  test('leads to the mosque search while no mosque is linked', async () => {
    await openPage('alerts');
    await pressTestIds('iqamah-no-mosque');
    expect(screen.getByTestId('mosque-search-field')).toBeVisible();
  });
});

describe('ten minutes before iftar, after a restart', () => {
  async function reachFirstStage(...switchTestIds) {
    const { services } = await openPage(
      'alerts',
      createServices({ now: '2027-02-20T16:00:00Z' }),
    );
    await pressTestIds(...switchTestIds);
    await stepToPrayer(
      await restartOnPage('alerts', services),
      'Maghrib',
      -10 * MINUTE_MS,
    );
    return {
      hasGlow:
        screen.queryByTestId('border-glow', { includeHiddenElements: true }) !==
        null,
      trackId: services.audioPlayer.getPlayingTrackId(),
    };
  }

  test('the default is a glow and a chime', async () => {
    expect(await reachFirstStage()).toEqual({
      hasGlow: true,
      trackId: 'chime-iftar',
    });
  });

  test('the sound switch removes the chime alone', async () => {
    expect(await reachFirstStage('ramadan-sound-switch')).toEqual({
      hasGlow: true,
      trackId: null,
    });
  });

  test('the alerts switch removes both', async () => {
    expect(await reachFirstStage('ramadan-alerts-switch')).toEqual({
      hasGlow: false,
      trackId: null,
    });
  });
});

test('switching event notifications off cancels the pending ones', async () => {
  const { services } = await openPage('alerts');
  expect(services.notifier.pending.size).toBeGreaterThan(0);
  await pressTestIds('event-notifications-switch');
  expect(services.notifier.pending.size).toBe(0);
});

describe('a denied notification permission', () => {
  function openDenied() {
    const services = createServices();
    services.notificationPermission.state.grantsRequest = false;
    return openPage('alerts', services);
  }

  test("has a banner that opens the device's settings", async () => {
    const { services } = await openDenied();
    await pressTestIds('allow-notifications');
    expect(services.preferences.state.systemSettingsOpenCount).toBe(1);
  });

  test('shows in the index', async () => {
    await openDenied();
    expect(screen.getByTestId('settings-summary-alerts')).toHaveTextContent(
      'Notifications are blocked',
    );
  });

  test('loses its banner when the app returns with the permission', async () => {
    const { services } = await openDenied();
    await applyChange(() => services.lifecycle.setForeground(false));
    services.notificationPermission.state.isGranted = true;
    await applyChange(() => services.lifecycle.setForeground(true));
    expect(screen.queryByTestId('notifications-blocked')).toBeNull();
  });

  test('has no banner while event notifications are off', async () => {
    await openDenied();
    await pressTestIds('event-notifications-switch');
    expect(screen.queryByTestId('notifications-blocked')).toBeNull();
  });
});
