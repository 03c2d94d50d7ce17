import { expect, type Page } from '@playwright/test';

import type { DailyObject, DailyPhotoDetail, Position } from '@/lib/api/schema';

import { openApp } from './app';
import type { TestLearner } from './learners';
import { pressButton } from './lessons';

export async function openDailyPhoto(page: Page, learner: TestLearner): Promise<DailyPhotoDetail> {
  await openApp(page, { learner });
  await pressButton(page, /^Photo of the Day/);
  return (await learner.api.GET('/daily-photo')).data;
}

/** `position` is in 0-1 photo coordinates. */
export async function tapPhoto(page: Page, { x, y }: Position) {
  const photo = page.getByRole('img', { name: "Today's photo" });
  await photo.hover({ trial: true, force: true });
  const box = await photo.boundingBox();
  await page.mouse.click(box.x + x * box.width, box.y + y * box.height);
}

export async function getPromptedObject(page: Page, objects: DailyObject[]) {
  const headword = await page.getByTestId('find-it-word').textContent();
  return objects.find(
    ({ article, lemma }) => [article, lemma].filter(Boolean).join(' ') === headword,
  );
}

export async function findEveryObject(page: Page, objects: DailyObject[]) {
  for (let wordNumber = 1; wordNumber <= objects.length; wordNumber++) {
    await expect(page.getByText(`Word ${wordNumber} of ${objects.length}`)).toBeVisible();
    await tapPhoto(page, (await getPromptedObject(page, objects)).position);
    await pressButton(page, 'Next');
  }
}
