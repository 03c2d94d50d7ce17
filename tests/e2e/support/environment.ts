import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

const API_PORT = '8100';
const APP_PORT = '8181';

/** Set E2E_API_URL and E2E_APP_URL to test dev servers that are already running. */
export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${API_PORT}`;
const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${APP_PORT}`;

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export const browserOptions: PlaywrightTestConfig['use'] = {
  baseURL: APP_URL,
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'UTC',
  actionTimeout: 30_000,
  screenshot: 'only-on-failure',
  launchOptions: { executablePath: findChromium() },
};

export const webServers: PlaywrightTestConfig['webServer'] = process.env.E2E_APP_URL
  ? []
  : [
      {
        command: 'npm run dev:server -- --temporary-database',
        // An empty LLM_BASE_URL selects the fake model, whatever server/.env says.
        env: { PORT: API_PORT, LLM_BASE_URL: '', SPEECH_BASE_URL: '' },
        url: `${API_URL}/health`,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
        timeout: 120_000,
      },
      {
        command: `expo export --platform web --output-dir dist && sirv dist --single --quiet --port ${APP_PORT}`,
        cwd: 'dev',
        env: { EXPO_PUBLIC_API_PORT: API_PORT },
        url: APP_URL,
        timeout: 600_000,
      },
    ];
