import type { Day } from '../calendar';
import type { ContentPack, Mcq } from '../content';
import type { Level } from '../grid';
import { sumBy } from '../numbers';
import type { AttemptSummary } from '../study';
import { collectEvidence, type QuestionEvidence } from './evidence';
import { countSectionQuestions, isInSection, PAPER_FORMATS } from './formats';

export const MIN_READINESS_QUESTIONS = 40;
const MIN_SECTION_QUESTIONS = 3;
/** No estimate is given while more of the paper than this is untested. */
const MAX_UNTESTED_SHARE = 0.25;
const MIN_WRITTEN_QUESTIONS = 3;

/** Each section starts from the student's overall rate, worth this many answers. */
const PRIOR_WEIGHT = 3;
/** The assumed standard deviation of a student's skill between the chapters of a section. */
const CHAPTER_DEVIATION = 0.1;
/** That of a 90% rate, so that a short perfect record does not shrink the range to nothing. */
const MIN_ANSWER_VARIANCE = 0.09;
/** The z-score of a two-sided 90% interval. */
const RANGE_Z_SCORE = 1.645;

type AnsweredQuestion = QuestionEvidence & { chapterId: string };

export interface ScoreEstimate {
  percent: number;
  lowPercent: number;
  highPercent: number;
}

export interface Readiness {
  /** The distinct multiple-choice questions that the estimate rests on. */
  answeredCount: number;
  /** Null with too little evidence. */
  estimate: ScoreEstimate | null;
  /** `percent` is null for an untested section. */
  sections: { title: string; questionCount: number; percent: number | null }[];
  /** The average of first answers to written questions; null with too few. */
  written: { percent: number; answeredCount: number } | null;
}

interface ReadinessSource {
  level: Level;
  course: Pick<ContentPack, 'mcqs' | 'writtenQs'>;
  /** Oldest first. */
  attempts: Pick<AttemptSummary, 'day' | 'results'>[];
  today: Day;
}

function getFirstAnswerRate(answers: AnsweredQuestion[], priorRate = 0, priorWeight = 0): number {
  const earned = sumBy(answers, ({ first }) => first.score * first.weight);
  const possible = sumBy(answers, ({ first }) => first.weight);
  return (earned + priorRate * priorWeight) / (possible + priorWeight);
}

/** Grows as the chapters of `answers` become less representative of those of `questions`. */
function getCoverageVariance(questions: Mcq[], answers: AnsweredQuestion[]): number {
  const shareGaps = new Map<string, number>();
  for (const { chapterId } of questions) {
    shareGaps.set(chapterId, (shareGaps.get(chapterId) ?? 0) + 1 / questions.length);
  }
  for (const { chapterId } of answers) {
    shareGaps.set(chapterId, (shareGaps.get(chapterId) ?? 0) - 1 / answers.length);
  }
  return sumBy([...shareGaps.values()], (gap) => (gap * CHAPTER_DEVIATION) ** 2);
}

/**
 * First answers predict the unseen questions. A later answer speaks only for its own question,
 * so learning one quiz by heart is worth no more than its share of the section.
 */
function estimateSection(questions: Mcq[], answers: AnsweredQuestion[], overallRate: number) {
  const unseenRate = getFirstAnswerRate(answers, overallRate, PRIOR_WEIGHT);
  const rate =
    unseenRate + sumBy(answers, ({ latest }) => (latest.score - unseenRate) / questions.length);
  const evidenceWeight = sumBy(answers, ({ latest }) => latest.weight) + PRIOR_WEIGHT;
  const answerVariance = Math.max(MIN_ANSWER_VARIANCE, unseenRate * (1 - unseenRate));
  const samplingVariance = answerVariance / (evidenceWeight + 1);
  return { rate, variance: samplingVariance + getCoverageVariance(questions, answers) };
}

function createEstimate(rate: number, variance: number): ScoreEstimate {
  const margin = RANGE_Z_SCORE * Math.sqrt(variance);
  return {
    percent: Math.round(100 * rate),
    lowPercent: Math.round(100 * Math.max(0, rate - margin)),
    highPercent: Math.round(100 * Math.min(1, rate + margin)),
  };
}

function summariseWrittenAnswers(answers: AnsweredQuestion[]): Readiness['written'] {
  if (answers.length < MIN_WRITTEN_QUESTIONS) return null;
  const percent = Math.round(100 * getFirstAnswerRate(answers));
  return { percent, answeredCount: answers.length };
}

export function estimateReadiness({ level, course, attempts, today }: ReadinessSource): Readiness {
  const evidenceById = collectEvidence(attempts, today);
  const listAnsweredQuestions = (
    questions: { id: string; chapterId: string }[],
  ): AnsweredQuestion[] =>
    questions.flatMap(({ id, chapterId }) => {
      const evidence = evidenceById.get(id);
      return evidence ? { ...evidence, chapterId } : [];
    });

  // The Diploma has no multiple-choice paper, so its recall is weighted as at Level 3.
  const paperSections = PAPER_FORMATS[level === 'DIP' ? 'L3' : level].sections;
  const samples = paperSections.map((section) => {
    const questions = course.mcqs.filter((question) => isInSection(question, section));
    return { section, questions, answers: listAnsweredQuestions(questions) };
  });
  const allAnswers = samples.flatMap(({ answers }) => answers);
  // Laplace's rule of succession adds one right and one wrong answer.
  const overallRate = getFirstAnswerRate(allAnswers, 0.5, 2);
  const sections = samples.map(({ section, questions, answers }) => ({
    ...section,
    ...estimateSection(questions, answers, overallRate),
    share: section.questionCount / countSectionQuestions(paperSections),
    isTested: answers.length >= MIN_SECTION_QUESTIONS,
  }));

  const untestedShare = sumBy(sections, ({ isTested, share }) => (isTested ? 0 : share));
  const hasEnoughEvidence =
    allAnswers.length >= MIN_READINESS_QUESTIONS && untestedShare <= MAX_UNTESTED_SHARE;
  const estimate = createEstimate(
    sumBy(sections, ({ rate, share }) => share * rate),
    sumBy(sections, ({ variance, share }) => share ** 2 * variance),
  );
  return {
    answeredCount: allAnswers.length,
    estimate: hasEnoughEvidence ? estimate : null,
    sections: sections.map(({ title, questionCount, isTested, rate }) => ({
      title,
      questionCount,
      percent: isTested ? Math.round(100 * rate) : null,
    })),
    written: summariseWrittenAnswers(listAnsweredQuestions(course.writtenQs)),
  };
}
