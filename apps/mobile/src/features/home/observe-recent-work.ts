import { MAX_GLASS_COUNT } from '@coach/core/flights';
import { combineLatest, map, of, switchMap } from 'rxjs';
import { attempts } from '../../store/attempts';
import type { Database } from '../../store/database';
import { flights } from '../../store/flights';
import { mockPapers } from '../../store/mock-papers';
import { tastings } from '../../store/tastings';

const RECENT_ITEM_COUNT = 3;

/** The newest draft, with its flight if it is a glass of one. */
function observeUnfinishedWork(database: Database) {
  return tastings.observeNewest(database, { group: 'draft', limit: 1 }).pipe(
    switchMap(([draft]) => {
      const flight$ = draft?.glass ? flights.observeById(database, draft.glass.flightId) : of(null);
      return flight$.pipe(map((flight) => ({ draft, flight })));
    }),
  );
}

/** The work to resume, and the last three tastings, attempts and mocks apart from it. */
export function observeRecentWork(database: Database) {
  return combineLatest([
    observeUnfinishedWork(database),
    tastings.observeNewest(database, { limit: RECENT_ITEM_COUNT + MAX_GLASS_COUNT }),
    attempts.observeNewest(database, { limit: RECENT_ITEM_COUNT }),
    mockPapers.observeNewest(database, { limit: RECENT_ITEM_COUNT }),
  ]).pipe(
    map(([{ draft, flight }, newestTastings, newestAttempts, newestPapers]) => ({
      draft,
      flight,
      hasTastings: newestTastings.length > 0,
      items: [
        ...newestTastings.filter(({ id }) => id !== draft?.id && !flight?.tastingIds.includes(id)),
        ...newestAttempts,
        ...newestPapers,
      ]
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
        .slice(0, RECENT_ITEM_COUNT),
    })),
  );
}
