import { Button } from '../../ui/button';
import { DoubleTapGuard } from '../../ui/double-tap-guard';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import type { RecordKey } from './plan-restore';
import { describeRecords } from './record-counts';

interface DeletionsSheetProps {
  keys: RecordKey[];
  onChoose: (appliesDeletions: boolean) => void;
  onClose: () => void;
}

export function DeletionsSheet({ keys, onChoose, onClose }: DeletionsSheetProps) {
  return (
    <Sheet
      title="Delete here too?"
      onClose={onClose}
      footer={
        <DoubleTapGuard>
          <Button label="Delete and restore" variant="destructive" onPress={() => onChoose(true)} />
          <Button label="Keep and restore" onPress={() => onChoose(false)} />
        </DoubleTapGuard>
      }
    >
      <Text>
        This phone holds work that you had deleted when the backup was made:{' '}
        <Text variant="strong">{describeRecords(keys)}</Text>.
      </Text>
      <Text colour="muted">Deleting it here can't be undone.</Text>
    </Sheet>
  );
}
