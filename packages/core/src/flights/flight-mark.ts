import {
  examMark,
  getBlindGrid,
  getBlindScore,
  hasExamMark,
  sumMarks,
  type ExamMark,
  type MarkTotal,
  type Tasting,
} from '../tasting';

/** The exam-style mark of the blind calls. Undefined until graded, and at Level 2. */
export function getBlindExamMark(tasting: Tasting): ExamMark | undefined {
  const { level, wine, grade } = tasting;
  if (!grade || !hasExamMark(level)) return undefined;
  return examMark({ level, grid: getBlindGrid(tasting), wine, answerKey: grade.answerKey });
}

function getBlindPoints(tasting: Tasting): MarkTotal | undefined {
  const score = getBlindScore(tasting);
  return score && sumMarks([{ earned: score.totalEarned, possible: score.totalPossible }]);
}

/** What a glass adds to its flight: its exam-style mark, or its score at Level 2. */
export function getGlassMark(tasting: Tasting): MarkTotal | undefined {
  return getBlindExamMark(tasting) ?? getBlindPoints(tasting);
}

/** A total of some of the glasses would pass or fail the student on part of the paper. */
function sumWhenComplete(marks: (MarkTotal | undefined)[]): MarkTotal | undefined {
  const isComplete = marks.length > 0 && marks.every((mark) => mark !== undefined);
  return isComplete ? sumMarks(marks) : undefined;
}

/** Undefined until every glass is graded. */
export function getFlightMark(glasses: Tasting[]): MarkTotal | undefined {
  return sumWhenComplete(glasses.map(getGlassMark));
}

/** The sum of the tasting scores. Undefined until every glass is graded. */
export function getFlightScore(glasses: Tasting[]): MarkTotal | undefined {
  return sumWhenComplete(glasses.map(getBlindPoints));
}
