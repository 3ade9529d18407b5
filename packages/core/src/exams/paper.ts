import { z } from 'zod';
import { addMinutes, isPastDeadline, type Moment } from '../calendar';
import { MIN_ANSWER_LENGTH, type WrittenQuestion } from '../content';
import { LEVEL_LABELS, levelSchema, type Level } from '../grid';
import { createRecordDates, datedRecordSchema } from '../record';
import {
  applySelfMark,
  markableAnswerSchema,
  quizItemSchema,
  requestMarking,
  setAnswerUngraded,
  type MarkableAnswer,
  type QuizItem,
} from '../study';
import { PAPER_FORMATS } from './formats';

/**
 * A paper holds its answers and their marks, so that handing it in or deleting it is one write.
 * A question index counts through `quizItems` and then through `writtenAnswers`.
 */
export const mockPaperSchema = datedRecordSchema.extend({
  level: levelSchema,
  deadline: z.iso.datetime(),
  /** When it was handed in; never after `deadline`. */
  endedAt: z.iso.datetime().optional(),
  /** When an answer last changed. Absent from a blank paper, and from one that an older build stored. */
  lastAnsweredAt: z.iso.datetime().optional(),
  quizItems: z.array(quizItemSchema),
  writtenAnswers: z.array(markableAnswerSchema),
  /** The question on screen. */
  questionIndex: z.int().nonnegative(),
  flaggedIndexes: z.array(z.int().nonnegative()),
});
export type MockPaper = z.infer<typeof mockPaperSchema>;

export interface PaperQuestions {
  quizItems: QuizItem[];
  writtenQuestions: WrittenQuestion[];
}

/** The clock starts at `now`. */
export function createPaper(
  id: string,
  { id: userId, level }: { id: string; level: Level },
  { quizItems, writtenQuestions }: PaperQuestions,
  now: Moment,
): MockPaper {
  return {
    id,
    userId,
    ...createRecordDates(now),
    level,
    deadline: addMinutes(now.instant, PAPER_FORMATS[level].durationMinutes),
    quizItems,
    writtenAnswers: writtenQuestions.map((question) => ({
      question,
      answer: '',
      status: 'ungraded',
      updatedAt: now.instant,
    })),
    questionIndex: 0,
    flaggedIndexes: [],
  };
}

export function getPaperTitle({ level }: Pick<MockPaper, 'level'>): string {
  return `${LEVEL_LABELS[level]} mock`;
}

export type PaperStatus = 'running' | 'waiting' | 'ungraded' | 'graded';

/** `waiting` as long as any written answer waits for the grading service. */
export function getPaperStatus({ endedAt, writtenAnswers }: MockPaper): PaperStatus {
  if (endedAt === undefined) return 'running';
  if (writtenAnswers.some(({ status }) => status === 'waiting')) return 'waiting';
  return writtenAnswers.every(({ mark }) => mark) ? 'graded' : 'ungraded';
}

export function isLongEnoughToMark({ answer }: MarkableAnswer): boolean {
  return answer.trim().length >= MIN_ANSWER_LENGTH;
}

export interface QuestionState {
  index: number;
  isAnswered: boolean;
  isFlagged: boolean;
}

export function listQuestionStates(paper: MockPaper): QuestionState[] {
  return [
    ...paper.quizItems.map(({ answer }) => answer !== null),
    ...paper.writtenAnswers.map(isLongEnoughToMark),
  ].map((isAnswered, index) => ({
    index,
    isAnswered,
    isFlagged: paper.flaggedIndexes.includes(index),
  }));
}

export function countQuestions({ quizItems, writtenAnswers }: MockPaper): number {
  return quizItems.length + writtenAnswers.length;
}

export type PaperEdit = { questionIndex: number } & (
  | { type: 'open' }
  | { type: 'choose'; optionIndex: number }
  | { type: 'write'; text: string }
  | { type: 'flag'; isFlagged: boolean }
);

function getEditChanges(paper: MockPaper, edit: PaperEdit, now: Moment): Partial<MockPaper> {
  const { questionIndex } = edit;
  switch (edit.type) {
    case 'open':
      return { questionIndex };
    case 'choose':
      return {
        lastAnsweredAt: now.instant,
        quizItems: paper.quizItems.map((item, index) =>
          index === questionIndex ? { ...item, answer: edit.optionIndex } : item,
        ),
      };
    case 'write':
      return {
        lastAnsweredAt: now.instant,
        writtenAnswers: paper.writtenAnswers.map((item, index) =>
          paper.quizItems.length + index === questionIndex ? { ...item, answer: edit.text } : item,
        ),
      };
    case 'flag': {
      const otherIndexes = paper.flaggedIndexes.filter((index) => index !== questionIndex);
      return { flaggedIndexes: edit.isFlagged ? [...otherIndexes, questionIndex] : otherIndexes };
    }
  }
}

/** Returns `paper` itself once it is handed in or past its deadline. */
export function editPaper(paper: MockPaper, edit: PaperEdit, now: Moment): MockPaper {
  if (paper.endedAt !== undefined || isPastDeadline(paper, now)) return paper;
  return { ...paper, ...getEditChanges(paper, edit, now), updatedAt: now.instant };
}

/** Ends the paper, once. A written answer that is too short to mark scores 0 and is never sent. */
export function submitPaper(paper: MockPaper, hasAiConsent: boolean, now: Moment): MockPaper {
  if (paper.endedAt !== undefined) return paper;
  return {
    ...paper,
    updatedAt: now.instant,
    endedAt: isPastDeadline(paper, now) ? paper.deadline : now.instant,
    writtenAnswers: paper.writtenAnswers.map((draft) => {
      const answer = { ...draft, answer: draft.answer.trim() };
      if (!isLongEnoughToMark(answer)) return applySelfMark(answer, [], now);
      return hasAiConsent
        ? requestMarking(answer, now)
        : setAnswerUngraded(answer, 'noConsent', now);
    }),
  };
}

/** Changes the marking of a submitted paper. Returns `paper` itself if no answer changes. */
export function updateWrittenAnswers(
  paper: MockPaper,
  getNext: (answer: MarkableAnswer, answerIndex: number) => MarkableAnswer,
  now: Moment,
): MockPaper {
  if (paper.endedAt === undefined) return paper;
  const writtenAnswers = paper.writtenAnswers.map(getNext);
  const hasChanged = writtenAnswers.some((answer, index) => answer !== paper.writtenAnswers[index]);
  return hasChanged ? { ...paper, writtenAnswers, updatedAt: now.instant } : paper;
}

/** Queues each ungraded answer for AI marking. */
export function requestPaperMarking(paper: MockPaper, now: Moment): MockPaper {
  return updateWrittenAnswers(
    paper,
    (answer) => (answer.status === 'ungraded' ? requestMarking(answer, now) : answer),
    now,
  );
}
