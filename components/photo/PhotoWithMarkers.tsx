import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii } from '@/constants/theme';

import { Icon } from '../Icon';
import { createThemedStyles } from '../themedStyles';
import { useLayoutSize } from '../useLayoutSize';
import { type DisplayPhoto, PhotoImage } from './PhotoImage';
import { getPhotoRectangle, type Point } from './photoLayout';
import { type PhotoMarker, PhotoMarkers } from './PhotoMarkers';

const BLUR_RADIUS = 24;

export interface PhotoWithMarkersProps {
  photo: DisplayPhoto;
  markers?: PhotoMarker[];
  /** Positions that the crop keeps in view. Defaults to those of `markers`. */
  focus?: Point[];
  isThumbnail?: boolean;
  /** Hides the photo's detail while it would give an answer away. */
  isBlurred?: boolean;
  /** Must give the frame a size: `height`, `aspectRatio` or `flex`. */
  style: StyleProp<ViewStyle>;
}

/** A rounded photo, cropped so that its markers stay in view. `children` is drawn over it. */
export function PhotoWithMarkers({
  photo,
  markers = [],
  focus = markers.map(({ position }) => position),
  isThumbnail,
  isBlurred,
  style,
  children,
}: PropsWithChildren<PhotoWithMarkersProps>): ReactElement {
  const styles = useStyles();
  const [frame, measureFrame] = useLayoutSize();
  const rectangle = frame && getPhotoRectangle(photo, frame, focus);

  return (
    <View onLayout={measureFrame} style={[styles.frame, style]}>
      <View style={styles.placeholder}>
        <Icon name="image-outline" size={32} color="textMuted" />
      </View>
      {frame && rectangle && (
        <>
          {(rectangle.x > 0.5 || rectangle.y > 0.5) && (
            <PhotoImage
              photo={photo}
              isThumbnail
              blurRadius={BLUR_RADIUS}
              style={styles.backdrop}
            />
          )}
          <PhotoImage
            photo={photo}
            isThumbnail={isThumbnail}
            blurRadius={isBlurred ? BLUR_RADIUS : 0}
            style={{
              position: 'absolute',
              left: rectangle.x,
              top: rectangle.y,
              width: rectangle.width,
              height: rectangle.height,
            }}
          />
          <PhotoMarkers markers={markers} frame={frame} photoRectangle={rectangle} />
        </>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  placeholder: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  backdrop: { ...StyleSheet.absoluteFill, transform: [{ scale: 1.3 }] },
}));
