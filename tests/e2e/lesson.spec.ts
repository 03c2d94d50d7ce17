import { getFakeCalls, goOffline, goOnline, openApp } from './support/app';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createLearner } from './support/learners';
import {
  answerGapFromBank,
  createLessonAtStep,
  describePhoto,
  dragTile,
  getLesson,
  getLessonRow,
  getWord,
  holdMicrophone,
  openLessonAtStep,
  playConversation,
  playExercises,
  sendAnswer,
  snapPhoto,
  tapTiles,
} from './support/lessons';
import { dropPostResponses, holdPostRequests } from './support/requests';

test('a photo becomes a lesson that plays to Finish', async ({ page }) => {
  test.slow();
  const learner = await createLearner({ level: 'A2' });
  await openApp(page, { learner });
  await snapPhoto(page);
  await pressButton(page, 'Start lesson');
  const [{ id }] = (await learner.api.GET('/lessons')).data.items;
  const lesson = await getLesson(learner, id);

  await playExercises(page, lesson);
  await describePhoto(page, 'Hay una taza de café en la mesa.');
  await pressButton(page, 'Continue');
  await playConversation(page, lesson);

  const { status, score, stepResults } = await getLesson(learner, id);
  expect(status).toBe('completed');
  expect(stepResults.slice(0, 3).map((result) => result.score)).toEqual([100, 100, 100]);
  await expect(page.getByRole('img', { name: `Score ${score}` })).toBeVisible();
  await expect(page.getByText('1 day streak').first()).toBeVisible();

  await pressButton(page, 'Done');
  await expect(getButton(page, `${lesson.title}, Today, score ${score}`)).toBeVisible();
});

test('acceptance 7: "yo tiene un gato" is corrected, highlighted and scored below 100', async ({
  page,
}) => {
  await openLessonAtStep(page, await createLearner(), 4, { fileName: 'kitten-with-yarn.jpg' });

  await describePhoto(page, 'yo tiene un gato');

  await expect(page.getByText(/^yo tiene tengo un gato\.?$/i)).toBeVisible();
  await expect(page.getByTestId('removed-words')).toHaveText('tiene');
  await expect(page.getByTestId('added-words').first()).toHaveText('tengo');
  await expect(page.getByRole('img', { name: /^Score \d\d?$/ })).toBeVisible();
});

test('gap fill starts with typing at B1, and a typed answer passes', async ({ page }) => {
  const { content } = await openLessonAtStep(page, await createLearner({ level: 'B1' }), 1);

  await page.getByLabel('Your answer').fill(content.gapFill[0].acceptedAnswers[0].toUpperCase());
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: '¡Muy bien!' })).toBeVisible();
});

test('the words of a reading option become tappable once the question is answered', async ({
  page,
}) => {
  const { content } = await openLessonAtStep(page, await createLearner({ level: 'B1' }), 2);
  const [{ options, answer }] = content.reading.questions;
  const word = options
    .find((option) => option !== answer)
    .split(' ')
    .at(-1);
  await pressButton(page, 'Answer 3 questions');
  await pressButton(page, answer);

  await page.getByTestId('reading-options').getByRole('link', { name: word }).first().click();

  await expect(page.getByRole('dialog', { name: `Word: ${word}` })).toBeVisible();
});

test('tiles can be dragged onto the line, reordered and dragged back', async ({ page }) => {
  const { content } = await openLessonAtStep(page, await createLearner({ level: 'A1' }), 3);
  const [firstWord, secondWord] = content.sentences[0].acceptedOrders[0];

  await dragTile(page, secondWord, { x: 200, y: 20 });
  await expect(getButton(page, `${secondWord}, 1`)).toBeVisible();

  await dragTile(page, firstWord, { x: 5, y: 20 });
  await expect(getButton(page, `${secondWord}, 2`)).toBeVisible();

  await dragTile(page, `${firstWord}, 1`, { x: 100, y: 220 });
  await expect(getButton(page, `${secondWord}, 1`)).toBeVisible();
});

test('holding the microphone dictates editable text in the locale of the voice', async ({
  page,
}) => {
  await openLessonAtStep(page, await createLearner(), 4);

  await holdMicrophone(page, 'Your description');
  await page.mouse.up();
  await expect(getButton(page, 'Hold to speak')).toBeVisible();
  await page.getByLabel('Your description').press('End');
  await page.keyboard.type('.');

  await expect(page.getByLabel('Your description')).toHaveValue('En la foto hay una mesa pequeña.');
  expect(await getFakeCalls(page, 'speechRecognition.start')).toEqual([{ locale: 'es-ES' }]);
});

test('a denied microphone hides voice input and leaves typing', async ({ page }) => {
  await openLessonAtStep(page, await createLearner(), 4, { switches: { microphone: 'denied' } });
  await page.getByLabel('Your description').fill('Hay una taza.');
  await expect(getButton(page, 'Hold to speak')).toBeHidden();

  await pressButton(page, 'Check');
  await pressButton(page, 'Continue');

  await expect(page.getByLabel('Your message')).toBeVisible();
  await expect(getButton(page, 'Hold to speak')).toBeHidden();
});

