import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { StateView } from '@/components/StateView';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';

import { useChatStarters } from '../../data/chat.queries';

const LESSON_STARTERS = [
  { label: 'Grammar', text: '¿Puedes explicarme la gramática de esta lección?' },
  { label: 'Examples', text: '¿Me das más ejemplos con estas palabras?' },
];

interface ChatIntroductionProps {
  isAboutLesson: boolean;
  /** Puts a starter into the composer, where the learner can edit it before sending. */
  onChoose: (text: string) => void;
}

/** The empty conversation, with first messages to choose from. */
export function ChatIntroduction({ isAboutLesson, onChoose }: ChatIntroductionProps): ReactElement {
  const { data: personalStarters = [] } = useChatStarters();
  const starters = isAboutLesson ? LESSON_STARTERS : personalStarters;

  return (
    <>
      <StateView
        icon="chatbubbles"
        title={isAboutLesson ? 'Ask about this lesson' : 'What shall we talk about?'}
        message="Speak or write in Spanish. If you get stuck, ask in your own language."
      />
      {starters.length > 0 && (
        <ListCard>
          {starters.map(({ label, text }) => (
            <Touchable key={label} onPress={() => onChoose(text)} style={styles.starter}>
              <View style={styles.text}>
                <AppText variant="eyebrow" color="primary">
                  {label}
                </AppText>
                <AppText isSpanish>{text}</AppText>
              </View>
              <Icon name="arrow-down-circle-outline" color="textMuted" />
            </Touchable>
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  starter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
