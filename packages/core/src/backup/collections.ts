import type { z } from 'zod';
import { deletionSchema } from '../archive';
import { mockPaperSchema } from '../exams';
import { flagSchema } from '../flags';
import { flightSchema } from '../flights';
import { practiceRoundSchema } from '../practice';
import {
  answerDraftSchema,
  attemptSchema,
  cardReviewSchema,
  chapterReadSchema,
  dailyGoalSchema,
  ownCardSchema,
} from '../study';
import { tastingSchema } from '../tasting';
import { cancelAttemptRequest, cancelPaperRequests, cancelTastingRequest } from './cancel-requests';
import { toCanonicalJson } from './canonical-json';
import {
  mergeAttempts,
  mergeChapterReads,
  mergeDailyGoals,
  mergeFlags,
  mergePapers,
  mergeTastings,
  selectEarlierRecord,
  selectNewerRecord,
} from './merge-rules';

/** What the records of every collection have in common. */
export interface StoredRecord {
  id: string;
  createdAt: string;
  userId?: string;
}

interface CollectionRules<Stored = StoredRecord> {
  schema: z.ZodType<Stored>;
  mergeVersions(first: Stored, second: Stored): Stored;
  cancelRequests(record: Stored): Stored;
}

/** Checks the rules against the schema's type, then hides it so that all collections share a loop. */
function defineRules<Stored extends StoredRecord>(
  schema: z.ZodType<Stored>,
  mergeVersions: (first: Stored, second: Stored) => Stored,
  cancelRequests = (record: Stored) => record,
): CollectionRules {
  return { schema, mergeVersions, cancelRequests };
}

/** In the order of a restore: a record is stored before those that refer to it. */
export const BACKUP_COLLECTIONS = {
  tastings: defineRules(tastingSchema, mergeTastings, cancelTastingRequest),
  flights: defineRules(flightSchema, selectNewerRecord),
  practiceRounds: defineRules(practiceRoundSchema, selectNewerRecord),
  attempts: defineRules(attemptSchema, mergeAttempts, cancelAttemptRequest),
  answerDrafts: defineRules(answerDraftSchema, selectNewerRecord),
  mockPapers: defineRules(mockPaperSchema, mergePapers, cancelPaperRequests),
  ownCards: defineRules(ownCardSchema, selectNewerRecord),
  cardReviews: defineRules(cardReviewSchema, selectNewerRecord),
  chapterReads: defineRules(chapterReadSchema, mergeChapterReads),
  dailyGoals: defineRules(dailyGoalSchema, mergeDailyGoals),
  flags: defineRules(flagSchema, mergeFlags),
  deletions: defineRules(deletionSchema, selectEarlierRecord),
};

export type BackupCollectionName = keyof typeof BACKUP_COLLECTIONS;

export const BACKUP_COLLECTION_NAMES = Object.keys(BACKUP_COLLECTIONS) as BackupCollectionName[];

/** The record for account `userId` to store. It is `stored` itself if the backup adds nothing. */
export function mergeRestoredRecord(
  name: BackupCollectionName,
  stored: StoredRecord | null,
  restored: StoredRecord,
  userId: string,
): StoredRecord {
  const rules = BACKUP_COLLECTIONS[name];
  const incoming = rules.cancelRequests('userId' in restored ? { ...restored, userId } : restored);
  if (!stored) return incoming;
  const merged = rules.mergeVersions(stored, incoming);
  return merged === stored || toCanonicalJson(merged) === toCanonicalJson(stored) ? stored : merged;
}
