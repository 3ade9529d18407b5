import { summariseOwnCard, type OwnCard } from '@coach/core/study';
import { map, type Observable } from 'rxjs';
import type { Database } from './database';
import { executeQuery } from './queries';
import { createRepository } from './repository';
import { createSummaryView } from './summary-view';

const SUMMARY_VERSION = 1;

export const ownCards = createRepository<OwnCard>('ownCards', (card) => ({
  instant: card.createdAt,
  group: card.questionId,
}));

export const ownCardSummaries = createSummaryView(ownCards, SUMMARY_VERSION, summariseOwnCard);

export function observeHasQuestionCard(
  database: Database,
  questionId: string,
): Observable<boolean> {
  return ownCards
    .observeNewest(database, { group: questionId, limit: 1 })
    .pipe(map((cards) => cards.length > 0));
}

/** Erases the cards in one write. No backup holds them yet, so no deletion needs recording. */
export async function undoCardImport(database: Database, cards: OwnCard[]): Promise<void> {
  const documents = await executeQuery(database.ownCards.findByIds(cards.map(({ id }) => id)));
  const writes = [...documents.values()].map((document) => {
    const previous = document.toMutableJSON(true);
    return { previous, document: { ...previous, sortKey: 0, record: {}, _deleted: true } };
  });
  await database.ownCards.storageInstance.bulkWrite(writes, 'undo-card-import');
  await ownCardSummaries.flushCache(database);
}
