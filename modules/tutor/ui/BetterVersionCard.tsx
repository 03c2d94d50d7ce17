import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { spacing } from '@/constants/theme';
import type { CorrectionNote } from '@/lib/api/schema';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { SpeakButton } from '@/modules/vocabulary/ui/SpeakButton';

import { ChangedText } from './ChangedText';

interface BetterVersionCardProps {
  /** The words of `text` that `original` lacks are bold. */
  original: string;
  text: string;
  notes?: readonly CorrectionNote[];
  source?: WordSource;
}

export function BetterVersionCard({
  original,
  text,
  notes = [],
  source,
}: BetterVersionCardProps): ReactElement {
  return (
    <Card tone="info" style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="eyebrow" color="info" style={styles.title}>
          Better way to say it
        </AppText>
        <SpeakButton text={text} variant="plain" size="small" />
      </View>
      <ChangedText original={original} text={text} source={source} appearance="suggestion" />
      {notes.map((note, index) => (
        <AppText key={index} variant="caption" color="textMuted" style={styles.note}>
          {note.message}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: spacing.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1 },
  note: { marginTop: spacing.xs },
});
