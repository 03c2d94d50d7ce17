import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { formatHeadword, type WordSense } from '@/modules/vocabulary/logic/savedWord';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

/** One line of feedback: "el puente means “bridge”". */
export function WordMeaning({ word }: { word: WordSense }): ReactElement {
  return (
    <AppText>
      <AppText variant="row">
        <SpanishText text={formatHeadword(word)} source={{ objects: [word] }} isInline />
      </AppText>
      {` means “${word.translation}”`}
    </AppText>
  );
}
