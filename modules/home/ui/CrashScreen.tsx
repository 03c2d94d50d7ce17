import { onlineManager } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { queryClient } from '@/lib/query/queryClient';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  function retryWithFreshData(): void {
    // A cached response that breaks rendering would otherwise break every launch.
    if (onlineManager.isOnline()) queryClient.removeQueries();
    void retry();
  }

  return (
    <Screen>
      <StateView
        icon="bandage"
        tone="danger"
        title="Something went wrong"
        message="Ojeada ran into a problem. Your words and lessons are safe."
      >
        <Button label="Try again" onPress={retryWithFreshData} />
      </StateView>
    </Screen>
  );
}
