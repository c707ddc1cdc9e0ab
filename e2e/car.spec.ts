import { CAR_OPTIONS, getCarDisplay, pressCarButton, saveHome } from './support/car';
import { expect, test } from './support/fixtures';

test('the car starts a route home and shows the camera on it', async ({ openDriver }) => {
  const driver = await openDriver(CAR_OPTIONS);
  const car = getCarDisplay(driver);
  await driver.waitForCameras();
  await saveHome(driver, 'Alderford University');

  await pressCarButton(driver, 'Go to');
  await pressCarButton(driver, 'Home');

  await expect(car.getByRole('button', { name: 'End' })).toBeVisible();
  await driver.driveFor(12);
  await expect(car.getByText('Speed camera · limit 60')).toBeVisible();
});

test('a report from the car waits in the queue and then reaches the server', async ({
  openDriver,
  server,
}) => {
  const driver = await openDriver(CAR_OPTIONS);
  await driver.waitForCameras();
  await driver.signIn();
  await driver.setSimulatorState({ isOffline: true });

  await pressCarButton(driver, 'Report');
  await pressCarButton(driver, 'Police check');
  await driver.setSimulatorState({ isOffline: false });

  const pose = await driver.getPose();
  await expect.poll(() => server.fetchEvents(pose)).toMatchObject([{ type: 'police_check' }]);
});
