import type { BackupCollectionName, StoredRecord } from '@coach/core/backup';
import { writtenDrafts } from './answer-drafts';
import { attempts } from './attempts';
import { cardReviews } from './card-reviews';
import { chapterReads } from './chapter-reads';
import { dailyGoals } from './daily-goals';
import { deletions } from './deletions';
import { flags } from './flags';
import { flights } from './flights';
import { mockPapers } from './mock-papers';
import { ownCards } from './own-cards';
import { practiceRounds } from './practice-rounds';
import type { Repository } from './repository';
import { tastings } from './tastings';

const REPOSITORIES: Record<BackupCollectionName, unknown> = {
  tastings,
  flights,
  practiceRounds,
  attempts,
  // Both kinds of draft have the same index keys.
  answerDrafts: writtenDrafts,
  mockPapers,
  ownCards,
  cardReviews,
  chapterReads,
  dailyGoals,
  flags,
  deletions,
};

/** For backups and migrations, which treat all collections alike. */
export function getRepository(name: BackupCollectionName): Repository<StoredRecord> {
  return REPOSITORIES[name] as Repository<StoredRecord>;
}
