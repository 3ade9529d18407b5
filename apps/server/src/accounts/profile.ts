import { ApiError, type UpdateProfileRequest } from '@coach/core/api';
import { eq } from 'drizzle-orm';
import { runTransaction, type Database } from '../database/connection';
import { users } from '../database/schema';
import type { UserRow } from './users';

const MINUTE_MS = 60_000;

/**
 * Converts a time on the phone's clock to the server's, never later than now, so that a phone
 * whose clock runs ahead cannot block later changes. The offset is rounded to whole minutes;
 * otherwise network latency could reorder two changes from one phone.
 */
function convertToServerTime(phoneTime: string, sentAt: string | undefined): Date {
  const now = Date.now();
  const offsetMinutes = sentAt ? Math.round((Date.parse(sentAt) - now) / MINUTE_MS) : 0;
  const serverTime = Date.parse(phoneTime) - offsetMinutes * MINUTE_MS;
  return new Date(Math.max(0, Math.min(serverTime, now)));
}

function getChangedColumns(user: UserRow, update: UpdateProfileRequest): Partial<UserRow> {
  const { aiConsent, aiConsentAt, sentAt, ...settings } = update;
  if (aiConsentAt === undefined) return settings;

  const changedAt = convertToServerTime(aiConsentAt, sentAt);
  const isSuperseded = user.aiConsentAt !== null && user.aiConsentAt > changedAt;
  return isSuperseded ? settings : { ...settings, aiConsent, aiConsentAt: changedAt };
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
