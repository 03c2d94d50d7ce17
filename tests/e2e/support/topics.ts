import { expect, type Page } from '@playwright/test';

import { getButton } from './controls';

/** Opens a topic from the Topics tab, and waits for its content. */
export async function openTopic(page: Page, title: string) {
  await getButton(page, title).click();
  await expect(getButton(page, 'Start a lesson')).toBeVisible();
}

export async function openStory(page: Page, title: string) {
  await page.getByRole('tab', { name: 'Stories' }).click();
  await page.getByRole('button', { name: title }).click();
  await expect(getButton(page, 'Play story')).toBeVisible();
}

/** Opens Create topic from the Topics tab, and submits `title`. */
export async function submitTopic(page: Page, title: string) {
  await getButton(page, 'Create topic').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getButton(page, 'Create my topic').click();
}
