import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StreakCard } from '@/modules/streak/ui/StreakCard';

export function HomeScreen(): ReactElement {
  return (
    <Screen isTab header={<ScreenHeader leading="none" title="¡Hola!" />}>
      <StreakCard />
    </Screen>
  );
}
