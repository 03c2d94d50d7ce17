import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { Sheet } from '@/components/Sheet';

import { useSavedWords } from '../data/useSavedWords';
import { useSpeech } from '../data/useSpeech';
import { useVoices } from '../data/useVoices';
import { formatHeadword } from '../logic/savedWord';
import { closeWordSheet, useWordSheet, type WordSheetRequest } from './openWordSheet';
import { WordLookup } from './WordLookup';
import { WordSenses } from './WordSenses';

/** Shows the sheet that `openWordSheet` asks for. Mount it once, above the learner's screens. */
export function WordSheetHost(): ReactElement | null {
  const request = useWordSheet((state) => state.request);
  // Loaded at start, so that the first tap has the voice and the word count, offline too.
  useVoices();
  useSavedWords();
  useEffect(() => closeWordSheet, []);

  return request && <WordSheet request={request} />;
}

function WordSheet({ request }: { request: WordSheetRequest }): ReactElement {
  const { speak } = useSpeech();
  const text = 'sense' in request ? formatHeadword(request.sense) : request.form;

  useEffect(() => {
    Keyboard.dismiss();
    void speak(text);
  }, [request, speak, text]);

  return (
    <Sheet label={`Word: ${text}`} onClose={closeWordSheet}>
      {'sense' in request ? (
        <WordSenses key={text} senses={[request.sense]} source={request.source} />
      ) : (
        <WordLookup key={text} word={request} />
      )}
    </Sheet>
  );
}
