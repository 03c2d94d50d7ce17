import type { Page } from '@playwright/test';

import {
  expectHome,
  expectWelcome,
  fetchMe,
  fillCredentials,
  getField,
  signIn,
  waitForMail,
} from './support/account';
import { goOffline, goOnline, openApp } from './support/app';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createLearner } from './support/learners';

async function requestResetCode(page: Page, email: string) {
  await openApp(page, { path: '/sign-in' });
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');
  return (await waitForMail(email)).body.match(/\d{6}/)[0];
}

async function submitNewPassword(page: Page, code: string, password: string) {
  await getField(page, '6-digit code').fill(code);
  await getField(page, 'New password').fill(password);
  await pressButton(page, 'Save and sign in');
}

test("sign-in ignores the email's case and surrounding spaces", async ({ page }) => {
  const { email, password } = await createLearner();
  await openApp(page);

  await signIn(page, { email: ` ${email.toUpperCase()} `, password });

  await expectHome(page);
});

test('sign-in with a wrong password says so and keeps the email', async ({ page }) => {
  const { email } = await createLearner();
  await openApp(page);

  await signIn(page, { email, password: 'not the password' });

  await expect(page.getByText("That email and password don't match.")).toBeVisible();
  await expect(getField(page, 'Email')).toHaveValue(email);
});

test('sign-in without a connection says so', async ({ page }) => {
  const learner = await createLearner();
  await openApp(page);
  await goOffline(page);

  await signIn(page, learner);

  await expect(page.getByText("You're offline")).toBeVisible();
});

test('sign-up names each invalid field', async ({ page }) => {
  await openApp(page, { path: '/sign-up' });

  await fillCredentials(page, { email: 'ana@', password: 'short' });
  await pressButton(page, 'Create account');

  await expect(page.getByText('Enter an email like name@example.com.')).toBeVisible();
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
});

test('sign-up with a taken email leads to sign-in with that email', async ({ page }) => {
  const learner = await createLearner();
  await openApp(page, { path: '/sign-up' });
  await fillCredentials(page, learner);

  await pressButton(page, 'Create account');
  await expect(page.getByText("There's already an account with this email.")).toBeVisible();
  await pressButton(page, 'I already have an account');

  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await expect(getField(page, 'Email')).toHaveValue(learner.email);
});

test('a password reset with the emailed code signs in and replaces the password', async ({
  page,
}) => {
  const learner = await createLearner();
  const code = await requestResetCode(page, learner.email);

  await submitNewPassword(page, code, 'una contraseña nueva');

  await expectHome(page);
  const body = { email: learner.email, password: learner.password };
  await expect(learner.api.POST('/auth/session', { body })).rejects.toThrow('401');
});

test('a wrong reset code is refused beside its field', async ({ page }) => {
  const code = await requestResetCode(page, (await createLearner()).email);

  await submitNewPassword(page, code === '000000' ? '000001' : '000000', 'una contraseña nueva');

  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
});

test('a 401 returns to Welcome and keeps unsynced work for the next sign-in', async ({ page }) => {
  const learner = await createLearner({ level: 'A1' });
  await openApp(page, { learner, path: '/settings/level' });
  await expect(page.getByRole('radio', { name: 'A1' })).toBeChecked();
  await goOffline(page);
  await page.getByRole('radio', { name: 'C1' }).click();

  await learner.api.DELETE('/auth/session');
  await goOnline(page);
  await expectWelcome(page);
  await signIn(page, learner);

  await expect(page.getByText('Level C1')).toBeVisible();
});

test('deleting the account signs out, ends access and sends a notice', async ({ page }) => {
  const learner = await createLearner();
  await openApp(page, { learner, path: '/settings' });

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expectWelcome(page);
  await expect(fetchMe(learner)).rejects.toThrow('401');
  expect((await waitForMail(learner.email)).subject).toContain('deleted');
});

test('a second account on the same phone sees and sends nothing of the first', async ({ page }) => {
  const firstLearner = await createLearner({ tier: 'premium', level: 'B2' });
  const secondLearner = await createLearner({ level: 'A1' });
  await openApp(page, { learner: firstLearner, path: '/settings' });
  await pressButton(page, /^Level/);
  await goOffline(page);
  await page.getByRole('radio', { name: 'C2' }).click();
  await pressButton(page, 'Back');
  await pressButton(page, /^Sign out/);
  await expect(page.getByText(/synced yet and will be lost/)).toBeVisible();

  await pressButton(page, 'Sign out anyway');
  await expectWelcome(page);
  await goOnline(page);
  await signIn(page, secondLearner);

  await expect(page.getByText('Level A1')).toBeVisible();
  await expect(page.getByText('1 free lesson left')).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toContain(firstLearner.userId);
  expect(storedText).not.toContain(firstLearner.email);
  expect((await fetchMe(secondLearner)).profile.level).toBe('A1');
});
