import { countDaysBetween, type Day } from '../calendar';
import { getProgressByCardId, INTERVAL_DAYS_BY_BOX, type CardReviewSummary } from '../study';

/** The most that a day asks for, however far behind the student is. */
const MAX_DAILY_CARDS = 80;
const PACE_STEP = 5;
/** Bounds the simulation, which a mistyped year would otherwise run for millions of days. */
const MAX_FORECAST_DAYS = 730;
/** The forecast assumes that every fifth card is missed. */
const REVIEWS_PER_MISS = 5;
const INTERVAL_DAYS = Object.values(INTERVAL_DAYS_BY_BOX);

export interface CardPace {
  /** The cards a day, reviews included, that reach every card before the exam's eve. */
  requiredCount: number;
  /** `requiredCount`, up to `MAX_DAILY_CARDS`. */
  targetCount: number;
  reviewedTodayCount: number;
  /** As of this morning, like `dueCount`. */
  unseenCount: number;
  dueCount: number;
}

interface ScheduledCard {
  /** Zero-based. */
  boxIndex: number;
  /** Days from today; 0 when due or overdue. */
  dueOffset: number;
}

interface DeckState {
  scheduledCards: ScheduledCard[];
  unseenCount: number;
  dayCount: number;
}

/** Simulates `dailyCount` cards a day, with due cards taken before new ones, as a round does. */
function coversDeck({ scheduledCards, unseenCount, dayCount }: DeckState, dailyCount: number) {
  const boxIndexesByDay = Array.from({ length: dayCount }, (): number[] => []);
  for (const { boxIndex, dueOffset } of scheduledCards) boxIndexesByDay[dueOffset]?.push(boxIndex);
  const dueQueue: number[] = [];
  let remainingCount = unseenCount;
  let reviewCount = 0;

  for (const [dayOffset, dueBoxIndexes] of boxIndexesByDay.entries()) {
    dueQueue.push(...dueBoxIndexes);
    const round = dueQueue.splice(0, dailyCount);
    const newCount = Math.min(remainingCount, dailyCount - round.length);
    remainingCount -= newCount;
    if (remainingCount === 0 && dueQueue.length === 0) return true;
    for (const boxIndex of [...round, ...new Array<number>(newCount).fill(0)]) {
      reviewCount += 1;
      const isMissed = reviewCount % REVIEWS_PER_MISS === 0;
      const nextIndex = isMissed ? 0 : Math.min(boxIndex + 1, INTERVAL_DAYS.length - 1);
      boxIndexesByDay[dayOffset + (INTERVAL_DAYS[nextIndex] ?? 0)]?.push(nextIndex);
    }
  }
  return false;
}

/** A binary search for the smallest multiple of `PACE_STEP` that covers the deck. */
function findRequiredCount(deck: DeckState): number {
  let lowSteps = 1;
  let highSteps = Math.ceil((deck.scheduledCards.length + deck.unseenCount) / PACE_STEP);
  while (lowSteps < highSteps) {
    const middleSteps = Math.floor((lowSteps + highSteps) / 2);
    if (coversDeck(deck, middleSteps * PACE_STEP)) highSteps = middleSteps;
    else lowSteps = middleSteps + 1;
  }
  return lowSteps * PACE_STEP;
}

interface CardPaceSource {
  cards: { id: string }[];
  /** Oldest first. */
  reviews: CardReviewSummary[];
  today: Day;
  /** After `today`. */
  examDate: Day;
}

/** Leaves out today's reviews, so that the target holds still while the student works. */
export function planCardPace({ cards, reviews, today, examDate }: CardPaceSource): CardPace {
  const earlierReviews = reviews.filter(({ day }) => day < today);
  const progressByCardId = getProgressByCardId(earlierReviews);
  const seenCards = cards.flatMap(({ id }) => progressByCardId.get(id) ?? []);
  // Every card falls due on the exam's eve, which leaves that day no room for new ones.
  const eveOffset = countDaysBetween(today, examDate) - 1;
  const scheduledCards = seenCards.map(({ box, lastReview }) => {
    const daysLeft = INTERVAL_DAYS_BY_BOX[box] - countDaysBetween(lastReview.day, today);
    return { boxIndex: box - 1, dueOffset: Math.max(0, Math.min(daysLeft, eveOffset)) };
  });
  const unseenCount = cards.length - seenCards.length;
  const dayCount = Math.min(Math.max(1, eveOffset), MAX_FORECAST_DAYS);
  const requiredCount = findRequiredCount({ scheduledCards, unseenCount, dayCount });
  return {
    requiredCount,
    targetCount: Math.min(requiredCount, MAX_DAILY_CARDS),
    reviewedTodayCount: reviews.filter(({ day }) => day === today).length,
    unseenCount,
    dueCount: scheduledCards.filter(({ dueOffset }) => dueOffset === 0).length,
  };
}
