import type {Browser} from '@playwright/test';
import {waitForLaunch, type ScreenState} from './screenState';

export type Capture = {
  state: ScreenState;
  size: {width: number; height: number};
  fontScale: string;
  baseUrl: string;
  outputPath: string;
};

const STEP_TIMEOUT_MS = 45_000;
/** Longer than every transition in the app. */
const SETTLE_DELAY_MS = 600;

/** Resolves with the errors of the page and of `steps`. The image is written in either case. */
export async function captureState(
  browser: Browser,
  {state, size, fontScale, baseUrl, outputPath}: Capture,
): Promise<string[]> {
  const page = await browser.newPage({viewport: size, deviceScaleFactor: 2});
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(String(error)));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  // tsx wraps named functions in this helper, also those that `page.evaluate` sends to the page.
  await page.addInitScript('globalThis.__name = value => value');
  try {
    await page.goto(
      `${baseUrl}?permissions=granted&clock=manual&fontScale=${fontScale}&${state.query ?? ''}`,
    );
    await Promise.race([
      waitForLaunch(page),
      page
        .waitForEvent('pageerror', {timeout: 0})
        .then(error => Promise.reject(error)),
    ]);
    await page.evaluate(
      settings => window.preview.changeSettings(settings),
      state.settings ?? {},
    );
    await state.steps?.(page);
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(SETTLE_DELAY_MS);
  } catch (error) {
    errors.push(String(error));
  }
  await page.screenshot({path: outputPath});
  await page.close();
  return [...new Set(errors)];
}
