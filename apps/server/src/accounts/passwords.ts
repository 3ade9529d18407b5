import type { SignInRequest } from '@coach/core/api';
import argon2 from 'argon2';
import type { Context } from '../context';
import { findUserByEmail, type UserRow } from './users';

/** 19 MiB a hash, so that a class signing up together fits in a small server's memory. */
const ARGON2_OPTIONS = {
  type: argon2.argon2id,
  memoryCost: 19_456,
  timeCost: 2,
  parallelism: 1,
} as const;

/** Keyboards differ in whether "é" is one code point or two. */
function normalisePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(normalisePassword(password), ARGON2_OPTIONS);
}

/** Every password check goes through here, so that all of them share the limits on attempts. */
export async function findUserByCredentials(
  { database, rateLimits }: Context,
  { email, password }: SignInRequest,
  ipAddress: string,
): Promise<UserRow | undefined> {
  const user = await findUserByEmail(database, email);
  // Attempts count against the salted hash, so a password reset starts every count afresh.
  const accountKey = user?.passwordHash ?? email;
  const accountAndIpKey = `${accountKey} ${ipAddress}`;
  await rateLimits.passwordAttemptsByAccountAndIp.consume(accountAndIpKey);
  await rateLimits.passwordAttemptsByAccount.consume(accountKey);

  if (!user) {
    // Takes as long as a verification, so that timing does not reveal an unknown address.
    await hashPassword(password);
    return undefined;
  }
  if (!(await argon2.verify(user.passwordHash, normalisePassword(password)))) return undefined;

  await rateLimits.passwordAttemptsByAccountAndIp.reset(accountAndIpKey);
  await rateLimits.passwordAttemptsByAccount.reset(accountKey);
  return user;
}
