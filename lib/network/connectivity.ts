import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const state = { isDeviceConnected: true, isServerReachable: true };

function publishState(): void {
  onlineManager.setOnline(state.isDeviceConnected && state.isServerReachable);
}

export function setDeviceConnected(isConnected: boolean): void {
  state.isDeviceConnected = isConnected;
  if (isConnected) state.isServerReachable = true;
  publishState();
}

export function setServerReachable(isReachable: boolean): void {
  state.isServerReachable = isReachable;
  if (isReachable) state.isDeviceConnected = true;
  publishState();
}

function subscribe(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** False while the device has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
