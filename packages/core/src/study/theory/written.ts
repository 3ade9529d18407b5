import type { MarkWrittenRequest, MarkWrittenResponse } from '../../api';
import type { Moment } from '../../calendar';
import type { MarkingPoint } from '../../content';
import type { UngradedReason } from '../../grading';
import { calculatePercent } from '../../marks';
import { sumBy } from '../../numbers';
import { createRecordDates } from '../../record';
import type { MarkableAnswer, WrittenAttempt, WrittenMark } from '../attempt';

/** The attempt starts as `waiting`, which queues it for the grading service. */
export function createWrittenAttempt(
  attempt: Pick<WrittenAttempt, 'id' | 'userId' | 'title' | 'question' | 'answer'>,
  now: Moment,
): WrittenAttempt {
  return {
    ...attempt,
    kind: 'written',
    answer: attempt.answer.trim(),
    ...createRecordDates(now),
    status: 'waiting',
  };
}

export function createMarkingRequest({ question, answer }: MarkableAnswer): MarkWrittenRequest {
  const { prompt, points, modelAnswer } = question;
  return { prompt, points, modelAnswer, answer };
}

export function sumMadeMarks(points: MarkingPoint[], madePointIndexes: number[]): number {
  const madePoints = points.filter((_point, index) => madePointIndexes.includes(index));
  return sumBy(madePoints, (point) => point.marks);
}

/** The first mark is final, so a marked answer is returned unchanged. */
function updateUnmarkedAnswer<Answer extends MarkableAnswer>(
  answer: Answer,
  changes: Partial<MarkableAnswer>,
  now: Moment,
): Answer {
  if (answer.mark) return answer;
  return {
    ...answer,
    waitingReason: undefined,
    ungradedReason: undefined,
    ...changes,
    updatedAt: now.instant,
  };
}

function setMark<Answer extends MarkableAnswer>(
  answer: Answer,
  mark: Omit<WrittenMark, 'score'>,
  now: Moment,
): Answer {
  const score = sumMadeMarks(answer.question.points, mark.madePointIndexes);
  const scorePercent = calculatePercent(score, answer.question.maxScore);
  return updateUnmarkedAnswer(
    answer,
    { status: 'graded', mark: { ...mark, score }, scorePercent },
    now,
  );
}

export function requestMarking<Answer extends MarkableAnswer>(answer: Answer, now: Moment): Answer {
  return updateUnmarkedAnswer(answer, { status: 'waiting' }, now);
}

export function setAnswerUngraded<Answer extends MarkableAnswer>(
  answer: Answer,
  ungradedReason: UngradedReason,
  now: Moment,
): Answer {
  return updateUnmarkedAnswer(answer, { status: 'ungraded', ungradedReason }, now);
}

export function applyMarkingReply<Answer extends MarkableAnswer>(
  answer: Answer,
  { madePointIndexes, modelVersion, sourceLabel }: MarkWrittenResponse,
  now: Moment,
): Answer {
  return setMark(answer, { madePointIndexes, source: { modelVersion, sourceLabel } }, now);
}

export function applySelfMark<Answer extends MarkableAnswer>(
  answer: Answer,
  madePointIndexes: number[],
  now: Moment,
): Answer {
  return setMark(answer, { madePointIndexes, source: null }, now);
}
