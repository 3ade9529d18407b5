import { isRoundFinished, type PracticeRound } from '@coach/core/practice';
import { createRepository } from './repository';

export const practiceRounds = createRepository<PracticeRound>('practiceRounds', (round) => ({
  instant: round.createdAt,
  group: isRoundFinished(round) ? 'finished' : 'unfinished',
}));
