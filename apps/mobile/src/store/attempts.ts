import { summariseAttempt, type Attempt } from '@coach/core/study';
import { createRepository } from './repository';
import { createSummaryView } from './summary-view';

const SUMMARY_VERSION = 1;

export const attempts = createRepository<Attempt>('attempts', (attempt) => ({
  instant: attempt.createdAt,
  group: attempt.status,
}));

export const attemptSummaries = createSummaryView(attempts, SUMMARY_VERSION, summariseAttempt);
