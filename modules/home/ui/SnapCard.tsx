import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { Thumbnail } from '@/components/photo/Thumbnail';
import { createThemedStyles } from '@/components/themedStyles';
import { KITTEN_PHOTO } from '@/constants/bundledPhotos';
import { radii, shadows, spacing } from '@/constants/theme';
import { formatCount } from '@/lib/text/formatCount';
import { useMe } from '@/modules/auth/data/learner';
import { useOpenSnap } from '@/modules/snap/ui/useOpenSnap';

import { useIsNarrowScreen } from './useIsNarrowScreen';

const PHOTO_SIZE = 84;
const NARROW_PHOTO_SIZE = 68;

function describeQuota(remainingLessonCount: number | null): string {
  if (remainingLessonCount === null) return 'Unlimited lessons';
  if (remainingLessonCount === 0) return 'Free lesson used';
  return `${formatCount(remainingLessonCount, 'free lesson')} left`;
}

export function SnapCard(): ReactElement {
  const styles = useStyles();
  const { remainingLessonCount } = useMe().quota;
  const openSnap = useOpenSnap();
  const isNarrow = useIsNarrowScreen();

  return (
    <HeroCard>
      <View style={styles.row}>
        <View style={styles.text}>
          <Badge tone="hero" label={describeQuota(remainingLessonCount)} />
          <AppText
            role="heading"
            variant={isNarrow ? 'heading' : 'title'}
            color="onHero"
            maxFontSizeMultiplier={1.4}
          >
            Snap & Learn
          </AppText>
          <AppText variant={isNarrow ? 'caption' : 'body'} color="onHeroMuted">
            {remainingLessonCount === 0
              ? 'Your next free lesson opens at midnight.'
              : "Anything around you can be today's lesson."}
          </AppText>
        </View>
        <View aria-hidden style={styles.print}>
          <Thumbnail photo={KITTEN_PHOTO} size={isNarrow ? NARROW_PHOTO_SIZE : PHOTO_SIZE} />
          <View style={styles.label}>
            <AppText variant="captionBold" color="onPhotoLabel" allowFontScaling={false}>
              el gato
            </AppText>
          </View>
        </View>
      </View>
      <Button label="Take a photo" icon="camera" variant="hero" onPress={openSnap} />
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  print: {
    padding: 3,
    borderRadius: radii.tile + 3,
    backgroundColor: colors.photoLabel,
    boxShadow: shadows.raised,
    transform: [{ rotate: '7deg' }],
  },
  label: {
    position: 'absolute',
    left: -spacing.xs,
    bottom: -spacing.md,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.photoLabel,
    boxShadow: shadows.raised,
  },
}));
