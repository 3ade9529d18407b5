import type { OwnCard } from '@coach/core/study';
import { createRepository } from './repository';

export const ownCards = createRepository<OwnCard>('ownCards', (card) => ({
  instant: card.createdAt,
  group: card.questionId,
}));
