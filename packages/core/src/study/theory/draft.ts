import { z } from 'zod';
import type { Moment } from '../../calendar';
import { recordSchema } from '../../record';
import { quizItemSchema } from '../attempt';

// A submitted draft is emptied instead of deleted, because a deleted row would keep its text.

/** Its `id` is the question's id. */
const writtenDraftSchema = recordSchema.extend({
  kind: z.literal('written'),
  answer: z.string(),
});
export type WrittenDraft = z.infer<typeof writtenDraftSchema>;

const quizDraftSchema = recordSchema.extend({
  kind: z.literal('quiz'),
  /** Fixed when the quiz is drawn, so that submitting it twice stores one attempt. */
  attemptId: z.string(),
  items: z.array(quizItemSchema),
  itemIndex: z.int(),
});
export type QuizDraft = z.infer<typeof quizDraftSchema>;

export const answerDraftSchema = z.discriminatedUnion('kind', [
  writtenDraftSchema,
  quizDraftSchema,
]);
export type AnswerDraft = z.infer<typeof answerDraftSchema>;

export function createWrittenDraft(questionId: string, { instant }: Moment): WrittenDraft {
  return { id: questionId, kind: 'written', createdAt: instant, updatedAt: instant, answer: '' };
}

export function createQuizDraft(
  fields: Pick<QuizDraft, 'id' | 'attemptId' | 'items'>,
  { instant }: Moment,
): QuizDraft {
  return { ...fields, kind: 'quiz', createdAt: instant, updatedAt: instant, itemIndex: 0 };
}
