import WineOff from 'lucide-react-native/icons/wine-off';
import { EmptyScreen } from '../../ui/empty-screen';

export function MissingTastingScreen() {
  return (
    <EmptyScreen
      screenTitle="Tasting"
      icon={WineOff}
      title="This tasting isn't here"
      message="It was deleted, or made on another phone. Go back to start a new one."
    />
  );
}
