import { ApiError, type UpdateProfileRequest } from '@coach/core/api';
import { eq } from 'drizzle-orm';
import { runTransaction, type Database } from '../database/connection';
import { users } from '../database/schema';
import type { UserRow } from './users';

const MINUTE_MS = 60_000;

/**
 * Converts a time on the phone's clock to a range on the server's. A gap between `sentAt` and now
 * is either the clock's error or network latency, and the range covers both readings of it.
 */
function estimateServerTime(phoneTime: string, sentAt: string | undefined) {
  const now = Date.now();
  const gapMs = sentAt ? Date.parse(sentAt) - now : 0;
  // Latency is at most seconds, so whole minutes are always the clock's error.
  const clockErrorsMs = [gapMs, Math.round(gapMs / MINUTE_MS) * MINUTE_MS];
  // Never later than now, so that a clock that runs ahead cannot block later changes.
  const times = clockErrorsMs.map((errorMs) =>
    Math.max(0, Math.min(Date.parse(phoneTime) - errorMs, now)),
  );
  return { earliest: new Date(Math.min(...times)), latest: new Date(Math.max(...times)) };
}

/** A consent change is dropped only if it is certainly older than the stored one. */
function getChangedColumns(user: UserRow, update: UpdateProfileRequest): Partial<UserRow> {
  const { aiConsent, aiConsentAt, sentAt, ...settings } = update;
  if (aiConsentAt === undefined) return settings;

  const { earliest, latest } = estimateServerTime(aiConsentAt, sentAt);
  const isSuperseded = user.aiConsentAt !== null && user.aiConsentAt > latest;
  return isSuperseded ? settings : { ...settings, aiConsent, aiConsentAt: earliest };
}

export function updateProfile(
  database: Database,
  userId: string,
  update: UpdateProfileRequest,
): Promise<UserRow> {
  return runTransaction(database, async (transaction) => {
    const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) throw new ApiError('session_ended');

    const changedColumns = getChangedColumns(user, update);
    if (Object.keys(changedColumns).length > 0) {
      await transaction.update(users).set(changedColumns).where(eq(users.id, userId));
    }
    return { ...user, ...changedColumns };
  });
}
