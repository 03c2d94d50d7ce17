import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '@/components/photo/photoLayout';
import { type PhotoMarker, PhotoMarkers } from '@/components/photo/PhotoMarkers';
import { PhotoWithMarkers } from '@/components/photo/PhotoWithMarkers';
import { useLayoutSize } from '@/components/useLayoutSize';
import { radii } from '@/constants/theme';
import type { TopicDetail, TopicWord } from '@/lib/api/schema';
import { formatHeadword } from '@/modules/vocabulary/logic/savedWord';
import { openWordSheet } from '@/modules/vocabulary/ui/openWordSheet';

import { TilePattern } from './TilePattern';

export const HERO_ASPECT_RATIO = 3 / 2;
const PHOTO_MARKER_COUNT = 4;

/** Where a custom topic's first words are pinned on its tiles, in 0-1 coordinates. */
const TILE_POSITIONS: Point[] = [
  { x: 0.24, y: 0.34 },
  { x: 0.74, y: 0.42 },
  { x: 0.32, y: 0.8 },
  { x: 0.78, y: 0.86 },
];

/** The topic's photo or tiles, with a few tappable words on it. */
export function TopicHero({ topic }: { topic: TopicDetail }): ReactElement {
  if (!topic.photo) return <TileHero topic={topic} />;
  const markers = topic.photoObjects
    .slice(0, PHOTO_MARKER_COUNT)
    .flatMap((word) => (word.position ? [buildMarker(word, word.position, topic)] : []));
  return <PhotoWithMarkers photo={topic.photo} markers={markers} style={styles.hero} />;
}

function TileHero({ topic }: { topic: TopicDetail }): ReactElement {
  const [frame, measureFrame] = useLayoutSize();
  const markers = TILE_POSITIONS.flatMap((position, index) => {
    const word = topic.content?.words[index];
    return word ? [buildMarker(word, position, topic)] : [];
  });
  return (
    <View onLayout={measureFrame} style={styles.hero}>
      <TilePattern uuid={topic.id} />
      {frame && (
        <PhotoMarkers markers={markers} frame={frame} photoRectangle={{ x: 0, y: 0, ...frame }} />
      )}
    </View>
  );
}

function buildMarker(
  sense: TopicWord,
  position: Point,
  { photo, language }: TopicDetail,
): PhotoMarker {
  return {
    position,
    label: formatHeadword(sense),
    onPress: () => openWordSheet({ sense, source: { photo, language } }),
  };
}

const styles = StyleSheet.create({
  hero: { aspectRatio: HERO_ASPECT_RATIO, borderRadius: radii.card, overflow: 'hidden' },
});
