import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { spacing } from '@/constants/theme';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';
import { SpeakButton } from '@/modules/vocabulary/ui/SpeakButton';

import type { ReviewedAnswer } from '../../logic/reviewedAnswers';

interface AnswerReviewProps {
  answers: readonly ReviewedAnswer[];
  source: WordSource;
}

export function AnswerReview({ answers, source }: AnswerReviewProps): ReactElement {
  return (
    <ListCard>
      {answers.map(({ solution, keyWords, translation, answer, isCorrect }, index) => (
        <View key={index} style={styles.row}>
          <View
            accessible
            role="img"
            aria-label={isCorrect ? 'Correct' : 'Incorrect'}
            style={styles.icon}
          >
            <Icon
              name={isCorrect ? 'checkmark-circle' : 'close-circle'}
              color={isCorrect ? 'primary' : 'danger'}
            />
          </View>
          <View style={styles.text}>
            <SpanishText text={solution} source={source} boldWords={[keyWords]} variant="reading" />
            {translation !== null && (
              <AppText variant="caption" color="textMuted">
                {translation}
              </AppText>
            )}
            {!isCorrect && (
              <AppText variant="captionBold" color="danger">
                You answered: {answer}
              </AppText>
            )}
          </View>
          <SpeakButton text={solution} variant="plain" size="small" />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginRight: -spacing.md,
    paddingVertical: spacing.xs,
  },
  icon: { paddingTop: spacing.md - 2 },
  text: { flex: 1, gap: 2, paddingVertical: spacing.sm },
});
