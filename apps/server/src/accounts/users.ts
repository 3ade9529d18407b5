import { userSchema, type User } from '@coach/core/api';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { users } from '../database/schema';

export type UserRow = typeof users.$inferSelect;

export function serializeUser({ passwordHash, ...user }: UserRow): User {
  return {
    ...user,
    aiConsentAt: user.aiConsentAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}

const userJsonEntries = userSchema.keyof().options.map((key) => sql`${key}, ${users[key]}`);

/** Selects a `User` as one JSON column, because pg's cost for each column dominates a small query. */
export const USER_AS_JSON = sql`json_build_object(${sql.join(userJsonEntries, sql`, `)})`
  .inlineParams()
  .mapWith((user: User): User => ({
    ...user,
    // PostgreSQL writes an offset where the contract has "Z".
    aiConsentAt: user.aiConsentAt && new Date(user.aiConsentAt).toISOString(),
    createdAt: new Date(user.createdAt).toISOString(),
  }));

export async function findUserByEmail(
  database: Queryable,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}

/** Foreign keys cascade to the user's sessions, tokens, codes, resets and flags. */
export async function deleteUser(database: Queryable, userId: string): Promise<void> {
  await database.delete(users).where(eq(users.id, userId));
}
