import { buildFlight } from '@coach/core/flights/test';
import { buildQuizAttempt } from '@coach/core/study/test';
import { revealWine } from '@coach/core/tasting';
import { LATER, NOW, PAUILLAC } from '@coach/core/tasting/test';
import { firstValueFrom } from 'rxjs';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTestDatabaseService } from '../../../test/services';
import { attempts } from '../../store/attempts';
import { openDatabase } from '../../store/database';
import { insertFlight } from '../../store/flights';
import { practiceRounds } from '../../store/practice-rounds';
import { observeRecentWork } from './observe-recent-work';

let database;

async function listRecentIds() {
  const { items } = await firstValueFrom(observeRecentWork(database));
  return items.map(({ id }) => id);
}

beforeEach(async () => {
  database = await openDatabase(createTestDatabaseService(), 'sample');
});

afterEach(() => database.close());

test('a practice round is listed among the other work, newest first', async () => {
  const attempt = buildQuizAttempt({}, NOW);
  const round = { id: 'round-1', kind: 'naming', createdAt: LATER.instant, items: [] };
  await attempts.insertRecords(database, [attempt]);
  await practiceRounds.insertRecords(database, [round]);
  expect(await listRecentIds()).toEqual([round.id, attempt.id]);
});

test('a revealed flight is listed above its first glasses', async () => {
  const { flight, glasses } = buildFlight({ glassCount: 6 });
  const tastingIds = ['f', 'e', 'd', 'c', 'b', 'a'];
  await insertFlight(database, {
    flight: { ...flight, tastingIds },
    glasses: glasses.map((glass, index) =>
      revealWine({ ...glass, id: tastingIds[index] }, PAUILLAC, LATER),
    ),
  });
  expect(await listRecentIds()).toEqual([flight.id, 'f', 'e']);
});

test('the flight to resume is not listed again', async () => {
  await insertFlight(database, buildFlight());
  expect(await listRecentIds()).toEqual([]);
});
