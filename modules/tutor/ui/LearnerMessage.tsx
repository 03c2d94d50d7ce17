import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { spacing } from '@/constants/theme';
import type { CorrectionNote } from '@/lib/api/schema';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

import { hasWordChanges } from '../logic/textChanges';
import { BetterVersionCard } from './BetterVersionCard';
import { useBubbleStyles } from './bubbleStyles';

interface LearnerMessageProps {
  text: string;
  /** Null while the reply is pending, or if the tutor offered none. */
  betterVersion?: string | null;
  notes?: readonly CorrectionNote[];
  source?: WordSource;
}

export function LearnerMessage({
  text,
  betterVersion,
  notes,
  source,
}: LearnerMessageProps): ReactElement {
  const isImproved = !!betterVersion && hasWordChanges(text, betterVersion);
  return (
    <View style={styles.message}>
      <View style={useBubbleStyles().learner}>
        {/* A word saved from here must not keep an uncorrected sentence as its example. */}
        <SpanishText text={text} source={source} sentence="" variant="reading" color="onPrimary" />
      </View>
      {isImproved && (
        <View style={styles.betterVersion}>
          <BetterVersionCard original={text} text={betterVersion} notes={notes} source={source} />
        </View>
      )}
      {!!betterVersion && !isImproved && <Badge label="Well said" icon="checkmark-circle" />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end', gap: spacing.sm },
  betterVersion: { width: '88%' },
});
