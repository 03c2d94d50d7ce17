import { openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { createLearner } from './support/learners';

test('accent keys insert at the caret', async ({ page }) => {
  await openApp(page, { learner: await createLearner(), path: '/add-word' });
  const field = page.getByRole('textbox');
  await field.pressSequentially('cafe');
  await field.press('Backspace');

  await page.getByRole('button', { name: 'Insert é' }).click();

  await expect(field).toHaveValue('café');
});
