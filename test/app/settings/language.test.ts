import { screen } from '@testing-library/react-native';
import { pressTestIds, restartApp } from '../../support/renderApp';
import { createServices, openPage } from './settingsApp';

test.each([
  ['ar', 'الإعدادات', 'rtl'],
  ['ur', 'ترتیبات', 'rtl'],
  ['fr', 'Réglages', 'ltr'],
  ['tr', 'Ayarlar', 'ltr'],
  ['id', 'Pengaturan', 'ltr'],
])(
  '%s applies without a restart, on the same page',
  async (language, expectedTitle, direction) => {
    await openPage('language');
    await pressTestIds(`language-${language}`);
    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.getByTestId('app-shell')).toHaveStyle({ direction });
    expect(screen.getByTestId(`language-${language}`)).toBeChecked();
  },
);

test("the device's language can be chosen again", async () => {
  const services = createServices({ language: 'en' });
  services.preferences.state.languageCodes = ['de', 'tr'];
  await openPage('language', services);
  await pressTestIds('language-DEVICE');
  expect(screen.getByText('Ayarlar')).toBeVisible();
});

test('a language leaves the digits alone', async () => {
  await openPage('language');
  await pressTestIds('language-ar', 'back-button');
  expect(screen.getByTestId('current-time')).toHaveTextContent('12:42');
});

test('the digits leave the language alone', async () => {
  await openPage('language');
  await pressTestIds('digits', 'digits-ARABIC_INDIC');
  expect(screen.getByTestId('settings-summary-hijri')).toHaveTextContent(
    '٤ Shaʿban ١٤٤٨',
  );
});

test('the language and the digits survive a restart', async () => {
  const { services } = await openPage('language');
  await pressTestIds('language-ar', 'digits', 'digits-ARABIC_INDIC');
  await restartApp(services);
  expect(screen.getByTestId('hijri-date')).toHaveTextContent('٤ شعبان ١٤٤٨');
});
