import { getPaperStatus, summarisePaper, type MockPaper } from '@coach/core/exams';
import { createRepository } from './repository';
import { createSummaryView } from './summary-view';

const SUMMARY_VERSION = 2;

export const mockPapers = createRepository<MockPaper>('mockPapers', (paper) => ({
  instant: paper.createdAt,
  group: getPaperStatus(paper),
}));

export const mockPaperSummaries = createSummaryView(mockPapers, SUMMARY_VERSION, summarisePaper);
