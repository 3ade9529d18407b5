import { ApiError, type User } from '@coach/core/api';
import { eq, lte, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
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
  const userByTokenQuery = database
    .select({
      user: USER_AS_JSON,
      isExpired: lte(tokenPairs.accessTokenExpiresAt, NOW).mapWith(Boolean),
    })
    .from(tokenPairs)
    .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(tokenPairs.accessTokenHash, sql.placeholder('tokenHash')))
    .prepare('user_by_access_token');

  app.decorateRequest('user');
  app.addHook('onRequest', async (request) => {
    if (!request.routeOptions.config.requiresAuth) return;

    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!accessToken) throw new ApiError('session_ended');
    const [row] = await userByTokenQuery.execute({ tokenHash: computeSha256(accessToken) });
    if (!row) throw new ApiError('session_ended');
    if (row.isExpired) throw new ApiError('access_token_expired');
    request.user = row.user;
  });
}
