import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useSession } from '../../services/use-session';
import { AnnouncerHost } from '../../ui/announcer';
import { usePalette } from '../../ui/theme';
import { ToastHost } from '../../ui/toast';

export function RootLayout() {
  const session = useSession();
  const { background, divider } = usePalette();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background, card: background, border: divider },
    }),
    [background, divider],
  );
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={session !== null}>
          <Stack.Screen name="(student)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
      <AnnouncerHost />
    </ThemeProvider>
  );
}
