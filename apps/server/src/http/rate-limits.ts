import { ApiError, type ApiErrorCode } from '@coach/core/api';
import { getTableName } from 'drizzle-orm';
import { Duration, type DurationLikeObject } from 'luxon';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerConfig } from '../config';
import type { Database } from '../database/connection';
import { rateLimits } from '../database/schema';
import { computeHmac } from '../secrets';

interface RateLimit {
  /** Counts one use by `subject`, and throws an ApiError if that exceeds the limit. */
  consume(subject: string): Promise<void>;
  /** Takes back one use. */
  refund(subject: string): Promise<void>;
  reset(subject: string): Promise<void>;
}

export type RateLimits = ReturnType<typeof createRateLimits>;

export function createRateLimits(database: Database, config: ServerConfig) {
  function createRateLimit(
    name: string,
    maxCount: number,
    window: DurationLikeObject,
    errorCode: ApiErrorCode = 'rate_limited',
  ): RateLimit {
    const limiter = new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: Duration.fromObject(window).as('seconds'),
    });
    // Rows can outlive an account, so they hold no e-mail address, IP address or user id.
    const getKey = (subject: string) => computeHmac(config.SECRET_KEY, `limit-${name}`, subject);

    return {
      async consume(subject) {
        try {
          await limiter.consume(getKey(subject));
        } catch (rejection) {
          if (!(rejection instanceof RateLimiterRes)) throw rejection;
          const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
          throw new ApiError(errorCode, { retryAfterSeconds });
        }
      },
      async refund(subject) {
        await limiter.reward(getKey(subject));
      },
      async reset(subject) {
        await limiter.delete(getKey(subject));
      },
    };
  }

  return {
    // A whole school can share one IP address.
    accountRequestsByIp: createRateLimit('account', 1000, { minutes: 15 }),
    downloadsByIp: createRateLimit('download', 1000, { hours: 1 }),
    passwordAttemptsByAccountAndIp: createRateLimit('password-ip', 10, { minutes: 15 }),
    // Above what one IP address can spend, so that one device cannot lock an account everywhere.
    passwordAttemptsByAccount: createRateLimit('password', 100, { hours: 1 }),
    signInCodesByEmail: createRateLimit('code', 6, { hours: 1 }),
    // The window is shorter than a link's lifetime, so whoever is refused holds a link that works.
    resetLinksByEmail: createRateLimit('reset', 3, { minutes: 20 }),
    flagsByUser: createRateLimit('flag', 200, { days: 1 }),
    aiRequestsByUser: createRateLimit(
      'ai',
      config.AI_DAILY_ALLOWANCE,
      { days: 1 },
      'allowance_exceeded',
    ),
  };
}
