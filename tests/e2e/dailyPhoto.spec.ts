import { goOffline } from './support/app';
import { getButton, pressButton } from './support/controls';
import {
  findEveryObject,
  getPromptedObject,
  openDailyPhoto,
  showLandscapeDailyPhoto,
  tapPhoto,
} from './support/dailyPhoto';
import { expect, test } from './support/fixtures';
import { createLearner } from './support/learners';
import { describePhoto } from './support/lessons';

test('acceptance 8: finishing the Photo of the Day takes a streak of 4 to 5', async ({ page }) => {
  const learner = await createLearner({ streak: { current: 4, lastActiveDaysAgo: 1 } });
  const { objects } = await openDailyPhoto(page, learner);
  await pressButton(page, 'Play Find it');
  await findEveryObject(page, objects);
  await pressButton(page, 'Describe it');

  await describePhoto(page, 'En la foto hay muchas cosas bonitas.');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Done');

  await expect(getButton(page, '5 day streak')).toBeVisible();
  await expect(page.getByText('1 free lesson left')).toBeVisible();
});

test('a tap on an object opens its Word sheet', async ({ page }) => {
  const { objects } = await openDailyPhoto(page, await createLearner());

  await tapPhoto(page, objects[0].position);

  await expect(
    page.getByRole('dialog').getByText(objects[0].translation, { exact: true }),
  ).toBeVisible();
});

test('a word opened from the list counts as discovered', async ({ page }) => {
  const { objects } = await openDailyPhoto(page, await createLearner());
  await pressButton(page, 'Show the objects as a list');

  await page.getByText(objects[0].translation, { exact: true }).click();

  await expect(page.getByText(`1 of ${objects.length} discovered`)).toBeVisible();
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
]) {
  test(`every object is found offline at ${viewport.width} wide`, async ({ page }) => {
    await page.setViewportSize(viewport);
    const { objects } = await openDailyPhoto(page, await createLearner());
    await goOffline(page);

    await pressButton(page, 'Play Find it');
    await findEveryObject(page, objects);

    await expect(page.getByText(`You found ${objects.length} of ${objects.length}`)).toBeVisible();
  });

  test(`every object of a landscape photo is found at ${viewport.width} wide`, async ({ page }) => {
    await page.setViewportSize(viewport);
    const learner = await createLearner();
    const { objects } = await showLandscapeDailyPhoto(page, learner);
    await openDailyPhoto(page, learner);

    await pressButton(page, 'Play Find it');
    await findEveryObject(page, objects);

    await expect(page.getByText(`You found ${objects.length} of ${objects.length}`)).toBeVisible();
  });
}

test('three misses in the list reveal the object', async ({ page }) => {
  const { objects } = await openDailyPhoto(page, await createLearner());
  await pressButton(page, 'Play Find it');
  await pressButton(page, 'Show the objects as a list');
  const target = await getPromptedObject(page, objects);

  for (const { translation } of objects.filter((object) => object !== target).slice(0, 3)) {
    await pressButton(page, translation);
  }

  await expect(page.getByText(`Here it is: ${target.translation}`)).toBeVisible();
});

test('Find it resumes at the same word after the app is killed', async ({ page }) => {
  const { objects } = await openDailyPhoto(page, await createLearner());
  await pressButton(page, 'Play Find it');
  await tapPhoto(page, (await getPromptedObject(page, objects)).position);
  await pressButton(page, 'Next');
  await expect(page.getByText('Word 2 of')).toBeVisible();
  const expectedObject = await getPromptedObject(page, objects);

  await page.reload();

  expect(await getPromptedObject(page, objects)).toBe(expectedObject);
});
