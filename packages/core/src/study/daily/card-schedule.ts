import { addDays, type Day } from '../../calendar';
import type { CardResult, CardReviewSummary } from './card-review';

const FIRST_BOX = 1;
const LAST_BOX = 5;
export const INTERVAL_DAYS_BY_BOX = { 1: 1, 2: 3, 3: 7, 4: 14, 5: 30 };
type Box = keyof typeof INTERVAL_DAYS_BY_BOX;

export interface CardProgress {
  box: Box;
  lastReview: CardReviewSummary;
}

function getNextBox(progress: CardProgress | undefined, result: CardResult, day: Day): Box {
  if (result === 'missed') return FIRST_BOX;
  const box = progress?.box ?? FIRST_BOX;
  // Otherwise one evening's cramming of a small deck would put it away for a month.
  const isRepeat = progress?.lastReview.day === day && progress.lastReview.result === 'knew';
  return isRepeat ? box : (Math.min(box + 1, LAST_BOX) as Box);
}

/** Replays `reviews`, oldest first. A card that was never reviewed has no entry. */
export function getProgressByCardId(reviews: CardReviewSummary[]): Map<string, CardProgress> {
  const progressByCardId = new Map<string, CardProgress>();
  for (const review of reviews) {
    const box = getNextBox(progressByCardId.get(review.cardId), review.result, review.day);
    progressByCardId.set(review.cardId, { box, lastReview: review });
  }
  return progressByCardId;
}

/** No later than the eve of a coming exam, unless the card was already reviewed by then. */
export function getDueDate(
  { box, lastReview }: CardProgress,
  today: Day,
  examDate: Day | null,
): Day {
  const dueDate = addDays(lastReview.day, INTERVAL_DAYS_BY_BOX[box]);
  if (examDate === null || examDate < today || dueDate < examDate) return dueDate;
  const examEve = addDays(examDate, -1);
  return lastReview.day < examEve ? examEve : dueDate;
}
