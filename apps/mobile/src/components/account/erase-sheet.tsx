import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAccountErasure } from './use-account-erasure';

export function EraseSheet({ onClose }: { onClose: () => void }) {
  const eraseCopy = useAccountErasure("This phone's copy has been erased.");
  return (
    <Sheet
      title="Erase this phone's copy?"
      onClose={onClose}
      footer={
        <>
          <Button label="Erase for good" variant="destructive" onPress={() => void eraseCopy()} />
          <Button label="Keep it" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text>
        Your tastings, quizzes and progress are kept only on this phone. Erasing them can't be
        undone.
      </Text>
      <Text colour="muted">If your account still exists, this doesn't delete it.</Text>
    </Sheet>
  );
}
