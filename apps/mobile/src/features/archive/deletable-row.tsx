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
import { IsSwipingContext } from '../../ui/list-row';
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
      <Row
        style={[
          styles.row,
          hasDeleteButton && styles.rowWithButton,
          { backgroundColor: palette.background },
        ]}
      >
        <Column fills>
          <IsSwipingContext value={isSwipingRef}>{item.renderRow()}</IsSwipingContext>
        </Column>
        {hasDeleteButton && (
          <IconButton
            label={`Delete ${item.title}`}
            icon={Trash}
            colour="miss"
            onPress={() => void deleteItem()}
          />
        )}
      </Row>
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  backdrop: { paddingHorizontal: SPACE.xl },
  row: { paddingLeft: GUTTER, paddingRight: GUTTER },
  rowWithButton: { paddingRight: SPACE.xs },
});
