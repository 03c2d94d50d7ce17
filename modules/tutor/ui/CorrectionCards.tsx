import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ScoreRing } from '@/components/ScoreRing';
import { fonts, spacing } from '@/constants/theme';
import type { CorrectionResult } from '@/lib/api/schema';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

import { getScoreTitle } from '../logic/scoreTitle';
import { BetterVersionCard } from './BetterVersionCard';
import { ChangedText } from './ChangedText';

const RING_SIZE = 64;

interface CorrectionCardsProps {
  correction: CorrectionResult;
  eyebrow: string;
  source?: WordSource;
}

/** A description's score, highlighted changes, explanations and improved version. */
export function CorrectionCards({
  correction,
  eyebrow,
  source,
}: CorrectionCardsProps): ReactElement {
  const { original, corrected, improved, notes, score, feedback } = correction;
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.scoreRow}>
          <ScoreRing fraction={score / 100} label={String(score)} size={RING_SIZE} />
          <View style={styles.title}>
            <AppText variant="eyebrow" color="primary">
              {eyebrow}
            </AppText>
            <AppText role="heading" variant="heading">
              {getScoreTitle(score)}
            </AppText>
          </View>
        </View>
        <ChangedText original={original} text={corrected} source={source} appearance="correction" />
        {notes.map((note, index) => (
          <Fragment key={index}>
            <Divider />
            <AppText color="textMuted">
              <AppText style={styles.noteSubject}>
                <SpanishText
                  isInline
                  text={note.replacement || original.slice(note.offset, note.offset + note.length)}
                  source={source}
                  sentence=""
                />
              </AppText>
              {'  '}
              {note.message}
            </AppText>
          </Fragment>
        ))}
        <Divider />
        <AppText variant="caption" color="textMuted">
          {feedback}
        </AppText>
      </Card>
      <BetterVersionCard original={corrected} text={improved} source={source} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  scoreRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  noteSubject: { fontFamily: fonts.heavy },
});
