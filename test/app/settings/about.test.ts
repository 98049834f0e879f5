import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { BUNDLED_VOICES } from '../../../src/audio/voices';
import { LICENSE_URLS } from '../../../src/screens/settings/about/credits';
import { pressTestIds } from '../../support/renderApp';
import { createServices, openPage } from './settingsApp';

beforeEach(() => jest.spyOn(Linking, 'openURL').mockResolvedValue());

test("the version is the build's", async () => {
  const services = createServices();
  services.build.version = '2.3.4';
  await openPage('about', services);
  expect(screen.getByText('Version 2.3.4')).toBeVisible();
});

test("each recording's credit has the manifest's title, author, changes and origin", async () => {
  await openPage('about');
  for (const { title, author, modifications, originUrl } of BUNDLED_VOICES) {
    await pressTestIds(`credit-${author}`, 'credit-origin');
    for (const text of [title, author, modifications]) {
      expect(screen.getByTestId('credit-dialog')).toHaveTextContent(text, {
        exact: false,
      });
    }
    expect(Linking.openURL).toHaveBeenLastCalledWith(originUrl);
    await pressTestIds('dialog-close');
  }
});

test("each recording's licence has an address", () => {
  expect(
    BUNDLED_VOICES.filter(({ license }) => !LICENSE_URLS[license]),
  ).toEqual([]);
});

test.each([
  ['Atcovi', /CC BY-SA 4.0/],
  ['GeoNames', /CC BY 4.0/],
  ['IBM', /OFL 1.1/],
])('the credit of %s names its licence', async (author, expectedLicense) => {
  await openPage('about');
  expect(screen.getByTestId(`credit-${author}`)).toHaveTextContent(
    expectedLicense,
  );
});

test('a device without a browser gets a message', async () => {
  await openPage('about');
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found.'));
  await pressTestIds('credit-GeoNames', 'credit-origin');
  expect(screen.getByText(/No browser opened/)).toBeOnTheScreen();
});
