import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Polygon } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { Size } from '@/components/photo/photoLayout';
import { type PhotoMarker, PhotoMarkers } from '@/components/photo/PhotoMarkers';
import { WholePhoto } from '@/components/photo/WholePhoto';
import { createThemedStyles, useColors } from '@/components/themedStyles';
import { durations, radii, shadows, spacing } from '@/constants/theme';
import type { DailyObject, PhotoReference, Position } from '@/lib/api/schema';
import type { WordSource } from '@/modules/vocabulary/logic/wordSource';
import { WordSenseList } from '@/modules/vocabulary/ui/WordSenseList';

const MISS_MARK_SIZE = 30;

interface HotspotPhotoProps {
  photo: PhotoReference;
  source: WordSource;
  markers: PhotoMarker[];
  outlinedObject?: DailyObject;
  missPosition?: Position;
  /** Listed in the space that a landscape photo leaves under it. */
  knownObjects: DailyObject[];
  /** `position` is in 0-1 photo coordinates. */
  onTap?: (position: Position) => void;
}

/** The whole photo with one object outlined. One gesture takes the taps for all polygons. */
export function HotspotPhoto(props: HotspotPhotoProps): ReactElement {
  const styles = useStyles();
  const { photo, source, knownObjects } = props;
  const wholePhoto = (
    <WholePhoto photo={photo} renderOverlay={(size) => <Overlay {...props} size={size} />} />
  );
  if (photo.width < photo.height) return wholePhoto;

  return (
    <>
      <View style={[styles.landscapeFrame, { aspectRatio: photo.width / photo.height }]}>
        {wholePhoto}
      </View>
      {knownObjects.length > 0 ? (
        <WordSenseList senses={knownObjects} source={source} />
      ) : (
        <View style={styles.emptyList}>
          <Icon name="search" size={28} color="textMuted" />
          <AppText color="textMuted" isCentered>
            The words you find collect here.
          </AppText>
        </View>
      )}
    </>
  );
}

function Overlay({
  size,
  markers,
  outlinedObject,
  missPosition,
  onTap,
}: HotspotPhotoProps & { size: Size }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => onTap?.({ x: x / size.width, y: y / size.height }));

  return (
    <>
      <GestureDetector gesture={tapGesture}>
        <View
          accessible
          role="img"
          aria-label="Today's photo"
          accessibilityHint="The list button shows its objects as a list"
          style={StyleSheet.absoluteFill}
        >
          {outlinedObject && (
            <Svg {...size}>
              <Polygon
                points={outlinedObject.polygon
                  .map(([x, y]) => `${x * size.width},${y * size.height}`)
                  .join(' ')}
                fill={colors.accent}
                fillOpacity={0.3}
                stroke={colors.photoLabel}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            </Svg>
          )}
        </View>
      </GestureDetector>
      <PhotoMarkers markers={markers} frame={size} photoRectangle={{ x: 0, y: 0, ...size }} />
      {missPosition && (
        <Animated.View
          key={`${missPosition.x},${missPosition.y}`}
          entering={ZoomIn.duration(durations.fast)}
          style={[
            styles.missMark,
            { left: missPosition.x * size.width, top: missPosition.y * size.height },
          ]}
        >
          <Icon name="close" size={20} color="danger" />
        </Animated.View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  landscapeFrame: { marginHorizontal: -spacing.md },
  emptyList: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  missMark: {
    position: 'absolute',
    width: MISS_MARK_SIZE,
    height: MISS_MARK_SIZE,
    margin: -MISS_MARK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.dangerTint,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
}));
