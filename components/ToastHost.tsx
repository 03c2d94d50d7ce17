import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { durations, radii, shadows, sizes, spacing } from '@/constants/theme';
import { dismissToast, useToasts } from '@/lib/feedback/toasts';

import { AppText } from './AppText';
import { TextButton } from './TextButton';
import { createThemedStyles } from './themedStyles';

const TOAST_DURATION_MS = 5000;

const useModalHostCount = create(() => 0);

/** Announces each toast, times it out, and shows it unless a `ModalToastHost` does. Mount it once. */
export function ToastHost(): ReactElement | null {
  const toast = useToasts(({ toasts }) => toasts[0]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.isPersistent) return;
    const timer = setTimeout(() => dismissToast(toast), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return useModalHostCount() === 0 ? <ToastView /> : null;
}

/** Shows the toast inside a Modal, whose native window covers `ToastHost`. */
export function ModalToastHost(): ReactElement {
  useEffect(() => {
    useModalHostCount.setState((count) => count + 1);
    return () => useModalHostCount.setState((count) => count - 1);
  }, []);
  return <ToastView />;
}

/** Sits at the top of the screen, clear of the keyboard, the tab bar and pinned buttons. */
function ToastView(): ReactElement | null {
  const styles = useStyles();
  const top = spacing.sm + useSafeAreaInsets().top;
  const toast = useToasts(({ toasts }) => toasts[0]);

  if (!toast) return null;
  return (
    <Animated.View
      key={toast.message}
      role="status"
      entering={FadeInUp.duration(durations.normal)}
      style={[styles.toast, { top }]}
    >
      <AppText color="background" style={styles.message}>
        {toast.message}
      </AppText>
      <TextButton
        label={toast.action?.label ?? 'OK'}
        color="highlight"
        onPress={() => {
          dismissToast(toast);
          toast.action?.onPress();
        }}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
