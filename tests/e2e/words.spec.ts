import { goOffline, goOnline, openApp } from './support/app';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createLearner } from './support/learners';
import { buildNoun, fetchWordsByLemma, saveDueWords } from './support/practice';
import {
  fetchLemmas,
  getWordRow,
  lookUpWord,
  saveFillerWords,
  swipeRowLeft,
} from './support/words';

const WORDS = [
  buildNoun('el árbol', 'tree', { box: 3 }),
  buildNoun('la niña', 'girl', { box: 5 }),
  buildNoun('la silla', 'chair'),
];

async function openWordsTab(page) {
  const learner = await createLearner();
  await saveDueWords(learner, WORDS);
  await openApp(page, { learner, path: '/words' });
  await expect(page.getByText('3 of 50')).toBeVisible();
  return learner;
}

test('search finds a word in either language, ignoring accents and case', async ({ page }) => {
  await openWordsTab(page);
  const searchField = page.getByRole('textbox', { name: 'Search your words' });

  await searchField.pressSequentially('ARBOL');
  await expect(getWordRow(page, 'la niña')).toBeHidden();
  await expect(getWordRow(page, 'el árbol')).toBeVisible();

  await searchField.fill('girl');
  await expect(getWordRow(page, 'el árbol')).toBeHidden();
  await expect(getWordRow(page, 'la niña')).toBeVisible();
});

test('the Mastered filter keeps only words in box 5', async ({ page }) => {
  await openWordsTab(page);

  await page.getByRole('radio', { name: 'Mastered' }).click();

  await expect(getWordRow(page, 'el árbol')).toBeHidden();
  await expect(getWordRow(page, 'la niña')).toBeVisible();
});

test('a swipe deletes a word, and Undo restores it with its box', async ({ page }) => {
  const learner = await openWordsTab(page);

  await swipeRowLeft(page, 'el árbol');
  await expect(page.getByText('2 of 50')).toBeVisible();
  await expect.poll(() => fetchLemmas(learner)).toEqual(['niña', 'silla']);
  await pressButton(page, 'Undo');

  await expect(getWordRow(page, 'el árbol')).toHaveAccessibleName(/box 3 of 5/);
  await expect.poll(async () => (await fetchWordsByLemma(learner)).árbol?.box).toBe(3);
});

test('a word can be deleted from its own screen', async ({ page }) => {
  const learner = await openWordsTab(page);
  await getWordRow(page, 'la silla').click();

  await pressButton(page, 'Delete word');

  await expect(page.getByText('2 of 50')).toBeVisible();
  await expect.poll(() => fetchLemmas(learner)).toEqual(['niña', 'árbol']);
});

test('a meaning edited offline survives a restart and syncs', async ({ page }) => {
  const learner = await openWordsTab(page);
  await goOffline(page);
  await getWordRow(page, 'la silla').click();

  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Meaning' }).fill(' seat,  chair ');
  await pressButton(page, 'Save meaning');
  await page.goto('/words');

  await expect(getWordRow(page, 'la silla')).toContainText('seat, chair');
  await goOnline(page);
  await expect
    .poll(async () => (await fetchWordsByLemma(learner)).silla.translation)
    .toBe('seat, chair');
});

test('saving "mesa", then "mesas", leaves one word', async ({ page }) => {
  const learner = await createLearner();
  await openApp(page, { learner, path: '/words' });
  await pressButton(page, 'Add a word');
  await lookUpWord(page, 'mesa');
  await pressButton(page, 'Save word');

  await lookUpWord(page, 'mesas');

  await expect(page.getByText('Saved to your words')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('1 of 50')).toBeVisible();
  await expect.poll(() => fetchLemmas(learner)).toEqual(['mesa']);
});

test('the learner saves the sense that they choose', async ({ page }) => {
  const learner = await createLearner();
  await openApp(page, { learner, path: '/add-word?query=banco' });

  await page.getByRole('radio', { name: /bench/ }).click();
  await pressButton(page, 'Save word');

  await expect
    .poll(async () => (await fetchWordsByLemma(learner)).banco?.translation)
    .toBe('bench');
});

test.describe('an offline save that the server refuses later', () => {
  /** Another phone fills the list while this one saves "la mesa" offline. */
  async function saveRefusedWord(page) {
    const learner = await createLearner();
    await openApp(page, { learner, path: '/words' });
    await pressButton(page, 'Add a word');
    await lookUpWord(page, 'mesa');
    await expect(page.getByRole('heading', { name: 'la mesa' })).toBeVisible();
    await goOffline(page);
    await pressButton(page, 'Save word');
    await pressButton(page, 'Back');
    await expect(getWordRow(page, 'la mesa')).toBeVisible();
    await saveFillerWords(learner, 50);
    await goOnline(page);
    await expect(page.getByText('50 of 50')).toBeVisible();
    return learner;
  }

  test('is reported, also after a restart', async ({ page }) => {
    await saveRefusedWord(page);

    await expect(page.getByText("“la mesa” wasn't saved")).toBeVisible();
    await page.reload();
    await expect(page.getByRole('heading', { name: "1 word wasn't saved" })).toBeVisible();
  });

  test('can be saved once there is room', async ({ page }) => {
    const learner = await saveRefusedWord(page);

    await swipeRowLeft(page, 'página 50');
    await pressButton(page, 'Save now');

    await expect.poll(() => fetchLemmas(learner)).toContain('mesa');
  });
});
