import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/SectionHeader';
import { SaveAndPracticeButton } from '@/modules/practice/ui/SaveAndPracticeButton';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { WordSenseList } from '@/modules/vocabulary/ui/WordSenseList';

interface PhotoWordsProps {
  title: string;
  source: WordSource;
}

/** The photo's words, each with Save, and a button that practises them all. */
export function PhotoWords({ title, source }: PhotoWordsProps): ReactElement {
  const { objects = [] } = source;
  return (
    <>
      <SectionHeader title={title} />
      <WordSenseList senses={objects} source={source} />
      <SaveAndPracticeButton words={objects} source={source} />
    </>
  );
}
