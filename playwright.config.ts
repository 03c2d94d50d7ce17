import { defineConfig } from '@playwright/test';

import { browserOptions, webServers } from './tests/e2e/support/environment';

/** The fake model's switches are global, so scenarios that set them run last, one at a time. */
const MODEL_SWITCH_TAG = /@model-switch/;

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: browserOptions,
  webServer: webServers,
  projects: [
    { name: 'app', grepInvert: MODEL_SWITCH_TAG },
    { name: 'model-switch', grep: MODEL_SWITCH_TAG, workers: 1, dependencies: ['app'] },
  ],
});
