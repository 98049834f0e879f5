import { expect, test } from '@playwright/test';
import { SCENARIOS } from '../../dev/scenarios/allScenarios';
import { findLayoutFaults } from '../../scripts/preview/findLayoutFaults';
import {
  openScenario,
  setWindowSize,
  WINDOW_SIZES,
} from '../../scripts/preview/previewPage';
import { LANGUAGE_CODES } from '../../src/settings/settings';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

function updateSettings(page, changes) {
  return page.evaluate(
    settings => window.runtime.settings.update(settings),
    changes,
  );
}

/** Fitted text is measured after a render and scaled in the next, so the check retries. */
async function expectNoLayoutFaults(page, message) {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await expect
    .poll(() => page.evaluate(findLayoutFaults), {
      message,
      intervals: [30],
      timeout: 5000,
    })
    .toEqual([]);
}

test('the layout check reports text that leaves its box', async ({ page }) => {
  await openScenario(page, 'clock-day');
  await page.addStyleTag({
    content: '[data-testid=prayer-time-Asr] { translate: 120px }',
  });

  expect(await page.evaluate(findLayoutFaults)).toEqual([
    '"14:00" leaves its box',
    '"14:00" overlaps "16:19"',
  ]);
});

for (const scenario of Object.keys(SCENARIOS)) {
  test(`${scenario}: no text is clipped or overlaps at 130% font scale`, async ({
    page,
  }) => {
    await openScenario(page, scenario, { fontScale: '1.3' });
    for (const sizeName of Object.keys(WINDOW_SIZES)) {
      await setWindowSize(page, sizeName);
      for (const language of LANGUAGE_CODES) {
        for (const hourFormat of ['H12', 'H24']) {
          await updateSettings(page, { language, hourFormat });
          await expectNoLayoutFaults(
            page,
            `${sizeName} ${language} ${hourFormat}`,
          );
        }
      }
    }
  });

  test(`${scenario}: every time follows the digit setting`, async ({
    page,
  }) => {
    await openScenario(page, scenario, {
      language: 'ar',
      digitSystem: 'ARABIC_INDIC',
    });
    // A mosque's English text runs left to right, and keeps its own digits.
    const interfaceText = await page
      .locator('#root [dir=auto]')
      .evaluateAll(elements =>
        elements
          .filter(element => getComputedStyle(element).direction === 'rtl')
          .map(element => element.textContent)
          .join('\n'),
      );

    expect(interfaceText).toMatch(/\p{Script=Arabic}/u);
    expect(interfaceText).not.toMatch(/\d:\d\d/);
  });
}
