import type { Flag } from '@coach/core/flags';
import { createRepository } from './repository';

export const flags = createRepository<Flag>('flags', (flag) => ({
  instant: flag.createdAt,
  group: flag.status,
}));
