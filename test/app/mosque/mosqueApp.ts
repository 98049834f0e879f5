import { fireEvent, screen } from '@testing-library/react-native';
import { createHouseholdServices, LONDON } from '../../support/households';
import { seedLinkedMosque } from '../../support/linkedMosque';
import { createRecordedApi } from '../../support/mosqueApi';
import { advanceTimers, renderApp } from '../../support/renderApp';

const SEARCH_DEBOUNCE_MS = 300;

/** Renders the app in London. The API serves `linkedMosque` and `otherMosques`. */
export async function renderMosqueApp({
  now = '2027-01-12T10:00:00Z',
  settings = LONDON,
  linkedMosque,
  lastSyncedAt,
  otherMosques = [],
  isOffline = false,
  routeNames = [],
}) {
  const api = createRecordedApi(...[linkedMosque ?? [], otherMosques].flat());
  const services = createHouseholdServices({ now, settings, fetch: api.fetch });
  const setOffline = value => {
    api.switches.offline = value;
    services.connectivity.setConnected(!value);
  };
  setOffline(isOffline);
  if (linkedMosque) {
    seedLinkedMosque(services, linkedMosque, lastSyncedAt);
  }
  await renderApp(
    services,
    routeNames.map(name => ({ name })),
  );
  return { api, services, setOffline };
}

export async function typeQuery(text, delayMs = SEARCH_DEBOUNCE_MS) {
  fireEvent.changeText(screen.getByTestId('mosque-search-field'), text);
  await advanceTimers(delayMs);
}
