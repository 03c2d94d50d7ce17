import { randomUUID } from 'node:crypto';

import { PAYWALL_COPY } from '@/modules/billing/logic/paywallCopy';

import { goOffline, goOnline, openApp } from './support/app';
import { sendChatMessages } from './support/chat';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createLearner } from './support/learners';
import { openLessonAtStep, sendAnswer } from './support/lessons';
import { dropPostResponses, holdPostRequests } from './support/requests';

test('a message from Home gets a reply and a better way to say it', async ({ page }) => {
  await openApp(page, { learner: await createLearner() });
  await pressButton(page, /^Talk to your tutor/);

  await sendAnswer(page, 'yo tiene un gato');

  await expect(page.getByText('Better way to say it')).toBeVisible();
  await expect(getButton(page, 'Show translation')).toBeVisible();
  await expect(page.getByText('9 messages left today').last()).toBeVisible();
});

test('a starter fills the composer', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/tutor' });

  await pressButton(page, /^Your day/);

  await expect(page.getByLabel('Your message')).toHaveValue('¡Hola! Quiero hablar de mi día.');
});

test("the day's tenth message leads to the Paywall", async ({ page }) => {
  const learner = await createLearner();
  await sendChatMessages(learner, 9);
  await openApp(page, { learner, path: '/tutor' });

  await sendAnswer(page, 'Hasta mañana');
  await pressButton(page, 'Chat without limits');

  await expect(page.getByRole('heading', { name: PAYWALL_COPY.chat.title })).toBeVisible();
});

test('history can be read offline after the app is killed', async ({ page }) => {
  const learner = await createLearner();
  await sendChatMessages(learner, 1);
  await openApp(page, { learner, path: '/tutor' });
  await expect(page.getByText('Mensaje 1', { exact: true })).toBeVisible();

  await goOffline(page);
  await page.reload();

  await expect(page.getByText('Mensaje 1', { exact: true })).toBeVisible();
});

test('a message sent offline keeps its text and is counted once on retry', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/tutor' });
  await expect(page.getByText('What shall we talk about?')).toBeVisible();
  await goOffline(page);
  await sendAnswer(page, 'Me gusta el café');
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByLabel('Your message')).toHaveValue('Me gusta el café');

  await goOnline(page);
  await pressButton(page, 'Retry');

  await expect(page.getByText('9 messages left today')).toBeVisible();
});

test('scrolling up loads older messages', async ({ page }) => {
  const learner = await createLearner({ tier: 'premium' });
  await sendChatMessages(learner, 17);
  await openApp(page, { learner, path: '/tutor' });
  await page.getByText('Mensaje 17', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Mensaje 1', { exact: true })).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a new conversation leaves the old one under Past conversations', async ({ page }) => {
  const learner = await createLearner();
  await sendChatMessages(learner, 1);
  await openApp(page, { learner, path: '/tutor' });
  await pressButton(page, 'New conversation');
  await sendAnswer(page, 'Quiero viajar');
  await expect(getButton(page, 'Show translation')).toHaveCount(1);

  await pressButton(page, 'Past conversations');
  await pressButton(page, /^Mensaje 1/);

  await expect(page.getByText('Quiero viajar', { exact: true })).toBeHidden();
  await expect(page.getByText('Mensaje 1', { exact: true })).toBeVisible();
});

test('the tutor opened inside a lesson keeps its messages with that lesson', async ({ page }) => {
  const learner = await createLearner();
  const lesson = await openLessonAtStep(page, learner, 2);
  await pressButton(page, /tutor/i);

  await sendAnswer(page, '¿Qué significa taza?');

  await expect(getButton(page, 'Show translation')).toBeVisible();
  const { data } = await learner.api.GET('/chat', { params: { query: { lessonId: lesson.id } } });
  expect(data.messages).toHaveLength(2);
});

test('a message whose response is lost appears once, with its reply', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/tutor' });
  await dropPostResponses(page, '/chat');

  await sendAnswer(page, 'Me gusta el café');

  await expect(getButton(page, 'Show translation')).toHaveCount(1);
  await expect(page.getByLabel('Your message')).toHaveValue('');
  await expect(page.getByText('9 messages left today')).toBeVisible();
});

test('a message joins the conversation on screen, not a later one from another phone', async ({
  page,
}) => {
  const learner = await createLearner();
  await sendChatMessages(learner, 1);
  await openApp(page, { learner, path: '/tutor' });
  await expect(getButton(page, 'Show translation')).toBeVisible();
  await learner.api.POST('/chat', {
    body: { id: randomUUID(), threadId: randomUUID(), text: 'Otro tema' },
  });

  await sendAnswer(page, 'Sigo aquí');
  await expect(getButton(page, 'Show translation')).toHaveCount(2);

  const { data: threads } = await learner.api.GET('/chat/threads');
  expect(threads.map(({ title }) => title)).toEqual(['Mensaje 1', 'Otro tema']);
});

test('the conversation cannot be switched while a message is in flight', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/tutor' });
  await expect(page.getByText('What shall we talk about?')).toBeVisible();
  await holdPostRequests(page, '/chat');

  await sendAnswer(page, 'Hola');

  await expect(getButton(page, 'New conversation')).toBeDisabled();
  await expect(getButton(page, 'Past conversations')).toBeDisabled();
});
