import { buildPaper } from '@coach/core/exams/test';
import { buildWaitingTasting, GRADING_REPLY } from '@coach/core/tasting/test';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestServices } from '../../test/services';
import { openDatabase } from '../store/database';
import { getRepository } from '../store/repositories';
import { startJobs } from './start-jobs';

const PAST_INSTANT = '2020-01-01T12:00:00.000Z';
const FLAG = { id: 'flag-1', kind: 'card', itemId: 'loire-c01', comment: '', status: 'waiting' };

let services;
let database;
let jobs;

beforeEach(async () => {
  const grading = { gradeTasting: async () => GRADING_REPLY };
  services = createTestServices({ user: { aiConsent: true }, grading });
  database = await openDatabase(services.databases, 'sample');
  vi.spyOn(console, 'warn').mockReturnValue(undefined);
  vi.useFakeTimers();
});

afterEach(async () => {
  jobs.unsubscribe();
  await vi.advanceTimersByTimeAsync(100);
  vi.useRealTimers();
  await database.close();
});

test.each([
  ['waiting', 'tastings', buildWaitingTasting()],
  ['waiting', 'flags', FLAG],
  ['running', 'mockPapers', { ...buildPaper(), deadline: PAST_INSTANT }],
  ['unpurged', 'deletions', { id: 'deleted', unpurgedCollection: 'tastings' }],
])('the job for %s %s resumes after failed reads', async (group, name, record) => {
  const repository = getRepository(name);
  await repository.insertRecords(database, [{ createdAt: PAST_INSTANT, ...record }]);
  const runQuery = vi.spyOn(database[name].storageInstance, 'query');
  runQuery.mockRejectedValue(new Error('SQLITE_IOERR'));
  jobs = startJobs(services, database, vi.fn());
  await vi.advanceTimersByTimeAsync(100);

  runQuery.mockRestore();
  await vi.advanceTimersByTimeAsync(15_000);

  expect(await repository.findNewest(database, { group })).toEqual([]);
});
