import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durations, radii, shadows, sizes } from '@/constants/theme';

import { AppText } from '../AppText';
import { createThemedStyles } from '../themedStyles';
import { Touchable } from '../Touchable';
import { placeLabels, type Point, type Rectangle, type Size } from './photoLayout';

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

/** Dots and labels over a photo. They appear one by one. */
export function PhotoMarkers({ markers, frame, photoRectangle }: PhotoMarkersProps): ReactElement {
  const styles = useStyles();
  const labels = markers.map((marker) => ({
    ...marker,
    anchor: {
      x: photoRectangle.x + marker.position.x * photoRectangle.width,
      y: photoRectangle.y + marker.position.y * photoRectangle.height,
    },
    size: getLabelSize(marker.label, frame),
  }));
  const rectangles = placeLabels(labels, frame);

  return (
    <>
      {labels.map(({ position, anchor, label, isSelected, onPress }, index) => {
        const rectangle = rectangles[index];
        return (
          <Animated.View
            key={`${position.x},${position.y},${index}`}
            entering={FadeIn.duration(durations.slow).delay(index * STAGGER_MS)}
            style={styles.layer}
          >
            <View style={[styles.halo, { left: anchor.x, top: anchor.y }]}>
              <View style={styles.dot} />
            </View>
            {label !== undefined && rectangle && (
              <Touchable
                role={onPress ? 'button' : 'none'}
                disabled={!onPress}
                hitSlop={(sizes.touchTarget - LABEL_HEIGHT) / 2}
                onPress={onPress}
                style={[
                  styles.label,
                  { left: rectangle.x, top: rectangle.y, width: rectangle.width },
                  isSelected && styles.selectedLabel,
                ]}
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
            )}
          </Animated.View>
        );
      })}
    </>
  );
}

function getLabelSize(label: string | undefined, frame: Size): Size {
  if (label === undefined) return { width: 0, height: 0 };
  const width = Math.min(label.length * GLYPH_WIDTH + 2 * LABEL_PADDING, frame.width * 0.8);
  return { width, height: LABEL_HEIGHT };
}

const useStyles = createThemedStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  halo: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.photoHalo,
    pointerEvents: 'none',
  },
  dot: {
    flex: 1,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.photoLabel,
    backgroundColor: colors.accent,
  },
  label: {
    position: 'absolute',
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.photoLabel,
    boxShadow: shadows.raised,
  },
  selectedLabel: { backgroundColor: colors.heroStart },
}));
