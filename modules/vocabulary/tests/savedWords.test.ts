import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';

import { useToasts } from '@/lib/feedback/toasts';
import { queryClient } from '@/lib/query/queryClient';
import { startQueryPersistence } from '@/lib/query/queryPersistence';
import { flushSyncQueue, useSyncQueue } from '@/lib/sync/syncQueue';
import { buildSavedWord } from '@/tests/factories/savedWord';
import { renderHookWithProviders } from '@/tests/utils/renderWithProviders';

import { updateWordSchedule } from '../data/updateWordSchedule';
import { useRefusedWords } from '../data/useRefusedWords';
import { useSavedWords } from '../data/useSavedWords';
import { useSaveWord } from '../data/useSaveWord';

const PAGE_SIZE = 500;
const SCHEDULE = { box: 2, dueAt: '2026-06-03T12:00:00Z', lapseCount: 0 };
const newSense = buildSavedWord({ lemma: 'mesa' });

function buildWords(wordCount) {
  return Array.from({ length: wordCount }, (_, index) =>
    buildSavedWord({
      id: crypto.randomUUID(),
      lemma: `palabra ${index}`,
      exampleForm: 'palabras',
      example: 'Hay una cuchara pequeña junto a la taza de café, sobre la mesa de madera.',
      sourceLessonId: crypto.randomUUID(),
      photo: { id: crypto.randomUUID(), width: 1280, height: 960 },
      position: { x: 0.425, y: 0.615 },
    }),
  );
}

/** Answers GET /words from `words`, and every write with `answerWrite`. */
function serveWords(words, answerWrite = () => Promise.reject(new TypeError('No connection'))) {
  jest.mocked(fetch).mockImplementation(async (request) => {
    if (request.method !== 'GET') return answerWrite();
    const start = Number(new URL(request.url).searchParams.get('cursor'));
    const end = start + PAGE_SIZE;
    const nextCursor = end < words.length ? String(end) : null;
    return createResponse({ items: words.slice(start, end), nextCursor });
  });
}

function createResponse(body, status = 200) {
  return new Response(JSON.stringify(body), { status });
}

async function renderWords() {
  const { result, unmount } = renderHookWithProviders(() => {
    const { words, refetch } = useSavedWords();
    return { words, refetch, saveWord: useSaveWord(), refusedWords: useRefusedWords(words ?? []) };
  });
  await waitFor(() => expect(result.current.words).toBeDefined());
  return { result, unmount };
}

async function writeAndSync(write) {
  await act(async () => {
    await write();
    await flushSyncQueue();
    // TanStack Query notifies its observers in a later task.
    await new Promise((resolve) => setTimeout(resolve));
  });
}

let stopQueryPersistence;
beforeEach(() => {
  stopQueryPersistence = startQueryPersistence();
});
afterEach(() => stopQueryPersistence());

it('loads every page', async () => {
  serveWords(buildWords(1200));

  const { result } = await renderWords();

  expect(result.current.words).toHaveLength(1200);
});

it('restores the words from the phone while offline', async () => {
  serveWords(buildWords(20));
  (await renderWords()).unmount();
  queryClient.clear();
  jest.mocked(fetch).mockRejectedValue(new TypeError('No connection'));

  const { result } = await renderWords();

  expect(result.current.words).toHaveLength(20);
});

it("stores 5,000 words within Android's limits of 2 MB a value and 6 MB in all", async () => {
  serveWords(buildWords(5000));

  await renderWords();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const byteCounts = entries.map(([, value]) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(250_000);
  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(3_000_000);
});

it('syncs an answer with one request, and rewrites one bucket', async () => {
  const words = buildWords(200);
  serveWords(words, () => createResponse({ ...words[0], ...SCHEDULE }));
  const { result } = await renderWords();
  jest.mocked(fetch).mockClear();
  jest.mocked(AsyncStorage.setItem).mockClear();

  await writeAndSync(() => updateWordSchedule(words[0].id, SCHEDULE));

  const writtenKeys = jest.mocked(AsyncStorage.setItem).mock.calls.map(([key]) => key);
  expect(writtenKeys.filter((key) => !key.includes(':sync:'))).toHaveLength(1);
  expect(fetch).toHaveBeenCalledTimes(1);
  expect(result.current.words.find(({ id }) => id === words[0].id).box).toBe(2);
});

it('keeps a change that is confirmed while an older list is loading', async () => {
  const [word] = buildWords(1);
  serveWords([word], () => createResponse({ ...word, ...SCHEDULE }));
  const { result } = await renderWords();
  let sendOlderList;
  jest.mocked(fetch).mockReturnValueOnce(new Promise((resolve) => (sendOlderList = resolve)));
  void result.current.refetch();

  await writeAndSync(() => updateWordSchedule(word.id, SCHEDULE));
  sendOlderList(createResponse({ items: [word, ...buildWords(1)], nextCursor: null }));

  await waitFor(() => expect(result.current.words).toHaveLength(2));
  expect(result.current.words.find(({ id }) => id === word.id).box).toBe(2);
});

it('shows a word that is saved offline', async () => {
  serveWords([]);
  const { result } = await renderWords();

  await writeAndSync(() => result.current.saveWord(newSense));

  expect(result.current.words).toMatchObject([{ lemma: 'mesa', box: 1 }]);
});

it('counts unsent saves toward the limit', async () => {
  serveWords(buildWords(49));
  const { result } = await renderWords();
  const senses = [newSense, buildSavedWord({ lemma: 'silla' })];

  const outcomes = await act(() => Promise.all(senses.map((it) => result.current.saveWord(it))));

  expect(outcomes).toEqual(['saved', 'limit_reached']);
});

it('treats saving a saved word as a success, even at the limit', async () => {
  const words = buildWords(50);
  serveWords(words);
  const { result } = await renderWords();

  await expect(result.current.saveWord(words[7])).resolves.toBe('saved');

  expect(useSyncQueue.getState().entries).toEqual([]);
});

it('reports and keeps a save that the server refuses', async () => {
  const refusal = { code: 'saved_word_limit', message: 'The free plan holds 50 words.' };
  serveWords([], () => createResponse(refusal, 402));
  const { result } = await renderWords();

  await writeAndSync(() => result.current.saveWord(newSense));

  expect(useToasts.getState().toasts[0].message).toContain("“la mesa” wasn't saved");
  expect(result.current).toMatchObject({ words: [], refusedWords: [{ lemma: 'mesa' }] });
});

it('removes a word that another phone has deleted', async () => {
  const [word] = buildWords(1);
  serveWords([word], () => createResponse({ code: 'not_found', message: 'Gone.' }, 404));
  const { result } = await renderWords();

  await writeAndSync(() => updateWordSchedule(word.id, SCHEDULE));

  expect(result.current.words).toEqual([]);
});
