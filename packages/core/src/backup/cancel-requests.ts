import type { Moment } from '../calendar';
import type { MockPaper } from '../exams';
import { setAnswerUngraded, type Attempt, type MarkableAnswer } from '../study';
import { markUngraded, resumeGrading, type Tasting } from '../tasting';

// A restored record never waits for the grading service, since the phone that saved it may have
// had it marked. `updatedAt` stays as it is, so that a later backup's marked version still wins.

function getLastUpdate({ updatedAt }: { updatedAt: string }, day: string): Moment {
  return { instant: updatedAt, day };
}

function cancelAnswerRequest<Answer extends MarkableAnswer>(answer: Answer, day: string): Answer {
  if (answer.status !== 'waiting') return answer;
  return setAnswerUngraded(answer, 'studentChoice', getLastUpdate(answer, day));
}

export function cancelTastingRequest(tasting: Tasting): Tasting {
  const lastUpdate = getLastUpdate(tasting, tasting.day);
  const resumed = resumeGrading(tasting, lastUpdate);
  return resumed.status === 'waiting'
    ? markUngraded(resumed, 'studentChoice', lastUpdate)
    : tasting;
}

export function cancelAttemptRequest(attempt: Attempt): Attempt {
  return attempt.kind === 'written' ? cancelAnswerRequest(attempt, attempt.day) : attempt;
}

export function cancelPaperRequests(paper: MockPaper): MockPaper {
  const writtenAnswers = paper.writtenAnswers.map((answer) =>
    cancelAnswerRequest(answer, paper.day),
  );
  return { ...paper, writtenAnswers };
}
