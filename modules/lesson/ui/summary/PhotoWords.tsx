import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { showToast } from '@/lib/feedback/toasts';
import { openPaywall } from '@/modules/billing/ui/openPaywall';
import { openPractice } from '@/modules/practice/ui/openPractice';
import { getSavedWords, useSavedWords } from '@/modules/vocabulary/data/useSavedWords';
import { useSaveWord } from '@/modules/vocabulary/data/useSaveWord';
import { findSavedWord } from '@/modules/vocabulary/logic/savedWord';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { WordSenseList } from '@/modules/vocabulary/ui/WordSenseList';

interface PhotoWordsProps {
  title: string;
  source: WordSource;
}

/** The photo's words, each with Save, and a button that practises them all. */
export function PhotoWords({ title, source }: PhotoWordsProps): ReactElement {
  const { objects = [] } = source;
  const saveWord = useSaveWord();
  const { words = [] } = useSavedWords();
  const areAllSaved = objects.every((object) => findSavedWord(words, object));

  async function practiseWords(): Promise<void> {
    for (const object of objects) await saveWord(object, source);
    const wordIds = objects.flatMap((object) => findSavedWord(getSavedWords(), object)?.id ?? []);
    if (wordIds.length === 0) return openPaywall('words');

    if (wordIds.length < objects.length) {
      showToast({
        message: `Your word list is full, so ${wordIds.length} of ${objects.length} words are saved.`,
        action: { label: 'Premium', onPress: () => openPaywall('words') },
      });
    }
    openPractice({ wordIds });
  }

  return (
    <>
      <SectionHeader title={title} />
      <WordSenseList senses={objects} source={source} />
      <Button
        label={areAllSaved ? 'Practise these words' : 'Save all and practise'}
        variant="secondary"
        icon="albums-outline"
        onPress={practiseWords}
      />
    </>
  );
}
