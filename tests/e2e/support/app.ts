import type { Page } from '@playwright/test';

import type { FakeCall } from '@/dev/callLog';
import { DEV_SESSION_KEY, DEV_SWITCHES_KEY, type DevSwitches } from '@/dev/devSwitchValues';

import { API_URL } from './environment';
import type { TestLearner } from './learners';

interface OpenOptions {
  /** Leave out to start signed out. */
  learner?: TestLearner;
  path?: string;
  switches?: Partial<DevSwitches>;
}

/** Opens the app. After this, `page.reload()` acts as killing and reopening it. */
export async function openApp(page: Page, { learner, path = '/', switches }: OpenOptions = {}) {
  const storedValues = {
    [DEV_SWITCHES_KEY]: { state: { devBar: 'hidden', ...switches }, version: 0 },
    ...(learner && { [DEV_SESSION_KEY]: { token: learner.token, userId: learner.userId } }),
  };
  const initialization = await page.addInitScript((values) => {
    for (const [key, value] of Object.entries(values)) {
      localStorage.setItem(key, JSON.stringify(value));
    }
  }, storedValues);
  await page.goto(path);
  await initialization.dispose();
}

/** Makes every API request fail, as in airplane mode. The app itself can still be reloaded. */
export async function goOffline(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await notifyConnectionChange(page, false);
}

export async function goOnline(page: Page) {
  await page.unroute(`${API_URL}/**`);
  await notifyConnectionChange(page, true);
}

async function notifyConnectionChange(page: Page, isOnline: boolean) {
  await page.evaluate((value) => {
    Object.defineProperty(navigator, 'onLine', { value, configurable: true });
    navigator.connection.dispatchEvent(new Event('change'));
  }, isOnline);
}

/** Returns the parameters of each call named `name` that a fake has recorded. */
export async function getFakeCalls(page: Page, name: string) {
  const calls: FakeCall[] = await page.evaluate(() => globalThis.fakeCalls ?? []);
  return calls.filter((call) => call.name === name).map((call) => call.parameters);
}
