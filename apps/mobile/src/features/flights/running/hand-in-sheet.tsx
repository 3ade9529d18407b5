import { formatGlassName } from '@coach/core/flights';
import { isEmptyNote, type Tasting } from '@coach/core/tasting';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';

interface HandInSheetProps {
  glasses: Tasting[];
  onConfirm: () => void;
  onClose: () => void;
}

export function HandInSheet({ glasses, onConfirm, onClose }: HandInSheetProps) {
  const emptyGlassNames = glasses.filter(isEmptyNote).map(formatGlassName).join(', ');
  return (
    <Sheet
      title="Hand in your notes?"
      onClose={onClose}
      footer={
        <>
          <Button label="Hand in and reveal" onPress={onConfirm} />
          <Button label="Keep tasting" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text>They will be marked as they stand. You can't add to them afterwards.</Text>
      {emptyGlassNames !== '' && (
        <Banner tone="warning" message={`No note yet: ${emptyGlassNames}.`} />
      )}
    </Sheet>
  );
}
