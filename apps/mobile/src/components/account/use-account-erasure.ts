import { eraseAccount } from '../../jobs/erase-account';
import { useServices } from '../../services/context';
import { useUser } from '../../services/use-session';
import { showToast } from '../../ui/toast';

const FAILURE_MESSAGE = "Your work isn't fully erased yet. Restart the app to finish.";

/** Erasing signs out and so closes the screen, which is why the outcome is a toast. */
export function useAccountErasure(successMessage: string): () => Promise<void> {
  const services = useServices();
  const { id } = useUser();
  return () =>
    eraseAccount(services, id).then(
      () => showToast(successMessage),
      () => showToast(FAILURE_MESSAGE),
    );
}
