import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@coach/core/api';
import type { Database } from '../database/connection';
import { prepareAnswerKeyQueries } from './answer-key-rows';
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
  const queries = prepareAnswerKeyQueries(database, timeoutMs + LEASE_MARGIN_MS);

  async function createAndStoreKey(keyId: string, createKey: CreateKey): Promise<ResolvedKey> {
    async function releaseLeaseAndThrow(error: unknown): Promise<never> {
      await queries.releaseLease(keyId);
      throw error;
    }
    const answerKey = await createKey().catch(releaseLeaseAndThrow);
    const pendingWrite = queries.storeKey({ id: keyId, answerKey }).catch(releaseLeaseAndThrow);
    return { answerKey, pendingWrite };
  }

  async function resolveKey(
    keyId: string,
    createKey: CreateKey,
    signal: AbortSignal,
  ): Promise<ResolvedKey> {
    while (!signal.aborted) {
      if (await queries.acquireLease(keyId)) return createAndStoreKey(keyId, createKey);
      const answerKey = await queries.findKey(keyId);
      if (answerKey) return { answerKey };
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
