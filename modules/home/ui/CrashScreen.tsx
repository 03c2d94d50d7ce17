import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <StateView
        icon="bandage"
        tone="danger"
        title="Something went wrong"
        message="Ojeada ran into a problem. Your words and lessons are safe."
      >
        <Button label="Try again" onPress={retry} />
      </StateView>
    </Screen>
  );
}
