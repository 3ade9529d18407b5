import { concatMap, distinctUntilChanged, startWith, type Observable } from 'rxjs';
import { scanWritesSince } from './batches';
import type { CollectionName, Database } from './database';
import { executeQuery } from './queries';
import { createRepository, type Repository } from './repository';

/** The cache is rewritten once this many records have changed since it was stored. */
const MAX_UNCACHED_COUNT = 25;

/** Covers a write that was stamped before a read began and committed after it. */
export const WRITE_OVERLAP_MS = 5000;

interface SummaryCache {
  id: string;
  collectionName: CollectionName;
  version: number;
  syncedAtMs: number;
  /** One string, which both storages read far faster than thousands of objects. */
  entriesJson: string;
}

const summaryCaches = createRepository<SummaryCache>('summaryCaches', (cache) => ({
  instant: new Date(cache.syncedAtMs).toISOString(),
  group: cache.collectionName,
}));

export function compareOldestFirst(a: { createdAt: string }, b: { createdAt: string }): number {
  return a.createdAt < b.createdAt ? -1 : Number(a.createdAt > b.createdAt);
}

/** Rewrites each cache of the collection that holds a summary of one of `ids`. */
export async function removeCachedSummaries(
  database: Database,
  name: CollectionName,
  ids: string[],
) {
  for (const { id: cacheId } of await summaryCaches.findNewest(database, { group: name })) {
    await summaryCaches.updateRecord(database, cacheId, (cache) => {
      const entries = JSON.parse(cache.entriesJson) as [string, unknown][];
      const keptEntries = entries.filter(([id]) => !ids.includes(id));
      if (keptEntries.length === entries.length) return cache;
      return { ...cache, entriesJson: JSON.stringify(keptEntries) };
    });
  }
}

const flushersByCacheId = new Map<string, (database: Database) => Promise<void>>();

/** The `flushCache` of every view that has been created. */
export function listCacheFlushers() {
  return [...flushersByCacheId.values()];
}

/**
 * A small summary of every record in a collection, oldest first, for features that need a whole
 * history. It loads from a cache and reads only the records written since, and rebuilds itself
 * when the cache cannot be trusted. Raise `version` whenever `summariseRecord` changes. A second view
 * of one collection needs its own `viewName`.
 */
export function createSummaryView<
  Entity extends { id: string },
  Summary extends { createdAt: string },
>(
  { name }: Repository<Entity>,
  version: number,
  summariseRecord: (record: Entity) => Summary | null,
  viewName = 'summaries',
) {
  interface ViewState {
    entries: Map<string, Summary | null>;
    syncedAtMs: number;
    uncachedCount: number;
    /** Undefined when `entries` has changed since it was sorted. */
    summaries?: Summary[];
  }

  const cacheId = `${name}-${viewName}`;
  const statesByDatabase = new WeakMap<Database, Promise<ViewState | undefined>>();

  async function applyWrites(database: Database, state: ViewState): Promise<ViewState> {
    const startedAtMs = Date.now();
    const sinceMs = state.syncedAtMs - WRITE_OVERLAP_MS;
    await scanWritesSince(database[name].storageInstance, sinceMs, (documents) => {
      for (const { id, record, _deleted, _meta } of documents) {
        const summary = _deleted ? null : summariseRecord(record as Entity);
        const hasChanged =
          JSON.stringify(summary) !== JSON.stringify(state.entries.get(id) ?? null);
        if (hasChanged) state.summaries = undefined;
        // A cache stored within the overlap of a bulk insert would have every launch reread it.
        const hasLeftOverlap = _meta.lwt < startedAtMs - WRITE_OVERLAP_MS;
        if (hasChanged || hasLeftOverlap) state.uncachedCount += 1;
        if (_deleted) state.entries.delete(id);
        else state.entries.set(id, summary);
      }
    });
    return { ...state, syncedAtMs: startedAtMs };
  }

  function createEmptyState(): ViewState {
    return { entries: new Map(), syncedAtMs: 0, uncachedCount: 0 };
  }

  async function readCache(database: Database): Promise<ViewState> {
    const cache = await summaryCaches.findById(database, cacheId);
    if (cache?.version !== version) return createEmptyState();
    const entries = new Map(JSON.parse(cache.entriesJson) as [string, Summary | null][]);
    return { entries, syncedAtMs: cache.syncedAtMs, uncachedCount: 0 };
  }

  async function writeCache(database: Database, state: ViewState): Promise<void> {
    state.uncachedCount = 0;
    const cache = {
      id: cacheId,
      collectionName: name,
      version,
      syncedAtMs: state.syncedAtMs,
      entriesJson: JSON.stringify([...state.entries]),
    };
    await summaryCaches.upsertRecord(database, cacheId, () => cache);
  }

  async function updateState(database: Database, previous?: ViewState): Promise<ViewState> {
    const baseState = previous ?? (await readCache(database));
    const state = await applyWrites(database, baseState);
    // Writes are found by their time, so a clock that was set back can hide some.
    const hasClockGoneBack = state.syncedAtMs < baseState.syncedAtMs - WRITE_OVERLAP_MS;
    const isCacheIncomplete =
      !previous && state.entries.size !== (await executeQuery(database[name].count()));
    return hasClockGoneBack || isCacheIncomplete
      ? applyWrites(database, createEmptyState())
      : state;
  }

  /** Updates run one after another; after a failed one, the next starts again from the cache. */
  function syncState(database: Database): Promise<ViewState> {
    const state = Promise.resolve(statesByDatabase.get(database)).then((previous) =>
      updateState(database, previous),
    );
    statesByDatabase.set(
      database,
      state.catch(() => undefined),
    );
    return state;
  }

  async function findAll(database: Database): Promise<Summary[]> {
    const state = await syncState(database);
    // A cache that cannot be written only makes the next launch read more records.
    if (state.uncachedCount >= MAX_UNCACHED_COUNT)
      writeCache(database, state).catch(() => undefined);
    state.summaries ??= [...state.entries.values()]
      .filter((summary) => summary !== null)
      .sort(compareOldestFirst);
    return state.summaries;
  }

  function observeAll(database: Database): Observable<Summary[]> {
    return database[name].eventBulks$.pipe(
      startWith(null),
      concatMap(() => findAll(database)),
      distinctUntilChanged(),
    );
  }

  /** Stores the cache now, as after a bulk insert, so that the next launch does not rebuild it. */
  async function flushCache(database: Database): Promise<void> {
    await writeCache(database, await syncState(database));
  }

  flushersByCacheId.set(cacheId, flushCache);
  return { findAll, observeAll, flushCache };
}
