import { countMinutesBetween } from '../calendar';
import { getQuizResult, getWrittenResults, type AttemptSummary } from '../study';
import { getPaperStatus, isLongEnoughToMark, type MockPaper, type PaperStatus } from './paper';
import { getPaperResult, scoreParts } from './score-paper';

/** The answered share of a part at which a paper was sat, whenever its last answer was given. */
const MIN_ANSWERED_RATIO = { withAnswerTime: 0.5, withoutAnswerTime: 0.25 };

/** A paper without the text of its questions and answers. */
export interface PaperSummary extends Pick<MockPaper, 'id' | 'createdAt' | 'day' | 'level'> {
  status: PaperStatus;
  /** False for a running paper and for an abandoned one. */
  wasSat: boolean;
  questionIds: string[];
  /** The paper as one entry of the theory history; null unless it was sat and has a score. */
  attempt: AttemptSummary | null;
}

/** The answered share of the paper's most complete part. */
function getAnsweredRatio({ quizItems, writtenAnswers }: MockPaper): number {
  const parts = [
    quizItems.map(({ answer }) => answer !== null),
    writtenAnswers.map(isLongEnoughToMark),
  ];
  return Math.max(...parts.map((part) => part.filter(Boolean).length / Math.max(1, part.length)));
}

/** A slow student is still answering in the second half of the time; one who left is not. */
export function wasPaperSat(paper: MockPaper): boolean {
  const { createdAt, lastAnsweredAt, deadline, endedAt } = paper;
  const answeredRatio = getAnsweredRatio(paper);
  if (endedAt === undefined || answeredRatio === 0) return false;
  if (lastAnsweredAt === undefined) return answeredRatio >= MIN_ANSWERED_RATIO.withoutAnswerTime;
  return (
    answeredRatio >= MIN_ANSWERED_RATIO.withAnswerTime ||
    countMinutesBetween(createdAt, lastAnsweredAt) >= countMinutesBetween(lastAnsweredAt, deadline)
  );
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
  const wasSat = wasPaperSat(paper);
  return {
    id,
    createdAt,
    day,
    level,
    status: getPaperStatus(paper),
    wasSat,
    questionIds: [...quizItems, ...writtenAnswers].map(({ question }) => question.id),
    attempt: wasSat ? summariseAsAttempt(paper) : null,
  };
}
