import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Stays until the learner dismisses it. */
  isPersistent?: boolean;
}

/** The first toast is the visible one. */
export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

/** Shows `toast` in place of a transient toast or an equal one. Persistent ones return after it. */
export function showToast(toast: Toast): void {
  useToasts.setState(({ toasts }) => ({
    toasts: [
      toast,
      ...toasts.filter(({ isPersistent, message }) => isPersistent && message !== toast.message),
    ],
  }));
}

export function dismissToast(toast: Toast): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== toast) }));
}

export function clearToasts(): void {
  useToasts.setState({ toasts: [] });
}
