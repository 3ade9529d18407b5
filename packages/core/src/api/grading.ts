import { z } from 'zod';
import { MAX_ANSWER_LENGTH, markingPointSchema, WRITTEN_MAX_SCORE } from '../content';
import { FOCUS_POINT_COUNT } from '../grading';
import { completeAnswerKeySchema, gridValuesSchema, levelSchema } from '../grid';
import { sumBy } from '../numbers';
import { wineRevealSchema } from '../wine/reveal';
import { writtenAnswerSchema } from './inputs';

export const AI_TIMEOUT_MS = 30_000;
/** The server's deadline for a whole AI request, so that its error arrives before the app gives up. */
export const SERVER_AI_TIMEOUT_MS = AI_TIMEOUT_MS - 2_000;
export const MAX_PHOTO_MEGABYTES = 9;
const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1_000_000;
export const MAX_PHOTO_BASE64_LENGTH = (MAX_PHOTO_BYTES / 3) * 4;

const modelSourceSchema = z.object({
  modelVersion: z.string().min(1),
  /** What produced the reply, as a noun phrase that the student reads after "from". */
  sourceLabel: z.string().min(1),
});
export type ModelSource = z.infer<typeof modelSourceSchema>;

export const gradeTastingRequestSchema = z.object({
  level: levelSchema,
  grid: gridValuesSchema,
  wine: wineRevealSchema,
  /** The student was not asked for grape, region or vintage, so no focus point covers them. */
  skipsIdentification: z.boolean().optional(),
});
export type GradeTastingRequest = z.infer<typeof gradeTastingRequestSchema>;

export const gradeTastingResponseSchema = modelSourceSchema.extend({
  answerKey: completeAnswerKeySchema,
  focusPoints: z.array(z.string().min(1)).length(FOCUS_POINT_COUNT),
  /** Identifies the server's cached key, so that a student can flag it. */
  keyId: z.string().optional(),
});
export type GradeTastingResponse = z.infer<typeof gradeTastingResponseSchema>;

export const readLabelRequestSchema = z.object({
  /** A JPEG, PNG or WebP file in base64, without a `data:` prefix. */
  imageBase64: z
    .string()
    .min(1, 'Choose a photo.')
    .max(MAX_PHOTO_BASE64_LENGTH, `Choose a photo under ${MAX_PHOTO_MEGABYTES} MB.`),
});
export type ReadLabelRequest = z.infer<typeof readLabelRequestSchema>;

/** What a label prints. A field that it doesn't print is empty or null. */
export const labelFieldsSchema = wineRevealSchema.omit({ source: true }).extend({
  /** Grapes that the label implies without printing them, as Chablis implies Chardonnay. */
  suggestedGrapes: wineRevealSchema.shape.grapes,
});
export type LabelFields = z.infer<typeof labelFieldsSchema>;

export const readLabelResponseSchema = labelFieldsSchema.extend(modelSourceSchema.shape);
export type ReadLabelResponse = z.infer<typeof readLabelResponseSchema>;

const questionTextSchema = z.string().trim().min(1).max(MAX_ANSWER_LENGTH);

export const markWrittenRequestSchema = z.object({
  prompt: questionTextSchema,
  points: z
    .array(markingPointSchema.extend({ text: questionTextSchema }))
    .max(WRITTEN_MAX_SCORE)
    .refine(
      (points) => sumBy(points, (point) => point.marks) === WRITTEN_MAX_SCORE,
      `the marks of points must add up to ${WRITTEN_MAX_SCORE}`,
    ),
  modelAnswer: questionTextSchema,
  answer: writtenAnswerSchema,
});
export type MarkWrittenRequest = z.infer<typeof markWrittenRequestSchema>;

export const markWrittenResponseSchema = modelSourceSchema.extend({
  score: z.int().min(0).max(WRITTEN_MAX_SCORE),
  /** The text of each point that the answer did not make. */
  missed: z.array(z.string()),
  modelAnswer: z.string(),
  /** Zero-based indexes into the request's `points`, in ascending order. */
  madePointIndexes: z.array(z.int().min(0)),
});
export type MarkWrittenResponse = z.infer<typeof markWrittenResponseSchema>;
