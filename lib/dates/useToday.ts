import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { formatLocalDate } from './localTime';

const CLOCK_POLL_INTERVAL_MS = 30_000;

function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const unsubscribe = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The local date as yyyy-MM-dd. Renders again after midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribe, () => formatLocalDate(new Date()));
}
