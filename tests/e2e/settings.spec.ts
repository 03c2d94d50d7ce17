import { expectWelcome, fetchMe } from './support/account';
import { getFakeCalls, goOffline, goOnline, openApp } from './support/app';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createLearner, type TestLearner } from './support/learners';

async function turnReminderOn(learner: TestLearner) {
  const { profile } = await fetchMe(learner);
  await learner.api.PUT('/me/profile', { body: { ...profile, reminderOn: true } });
}

test('settings changed offline apply at once, survive a restart and then sync', async ({
  page,
}) => {
  const learner = await createLearner({ level: 'A1' });
  await openApp(page, { learner, path: '/settings' });
  await pressButton(page, /^Level/);
  await goOffline(page);

  await page.getByRole('radio', { name: 'B2' }).click();
  await pressButton(page, 'Back');
  await pressButton(page, /^Native language/);
  await page.getByRole('radio', { name: 'Italian' }).click();
  await pressButton(page, 'Back');
  await page.reload();
  await expect(page.getByRole('button', { name: 'B2 · Confident' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Italian' })).toBeVisible();
  await goOnline(page);

  await expect
    .poll(async () => (await fetchMe(learner)).profile)
    .toMatchObject({ level: 'B2', nativeLanguage: 'it' });
});

test('a voice and a speed are saved, and the sample plays at that speed', async ({ page }) => {
  const learner = await createLearner();
  await openApp(page, { learner, path: '/settings/voice' });

  await page.getByRole('radio', { name: 'Diego' }).click();
  await page.getByRole('tab', { name: '0.7×' }).click();

  await expect.poll(async () => (await getFakeCalls(page, 'speech.play')).at(-1)?.rate).toBe(0.7);
  await expect
    .poll(async () => (await fetchMe(learner)).profile)
    .toMatchObject({ voiceId: 'diego', speechRate: 0.7 });
});

test('the last interest cannot be removed', async ({ page }) => {
  const learner = await createLearner();
  const { profile } = await fetchMe(learner);
  await learner.api.PUT('/me/profile', { body: { ...profile, interests: ['art'] } });
  await openApp(page, { learner, path: '/settings/interests' });

  await page.getByRole('checkbox', { name: 'Art' }).click();

  await expect(page.getByText('Keep at least one interest.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Art' })).toBeChecked();
});

test('a new reminder time replaces the scheduled one', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/settings' });

  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await pressButton(page, /^Time/);
  await page.getByRole('radio', { name: 'Morning' }).click();
  await pressButton(page, 'Done');

  await expect
    .poll(async () => (await getFakeCalls(page, 'push.scheduleDaily')).at(-1)?.time)
    .toBe('08:00');
});

test('a refused notification permission leaves the switch off, with a note', async ({ page }) => {
  const switches = { notifications: 'denied' } as const;
  await openApp(page, { learner: await createLearner(), path: '/settings', switches });

  await page.getByRole('switch', { name: 'Daily reminder' }).click();

  await expect(page.getByText('Reminders are off')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  await pressButton(page, 'Allow');
  expect(await getFakeCalls(page, 'openSystemSettings')).toHaveLength(1);
});

test('a permission revoked in the system settings turns the reminder off', async ({ page }) => {
  const learner = await createLearner();
  await turnReminderOn(learner);

  await openApp(page, { learner, switches: { notifications: 'denied' } });

  await expect.poll(async () => (await fetchMe(learner)).profile.reminderOn).toBe(false);
});

test('signing out cancels the reminders and revokes the token', async ({ page }) => {
  const learner = await createLearner();
  await turnReminderOn(learner);
  await openApp(page, { learner, path: '/settings' });

  await pressButton(page, /^Sign out/);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();

  await expectWelcome(page);
  expect(await getFakeCalls(page, 'push.cancelReminders')).toHaveLength(1);
  await expect(() => expect(fetchMe(learner)).rejects.toThrow('401')).toPass();
});
