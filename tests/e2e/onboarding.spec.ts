import type { Page } from '@playwright/test';

import {
  answerPlacement,
  createEmail,
  expectHome,
  fetchMe,
  fillCredentials,
} from './support/account';
import { getFakeCalls, goOffline, goOnline, openApp } from './support/app';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createLearner } from './support/learners';

async function answerUntilReminder(page: Page) {
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'B1' }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Moving abroad' }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Music' }).click();
  await pressButton(page, 'Continue');
}

test('acceptance 1: onboarding at B1 ends on Home with streak 0 and one free lesson', async ({
  page,
}) => {
  await openApp(page);
  await pressButton(page, 'Get started');
  await fillCredentials(page, { email: createEmail(), password: 'una contraseña' });
  await pressButton(page, 'Create account');

  await answerUntilReminder(page);
  await pressButton(page, /Remind me at/);

  await expect(page.getByText('1 free lesson left')).toBeVisible();
  await expect(page.getByText('Level B1')).toBeVisible();
  await expect(page.getByLabel('0 day streak')).toBeVisible();
});

test('onboarding saves every answer and schedules the reminder', async ({ page }) => {
  const learner = await createLearner({ hasProfile: false });
  await openApp(page, { learner });

  await page.getByRole('radio', { name: 'German' }).click();
  await answerUntilReminder(page);
  await page.getByRole('radio', { name: 'Night' }).click();
  await pressButton(page, 'Later minute');
  await pressButton(page, 'Remind me at 9:05 PM');

  await expect
    .poll(async () => (await fetchMe(learner)).profile)
    .toMatchObject({
      nativeLanguage: 'de',
      level: 'B1',
      goals: ['moving_abroad'],
      interests: ['music'],
      reminderOn: true,
      reminderTime: '21:05',
      pushToken: 'fake-push-token',
    });
  expect(await getFakeCalls(page, 'push.scheduleDaily')).toMatchObject([{ time: '21:05' }]);
});

test('the placement suggests a level and selects it', async ({ page }) => {
  await openApp(page, { learner: await createLearner({ hasProfile: false }) });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Not sure? Answer 5 questions');

  await answerPlacement(page, ['fui', 'haga', 'hubiera sabido', null, 'fuera']);
  await pressButton(page, 'Learn at B2');

  await pressButton(page, 'Back');
  await expect(page.getByRole('radio', { name: 'B2' })).toBeChecked();
});

test('onboarding needs at least one interest', async ({ page }) => {
  const learner = await createLearner({ hasProfile: false });
  await openApp(page, { learner, path: '/onboarding/interests' });

  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('onboarding keeps its answers when the app restarts', async ({ page }) => {
  await openApp(page, { learner: await createLearner({ hasProfile: false }) });
  await page.getByRole('radio', { name: 'Polish' }).click();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Polish' })).toBeChecked();
});

test('onboarding can be finished after saving failed offline', async ({ page }) => {
  await openApp(page, { learner: await createLearner({ hasProfile: false }) });
  await answerUntilReminder(page);
  await goOffline(page);
  await pressButton(page, 'Start without a reminder');
  await expect(page.getByText("You're offline")).toBeVisible();

  await goOnline(page);
  await pressButton(page, 'Start without a reminder');

  await expectHome(page);
});

test('onboarding explains a refused notification permission and goes on without', async ({
  page,
}) => {
  const learner = await createLearner({ hasProfile: false });
  await openApp(page, { learner, switches: { notifications: 'denied' } });
  await answerUntilReminder(page);

  await pressButton(page, /Remind me at/);
  await expect(page.getByText('Reminders are off')).toBeVisible();
  await pressButton(page, 'Start without a reminder');

  await expectHome(page);
  expect((await fetchMe(learner)).profile.reminderOn).toBe(false);
});

test.describe('on a French phone', () => {
  test.use({ locale: 'fr-FR' });

  test('onboarding preselects French', async ({ page }) => {
    await openApp(page, { learner: await createLearner({ hasProfile: false }) });

    await expect(page.getByRole('radio', { name: 'French' })).toBeChecked();
  });
});
