import { defineConfig } from '@playwright/test';

import { LANGUAGES } from '../src/types/settings';
import baseConfig from './playwright.config';
import type { TestOptions } from './support/fixtures';

export default defineConfig<TestOptions>(baseConfig, {
  testMatch: 'screens/*.screens.ts',
  globalTeardown: './support/contactSheets.ts',
  timeout: 600_000,
  projects: LANGUAGES.map((language) => ({ name: language, use: { language, hasBasemap: true } })),
});
