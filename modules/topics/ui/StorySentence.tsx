import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { durations, radii, sizes, spacing } from '@/constants/theme';
import type { TopicSentence } from '@/lib/api/schema';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

const NUMBER_SIZE = 28;

interface StorySentenceProps extends Pick<ViewProps, 'onLayout'> {
  sentence: TopicSentence;
  /** Starts at 1. */
  number: number;
  source: WordSource;
  isActive: boolean;
  showsTranslation: boolean;
  onPlay: () => void;
}

export function StorySentence({
  sentence,
  number,
  source,
  isActive,
  showsTranslation,
  onPlay,
  onLayout,
}: StorySentenceProps): ReactElement {
  const styles = useStyles();
  const highlightStyle = useAnimatedStyle(
    () => ({ opacity: withTiming(isActive ? 1 : 0, { duration: durations.normal }) }),
    [isActive],
  );

  return (
    <View onLayout={onLayout} style={styles.row}>
      <Animated.View style={[styles.highlight, highlightStyle]} />
      <Touchable
        aria-label={isActive ? `Sentence ${number}, current` : `Play sentence ${number}`}
        onPress={onPlay}
        style={styles.target}
      >
        <View style={[styles.number, isActive && styles.activeNumber]}>
          {isActive ? (
            <Icon name="volume-medium" size={17} color="onPrimary" />
          ) : (
            <AppText variant="captionBold" color="textMuted" allowFontScaling={false}>
              {number}
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={styles.text}>
        <SpanishText text={sentence.text} source={source} variant="reading" />
        {showsTranslation && (
          <Animated.View entering={FadeIn.duration(durations.normal)}>
            <AppText color="textMuted">{sentence.translation}</AppText>
          </Animated.View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
  },
  highlight: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.primaryTint,
  },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  activeNumber: { backgroundColor: colors.primary },
  text: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm },
}));
