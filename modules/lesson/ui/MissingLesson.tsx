import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';

import { returnHome } from './lessonNavigation';

export function MissingLesson(): ReactElement {
  return (
    <Screen header={<ScreenHeader leading="close" />}>
      <StateView
        icon="images"
        tone="info"
        title="This lesson isn't here"
        message="It may have been deleted. The words you saved from it are still in your list."
      >
        <Button label="Back to Home" variant="secondary" onPress={returnHome} />
      </StateView>
    </Screen>
  );
}
