import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { PhotoWithMarkers } from '@/components/photo/PhotoWithMarkers';
import type { SavedWord } from '@/modules/vocabulary/logic/savedWord';

interface WordPhotoProps {
  word: SavedWord;
  /** Shown on the marker. Omit it while it would reveal the answer. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** The word's source photo with its marker. Renders nothing for a word without a photo. */
export function WordPhoto({ word, label, style }: WordPhotoProps): ReactElement | null {
  const { photo, position } = word;
  const markers = position ? [{ position, label }] : [];
  return photo && <PhotoWithMarkers photo={photo} markers={markers} style={style} />;
}
