import { z } from 'zod';
import { answerKeySchema, completeAnswerKeySchema, gridValuesSchema, levelSchema } from '../grid';
import { wineRevealSchema } from '../wine/reveal';

export const FOCUS_POINT_COUNT = 3;
export const AI_TIMEOUT_MS = 30_000;

export const gradeTastingRequestSchema = z.object({
  level: levelSchema,
  grid: gridValuesSchema,
  wine: wineRevealSchema,
  /** The key already held for this wine; a regrade reuses it and asks only for focus points. */
  answerKey: answerKeySchema.optional(),
});
export type GradeTastingRequest = z.infer<typeof gradeTastingRequestSchema>;

export const gradeTastingResponseSchema = z.object({
  answerKey: completeAnswerKeySchema,
  focusPoints: z.array(z.string().min(1)).length(FOCUS_POINT_COUNT),
  modelVersion: z.string().min(1),
  /** What produced the reply, as a noun phrase that the student reads after "from". */
  sourceLabel: z.string().min(1),
  /** Identifies the server's cached key, so that a student can flag it. */
  keyId: z.string().optional(),
});
export type GradeTastingResponse = z.infer<typeof gradeTastingResponseSchema>;
