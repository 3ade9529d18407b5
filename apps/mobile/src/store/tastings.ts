import { summariseTasting } from '@coach/core/analytics';
import type { Tasting } from '@coach/core/tasting';
import { createRepository } from './repository';
import { createSummaryView } from './summary-view';

const SUMMARY_VERSION = 2;

export const tastings = createRepository<Tasting>('tastings', (tasting) => ({
  instant: tasting.createdAt,
  group: tasting.status,
}));

export const tastingSummaries = createSummaryView(tastings, SUMMARY_VERSION, summariseTasting);
