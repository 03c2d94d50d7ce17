import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Gradient } from '@/components/Gradient';
import { PhotoWithMarkers } from '@/components/photo/PhotoWithMarkers';
import { Screen } from '@/components/Screen';
import { durations, spacing } from '@/constants/theme';
import type { LessonDetail } from '@/lib/api/schema';
import { playOutcomeHaptic } from '@/lib/feedback/haptics';
import { formatCount } from '@/lib/text/formatCount';
import { StreakCard } from '@/modules/streak/ui/StreakCard';

import { returnHome } from '../lessonNavigation';
import { LessonWords } from './LessonWords';
import { ScoreCard } from './ScoreCard';

export function LessonFinish({ lesson }: { lesson: LessonDetail }): ReactElement {
  useEffect(() => {
    playOutcomeHaptic('correct');
    AccessibilityInfo.announceForAccessibility('Lesson complete');
  }, []);

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <Footer>
          <Button label="Done" onPress={returnHome} />
        </Footer>
      }
    >
      <PhotoWithMarkers photo={lesson.photo} style={styles.photo}>
        <View style={styles.caption}>
          <Gradient name="photoCaption" />
          <AppText role="heading" variant="title" color="onHero" maxFontSizeMultiplier={1.3}>
            Lesson complete
          </AppText>
          <AppText
            variant="label"
            color="onHero"
            isSpanish
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {lesson.title}
          </AppText>
        </View>
      </PhotoWithMarkers>
      <Animated.View entering={FadeInDown.duration(durations.slow)}>
        <ScoreCard
          lesson={lesson}
          caption={`${formatCount(lesson.objects.length, 'word')} · Level ${lesson.level}`}
        />
      </Animated.View>
      <Animated.View entering={FadeInDown.duration(durations.slow).delay(durations.fast)}>
        <StreakCard />
      </Animated.View>
      <LessonWords lesson={lesson} title="New words" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  photo: { height: 190, justifyContent: 'flex-end' },
  caption: { padding: spacing.lg, paddingTop: 5 * spacing.xl },
});
