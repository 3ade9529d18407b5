import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { DatabaseConfig } from '../config';
import { listCauses } from '../error-causes';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The database or one of its transactions. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
/** Also bounds the wait for a free connection, so it must outlast the queue of a burst. */
const CONNECTION_TIMEOUT_MS = 15_000;
const QUERY_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 300_000;

export function openDatabase(
  config: DatabaseConfig,
  onIdleConnectionError: (error: Error) => void = () => undefined,
): Database {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool listens only to idle clients;
  // the error of a checked-out client also rejects its query, and is handled there.
  pool.on('error', onIdleConnectionError);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

/** Use this instead of `database.transaction`, which leaks its connection when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  let shouldDestroyClient = false;
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(callback);
  } catch (error) {
    shouldDestroyClient = isConnectionError(error);
    throw error;
  } finally {
    client.release(shouldDestroyClient);
  }
}

/** A connection failure, a shutdown, too many clients, or a database closed to connections. */
const CONNECTION_SQLSTATE_PATTERN = /^(08|57P|53300|55000)/;
/** pg gives these errors no code. */
const CONNECTION_ERROR_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

/** Whether `error` means that the database is unreachable, as opposed to a faulty query. */
export function isConnectionError(error: unknown): boolean {
  return listCauses(error).some((cause) =>
    cause instanceof pg.DatabaseError
      ? CONNECTION_SQLSTATE_PATTERN.test(cause.code ?? '')
      : 'syscall' in cause || CONNECTION_ERROR_PATTERN.test(cause.message),
  );
}
