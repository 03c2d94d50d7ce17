import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Thumbnail } from '@/components/photo/Thumbnail';
import { ProgressBar } from '@/components/ProgressBar';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import type { LessonSummary } from '@/lib/api/schema';

import { useLesson } from '../data/lesson.queries';
import { useOpenStep } from '../data/useOpenStep';
import { formatStepLabel, STEP_COUNT } from '../logic/steps';
import { openLesson } from './openLesson';

const THUMBNAIL_SIZE = 72;

/** Resumes an unfinished lesson. It also loads the lesson, so that it opens offline. */
export function ContinueLessonCard({ lesson }: { lesson: LessonSummary }): ReactElement {
  const styles = useStyles();
  const { data: detail } = useLesson(lesson.id);
  const step = Math.max(useOpenStep(lesson.id, detail?.stepResults ?? []), lesson.currentStep);
  const isGenerating = (detail ?? lesson).status === 'generating';
  const caption = isGenerating ? 'Building your lesson…' : formatStepLabel(step);

  return (
    <Touchable
      aria-label={`Continue lesson: ${lesson.title}. ${caption}`}
      onPress={() => openLesson(lesson.id)}
    >
      <Card aria-hidden style={styles.card}>
        <Thumbnail photo={lesson.photo} size={THUMBNAIL_SIZE} />
        <View style={styles.text}>
          <AppText variant="eyebrow" color="primary">
            Continue
          </AppText>
          <AppText variant="row" numberOfLines={1}>
            {lesson.title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.caption}>
            {caption}
          </AppText>
          <ProgressBar
            label={caption}
            segmentCount={STEP_COUNT}
            progress={(step - 1) / STEP_COUNT}
          />
        </View>
        <View style={styles.playIcon}>
          <Icon name="play" size={20} color="primary" />
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  caption: { marginBottom: spacing.xs + 2 },
  playIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
