import type { Day } from '../../calendar';
import { shuffleItems, type Random } from '../../random';
import type { CardReviewSummary } from './card-review';
import { isCourseCard, type DeckCard } from './card-round';
import { getDueDate, getProgressByCardId } from './card-schedule';

/** While new own cards wait, they get at least one in this many cards of a round. */
const OWN_CARD_INTERVAL = 5;

export interface Deck {
  cards: DeckCard[];
  /** Oldest first. */
  reviews: CardReviewSummary[];
  studiedChapterIds: ReadonlySet<string>;
  today: Day;
  examDate: Day | null;
}

interface ReviewedCard {
  card: DeckCard;
  dueDate: Day;
  lastReview: CardReviewSummary;
}

/** The opened chapters among `chapters`, or the first one when none was opened. */
export function getStudiedChapterIds(
  chapters: { id: string }[],
  openedChapterIds: string[],
): Set<string> {
  const chapterIds = chapters.map(({ id }) => id);
  const studiedIds = chapterIds.filter((id) => openedChapterIds.includes(id));
  return new Set(studiedIds.length > 0 ? studiedIds : chapterIds.slice(0, 1));
}

function sortCardsByDate(entries: ReviewedCard[], getDate: (entry: ReviewedCard) => string) {
  return entries
    .map((entry) => ({ card: entry.card, timeMs: Date.parse(getDate(entry)) }))
    .sort((a, b) => a.timeMs - b.timeMs)
    .map(({ card }) => card);
}

/** Puts every card of the deck in one queue. New own cards keep their order in `cards`. */
export function buildCardQueues({ cards, reviews, studiedChapterIds, today, examDate }: Deck) {
  const progressByCardId = getProgressByCardId(reviews);
  const due: ReviewedCard[] = [];
  const upcoming: ReviewedCard[] = [];
  const reviewedToday: ReviewedCard[] = [];
  const newOwn: DeckCard[] = [];
  const newStudied: DeckCard[] = [];
  const newUnstudied: DeckCard[] = [];

  for (const card of cards) {
    const progress = progressByCardId.get(card.id);
    if (!progress) {
      if (!isCourseCard(card)) newOwn.push(card);
      else if (studiedChapterIds.has(card.chapterId)) newStudied.push(card);
      else newUnstudied.push(card);
      continue;
    }
    const { lastReview } = progress;
    const entry = { card, lastReview, dueDate: getDueDate(progress, today, examDate) };
    if (entry.dueDate <= today) due.push(entry);
    else if (lastReview.day < today) upcoming.push(entry);
    else reviewedToday.push(entry);
  }

  return {
    due: sortCardsByDate(due, ({ dueDate }) => dueDate),
    newOwn,
    newStudied,
    upcoming: sortCardsByDate(upcoming, ({ dueDate }) => dueDate),
    reviewedToday: sortCardsByDate(reviewedToday, ({ lastReview }) => lastReview.createdAt),
    newUnstudied,
  };
}

export type CardQueues = ReturnType<typeof buildCardQueues>;

function interleaveCards(first: DeckCard[], second: DeckCard[]): DeckCard[] {
  const pairs = first.flatMap((card, index) => [card, ...second.slice(index, index + 1)]);
  return [...pairs, ...second.slice(first.length)];
}

/**
 * Due cards first, then new own and course cards in turn. The other queues make up `count`, so a
 * round is never short.
 */
export function drawCards(queues: CardQueues, count: number, random: Random): DeckCard[] {
  const reservedCount = Math.min(queues.newOwn.length, Math.floor(count / OWN_CARD_INTERVAL));
  return [
    ...queues.due.slice(0, count - reservedCount),
    ...queues.newOwn.slice(0, reservedCount),
    ...interleaveCards(shuffleItems(queues.newStudied, random), queues.newOwn.slice(reservedCount)),
    ...queues.upcoming,
    ...queues.reviewedToday,
    ...queues.newUnstudied,
  ].slice(0, count);
}
