import { randomUUID } from 'node:crypto';

import { goOffline, goOnline, openApp } from '../e2e/support/app';
import { expect, test } from '../e2e/support/fixtures';
import { createLearner } from '../e2e/support/learners';
import {
  answerGapFromBank,
  buildSentence,
  createLessonAtStep,
  describePhoto,
  getLessonRow,
  LESSON_TASK_NAMES,
  openLessonAtStep,
  playConversation,
  requestLesson,
  sendAnswer,
  tapTiles,
} from '../e2e/support/lessons';
import { captureScreen } from './captureScreen';

import { getButton, pressButton } from '@/tests/e2e/support/controls';

test('building', { tag: '@model-switch' }, async ({ page, setModel }) => {
  const learner = await createLearner();
  await setModel({ mode: 'hang', taskNames: LESSON_TASK_NAMES });
  await openApp(page, { learner, path: `/lesson/${await requestLesson(learner)}` });
  await expect(getButton(page, 'Building your lesson…')).toBeVisible();
  await captureScreen(page, 'lesson-building');

  await goOffline(page);
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'lesson-building-offline');
});

test('failure', { tag: '@model-switch' }, async ({ page, setModel }) => {
  const learner = await createLearner();
  await setModel({ mode: 'error', taskNames: LESSON_TASK_NAMES });
  const id = await requestLesson(learner, 'living-room-wine-drum.jpg');
  await openApp(page, { learner, path: `/lesson/${id}` });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'lesson-building-failed');

  await setModel({ mode: 'normal' });
  await pressButton(page, 'Try again');
  await expect(getButton(page, 'Start lesson')).toBeVisible();
  await captureScreen(page, 'lesson-building-ready');
});

test('gap fill', async ({ page }) => {
  const { content } = await openLessonAtStep(page, await createLearner({ level: 'A2' }), 1);
  const [firstItem, secondItem] = content.gapFill;
  await captureScreen(page, 'lesson-gap-bank');

  await answerGapFromBank(page, firstItem.acceptedAnswers[0]);
  await captureScreen(page, 'lesson-gap-correct');

  await pressButton(page, 'Continue');
  const distractor = secondItem.options.find((option) => option !== secondItem.acceptedAnswers[0]);
  await page.getByRole('radio', { name: distractor, exact: true }).click();
  await captureScreen(page, 'lesson-gap-selected');
  await pressButton(page, 'Check');
  await captureScreen(page, 'lesson-gap-incorrect');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Type it instead');
  await captureScreen(page, 'lesson-gap-typed');
});

test('reading', async ({ page }) => {
  const { content } = await openLessonAtStep(page, await createLearner({ level: 'B1' }), 2);
  await expect(getButton(page, 'Play the text')).toBeVisible();
  await captureScreen(page, 'lesson-reading-text');

  await pressButton(page, 'Answer 3 questions');
  await captureScreen(page, 'lesson-reading-question');

  const [{ options, answer }] = content.reading.questions;
  await pressButton(
    page,
    options.find((option) => option !== answer),
  );
  await captureScreen(page, 'lesson-reading-incorrect');
});

test('tiles', async ({ page }) => {
  const { content } = await openLessonAtStep(page, await createLearner({ level: 'B1' }), 3);
  await buildSentence(page, content.sentences[0]);
  await captureScreen(page, 'lesson-tiles-correct');

  await pressButton(page, 'Continue');
  await tapTiles(page, content.sentences[1].tiles);
  await pressButton(page, 'Check');
  await captureScreen(page, 'lesson-tiles-incorrect');

  await pressButton(page, 'Continue');
  await tapTiles(page, content.sentences[2].acceptedOrders[0].slice(0, 3));
  await captureScreen(page, 'lesson-tiles-building');

  await pressButton(page, 'Close');
  await expect(getButton(page, /^Continue lesson/)).toBeVisible();
  await captureScreen(page, 'lesson-tiles-home');
});

test('describe', async ({ page }) => {
  await openLessonAtStep(page, await createLearner(), 4, { fileName: 'kitten-with-yarn.jpg' });
  await expect(getButton(page, 'Hold to speak')).toBeVisible();
  await captureScreen(page, 'lesson-describe-empty');

  await pressButton(page, 'Hold to speak');
  await captureScreen(page, 'lesson-describe-recording');
  await pressButton(page, 'Stop recording');

  await goOffline(page);
  await describePhoto(page, 'yo tiene un gato blanca');
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'lesson-describe-offline');

  await goOnline(page);
  await pressButton(page, 'Try again');
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'lesson-describe-result');
});

test('describe a portrait photo', async ({ page }) => {
  await openLessonAtStep(page, await createLearner(), 4, { fileName: 'living-room-wine-drum.jpg' });
  await page.getByLabel('Your description').fill('Hay un tambor y dos botellas');
  await captureScreen(page, 'lesson-describe-portrait');
});

test('conversation', { tag: '@model-switch' }, async ({ page, setModel }) => {
  await openLessonAtStep(page, await createLearner(), 5);
  await sendAnswer(page, 'Yo tiene un café en la mañana');
  await expect(page.getByText('Better way to say it')).toBeVisible();
  await captureScreen(page, 'lesson-talk-reply');

  await setModel({ mode: 'error' });
  await sendAnswer(page, 'Lo preparo en casa');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'lesson-talk-error');

  await setModel({ mode: 'hang' });
  await pressButton(page, 'Retry');
  await captureScreen(page, 'lesson-talk-waiting');
});

test('finish', async ({ page }) => {
  const learner = await createLearner({ streak: { current: 4, lastActiveDaysAgo: 1 } });
  await playConversation(page, await openLessonAtStep(page, learner, 5));
  await expect(page.getByText('5 day streak').first()).toBeVisible();
  await captureScreen(page, 'lesson-finish');

  await getButton(page, 'Practise these words').scrollIntoViewIfNeeded();
  await captureScreen(page, 'lesson-finish-words');
});

test('history and review', async ({ page }) => {
  const learner = await createLearner({ tier: 'premium' });
  await createLessonAtStep(learner, 6, 'castle-on-river.jpg');
  const { title } = await createLessonAtStep(learner, 6);
  await createLessonAtStep(learner, 3, 'kitten-with-yarn.jpg');
  await openApp(page, { learner, path: '/lessons' });
  await expect(getLessonRow(page, title)).toBeVisible();
  await captureScreen(page, 'lesson-history');

  await getLessonRow(page, title).click();
  for (const name of ['Overview', 'Exercises', 'Speaking']) {
    await page.getByRole('tab', { name }).click();
    await captureScreen(page, `lesson-review-${name.toLowerCase()}`);
  }

  await pressButton(page, `Delete ${title}`);
  await captureScreen(page, 'lesson-review-delete');
});

test('no lessons', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/lessons' });
  await expect(page.getByText('No lessons yet')).toBeVisible();
  await captureScreen(page, 'lesson-history-empty');

  await page.goto(`/lesson/${randomUUID()}`);
  await expect(page.getByText("This lesson isn't here")).toBeVisible();
  await captureScreen(page, 'lesson-history-missing');
});
