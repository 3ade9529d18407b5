import { isRoundFinished, summariseRound, type PracticeRound } from '@coach/core/practice';
import { createRepository } from './repository';
import { createSummaryView } from './summary-view';

const SUMMARY_VERSION = 1;

export const practiceRounds = createRepository<PracticeRound>('practiceRounds', (round) => ({
  instant: round.createdAt,
  group: isRoundFinished(round) ? 'finished' : 'unfinished',
}));

export const practiceRoundSummaries = createSummaryView(
  practiceRounds,
  SUMMARY_VERSION,
  summariseRound,
);
