import { expect, test } from '@playwright/test';
import { openScenario } from '../../scripts/preview/previewPage';

test('acceptance check 1: denying location and choosing a city and MWL shows six times and a running ring', async ({
  page,
  context,
}) => {
  // Chromium denies every permission that is not in this list.
  await context.grantPermissions([]);
  await page.clock.setSystemTime('2027-01-12T12:42:00Z');
  await page.goto('/?panel=off');

  await page
    .getByRole('button', { name: 'Use this device’s location' })
    .click();
  await expect(page.getByText('Location was not allowed')).toBeVisible();
  await page.getByRole('textbox').pressSequentially('birmingham uk');
  await page.getByRole('radio', { name: 'Birmingham' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Muslim World League' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();

  await expect(page.getByTestId(/^prayer-time-/)).toHaveText([
    '06:09',
    '08:14',
    '12:17',
    '14:00',
    '16:19',
    '18:16',
  ]);
  const ring = page.getByTestId('countdown-ring');
  await expect(ring).toContainText('Asr in');
  await expect(ring).not.toHaveText((await ring.textContent()) ?? '');
});

test('acceptance check 2: changing MWL to ISNA changes Fajr and Isha at once', async ({
  page,
}) => {
  await openScenario(page, 'clock-day');
  await expect(page.getByTestId(/^prayer-time-(Fajr|Isha)/)).toHaveText([
    '06:09',
    '18:16',
  ]);

  await page.getByTestId('settings-button').click();
  await page.getByRole('button', { name: 'Calculation method' }).click();
  await page.getByRole('radio', { name: 'ISNA' }).click();
  await expect(page.getByTestId(/^today-time-(Fajr|Isha)/)).toHaveText([
    '06:30',
    '18:03',
  ]);
  await page.getByTestId('back-button').click();

  await expect(page.getByTestId(/^prayer-time-(Fajr|Isha)/)).toHaveText([
    '06:30',
    '18:03',
  ]);
});

test('coordinates typed in Settings move the Clock', async ({ page }) => {
  await openScenario(page, 'location-place');
  await page.getByRole('button', { name: 'Enter coordinates' }).click();
  await page.getByLabel('Latitude').pressSequentially('21,4225');
  await page.getByLabel('Longitude').pressSequentially('39°49′34″E');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByTestId('back-button').click();

  await expect(page.getByTestId('place-name')).toHaveText('Makkah');
});
