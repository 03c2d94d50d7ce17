import { focusManager } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';

import { subscribeToClock } from '@/lib/dates/subscribeToClock';
import { useToday } from '@/lib/dates/useToday';

import { useMe } from './learner';
import { refreshMe } from './me.queries';
import { updateProfile } from './profile.sync';

/** Sends the phone's time zone when it changes, and reloads `Me` when a new local day starts. */
export function useCalendarSync(): void {
  const { profile, quota } = useMe();
  const [{ timeZone }] = useCalendars();
  const today = useToday();
  const isTimeZoneStored = useEffectEvent(() => timeZone === profile.timezone);

  // Runs only when the phone's zone changes, so a zone that the server refuses is sent once.
  useEffect(() => {
    if (timeZone && !isTimeZoneStored()) void updateProfile({ timezone: timeZone });
  }, [timeZone]);

  useEffect(() => {
    if (quota.localDate >= today) return;
    void refreshMe();
    // If the phone's clock is ahead, the server's day starts later.
    return subscribeToClock(() => {
      if (focusManager.isFocused()) void refreshMe();
    });
  }, [quota.localDate, today]);
}
