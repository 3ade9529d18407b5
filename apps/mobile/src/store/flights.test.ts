import { buildFlight } from '@coach/core/flights/test';
import { revealWine } from '@coach/core/tasting';
import { NOW, PAUILLAC } from '@coach/core/tasting/test';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTestDatabaseService } from '../../test/services';
import { openDatabase } from './database';
import { deleteRecords } from './deletions';
import { flights, insertFlight } from './flights';
import { tastings } from './tastings';

let database;
let undoDeletion;

async function listGlassNumbers() {
  return (await tastings.findNewest(database)).map(({ glass }) => glass.number).sort();
}

beforeEach(async () => {
  database = await openDatabase(createTestDatabaseService(), 'sample');
  const { flight, glasses } = buildFlight({ glassCount: 5 });
  glasses[0].grid = { acidity: 'high' };
  glasses[1].transcript = 'smells of pencils';
  glasses[2] = revealWine(glasses[2], PAUILLAC, NOW);
  await insertFlight(database, { flight, glasses });
  undoDeletion = await deleteRecords(database, [{ repository: flights, id: flight.id }]);
});

afterEach(() => database.close());

test('deleting a flight keeps only the glasses that have a note or a wine', async () => {
  expect(await listGlassNumbers()).toEqual([1, 2, 3]);
});

test('undoing it restores the empty glasses', async () => {
  await undoDeletion();
  expect(await listGlassNumbers()).toEqual([1, 2, 3, 4, 5]);
});
