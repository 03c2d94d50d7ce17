import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../useLayoutSize';
import type { DisplayPhoto } from './PhotoImage';
import { getContainedSize, type Size } from './photoLayout';
import { PhotoWithMarkers } from './PhotoWithMarkers';

interface WholePhotoProps {
  photo: DisplayPhoto;
  /** Draws over the photo, whose size on the screen is `size`. */
  renderOverlay?: (size: Size) => ReactNode;
}

/** The uncropped photo, as large as the free space of its parent allows. */
export function WholePhoto({ photo, renderOverlay }: WholePhotoProps): ReactElement {
  const [area, measureArea] = useLayoutSize();
  const size = area && getContainedSize(photo, area);
  return (
    <View onLayout={measureArea} style={styles.area}>
      {size && (
        <PhotoWithMarkers photo={photo} style={[styles.photo, size]}>
          {renderOverlay?.(size)}
        </PhotoWithMarkers>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 160, alignItems: 'center', justifyContent: 'center' },
  photo: { position: 'absolute' },
});
