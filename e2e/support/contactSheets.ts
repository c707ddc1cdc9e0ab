import { mkdirSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './chromium';
import { SCREENSHOT_DIRECTORY } from './screenshots';

const SHEET_STYLE = `
  body { width: max-content; margin: 0; padding: 12px; background: #5b5d78 }
  div { display: flex; align-items: start }
  img { margin: 6px; border-radius: 14px }
  .landscape img { width: 710px }
`;

/** Joins the pictures of each state that has changed into `screenshots/<name>.png`. */
export default async function writeContactSheets() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const directory of listStateDirectories().filter(isSheetStale)) {
    const fileNames = readdirSync(directory).sort();
    const createRow = (prefixes: string[]) =>
      prefixes
        .flatMap((prefix) => fileNames.filter((fileName) => fileName.startsWith(prefix)))
        .map((fileName) => `<img src="${fileName}">`)
        .join('');
    // A page may load local files only when its own address is one.
    await page.goto(`file://${directory}/`);
    await page.setContent(`
      <!doctype html><style>${SHEET_STYLE}</style>
      <div>${createRow(['390', '320'])}</div>
      <div class="landscape">${createRow(['landscape'])}</div>
    `);
    await page.locator('body').screenshot({ path: `${directory}.png` });
  }
  await browser.close();
}

function listStateDirectories() {
  mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
  return readdirSync(SCREENSHOT_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => path.join(SCREENSHOT_DIRECTORY, name));
}

function isSheetStale(directory: string) {
  const sheetTimeMs = statSync(`${directory}.png`, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return readdirSync(directory).some(
    (fileName) => statSync(path.join(directory, fileName)).mtimeMs > sheetTimeMs,
  );
}
