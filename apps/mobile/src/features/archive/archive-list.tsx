import { formatDay } from '@coach/core/calendar';
import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { GUTTER, SPACE } from '../../ui/theme';
import type { ArchiveListing, ArchiveQuery } from './archive-query';
import type { ArchiveItem } from './archive-source';
import { DeletableRow } from './deletable-row';

/** In screen heights, including the visible one. */
const RENDER_WINDOW_SIZE = 5;
/** A swipeable row is slow to mount, and a tap waits for the batch that is rendering. */
const RENDER_BATCH_SIZE = 4;
const FIRST_RENDER_ROW_COUNT = 8;

function getMonthKey(item?: ArchiveItem): string | undefined {
  return item?.day.slice(0, 'YYYY-MM'.length);
}

function EmptyArchive({ searchText, sources }: ArchiveQuery) {
  if (searchText.trim()) {
    const message =
      sources.length > 1
        ? 'Try a grape, a region, a producer or a vintage.'
        : 'Try another word, or look under All.';
    return (
      <EmptyState
        icon={SearchX}
        title={`Nothing matches “${searchText.trim()}”`}
        message={message}
      />
    );
  }
  return (
    <EmptyState
      icon={Archive}
      title="Nothing here yet"
      message="Start a tasting from Home, a quiz from Theory or a round from Practice, and it will be kept here."
    />
  );
}

interface ArchiveListProps {
  listing: ArchiveListing;
  isEditing: boolean;
  onEndReached: () => void;
}

export function ArchiveList({
  listing: { items, query },
  isEditing,
  onEndReached,
}: ArchiveListProps) {
  const list = useRef<FlatList<ArchiveItem>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.sources, query.searchText]);

  function renderItem({ item, index }: ListRenderItemInfo<ArchiveItem>) {
    return (
      <>
        {getMonthKey(item) !== getMonthKey(items[index - 1]) && (
          <Text variant="heading" headingLevel={2} style={styles.month}>
            {formatDay(item.day, 'LLLL yyyy')}
          </Text>
        )}
        <DeletableRow item={item} hasDeleteButton={isEditing} />
      </>
    );
  }

  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={({ repository, id }) => `${repository.name}/${id}`}
      renderItem={renderItem}
      ListEmptyComponent={<EmptyArchive {...query} />}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      initialNumToRender={FIRST_RENDER_ROW_COUNT}
      maxToRenderPerBatch={RENDER_BATCH_SIZE}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.xxl },
  month: { paddingHorizontal: GUTTER, paddingTop: SPACE.xl },
});
