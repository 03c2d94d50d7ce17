import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Footer } from '@/components/Footer';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { durations, spacing } from '@/constants/theme';
import type { Level } from '@/lib/api/schema';

import {
  getNextQuestion,
  PLACEMENT_QUESTION_COUNT,
  type PlacementAnswer,
} from '../logic/placement';
import { OptionList } from './pickers/OptionList';
import { PlacementResult } from './PlacementResult';

const GAP = '_______';

/** A whole screen: five questions, then the suggested level. */
export function PlacementQuiz({ onAccept }: { onAccept: (level: Level) => void }): ReactElement {
  const [answers, setAnswers] = useState<PlacementAnswer[]>([]);
  const [choice, setChoice] = useState<string | null>(null);
  const question = getNextQuestion(answers);
  if (!question) return <PlacementResult answers={answers} onAccept={onAccept} />;

  const { level, before, after, options, answer } = question;
  const position = `Question ${answers.length + 1} of ${PLACEMENT_QUESTION_COUNT}`;

  function recordAnswer(isCorrect: boolean): void {
    setAnswers([...answers, { level, isCorrect }]);
    setChoice(null);
  }

  return (
    <Screen
      key={position}
      hidesOfflineBanner
      header={
        <ScreenHeader leading="close">
          <ProgressBar
            progress={(answers.length + 1) / PLACEMENT_QUESTION_COUNT}
            label={position}
          />
        </ScreenHeader>
      }
      footer={
        <Footer style={styles.actions}>
          <Button
            label="I don't know"
            variant="secondary"
            onPress={() => recordAnswer(false)}
            style={styles.action}
          />
          <Button
            label="Next"
            isDisabled={!choice}
            onPress={() => recordAnswer(choice === answer)}
            style={styles.action}
          />
        </Footer>
      }
    >
      <Animated.View entering={FadeIn.duration(durations.slow)} style={styles.question}>
        <View>
          <AppText variant="eyebrow" color="primary">
            {position}
          </AppText>
          <AppText role="heading" variant="heading">
            Which fits the gap?
          </AppText>
        </View>
        <Card>
          <AppText variant="exercise" isSpanish>
            {before}
            <AppText variant="exercise" color="primary" style={choice !== null && styles.choice}>
              {choice ?? GAP}
            </AppText>
            {after}
          </AppText>
        </Card>
        <OptionList
          label="Answers"
          options={options.map((value) => ({
            value,
            label: value,
            isSpanish: true,
            isSelected: value === choice,
          }))}
          onPress={setChoice}
        />
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  action: { flex: 1 },
  question: { gap: spacing.md },
  choice: { textDecorationLine: 'underline' },
});
