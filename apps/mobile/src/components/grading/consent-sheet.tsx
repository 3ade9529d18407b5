import { useServices } from '../../services/context';
import { ConfirmationSheet } from '../../ui/confirmation-sheet';
import { Text } from '../../ui/text';
import { showSaveError } from '../../ui/toast';

export const CONSENT_EXPLANATION =
  'AI marking sends your tasting grid and the wine, a label photo or a written answer to our server, which passes it to an AI model. Your voice and transcript are never sent, and photos are never stored.';

interface ConsentSheetProps {
  /** What the student gets without AI, such as "Save ungraded". */
  declineLabel: string;
  /** Called once consent is stored. */
  onAllow: () => void;
  onDecline: () => void;
  onClose: () => void;
}

export function ConsentSheet({ declineLabel, onAllow, onDecline, onClose }: ConsentSheetProps) {
  const { auth } = useServices();

  function grantConsent() {
    auth.updateProfile({ aiConsent: true }).then(onAllow, showSaveError);
  }

  return (
    <ConfirmationSheet
      title="Allow AI marking?"
      confirmLabel="Allow AI marking"
      declineLabel={declineLabel}
      onConfirm={grantConsent}
      onDecline={onDecline}
      onClose={onClose}
    >
      <Text>{CONSENT_EXPLANATION}</Text>
      <Text colour="muted">You can turn it off in Settings at any time.</Text>
    </ConfirmationSheet>
  );
}
