import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/lib/services/ServicesContext';

export const PERMISSION_REFUSED_MESSAGE = 'Reminders are off: notifications are blocked.';

interface ReminderPermission {
  /** True if the latest request was refused. */
  isRefused: boolean;
  requestPermission(): Promise<void>;
  /** Opens the system settings, and repeats the request when the app returns to the foreground. */
  openPermissionSettings(): void;
}

/** Calls `onGranted` after each request that ends with notifications allowed. */
export function useReminderPermission(onGranted: () => void): ReminderPermission {
  const { push, openSystemSettings } = useServices();
  const [status, setStatus] = useState<'idle' | 'refused' | 'inSystemSettings'>('idle');

  async function requestPermission(): Promise<void> {
    const isGranted = await push.requestPermission();
    setStatus(isGranted ? 'idle' : 'refused');
    if (isGranted) onGranted();
  }

  const repeatRequest = useEffectEvent(() => {
    setStatus('refused');
    void requestPermission();
  });

  useEffect(() => {
    if (status !== 'inSystemSettings') return;
    return focusManager.subscribe((isFocused) => {
      if (isFocused) repeatRequest();
    });
  }, [status]);

  return {
    isRefused: status !== 'idle',
    requestPermission,
    openPermissionSettings() {
      setStatus('inSystemSettings');
      void openSystemSettings();
    },
  };
}
