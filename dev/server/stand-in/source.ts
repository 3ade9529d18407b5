import type { ModelSource } from '@coach/core/api';

export const STAND_IN_SOURCE: ModelSource = {
  modelVersion: 'development-stand-in',
  sourceLabel: 'a development stand-in, not an AI',
};
