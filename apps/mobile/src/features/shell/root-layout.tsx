import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { startSessionJobs } from '../../jobs/start-session-jobs';
import { useServices } from '../../services/context';
import { useSession } from '../../services/use-session';
import { AnnouncerHost } from '../../ui/announcer';
import { useSelectionKeys } from '../../ui/browser-keyboard';
import { usePalette } from '../../ui/theme';
import { ToastHost } from '../../ui/toast';

export function RootLayout() {
  const services = useServices();
  const session = useSession();
  const { background, divider } = usePalette();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background, card: background, border: divider },
    }),
    [background, divider],
  );

  useSelectionKeys();
  useEffect(() => {
    const jobs = startSessionJobs(services);
    return () => jobs.unsubscribe();
  }, [services]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar />
      <Stack screenOptions={{ headerShown: false }}>
        {/* A closed route leads to this first one, whose layout redirects by the session. */}
        <Stack.Screen name="(student)" />
        <Stack.Protected guard={!session}>
          <Stack.Screen name="sign-up" />
        </Stack.Protected>
        <Stack.Protected guard={!session || session.isExpired}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={session?.user.isOnboarded === false}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
      <AnnouncerHost />
    </ThemeProvider>
  );
}
