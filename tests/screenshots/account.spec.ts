import type { Page } from '@playwright/test';

import { answerPlacement, fetchMe, fillCredentials, getField } from '@/tests/e2e/support/account';
import { goOffline, openApp } from '@/tests/e2e/support/app';
import { pressButton } from '@/tests/e2e/support/controls';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { createLearner } from '@/tests/e2e/support/learners';

import { captureScreen } from './captureScreen';

async function captureWhenVisible(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `account-${name}`);
}

test('welcome and sign-in', async ({ page }) => {
  await openApp(page);
  await captureWhenVisible(page, 'el reloj', 'auth-welcome');
  await pressButton(page, 'Get started');
  await captureWhenVisible(page, 'Create your account', 'auth-sign-up');
  await fillCredentials(page, { email: 'ana@', password: 'short' });
  await pressButton(page, 'Create account');
  await captureWhenVisible(page, 'Use at least', 'auth-sign-up-invalid');
  await pressButton(page, 'I already have an account');
  await fillCredentials(page, { email: 'ana@example.com', password: 'not the password' });
  await pressButton(page, 'Sign in');
  await captureWhenVisible(page, "don't match", 'auth-sign-in-refused');
  await pressButton(page, 'Forgot your password?');
  await captureWhenVisible(page, 'Reset your password', 'auth-forgot-password');
  await pressButton(page, 'Send code');
  await getField(page, '6-digit code').fill('123456');
  await getField(page, 'New password').fill('una contraseña');
  await pressButton(page, 'Save and sign in');
  await captureWhenVisible(page, 'That code is wrong', 'auth-reset-password');
});

test('onboarding', async ({ page }) => {
  const learner = await createLearner({ hasProfile: false });
  await openApp(page, { learner, switches: { notifications: 'denied' } });
  await captureWhenVisible(page, 'native language', 'onboarding-1-language');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'B1' }).click();
  await captureScreen(page, 'account-onboarding-2-level');
  await pressButton(page, 'Not sure? Answer 5 questions');
  await page.getByRole('radio', { name: 'fui' }).click();
  await captureScreen(page, 'account-onboarding-2-placement');
  await answerPlacement(page, ['fui', 'haga', null, 'había empezado', null]);
  await captureWhenVisible(page, 'We suggest', 'onboarding-2-result');
  await pressButton(page, 'Learn at B1');
  await page.getByRole('checkbox', { name: 'Travel' }).click();
  await captureScreen(page, 'account-onboarding-3-goals');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Food' }).click();
  await page.getByRole('checkbox', { name: 'Music' }).click();
  await captureScreen(page, 'account-onboarding-4-interests');
  await pressButton(page, 'Continue');
  await captureWhenVisible(page, 'Remind me at', 'onboarding-5-reminder');
  await pressButton(page, /Remind me at/);
  await captureWhenVisible(page, 'Reminders are off', 'onboarding-5-reminder-refused');
});

test('paywall reasons', async ({ page }) => {
  const learner = await createLearner();
  for (const reason of ['lesson', 'words', 'mode', 'topic', 'chat', 'upgrade']) {
    await openApp(page, { learner, path: `/paywall?reason=${reason}` });
    await captureWhenVisible(page, 'Yearly', `paywall-${reason}`);
  }
});

test('paywall states', async ({ page }) => {
  const learner = await createLearner();
  await openApp(page, { learner, path: '/paywall', switches: { billing: 'unreachable' } });
  await captureWhenVisible(page, 'Plans unavailable', 'paywall-state-unavailable');
  await openApp(page, { learner, path: '/paywall', switches: { billing: 'refuse' } });
  await pressButton(page, 'Continue');
  await captureWhenVisible(page, 'declined', 'paywall-state-refused');
  await openApp(page, { learner, path: '/paywall' });
  await page.route('**/me/entitlement', (route) => route.fulfill({ status: 503 }));
  await pressButton(page, 'Continue');
  await captureWhenVisible(page, 'Your purchase is safe', 'paywall-state-unconfirmed');
  await goOffline(page);
  await page.reload();
  await captureWhenVisible(page, 'Connect to upgrade', 'paywall-state-offline');
});

test('settings', async ({ page }) => {
  const learner = await createLearner({ level: 'B1' });
  await openApp(page, { learner, path: '/settings' });
  await captureWhenVisible(page, 'Lucía', 'settings-main');
  for (const name of [
    'Free plan',
    'Level',
    'Goals',
    'Interests',
    'Native',
    'Voice',
    'Photo credits',
  ]) {
    await pressButton(page, new RegExp(`^${name}`));
    await captureScreen(page, `account-settings-${name.toLowerCase().replace(' ', '-')}`);
    await pressButton(page, 'Back');
  }
  await page.getByRole('switch').click();
  await pressButton(page, /^Time/);
  await captureWhenVisible(page, 'Reminder time', 'settings-time');
  await goOffline(page);
  await page.getByRole('radio', { name: 'Night' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, /^Sign out/);
  await captureWhenVisible(page, 'will be lost', 'settings-sign-out');
});

test('premium settings', async ({ page }) => {
  const learner = await createLearner({ tier: 'premium' });
  await openApp(page, { learner, path: '/settings', switches: { notifications: 'denied' } });
  await page.getByRole('switch').click();
  await page.getByText('Photo credits').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Reminders are off', 'premium-reminder-refused');
  await pressButton(page, /^Premium/);
  await captureWhenVisible(page, 'Manage in', 'premium-subscription');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await captureWhenVisible(page, 'Cancel Premium first', 'premium-delete');
  await pressButton(page, 'Delete my account');
  await captureWhenVisible(page, "can't be undone", 'premium-delete-confirmation');
  await openApp(page, { learner, path: '/paywall' });
  await captureWhenVisible(page, 'You have Premium', 'premium-paywall');
});

test('lapsed subscription', async ({ page }) => {
  const learner = await createLearner();
  const entitlement = { tier: 'free', expiresAt: '2026-12-02T12:00:00Z' };
  const json = { ...(await fetchMe(learner)), entitlement };
  await page.route('**/me', (route) => route.fulfill({ json }));
  await openApp(page, { learner, path: '/settings/subscription' });
  await captureWhenVisible(page, 'Premium ended', 'premium-lapsed');
});
