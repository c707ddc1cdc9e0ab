import { createCarService } from '../../src/car/createCarService';
import type { ActionResult } from '../../src/services/events/eventActions';
import type { Camera } from '../../src/types/api';
import { startTestDrive, type TestDrive } from './TestDrive';

export const CAR_USER = { id: 'user-1', nickname: 'Driver', email: 'driver@example.com' };

/** Adds the car service to `drive`. Reports are recorded, not queued. */
export async function startCarService(drive: TestDrive) {
  const reportEvent = jest.fn((): ActionResult => 'queued');
  const car = createCarService(drive.context, {
    navigation: drive.services.navigation,
    events: { reportEvent },
  });
  await car.start();
  return { drive, car, reportEvent, display: drive.platform.carDisplay };
}

/** Starts a parked drive with a connected car. Needs fake timers. */
export async function startCarDrive(cameras: Camera[] = []) {
  const carDrive = await startCarService(await startTestDrive(cameras));
  carDrive.display.setConnected(true);
  return carDrive;
}
