import { fireEvent, screen } from '@testing-library/react-native';
import { createHouseholdServices, LONDON } from '../../support/households';
import {
  advanceTimers,
  pressTestIds,
  renderApp,
  restartApp,
  stepClockTo,
} from '../../support/renderApp';

/** 4 Sha'ban 1448, between Dhuhr and Asr in London. */
const AFTER_DHUHR = '2027-01-12T12:42:00Z';

export function createServices({ now = AFTER_DHUHR, ...settings } = {}) {
  return createHouseholdServices({ now, settings: { ...LONDON, ...settings } });
}

/** Starts the app on a page of Settings. */
export async function openPage(page, services = createServices()) {
  const runtime = await renderApp(services, [
    { name: 'Settings', params: { page } },
  ]);
  return { services, runtime };
}

export async function restartOnPage(page, services) {
  const runtime = await restartApp(services, [
    { name: 'Settings', params: { page } },
  ]);
  return { services, runtime };
}

/** Emits the event that the native slider emits during a drag. */
export async function moveSlider(testId, value) {
  fireEvent(screen.getByTestId(testId), 'change', { nativeEvent: { value } });
  await advanceTimers();
}

export function stepToPrayer({ services, runtime }, prayer, offsetMs = 0) {
  const [today] = runtime.schedule.get().days;
  return stepClockTo(services, Date.parse(today.times[prayer]) + offsetMs);
}

/** Imports a file in the open voice dialog. */
export function importFile(services, name, sizeBytes = 2_000_000) {
  services.audioFiles.picker.nextFile = {
    uri: `file:///${name}`,
    name,
    sizeBytes,
  };
  return pressTestIds('import-voice');
}

export async function pressLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTimers();
}
