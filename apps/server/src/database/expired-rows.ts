import { lt } from 'drizzle-orm';
import type { Database } from './connection';
import {
  answerKeys,
  passwordResets,
  rateLimits,
  sessions,
  signInCodes,
  tokenPairs,
} from './schema';
import { NOW, subtractFromNow } from './time';

/** How long the reuse of a rotated refresh token is still recognised as reuse. */
const ROTATED_TOKEN_RETENTION = { days: 90 };
/** A key's id includes the year, so a key older than this is never read again. */
const ANSWER_KEY_RETENTION = { years: 1 };

/** Only reclaims space: every read checks expiry itself. */
export async function deleteExpiredRows(database: Database): Promise<void> {
  for (const table of [sessions, signInCodes, passwordResets]) {
    await database.delete(table).where(lt(table.expiresAt, NOW));
  }
  await database
    .delete(tokenPairs)
    .where(lt(tokenPairs.rotatedAt, subtractFromNow(ROTATED_TOKEN_RETENTION)));
  await database
    .delete(answerKeys)
    .where(lt(answerKeys.createdAt, subtractFromNow(ANSWER_KEY_RETENTION)));
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
