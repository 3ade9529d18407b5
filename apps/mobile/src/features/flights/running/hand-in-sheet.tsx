import { formatGlassName } from '@coach/core/flights';
import { isEmptyNote, type Tasting } from '@coach/core/tasting';
import { Banner } from '../../../ui/banner';
import { ConfirmationSheet } from '../../../ui/confirmation-sheet';
import { Text } from '../../../ui/text';

interface HandInSheetProps {
  glasses: Tasting[];
  onConfirm: () => void;
  onClose: () => void;
}

export function HandInSheet({ glasses, onConfirm, onClose }: HandInSheetProps) {
  const emptyGlassNames = glasses.filter(isEmptyNote).map(formatGlassName).join(', ');
  return (
    <ConfirmationSheet
      title="Hand in your notes?"
      confirmLabel="Hand in and reveal"
      declineLabel="Keep tasting"
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <Text>They will be marked as they stand. You can't add to them afterwards.</Text>
      {emptyGlassNames !== '' && (
        <Banner tone="warning" message={`No note yet: ${emptyGlassNames}.`} />
      )}
    </ConfirmationSheet>
  );
}
