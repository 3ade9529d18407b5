import { combineLatest, map } from 'rxjs';
import { attempts } from '../../store/attempts';
import type { Database } from '../../store/database';
import { mockPapers } from '../../store/mock-papers';
import { tastings } from '../../store/tastings';

const RECENT_ITEM_COUNT = 3;

/** The newest draft, and the last three tastings, attempts and mocks apart from it. */
export function observeRecentWork(database: Database) {
  return combineLatest([
    tastings.observeNewest(database, { group: 'draft', limit: 1 }),
    tastings.observeNewest(database, { limit: RECENT_ITEM_COUNT + 1 }),
    attempts.observeNewest(database, { limit: RECENT_ITEM_COUNT }),
    mockPapers.observeNewest(database, { limit: RECENT_ITEM_COUNT }),
  ]).pipe(
    map(([[draft], newestTastings, newestAttempts, newestPapers]) => ({
      draft,
      hasTastings: newestTastings.length > 0,
      items: [
        ...newestTastings.filter(({ id }) => id !== draft?.id),
        ...newestAttempts,
        ...newestPapers,
      ]
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
        .slice(0, RECENT_ITEM_COUNT),
    })),
  );
}
