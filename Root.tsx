import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { updateConnection } from '@/lib/api/connection';
import { queryClient } from '@/lib/query/queryClient';
import type { Services } from '@/lib/services/Services';
import { ServicesContext } from '@/lib/services/ServicesContext';
import { restoreSession, useSession } from '@/modules/auth/data/session';

const routes = require.context('./app', true, /\.tsx$/);

// A restored sync queue can hold any module's writes, so all are defined before any screen loads.
const syncFiles = require.context('./modules', true, /\.sync\.ts$/);
syncFiles.keys().forEach(syncFiles);

const FONTS = { Nunito_600SemiBold, Nunito_700Bold, Nunito_800ExtraBold, ...Ionicons.font };

export function Root({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestoring = useSession(({ status }) => status === 'restoring');

  useEffect(() => {
    updateConnection({ apiUrl: services.apiUrl });
    void restoreSession(services.sessionStorage);
  }, [services]);

  if (isRestoring || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <ExpoRoot context={routes} />
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
