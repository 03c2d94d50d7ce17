import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { StateView } from '@/components/StateView';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';

import { useChatStarters } from '../../data/chat.queries';

/** Below this the illustration would push the starters out of view. */
const MIN_WINDOW_HEIGHT_WITH_ILLUSTRATION = 780;
const INSTRUCTION = 'Speak or write in Spanish. If you get stuck, ask in your own language.';
const LESSON_STARTERS = [
  { label: 'Grammar', text: '¿Puedes explicarme la gramática de esta lección?' },
  { label: 'Examples', text: '¿Me das más ejemplos con estas palabras?' },
];

interface ChatIntroductionProps {
  isAboutLesson: boolean;
  /** False while the composer holds text, which a starter would replace, or is absent. */
  showsStarters: boolean;
  /** Puts a starter into the composer, where the learner can edit it before sending. */
  onChoose: (text: string) => void;
}

/** The empty conversation, with first messages to choose from. */
export function ChatIntroduction({
  isAboutLesson,
  showsStarters,
  onChoose,
}: ChatIntroductionProps): ReactElement {
  const { data: personalStarters = [] } = useChatStarters();
  const starters = isAboutLesson ? LESSON_STARTERS : personalStarters;
  const title = isAboutLesson ? 'Ask about this lesson' : 'What shall we talk about?';
  const showsIllustration = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_WITH_ILLUSTRATION;

  return (
    <>
      {showsIllustration ? (
        <StateView icon="chatbubbles" title={title} message={INSTRUCTION} />
      ) : (
        <View style={styles.introduction}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textMuted">{INSTRUCTION}</AppText>
        </View>
      )}
      {showsStarters && starters.length > 0 && (
        <ListCard>
          {starters.map(({ label, text }) => (
            <Touchable key={label} onPress={() => onChoose(text)} style={styles.starter}>
              <View style={styles.text}>
                <AppText variant="eyebrow" color="primary">
                  {label}
                </AppText>
                <AppText isSpanish>{text}</AppText>
              </View>
              <Icon name="add-circle-outline" color="primary" />
            </Touchable>
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingTop: spacing.sm },
  starter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
