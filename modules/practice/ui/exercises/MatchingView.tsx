import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { FeedbackPanel } from '@/components/FeedbackPanel';
import { spacing } from '@/constants/theme';
import { playOutcomeHaptic, playSelectionHaptic } from '@/lib/feedback/haptics';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';
import { openWordSheet } from '@/modules/vocabulary/ui/openWordSheet';

import type { MatchingExercise, WordOption } from '../../logic/exercise';
import { isBoardComplete, type MatchingBoard, matchTiles } from '../../logic/matchingBoard';
import { listMissedWords } from '../../logic/session';
import { computeProgress } from '../../logic/sessionProgress';
import { ExerciseScreen, type ExerciseViewProps } from './ExerciseScreen';
import { MatchingTile, type TileState } from './MatchingTile';
import { Prompt } from './Prompt';
import { WordMeaning } from './WordMeaning';

const MISMATCH_DISPLAY_MS = 700;
/** Leaves room for the heading and the feedback panel. */
const ROW_HEIGHT_FRACTION = 0.105;

type Side = 'spanish' | 'meaning';
/** Holds both sides only while a mismatch is shown. */
type Selection = Partial<Record<Side, WordOption>>;

export function MatchingView({
  exercise,
  controller,
}: ExerciseViewProps<MatchingExercise>): ReactElement {
  const [board, setBoard] = useState<MatchingBoard>({
    meaningTiles: exercise.meaningTiles,
    matchedWordIds: [],
  });
  const [selection, setSelection] = useState<Selection>({});
  const isMismatch = selection.spanish !== undefined && selection.meaning !== undefined;
  const rowHeight = useWindowDimensions().height * ROW_HEIGHT_FRACTION;
  const isComplete = isBoardComplete(board);

  useEffect(() => {
    if (!isMismatch) return;
    const timer = setTimeout(() => setSelection({}), MISMATCH_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [isMismatch]);

  function selectTile(side: Side, tile: WordOption): void {
    const keptSelection = isMismatch ? {} : selection;
    const nextSelection = {
      ...keptSelection,
      [side]: keptSelection[side] === tile ? undefined : tile,
    };
    const { spanish, meaning } = nextSelection;
    if (side === 'spanish' && spanish) controller.autoplay.playWord(spanish);
    if (!spanish || !meaning) {
      playSelectionHaptic();
      setSelection(nextSelection);
      return;
    }
    const matchedBoard = matchTiles(board, spanish, meaning);
    controller.answerWord(spanish.id, matchedBoard !== null);
    playOutcomeHaptic(matchedBoard ? 'correct' : 'incorrect');
    AccessibilityInfo.announceForAccessibility(matchedBoard ? 'Matched' : 'Not a pair');
    setBoard(matchedBoard ?? board);
    setSelection(matchedBoard ? {} : nextSelection);
  }

  function getTileState(side: Side, tile: WordOption): TileState {
    if (board.matchedWordIds.includes(tile.id)) return 'matched';
    if (selection[side] !== tile) return 'idle';
    return isMismatch ? 'mismatched' : 'selected';
  }

  function renderTile(side: Side, tile: WordOption): ReactElement {
    const state = getTileState(side, tile);
    return (
      <MatchingTile
        label={side === 'spanish' ? formatHeadword(tile) : tile.translation}
        state={state}
        isSpanish={side === 'spanish'}
        isDisabled={state === 'matched' && !isComplete}
        onPress={() =>
          isComplete
            ? openWordSheet({ sense: tile, source: { photo: tile.photo } })
            : selectTile(side, tile)
        }
      />
    );
  }

  const { session } = controller;
  const { exerciseNumber, roundExerciseCount } = computeProgress(session);
  const boardLabel =
    roundExerciseCount > 1 ? ` · Board ${exerciseNumber} of ${roundExerciseCount}` : '';
  const missedWords = listMissedWords(
    exercise.words,
    session.answers.filter((answer) => answer.exerciseIndex === session.exerciseIndex),
  );
  const footer = isComplete && (
    <FeedbackPanel
      outcome="correct"
      title="All matched"
      actions={<Button label="Continue" onPress={controller.advanceExercise} />}
    >
      {missedWords.map((word) => (
        <WordMeaning key={word.id} word={word} />
      ))}
    </FeedbackPanel>
  );

  return (
    <ExerciseScreen controller={controller} footer={footer}>
      <Prompt instruction={`Matching${boardLabel}`} text="Tap the pairs" />
      <View style={styles.board}>
        {exercise.spanishTiles.map((spanishTile, index) => {
          const meaningTile = board.meaningTiles[index];
          return (
            <View key={spanishTile.id} style={[styles.row, { minHeight: rowHeight }]}>
              {renderTile('spanish', spanishTile)}
              {meaningTile && renderTile('meaning', meaningTile)}
            </View>
          );
        })}
      </View>
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  board: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
});
