import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { checkAccessibility } from './accessibility';
import type { Driver } from './Driver';

export const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

export const HIDDEN_CONTROLS_STYLE = '.controls { visibility: hidden }';

const VIEWPORTS = {
  '390': { width: 390, height: 844 },
  '320': { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
};
/** A resize takes several rounds of measuring and rendering, none of which signals the last. */
const LAYOUT_DELAY_MS = 300;

interface CaptureOptions {
  hasLandscape?: boolean;
  /** Runs before each picture, for a state that does not last, such as a toast. */
  restoreState?: () => Promise<unknown>;
}

/** Saves the screen in each theme and size as `screenshots/<name>/*.png`, and runs axe on it. */
export async function captureScreen(driver: Driver, name: string, options: CaptureOptions = {}) {
  const { page } = driver;
  const language = test.info().project.name;
  const sizeNames = [
    '390',
    '320',
    ...(options.hasLandscape ? ['landscape' as const] : []),
  ] as const;
  for (const sizeName of sizeNames.toReversed()) {
    await page.setViewportSize(VIEWPORTS[sizeName]);
    for (const themeMode of ['light', 'dark'] as const) {
      await driver.setStoreState('settings', { themeMode });
      await options.restoreState?.();
      await waitUntilDrawn(page);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, name, `${sizeName}-${language}-${themeMode}.png`),
        style: HIDDEN_CONTROLS_STYLE,
      });
      if (sizeName === '390') {
        await checkAccessibility(page, `${name} (${language}, ${themeMode})`);
      }
    }
  }
}

export async function waitUntilDrawn(page: Page) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await expect(page.locator('.map-container[aria-busy]:visible')).toHaveCount(0);
}
