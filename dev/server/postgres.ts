import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { getRootMessage } from '@coach/server/error-causes';
import pg from 'pg';
import { readSettings } from './settings';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** Homebrew and Postgres.app create a role with the login's name. docs/server.md covers Debian. */
export const DEFAULT_DATABASE_URL = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/wine_coach`;

export function getDatabaseUrl(): string {
  return readSettings().DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
}

/** Runs `sql` on a connection of its own. */
export async function runQuery<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs `sql` in the `postgres` database of the server that `databaseUrl` names. */
export async function runMaintenanceQuery(databaseUrl: string, sql: string): Promise<void> {
  await runQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_SQLSTATE) return false;
    throw error;
  }
}

/** Returns why PostgreSQL refuses the connection, or undefined. The database need not exist. */
export async function findConnectionProblem(databaseUrl: string): Promise<string | undefined> {
  try {
    await hasDatabase(databaseUrl);
    return undefined;
  } catch (error) {
    return (
      `Cannot connect to PostgreSQL: ${getRootMessage(error)}. ` +
      'Start it, or set DATABASE_URL; see "Local PostgreSQL" in docs/server.md.'
    );
  }
}

/** Does nothing if the database exists. */
export async function createDatabase(databaseUrl: string): Promise<void> {
  const problem = await findConnectionProblem(databaseUrl);
  if (problem) throw new Error(problem);
  if (await hasDatabase(databaseUrl)) return;
  await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getQuotedDatabaseName(databaseUrl);
  await runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
}

/** Creates an empty database with a random name beside the configured one, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseName = `wine_coach_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabase(databaseUrl);
  return databaseUrl;
}

/** Returns every row of every table as one text, for searching. */
export async function readAllRows(databaseUrl: string): Promise<string> {
  const tables = await runQuery<{ name: string }>(
    databaseUrl,
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const selects = tables.map(({ name }) => `SELECT to_jsonb(${name})::text AS json FROM ${name}`);
  const rows = await runQuery<{ json: string }>(databaseUrl, selects.join(' UNION ALL '));
  return rows.map((row) => row.json).join('\n');
}
