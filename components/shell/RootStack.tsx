import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';

import { useSession } from '@/hooks/data/useSession';
import { usePalette } from '@/hooks/ui/usePalette';

import { BackgroundTasks } from './BackgroundTasks';

export function RootStack(): ReactElement {
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const { background } = usePalette();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      <BackgroundTasks />
    </ThemeProvider>
  );
}
