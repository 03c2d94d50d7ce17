import { goOffline, openApp } from '@/tests/e2e/support/app';
import { sendChatMessages } from '@/tests/e2e/support/chat';
import { getButton, pressButton } from '@/tests/e2e/support/controls';
import { API_URL } from '@/tests/e2e/support/environment';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { createLearner } from '@/tests/e2e/support/learners';
import { openLessonAtStep, sendAnswer } from '@/tests/e2e/support/lessons';

import { captureScreen } from './captureScreen';

test('conversation', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/tutor' });
  await expect(getButton(page, /^Your day/)).toBeVisible();
  await captureScreen(page, 'chat-empty');
  await sendAnswer(page, 'Hola, yo tiene un gato blanca');
  await pressButton(page, 'Show translation');
  await captureScreen(page, 'chat-reply');
  await goOffline(page);
  await sendAnswer(page, 'Se llama Luna');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'chat-offline');
  await page.route(`${API_URL}/chat`, () => undefined);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'chat-typing');
});

test('limit and history', async ({ page }) => {
  const learner = await createLearner();
  await sendChatMessages(learner, 10);
  await openApp(page, { learner, path: '/tutor' });
  await expect(page.getByText('Mensaje 10', { exact: true })).toBeVisible();
  await captureScreen(page, 'chat-limit');
  await pressButton(page, 'Past conversations');
  await captureScreen(page, 'chat-history');
});

test('inside a lesson', async ({ page }) => {
  await openLessonAtStep(page, await createLearner(), 2);
  await pressButton(page, /tutor/i);
  await expect(page.getByText('Ask about this lesson')).toBeVisible();
  await captureScreen(page, 'chat-lesson');
});
