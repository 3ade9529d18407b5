import { buildFlight } from '@coach/core/flights/test';
import { buildQuizAttempt } from '@coach/core/study/test';
import { buildDraftTasting } from '@coach/core/tasting/test';
import { firstValueFrom } from 'rxjs';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestDatabaseService } from '../../../test/services';
import { attempts } from '../../store/attempts';
import { openDatabase } from '../../store/database';
import { deleteRecords } from '../../store/deletions';
import { tastings } from '../../store/tastings';
import { observeArchive, PAGE_SIZE } from './archive-query';
import { createArchiveSource } from './archive-source';

const RECORD_COUNT = 100;
const SOURCES = [tastings, attempts].map((repository) =>
  createArchiveSource({ repository, getTitle: ({ id }) => id }),
);

let database;

/** Records share their instant in threes, so that pages end among equal instants. */
function buildRecords(prefix, record) {
  return Array.from({ length: RECORD_COUNT }, (_, index) => ({
    ...record,
    id: `${prefix}-${index}`,
    createdAt: new Date(Date.UTC(2027, 0, 1) + Math.floor(index / 3)).toISOString(),
  }));
}

function createQuery(searchText = '') {
  return { sources: SOURCES, searchText, cursors: [] };
}

async function loadPages(query, pageCount = Infinity) {
  const listing = await firstValueFrom(observeArchive(database, query));
  return listing.nextQuery && pageCount > 1 ? loadPages(listing.nextQuery, pageCount - 1) : listing;
}

beforeEach(async () => {
  database = await openDatabase(createTestDatabaseService(), 'sample');
  await tastings.insertRecords(database, buildRecords('wine', buildDraftTasting()));
  await attempts.insertRecords(database, buildRecords('quiz', buildQuizAttempt()));
});

afterEach(() => database.close());

test.each([
  ['', 2 * RECORD_COUNT],
  ['wine', RECORD_COUNT],
  ['nothing', 0],
])(
  'paging through the search "%s" lists %i items once each, newest first',
  async (searchText, itemCount) => {
    const { items } = await loadPages(createQuery(searchText));
    const instants = items.map(({ createdAt }) => createdAt);
    expect(items).toHaveLength(itemCount);
    expect(new Set(items.map(({ id }) => id)).size).toBe(itemCount);
    expect(instants).toEqual([...instants].sort().reverse());
  },
);

test('opening the archive reads one page of a collection', async () => {
  const runQuery = vi.spyOn(database.attempts.storageInstance, 'query');
  await loadPages(createQuery(), 1);
  expect(runQuery.mock.settledResults.flatMap(({ value }) => value.documents)).toHaveLength(
    PAGE_SIZE + 1,
  );
});

test('a further page does not reread the earlier ones', async () => {
  const { nextQuery } = await loadPages(createQuery(), 5);
  const runQuery = vi.spyOn(database.attempts.storageInstance, 'query');
  await loadPages(nextQuery, 1);
  expect(runQuery.mock.settledResults.flatMap(({ value }) => value.documents).length).toBeLessThan(
    2 * PAGE_SIZE,
  );
});

test.each(['', 'wine'])(
  'an undone deletion returns to its position in the search "%s"',
  async (searchText) => {
    const { query, items } = await loadPages(createQuery(searchText), 3);
    const originalIds = items.map(({ id }) => id);
    let ids = originalIds;
    observeArchive(database, query).subscribe(
      (listing) => (ids = listing.items.map(({ id }) => id)),
    );

    const undoDeletion = await deleteRecords(database, [items[30]]);
    await expect.poll(() => ids, { timeout: 10_000 }).not.toContain(items[30].id);
    await undoDeletion();
    await expect.poll(() => ids, { timeout: 10_000 }).toEqual(originalIds);
  },
);

test.each(['', 'glass'])(
  'the search "%s" lists the glasses of a flight by number',
  async (searchText) => {
    const expectedIds = ['glass-c', 'glass-a', 'glass-b'];
    const { glasses } = buildFlight({ glassCount: 3 });
    await tastings.insertRecords(
      database,
      glasses.map((glass, index) => ({ ...glass, id: expectedIds[index] })),
    );
    const { items } = await loadPages(createQuery(searchText), 1);
    expect(items.slice(0, 3).map(({ id }) => id)).toEqual(expectedIds);
  },
);
