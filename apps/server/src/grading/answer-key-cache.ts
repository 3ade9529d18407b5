import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@coach/core/api';
import { and, eq, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { answerKeys } from '../database/schema';
import { addToNow, NOW } from '../database/time';
import type { CompleteAnswerKey } from './examiner';

const POLL_INTERVAL_MS = 100;
/** A lease outlasts its holder's deadline by this much, so it expires only if the holder died. */
const LEASE_MARGIN_MS = 1000;

type CreateKey = () => Promise<CompleteAnswerKey>;

interface ResolvedKey {
  answerKey: CompleteAnswerKey;
  /** The write of a new key, which the caller can overlap with its next model call. */
  pendingWrite?: Promise<unknown>;
}

export interface AnswerKeyCache {
  /** Of all concurrent callers with one `keyId`, in every process, only one runs `createKey`. */
  getOrCreateKey(keyId: string, createKey: CreateKey, signal: AbortSignal): Promise<ResolvedKey>;
}

/**
 * Processes take turns through a lease in the key's row. A lock would hold a pooled connection
 * through each model call, and so limit the concurrent calls to the size of the pool.
 */
export function createAnswerKeyCache(database: Database, timeoutMs: number): AnswerKeyCache {
  const pendingKeys = new Map<string, Promise<ResolvedKey>>();
  const id = sql.placeholder('keyId');
  const leaseExpiresAt = addToNow({ milliseconds: timeoutMs + LEASE_MARGIN_MS });

  const selectKeyQuery = database
    .select({ answerKey: answerKeys.answerKey })
    .from(answerKeys)
    .where(eq(answerKeys.id, id))
    .prepare('select_answer_key');
  const acquireLeaseQuery = database
    .insert(answerKeys)
    .values({ id, leaseExpiresAt })
    .onConflictDoUpdate({
      target: answerKeys.id,
      set: { leaseExpiresAt },
      setWhere: lt(answerKeys.leaseExpiresAt, NOW),
    })
    .prepare('acquire_answer_key_lease');
  const releaseLeaseQuery = database
    .delete(answerKeys)
    .where(and(eq(answerKeys.id, id), isNull(answerKeys.answerKey)))
    .prepare('release_answer_key_lease');
  const storeKeyQuery = database
    .update(answerKeys)
    .set({ answerKey: sql`${sql.placeholder('answerKey')}`, leaseExpiresAt: null })
    .where(and(eq(answerKeys.id, id), isNull(answerKeys.answerKey)))
    .prepare('store_answer_key');

  async function createAndStoreKey(keyId: string, createKey: CreateKey): Promise<ResolvedKey> {
    async function releaseLeaseAndThrow(error: unknown): Promise<never> {
      await releaseLeaseQuery.execute({ keyId });
      throw error;
    }
    const answerKey = await createKey().catch(releaseLeaseAndThrow);
    const pendingWrite = storeKeyQuery.execute({ keyId, answerKey }).catch(releaseLeaseAndThrow);
    return { answerKey, pendingWrite };
  }

  async function resolveKey(
    keyId: string,
    createKey: CreateKey,
    signal: AbortSignal,
  ): Promise<ResolvedKey> {
    while (!signal.aborted) {
      const { rowCount } = await acquireLeaseQuery.execute({ keyId });
      if (rowCount === 1) return createAndStoreKey(keyId, createKey);
      const [row] = await selectKeyQuery.execute({ keyId });
      if (row?.answerKey) return { answerKey: row.answerKey };
      await sleep(POLL_INTERVAL_MS);
    }
    throw new ApiError('model_timeout');
  }

  return {
    getOrCreateKey(keyId, createKey, signal) {
      let pendingKey = pendingKeys.get(keyId);
      if (!pendingKey) {
        pendingKey = resolveKey(keyId, createKey, signal);
        pendingKeys.set(keyId, pendingKey);
        const removeEntry = () => pendingKeys.delete(keyId);
        pendingKey.then((key) => key.pendingWrite).then(removeEntry, removeEntry);
      }
      return pendingKey;
    },
  };
}

/** Returns false if no key is cached under `keyId`. */
export async function dropAnswerKey(database: Database, keyId: string): Promise<boolean> {
  const { rowCount } = await database
    .delete(answerKeys)
    .where(and(eq(answerKeys.id, keyId), isNotNull(answerKeys.answerKey)));
  return rowCount === 1;
}
