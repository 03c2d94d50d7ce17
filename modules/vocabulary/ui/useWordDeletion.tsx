import { type ReactElement, useCallback, useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { playSelectionHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toasts';
import { useMe } from '@/modules/auth/data/learner';

import { getSavedWords } from '../data/useSavedWords';
import { deleteWord, restoreWord } from '../data/words.mutations';
import { formatHeadword, isAtWordLimit, type SavedWord } from '../logic/savedWord';

interface WordDeletion {
  requestDeletion: (word: SavedWord) => void;
  /** Render this. It is null unless a deletion needs confirming. */
  confirmationSheet: ReactElement | null;
}

/** Deletes a word and offers Undo. Asks first when the word limit would make Undo fail. */
export function useWordDeletion(onDeleted?: () => void): WordDeletion {
  const { savedWordLimit } = useMe().quota;
  const [wordToConfirm, setWordToConfirm] = useState<SavedWord | null>(null);

  const requestDeletion = useCallback(
    (word: SavedWord) => {
      playSelectionHaptic();
      if (isAtWordLimit(getSavedWords().length - 1, savedWordLimit)) {
        setWordToConfirm(word);
        return;
      }
      void deleteWord(word.id);
      showToast({
        message: `Deleted “${formatHeadword(word)}”`,
        action: { label: 'Undo', onPress: () => restoreWord(word) },
      });
      onDeleted?.();
    },
    [savedWordLimit, onDeleted],
  );

  const confirmationSheet = wordToConfirm && (
    <ConfirmSheet
      title={`Delete “${formatHeadword(wordToConfirm)}”?`}
      message={`You have more than the ${savedWordLimit} words of the free plan, so you couldn't save it again without Premium.`}
      confirmLabel="Delete word"
      onCancel={() => setWordToConfirm(null)}
      onConfirm={() => {
        setWordToConfirm(null);
        void deleteWord(wordToConfirm.id);
        onDeleted?.();
      }}
    />
  );

  return { requestDeletion, confirmationSheet };
}
