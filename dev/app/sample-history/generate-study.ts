import type { Chapter, Mcq } from '@coach/core/content';
import { shuffleItems } from '@coach/core/random';
import {
  applySelfMark,
  createCardReview,
  createQuizAttempt,
  createQuizItem,
  createWrittenAttempt,
  type Attempt,
  type CardResult,
  type CardReview,
  type ChapterRead,
  type QuizItem,
} from '@coach/core/study';
import type { Simulation, StudyMoment } from './simulation';

/** The share of the course that is studied by the end, so that some topics stay untested. */
const STUDIED_SHARE = 0.7;
const QUIZ_QUESTION_COUNT = 10;
/** One attempt in this many is a written answer. */
const WRITTEN_INTERVAL = 5;

export function listStudiedChapters({ course }: Simulation, progress: number): Chapter[] {
  return course.chapters.slice(
    0,
    1 + Math.floor(course.chapters.length * STUDIED_SHARE * progress),
  );
}

export function selectByChapters<Item extends { chapterId: string }>(
  items: Item[],
  chapters: Chapter[],
): Item[] {
  const chapterIds = new Set(chapters.map(({ id }) => id));
  return items.filter(({ chapterId }) => chapterIds.has(chapterId));
}

/** Knowledge grows with `progress`, and some chapters stay harder than others. */
function drawSuccess(
  { course, random }: Simulation,
  chapterId: string | undefined,
  progress: number,
): boolean {
  const difficulty = course.chapters.findIndex(({ id }) => id === chapterId) % 4;
  return random() < 0.6 + 0.36 * progress - 0.1 * difficulty;
}

export function drawCardResult(
  simulation: Simulation,
  chapterId: string | undefined,
  progress: number,
): CardResult {
  return drawSuccess(simulation, chapterId, progress) ? 'knew' : 'missed';
}

export function answerQuestion(simulation: Simulation, mcq: Mcq, progress: number): QuizItem {
  const { question } = createQuizItem(mcq, simulation.random);
  if (drawSuccess(simulation, question.chapterId, progress))
    return { question, answer: question.correctIndex };
  const wrongIndexes = [...question.options.keys()].filter(
    (index) => index !== question.correctIndex,
  );
  return { question, answer: simulation.pickItem(wrongIndexes) };
}

function generateQuiz(simulation: Simulation, chapter: Chapter, moment: StudyMoment): Attempt {
  const { course, user, random, createId } = simulation;
  const items = shuffleItems(selectByChapters(course.mcqs, [chapter]), random)
    .slice(0, QUIZ_QUESTION_COUNT)
    .map((question) => answerQuestion(simulation, question, moment.progress));
  return createQuizAttempt(
    { id: createId(), userId: user.id, kind: 'mcq', title: chapter.title, day: moment.day, items },
    moment,
  );
}

/** Undefined for a chapter that has no written question at the student's level. */
function generateWrittenAnswer(
  simulation: Simulation,
  chapter: Chapter,
  moment: StudyMoment,
): Attempt | undefined {
  const { course, user, random, createId } = simulation;
  const [question] = shuffleItems(selectByChapters(course.writtenQs, [chapter]), random);
  if (!question) return undefined;
  const madePoints = question.points.filter(
    (_, index) => index === 0 || drawSuccess(simulation, chapter.id, moment.progress / 2),
  );
  const answer = madePoints.map(({ text }) => text).join(' ');
  const attempt = createWrittenAttempt(
    { id: createId(), userId: user.id, title: chapter.title, question, answer },
    moment,
  );
  const madePointIndexes = madePoints.map((point) => question.points.indexOf(point));
  return applySelfMark(attempt, madePointIndexes, moment);
}

export function generateAttempts(simulation: Simulation, count: number): Attempt[] {
  return simulation.spreadMoments(count).map((moment, index) => {
    const chapter = simulation.pickItem(listStudiedChapters(simulation, moment.progress).slice(-5));
    const isWritten = (index + 1) % WRITTEN_INTERVAL === 0;
    const writtenAnswer = isWritten
      ? generateWrittenAnswer(simulation, chapter, moment)
      : undefined;
    return writtenAnswer ?? generateQuiz(simulation, chapter, moment);
  });
}

export function generateCardReviews(simulation: Simulation, count: number): CardReview[] {
  const { course, user, pickItem, createId } = simulation;
  const decks = course.chapters.map((chapter) => selectByChapters(course.cards, [chapter]));
  return simulation.spreadMoments(count).map((moment) => {
    const studiedCount = listStudiedChapters(simulation, moment.progress).length;
    const card = pickItem(pickItem(decks.slice(0, studiedCount)));
    const result = drawCardResult(simulation, card.chapterId, moment.progress);
    return createCardReview({ id: createId(), userId: user.id, cardId: card.id, result }, moment);
  });
}

export function generateChapterReads(simulation: Simulation): ChapterRead[] {
  const { dayCount, createStudyMoment } = simulation;
  return listStudiedChapters(simulation, 1).map(({ id }, index, chapters) => {
    const { instant } = createStudyMoment(Math.floor((index / chapters.length) * dayCount));
    return { id, createdAt: instant, updatedAt: instant };
  });
}
