import { afterAll, expect, test } from 'vitest';
import { readAllRows } from '../../../../dev/server';
import { createTastingRequest } from '../../test/samples';
import { startTestServer } from '../../test/test-server';
import { closeDatabase, openDatabase } from './connection';
import { deleteExpiredRows } from './expired-rows';

const server = await startTestServer();
const database = openDatabase({ DATABASE_URL: server.databaseUrl, DATABASE_POOL_SIZE: 1 });
afterAll(() => closeDatabase(database));

async function insertExpiringRows() {
  const { email, tokens, callApi } = await server.signUpWithConsent();
  await callApi('gradeTasting', createTastingRequest());
  await callApi('refreshTokens', tokens);
  await callApi('requestSignInCode', { email });
  await callApi('requestPasswordReset', { email });
  await Promise.all([server.waitForMail(email), server.waitForMail(email)]);
}

test('keeps every row that is still in use', async () => {
  await insertExpiringRows();
  const rowsBefore = await readAllRows(server.databaseUrl);
  await deleteExpiredRows(database);
  expect(await readAllRows(server.databaseUrl)).toBe(rowsBefore);
});

test.each([
  ['sign_in_codes', 'expires_at', '10 minutes'],
  ['password_resets', 'expires_at', '30 minutes'],
  ['token_pairs', 'rotated_at', '91 days'],
  ['sessions', 'expires_at', '367 days'],
  ['answer_keys', 'created_at', '367 days'],
])('deletes from %s by %s after %s', async (table, column, age) => {
  await insertExpiringRows();
  await server.backdateColumn(table, column, age);
  await deleteExpiredRows(database);
  expect(await server.runQuery(`SELECT FROM ${table} WHERE ${column} IS NOT NULL`)).toEqual([]);
});
