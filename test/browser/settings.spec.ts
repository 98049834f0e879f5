import { expect, test, type Page } from '@playwright/test';
import { encodeWav } from '../../scripts/audio/wav';
import { openScenario, setWindowSize } from '../../scripts/preview/previewPage';

const SAMPLE_RATE = 8000;
const TONE_DURATION_SEC = 60;
const TONE_FREQUENCY_HZ = 440;

function createToneWav() {
  const samples = Float64Array.from(
    { length: TONE_DURATION_SEC * SAMPLE_RATE },
    (_, index) =>
      0.2 * Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE),
  );
  return Buffer.from(encodeWav(samples, SAMPLE_RATE));
}

async function importAsrVoice(
  page: Page,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  await openScenario(page, 'settings');
  await page.getByTestId('adhan-voice-Asr').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('import-voice').click();
  await (await fileChooser).setFiles(file);
}

test('acceptance check 10: an offset of +1 advances the hijri date by one day', async ({
  page,
}) => {
  await openScenario(page, 'clock-day');
  await expect(page.getByTestId('hijri-date')).toHaveText('4 Shaʿban 1448');
  await page.getByTestId('settings-button').click();
  await page.getByTestId('settings-page-hijri').click();
  await page.getByTestId('hijri-offset-increase').click();
  await page.getByTestId('back-button').click();
  await expect(page.getByTestId('hijri-date')).toHaveText('5 Shaʿban 1448');
});

test('an imported WAV becomes the voice, and plays', async ({ page }) => {
  await importAsrVoice(page, {
    name: 'Tone.wav',
    mimeType: 'audio/wav',
    buffer: createToneWav(),
  });
  await expect(page.getByRole('radio', { name: /^Tone/ })).toBeChecked();
  await page.getByTestId('dialog-close').click();
  await page.getByTestId('try-adhan').click();
  const audio = page.locator('audio');
  await expect(audio).toHaveJSProperty('duration', TONE_DURATION_SEC);
  await expect(audio).not.toHaveJSProperty('currentTime', 0);
});

test('a text file renamed to .mp3 is refused, and changes nothing', async ({
  page,
}) => {
  await importAsrVoice(page, {
    name: 'Notes.mp3',
    mimeType: 'audio/mpeg',
    buffer: Buffer.from('Dates, milk, rice.\n'.repeat(100)),
  });
  await expect(page.getByTestId('voice-failure')).toContainText(
    'That file does not play',
  );
  await expect(page.getByTestId('voice-asim-javed')).toBeChecked();
  await expect(page.getByRole('radio', { name: /Notes/ })).toHaveCount(0);
});

for (const [language, expectedText] of [
  ['en', '25%'],
  ['ar', '75٪'],
] as const) {
  test(`in ${language}, the slider reads ${expectedText} a quarter of the way from its left edge`, async ({
    page,
  }) => {
    await openScenario(page, 'settings', { language });
    const slider = page.getByTestId('volume');
    const width = await slider.evaluate(element => element.clientWidth);
    await slider.click({ position: { x: width / 4, y: 20 } });
    await expect(page.getByTestId('volume-value')).toHaveText(expectedText);
  });
}

test("on a small phone, the Clock's chip shows both month lengths without scrolling", async ({
  page,
}) => {
  await setWindowSize(page, '667x375');
  await openScenario(page, 'clock-moon-sighting');
  await page.getByText('Ramadan: 29 or 30 days?').click();
  await expect(page.getByTestId('month-length-30')).toBeInViewport({
    ratio: 0.9,
  });
});
