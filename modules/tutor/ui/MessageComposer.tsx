import type { PropsWithChildren, ReactElement } from 'react';

import { Footer } from '@/components/Footer';
import { IconButton } from '@/components/IconButton';

import { useDictation } from '../data/useDictation';
import { DictationField } from './DictationField';

interface MessageComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** Hides `value`, which the message list shows meanwhile, and blocks input. */
  isSending: boolean;
  starters?: readonly string[];
  placeholder?: string;
  isTab?: boolean;
}

/** A `Screen` footer for typing or dictating a message. `children` appears above the field. */
export function MessageComposer({
  value,
  onChangeText,
  onSend,
  isSending,
  starters = [],
  placeholder = 'Answer in Spanish',
  isTab,
  children,
}: PropsWithChildren<MessageComposerProps>): ReactElement {
  const dictation = useDictation(value, onChangeText);
  const canSend = value.trim() !== '' && !isSending && !dictation.isRecording;

  return (
    <Footer isTab={isTab}>
      {children}
      <DictationField
        label="Your message"
        placeholder={placeholder}
        value={isSending ? '' : value}
        onChangeText={onChangeText}
        dictation={dictation}
        starters={starters}
        isLocked={isSending}
        minLineCount={1}
        trailing={
          canSend && <IconButton icon="arrow-up" label="Send" variant="primary" onPress={onSend} />
        }
      />
    </Footer>
  );
}
