import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { EmptyScreen } from '../../ui/empty-screen';

export function NotFoundScreen() {
  return (
    <EmptyScreen
      screenTitle="Not found"
      icon={Signpost}
      title="That link leads nowhere"
      action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
    />
  );
}
