import { ApiError, type User } from '@coach/core/api';
import { eq, lte, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { createBatchedQuery } from '../database/batching';
import type { Database } from '../database/connection';
import { sessions, tokenPairs, users } from '../database/schema';
import { NOW } from '../database/time';
import { computeSha256 } from '../secrets';
import { USER_AS_JSON } from './users';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on routes whose contract has `requiresAuth`. */
    user: User;
  }
}

/**
 * Checks the bearer token before the body is read. Access tokens are opaque and looked up on every
 * request, so a sign-out, reset or deletion ends them at once in every server process.
 */
export function addAuthentication(app: FastifyInstance, database: Database): void {
  const usersByTokenQuery = database
    .select({
      tokenHash: tokenPairs.accessTokenHash,
      user: USER_AS_JSON,
      isExpired: lte(tokenPairs.accessTokenExpiresAt, NOW).mapWith(Boolean),
    })
    .from(tokenPairs)
    .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(tokenPairs.accessTokenHash, sql`any(${sql.placeholder('tokenHashes')})`))
    .prepare('users_by_access_token');
  const findTokenRow = createBatchedQuery(async (tokenHashes: readonly string[]) => {
    const rows = await usersByTokenQuery.execute({ tokenHashes });
    return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash));
  });

  app.decorateRequest('user');
  app.addHook('onRequest', async (request) => {
    if (!request.routeOptions.config.requiresAuth) return;

    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!accessToken) throw new ApiError('session_ended');
    const row = await findTokenRow(computeSha256(accessToken));
    if (!row) throw new ApiError('session_ended');
    if (row.isExpired) throw new ApiError('access_token_expired');
    request.user = row.user;
  });
}
