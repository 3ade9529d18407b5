import { router } from 'expo-router';
import WineOff from 'lucide-react-native/icons/wine-off';
import { EmptyScreen } from '../../ui/empty-screen';

export function MissingTastingScreen() {
  return (
    <EmptyScreen
      screenTitle="Tasting"
      icon={WineOff}
      title="This tasting isn't here"
      message="It was deleted, or made on another phone. Start a new one from Home."
      action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
    />
  );
}
