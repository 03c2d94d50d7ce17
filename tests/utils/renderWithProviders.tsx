import { QueryClientProvider } from '@tanstack/react-query';
import { render, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { updateConnection } from '@/lib/api/connection';
import { setDeviceConnected } from '@/lib/network/connectivity';
import { queryClient } from '@/lib/query/queryClient';
import type { Services } from '@/lib/services/Services';
import { ServicesContext } from '@/lib/services/ServicesContext';
import { closeAccountStorage, openAccountStorage } from '@/lib/storage/accountStorage';
import { startSyncQueue } from '@/lib/sync/syncQueue';
import { type Learner, LearnerContext } from '@/modules/auth/data/learner';
import { buildMe } from '@/tests/factories/me';

interface ProviderOptions {
  me?: Learner;
  /** Only the services that the test uses. */
  services?: Partial<Services>;
}

let stopSyncQueue: () => void;

// Every test file that imports this module runs as a signed-in learner whose server is unreachable.
// To answer requests, give the `fetch` spy an implementation.
beforeEach(async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  updateConnection({ apiUrl: 'http://localhost', token: 'test-token' });
  setDeviceConnected(true);
  await openAccountStorage(buildMe().userId);
  stopSyncQueue = startSyncQueue();
});

afterEach(() => {
  stopSyncQueue();
  closeAccountStorage();
  queryClient.clear();
});

function createWrapper({ me = buildMe(), services = {} }: ProviderOptions) {
  return function Providers({ children }: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services as Services}>
          <QueryClientProvider client={queryClient}>
            <LearnerContext value={me}>{children}</LearnerContext>
          </QueryClientProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  };
}

export function renderWithProviders(element: ReactElement, options: ProviderOptions = {}) {
  return render(element, { wrapper: createWrapper(options) });
}

export function renderHookWithProviders<Result>(
  useHook: () => Result,
  options: ProviderOptions = {},
) {
  return renderHook(useHook, { wrapper: createWrapper(options) });
}
