import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { applyChange, pressTestIds } from '../../support/renderApp';
import { enterText, renderFirstLaunch } from './locationApp';

const NEAR_BIRMINGHAM = { status: 'FOUND', latitude: 52.46, longitude: -1.88 };

async function typeKeystrokes(testId, text) {
  for (const character of text) {
    await enterText(testId, screen.getByTestId(testId).props.value + character);
  }
}

/** Starts a location request, and returns the function that completes it. */
async function startPendingRequest(services) {
  let resolveRequest;
  services.location.requestPosition = () =>
    new Promise(resolve => {
      resolveRequest = resolve;
    });
  await pressTestIds('use-device-location');
  return result => applyChange(() => resolveRequest(result));
}

describe("the device's location", () => {
  test("keeps the exact position and follows the device's zone", async () => {
    const { services, runtime } = await renderFirstLaunch();
    services.location.state.result = NEAR_BIRMINGHAM;
    await pressTestIds('use-device-location', 'place-submit');

    expect(runtime.settings.get()).toMatchObject({
      latitude: 52.46,
      longitude: -1.88,
      placeName: 'Birmingham',
      timezone: 'Europe/London',
      followsDeviceTimezone: true,
    });
  });

  test('shows that it is locating', async () => {
    const { services } = await renderFirstLaunch();
    await startPendingRequest(services);

    expect(screen.getByTestId('use-device-location')).toBeBusy();
  });

  test.each([
    ['DENIED', /not allowed/],
    ['BLOCKED', /turned off for Manazil/],
    ['UNAVAILABLE', /cannot tell where it is/],
    ['TIMED_OUT', /took too long/],
  ])('explains the failure %s', async (status, message) => {
    const { services } = await renderFirstLaunch();
    services.location.state.result = { status };
    await pressTestIds('use-device-location');

    expect(screen.getByTestId('location-failure')).toHaveTextContent(message);
  });

  test("offers the system's settings when blocked", async () => {
    const { services } = await renderFirstLaunch();
    services.location.state.result = { status: 'BLOCKED' };
    await pressTestIds('use-device-location', 'open-system-settings');

    expect(services.preferences.state.systemSettingsOpenCount).toBe(1);
  });

  test('does not replace a city that was chosen while locating', async () => {
    const { services, runtime } = await renderFirstLaunch();
    const completeRequest = await startPendingRequest(services);
    await pressTestIds('city-result-0');
    await completeRequest(NEAR_BIRMINGHAM);
    await pressTestIds('place-submit');

    expect(runtime.settings.get().placeName).toBe('London');
  });
});

describe('the city search', () => {
  test("starts with the largest cities in the device's zone", async () => {
    await renderFirstLaunch();

    expect(screen.getByTestId('city-result-0')).toHaveTextContent(
      'LondonEngland, United Kingdom',
    );
  });

  test('selects the first result on the return key', async () => {
    await renderFirstLaunch();
    await enterText('city-search', 'cairo');
    fireEvent(screen.getByTestId('city-search'), 'submitEditing');

    expect(screen.getByTestId('city-result-0')).toBeChecked();
  });

  test('drops the selection when the query changes', async () => {
    await renderFirstLaunch();
    await pressTestIds('city-result-0');
    await enterText('city-search', 'cairo');

    expect(screen.getByTestId('place-submit')).toBeDisabled();
  });

  test('says when nothing matches', async () => {
    await renderFirstLaunch();
    await enterText('city-search', 'zzzz');

    expect(screen.getByText('No city found')).toBeOnTheScreen();
  });

  test('hides the buttons while the keyboard is open in landscape', async () => {
    const emitKeyboardEvent = name =>
      applyChange(() =>
        DeviceEventEmitter.emit(name, { endCoordinates: { height: 190 } }),
      );
    Dimensions.set({
      window: { width: 667, height: 375, scale: 2, fontScale: 1 },
    });
    await renderFirstLaunch();
    await emitKeyboardEvent('keyboardDidShow');
    expect(screen.queryAllByRole('button')).toEqual([]);
    expect(screen.getByTestId('city-result-0')).toBeOnTheScreen();
    await emitKeyboardEvent('keyboardDidHide');

    expect(screen.getByTestId('place-submit')).toBeOnTheScreen();
  });
});

describe('typed coordinates', () => {
  async function renderCoordinateEntry() {
    const app = await renderFirstLaunch();
    await pressTestIds('place-mode-coordinates');
    return app;
  }

  test('show the nearest city and its zone, so a missing minus sign is noticed', async () => {
    const { services, runtime } = await renderCoordinateEntry();
    services.preferences.state.timezone = 'America/New_York';
    await enterText('latitude-field', '40.766');
    await enterText('longitude-field', '73.947');

    expect(screen.getByTestId('place-summary')).toHaveTextContent(
      /33 km from Kara-Kulja.*Kyrgyzstan.*18:42.*Asia\/Bishkek/,
    );
    expect(runtime.settings.get().latitude).toBeNull();
  });

  test('can be zero', async () => {
    const { runtime } = await renderCoordinateEntry();
    await enterText('latitude-field', '0');
    await enterText('longitude-field', '0');
    await pressTestIds('place-submit');

    expect(runtime.settings.get()).toMatchObject({ latitude: 0, longitude: 0 });
  });

  test('fill both fields from a pasted pair', async () => {
    await renderCoordinateEntry();
    await enterText('longitude-field', '52.4814° N, 1.8998° W');

    expect(screen.getByTestId('latitude-field')).toHaveDisplayValue('52.4814');
    expect(screen.getByTestId('longitude-field')).toHaveDisplayValue('-1.8998');
  });

  test('fill both fields from a typed pair only when the typing ends', async () => {
    await renderCoordinateEntry();
    await typeKeystrokes('latitude-field', '52.4, -1.89');
    fireEvent(screen.getByTestId('latitude-field'), 'blur');

    expect(screen.getByTestId('longitude-field')).toHaveDisplayValue('-1.89');
  });

  test('cannot be saved when out of range', async () => {
    await renderCoordinateEntry();
    await enterText('latitude-field', '91');
    await enterText('longitude-field', '10');

    expect(screen.getByText('It cannot be over 90°.')).toBeOnTheScreen();
    expect(screen.getByTestId('place-submit')).toBeDisabled();
  });

  test('report a lone minus sign only after the field loses focus', async () => {
    await renderCoordinateEntry();
    await enterText('latitude-field', '-');
    expect(screen.queryByText(/Enter degrees/)).toBeNull();
    fireEvent(screen.getByTestId('latitude-field'), 'blur');

    expect(screen.getByText(/Enter degrees/)).toBeOnTheScreen();
  });
});
