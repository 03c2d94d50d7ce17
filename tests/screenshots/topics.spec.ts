import { goOffline, openApp } from '@/tests/e2e/support/app';
import { getButton } from '@/tests/e2e/support/controls';
import { API_URL } from '@/tests/e2e/support/environment';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { createLearner } from '@/tests/e2e/support/learners';
import { openStory, openTopic, submitTopic } from '@/tests/e2e/support/topics';

import { captureScreen } from './captureScreen';

test('built-in topic', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/topics' });
  await expect(getButton(page, 'Food')).toBeVisible();
  await captureScreen(page, 'topics-grid');
  await openTopic(page, 'Food');
  await captureScreen(page, 'topics-words');
  await page.getByRole('tab', { name: 'Phrases' }).click();
  await captureScreen(page, 'topics-phrases');
  await page.getByRole('tab', { name: 'Stories' }).click();
  await captureScreen(page, 'topics-stories');
  await openStory(page, 'Sábado en el mercado');
  await captureScreen(page, 'topics-story');
  await page.getByRole('switch', { name: 'Show translation' }).click();
  await getButton(page, 'Play sentence 3').click();
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'topics-story-paused');
});

test('topic photos', async ({ page }) => {
  const learner = await createLearner({ tier: 'premium' });
  await openApp(page, { learner, path: '/topics' });
  const { data: topics = [] } = await learner.api.GET('/topics');
  for (const { title } of topics.filter((topic) => topic.title !== 'Food')) {
    await openTopic(page, title);
    await captureScreen(page, `topics-photo-${title.toLowerCase().replace(' ', '-')}`);
    await getButton(page, 'Back').click();
  }
});

test('custom topic', async ({ page }) => {
  const learner = await createLearner({ tier: 'premium' });
  for (const title of ['Weekend hiking trips with my grandfather', 'At the doctor']) {
    await learner.api.POST('/topics', { body: { id: crypto.randomUUID(), title } });
  }
  await openApp(page, { learner, path: '/topics' });
  await getButton(page, 'Create topic').click();
  await captureScreen(page, 'topics-create');
  await getButton(page, 'Create my topic').click();
  await captureScreen(page, 'topics-create-invalid');
  await page.getByRole('textbox', { name: 'Title' }).fill('Cooking at home');
  await getButton(page, 'Create my topic').click();
  await expect(getButton(page, 'Start a lesson')).toBeVisible();
  await captureScreen(page, 'topics-custom');
  await getButton(page, 'Delete topic').click();
  await captureScreen(page, 'topics-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'topics-grid-custom');
});

test('unfinished custom topics @model-switch', async ({ page, setModel }) => {
  await openApp(page, { learner: await createLearner({ tier: 'premium' }), path: '/topics' });
  await setModel({ mode: 'error' });
  await submitTopic(page, 'Renting a flat');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'topics-failed');
  await getButton(page, 'Back').click();
  await setModel({ mode: 'hang' });
  await submitTopic(page, 'Cooking at home');
  await expect(page.getByText('Writing your topic…')).toBeVisible();
  await captureScreen(page, 'topics-generating');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'topics-grid-unfinished');
});

test('unavailable topics', async ({ page }) => {
  const learner = await createLearner();
  const lockedTopic = (await learner.api.GET('/topics')).data?.find(({ isFree }) => !isFree);
  await openApp(page, { learner, path: `/topic/${lockedTopic?.id}` });
  await expect(page.getByText('A Premium topic')).toBeVisible();
  await captureScreen(page, 'topics-locked');
  await page.goto(`/topic/${crypto.randomUUID()}`);
  await expect(page.getByText('This topic is gone')).toBeVisible();
  await captureScreen(page, 'topics-missing');
  await getButton(page, 'See all topics').click();
  await goOffline(page);
  await getButton(page, 'Travel').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'topics-offline');
});

test('loading topics', async ({ page }) => {
  await page.route(`${API_URL}/topics`, () => undefined);
  await openApp(page, { learner: await createLearner(), path: '/topics' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'topics-grid-loading');
});
