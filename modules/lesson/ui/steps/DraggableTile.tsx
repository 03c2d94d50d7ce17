import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/components/photo/photoLayout';
import { durations } from '@/constants/theme';

import { TileFace, type TileState } from './TileFace';

/** Less than the scroll view's threshold, so that a vertical drag moves the tile. */
const DRAG_THRESHOLD = 5;
const LIFTED_SCALE = 1.08;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface DraggableTileProps {
  word: string;
  label: string;
  state: TileState;
  /** The top left corner to which the tile moves whenever it is not dragged. */
  position: Point;
  isDraggable: boolean;
  onTap: () => void;
  /** Receives the top left corner on every move of a drag. */
  onDrag: (corner: Point) => void;
}

export function DraggableTile({
  word,
  label,
  state,
  position: { x, y },
  isDraggable,
  onTap,
  onDrag,
}: DraggableTileProps): ReactElement {
  const [isDragging, setIsDragging] = useState(false);
  const cornerX = useSharedValue(x);
  const cornerY = useSharedValue(y);
  const isPressed = useSharedValue(false);

  useEffect(() => {
    if (isDragging) return;
    cornerX.set(withTiming(x, { duration: durations.normal }));
    cornerY.set(withTiming(y, { duration: durations.normal }));
  }, [cornerX, cornerY, isDragging, x, y]);

  const drag = Gesture.Pan()
    .enabled(isDraggable)
    .minDistance(DRAG_THRESHOLD)
    .onBegin(() => isPressed.set(true))
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onChange(({ changeX, changeY }) => {
      const corner = { x: cornerX.get() + changeX, y: cornerY.get() + changeY };
      cornerX.set(corner.x);
      cornerY.set(corner.y);
      scheduleOnRN(onDrag, corner);
    })
    .onFinalize(() => {
      isPressed.set(false);
      scheduleOnRN(setIsDragging, false);
    });
  const tap = Gesture.Tap().onEnd((_, isSuccess) => {
    if (isSuccess) scheduleOnRN(onTap);
  });

  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: cornerX.get() },
      { translateY: cornerY.get() },
      { scale: withTiming(isPressed.get() ? LIFTED_SCALE : 1, { duration: durations.fast }) },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        accessibilityLanguage="es"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onTap}
        style={[styles.tile, isDragging && styles.dragged, motionStyle]}
      >
        <TileFace word={word} state={state} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', left: 0, top: 0 },
  dragged: { zIndex: 1 },
});
