import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, radii, spacing } from '@/constants/theme';

import { createThemedStyles } from './themedStyles';
import { ModalToastHost } from './ToastHost';

const DISMISS_DISTANCE = 80;

interface SheetProps {
  /** Read by screen readers. */
  label: string;
  onClose: () => void;
}

/** A bottom sheet, open while mounted. The backdrop, a downward drag and Android's back close it. */
export function Sheet({ label, onClose, children }: PropsWithChildren<SheetProps>): ReactElement {
  const styles = useStyles();
  const paddingBottom = spacing.lg + useSafeAreaInsets().bottom;
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else dragDistance.set(withTiming(0, { duration: durations.fast }));
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.backdrop} />
          <Animated.View entering={SlideInDown.duration(durations.normal)} style={styles.frame}>
            <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, dragStyle]}>
              <GestureDetector gesture={dragGesture}>
                <View style={styles.handleArea}>
                  <View style={styles.handle} />
                </View>
              </GestureDetector>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { paddingBottom }]}
              >
                {children}
              </ScrollView>
            </Animated.View>
          </Animated.View>
        </KeyboardAvoidingView>
        <ModalToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  frame: { maxHeight: '88%' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.lg },
  handle: { width: 40, height: 5, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen },
}));
