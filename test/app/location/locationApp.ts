import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/fakeServices';
import { createHouseholdServices, LONDON } from '../../support/households';
import {
  advanceTimers,
  pressTestIds,
  renderApp,
} from '../../support/renderApp';

export const NOW = '2027-01-12T12:42:00Z';

export async function renderFirstLaunch({ now = NOW, fetch } = {}) {
  const services = createFakeServices(now, fetch);
  return { services, runtime: await renderApp(services) };
}

export async function renderRoute(route, { now = NOW, ...settings } = {}) {
  const services = createHouseholdServices({
    now,
    settings: { ...LONDON, ...settings },
  });
  return { services, runtime: await renderApp(services, route && [route]) };
}

export async function enterText(testId, text) {
  fireEvent(screen.getByTestId(testId), 'focus');
  fireEvent.changeText(screen.getByTestId(testId), text);
  await advanceTimers();
}

export async function submitCity(query) {
  await enterText('city-search', query);
  await pressTestIds('city-result-0', 'place-submit');
}
