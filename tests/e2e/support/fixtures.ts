import { test as baseTest, expect } from '@playwright/test';

import { callDevApi } from './learners';

interface Fixtures {
  /** Sets the fake model's switches until the test ends. Tag the test `@model-switch`. */
  setModel: (switches: object) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, runTest) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await runTest(page);
    expect(uncaughtErrors).toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  setModel: async ({}, runTest) => {
    const initialSwitches = await callDevApi('GET', '/dev/model');
    await runTest((switches) => callDevApi('PUT', '/dev/model', switches));
    await callDevApi('PUT', '/dev/model', initialSwitches);
  },
});

export { expect };
