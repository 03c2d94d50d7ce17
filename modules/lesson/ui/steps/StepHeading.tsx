import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PhotoHeader } from '@/components/photo/PhotoHeader';
import { spacing } from '@/constants/theme';
import type { PhotoReference } from '@/lib/api/schema';

import { formatStepLabel } from '../../logic/steps';

const THUMBNAIL_SIZE = 56;

interface StepLabelProps {
  step: number;
  /** Such as "2 of 5". */
  counter?: string;
}

export function StepLabel({ step, counter }: StepLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="eyebrow" color="primary" style={styles.grow}>
        {formatStepLabel(step)}
      </AppText>
      {counter !== undefined && (
        <AppText variant="captionBold" color="textMuted">
          {counter}
        </AppText>
      )}
    </View>
  );
}

interface StepHeadingProps {
  step: number;
  title: string;
  photo: PhotoReference;
}

/** Replaces the photo header in a step whose content needs the height. */
export function StepHeading({ step, title, photo }: StepHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <PhotoHeader photo={photo} isThumbnail style={styles.thumbnail} />
      <View style={styles.grow}>
        <StepLabel step={step} />
        <AppText variant="row">{title}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
});
