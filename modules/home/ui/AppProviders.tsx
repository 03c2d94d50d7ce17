import '../data/syncOperations';

import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { updateConnection } from '@/lib/api/connection';
import { queryClient } from '@/lib/query/queryClient';
import type { Services } from '@/lib/services/Services';
import { ServicesContext } from '@/lib/services/ServicesContext';
import { restoreSession, useSession } from '@/modules/auth/data/session';

const FONTS = { Nunito_600SemiBold, Nunito_700Bold, Nunito_800ExtraBold, ...Ionicons.font };

/** Loads the fonts and the stored session, then renders `children` inside the app's providers. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement | null {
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
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
