import type { FlagRequest } from '@coach/core/api';

export interface FlagService {
  sendFlag: (flag: FlagRequest) => Promise<void>;
}
