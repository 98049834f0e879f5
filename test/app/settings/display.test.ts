import { fireEvent, screen, within } from '@testing-library/react-native';
import { SkyGradient } from '../../../src/components/sky/SkyGradient';
import { THEME_IDS } from '../../../src/settings/settings';
import { getPalette } from '../../../src/theme/palettes';
import { SKY_PALETTES } from '../../../src/theme/skyPalettes';
import { pressTestIds } from '../../support/renderApp';
import {
  createServices,
  moveSlider,
  openPage,
  restartOnPage,
} from './settingsApp';

const MIDNIGHT = '2027-01-13T00:00:00Z';

test("each miniature has its own theme's sky at the current time", async () => {
  await openPage('display', createServices({ now: MIDNIGHT }));
  for (const themeId of THEME_IDS) {
    const miniature = screen.getByTestId(`miniature-${themeId}`);
    fireEvent(miniature, 'layout', {
      nativeEvent: { layout: { width: 245, height: 140 } },
    });
    expect(
      within(miniature).UNSAFE_getByType(SkyGradient).props.colors,
    ).toEqual(SKY_PALETTES[themeId].night);
  }
});

test('a theme applies at once', async () => {
  await openPage('display');
  await pressTestIds('theme-desert');
  expect(screen.getByText('Display')).toHaveStyle({
    color: getPalette('desert', 'light').accent,
  });
});

test('the dark appearance applies by day', async () => {
  await openPage('display');
  await pressTestIds('appearance-DARK');
  expect(screen.getByTestId('settings-screen')).toHaveStyle({
    backgroundColor: getPalette('emerald', 'dark').background,
  });
});

test('Onyx offers no appearance, because it is always dark', async () => {
  await openPage('display');
  await pressTestIds('theme-onyx');
  expect(screen.queryByTestId('appearance-LIGHT')).toBeNull();
  expect(screen.getByText('Onyx is always dark')).toBeVisible();
});

test('the 12-hour format applies to the Clock', async () => {
  await openPage('display', createServices({ now: '2027-01-12T15:20:00Z' }));
  await pressTestIds('hour-format-H12', 'back-button');
  expect(screen.getByTestId('current-time')).toHaveTextContent(/^3:20/);
});

test('Large text removes the row of times from the Clock', async () => {
  await openPage('display');
  await pressTestIds('large-text-switch', 'back-button');
  expect(screen.getByTestId('current-time')).toBeVisible();
  expect(screen.queryByTestId('prayer-time-Fajr')).toBeNull();
});

test('night mode dims the Clock to the chosen brightness', async () => {
  const { services } = await openPage(
    'display',
    createServices({ now: MIDNIGHT }),
  );
  await pressTestIds('night-mode-switch');
  await moveSlider('night-brightness', 15);
  await pressTestIds('back-button');
  expect(services.display.state.brightness).toBe(0.15);
});

test('the night brightness ranges from 10 to 60%', async () => {
  await openPage('display', createServices({ nightModeOn: true }));
  const { minimumValue, maximumValue } =
    screen.getByTestId('night-brightness').props;
  expect([minimumValue, maximumValue]).toEqual([10, 60]);
});

test('every choice survives a restart', async () => {
  const testIds = [
    'theme-violet',
    'appearance-LIGHT',
    'hour-format-H24',
    'large-text-switch',
    'night-mode-switch',
  ];
  const { services } = await openPage('display');
  await pressTestIds(...testIds);
  await restartOnPage('display', services);
  testIds.forEach(testId => expect(screen.getByTestId(testId)).toBeChecked());
});
