import type { ContentPack, Mcq, WrittenQuestion } from '../content';
import type { Level } from '../grid';
import { shuffleItems, type Random } from '../random';
import { createQuizItem, type LatestResults, sortLeastRecentFirst } from '../study';
import { countSectionQuestions, isInSection, PAPER_FORMATS } from './formats';
import type { PaperQuestions } from './paper';
import type { PaperSummary } from './paper-summary';

interface PaperSource {
  level: Level;
  course: Pick<ContentPack, 'mcqs' | 'writtenQs'>;
  results: LatestResults;
  /** Oldest first. */
  pastPapers: Pick<PaperSummary, 'questionIds'>[];
}

/** Unseen questions first, then those met only in quizzes, then those of the oldest papers. */
function sortLeastSeenFirst<Question extends { id: string }>(
  questions: Question[],
  { results, pastPapers }: PaperSource,
  random: Random,
): Question[] {
  const paperIndexes = new Map(
    pastPapers.flatMap(({ questionIds }, index) => questionIds.map((id) => [id, index] as const)),
  );
  const getPaperIndex = ({ id }: Question) => paperIndexes.get(id) ?? -1;
  return sortLeastRecentFirst(questions, results, random).sort(
    (a, b) => getPaperIndex(a) - getPaperIndex(b),
  );
}

/** A written question has no topic, so its chapter's multiple-choice questions decide. */
function isTastingChapter(chapterId: string, mcqs: Mcq[]): boolean {
  const questions = mcqs.filter((question) => question.chapterId === chapterId);
  return questions.filter(({ topic }) => topic === 'tasting').length > questions.length / 2;
}

/** Theory questions of the paper's own level, each from a different chapter. */
function drawWrittenQuestions(source: PaperSource, random: Random): WrittenQuestion[] {
  const { level, course } = source;
  const candidates = course.writtenQs.filter((question) => question.level === level);
  const questions: WrittenQuestion[] = [];
  for (const candidate of sortLeastSeenFirst(candidates, source, random)) {
    if (questions.length === PAPER_FORMATS[level].writtenQuestionCount) break;
    const isChapterUsed = questions.some(({ chapterId }) => chapterId === candidate.chapterId);
    if (isChapterUsed || isTastingChapter(candidate.chapterId, course.mcqs)) continue;
    questions.push(candidate);
  }
  return questions;
}

/** Null when the course has too few questions for a whole paper. */
export function drawPaperQuestions(source: PaperSource, random: Random): PaperQuestions | null {
  const { sections, writtenQuestionCount } = PAPER_FORMATS[source.level];
  const mcqs = sections.flatMap((section) => {
    const candidates = source.course.mcqs.filter((question) => isInSection(question, section));
    return sortLeastSeenFirst(candidates, source, random).slice(0, section.questionCount);
  });
  const writtenQuestions = drawWrittenQuestions(source, random);
  if (mcqs.length < countSectionQuestions(sections)) return null;
  if (writtenQuestions.length < writtenQuestionCount) return null;
  const quizItems = shuffleItems(mcqs, random).map((question) => createQuizItem(question, random));
  return { quizItems, writtenQuestions };
}
