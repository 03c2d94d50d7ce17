import { callApi } from '@/lib/api/callApi';
import type { ApiError } from '@/lib/api/errors';
import { showToast } from '@/lib/feedback/toasts';
import { queryClient } from '@/lib/query/queryClient';
import { defineSyncOperation } from '@/lib/sync/syncOperation';
import { refreshMe } from '@/modules/auth/data/me.queries';

import { formatHeadword, type SavedWord } from '../logic/savedWord';
import type { WordChange } from '../logic/wordChanges';
import { confirmWord, getConfirmedWords, refusedWordsQuery, wordsQuery } from './words.queries';

export const wordChange = defineSyncOperation<WordChange>({
  type: 'word.change',
  async send(change) {
    if (change.kind === 'delete') {
      await callApi((api) =>
        api.DELETE('/words/{id}', { params: { path: { id: change.wordId } } }),
      );
      await confirmWord(change.wordId, null);
    } else {
      const word = await putWord(change);
      await confirmWord(word.id, word);
      if (change.kind === 'save') removeRefusedWord(change.word.id);
    }
  },
  onRejected(change, error) {
    if (change.kind === 'save') reportRefusedSave(change.word, error);
    else reportRefusedUpdate(change.wordId, error);
  },
});

function putWord(change: Exclude<WordChange, { kind: 'delete' }>): Promise<SavedWord> {
  if (change.kind === 'save') {
    const { id, photo, box, dueAt, lapseCount, ...fields } = change.word;
    const body = { ...fields, photoId: photo?.id };
    return callApi((api) => api.PUT('/words/{id}', { params: { path: { id } }, body }));
  }
  const params = { path: { id: change.wordId } };
  if (change.kind === 'translate') {
    const body = { translation: change.translation };
    return callApi((api) => api.PUT('/words/{id}/translation', { params, body }));
  }
  const body = { ...change.schedule, updatedAt: change.updatedAt };
  return callApi((api) => api.PUT('/words/{id}/schedule', { params, body }));
}

function reportRefusedSave(word: SavedWord, error: ApiError): void {
  const isOverLimit = error.status === 402;
  showToast({
    message: `“${formatHeadword(word)}” wasn't saved. ${error.message}`,
    // The Words tab keeps listing a word that did not fit, so that it can be saved later.
    isPersistent: !isOverLimit,
  });
  if (!isOverLimit) return;

  removeRefusedWord(word.id);
  queryClient.setQueryData(refusedWordsQuery.queryKey, (words = []) => [...words, word]);
  // The phone allowed the save, so its word count or its tier is out of date.
  void queryClient.invalidateQueries(wordsQuery, { cancelRefetch: false });
  void refreshMe();
}

function removeRefusedWord(wordId: string): void {
  queryClient.setQueryData(refusedWordsQuery.queryKey, (words) =>
    words?.filter(({ id }) => id !== wordId),
  );
}

function reportRefusedUpdate(wordId: string, error: ApiError): void {
  const word = getConfirmedWords()?.find(({ id }) => id === wordId);
  // Without a word there is nothing left to update: its save was refused, or it was deleted.
  if (!word) return;
  showToast({
    message: `“${formatHeadword(word)}” wasn't updated. ${error.message}`,
    isPersistent: true,
  });
  if (error.status === 404) void confirmWord(wordId, null);
}
