import { createSearchMatcher, createSearchText, type ArchiveOrderKeys } from '@coach/core/archive';
import type { Day } from '@coach/core/calendar';
import type { ReactNode } from 'react';
import { map, switchMap, type Observable } from 'rxjs';
import type { Database } from '../../store/database';
import type { DeletionTarget } from '../../store/deletions';
import type { ListOptions, Repository } from '../../store/repository';
import { createSummaryView } from '../../store/summary-view';

/** Raise it when a kind's `getTitle` or `listKeywords` changes. */
const SEARCH_INDEX_VERSION = 1;

interface ArchivedRecord extends ArchiveOrderKeys {
  day: Day;
}

interface ArchiveKind<Entity extends ArchivedRecord> {
  filterLabel: string;
  /** Must list its records by `createdAt`. */
  repository: Repository<Entity>;
  getTitle: (record: Entity) => string;
  /** What finds the record in a search, besides its title. */
  listKeywords?: (record: Entity) => string[];
  renderRow: (record: Entity) => ReactNode;
}

export interface ArchiveItem extends ArchivedRecord, DeletionTarget {
  title: string;
  renderRow: () => ReactNode;
}

export interface ArchiveSource {
  filterLabel: string;
  observeNewest: (database: Database, options: ListOptions) => Observable<ArchiveItem[]>;
  observeMatches: (database: Database, query: string, limit: number) => Observable<ArchiveItem[]>;
}

/** Hides a kind's record type, so that all kinds can be merged into one list. */
export function createArchiveSource<Entity extends ArchivedRecord>({
  filterLabel,
  repository,
  getTitle,
  listKeywords = () => [],
  renderRow,
}: ArchiveKind<Entity>): ArchiveSource {
  const searchIndex = createSummaryView(
    repository,
    SEARCH_INDEX_VERSION,
    (record) => ({
      id: record.id,
      createdAt: record.createdAt,
      text: createSearchText([getTitle(record), ...listKeywords(record)]),
    }),
    'search',
  );

  // An unchanged record keeps its item, so its memoised row is not rendered again.
  const itemsByRecord = new WeakMap<Entity, ArchiveItem>();

  function getItem(record: Entity): ArchiveItem {
    const { id, createdAt, glass, day } = record;
    const item = itemsByRecord.get(record) ?? {
      id,
      createdAt,
      glass,
      day,
      repository,
      title: getTitle(record),
      renderRow: () => renderRow(record),
    };
    itemsByRecord.set(record, item);
    return item;
  }

  const mapToItems = map((records: Entity[]) => records.map(getItem));

  return {
    filterLabel,
    observeNewest: (database, options) =>
      repository.observeNewest(database, options).pipe(mapToItems),
    observeMatches(database, query, limit) {
      const isMatch = createSearchMatcher(query);
      return searchIndex.observeAll(database).pipe(
        map((entries) => entries.filter(({ text }) => isMatch(text)).slice(-limit)),
        switchMap((entries) =>
          repository.observeByIds(
            database,
            entries.map(({ id }) => id),
          ),
        ),
        mapToItems,
      );
    },
  };
}
