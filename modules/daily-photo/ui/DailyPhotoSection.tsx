import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Gradient } from '@/components/Gradient';
import { Icon } from '@/components/Icon';
import { ErrorNotice, Notice } from '@/components/Notice';
import { PhotoWithMarkers } from '@/components/photo/PhotoWithMarkers';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { createThemedStyles } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import type { DailyPhotoDetail } from '@/lib/api/schema';
import { formatCount } from '@/lib/text/formatCount';

import { useCurrentDailyPhoto } from '../data/dailyPhoto.queries';
import { readDailyStage } from '../data/dailyProgress';

const CARD_HEIGHT = 176;
const STAGE_CAPTIONS = {
  explore: 'Keep exploring',
  find: 'Carry on with Find it',
  describe: 'One step left: describe it',
};

/** Home's section for the Photo of the Day. */
export function DailyPhotoSection(): ReactElement {
  const styles = useStyles();
  const { data: dailyPhoto, error, refetch } = useCurrentDailyPhoto();

  return (
    <View style={styles.section}>
      <SectionHeader title="Photo of the Day" />
      {dailyPhoto && <DailyPhotoCard dailyPhoto={dailyPhoto} />}
      {dailyPhoto === null && <Notice icon="image" message="No photo yet. Check back tomorrow." />}
      {dailyPhoto === undefined &&
        (error ? (
          <ErrorNotice error={error} onRetry={refetch} />
        ) : (
          <Skeleton heights={[CARD_HEIGHT]} />
        ))}
    </View>
  );
}

function describeProgress(dailyPhoto: DailyPhotoDetail): string {
  if (dailyPhoto.correction) return `Done · you scored ${dailyPhoto.correction.score}`;
  const stage = readDailyStage(dailyPhoto);
  return stage ? STAGE_CAPTIONS[stage] : `Find ${formatCount(dailyPhoto.objects.length, 'thing')}`;
}

function DailyPhotoCard({ dailyPhoto }: { dailyPhoto: DailyPhotoDetail }): ReactElement {
  const styles = useStyles();
  // Renders again when Home regains focus, to read the stored progress.
  useIsFocused();
  const caption = describeProgress(dailyPhoto);

  return (
    <Touchable
      aria-label={`Photo of the Day: ${dailyPhoto.title}. ${caption}`}
      onPress={() => router.navigate('/daily-photo')}
    >
      <PhotoWithMarkers photo={dailyPhoto.photo} style={styles.photo}>
        <View style={styles.caption}>
          <Gradient name="photoCaption" />
          <View style={styles.text}>
            <AppText variant="row" color="onHero" isSpanish>
              {dailyPhoto.title}
            </AppText>
            <AppText variant="caption" color="onHero">
              {caption}
            </AppText>
          </View>
          <View style={styles.arrow}>
            <Icon
              name={dailyPhoto.correction ? 'checkmark' : 'arrow-forward'}
              color="onHeroButton"
            />
          </View>
        </View>
      </PhotoWithMarkers>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.md, paddingTop: spacing.xs },
  photo: { minHeight: CARD_HEIGHT, justifyContent: 'flex-end' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: 2 * spacing.xl,
  },
  text: { flex: 1 },
  arrow: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.photoLabel,
  },
}));
