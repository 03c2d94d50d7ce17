import type { ReactElement } from 'react';

import { ErrorNotice, Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { sizes } from '@/constants/theme';
import { toWordForm } from '@/lib/spanish/tokenize';
import { useProfile } from '@/modules/auth/data/learner';

import { useDictionary } from '../data/dictionary.queries';
import { MAX_FORM_LENGTH } from '../logic/lookupQuery';
import { resolveSenses, type TappedWord } from '../logic/wordSource';
import { WordHeading } from './WordHeading';
import { WordSenses } from './WordSenses';

/** Looks a word up, and shows its senses or why there are none. */
export function WordLookup({ word }: { word: TappedWord }): ReactElement {
  const { nativeLanguage } = useProfile();
  const form = toWordForm(word.form);
  const isSourceWord = resolveSenses(word, undefined) !== undefined;
  const { sensesByForm, error, refetch } = useDictionary(isSourceWord ? [] : [form]);
  const dictionarySenses = form.length > MAX_FORM_LENGTH ? [] : sensesByForm.get(form);
  const senses = resolveSenses(
    word,
    dictionarySenses?.map((sense) => ({ ...sense, translationLanguage: nativeLanguage })),
  );

  if (senses?.length) return <WordSenses senses={senses} source={word.source} />;

  function renderStatus(): ReactElement {
    if (senses) {
      return <Notice message="We have no meaning for this. It may be a name or a typo." />;
    }
    if (error) return <ErrorNotice error={error} onRetry={refetch} />;
    return <Skeleton heights={[28, sizes.button]} />;
  }

  return (
    <>
      <WordHeading word={word.form} />
      {renderStatus()}
    </>
  );
}
