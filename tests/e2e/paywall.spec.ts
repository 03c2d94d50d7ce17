import type { Page } from '@playwright/test';

import { STORE_RECEIPT_KEY } from '@/dev/receiptKeys';

import { expectHome, fetchMe } from './support/account';
import { getFakeCalls, openApp } from './support/app';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createLearner } from './support/learners';

/** Gives the store account a subscription that was bought on another phone. */
async function addStorePurchase(page: Page) {
  const receipt = `fake:yearly:${crypto.randomUUID()}`;
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [STORE_RECEIPT_KEY, receipt],
  );
  return receipt;
}

async function purchaseWhileServerFails(page: Page) {
  await page.route('**/me/entitlement', (route) => route.fulfill({ status: 503 }));
  await pressButton(page, 'Continue');
  await expect(page.getByText('Your purchase is safe.')).toBeVisible();
  await page.unroute('**/me/entitlement');
}

test('a purchase unlocks premium and returns to the previous screen', async ({ page }) => {
  const learner = await createLearner();
  await openApp(page, { learner, path: '/settings/subscription' });
  await pressButton(page, 'See Premium plans');

  await page.getByRole('radio', { name: 'Monthly' }).click();
  await pressButton(page, 'Continue');

  await expect(page.getByText('Active until')).toBeVisible();
  expect(await getFakeCalls(page, 'billing.purchase')).toEqual([{ planId: 'monthly' }]);
  expect((await fetchMe(learner)).entitlement.tier).toBe('premium');
});

test('restore unlocks a subscription bought on another phone', async ({ page }) => {
  const learner = await createLearner();
  await openApp(page, { learner, path: '/paywall' });
  await addStorePurchase(page);

  await pressButton(page, 'Restore purchases');

  await expectHome(page);
  expect((await fetchMe(learner)).entitlement.tier).toBe('premium');
});

test('restore says when there is nothing to restore', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/paywall' });

  await pressButton(page, 'Restore purchases');

  await expect(page.getByText('This store account has no active subscription.')).toBeVisible();
});

test("restore refuses another account's subscription", async ({ page }) => {
  const owner = await createLearner();
  await openApp(page, { learner: await createLearner(), path: '/paywall' });
  await owner.api.POST('/me/entitlement', { body: { receipt: await addStorePurchase(page) } });

  await pressButton(page, 'Restore purchases');

  await expect(page.getByText('belongs to another Ojeada account')).toBeVisible();
});

for (const [billing, expectedMessage] of [
  ['refuse', 'The store declined the payment.'],
  ['timeout', "The store didn't answer."],
] as const) {
  test(`a purchase that ends in "${billing}" is explained and grants nothing`, async ({ page }) => {
    const learner = await createLearner();
    await openApp(page, { learner, path: '/paywall', switches: { billing } });

    await pressButton(page, 'Continue');

    await expect(page.getByText(expectedMessage)).toBeVisible();
    expect((await fetchMe(learner)).entitlement.tier).toBe('free');
  });
}

test('plans are unavailable until the store is reachable again', async ({ page }) => {
  const switches = { billing: 'unreachable', devBar: 'shown' } as const;
  await openApp(page, { learner: await createLearner(), path: '/paywall', switches });
  await expect(page.getByText('Plans unavailable')).toBeVisible();

  await pressButton(page, /^Dev build/);
  await page.getByLabel('Store', { exact: true }).getByRole('radio', { name: 'normal' }).click();
  await page.keyboard.press('Escape');
  await pressButton(page, 'Try again');

  await expect(page.getByRole('radio', { name: 'Yearly' })).toBeChecked();
});

test('an unconfirmed purchase is confirmed without a second payment', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/paywall' });
  await purchaseWhileServerFails(page);

  await pressButton(page, 'Confirm now');

  await expectHome(page);
  expect(await getFakeCalls(page, 'billing.purchase')).toHaveLength(1);
});

test('an unconfirmed purchase is sent when the app restarts', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/paywall' });
  await purchaseWhileServerFails(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
});
