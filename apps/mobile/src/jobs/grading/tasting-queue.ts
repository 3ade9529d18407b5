import type { GradeTastingResponse } from '@coach/core/api';
import { gradeTasting, markUngraded, type Tasting } from '@coach/core/tasting';
import { tastings } from '../../store/tastings';
import type { QueueDefinition } from './queue';

export const tastingQueue: QueueDefinition<Tasting, GradeTastingResponse> = {
  repository: tastings,
  createCall({ id, level, grid, wine, skipsIdentification }) {
    if (!wine) throw new Error(`waiting tasting ${id} has no wine`);
    // The transcript never leaves the phone.
    return (grading, signal) =>
      grading.gradeTasting({ level, grid, wine, skipsIdentification }, signal);
  },
  applyReply: gradeTasting,
  markUngraded,
  markedMessage: 'Your waiting tasting has been graded.',
};
