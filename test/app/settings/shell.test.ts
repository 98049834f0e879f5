import { screen } from '@testing-library/react-native';
import { BackHandler, Dimensions, Platform } from 'react-native';
import { SETTINGS_PAGES } from '../../../src/screens/settings/settingsPages';
import { seedLinkedMosque } from '../../support/linkedMosque';
import { createMosqueDetails } from '../../support/mosqueDetails';
import { applyChange, pressTestIds, renderApp } from '../../support/renderApp';
import { createServices, openPage } from './settingsApp';

function setWindowSize(width, height) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

/** Returns a function that presses Android's back button, which calls the newest listener first. */
function mockAndroidBackButton() {
  const listeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return () =>
    applyChange(() => [...listeners].reverse().some(listener => listener()));
}

const getSummary = page => screen.getByTestId(`settings-summary-${page}`);

describe('on a tablet', () => {
  beforeEach(() => setWindowSize(1280, 800));

  test('the gear opens the index beside the first page', async () => {
    await renderApp(createServices());
    await pressTestIds('settings-button');
    expect(screen.getByTestId('settings-page-location')).toBeSelected();
    expect(screen.getByTestId('settings-content-location')).toBeVisible();
  });

  test('each entry of the index opens its page', async () => {
    await openPage('about');
    for (const { id } of SETTINGS_PAGES) {
      await pressTestIds(`settings-page-${id}`);
      expect(screen.getByTestId(`settings-content-${id}`)).toBeVisible();
    }
  });

  test('the back button returns to the Clock from any page', async () => {
    await openPage('adhan');
    await pressTestIds('settings-page-language', 'back-button');
    expect(screen.getByTestId('clock-screen')).toBeVisible();
  });

  test('the index summarises the settings', async () => {
    const services = createServices({ themeId: 'rose', nightModeOn: true });
    seedLinkedMosque(services, createMosqueDetails());
    await openPage('language', services);
    expect(
      SETTINGS_PAGES.map(({ id }) => getSummary(id).props.children),
    ).toEqual([
      'London · Muslim World League',
      'On for 5 prayers',
      'Iqamah · Ramadan · Events',
      'Rose · night mode at 30%',
      '4 Shaʿban 1448',
      'Riverside Mosque',
      'English',
      'Credits, reset all data',
    ]);
  });

  test('a summary follows a change at once', async () => {
    await openPage('adhan');
    await pressTestIds('adhan-switch-Dhuhr');
    expect(getSummary('adhan')).toHaveTextContent('On for 4 prayers');
  });

  test('a change that cannot be saved is reported', async () => {
    const { services } = await openPage('alerts');
    services.storage.faults.failsWrites = true;
    await pressTestIds('ramadan-sound-switch');
    expect(screen.getByText('Changes could not be saved')).toBeVisible();
  });
});

describe('on a phone', () => {
  beforeEach(() => setWindowSize(667, 375));

  test('the index opens without a page', async () => {
    await openPage(undefined);
    expect(screen.getByTestId('settings-index')).toBeVisible();
    expect(screen.queryByTestId(/^settings-content/)).toBeNull();
  });

  test('a page replaces the index', async () => {
    await openPage(undefined);
    await pressTestIds('settings-page-alerts');
    expect(screen.getByTestId('settings-content-alerts')).toBeVisible();
    expect(screen.queryByTestId('settings-index')).toBeNull();
  });

  test('the back button returns to the index, then to the Clock', async () => {
    await openPage('alerts');
    await pressTestIds('back-button');
    expect(screen.getByTestId('settings-index')).toBeVisible();
    await pressTestIds('back-button');
    expect(screen.getByTestId('clock-screen')).toBeVisible();
  });
});

describe("Android's back button on a phone", () => {
  let pressBack;
  beforeEach(() => {
    setWindowSize(667, 375);
    pressBack = mockAndroidBackButton();
  });
  afterAll(() => jest.restoreAllMocks());

  test('returns to the index, then to the Clock', async () => {
    await renderApp(createServices());
    await pressTestIds('settings-button', 'settings-page-alerts');
    await pressBack();
    expect(screen.getByTestId('settings-index')).toBeVisible();
    await pressBack();
    expect(screen.getByTestId('clock-screen')).toBeVisible();
  });

  test('closes a dialog and keeps its page', async () => {
    await openPage(undefined);
    await pressTestIds('settings-page-adhan', 'adhan-voice-Fajr');
    await pressBack();
    expect(screen.queryByTestId('voice-dialog')).toBeNull();
    expect(screen.getByTestId('settings-content-adhan')).toBeVisible();
  });

  test('returns from another screen to the page that opened it', async () => {
    await openPage(undefined);
    await pressTestIds('settings-page-alerts', 'iqamah-no-mosque');
    await pressBack();
    expect(screen.getByTestId('settings-content-alerts')).toBeVisible();
  });
});
