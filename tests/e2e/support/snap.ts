import type { Page } from '@playwright/test';

import { pressButton } from './controls';

/** A 1x1 white PNG, in which the sample tutor finds no objects. */
export const BLANK_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4//8/AAX+Av4N70a4AAAAAElFTkSuQmCC',
  'base64',
);

/** From Snap & Learn, takes the sample photo `name` and stops at its preview. */
export async function takeSamplePhoto(page: Page, name = 'cafe espresso') {
  await pressButton(page, 'Open camera');
  await pressButton(page, name);
}

/** From Snap & Learn, picks a file from the device and stops at its preview. */
export async function chooseFile(
  page: Page,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  await pressButton(page, 'Choose from gallery');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from this device');
  await (await fileChooser).setFiles(file);
}

/** Returns a list that receives every photo upload that `page` makes from now on. */
export function recordUploads(page: Page) {
  const uploadUrls: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/photos'))
      uploadUrls.push(request.url());
  });
  return uploadUrls;
}
