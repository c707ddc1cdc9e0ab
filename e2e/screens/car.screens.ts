import path from 'node:path';

import { CAR_OPTIONS, getCarDisplay, pressCarButton, saveHome } from '../support/car';
import type { Driver } from '../support/Driver';
import { expect, test } from '../support/fixtures';
import { SCREENSHOT_DIRECTORY, waitUntilDrawn } from '../support/screenshots';

/** The car has one size, and its own day and night. */
async function captureCar(driver: Driver, name: string) {
  for (const mode of ['day', 'night']) {
    await pressCarButton(driver, `Switch to ${mode}`);
    await waitUntilDrawn(driver.page);
    await getCarDisplay(driver).screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, name, `${test.info().project.name}-${mode}.png`),
      style: '.controls { visibility: hidden }',
    });
  }
}

test('car', async ({ openDriver }) => {
  const driver = await openDriver(CAR_OPTIONS);
  const { car, common } = driver.texts;
  await driver.waitForCameras();
  await driver.signIn();
  await saveHome(driver, 'Alderford University');

  await pressCarButton(driver, car.report);
  await captureCar(driver, 'car-report');

  await pressCarButton(driver, car.goTo);
  await captureCar(driver, 'car-destinations');

  await pressCarButton(driver, car.home);
  await expect(getCarDisplay(driver).getByRole('button', { name: car.end })).toBeVisible();
  await driver.driveFor(20);
  await expect(getCarDisplay(driver).getByText(common.alertTypes.fixed)).toBeVisible();
  await captureCar(driver, 'car-guidance');
});
