import { useQuery } from '@tanstack/react-query';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { ErrorView } from '@/components/ErrorView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useColors } from '@/components/themedStyles';
import { ToastHost } from '@/components/ToastHost';
import { useNetworkMonitor } from '@/lib/network/useNetworkMonitor';
import { meQuery } from '@/modules/auth/data/me.queries';
import { useSession } from '@/modules/auth/data/session';

/** Opens the routes that fit the session: signed out, onboarding or learning. */
export function RootNavigator(): ReactElement {
  useNetworkMonitor();
  const { background } = useColors();
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  const { data: me, error, refetch } = useQuery({ ...meQuery, enabled: isSignedIn });
  const hasProfile = Boolean(me?.profile);

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      {isSignedIn && !me ? (
        <Screen>
          {error ? (
            <ErrorView error={error} onRetry={refetch} />
          ) : (
            <Skeleton heights={[56, 210, 80, 160]} />
          )}
        </Screen>
      ) : (
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={isSignedIn && hasProfile}>
            <Stack.Screen name="(learner)" />
          </Stack.Protected>
          <Stack.Protected guard={isSignedIn && !hasProfile}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      )}
      <ToastHost />
    </ThemeProvider>
  );
}
