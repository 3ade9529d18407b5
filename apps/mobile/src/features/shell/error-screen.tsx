import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

/** Replaces a screen that threw while rendering. */
export function ErrorScreen({ retry }: { retry: () => unknown }) {
  return (
    <Screen title="Sorry" footer={<Button label="Try again" onPress={retry} />}>
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message="Your saved work is safe. Try again, or go back."
      />
    </Screen>
  );
}
