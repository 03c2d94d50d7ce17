import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { spacing } from '@/constants/theme';
import type { SentenceItem } from '@/lib/api/schema';
import { ExerciseScreen } from '@/modules/tutor/ui/ExerciseScreen';
import { openWordSheet } from '@/modules/vocabulary/ui/openWordSheet';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

import { isAcceptedOrder, joinTiles } from '../../logic/grading';
import { findPhotoFocus } from '../../logic/lessonWords';
import { GrammarTipCard } from '../GrammarTipCard';
import { AnswerFeedback } from './AnswerFeedback';
import { StepLabel } from './StepHeading';
import type { StepProps } from './StepProps';
import { TileBoard } from './TileBoard';

/** Longer sentences need the height for their tiles, so that a drag never has to scroll. */
const MAX_TILE_COUNT_WITH_LARGE_PHOTO = 8;
const SMALL_PHOTO_HEIGHT = 110;

export function SentenceStep(props: StepProps & { item: SentenceItem }): ReactElement {
  const { lesson, content, source, header, item, progress, updateDraft, submitAnswer, advance } =
    props;
  const { step, itemIndex, answers, tileOrder } = progress;
  const answer = joinTiles(item, tileOrder);
  const isChecked = answers.length > itemIndex;
  const isCorrect = isAcceptedOrder(item, answer);
  const outcome = isCorrect ? 'correct' : 'incorrect';
  const focus = findPhotoFocus(lesson.objects, item.sentence);

  const footer = isChecked ? (
    <AnswerFeedback
      isCorrect={isCorrect}
      itemIndex={itemIndex}
      solution={item.sentence}
      onContinue={advance}
    >
      {!isCorrect && <SpanishText text={item.sentence} source={source} variant="row" />}
      <GrammarTipCard tip={item.tip} />
    </AnswerFeedback>
  ) : (
    <Footer>
      <Button
        label="Check"
        isDisabled={tileOrder.length < item.tiles.length}
        onPress={() => submitAnswer(answer)}
      />
    </Footer>
  );

  return (
    <ExerciseScreen
      header={header}
      footer={footer}
      photoProps={{ photo: lesson.photo, focus }}
      maxPhotoHeight={
        item.tiles.length > MAX_TILE_COUNT_WITH_LARGE_PHOTO ? SMALL_PHOTO_HEIGHT : undefined
      }
      scrollKey={itemIndex}
      scrollAnchor={isChecked ? 'end' : 'start'}
    >
      <View style={styles.prompt}>
        <StepLabel step={step} counter={`${itemIndex + 1} of ${content.sentences.length}`} />
        <AppText variant="heading">{item.translation}</AppText>
      </View>
      <TileBoard
        key={itemIndex}
        tiles={item.tiles}
        order={tileOrder}
        outcome={isChecked ? outcome : null}
        onChangeOrder={(order) => updateDraft({ tileOrder: order })}
        onTapLockedTile={(form) => openWordSheet({ form, sentence: item.sentence, source })}
      />
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.xs },
});
