import { QueryClient } from '@tanstack/react-query';

import { createCarService, type CarService } from '../car/createCarService';
import type { Platform } from '../platform';
import type { Stores } from '../stores';
import { createCommunityServices, type CommunityServices } from './createCommunityServices';
import { createDeviceService, type DeviceService } from './device/createDeviceService';
import { createDrivingServices, type DrivingServices } from './drive/createDrivingServices';
import { createServiceContext, type Service } from './serviceContext';
import { createSettingsService } from './settings/createSettingsService';

export interface Services extends Service, DrivingServices, CommunityServices {
  platform: Platform;
  stores: Stores;
  queryClient: QueryClient;
  device: DeviceService;
  car: CarService;
  /** Loads settings and device state: the part of `start` that the first screen depends on. */
  loadPreferences: () => Promise<void>;
}

/**
 * Builds the services outside React, so that the screens, the background location task and the car
 * display share one drive. `start` and `loadPreferences` run once, however often they are called.
 */
export function createServices(platform: Platform): Services {
  const context = createServiceContext(platform);
  // Services detect a missing connection themselves, so a query fails at once instead of waiting.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  const settings = createSettingsService(context);
  const device = createDeviceService(context);
  const driving = createDrivingServices(context);
  const community = createCommunityServices(context, queryClient, driving.cameras.refreshTiles);
  const car = createCarService(context, {
    navigation: driving.navigation,
    events: community.events,
  });

  let preferencesLoad: Promise<void> | undefined;
  let startup: Promise<void> | undefined;
  const loadPreferences = (): Promise<void> => (preferencesLoad ??= startAll([settings, device]));

  return {
    ...driving,
    ...community,
    platform,
    stores: context.stores,
    queryClient,
    device,
    car,
    loadPreferences,
    start: () => (startup ??= loadPreferences().then(() => startAll([driving, community, car]))),
    stop() {
      [car, community, driving, device, settings].forEach((service) => service.stop());
      queryClient.clear();
    },
  };
}

async function startAll(services: Service[]): Promise<void> {
  await Promise.all(services.map((service) => service.start()));
}
