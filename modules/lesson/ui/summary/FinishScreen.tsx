import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Gradient } from '@/components/Gradient';
import { PhotoWithMarkers } from '@/components/photo/PhotoWithMarkers';
import { Screen } from '@/components/Screen';
import { durations, spacing } from '@/constants/theme';
import type { PhotoReference } from '@/lib/api/schema';
import { playOutcomeHaptic } from '@/lib/feedback/haptics';
import { StreakCard } from '@/modules/streak/ui/StreakCard';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

import { returnHome } from '../lessonNavigation';
import { PhotoWords } from './PhotoWords';

interface FinishScreenProps {
  heading: string;
  photo: PhotoReference;
  /** In Spanish. */
  photoTitle: string;
  source: WordSource;
}

/** The end of a lesson or a Photo of the Day. `children` is its score card. */
export function FinishScreen({
  heading,
  photo,
  photoTitle,
  source,
  children,
}: PropsWithChildren<FinishScreenProps>): ReactElement {
  useEffect(() => {
    playOutcomeHaptic('correct');
    AccessibilityInfo.announceForAccessibility(heading);
  }, [heading]);

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <Footer>
          <Button label="Done" onPress={returnHome} />
        </Footer>
      }
    >
      <PhotoWithMarkers photo={photo} style={styles.photo}>
        <View style={styles.caption}>
          <Gradient name="photoCaption" />
          <AppText role="heading" variant="title" color="onHero" maxFontSizeMultiplier={1.3}>
            {heading}
          </AppText>
          <SpanishText
            text={photoTitle}
            source={source}
            variant="label"
            color="onHero"
            maxFontSizeMultiplier={1.3}
          />
        </View>
      </PhotoWithMarkers>
      <Animated.View entering={FadeInDown.duration(durations.slow)}>{children}</Animated.View>
      <Animated.View entering={FadeInDown.duration(durations.slow).delay(durations.fast)}>
        <StreakCard />
      </Animated.View>
      <PhotoWords title="New words" source={source} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  photo: { minHeight: 190, justifyContent: 'flex-end' },
  caption: { padding: spacing.lg, paddingTop: 4 * spacing.xl },
});
