import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** Holds every POST to the API's `path` until the returned function is called. */
export async function holdPostRequests(page: Page, path: string) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(API_URL + path, async (route) => {
    if (route.request().method() === 'POST') await release;
    await route.fallback();
  });
  return releaseRequests;
}

/** Lets every POST to the API's `path` reach the server, then fails it in the app. */
export async function dropPostResponses(page: Page, path: string) {
  await page.route(API_URL + path, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
}
