import type { FlagRequest } from '@coach/core/api';
import { createRepository } from './repository';

export interface Flag extends FlagRequest {
  createdAt: string;
  status: 'waiting' | 'sent';
}

export const flags = createRepository<Flag>('flags', (flag) => ({
  instant: flag.createdAt,
  group: flag.status,
}));
