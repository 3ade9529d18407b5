import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { AppFrame } from './features/shell/app-frame';
import { ServicesContext, type Services } from './services/context';
import { EmptyState } from './ui/empty-state';

const routes = require.context('./app');

// Covers the loading of fonts, services and the database. The first Screen hides it.
void SplashScreen.preventAutoHideAsync();

/** The whole app. An entry point builds the services and hands them in. */
export function Root({ servicesPromise }: { servicesPromise: Promise<Services> }) {
  const [areFontsLoaded, fontError] = useFonts({
    Newsreader_500Medium,
    Newsreader_400Regular_Italic,
  });
  const [services, setServices] = useState<Services>();
  const [startError, setStartError] = useState<Error>();

  useEffect(() => {
    servicesPromise.then(setServices, (error: unknown) => {
      setStartError(error instanceof Error ? error : new Error(String(error)));
      SplashScreen.hide();
    });
  }, [servicesPromise]);

  return (
    <AppFrame>
      {startError && (
        <EmptyState
          icon={CircleAlert}
          title="The app couldn't start"
          message={startError.message}
        />
      )}
      {services && (areFontsLoaded || fontError) && (
        <ServicesContext value={services}>
          <ExpoRoot context={routes} />
        </ServicesContext>
      )}
    </AppFrame>
  );
}
