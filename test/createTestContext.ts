import { createDeviceService } from '../src/services/device/createDeviceService';
import { createServiceContext } from '../src/services/serviceContext';
import { createFakePlatform } from './fakes/createFakePlatform';

/** Builds a context whose device store follows `platform`. Reuse a platform to simulate a restart. */
export async function createTestContext(platform = createFakePlatform()) {
  const context = createServiceContext(platform);
  await createDeviceService(context).start();
  return { ...context, platform };
}
