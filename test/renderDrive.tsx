import { act } from 'expo-router/testing-library';

import type { Camera } from '../src/types/api';
import { FakeCameraServer } from './driving/FakeCameraServer';
import { getPosition } from './driving/fixtures';
import { createFakePlatform } from './fakes/createFakePlatform';
import { advanceTime, renderApp, type RenderAppOptions } from './renderApp';

interface RenderDriveOptions extends RenderAppOptions {
  cameras?: Camera[];
}

/** Renders the app in a car that is heading north from the origin at 72 km/h. */
export async function renderDrive({
  cameras = [],
  platform = createFakePlatform(),
  ...options
}: RenderDriveOptions = {}) {
  platform.network.setHandler('GET /cameras', new FakeCameraServer(cameras).handleRequest);
  const app = await renderApp({ platform, ...options });
  const speedMps = 20;
  let northM = -speedMps;

  /** Emits one fix a second until the car is `targetNorthM` north of the origin. */
  async function driveNorthTo(targetNorthM: number) {
    while (northM < targetNorthM) {
      northM += speedMps;
      const fix = { ...getPosition([0, northM]), speedMps, courseDeg: 0, accuracyM: 5 };
      await act(() => platform.location.emitFixes({ ...fix, timestampMs: Date.now() }));
      await advanceTime(1000);
    }
  }

  await driveNorthTo(0);
  return { ...app, driveNorthTo };
}
