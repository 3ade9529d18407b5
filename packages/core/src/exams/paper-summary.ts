import { summariseAttempt, type Attempt, type AttemptSummary } from '../study';
import {
  getPaperStatus,
  getPaperTitle,
  isLongEnoughToMark,
  type MockPaper,
  type PaperStatus,
} from './paper';
import { scoreQuizItems } from './score-paper';

/** A paper without the text of its questions and answers. */
export interface PaperSummary extends Pick<MockPaper, 'id' | 'createdAt' | 'day' | 'level'> {
  status: PaperStatus;
  questionIds: string[];
  /** Its marked parts, as the rest of the student's theory history sees them. */
  attempts: AttemptSummary[];
}

/** A question after the last answered one was not reached, so it says nothing about knowledge. */
function listAttempts(paper: MockPaper): Attempt[] {
  const { id, userId, day, endedAt, updatedAt, quizItems, writtenAnswers } = paper;
  if (endedAt === undefined) return [];
  const base = { userId, day, createdAt: endedAt, updatedAt, title: getPaperTitle(paper) };
  const attempts = writtenAnswers
    .filter(isLongEnoughToMark)
    .map((answer): Attempt => ({
      ...base,
      ...answer,
      id: `${id}/${answer.question.id}`,
      kind: 'written',
    }));
  const reachedCount = quizItems.map(({ answer }) => answer !== null).lastIndexOf(true) + 1;
  if (reachedCount === 0) return attempts;
  const items = quizItems.slice(0, reachedCount);
  const scorePercent = scoreQuizItems(quizItems).percent;
  return [{ ...base, id, kind: 'mcq', status: 'graded', items, scorePercent }, ...attempts];
}

export function summarisePaper(paper: MockPaper): PaperSummary {
  const { id, createdAt, day, level, quizItems, writtenAnswers } = paper;
  return {
    id,
    createdAt,
    day,
    level,
    status: getPaperStatus(paper),
    questionIds: [...quizItems, ...writtenAnswers].map(({ question }) => question.id),
    attempts: listAttempts(paper).flatMap((attempt) => summariseAttempt(attempt) ?? []),
  };
}
