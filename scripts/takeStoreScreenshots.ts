import { chromium } from '@playwright/test';
import { getLaunchOptions } from './preview/chromium';
import { openScenario } from './preview/previewPage';
import { startPreview } from './preview/startPreview';

const TRANSITION_WAIT_MS = 700;

const SHOTS: Record<
  string,
  [scenario: string, params?: Record<string, string>]
> = {
  '1-clock': ['clock-day'],
  '2-night': ['clock-ramadan-night'],
  '3-adhan': ['adhan-overlay'],
  '4-iftar': ['clock-ramadan-alert'],
  '5-arabic': ['clock-arabic', { theme: 'desert' }],
  '6-mosque': ['mosque-hub'],
  '7-themes': ['settings-display'],
};

/** The App Store accepts only 2752×2064 for the largest iPad and 2868×1320 for the largest iPhone. */
const TARGETS = [
  {
    pathPrefix: 'docs/images/',
    width: 1280,
    height: 800,
    deviceScaleFactor: 1,
  },
  {
    pathPrefix: 'fastlane/metadata/android/en-US/images/tenInchScreenshots/',
    width: 1280,
    height: 720,
    deviceScaleFactor: 1.5,
  },
  {
    pathPrefix: 'fastlane/metadata/android/en-US/images/phoneScreenshots/',
    width: 768,
    height: 432,
    deviceScaleFactor: 2.5,
  },
  {
    pathPrefix: 'fastlane/screenshots/en-US/ipad-',
    width: 1376,
    height: 1032,
    deviceScaleFactor: 2,
  },
  {
    pathPrefix: 'fastlane/screenshots/en-US/iphone-',
    width: 956,
    height: 440,
    deviceScaleFactor: 3,
  },
];

async function takeStoreScreenshots() {
  const preview = await startPreview();
  const browser = await chromium.launch(getLaunchOptions());
  for (const { pathPrefix, deviceScaleFactor, ...viewport } of TARGETS) {
    const page = await browser.newPage({
      baseURL: preview.url,
      reducedMotion: 'reduce',
      viewport,
      deviceScaleFactor,
    });
    for (const [name, [scenario, params]] of Object.entries(SHOTS)) {
      await openScenario(page, scenario, params);
      await page.waitForTimeout(TRANSITION_WAIT_MS);
      await page.screenshot({ path: `${pathPrefix}${name}.jpg`, quality: 90 });
    }
    await page.close();
  }
  await browser.close();
  await preview.stop();
}

void takeStoreScreenshots();
