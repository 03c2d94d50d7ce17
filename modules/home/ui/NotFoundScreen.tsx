import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <StateView
        icon="compass"
        title="Nothing to see here"
        message="This link doesn't lead anywhere in Ojeada."
      >
        <Button label="Go to Home" onPress={() => router.replace('/')} />
      </StateView>
    </Screen>
  );
}
