import type { Moment } from '@coach/core/calendar';
import type { KeyValueStore } from '../services/storage';
import type { Database } from './database';
import { getRepository } from './repositories';

const SUGGESTION_INTERVAL_MS = 30 * 86_400_000;

const WORK_COLLECTIONS = [
  'cardReviews',
  'tastings',
  'attempts',
  'practiceRounds',
  'mockPapers',
  'ownCards',
] as const;

export interface BackupStatus {
  lastBackup?: Moment;
  /** When the student last declined the suggestion to save a backup. */
  dismissedAt?: string;
  isRestoreUnfinished?: boolean;
}

function getStatusKey(userId: string): string {
  return `backupStatus.${userId}`;
}

export function readBackupStatus(preferences: KeyValueStore, userId: string): BackupStatus {
  return JSON.parse(preferences.getItem(getStatusKey(userId)) ?? '{}') as BackupStatus;
}

/** Never throws, because a full disk must not turn a saved backup into a reported failure. */
export function updateBackupStatus(
  preferences: KeyValueStore,
  userId: string,
  changes: BackupStatus,
): void {
  try {
    const status = { ...readBackupStatus(preferences, userId), ...changes };
    preferences.setItem(getStatusKey(userId), JSON.stringify(status));
  } catch (error) {
    console.warn('updateBackupStatus failed', error);
  }
}

/** Whether any work was created after the last backup and before the ISO instant `before`. */
export async function hasUnsavedWork(database: Database, status: BackupStatus, before: string) {
  const options = { since: status.lastBackup?.instant, before, limit: 1 };
  if (options.since !== undefined && options.since >= before) return false;
  for (const name of WORK_COLLECTIONS) {
    const records = await getRepository(name).findNewest(database, options);
    if (records.length > 0) return true;
  }
  return false;
}

/** True once some work has gone a month without a backup. A dismissal holds for a month. */
export async function isBackupDue(database: Database, status: BackupStatus, now: Moment) {
  const monthAgo = new Date(Date.parse(now.instant) - SUGGESTION_INTERVAL_MS).toISOString();
  if (status.dismissedAt !== undefined && status.dismissedAt > monthAgo) return false;
  return hasUnsavedWork(database, status, monthAgo);
}
