import type { Tasting } from '@coach/core/tasting';
import { createRepository } from './repository';

export const tastings = createRepository<Tasting>('tastings', (tasting) => ({
  instant: tasting.createdAt,
  group: tasting.status,
}));
