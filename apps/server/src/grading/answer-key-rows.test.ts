import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../../../dev/server/postgres';
import { ANSWER_KEY } from '../../test/samples';
import { closeDatabase, openDatabase } from '../database/connection';
import { migrateDatabase } from '../migrate';
import { prepareAnswerKeyQueries } from './answer-key-rows';

const databaseUrl = await createTemporaryDatabase();
afterAll(() => dropDatabase(databaseUrl));
await migrateDatabase(databaseUrl);
const database = openDatabase({ DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: 4 });
afterAll(() => closeDatabase(database));

const firstProcess = prepareAnswerKeyQueries(database, 60_000);
const secondProcess = prepareAnswerKeyQueries(database, 60_000);

const createKeyIds = () => Array.from({ length: 40 }, () => randomUUID());

test('two processes that ask in opposite orders get each lease once', async () => {
  const keyIds = createKeyIds();

  const [firstLeases, secondLeases] = await Promise.all([
    Promise.all(keyIds.map(firstProcess.acquireLease)),
    Promise.all(keyIds.toReversed().map(secondProcess.acquireLease)),
  ]);

  expect(secondLeases.toReversed()).toEqual(firstLeases.map((hasLease) => !hasLease));
});

test('a batch refuses only the leases that are held', async () => {
  await firstProcess.acquireLease('held');
  const leases = await Promise.all(['free', 'held', 'also free'].map(secondProcess.acquireLease));
  expect(leases).toEqual([true, false, true]);
});

test('keys stored together keep their own ids', async () => {
  const rows = createKeyIds().map((id) => ({ id, answerKey: { ...ANSWER_KEY, aromaNotes: [id] } }));

  await Promise.all(rows.map(firstProcess.storeKey));

  for (const { id, answerKey } of rows) expect(await secondProcess.findKey(id)).toEqual(answerKey);
});

test('a stored key is not replaced by a late holder of its lease', async () => {
  await firstProcess.storeKey({ id: 'stored', answerKey: ANSWER_KEY });
  await secondProcess.storeKey({ id: 'stored', answerKey: { ...ANSWER_KEY, quality: 'poor' } });
  expect(await firstProcess.findKey('stored')).toEqual(ANSWER_KEY);
});
