import type { AnswerDraft, QuizDraft, WrittenDraft } from '@coach/core/study';
import { createRepository } from './repository';

function getIndexKeys(draft: AnswerDraft) {
  return { instant: draft.createdAt, group: draft.kind };
}

// Both kinds share one collection, so a list query must name its kind as the group.
export const writtenDrafts = createRepository<WrittenDraft>('answerDrafts', getIndexKeys);
export const quizDrafts = createRepository<QuizDraft>('answerDrafts', getIndexKeys);
