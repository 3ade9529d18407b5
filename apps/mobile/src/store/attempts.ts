import {
  collectLatestResults,
  summariseAttempt,
  type Attempt,
  type AttemptSummary,
  type LatestResults,
  type WrittenAttempt,
} from '@coach/core/study';
import { map, type Observable } from 'rxjs';
import type { Database } from './database';
import { createRepository } from './repository';
import { createSummaryView } from './summary-view';

const SUMMARY_VERSION = 1;

function getIndexKeys(attempt: Attempt) {
  return { instant: attempt.createdAt, group: attempt.status };
}

export const attempts = createRepository<Attempt>('attempts', getIndexKeys);

/** The same collection, for a written attempt's id or the `waiting` group, which holds no quiz. */
export const writtenAttempts = createRepository<WrittenAttempt>('attempts', getIndexKeys);

export const attemptSummaries = createSummaryView(attempts, SUMMARY_VERSION, summariseAttempt);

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
