import type { PaperSummary } from '@coach/core/exams';
import {
  collectLatestResults,
  summariseAttempt,
  type Attempt,
  type AttemptSummary,
  type LatestResults,
  type WrittenAttempt,
} from '@coach/core/study';
import { combineLatest, map, type Observable } from 'rxjs';
import type { Database } from './database';
import { mockPaperSummaries } from './mock-papers';
import { createRepository } from './repository';
import { compareOldestFirst, createSummaryView } from './summary-view';

const SUMMARY_VERSION = 1;

function getIndexKeys(attempt: Attempt) {
  return { instant: attempt.createdAt, group: attempt.status };
}

export const attempts = createRepository<Attempt>('attempts', getIndexKeys);

/** The same collection, for a written attempt's id or the `waiting` group, which holds no quiz. */
export const writtenAttempts = createRepository<WrittenAttempt>('attempts', getIndexKeys);

const standaloneSummaries = createSummaryView(attempts, SUMMARY_VERSION, summariseAttempt);

const lastMerges = new WeakMap<
  AttemptSummary[],
  { papers: PaperSummary[]; merged: AttemptSummary[] }
>();

/** Returns the same array for the same two inputs, as a summary view does. */
function mergeSummaries([standalone, papers]: [AttemptSummary[], PaperSummary[]]) {
  const lastMerge = lastMerges.get(standalone);
  if (lastMerge?.papers === papers) return lastMerge.merged;
  const merged = [...standalone, ...papers.flatMap((paper) => paper.attempt ?? [])].sort(
    compareOldestFirst,
  );
  lastMerges.set(standalone, { papers, merged });
  return merged;
}

/** The whole theory history, oldest first: the attempts and the mock papers. */
export const attemptSummaries: typeof standaloneSummaries = {
  findAll: (database) =>
    Promise.all([standaloneSummaries.findAll(database), mockPaperSummaries.findAll(database)]).then(
      mergeSummaries,
    ),
  observeAll: (database) =>
    combineLatest([
      standaloneSummaries.observeAll(database),
      mockPaperSummaries.observeAll(database),
    ]).pipe(map(mergeSummaries)),
  async flushCache(database) {
    await standaloneSummaries.flushCache(database);
    await mockPaperSummaries.flushCache(database);
  },
};

// The view emits the same array until an attempt changes, so screens share one pass over it.
const resultsBySummaries = new WeakMap<AttemptSummary[], LatestResults>();

function getLatestResults(summaries: AttemptSummary[]): LatestResults {
  const results = resultsBySummaries.get(summaries) ?? collectLatestResults(summaries);
  resultsBySummaries.set(summaries, results);
  return results;
}

export function observeLatestResults(database: Database): Observable<LatestResults> {
  return attemptSummaries.observeAll(database).pipe(map(getLatestResults));
}