test('the tutor opens from a lesson and returns to it', async ({ page }) => {
  const { id } = await openLessonAtStep(page, await createLearner(), 2);

  await pressButton(page, 'Ask the tutor');
  await expect(page).toHaveURL(`/chat?lessonId=${id}`);
  await page.goBack();

  await expect(getButton(page, 'Answer 3 questions')).toBeVisible();
});

test('Finish saves the new words and opens practice for them', async ({ page }) => {
  const learner = await createLearner();
  const lesson = await openLessonAtStep(page, learner, 5);
  await playConversation(page, lesson);

  await pressButton(page, 'Practise these words');

  await expect(page).toHaveURL(/\/practice\?wordIds=/);
  await expect
    .poll(async () => (await learner.api.GET('/words')).data.items.length)
    .toBe(lesson.objects.length);
});

test('a description that is being checked when the lesson closes is shown on return', async ({
  page,
}) => {
  await openLessonAtStep(page, await createLearner(), 4);
  const releaseRequests = await holdPostRequests(page, '/corrections');
  await describePhoto(page, 'Hay una taza.');

  await pressButton(page, 'Close');
  await pressButton(page, /^Continue lesson/);
  await expect(getButton(page, 'Checking…')).toBeVisible();
  releaseRequests();

  await expect(page.getByText('Better way to say it')).toBeVisible();
});

test('an answer whose response is lost is not offered for the next question', async ({ page }) => {
  const { id } = await openLessonAtStep(page, await createLearner(), 5);
  await dropPostResponses(page, `/lessons/${id}/turns`);

  await sendAnswer(page, 'Me gusta el café');

  await expect(page.getByText('Question 2 of')).toBeVisible();
  await expect(page.getByLabel('Your message')).toHaveValue('');
});

test.describe('after an app kill', () => {
  test('Home resumes the lesson at the same item', async ({ page }) => {
    const { content } = await openLessonAtStep(page, await createLearner({ level: 'A1' }), 1);
    await answerGapFromBank(page, content.gapFill[0].acceptedAnswers[0]);
    await pressButton(page, 'Continue');

    await page.goto('/');
    await pressButton(page, /^Continue lesson/);

    await expect(page.getByText(`2 of ${content.gapFill.length}`, { exact: true })).toBeVisible();
  });

  test('placed tiles are kept', async ({ page }) => {
    const { content } = await openLessonAtStep(page, await createLearner(), 3);
    const words = content.sentences[0].acceptedOrders[0].slice(0, 2);
    await tapTiles(page, words);

    await page.reload();

    await expect(getButton(page, `${words[1]}, 2`)).toBeVisible();
  });

  test('an unsent conversation answer is kept', async ({ page }) => {
    await openLessonAtStep(page, await createLearner(), 5);
    await page.getByLabel('Your message').fill('Me gusta el');

    await page.reload();

    await expect(page.getByLabel('Your message')).toHaveValue('Me gusta el');
  });
});

test.describe('offline', () => {
  test('steps 1 to 3 play, survive an app kill and sync later', async ({ page }) => {
    test.slow();
    const learner = await createLearner({ level: 'A1' });
    const lesson = await openLessonAtStep(page, learner, 1);
    await goOffline(page);

    await playExercises(page, lesson);
    await page.reload();
    await expect(page.getByLabel('Your description')).toBeVisible();
    expect((await getLesson(learner, lesson.id)).stepResults).toEqual([]);
    await goOnline(page);

    await expect.poll(async () => (await getLesson(learner, lesson.id)).currentStep).toBe(4);
  });

  test('an answer to the tutor is kept and can be sent again', async ({ page }) => {
    await openLessonAtStep(page, await createLearner(), 5);
    await expect(page.getByText('Question 1 of')).toBeVisible();
    await goOffline(page);

    await sendAnswer(page, 'Me gusta el café');
    await expect(page.getByText("You're offline")).toBeVisible();
    await expect(page.getByLabel('Your message')).toHaveValue('Me gusta el café');
    await goOnline(page);
    await pressButton(page, 'Retry');

    await expect(page.getByText('Question 2 of')).toBeVisible();
  });

  test('a completed lesson can be reviewed, with its meanings', async ({ page }) => {
    const learner = await createLearner({ level: 'A2' });
    const lookup = page.waitForResponse(
      (response) =>
        response.url().endsWith('/dictionary/lookup') &&
        /madera/.test(response.request().postData()),
    );
    const { title } = await openLessonAtStep(page, learner, 6);
    await lookup;
    await pressButton(page, 'Back');
    await expect(getLessonRow(page, title)).toBeVisible();
    await goOffline(page);

    await page.reload();
    await getLessonRow(page, title).click();
    await page.getByRole('tab', { name: 'Exercises' }).click();
    await getWord(page, 'madera').click();

    await expect(page.getByRole('dialog', { name: 'Word: madera' })).toContainText('wood');
  });
});

test('a deleted lesson leaves the list and the server', async ({ page }) => {
  const learner = await createLearner();
  const { title } = await createLessonAtStep(learner, 6);
  await openApp(page, { learner, path: '/lessons' });

  await pressButton(page, `Delete ${title}`);
  await pressButton(page, 'Delete lesson');

  await expect(page.getByText('No lessons yet')).toBeVisible();
  await expect.poll(async () => (await learner.api.GET('/lessons')).data.items).toEqual([]);
});
