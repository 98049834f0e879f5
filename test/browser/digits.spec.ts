import { expect, test } from '@playwright/test';
import { openScenario } from '../../scripts/preview/previewPage';

// The ticker then shows one announcement; a mosque's own text keeps its digits.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const SCENARIOS_WITH_TIMES = [
  'clock-friday',
  'clock-all-chips',
  'clock-mute-dialog',
  'adhan-overlay-silent',
  'iqamah-alert',
  'onboarding-method',
  'timetable',
  'location-page',
  'settings-display',
  'settings-adhan-failure',
  'mosque-preview',
  'mosque-hub-arabic',
  'archive',
  'player',
];

for (const scenario of SCENARIOS_WITH_TIMES) {
  test(`${scenario}: every time is in Arabic-Indic digits`, async ({
    page,
  }) => {
    await openScenario(page, scenario, {
      language: 'ar',
      digitSystem: 'ARABIC_INDIC',
    });

    await expect(page.locator('#root')).toContainText(/[٠-٩]:[٠-٩]{2}/);
    await expect(page.locator('#root')).not.toContainText(/\d:\d{2}/, {
      useInnerText: true,
    });
  });
}
