import type { User } from '@coach/core/api';
import { eq } from 'drizzle-orm';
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
