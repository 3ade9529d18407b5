import { type Marks, type MarkTotal, sumMarks } from '../marks';
import {
  examMark,
  type ExamMark,
  getBlindGrid,
  getBlindScore,
  hasExamMark,
  type Tasting,
} from '../tasting';

/** The exam-style mark of the blind calls. Undefined until graded, and at Level 2. */
export function getBlindExamMark(tasting: Tasting): ExamMark | undefined {
  const { level, wine, grade } = tasting;
  if (!grade || !hasExamMark(level)) return undefined;
  return examMark({ level, grid: getBlindGrid(tasting), wine, answerKey: grade.answerKey });
}

function getGlassMarks(tasting: Tasting): Marks | undefined {
  if (hasExamMark(tasting.level)) return getBlindExamMark(tasting);
  const score = getBlindScore(tasting);
  return score && { earned: score.totalEarned, possible: score.totalPossible };
}

/**
 * The sum of the exam-style marks, or of the tasting scores at Level 2. Undefined until every
 * glass is graded, since part of a paper can neither pass nor fail.
 */
export function getFlightMark(glasses: Tasting[]): MarkTotal | undefined {
  const marks = glasses.map(getGlassMarks);
  const isComplete = marks.length > 0 && marks.every((mark) => mark !== undefined);
  return isComplete ? sumMarks(marks) : undefined;
}
