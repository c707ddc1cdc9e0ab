import { randomBytes } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

import { createServerCommandStarter } from '../../dev/scripts/devCommands';
import { waitUntilServing } from '../../dev/scripts/subprocess';
import { DevServerClient } from '../../dev/simulator/DevServerClient';
import type { Language } from '../../src/types/settings';
import { Driver, type DriverOptions } from './Driver';
import { findFreePort } from './ports';

const SERVER_SETUP_TIMEOUT_MS = 180_000;

export interface TestOptions {
  /** The default language of the drivers' phones. */
  language: Language;
  /** Whether the map draws streets under its markers, which is slow without a GPU. */
  hasBasemap: boolean;
}

interface TestFixtures extends TestOptions {
  /** The real server on the demo town. Each test starts without events. */
  server: DevServerClient;
  /** Opens the app on a phone of its own. */
  openDriver: (options?: DriverOptions) => Promise<Driver>;
}

export const test = baseTest.extend<TestFixtures, { apiUrl: string }>({
  language: ['en', { option: true }],
  hasBasemap: [false, { option: true }],

  apiUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const startServerCommand = createServerCommandStarter({
        DEV_DATABASE_NAME: `roadcue_e2e_${randomBytes(6).toString('hex')}`,
        DEV_MAP_FILE: undefined,
      });
      try {
        await startServerCommand(['prepare'], { isQuiet: true }).completion;
        const port = await findFreePort();
        const api = startServerCommand(['serve-api', port]);
        await waitUntilServing(`http://127.0.0.1:${port}/health`, api);
        await provide(`http://127.0.0.1:${port}`);
        await api.stop();
      } finally {
        await startServerCommand(['drop']).completion;
      }
    },
    { scope: 'worker', timeout: SERVER_SETUP_TIMEOUT_MS },
  ],

  server: async ({ apiUrl }, provide) => {
    const server = new DevServerClient(apiUrl);
    await server.removeAllEvents();
    await provide(server);
  },

  openDriver: async ({ browser, hasBasemap, language, server }, provide) => {
    const drivers: Driver[] = [];
    await provide(async (options = {}) => {
      const driver = await Driver.create(browser, server, { language, ...options });
      drivers.push(driver);
      if (!hasBasemap) {
        await driver.page
          .context()
          .route('**/dev/tiles/**', (route) => route.fulfill({ status: 204 }));
      }
      await driver.openApp(options.path);
      return driver;
    });
    await Promise.all(drivers.map(({ page }) => page.context().close()));
    expect(
      drivers.flatMap(({ pageErrors }) => pageErrors),
      'uncaught errors',
    ).toEqual([]);
  },
});

export { expect };
