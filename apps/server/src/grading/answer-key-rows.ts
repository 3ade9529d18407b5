import { and, eq, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { createBatchedQuery } from '../database/batching';
import type { Database } from '../database/connection';
import { answerKeys } from '../database/schema';
import { addToNow, NOW } from '../database/time';
import type { CompleteAnswerKey } from './examiner';

interface KeyRow {
  id: string;
  answerKey: CompleteAnswerKey;
}

/** Both batches lock their rows in the order of their ids, so two processes cannot deadlock. */
export function prepareAnswerKeyQueries(database: Database, leaseDurationMs: number) {
  const id = sql.placeholder('keyId');
  const leaseExpiresAt = addToNow({ milliseconds: leaseDurationMs });

  const selectKeyQuery = database
    .select({ answerKey: answerKeys.answerKey })
    .from(answerKeys)
    .where(eq(answerKeys.id, id))
    .prepare('select_answer_key');
  const acquireLeasesQuery = database
    .insert(answerKeys)
    .select(
      sql`select id, null, ${leaseExpiresAt}, ${NOW}
        from unnest(${sql.placeholder('keyIds')}::text[]) as id order by id`,
    )
    .onConflictDoUpdate({
      target: answerKeys.id,
      set: { leaseExpiresAt },
      setWhere: lt(answerKeys.leaseExpiresAt, NOW),
    })
    .returning({ id: answerKeys.id })
    .prepare('acquire_answer_key_leases');
  const releaseLeaseQuery = database
    .delete(answerKeys)
    .where(and(eq(answerKeys.id, id), isNull(answerKeys.answerKey)))
    .prepare('release_answer_key_lease');
  const storeKeysQuery = database
    .insert(answerKeys)
    .select(
      sql`select id, "answerKey", null, ${NOW}
        from jsonb_to_recordset(${sql.placeholder('rowsJson')}) as (id text, "answerKey" jsonb)
        order by id`,
    )
    .onConflictDoUpdate({
      target: answerKeys.id,
      set: { answerKey: sql`excluded.answer_key`, leaseExpiresAt: null },
      setWhere: isNull(answerKeys.answerKey),
    })
    .prepare('store_answer_keys');

  return {
    findKey: async (keyId: string) => (await selectKeyQuery.execute({ keyId }))[0]?.answerKey,
    /** Resolves to false if the key exists or is leased. Concurrent calls need distinct ids. */
    acquireLease: createBatchedQuery(async (keyIds: readonly string[]) => {
      const leasedRows = await acquireLeasesQuery.execute({ keyIds });
      return keyIds.map((keyId) => leasedRows.some((row) => row.id === keyId));
    }),
    releaseLease: (keyId: string) => releaseLeaseQuery.execute({ keyId }),
    storeKey: createBatchedQuery(async (rows: readonly KeyRow[]) => {
      await storeKeysQuery.execute({ rowsJson: JSON.stringify(rows) });
      return rows.map(() => undefined);
    }),
  };
}

/** Returns false if no key is cached under `keyId`. */
export async function dropAnswerKey(database: Database, keyId: string): Promise<boolean> {
  const { rowCount } = await database
    .delete(answerKeys)
    .where(and(eq(answerKeys.id, keyId), isNotNull(answerKeys.answerKey)));
  return rowCount === 1;
}
