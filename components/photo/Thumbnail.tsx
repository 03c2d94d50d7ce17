import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';

import { Icon } from '../Icon';
import { createThemedStyles } from '../themedStyles';
import { type DisplayPhoto, PhotoImage } from './PhotoImage';

interface ThumbnailProps {
  photo: DisplayPhoto;
  size: number;
}

export function Thumbnail({ photo, size }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon name="image-outline" size={size / 2.5} color="textMuted" />
      <PhotoImage photo={photo} isThumbnail style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
