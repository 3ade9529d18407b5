import { z } from 'zod';
import { mcqSchema, writtenQuestionSchema } from '../content';
import { ungradedReasonSchema, waitingReasonSchema } from '../grading';
import { datedRecordSchema } from '../record';

// Each item holds its own copy of the question, so that its review survives a new content pack.

export const quizItemSchema = z.object({
  /** With its options in the order that they were shown. */
  question: mcqSchema,
  /** An index into `question.options`; null while unanswered. */
  answer: z.int().nullable(),
});
export type QuizItem = z.infer<typeof quizItemSchema>;

const attemptBaseSchema = datedRecordSchema.extend({
  /** As listed in the archive, such as the chapter's title or "Evening quiz". */
  title: z.string(),
});

const quizAttemptSchema = attemptBaseSchema.extend({
  kind: z.enum(['mcq', 'daily']),
  status: z.literal('graded'),
  items: z.array(quizItemSchema),
  scorePercent: z.number(),
});
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;

const writtenMarkSchema = z.object({
  score: z.int(),
  madePointIndexes: z.array(z.int()),
  /** What marked it, as the grading service names it; null when self-marked. */
  source: z.object({ modelVersion: z.string(), sourceLabel: z.string() }).nullable(),
});
export type WrittenMark = z.infer<typeof writtenMarkSchema>;

/** An answer to one written question, and the state of its marking. */
export const markableAnswerSchema = z.object({
  updatedAt: z.iso.datetime(),
  status: z.enum(['waiting', 'graded', 'ungraded']),
  waitingReason: waitingReasonSchema.optional(),
  ungradedReason: ungradedReasonSchema.optional(),
  question: writtenQuestionSchema,
  answer: z.string(),
  mark: writtenMarkSchema.optional(),
  scorePercent: z.number().optional(),
});
export type MarkableAnswer = z.infer<typeof markableAnswerSchema>;

const writtenAttemptSchema = attemptBaseSchema.extend({
  ...markableAnswerSchema.shape,
  kind: z.literal('written'),
});
export type WrittenAttempt = z.infer<typeof writtenAttemptSchema>;

export const attemptSchema = z.discriminatedUnion('kind', [
  quizAttemptSchema,
  writtenAttemptSchema,
]);
export type Attempt = z.infer<typeof attemptSchema>;
