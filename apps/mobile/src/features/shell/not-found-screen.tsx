import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function NotFoundScreen() {
  return (
    <Screen
      title="Not found"
      footer={<Button label="Go to Home" onPress={() => router.replace('/')} />}
    >
      <EmptyState icon={Signpost} title="That link leads nowhere" />
    </Screen>
  );
}
