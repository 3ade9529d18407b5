import type { FlagRequest } from '@coach/core/api';
import { desc, gte } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { flags } from '../database/schema';

/** A resend of the same `flag.id` by the same user stores nothing. */
export async function insertFlag(
  database: Queryable,
  userId: string,
  flag: FlagRequest,
): Promise<void> {
  await database
    .insert(flags)
    .values({ ...flag, userId })
    .onConflictDoNothing();
}

/** Newest first. */
export function listFlags(
  database: Queryable,
  since?: Date,
): Promise<(typeof flags.$inferSelect)[]> {
  return database
    .select()
    .from(flags)
    .where(since && gte(flags.createdAt, since))
    .orderBy(desc(flags.createdAt));
}
