import {
  ApiError,
  type RefreshTokensRequest,
  type SessionResponse,
  type Tokens,
} from '@coach/core/api';
import { and, eq, gt, inArray, isNull, or } from 'drizzle-orm';
import type { Context } from '../context';
import { runTransaction, type Database, type Queryable } from '../database/connection';
import { sessions, tokenPairs, users } from '../database/schema';
import { addToNow, NOW, subtractFromNow } from '../database/time';
import { computeHmac, computeSha256, generateToken } from '../secrets';
import { serializeUser, type UserRow } from './users';

const ACCESS_TOKEN_LIFETIME = { minutes: 15 };
/** Counted from the last refresh. */
const SESSION_LIFETIME = { years: 1 };
/** How long a rotated refresh token still works, for a phone that never received the reply. */
const ROTATION_GRACE_PERIOD = { minutes: 1 };

async function insertTokenPair(transaction: Queryable, sessionId: string, tokens: Tokens) {
  const accessTokenExpiresAt = addToNow(ACCESS_TOKEN_LIFETIME);
  await transaction
    .insert(tokenPairs)
    .values({
      sessionId,
      refreshTokenHash: computeSha256(tokens.refreshToken),
      accessTokenHash: computeSha256(tokens.accessToken),
      accessTokenExpiresAt,
    })
    // A late retry gets the same pair, whose access token may have expired unseen.
    .onConflictDoUpdate({
      target: tokenPairs.refreshTokenHash,
      set: { accessTokenExpiresAt },
      setWhere: isNull(tokenPairs.rotatedAt),
    });
}

export async function insertSession(
  transaction: Queryable,
  user: UserRow,
): Promise<SessionResponse> {
  const sessionId = crypto.randomUUID();
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
  await transaction
    .insert(sessions)
    .values({ id: sessionId, userId: user.id, expiresAt: addToNow(SESSION_LIFETIME) });
  await insertTokenPair(transaction, sessionId, tokens);
  return { tokens, user: serializeUser(user) };
}

/** Starts a session, unless the password was reset or the account deleted since `user` was read. */
export function startSession(database: Database, user: UserRow): Promise<SessionResponse> {
  return runTransaction(database, async (transaction) => {
    const [currentUser] = await transaction
      .select()
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for('share');
    if (!currentUser) throw new ApiError('invalid_credentials');
    return insertSession(transaction, currentUser);
  });
}

/** Derived, not random, so that a repeat in the grace period gets the same pair and cannot fork. */
function deriveSuccessorTokens(secretKey: string, refreshToken: string): Tokens {
  return {
    accessToken: computeHmac(secretKey, 'access-token', refreshToken),
    refreshToken: computeHmac(secretKey, 'refresh-token', refreshToken),
  };
}

function matchTokenPair(refreshToken: string) {
  return eq(tokenPairs.refreshTokenHash, computeSha256(refreshToken));
}

function matchSession(database: Queryable, refreshToken: string) {
  return inArray(
    sessions.id,
    database
      .select({ id: tokenPairs.sessionId })
      .from(tokenPairs)
      .where(matchTokenPair(refreshToken)),
  );
}

export async function endSession(database: Queryable, refreshToken: string): Promise<void> {
  await database.delete(sessions).where(matchSession(database, refreshToken));
}

export async function endAllSessions(database: Queryable, userId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.userId, userId));
}

/** Returns false for reuse: a repeat after the grace period, without the first idempotency key. */
async function recordRotation(
  transaction: Queryable,
  { refreshToken, idempotencyKey }: RefreshTokensRequest,
): Promise<boolean> {
  const idempotencyKeyHash = idempotencyKey ? computeSha256(idempotencyKey) : undefined;
  await transaction
    .update(tokenPairs)
    .set({ rotatedAt: NOW, idempotencyKeyHash })
    .where(and(matchTokenPair(refreshToken), isNull(tokenPairs.rotatedAt)));

  const isInGracePeriod = gt(tokenPairs.rotatedAt, subtractFromNow(ROTATION_GRACE_PERIOD));
  const isRetry = idempotencyKeyHash
    ? eq(tokenPairs.idempotencyKeyHash, idempotencyKeyHash)
    : undefined;
  const isAllowed = and(matchTokenPair(refreshToken), or(isInGracePeriod, isRetry));
  return (await transaction.$count(tokenPairs, isAllowed)) === 1;
}

/**
 * Exchanges `refreshToken` for its successor, or returns undefined if the session has ended.
 * Reuse suggests theft, and ends the session.
 */
export function rotateTokens(
  { database, config }: Context,
  request: RefreshTokensRequest,
): Promise<Tokens | undefined> {
  const { refreshToken } = request;
  return runTransaction(database, async (transaction) => {
    // This also locks the session, which orders the rotation against others and against sign-out.
    const [session] = await transaction
      .update(sessions)
      .set({ expiresAt: addToNow(SESSION_LIFETIME) })
      .where(and(matchSession(transaction, refreshToken), gt(sessions.expiresAt, NOW)))
      .returning();
    if (!session) return undefined;

    if (!(await recordRotation(transaction, request))) {
      await endSession(transaction, refreshToken);
      return undefined;
    }

    const tokens = deriveSuccessorTokens(config.SECRET_KEY, refreshToken);
    await insertTokenPair(transaction, session.id, tokens);
    return tokens;
  });
}
