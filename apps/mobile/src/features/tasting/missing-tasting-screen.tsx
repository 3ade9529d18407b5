import WineOff from 'lucide-react-native/icons/wine-off';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function MissingTastingScreen() {
  return (
    <Screen title="Tasting">
      <EmptyState
        icon={WineOff}
        title="This tasting isn't here"
        message="It was deleted, or made on another phone. Go back to start a new one."
      />
    </Screen>
  );
}
