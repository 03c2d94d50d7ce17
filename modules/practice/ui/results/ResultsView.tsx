import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ScoreRing } from '@/components/ScoreRing';
import { Screen } from '@/components/Screen';
import { spacing } from '@/constants/theme';
import { playOutcomeHaptic } from '@/lib/feedback/haptics';
import { goBack } from '@/lib/navigation/goBack';
import { StreakCard } from '@/modules/streak/ui/StreakCard';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

import type { SessionController } from '../../data/usePracticeSession';
import { getPraise, summarizeResults } from '../../logic/practiceText';
import { computeScore, listWordResults, type WordOutcome } from '../../logic/sessionResults';
import { ResultRow } from './ResultRow';

const OUTCOME_ORDER: readonly WordOutcome[] = ['missed', 'correct', 'unanswered'];

interface ResultsViewProps {
  controller: SessionController;
  /** The words that are still due in the session's scope. */
  dueCount: number;
  onKeepGoing: () => void;
}

export function ResultsView({ controller, dueCount, onKeepGoing }: ResultsViewProps): ReactElement {
  const { session, undoLastAnswer } = controller;
  const { correct, total } = computeScore(session);
  const results = listWordResults(session);
  const sortedResults = OUTCOME_ORDER.flatMap((outcome) =>
    results.filter((result) => result.outcome === outcome),
  );

  useEffect(() => {
    playOutcomeHaptic('correct');
    AccessibilityInfo.announceForAccessibility(`Finished. ${correct} of ${total} correct.`);
  }, [correct, total]);

  const footer = (
    <Footer style={styles.footer}>
      {session.mode === 'flashcards' && (
        <IconButton icon="arrow-undo" label="Undo last answer" onPress={undoLastAnswer} />
      )}
      <Button
        label="Done"
        variant={dueCount > 0 ? 'secondary' : 'primary'}
        onPress={goBack}
        style={styles.button}
      />
      {dueCount > 0 && <Button label="Keep going" onPress={onKeepGoing} style={styles.button} />}
    </Footer>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.summary}>
        <ScoreRing fraction={correct / total} label={`${correct}/${total}`} />
        <View style={styles.summaryText}>
          <SpanishText
            role="heading"
            text={getPraise({ correct, total })}
            variant="title"
            isCentered
          />
          <View accessible style={styles.sentences}>
            {summarizeResults(results, dueCount).map((sentence) => (
              <AppText key={sentence} color="textMuted" isCentered>
                {sentence}
              </AppText>
            ))}
          </View>
        </View>
      </View>
      <StreakCard />
      <ListCard>
        {sortedResults.map((result, index) => (
          <ResultRow key={result.word.id} result={result} index={index} />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xl },
  summaryText: { alignSelf: 'stretch' },
  sentences: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  button: { flexGrow: 1 },
});
