import type { Day } from '../../calendar';
import { shuffleItems, type Random } from '../../random';
import type { CardReviewSummary } from './card-review';
import type { DeckCard } from './card-round';
import { getDueDate, getProgressByCardId } from './card-schedule';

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

/** Puts every card of the deck in one queue. A card without a chapter counts as studied. */
export function buildCardQueues({ cards, reviews, studiedChapterIds, today, examDate }: Deck) {
  const progressByCardId = getProgressByCardId(reviews);
  const due: ReviewedCard[] = [];
  const upcoming: ReviewedCard[] = [];
  const reviewedToday: ReviewedCard[] = [];
  const newStudied: DeckCard[] = [];
  const newUnstudied: DeckCard[] = [];

  for (const card of cards) {
    const progress = progressByCardId.get(card.id);
    if (!progress) {
      const isStudied = card.chapterId === undefined || studiedChapterIds.has(card.chapterId);
      (isStudied ? newStudied : newUnstudied).push(card);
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
    newStudied,
    upcoming: sortCardsByDate(upcoming, ({ dueDate }) => dueDate),
    reviewedToday: sortCardsByDate(reviewedToday, ({ lastReview }) => lastReview.createdAt),
    newUnstudied,
  };
}

export type CardQueues = ReturnType<typeof buildCardQueues>;

/** Due cards first, then new ones. The other queues make up `count`, so a round is never short. */
export function drawCards(queues: CardQueues, count: number, random: Random): DeckCard[] {
  return [
    ...queues.due,
    ...shuffleItems(queues.newStudied, random),
    ...queues.upcoming,
    ...queues.reviewedToday,
    ...queues.newUnstudied,
  ].slice(0, count);
}
