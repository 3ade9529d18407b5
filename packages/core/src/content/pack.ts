import { z } from 'zod';
import { levelSchema } from '../grid';

export const PARTS = [
  'Foundations',
  'Growing and making',
  'Grapes',
  'Regions',
  'Sparkling and fortified',
  'Exam craft and Diploma',
] as const;
export type Part = (typeof PARTS)[number];

/** `tasting` and `business` belong to no multiple-choice paper. */
export const TOPICS = [
  'vineyard',
  'winemaking',
  'principal-grapes',
  'regional-grapes',
  'sparkling',
  'fortified',
  'service',
  'tasting',
  'business',
] as const;
export type Topic = (typeof TOPICS)[number];

export const OPTION_COUNT = 4;
export const WRITTEN_MAX_SCORE = 10;
export const MIN_ANSWER_LENGTH = 20;
export const MAX_ANSWER_LENGTH = 1500;

const textSchema = z.string().trim().min(1);
const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const itemSchema = z.object({ id: idSchema, chapterId: idSchema, level: levelSchema });

const chapterSchema = z.object({
  id: idSchema,
  title: textSchema,
  order: z.int().positive(),
  part: z.enum(PARTS),
  level: levelSchema,
  summary: textSchema,
  markdown: textSchema,
});
export type Chapter = z.infer<typeof chapterSchema>;

export const factSchema = itemSchema.extend({ text: textSchema });
export type Fact = z.infer<typeof factSchema>;

const cardSchema = itemSchema.extend({ front: textSchema, back: textSchema });

export const mcqSchema = itemSchema.extend({
  topic: z.enum(TOPICS),
  stem: textSchema,
  options: z.array(textSchema).length(OPTION_COUNT),
  correctIndex: z.int().min(0).lt(OPTION_COUNT),
  explanation: textSchema,
});
export type Mcq = z.infer<typeof mcqSchema>;

export const markingPointSchema = z.object({ text: textSchema, marks: z.int().positive() });
export type MarkingPoint = z.infer<typeof markingPointSchema>;

export const writtenQuestionSchema = itemSchema.extend({
  prompt: textSchema,
  rubric: textSchema,
  maxScore: z.literal(WRITTEN_MAX_SCORE),
  points: z.array(markingPointSchema).min(1),
  modelAnswer: textSchema.max(MAX_ANSWER_LENGTH),
});
export type WrittenQuestion = z.infer<typeof writtenQuestionSchema>;

export const contentPackSchema = z.object({
  version: z.int().positive(),
  chapters: z.array(chapterSchema).min(1),
  facts: z.array(factSchema),
  cards: z.array(cardSchema),
  mcqs: z.array(mcqSchema),
  writtenQs: z.array(writtenQuestionSchema),
});
export type ContentPack = z.infer<typeof contentPackSchema>;
