import { readFile } from 'node:fs/promises';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase, readAllRows, runQuery } from '../../../dev/server';
import journal from '../migrations/meta/_journal.json';
import { getOutcome } from '../test/api-client';
import { PASSWORD } from '../test/samples';
import { startTestServer } from '../test/test-server';
import { migrateDatabase } from './migrate';

test('concurrent runs apply each migration once', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(databaseUrl)));
  expect(await runQuery(databaseUrl, 'SELECT FROM drizzle.__drizzle_migrations')).toHaveLength(
    journal.entries.length,
  );
});

describe.each(['0000_initial', '0002_refresh_idempotency_key'])(
  'a dump of format %s',
  async (formatName) => {
    const dump = await readFile(
      new URL(`../test/database-formats/${formatName}.sql`, import.meta.url),
      'utf8',
    );
    const server = await startTestServer({}, dump);
    const migratedRows = (await readAllRows(server.databaseUrl)).split('\n');

    test('keeps every row', () => {
      expect(migratedRows).toHaveLength(dump.match(/^INSERT INTO public\./gm)!.length);
    });

    test('keeps the password and the profile', async () => {
      const { user } = await server.callApi('signIn', {
        email: 'sample@example.com',
        password: PASSWORD,
      });
      expect(user).toMatchObject({
        schoolLabel: 'École du vin',
        examDate: '2027-06-01',
        morningTime: '07:15',
        aiConsent: true,
      });
    });

    test('keeps the session', async () => {
      expect(
        await getOutcome(server.callApi('refreshTokens', { refreshToken: 'sample-refresh-token' })),
      ).toBe('ok');
    });

    test('keeps the content pack', async () => {
      expect(await server.callApi('getContentPack')).toMatchObject({
        version: 1,
        chapters: [{ id: 'loire' }],
      });
    });
  },
);
