import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRetainedLiveQuery } from '../../store/use-live-query';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { LoadingIndicator, Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { GUTTER, SPACE } from '../../ui/theme';
import { ViewSwitcher } from '../../ui/view-switcher';
import { ARCHIVE_SOURCES } from './archive-kinds';
import { ArchiveList } from './archive-list';
import { observeArchive, type ArchiveQuery } from './archive-query';

const ALL_FILTER = 'All';
const FILTERS = [ALL_FILTER, ...ARCHIVE_SOURCES.map(({ filterLabel }) => filterLabel)];

export function ArchiveScreen() {
  const [filter, setFilter] = useState(ALL_FILTER);
  const [isEditing, setIsEditing] = useState(false);
  const [query, setQuery] = useState<ArchiveQuery>({
    sources: ARCHIVE_SOURCES,
    searchText: '',
    cursors: [],
  });
  const { result: listing, isStale } = useRetainedLiveQuery(observeArchive, query);

  function selectFilter(label: string) {
    const sources = ARCHIVE_SOURCES.filter(({ filterLabel }) =>
      [ALL_FILTER, filterLabel].includes(label),
    );
    setFilter(label);
    setQuery({ ...query, sources, cursors: [] });
  }

  function loadNextPage() {
    if (listing?.nextQuery && !isStale) setQuery(listing.nextQuery);
  }

  const isLoadingIndex = query.searchText !== '' && listing?.query.searchText === '';
  const canEdit = isEditing || Boolean(listing?.items.length);
  return (
    <Screen
      kind="tab"
      title="Archive"
      isScrollable={false}
      headerAction={
        <Column style={styles.headerAction}>
          <Button
            variant="text"
            label={isEditing ? 'Done' : 'Edit'}
            isDisabled={!canEdit}
            onPress={() => setIsEditing(!isEditing)}
          />
        </Column>
      }
    >
      <Column style={styles.search}>
        <SearchField
          label="Search the archive"
          placeholder="Grape, region or producer"
          isBusy={isLoadingIndex}
          value={query.searchText}
          onChangeText={(searchText) => setQuery({ ...query, searchText, cursors: [] })}
        />
      </Column>
      <ViewSwitcher label="Show" options={FILTERS} value={filter} onSelect={selectFilter} />
      {listing ? (
        <ArchiveList listing={listing} isEditing={isEditing} onEndReached={loadNextPage} />
      ) : (
        <LoadingIndicator />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerAction: { paddingRight: SPACE.md },
  search: { paddingHorizontal: GUTTER, paddingTop: SPACE.sm },
});
