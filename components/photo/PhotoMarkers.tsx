import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durations, radii, shadows, sizes } from '@/constants/theme';

import { AppText } from '../AppText';
import { createThemedStyles } from '../themedStyles';
import { Touchable } from '../Touchable';
import { getNearestPoint, placeLabels, type Point, type Rectangle, type Size } from './photoLayout';

const DOT_SIZE = 24;
const LABEL_HEIGHT = 28;
const LABEL_PADDING = 10;
/** An upper estimate of the mean glyph width of the label font. */
const GLYPH_WIDTH = 7.2;
const STAGGER_MS = 140;

export interface PhotoMarker {
  /** In 0-1 photo coordinates. */
  position: Point;
  /** Spanish. Without it the marker is a dot alone. */
  label?: string;
  isSelected?: boolean;
  onPress?: () => void;
}

interface PhotoMarkersProps {
  markers: PhotoMarker[];
  frame: Size;
  photoRectangle: Rectangle;
}

/** Dots over a photo, each joined to its label by a line. They appear one by one. */
export function PhotoMarkers({ markers, frame, photoRectangle }: PhotoMarkersProps): ReactElement {
  const styles = useStyles();
  const anchoredMarkers = markers.map((marker) => ({
    ...marker,
    anchor: {
      x: photoRectangle.x + marker.position.x * photoRectangle.width,
      y: photoRectangle.y + marker.position.y * photoRectangle.height,
    },
    size: getLabelSize(marker.label, frame),
  }));
  const labelRectangles = placeLabels(anchoredMarkers, frame);
  const layouts = anchoredMarkers.map((marker, index) => ({
    ...marker,
    key: `${marker.position.x},${marker.position.y},${index}`,
    entering: FadeIn.duration(durations.slow).delay(index * STAGGER_MS),
    rectangle: marker.label === undefined ? undefined : labelRectangles[index],
  }));

  return (
    <>
      {layouts.map(({ key, entering, anchor, rectangle }) => (
        <Animated.View key={key} entering={entering} style={styles.layer}>
          {rectangle && <LeaderLine from={anchor} to={getNearestPoint(rectangle, anchor)} />}
          <View style={[styles.halo, { left: anchor.x, top: anchor.y }]}>
            <View style={styles.dot} />
          </View>
        </Animated.View>
      ))}
      {layouts.map(
        ({ key, entering, rectangle, ...marker }) =>
          rectangle && (
            <Animated.View
              key={key}
              entering={entering}
              style={[
                styles.labelFrame,
                { left: rectangle.x, top: rectangle.y, width: rectangle.width },
              ]}
            >
              <MarkerLabel {...marker} />
            </Animated.View>
          ),
      )}
    </>
  );
}

function LeaderLine({ from, to }: { from: Point; to: Point }): ReactElement {
  const styles = useStyles();
  const width = Math.hypot(to.x - from.x, to.y - from.y);
  const rotate = `${Math.atan2(to.y - from.y, to.x - from.x)}rad`;
  return (
    <View style={[styles.line, { left: from.x, top: from.y, width, transform: [{ rotate }] }]} />
  );
}

function MarkerLabel({ label, isSelected, onPress }: PhotoMarker): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={onPress ? 'button' : 'none'}
      disabled={!onPress}
      hitSlop={(sizes.touchTarget - LABEL_HEIGHT) / 2}
      onPress={onPress}
      style={[styles.label, isSelected && styles.selectedLabel]}
    >
      <AppText
        variant="captionBold"
        color={isSelected ? 'onHero' : 'onPhotoLabel'}
        isSpanish
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function getLabelSize(label: string | undefined, frame: Size): Size {
  if (label === undefined) return { width: 0, height: 0 };
  const width = Math.min(label.length * GLYPH_WIDTH + 2 * LABEL_PADDING, frame.width * 0.8);
  return { width, height: LABEL_HEIGHT };
}

const useStyles = createThemedStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  line: {
    position: 'absolute',
    height: 2,
    marginTop: -1,
    transformOrigin: 'left center',
    backgroundColor: colors.photoLabel,
  },
  labelFrame: { position: 'absolute' },
  halo: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.photoHalo,
  },
  dot: {
    flex: 1,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.photoLabel,
    backgroundColor: colors.accent,
  },
  label: {
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.photoLabel,
    boxShadow: shadows.raised,
  },
  selectedLabel: { backgroundColor: colors.heroStart },
}));
