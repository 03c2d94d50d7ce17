import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'tests/benchmarks',
  timeout: 600_000,
  workers: 1,
  projects: [{ name: 'benchmark' }],
});
