import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';

/** Ends a session whose every exercise was skipped with "Can't listen now". */
export function SkippedView(): ReactElement {
  return (
    <Screen header={<ScreenHeader leading="close" />}>
      <StateView
        icon="volume-mute"
        tone="info"
        title="Listening can wait"
        message="Your words are just as you left them. You can practise them without sound."
      >
        <Button label="Use flashcards" onPress={() => router.setParams({ mode: 'flashcards' })} />
      </StateView>
    </Screen>
  );
}
