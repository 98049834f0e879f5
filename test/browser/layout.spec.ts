import { expect, test } from '@playwright/test';
import { SCENARIOS } from '../../dev/scenarios/allScenarios';
import { findLayoutFaults } from '../../scripts/preview/findLayoutFaults';
import {
  openAtEachSize,
  openScenario,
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
    const hourFormats = ['H12', 'H24'];
    for await (const sizeName of openAtEachSize(
      page,
      Object.keys(WINDOW_SIZES),
      scenario,
      { fontScale: '1.3' },
    )) {
      hourFormats.reverse();
      for (const [index, language] of LANGUAGE_CODES.entries()) {
        // Away from the Clock, the formats alternate: each still meets every size and every language.
        for (const hourFormat of scenario.startsWith('clock')
          ? hourFormats
          : [hourFormats[index % 2]]) {
          await updateSettings(page, { language, hourFormat });
          await expectNoLayoutFaults(
            page,
            `${sizeName} ${language} ${hourFormat}`,
          );
        }
      }
    }
  });
}
