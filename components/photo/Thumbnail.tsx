import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';

import { Icon } from '../Icon';
import { createThemedStyles } from '../themedStyles';
import { type DisplayPhoto, PhotoImage } from './PhotoImage';
import { getPhotoRectangle, type Point } from './photoLayout';

interface ThumbnailProps {
  photo: DisplayPhoto;
  size: number;
  /** The 0-1 photo position that the crop keeps in view. */
  focus?: Point | null;
}

export function Thumbnail({ photo, size, focus }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const frame = { width: size, height: size };
  const { x, y, width, height } = getPhotoRectangle(photo, frame, focus ? [focus] : []);
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      <Icon name="image-outline" size={size / 2.5} color="textMuted" />
      <PhotoImage
        photo={photo}
        isThumbnail
        style={[StyleSheet.absoluteFill, { left: x, top: y, width, height }]}
      />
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
