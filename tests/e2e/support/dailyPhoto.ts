import { expect, type Page } from '@playwright/test';

import type { DailyObject, DailyPhotoDetail, Position } from '@/lib/api/schema';

import { openApp } from './app';
import { pressButton } from './controls';
import { API_URL } from './environment';
import type { TestLearner } from './learners';
import { getLesson, requestLesson } from './lessons';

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

/** Answers `GET /daily-photo` with a landscape photo that has a square around each of its objects. */
export async function showLandscapeDailyPhoto(page: Page, learner: TestLearner) {
  const { id, title, photo, objects } = await getLesson(
    learner,
    await requestLesson(learner, 'castle-on-river.jpg'),
  );
  const offsets = [
    [-0.03, -0.03],
    [0.03, -0.03],
    [0.03, 0.03],
    [-0.03, 0.03],
  ];
  const dailyPhoto: DailyPhotoDetail = {
    id,
    title,
    photo,
    date: '2026-01-01',
    language: 'en',
    correction: null,
    objects: objects.map((object) => ({
      ...object,
      polygon: offsets.map(([x, y]) => [object.position.x + x, object.position.y + y]),
    })),
  };
  await page.route(`${API_URL}/daily-photo`, (route) => route.fulfill({ json: dailyPhoto }));
  return dailyPhoto;
}
