import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { LessonDetail, SentenceItem } from '@/lib/api/schema';

import { openApp } from './app';
import { getButton, pressButton } from './controls';
import type { TestLearner } from './learners';
import { uploadSamplePhoto } from './photos';

/** The model tasks that write a lesson, as opposed to the one that analyses its photo. */
export const LESSON_TASK_NAMES = ['GapFillOutput', 'ReadingOutput', 'SpeakingOutput'];

export async function getLesson(learner: TestLearner, id: string): Promise<LessonDetail> {
  return (await learner.api.GET('/lessons/{id}', { params: { path: { id } } })).data;
}

/** Uploads a photo from dev/photos and returns the id of a lesson that is still generating. */
export async function requestLesson(learner: TestLearner, fileName = 'cafe-espresso.jpg') {
  const photo = await uploadSamplePhoto(learner, fileName);
  const id = randomUUID();
  await learner.api.POST('/lessons', { body: { id, photoId: photo.id } });
  return id;
}

/** Creates a lesson through the API, with a result for every step before `step` (6 completes it). */
export async function createLessonAtStep(learner: TestLearner, step: number, fileName?: string) {
  const id = await requestLesson(learner, fileName);
  await expect.poll(async () => (await getLesson(learner, id)).status).toBe('ready');
  const { content } = await getLesson(learner, id);

  const stepAnswers = [
    content.gapFill.map(({ acceptedAnswers }) => acceptedAnswers[0]),
    content.reading.questions.map(({ answer }) => answer),
    content.sentences.map(({ acceptedOrders }) => acceptedOrders[0].join(' ')),
  ];
  for (const [index, answers] of stepAnswers.slice(0, step - 1).entries()) {
    await learner.api.PUT('/lessons/{id}/steps/{step}', {
      params: { path: { id, step: index + 1 } },
      body: { answers, correctCount: answers.length },
    });
  }
  if (step > 4) {
    const body = { id: randomUUID(), lessonId: id, text: 'Yo tiene una taza de café.' };
    await learner.api.POST('/corrections', { body });
  }
  for (let turnIndex = 0; step > 5 && turnIndex < content.turnCount; turnIndex++) {
    const body = { id: randomUUID(), text: 'Me gusta mucho.' };
    await learner.api.POST('/lessons/{id}/turns', { params: { path: { id } }, body });
  }
  return getLesson(learner, id);
}

/** Creates a lesson and opens the player at the start of `step`. */
export async function openLessonAtStep(
  page: Page,
  learner: TestLearner,
  step: number,
  { fileName, switches }: { fileName?: string; switches?: object } = {},
) {
  const lesson = await createLessonAtStep(learner, step, fileName);
  await openApp(page, { learner, path: `/lesson/${lesson.id}`, switches });
  if (step === 1) await pressButton(page, 'Start lesson');
  return lesson;
}

export function getLessonRow(page: Page, title: string) {
  return page.getByRole('button', { name: `${title}, Today` });
}

export function getWord(page: Page, word: string) {
  return page.getByRole('link', { name: word, exact: true }).first();
}

export async function answerGapFromBank(page: Page, option: string) {
  await page.getByRole('radio', { name: option, exact: true }).click();
  await pressButton(page, 'Check');
}

export async function tapTiles(page: Page, words: string[]) {
  for (const [index, word] of words.entries()) {
    await getButton(page, word).first().click();
    await expect(getButton(page, `${word}, ${index + 1}`)).toBeVisible();
  }
}

export async function buildSentence(page: Page, { acceptedOrders }: SentenceItem) {
  await tapTiles(page, acceptedOrders[0]);
  await pressButton(page, 'Check');
}

/** Answers every item of steps 1 to 3 correctly, from the word bank. */
export async function playExercises(page: Page, { content }: LessonDetail) {
  for (const { acceptedAnswers } of content.gapFill) {
    await answerGapFromBank(page, acceptedAnswers[0]);
    await pressButton(page, 'Continue');
  }
  await pressButton(page, 'Answer 3 questions');
  for (const { answer } of content.reading.questions) {
    await pressButton(page, answer);
    await pressButton(page, 'Continue');
  }
  for (const sentence of content.sentences) {
    await buildSentence(page, sentence);
    await expect(page.getByText(sentence.tip.text)).toBeVisible();
    await pressButton(page, 'Continue');
  }
}

export async function describePhoto(page: Page, text: string) {
  await page.getByLabel('Your description').fill(text);
  await pressButton(page, 'Check');
}

export async function sendAnswer(page: Page, text: string) {
  await page.getByLabel('Your message').fill(text);
  await pressButton(page, 'Send');
}

export async function playConversation(page: Page, { content: { turnCount } }: LessonDetail) {
  for (let turnNumber = 1; turnNumber <= turnCount; turnNumber++) {
    await expect(page.getByText(`Question ${turnNumber} of ${turnCount}`)).toBeVisible();
    await sendAnswer(page, 'Yo tiene un café con leche');
    await expect(page.getByText('Better way to say it')).toHaveCount(turnNumber);
  }
  await pressButton(page, 'Finish lesson');
}

/** Presses the microphone until the fake has dictated a word. The caller releases the mouse. */
export async function holdMicrophone(page: Page, fieldLabel: string) {
  await getButton(page, 'Hold to speak').hover();
  await page.mouse.down();
  await expect(page.getByLabel(fieldLabel)).toHaveValue(/En la/);
}

/** Drags the tile named `name` until its centre is at `position` on the tile board. */
export async function dragTile(page: Page, name: string, position: { x: number; y: number }) {
  await getButton(page, name).first().hover();
  const board = await page.getByTestId('tile-board').boundingBox();
  await page.mouse.down();
  await page.mouse.move(board.x + position.x, board.y + position.y, { steps: 20 });
  await page.mouse.up();
}

/** Goes from Home through Snap & Learn with the sample photo of an espresso. */
export async function snapPhoto(page: Page) {
  for (const name of ['Take a photo', 'Open camera', 'cafe espresso', 'Use this photo']) {
    await pressButton(page, name);
  }
}
