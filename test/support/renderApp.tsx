import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';

/** Lets pending promises, and the timers due within `durationMs`, run. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on fake services and fake timers, and returns its runtime. */
export async function renderApp(services, initialRoutes) {
  jest.useFakeTimers();
  const handleStart = jest.fn();
  render(
    <App
      services={services}
      initialRoutes={initialRoutes}
      onStart={handleStart}
    />,
  );
  await advanceTimers();
  return handleStart.mock.calls[0][0];
}

/** Closes the app and opens it again on the same device. */
export async function restartApp(services, initialRoutes) {
  screen.unmount();
  await advanceTimers();
  return renderApp(services, initialRoutes);
}

/** Runs `change` on a fake or on the runtime, and lets the app react. */
export async function applyChange(change) {
  await act(async () => {
    change();
  });
  await advanceTimers();
}

export function stepClockTo(services, instant) {
  return applyChange(() => services.clock.stepTo(instant));
}

export async function pressTestIds(...testIds) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await advanceTimers();
  }
}
