import path from 'node:path';

import { addEventAhead, getButton, openTab } from '../support/events';
import { expect, test } from '../support/fixtures';
import { selectDestination, startGuidance } from '../support/navigation';
import {
  HIDDEN_CONTROLS_STYLE,
  SCREENSHOT_DIRECTORY,
  waitUntilDrawn,
} from '../support/screenshots';

const STRIP_STYLE = `
  body { display: flex; gap: 12px; width: max-content; margin: 0 }
  img { width: 240px; border: 1px solid #8889; border-radius: 26px }
`;

test.use({ deviceScaleFactor: 2 });

test('readme', async ({ language, openDriver, page: stripPage, server }) => {
  test.skip(language !== 'en', 'The README is in English');
  const driver = await openDriver();
  const { page, texts } = driver;
  async function takePicture(themeMode: 'dark' | 'light') {
    await driver.setStoreState('settings', { themeMode });
    await driver.setStoreState('toasts', { toasts: [] });
    await waitUntilDrawn(page);
    const picture = await page.screenshot({ style: HIDDEN_CONTROLS_STYLE });
    return `<img src="data:image/png;base64,${picture.toString('base64')}">`;
  }

  await driver.signIn();
  await driver.waitForCameras();
  await driver.driveFor(24);
  const alert = await takePicture('dark');

  await getButton(driver, texts.drive.addEvent).click();
  await page.getByRole('radio', { name: texts.common.alertTypes.police_check }).click();
  const report = await takePicture('dark');
  await page.goBack();

  const comment = 'Right lane closed for resurfacing';
  await addEventAhead(server, driver, { type: 'road_works', comment, distanceM: 550 });
  await openTab(driver, 'events');
  await page.getByTestId('event-row').click();
  await page.getByRole('checkbox', { name: texts.events.detail.reactions['🙏'] }).click();
  await page.getByRole('button', { name: texts.events.detail.stillThere }).click();
  const eventDetail = await takePicture('light');
  await page.goBack();
  await openTab(driver, 'drive');

  await selectDestination(driver, 'Alderford Zoo');
  await expect(page.getByRole('radio').first()).toBeVisible();
  const preview = await takePicture('dark');

  await startGuidance(driver);
  await driver.setSimulatorState({ speedKmh: 56 });
  await driver.driveFor(8);
  const guidance = await takePicture('light');

  const pictures = [alert, guidance, preview, eventDetail, report].join('');
  await stripPage.setContent(`<!doctype html><style>${STRIP_STYLE}</style>${pictures}`);
  await stripPage
    .locator('body')
    .screenshot({ path: path.join(SCREENSHOT_DIRECTORY, 'readme.png'), omitBackground: true });
});
