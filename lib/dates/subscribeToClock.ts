import { focusManager } from '@tanstack/react-query';

const CLOCK_POLL_INTERVAL_MS = 30_000;

/** Calls `listener` periodically and on return to the foreground. Returns its removal function. */
export function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const unsubscribe = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
