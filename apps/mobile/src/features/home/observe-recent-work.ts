import { compareArchiveItems } from '@coach/core/archive';
import { MAX_GLASS_COUNT } from '@coach/core/flights';
import { combineLatest, map, of, switchMap } from 'rxjs';
import { attempts } from '../../store/attempts';
import type { Database } from '../../store/database';
import { flights } from '../../store/flights';
import { mockPapers } from '../../store/mock-papers';
import { practiceRounds } from '../../store/practice-rounds';
import { tastings } from '../../store/tastings';

const RECENT_ITEM_COUNT = 3;
/** Covers the flight to resume and one more, whose glasses the index orders by id, not by number. */
const TASTING_LIMIT = 2 * MAX_GLASS_COUNT + 1;

/** The newest draft, with its flight if it is a glass of one. */
function observeUnfinishedWork(database: Database) {
  return tastings.observeNewest(database, { group: 'draft', limit: 1 }).pipe(
    switchMap(([draft]) => {
      const flight$ = draft?.glass ? flights.observeById(database, draft.glass.flightId) : of(null);
      return flight$.pipe(map((flight) => ({ draft, flight })));
    }),
  );
}

/** The work to resume, and the last three Archive items apart from it. */
export function observeRecentWork(database: Database) {
  return combineLatest([
    observeUnfinishedWork(database),
    tastings.observeNewest(database, { limit: TASTING_LIMIT }),
    attempts.observeNewest(database, { limit: RECENT_ITEM_COUNT }),
    mockPapers.observeNewest(database, { limit: RECENT_ITEM_COUNT }),
    flights.observeNewest(database, { limit: RECENT_ITEM_COUNT + 1 }),
    practiceRounds.observeNewest(database, { limit: RECENT_ITEM_COUNT }),
  ]).pipe(
    map(([{ draft, flight }, newestTastings, ...otherRecordLists]) => ({
      draft,
      flight,
      hasTastings: newestTastings.length > 0,
      items: [...newestTastings, ...otherRecordLists.flat()]
        .filter(
          ({ id }) => id !== draft?.id && id !== flight?.id && !flight?.tastingIds.includes(id),
        )
        .sort(compareArchiveItems)
        .slice(0, RECENT_ITEM_COUNT),
    })),
  );
}
