import { ConfirmationSheet } from '../../ui/confirmation-sheet';
import { Text } from '../../ui/text';
import { useAccountErasure } from './use-account-erasure';

export function EraseSheet({ onClose }: { onClose: () => void }) {
  const eraseCopy = useAccountErasure('Your work on this phone has been erased.');
  return (
    <ConfirmationSheet
      title="Erase your work?"
      confirmLabel="Erase for good"
      declineLabel="Keep it"
      isDestructive
      onConfirm={() => void eraseCopy()}
      onClose={onClose}
    >
      <Text>
        Your tastings, quizzes and progress are kept only on this phone. Erasing them can't be
        undone.
      </Text>
      <Text colour="muted">If your account still exists, this doesn't delete it.</Text>
    </ConfirmationSheet>
  );
}
