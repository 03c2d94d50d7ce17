import { useState } from 'react';

import { useServices } from '@/lib/services/ServicesContext';

export const PERMISSION_REFUSED_MESSAGE = 'Reminders are off: notifications are blocked.';

interface ReminderPermission {
  /** True if the latest request was refused. */
  isRefused: boolean;
  requestPermission(): Promise<boolean>;
}

export function useReminderPermission(): ReminderPermission {
  const { push } = useServices();
  const [isRefused, setIsRefused] = useState(false);

  async function requestPermission(): Promise<boolean> {
    const isAllowed = await push.requestPermission();
    setIsRefused(!isAllowed);
    return isAllowed;
  }

  return { isRefused, requestPermission };
}
