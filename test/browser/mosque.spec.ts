import { expect, test } from '@playwright/test';
import { openScenario } from '../../scripts/preview/previewPage';

const getAudioPositionSec = page =>
  page.locator('audio').evaluate(audio => audio.currentTime);

test('acceptance check 5: linking a mosque shows its iqamah times and announcements', async ({
  page,
}) => {
  await openScenario(page, 'settings-mosque-empty');
  await page.getByRole('button', { name: 'Find a mosque' }).click();
  await page.getByLabel('Mosque or city').fill('an nur');
  await page.getByTestId('mosque-result-masjid-an-nur').click();
  await page.getByRole('button', { name: 'Link this mosque' }).click();

  await expect(page.getByTestId('iqamah-time-Isha')).toBeVisible();
  await expect(page.getByTestId('iqamah-time-Isha')).toHaveText('19:30');
  await expect(page.getByTestId('announcement-ticker')).toContainText(
    'Tafsir circle tonight',
  );
});

test("acceptance check 6: three sessions in time order replace Friday's Dhuhr iqamah", async ({
  page,
}) => {
  await openScenario(page, 'clock-friday');
  await expect(page.getByTestId('jumuah-sessions')).toHaveText(
    /12:30.*13:05.*13:40/,
  );
  await expect(page.getByTestId('iqamah-time-Dhuhr')).toHaveCount(0);
});

test('acceptance check 9: offline, the clock works and shows cached iqamah times with a badge', async ({
  page,
}) => {
  await page.clock.install();
  await openScenario(page, 'clock-night-offline', {
    now: '2027-01-12T12:15:00Z',
  });
  await expect(page.getByTestId('prayer-time-Dhuhr')).toHaveText('12:17');
  await expect(page.getByTestId('hijri-date')).toHaveText('4 Shaʿban 1448');
  await expect(page.getByTestId('iqamah-time-Dhuhr')).toHaveText('13:00');
  await expect(page.getByTestId('offline-badge')).toContainText('9 h ago');

  // Short steps, because an adhan that is more than a minute late is skipped.
  await expect(async () => {
    await page.clock.fastForward(20_000);
    expect(await page.getByTestId('alert-overlay').isVisible()).toBe(true);
  }).toPass();
  await expect.poll(() => getAudioPositionSec(page)).toBeGreaterThan(0);
});

test('acceptance check 11: unlinking removes the iqamah times, the ticker and the hub', async ({
  page,
}) => {
  await openScenario(page, 'clock-day');
  const mosqueElements = page.getByTestId(
    /^(iqamah-time-Asr|announcement-ticker|mosque-chip)$/,
  );
  await expect(mosqueElements).toHaveCount(3);

  await page.getByTestId('settings-button').click();
  await page.getByTestId('settings-page-mosque').click();
  await page.getByRole('button', { name: 'Unlink mosque' }).click();
  await page.getByTestId('dialog-confirm').click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('current-time')).toBeVisible();
  await expect(mosqueElements).toHaveCount(0);
});

test('acceptance check 12: without a stream, Listen Live is disabled with "Not live now"', async ({
  page,
}) => {
  await openScenario(page, 'clock-day');
  await page.getByTestId('mosque-chip').click();
  const listenLive = page.getByRole('button', { name: 'Listen Live' });
  await expect(listenLive).toBeDisabled();
  await expect(listenLive).toContainText('Not live now');
});

test('a tap on the middle of the seek bar moves the audio there', async ({
  page,
}) => {
  const middleSec = 1694 / 2;
  await openScenario(page, 'archive');
  await page.getByText('Preparing the heart for Ramadan').click();
  await expect.poll(() => getAudioPositionSec(page)).toBeGreaterThan(0);
  await page.getByTestId('player-seek').click();
  await expect
    .poll(async () => Math.abs((await getAudioPositionSec(page)) - middleSec))
    .toBeLessThan(30);
});

test("the field and two results fit in the space above a phone's keyboard", async ({
  page,
}) => {
  await page.setViewportSize({ width: 667, height: 180 });
  await openScenario(page, 'mosque-search-results');
  await expect(page.getByLabel('Mosque or city')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId(/^mosque-result-/).nth(1)).toBeInViewport({
    ratio: 0.8,
  });
});
