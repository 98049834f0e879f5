// Usage: npm run screenshots -- [--scenario <regex>] [--size 1280x800]... [--params language=ar]... [--output <directory>]
import { chromium, type BrowserContext } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { SCENARIOS } from '../dev/scenarios/allScenarios';
import { getLaunchOptions } from './preview/chromium';
import { findLayoutFaults } from './preview/findLayoutFaults';
import {
  openAtEachSize,
  WINDOW_SIZES,
  type WindowSizeName,
} from './preview/previewPage';
import { startPreview } from './preview/startPreview';

const TRANSITION_WAIT_MS = 500;
const PAGE_TIMEOUT_MS = 120_000;
const SIZE_NAMES = Object.keys(WINDOW_SIZES) as WindowSizeName[];

const { values: options } = parseArgs({
  options: {
    scenario: { type: 'string', default: '' },
    size: { type: 'string', multiple: true, default: SIZE_NAMES },
    params: { type: 'string', multiple: true, default: [''] },
    output: { type: 'string', default: 'screenshots' },
  },
});
const sizeNames = z.array(z.enum(SIZE_NAMES)).parse(options.size);

function reportFault(name: string, message: string) {
  console.error(`${name}: ${message}`);
  process.exitCode = 1;
}

async function captureScenario(
  context: BrowserContext,
  scenario: string,
  params: string,
) {
  const name = [scenario, ...new URLSearchParams(params).values()].join('_');
  const page = await context.newPage();
  page.on('pageerror', error => reportFault(name, error.message));
  const paramsByName = Object.fromEntries(new URLSearchParams(params));
  for await (const sizeName of openAtEachSize(
    page,
    sizeNames,
    scenario,
    paramsByName,
  )) {
    await page.waitForTimeout(TRANSITION_WAIT_MS);
    await page.screenshot({
      path: join(options.output, sizeName, `${name}.png`),
    });
    (await page.evaluate(findLayoutFaults)).forEach(fault =>
      reportFault(`${sizeName}/${name}`, fault),
    );
  }
  await page.close();
}

async function takeScreenshots() {
  const jobs = Object.keys(SCENARIOS)
    .filter(scenario => new RegExp(options.scenario).test(scenario))
    .flatMap(scenario => options.params.map(params => ({ scenario, params })));
  const preview = await startPreview();
  const browser = await chromium.launch(getLaunchOptions());
  const pendingJobs = jobs.values();

  async function runWorker() {
    // Reduced motion holds the ticker and the border glow still, so pictures are repeatable.
    const context = await browser.newContext({
      baseURL: preview.url,
      reducedMotion: 'reduce',
    });
    context.setDefaultTimeout(PAGE_TIMEOUT_MS);
    for (const { scenario, params } of pendingJobs) {
      await captureScenario(context, scenario, params).catch((error: Error) =>
        reportFault(scenario, error.message),
      );
    }
  }

  await Promise.all(Array.from({ length: availableParallelism() }, runWorker));
  await browser.close();
  await preview.stop();
  console.log(
    `Wrote ${jobs.length * sizeNames.length} screenshots to ${options.output}.`,
  );
}

void takeScreenshots();
