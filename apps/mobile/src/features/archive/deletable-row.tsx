import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useUndoableDeletion } from '../../components/records/use-undoable-deletion';
import { IconButton } from '../../ui/button';
import { Deferred } from '../../ui/deferred';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { HasEndButtonContext, IsSwipingContext } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { GUTTER, SPACE, usePalette } from '../../ui/theme';
import type { ArchiveItem } from './archive-source';

/** How far the row must be dragged for its release to delete it. */
const DELETE_DISTANCE = 120;

function DeleteBackdrop() {
  const palette = usePalette();
  return (
    <Row
      aria-hidden
      fills
      gap="sm"
      justify="flex-end"
      style={[styles.backdrop, { backgroundColor: palette.miss }]}
    >
      <Deferred>
        <Icon glyph={Trash} colour="onAccent" />
        <Text variant="strong" colour="onAccent">
          Delete
        </Text>
      </Deferred>
    </Row>
  );
}

interface DeletableRowProps {
  item: ArchiveItem;
  hasDeleteButton: boolean;
}

export const DeletableRow = memo(function DeletableRow({
  item,
  hasDeleteButton,
}: DeletableRowProps) {
  const palette = usePalette();
  const deleteWithUndo = useUndoableDeletion();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);

  async function deleteItem() {
    const isDeleted = await deleteWithUndo(`Deleted “${item.title}”`, [item]);
    if (!isDeleted) swipeable.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      rightThreshold={DELETE_DISTANCE}
      renderRightActions={() => <DeleteBackdrop />}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={() => void deleteItem()}
    >
      <Column style={[styles.row, { backgroundColor: palette.background }]}>
        <HasEndButtonContext value={hasDeleteButton}>
          <IsSwipingContext value={isSwipingRef}>{item.renderRow()}</IsSwipingContext>
        </HasEndButtonContext>
        {hasDeleteButton && (
          <Column justify="center" style={styles.deleteButton}>
            <IconButton
              label={`Delete ${item.title}`}
              icon={Trash}
              colour="miss"
              onPress={() => void deleteItem()}
            />
          </Column>
        )}
      </Column>
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  backdrop: { paddingHorizontal: SPACE.xl },
  row: { paddingHorizontal: GUTTER },
  deleteButton: { position: 'absolute', top: 0, bottom: 0, right: SPACE.sm },
});
