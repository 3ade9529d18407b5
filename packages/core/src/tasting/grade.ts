import { z } from 'zod';
import { answerKeySchema } from '../grid';
import { writeFocusPoints } from './focus-points';
import { scoreSchema, scoreTasting, type ScoringInput } from './score';

const keyStyleSchema = z.object({
  id: z.string(),
  matchedBy: z.enum(['appellation', 'region', 'country', 'grape']),
  isApproximate: z.boolean(),
});
export type KeyStyle = z.infer<typeof keyStyleSchema>;

/** An answer key and where it came from. */
const sourcedKeySchema = z.object({
  answerKey: answerKeySchema,
  modelVersion: z.string(),
  sourceLabel: z.string(),
  keyId: z.string().optional(),
  /** Absent for a key from the grading service. */
  localSource: z.enum(['styleGuide', 'tutor']).optional(),
  /** The style behind a key from the style guide. */
  keyStyle: keyStyleSchema.optional(),
});
export type SourcedKey = z.infer<typeof sourcedKeySchema> & { focusPoints?: string[] };

export const gradeSchema = z.object({
  ...sourcedKeySchema.shape,
  ...scoreSchema.shape,
  focusPoints: z.array(z.string()),
  /** True while `focusPoints` are the grading service's, and not written by rule. */
  hasServiceFeedback: z.boolean().optional(),
  /** The grading service's focus points, kept while the calls differ from their `lines`. */
  outdatedFeedback: z
    .object({ focusPoints: z.array(z.string()), lines: scoreSchema.shape.lines })
    .optional(),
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
  const hasServiceFeedback = key.focusPoints !== undefined;
  return { ...key, ...scoreTasting(input), focusPoints, hasServiceFeedback, gradedAt };
}

/** Marks `calls` against the key of `grade`. The service's focus points hold only for its lines. */
export function rescoreGrade(
  calls: Omit<ScoringInput, 'answerKey'>,
  grade: Grade,
  gradedAt: string,
): Grade {
  const { focusPoints, lines, outdatedFeedback, ...key } = grade;
  const rescored = createGrade(calls, key, gradedAt);
  const feedback = grade.hasServiceFeedback ? { focusPoints, lines } : outdatedFeedback;
  if (!feedback) return rescored;
  const hasSameCalls = rescored.lines.every(
    ({ userValue }, index) => userValue === feedback.lines[index]?.userValue,
  );
  return hasSameCalls
    ? { ...rescored, focusPoints: feedback.focusPoints, hasServiceFeedback: true }
    : { ...rescored, outdatedFeedback: feedback };
}
