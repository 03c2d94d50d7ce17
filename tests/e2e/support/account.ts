import { expect, type Page } from '@playwright/test';

import { pressButton } from './controls';
import { callDevApi, type TestLearner } from './learners';

export function createEmail() {
  return `${crypto.randomUUID()}@example.com`;
}

/** Earlier screens of a stack stay mounted, so fields are found by role, which skips hidden ones. */
export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function fillCredentials(page: Page, login: { email: string; password: string }) {
  await getField(page, 'Email').fill(login.email);
  await getField(page, 'Password').fill(login.password);
}

/** Starts on Welcome. */
export async function signIn(page: Page, login: { email: string; password: string }) {
  await pressButton(page, 'Sign in');
  await fillCredentials(page, login);
  await pressButton(page, 'Sign in');
}

export async function expectHome(page: Page) {
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export async function expectWelcome(page: Page) {
  await expect(page.getByRole('heading', { name: 'Your world, in Spanish' })).toBeVisible();
}

export async function fetchMe(learner: TestLearner) {
  return (await learner.api.GET('/me')).data;
}

export async function waitForMail(email: string): Promise<{ subject: string; body: string }> {
  const listMail = () => callDevApi('GET', `/dev/mail?to=${encodeURIComponent(email)}`);
  await expect.poll(listMail).not.toHaveLength(0);
  return (await listMail())[0];
}

/** Answers one placement question for each of `options`. Null is "I don't know". */
export async function answerPlacement(page: Page, options: (string | null)[]) {
  for (const [index, option] of options.entries()) {
    await expect(page.getByText(`Question ${index + 1} of 5`)).toBeVisible();
    if (option) await page.getByRole('radio', { name: option, exact: true }).click();
    await pressButton(page, option ? 'Next' : "I don't know");
  }
}
