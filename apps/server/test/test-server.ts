import type { SignUpRequest } from '@coach/core/api';
import { afterAll, beforeEach } from 'vitest';
import {
  createTemporaryDatabase,
  dropDatabase,
  runQuery,
  startDevServer,
} from '../../../dev/server';
import type { Environment } from '../src/config';
import { createApiClient, signUpConsentingStudent, signUpStudent } from './api-client';
import { startModelMock } from './model-mock';
import { createSignUpRequest } from './samples';

/** Starts a server for one test file, with its own database, SMTP sink and model mock. */
export async function startTestServer(settings?: Environment, initialSql?: string) {
  const databaseUrl = await createTemporaryDatabase();
  afterAll(() => dropDatabase(databaseUrl));
  if (initialSql) await runQuery(databaseUrl, initialSql);

  const model = await startModelMock();
  afterAll(() => model.close());
  beforeEach(() => model.reset());

  const logLines: string[] = [];
  const server = await startDevServer({
    databaseUrl,
    settings: { ...model.settings, LOG_LEVEL: 'info', DATABASE_POOL_SIZE: '4', ...settings },
    logStream: { write: (line) => logLines.push(line) },
    onMail: () => undefined,
  });
  afterAll(() => server.close());

  const createRequest = (overrides?: Partial<SignUpRequest>) =>
    createSignUpRequest(server.activationCodes.L3, overrides);
  return {
    ...server,
    databaseUrl,
    model,
    callApi: createApiClient(server.url),
    getLog: () => logLines.join(''),
    runQuery: (sql: string, values?: unknown[]) => runQuery(databaseUrl, sql, values),
    /** Moves a timestamp column into the past, as if `interval` had elapsed. */
    backdateColumn: (table: string, column: string, interval: string) =>
      runQuery(databaseUrl, `UPDATE ${table} SET ${column} = ${column} - $1::interval`, [interval]),
    signUp: (overrides?: Partial<SignUpRequest>) =>
      signUpStudent(server.url, createRequest(overrides)),
    signUpWithConsent: (overrides?: Partial<SignUpRequest>) =>
      signUpConsentingStudent(server.url, createRequest(overrides)),
  };
}
