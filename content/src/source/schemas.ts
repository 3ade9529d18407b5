import {
  MAX_ANSWER_LENGTH,
  MIN_ANSWER_LENGTH,
  OPTION_COUNT,
  PARTS,
  TOPICS,
  WRITTEN_MAX_SCORE,
} from '@coach/core/content';
import { levelSchema } from '@coach/core/grid';
import { sumBy } from '@coach/core/numbers';
import { z } from 'zod';
import { normaliseText } from '../normalise-text';

export const ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;
export const ID_RULE = 'must be lower-case letters and digits, joined by hyphens';

const MAX_SUMMARY_LENGTH = 90;
const DISTRACTOR_COUNT = OPTION_COUNT - 1;
const CATCH_ALL_OPTION =
  /\b(all|none|both|neither|any) (of )?the above\b|^(all|none|both|neither) of (these|them)\W*$/i;
const POSITION_REFERENCE =
  /\b([Oo]ption|[Aa]nswer) [A-D]\b|\b[Tt]he (first|second|third|fourth|last) option\b/;

const textSchema = z.string().trim().min(1, { error: 'is empty', abort: true });
const idSchema = textSchema.regex(ID_PATTERN, ID_RULE);
const positiveIntegerSchema = z
  .string()
  .regex(/^[1-9]\d{0,8}$/, { error: 'must be a whole number from 1', abort: true })
  .transform(Number);

function createBoundedTextSchema(minLength: number, maxLength: number) {
  return textSchema.superRefine(({ length }, context) => {
    if (length < minLength || length > maxLength) {
      context.addIssue(`has ${length} characters; expected ${minLength} to ${maxLength}`);
    }
  });
}

export const chapterDetailsSchema = z.strictObject({
  title: textSchema,
  part: z.enum(PARTS),
  order: positiveIntegerSchema,
  level: levelSchema,
  summary: createBoundedTextSchema(1, MAX_SUMMARY_LENGTH),
});
export type ChapterDetails = z.infer<typeof chapterDetailsSchema>;

const itemSchema = z.strictObject({ id: idSchema, level: levelSchema });

export const sourceFactSchema = itemSchema.extend({ text: textSchema });
export type SourceFact = z.infer<typeof sourceFactSchema>;

export const sourceCardSchema = itemSchema.extend({ front: textSchema, back: textSchema });
export type SourceCard = z.infer<typeof sourceCardSchema>;

const optionSchema = textSchema.refine(
  (option) => !CATCH_ALL_OPTION.test(option),
  'refers to the other options; write an answer that stands alone',
);
const optionsSchema = z.object({ answer: z.string(), distractors: z.array(z.string()) });

export const sourceMcqSchema = itemSchema
  .extend({
    topic: z.enum(TOPICS),
    stem: textSchema,
    answer: optionSchema,
    distractors: z
      .array(optionSchema)
      .refine(({ length }) => length === DISTRACTOR_COUNT, `must hold ${DISTRACTOR_COUNT} options`),
    explanation: textSchema.refine(
      (explanation) => !POSITION_REFERENCE.test(explanation),
      'refers to an option by its position, but options are shuffled',
    ),
  })
  .refine(hasDistinctOptions, {
    path: ['distractors'],
    error: 'repeat an option',
    // Without `when`, a mistake in any other field would hide this one.
    when: ({ value }) => optionsSchema.safeParse(value).success,
  });
export type SourceMcq = z.infer<typeof sourceMcqSchema>;

function hasDistinctOptions({ answer, distractors }: z.infer<typeof optionsSchema>): boolean {
  const options = [answer, ...distractors].map(normaliseText);
  return new Set(options).size === options.length;
}

const markingPointsSchema = z
  .array(z.strictObject({ text: textSchema, marks: positiveIntegerSchema }))
  .superRefine((points, context) => {
    const totalMarks = sumBy(points, (point) => point.marks);
    if (totalMarks !== WRITTEN_MAX_SCORE) {
      context.addIssue(`add up to ${totalMarks} marks; expected ${WRITTEN_MAX_SCORE}`);
    }
  });

export const sourceWrittenQuestionSchema = itemSchema.extend({
  prompt: textSchema,
  points: markingPointsSchema,
  modelAnswer: createBoundedTextSchema(MIN_ANSWER_LENGTH, MAX_ANSWER_LENGTH),
});
export type SourceWrittenQuestion = z.infer<typeof sourceWrittenQuestionSchema>;

export const releaseSchema = z.strictObject({
  version: positiveIntegerSchema,
  // A key with nothing after it is read as the empty string.
  retired: z.preprocess((value) => (value === '' ? [] : value), z.array(idSchema)).default([]),
});
export type Release = z.infer<typeof releaseSchema>;

export const publishedSchema = z.strictObject({
  version: positiveIntegerSchema,
  ids: z.array(idSchema),
});
export type Published = z.infer<typeof publishedSchema>;
