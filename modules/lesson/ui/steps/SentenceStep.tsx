import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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
import { StepHeading, StepLabel } from './StepHeading';
import type { StepProps } from './StepProps';
import { TileBoard } from './TileBoard';

/** Past either limit the photo becomes a thumbnail, so that a drag does not have to scroll. */
const MAX_TILE_COUNT_WITH_PHOTO = 9;
const MIN_WINDOW_HEIGHT_WITH_PHOTO = 700;

export function SentenceStep(props: StepProps & { item: SentenceItem }): ReactElement {
  const { lesson, content, source, header, item } = props;
  const { progress, updateDraft, submitAnswer, advanceItem } = props;
  const { step, itemIndex, answers, tileOrder } = progress;
  const answer = joinTiles(item, tileOrder);
  const isChecked = answers.length > itemIndex;
  const isCorrect = isAcceptedOrder(item, answer);
  const outcome = isCorrect ? 'correct' : 'incorrect';
  const focus = findPhotoFocus(lesson.objects, item.sentence);
  const counter = `${itemIndex + 1} of ${content.sentences.length}`;
  const showsPhoto =
    useWindowDimensions().height >= MIN_WINDOW_HEIGHT_WITH_PHOTO &&
    item.tiles.length <= MAX_TILE_COUNT_WITH_PHOTO;

  const footer = isChecked ? (
    <AnswerFeedback
      isCorrect={isCorrect}
      itemIndex={itemIndex}
      solution={item.sentence}
      onContinue={advanceItem}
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
      photoProps={showsPhoto ? { photo: lesson.photo, focus } : undefined}
      scrollKey={itemIndex}
      scrollAnchor={isChecked ? 'end' : 'start'}
    >
      <View style={styles.prompt}>
        {showsPhoto ? (
          <StepLabel step={step} counter={counter} />
        ) : (
          <StepHeading step={step} title={`Sentence ${counter}`} photo={lesson.photo} />
        )}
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
  prompt: { gap: spacing.sm },
});
