import type { ReactElement } from 'react';

import { describeError, NetworkError } from '@/lib/api/errors';

import { Button } from './Button';
import { StateView } from './StateView';

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

/** The state of a screen whose data failed to load. */
export function ErrorView({ error, onRetry }: ErrorViewProps): ReactElement {
  const retryButton = <Button label="Try again" variant="secondary" onPress={() => onRetry()} />;
  return error instanceof NetworkError ? (
    <StateView
      icon="cloud-offline"
      tone="warning"
      title="You're offline"
      message="This needs a connection. It will load as soon as you're back online."
    >
      {retryButton}
    </StateView>
  ) : (
    <StateView
      icon="alert-circle"
      tone="danger"
      title="That didn't load"
      message={describeError(error)}
    >
      {retryButton}
    </StateView>
  );
}
