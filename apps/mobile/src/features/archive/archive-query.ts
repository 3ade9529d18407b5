import { compareArchiveItems } from '@coach/core/archive';
import { combineLatest, map, type Observable } from 'rxjs';
import type { Database } from '../../store/database';
import type { ArchiveItem, ArchiveSource } from './archive-source';

export const PAGE_SIZE = 25;

export interface ArchiveQuery {
  sources: ArchiveSource[];
  searchText: string;
  /** The `createdAt` of the last item of each page that was scrolled past, newest first. */
  cursors: string[];
}

export interface ArchiveListing {
  query: ArchiveQuery;
  items: ArchiveItem[];
  /** The query for one more page; absent at the end of the list. */
  nextQuery?: ArchiveQuery;
}

function mergeItems(lists: Observable<ArchiveItem[]>[]): Observable<ArchiveItem[]> {
  return combineLatest(lists).pipe(map((items) => items.flat().sort(compareArchiveItems)));
}

/** Each page is a live query between two cursors, so a further page or a write rereads no other. */
function observePages(database: Database, { sources, cursors }: ArchiveQuery) {
  const ranges = [
    ...cursors.map((cursor, index) => ({ before: cursors[index - 1], since: cursor })),
    { before: cursors.at(-1), limit: PAGE_SIZE + 1 },
  ];
  const pages = ranges.map((range) =>
    mergeItems(sources.map((source) => source.observeNewest(database, range))),
  );
  return combineLatest(pages).pipe(
    map((itemLists) => ({
      items: itemLists.flat(),
      limit: itemLists.slice(0, -1).flat().length + PAGE_SIZE,
    })),
  );
}

function observeMatches(database: Database, { sources, searchText, cursors }: ArchiveQuery) {
  const limit = (cursors.length + 1) * PAGE_SIZE;
  const matches = sources.map((source) => source.observeMatches(database, searchText, limit + 1));
  return mergeItems(matches).pipe(map((items) => ({ items, limit })));
}

export function observeArchive(
  database: Database,
  query: ArchiveQuery,
): Observable<ArchiveListing> {
  const observeItems = query.searchText.trim() ? observeMatches : observePages;
  return observeItems(database, query).pipe(
    map(({ items, limit }) => {
      const lastItem = items.length > limit ? items[limit - 1] : undefined;
      const nextQuery = lastItem && { ...query, cursors: [...query.cursors, lastItem.createdAt] };
      return { query, items: items.slice(0, limit), nextQuery };
    }),
  );
}
