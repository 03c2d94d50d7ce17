import { useQuery } from '@tanstack/react-query';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';

import { ErrorView } from '@/components/ErrorView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useColors } from '@/components/themedStyles';
import { ToastHost } from '@/components/ToastHost';
import { spacing } from '@/constants/theme';
import { useNetworkMonitor } from '@/lib/network/useNetworkMonitor';
import { meQuery } from '@/modules/auth/data/me.queries';
import { useSession } from '@/modules/auth/data/session';

const HOME_SECTION_HEIGHTS = [60, 216, 80, 200, 160];

/** Opens the routes that fit the session: signed out, onboarding or learning. */
export function RootNavigator(): ReactElement {
  useNetworkMonitor();
  const { background } = useColors();
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  const { data: me, error, refetch } = useQuery({ ...meQuery, enabled: isSignedIn });
  const hasProfile = Boolean(me?.profile);

  useEffect(() => SplashScreen.hide(), []);
  // The native root view shows through during screen transitions and keyboard animations.
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      {isSignedIn && !me ? (
        <Screen hidesOfflineBanner contentStyle={{ paddingTop: spacing.md }}>
          {error ? (
            <ErrorView error={error} onRetry={refetch} />
          ) : (
            <Skeleton heights={HOME_SECTION_HEIGHTS} />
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
