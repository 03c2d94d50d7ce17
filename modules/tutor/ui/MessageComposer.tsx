import type { ReactElement } from 'react';

import { Footer } from '@/components/Footer';
import { IconButton } from '@/components/IconButton';
import { ErrorNotice } from '@/components/Notice';
import { hasStatus } from '@/lib/api/errors';

import { useDictation } from '../data/useDictation';
import type { DraftSubmission } from '../data/useDraftSubmission';
import { DictationField } from './DictationField';

interface MessageComposerProps {
  submission: DraftSubmission;
  placeholder: string;
  starters?: readonly string[];
  isTab?: boolean;
}

/** A `Screen` footer for typing or dictating a message. The caller shows a message in flight. */
export function MessageComposer({
  submission: { text, setText, submitDraft, isSending, error },
  placeholder,
  starters = [],
  isTab,
}: MessageComposerProps): ReactElement {
  const dictation = useDictation(text, setText);
  const canSend = text.trim() !== '' && !isSending && !dictation.isRecording;

  return (
    <Footer isTab={isTab}>
      {/* The Paywall explains a 402. */}
      {error && !hasStatus(error, 402) && <ErrorNotice error={error} onRetry={submitDraft} />}
      <DictationField
        label="Your message"
        placeholder={placeholder}
        value={isSending ? '' : text}
        onChangeText={setText}
        dictation={dictation}
        starters={starters}
        isLocked={isSending}
        minLineCount={1}
        trailing={
          canSend && (
            <IconButton icon="arrow-up" label="Send" variant="primary" onPress={submitDraft} />
          )
        }
      />
    </Footer>
  );
}
