import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'tests/screenshots',
  timeout: 360_000,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
});
