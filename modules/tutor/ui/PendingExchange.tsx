import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';

import { LearnerMessage } from './LearnerMessage';
import { TypingIndicator } from './TypingIndicator';

interface PendingExchangeProps {
  text: string;
  source?: WordSource;
}

/** A learner's message that is waiting for its reply. */
export function PendingExchange({ text, source }: PendingExchangeProps): ReactElement {
  return (
    <View style={styles.exchange}>
      <LearnerMessage text={text} source={source} />
      <TypingIndicator />
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.md },
});
