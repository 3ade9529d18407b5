import type { Level } from '../grid';
import { calculatePercent, type Marks, meetsPassMark } from '../marks';
import { sumBy } from '../numbers';
import { isAnswerCorrect, type MarkableAnswer, type QuizItem } from '../study';
import { isInSection, PAPER_FORMATS, WRITTEN_PART_MARKS } from './formats';
import type { MockPaper } from './paper';

export const BAND_LABELS = {
  fail: 'Not yet',
  pass: 'Pass',
  merit: 'Merit',
  distinction: 'Distinction',
};
export type Band = keyof typeof BAND_LABELS;

export interface PartScore extends Marks {
  percent: number;
}

export interface PaperResult {
  percent: number;
  band: Band;
}

function scoreQuizItems(items: QuizItem[]): PartScore {
  const earned = items.filter(isAnswerCorrect).length;
  return { earned, possible: items.length, percent: calculatePercent(earned, items.length) };
}

/** Null until every answer has a mark. */
export function scoreWrittenAnswers(answers: MarkableAnswer[]): PartScore | null {
  const marks = answers.flatMap(({ mark }) => mark ?? []);
  if (marks.length < answers.length) return null;
  const percent = calculatePercent(
    sumBy(marks, ({ score }) => score),
    sumBy(answers, ({ question }) => question.maxScore),
  );
  return { earned: percent * (WRITTEN_PART_MARKS / 100), possible: WRITTEN_PART_MARKS, percent };
}

/** The parts that the paper has. A part's `score` is null until it is marked. */
export function scoreParts({ quizItems, writtenAnswers }: MockPaper) {
  const parts: { title: string; score: PartScore | null }[] = [];
  if (quizItems.length > 0) {
    parts.push({ title: 'Multiple choice', score: scoreQuizItems(quizItems) });
  }
  if (writtenAnswers.length > 0) {
    parts.push({ title: 'Written', score: scoreWrittenAnswers(writtenAnswers) });
  }
  return parts;
}

export function scoreSections({ level, quizItems }: MockPaper) {
  return PAPER_FORMATS[level].sections.map((section) => ({
    title: section.title,
    score: scoreQuizItems(quizItems.filter(({ question }) => isInSection(question, section))),
  }));
}

export function getBand(level: Level, percent: number): Band {
  const { merit, distinction } = PAPER_FORMATS[level].bands;
  if (percent >= distinction) return 'distinction';
  if (percent >= merit) return 'merit';
  return meetsPassMark(percent) ? 'pass' : 'fail';
}

/** The parts weigh the same, and each must pass. Null until the paper is submitted and marked. */
export function getPaperResult(paper: MockPaper): PaperResult | null {
  const scores = scoreParts(paper).map(({ score }) => score);
  if (paper.endedAt === undefined || !scores.every((score) => score !== null)) return null;
  const percent = calculatePercent(
    sumBy(scores, (score) => score.percent),
    100 * scores.length,
  );
  const hasFailedPart = scores.some((score) => !meetsPassMark(score.percent));
  return { percent, band: hasFailedPart ? 'fail' : getBand(paper.level, percent) };
}
