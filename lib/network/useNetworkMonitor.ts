import NetInfo from '@react-native-community/netinfo';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { callApi } from '@/lib/api/callApi';

import { setDeviceConnected, useIsOnline } from './connectivity';

const HEALTH_POLL_INTERVAL_MS = 4000;

// Reachability is measured against our own API, so NetInfo must not probe its default host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tracks the network and the app's foreground state, and polls the server while offline. */
export function useNetworkMonitor(): void {
  useEffect(
    () => NetInfo.addEventListener(({ isConnected }) => setDeviceConnected(isConnected !== false)),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useQuery({
    queryKey: ['health'],
    queryFn: () => callApi((api) => api.GET('/health')),
    enabled: !useIsOnline(),
    refetchInterval: HEALTH_POLL_INTERVAL_MS,
    retry: false,
    meta: { persistLimit: 0 },
  });
}
