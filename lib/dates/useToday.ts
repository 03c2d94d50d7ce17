import { useSyncExternalStore } from 'react';

import { formatLocalDate } from './localTime';
import { subscribeToClock } from './subscribeToClock';

/** The local date as yyyy-MM-dd. Renders again after midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => formatLocalDate(new Date()));
}
