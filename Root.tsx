import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '@/lib/services/Services';
import { AppProviders } from '@/modules/home/ui/AppProviders';

// `RootNavigator` hides the splash screen once the first screen is mounted.
void SplashScreen.preventAutoHideAsync();

const routes = require.context('./app', true, /\.tsx$/);

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
