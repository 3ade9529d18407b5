import { z } from 'zod';
import { answerKeySchema } from '../grid';
import { writeFocusPoints } from './focus-points';
import { scoreSchema, scoreTasting, type ScoringInput } from './score';

/** An answer key and where it came from. */
const sourcedKeySchema = z.object({
  answerKey: answerKeySchema,
  modelVersion: z.string(),
  sourceLabel: z.string(),
  keyId: z.string().optional(),
});
export type SourcedKey = z.infer<typeof sourcedKeySchema> & { focusPoints?: string[] };

export const gradeSchema = z.object({
  ...sourcedKeySchema.shape,
  ...scoreSchema.shape,
  focusPoints: z.array(z.string()),
  gradedAt: z.iso.datetime(),
});
export type Grade = z.infer<typeof gradeSchema>;

/** Focus points are written by rule when `key` brings none. */
export function createGrade(
  calls: Omit<ScoringInput, 'answerKey'>,
  key: SourcedKey,
  gradedAt: string,
): Grade {
  const input = { ...calls, answerKey: key.answerKey };
  const focusPoints = key.focusPoints ?? writeFocusPoints(input);
  return { ...key, ...scoreTasting(input), focusPoints, gradedAt };
}
