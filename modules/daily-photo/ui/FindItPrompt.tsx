import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { createThemedStyles } from '@/components/themedStyles';
import { radii, sizes, spacing } from '@/constants/theme';
import type { DailyObject } from '@/lib/api/schema';
import { formatCount } from '@/lib/text/formatCount';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';
import { SpeakButton } from '@/modules/vocabulary/ui/SpeakButton';

import { type FindItRound, isRoundSettled, MAX_TRY_COUNT } from '../logic/findIt';

interface FindItPromptProps {
  round: FindItRound;
  target: DailyObject;
  source: WordSource;
  onNext: () => void;
}

/** The word to find. Its height is the same in every state, so the photo above never moves. */
export function FindItPrompt({ round, target, source, onNext }: FindItPromptProps): ReactElement {
  const styles = useStyles();
  const headword = formatHeadword(target);
  const remainingTryCount = MAX_TRY_COUNT - round.missCount;

  return (
    <Footer style={round.isFound && styles.foundFooter}>
      <View style={styles.row}>
        <SpeakButton text={headword} />
        <SpanishText
          testID="find-it-word"
          text={headword}
          source={source}
          isTappable={isRoundSettled(round)}
          variant="exercise"
          numberOfLines={2}
          adjustsFontSizeToFit
          style={styles.word}
        />
        {isRoundSettled(round) ? (
          <Button label="Next" onPress={onNext} style={styles.next} />
        ) : (
          <View style={styles.tries}>
            <View style={styles.dots}>
              {Array.from({ length: MAX_TRY_COUNT }, (_, index) => (
                <View
                  key={index}
                  style={[styles.dot, index < remainingTryCount && styles.remainingDot]}
                />
              ))}
            </View>
            <AppText variant="caption" color="textMuted">
              {formatCount(remainingTryCount, 'try', 'tries')}
            </AppText>
          </View>
        )}
      </View>
    </Footer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  foundFooter: { backgroundColor: colors.primaryTint },
  row: {
    minHeight: sizes.button + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  word: { flex: 1 },
  next: { minWidth: 80 },
  tries: { alignItems: 'center', gap: spacing.xs },
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.border },
  remainingDot: { backgroundColor: colors.accent },
}));
