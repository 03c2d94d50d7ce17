import { type ReactElement, useId, useMemo } from 'react';
import { Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/AppText';
import { createThemedStyles } from '@/components/themedStyles';
import { fonts } from '@/constants/theme';
import { playSelectionHaptic } from '@/lib/feedback/haptics';
import {
  extractWordForms,
  findSentenceAt,
  type Token,
  tokenize,
  toWordForm,
} from '@/lib/spanish/tokenize';

import type { WordSource } from '../logic/wordSource';
import { openWordSheet, useWordSheet } from './openWordSheet';

interface SpanishTextProps extends Omit<AppTextProps, 'children' | 'isSpanish'> {
  text: string;
  source?: WordSource;
  /** The example to show and save, when `text` is only a part of its sentence. */
  sentence?: string;
  boldWords?: readonly string[];
  /** Set to false where a meaning would reveal an answer. */
  isTappable?: boolean;
  /** Inherits the font and colour of the enclosing text. */
  isInline?: boolean;
}

/** Spanish text in which a tap on any word plays it and opens the Word sheet. */
export function SpanishText({
  text,
  source,
  sentence,
  boldWords = [],
  isTappable = true,
  isInline = false,
  ...textProps
}: SpanishTextProps): ReactElement {
  const styles = useStyles();
  const textId = useId();
  const tokens = useMemo(() => tokenize(text), [text]);
  const boldForms = extractWordForms(boldWords);
  const selectedOffset = useWordSheet(({ request }) =>
    request?.highlight?.textId === textId ? request.highlight.offset : null,
  );

  function selectWord({ text: form, offset }: Token): void {
    playSelectionHaptic();
    openWordSheet({
      form,
      sentence: sentence ?? findSentenceAt(text, offset),
      source,
      highlight: { textId, offset },
    });
  }

  const content = tokens.map((token) =>
    token.isWord ? (
      <Text
        key={token.offset}
        role={isTappable ? 'link' : undefined}
        onPress={isTappable ? () => selectWord(token) : undefined}
        style={[
          boldForms.length > 0 && boldForms.includes(toWordForm(token.text)) && styles.bold,
          token.offset === selectedOffset && styles.selected,
        ]}
      >
        {token.text}
      </Text>
    ) : (
      token.text
    ),
  );

  return isInline ? (
    <Text accessibilityLanguage="es" style={textProps.style}>
      {content}
    </Text>
  ) : (
    <AppText isSpanish {...textProps}>
      {content}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bold: { fontFamily: fonts.heavy },
  selected: { borderRadius: 6, color: colors.text, backgroundColor: colors.highlight },
}));
