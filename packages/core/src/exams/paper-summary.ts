import { getQuizResult, getWrittenResults, type AttemptSummary } from '../study';
import { getPaperStatus, isLongEnoughToMark, type MockPaper, type PaperStatus } from './paper';
import { getPaperResult, scoreParts } from './score-paper';

/** A paper without the text of its questions and answers. */
export interface PaperSummary extends Pick<MockPaper, 'id' | 'createdAt' | 'day' | 'level'> {
  status: PaperStatus;
  questionIds: string[];
  /** The paper as one entry of the theory history; null while it has no score, or no answer. */
  attempt: AttemptSummary | null;
}

function summariseAsAttempt(paper: MockPaper): AttemptSummary | null {
  const { id, day, endedAt, quizItems, writtenAnswers } = paper;
  // Until the written part is marked, the multiple-choice part stands for the paper.
  const score = getPaperResult(paper) ?? scoreParts(paper)[0]?.score;
  // A question after the last answered one was not reached, so it says nothing about knowledge.
  const reachedCount = quizItems.map(({ answer }) => answer !== null).lastIndexOf(true) + 1;
  const results = [
    ...quizItems.slice(0, reachedCount).map(getQuizResult),
    ...writtenAnswers.filter(isLongEnoughToMark).flatMap(getWrittenResults),
  ];
  if (endedAt === undefined || !score || results.length === 0) return null;
  const kind = quizItems.length > 0 ? 'mcq' : 'written';
  return { id, createdAt: endedAt, day, kind, scorePercent: score.percent, results };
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
    attempt: summariseAsAttempt(paper),
  };
}
