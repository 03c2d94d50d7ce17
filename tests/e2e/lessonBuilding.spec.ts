import { goOffline, goOnline, openApp } from './support/app';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createLearner } from './support/learners';
import { LESSON_TASK_NAMES, requestLesson, snapPhoto } from './support/lessons';
import { holdPostRequests } from './support/requests';

const MODEL_SWITCH = { tag: '@model-switch' };

test("the photo's words appear before the server has created the lesson", async ({ page }) => {
  await openApp(page, { learner: await createLearner() });
  await holdPostRequests(page, '/lessons');

  await snapPhoto(page);

  await expect(getButton(page, 'Save la taza')).toBeVisible();
  await expect(getButton(page, 'Building your lesson…')).toBeVisible();
});

test('cancelling refunds the free lesson', MODEL_SWITCH, async ({ page, setModel }) => {
  const learner = await createLearner();
  await setModel({ mode: 'hang', taskNames: LESSON_TASK_NAMES });
  await openApp(page, { learner, path: `/lesson/${await requestLesson(learner)}` });

  await pressButton(page, 'Cancel');

  await expect(page.getByText('1 free lesson left')).toBeVisible();
  await expect(getButton(page, /^Continue lesson/)).toBeHidden();
});

test(
  'cancelling before the creation request arrives still refunds',
  MODEL_SWITCH,
  async ({ page, setModel }) => {
    const learner = await createLearner();
    await setModel({ mode: 'hang', taskNames: LESSON_TASK_NAMES });
    await openApp(page, { learner });
    const releaseRequest = await holdPostRequests(page, '/lessons');
    await snapPhoto(page);
    await expect(getButton(page, 'Building your lesson…')).toBeVisible();

    await pressButton(page, 'Cancel');
    releaseRequest();

    await expect(page.getByText('Lesson cancelled')).toBeVisible();
    expect((await learner.api.GET('/me')).data.quota.remainingLessonCount).toBe(1);
  },
);

test(
  'a failed lesson can be built again from the same photo',
  MODEL_SWITCH,
  async ({ page, setModel }) => {
    const learner = await createLearner();
    await setModel({ mode: 'error', taskNames: LESSON_TASK_NAMES });
    await openApp(page, { learner, path: `/lesson/${await requestLesson(learner)}` });
    await expect(page.getByText('Your free lesson is still available.')).toBeVisible();

    await setModel({ mode: 'normal' });
    await pressButton(page, 'Try again');

    await expect(getButton(page, 'Start lesson')).toBeVisible();
  },
);

test(
  'building carries on when the connection returns',
  MODEL_SWITCH,
  async ({ page, setModel }) => {
    const learner = await createLearner();
    await setModel({ mode: 'hang', taskNames: LESSON_TASK_NAMES });
    await openApp(page, { learner, path: `/lesson/${await requestLesson(learner)}` });
    await expect(getButton(page, 'Building your lesson…')).toBeVisible();
    await goOffline(page);
    await expect(page.getByText("You're offline")).toBeVisible();

    await goOnline(page);

    await expect(getButton(page, 'Building your lesson…')).toBeVisible();
  },
);

test('a lesson used on another phone meanwhile leads to the Paywall', async ({ page }) => {
  const learner = await createLearner();
  await openApp(page, { learner });
  const releaseRequest = await holdPostRequests(page, '/lessons');
  await snapPhoto(page);
  await expect(getButton(page, 'Building your lesson…')).toBeVisible();

  await requestLesson(learner);
  releaseRequest();
  await pressButton(page, 'See Premium');

  await expect(page).toHaveURL('/paywall?reason=lesson');
});
