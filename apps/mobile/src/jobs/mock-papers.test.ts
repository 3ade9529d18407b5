import { getPaperResult } from '@coach/core/exams';
import { buildPaper, buildSubmittedPaper, WRITTEN_ANSWER } from '@coach/core/exams/test';
import { buildQuizAttempt, MARKING_REPLY } from '@coach/core/study/test';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestServices } from '../../test/services';
import { attempts, attemptSummaries } from '../store/attempts';
import { openDatabase } from '../store/database';
import { deleteRecords } from '../store/deletions';
import { mockPapers } from '../store/mock-papers';
import { startJobs } from './start-jobs';

let markWritten;
let services;
let database;
let jobs;

beforeEach(async () => {
  markWritten = vi.fn().mockResolvedValue(MARKING_REPLY);
  services = createTestServices({ user: { aiConsent: true }, grading: { markWritten } });
  database = await openDatabase(services.databases, 'sample');
  vi.useFakeTimers();
});

afterEach(async () => {
  jobs.unsubscribe();
  await vi.advanceTimersByTimeAsync(100);
  vi.useRealTimers();
  await database.close();
});

function buildPaperEndingIn(durationMs) {
  return { ...buildPaper(), deadline: new Date(Date.now() + durationMs).toISOString() };
}

async function launchWithPaper(paper) {
  await mockPapers.insertRecords(database, [paper]);
  jobs = startJobs(services, database, vi.fn());
  await vi.advanceTimersByTimeAsync(100);
}

async function readPaperAfter(durationMs = 100) {
  await vi.advanceTimersByTimeAsync(durationMs);
  return mockPapers.findById(database, 'paper-1');
}

test('a paper is submitted at its deadline, and no sooner', async () => {
  const paper = buildPaperEndingIn(5000);
  await launchWithPaper(paper);
  expect((await readPaperAfter(4000)).endedAt).toBeUndefined();
  expect((await readPaperAfter(2000)).endedAt).toBe(paper.deadline);
});

test('a paper that ran out while the app was closed is submitted and marked at launch', async () => {
  await launchWithPaper(buildPaperEndingIn(-60_000));
  expect(getPaperResult(await readPaperAfter())).toEqual({ percent: 60, band: 'fail' });
});

test('a failed submission is retried', async () => {
  await launchWithPaper(buildPaperEndingIn(1000));
  services.databases.disk.isFull = true;
  expect((await readPaperAfter(3000)).endedAt).toBeUndefined();
  services.databases.disk.isFull = false;
  expect((await readPaperAfter(2000)).endedAt).toBeDefined();
});

test('each written answer is sent once, and a blank or short one never', async () => {
  const texts = [...Array(4).fill(WRITTEN_ANSWER), '', 'Cool.'];
  await launchWithPaper(buildSubmittedPaper({ texts }));
  const { writtenAnswers } = await readPaperAfter();
  expect(writtenAnswers.map(({ mark }) => mark.score)).toEqual([7, 7, 7, 7, 0, 0]);
  expect(markWritten).toHaveBeenCalledTimes(4);
});

test('only the first 1,500 characters of an answer are sent', async () => {
  await launchWithPaper(buildSubmittedPaper({ texts: ['a'.repeat(1600)] }));
  expect(markWritten.mock.calls[0][0].answer).toHaveLength(1500);
});

test('revoking consent offline leaves the answers ungraded and unsent', async () => {
  services.connectivity.isOnline$.next(false);
  await launchWithPaper(buildSubmittedPaper({ texts: [WRITTEN_ANSWER, WRITTEN_ANSWER] }));
  await services.auth.updateProfile({ aiConsent: false });
  const { writtenAnswers } = await readPaperAfter();
  expect(writtenAnswers.map(({ status }) => status)).toEqual(['ungraded', 'ungraded']);
  expect(markWritten).not.toHaveBeenCalled();
});

test('a paper joins the theory history as one entry, in order', async () => {
  const nextDay = { instant: '2027-01-09T08:00:00.000Z', day: '2027-01-09' };
  await attempts.insertRecords(database, [buildQuizAttempt({}, nextDay)]);
  await launchWithPaper(buildSubmittedPaper());
  const summaries = await attemptSummaries.findAll(database);
  expect(summaries.map(({ id }) => id)).toEqual(['paper-1', 'attempt-1']);
});

test('a deleted paper leaves the theory history', async () => {
  await launchWithPaper(buildSubmittedPaper());
  await attemptSummaries.flushCache(database);
  await deleteRecords(database, [{ repository: mockPapers, id: 'paper-1' }]);
  expect(await attemptSummaries.findAll(database)).toEqual([]);
});
