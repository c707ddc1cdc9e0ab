import { act, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { ServicesContext } from '../src/contexts/ServicesContext';
import { createServices, type Services } from '../src/services/createServices';
import type { Settings } from '../src/types/settings';
import { createFakePlatform, type FakePlatform } from './fakes/createFakePlatform';

const START_SCREEN_MS = 2000;

let runningServices: Services[] = [];

afterEach(async () => {
  await act(async () => runningServices.forEach((services) => services.stop()));
  runningServices = [];
});

export interface RenderAppOptions {
  platform?: FakePlatform;
  initialUrl?: string;
  /** Stored before the launch. `null` simulates a fresh install. */
  settings?: Partial<Settings> | null;
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real routes and services on a fake platform, with fake timers. */
export async function launchApp({
  platform = createFakePlatform(),
  initialUrl = '/',
  settings = {},
}: RenderAppOptions = {}) {
  if (settings) {
    const storedSettings = { hasCompletedOnboarding: true, ...settings };
    platform.storage.items.set('settings:v1', JSON.stringify(storedSettings));
  }
  const services = createServices({ ...platform, SheetTextInput: TextInput });
  runningServices.push(services);

  function ServicesProvider({ children }: { children?: ReactNode }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  const router = await renderRouter('./app', { initialUrl, wrapper: ServicesProvider });
  return { platform, services, getPathname: () => router.getPathname() };
}

/** Launches the app and waits until the start screen has gone. */
export async function renderApp(options?: RenderAppOptions) {
  const app = await launchApp(options);
  await advanceTime(START_SCREEN_MS);
  return app;
}
