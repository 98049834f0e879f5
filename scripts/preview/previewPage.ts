import type { Page } from '@playwright/test';
import { MIN_TABLET_SIDE } from '../../src/theme/tokens';

export const WINDOW_SIZES = {
  '1280x800': { width: 1280, height: 800, insets: {} },
  '1024x768': { width: 1024, height: 768, insets: {} },
  '960x600': { width: 960, height: 600, insets: {} },
  '800x1280': { width: 800, height: 1280, insets: {} },
  '844x390': {
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
  },
  '667x375': { width: 667, height: 375, insets: {} },
};

export type WindowSizeName = keyof typeof WINDOW_SIZES;

export async function setWindowSize(page: Page, sizeName: WindowSizeName) {
  const { insets, ...viewport } = WINDOW_SIZES[sizeName];
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { left: 0, right: 0, top: 0, bottom: 0, ...insets },
  });
  await page.setViewportSize(viewport);
}

/** Opens a scenario and waits for its steps. `params` are the preview's address parameters. */
export async function openScenario(
  page: Page,
  scenario: string,
  params: Record<string, string> = {},
) {
  await page.goto(
    `/?${new URLSearchParams({ scenario, panel: 'off', ...params })}`,
  );
  await page.waitForSelector('body[data-ready]');
}

/** Shows a scenario at each size in turn, and yields the size's name. */
export async function* openAtEachSize(
  page: Page,
  sizeNames: WindowSizeName[],
  scenario: string,
  params: Record<string, string>,
) {
  let wasPhone: boolean | undefined;
  for (const sizeName of sizeNames) {
    const isPhone = WINDOW_SIZES[sizeName].height < MIN_TABLET_SIDE;
    await setWindowSize(page, sizeName);
    // Phones have screens of their own, so a dialog does not outlast a resize to one.
    if (isPhone !== wasPhone) {
      await openScenario(page, scenario, params);
    }
    wasPhone = isPhone;
    yield sizeName;
  }
}
