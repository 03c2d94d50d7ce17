import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PhotoWithMarkers } from '@/components/photo/PhotoWithMarkers';
import { ESPRESSO_PHOTO } from '@/constants/bundledPhotos';
import { spacing } from '@/constants/theme';
import { openWordSheet } from '@/modules/vocabulary/ui/openWordSheet';

import { PrivacyNote } from './PrivacyNote';
import { Viewfinder } from './Viewfinder';

const EXAMPLE_MARKERS = [
  { article: 'el', form: 'café', position: { x: 0.48, y: 0.37 } },
  { article: 'la', form: 'taza', position: { x: 0.4, y: 0.6 } },
  { article: 'la', form: 'cuchara', position: { x: 0.61, y: 0.72 } },
].map(({ article, form, position }) => ({
  position,
  label: `${article} ${form}`,
  onPress: () => openWordSheet({ form }),
}));

export function SnapIntroduction(): ReactElement {
  return (
    <>
      <PhotoWithMarkers photo={ESPRESSO_PHOTO} markers={EXAMPLE_MARKERS} style={styles.photo}>
        <Viewfinder />
      </PhotoWithMarkers>
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {"What's around you?"}
        </AppText>
        <AppText color="textMuted" isCentered>
          Your desk, your lunch, your street. A few things in good light make the best lesson.
        </AppText>
      </View>
      <PrivacyNote />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, minHeight: 180 },
  text: { gap: spacing.xs },
});
