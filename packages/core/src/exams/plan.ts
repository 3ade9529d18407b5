import { addDays, type Day } from '../calendar';
import type { Chapter, ContentPack } from '../content';
import type { Level } from '../grid';
import { buildCardQueues, type CardReviewSummary, type DeckCard } from '../study';
import { planCardPace, type CardPace } from './card-pace';
import { planMocks, type PlannedMock } from './mock-schedule';
import type { PaperSummary } from './paper-summary';
import { planReading, type ReadingPlan } from './reading-plan';

export interface PlanSource extends Pick<ContentPack, 'chapters'> {
  /** The course's cards and the student's own. */
  cards: DeckCard[];
  level: Level;
  today: Day;
  examDate: Day | null;
  /** The day on which each studied chapter was first opened, by its id. */
  firstReadDays: ReadonlyMap<string, Day>;
  /** Oldest first, like `papers`. */
  reviews: CardReviewSummary[];
  papers: PaperSummary[];
}

export interface StudyPlan {
  reading: ReadingPlan;
  cards: CardPace;
  mocks: PlannedMock[];
}

/**
 * A plan is never stored: each day's follows from what is left, so no backlog can build up.
 * Null unless the exam is after `today`.
 */
export function createStudyPlan({ examDate, ...progress }: PlanSource): StudyPlan | null {
  if (examDate === null || examDate <= progress.today) return null;
  const source = { ...progress, examDate };
  return { reading: planReading(source), cards: planCardPace(source), mocks: planMocks(source) };
}

export type NextStep =
  | { kind: 'resumeMock' | 'markMock'; paperId: string }
  | { kind: 'read'; chapter: Pick<Chapter, 'id' | 'title'> }
  | { kind: 'cards'; cardCount: number }
  | { kind: 'sitMock' | 'checkReadiness' };

/** How many due cards are suggested at a time without a plan. */
const UNPLANNED_CARD_COUNT = 20;
/** How long after a mock its unmarked answers are the next step. */
const MARKING_DAYS = 2;

function countCardsLeft(source: PlanSource, plan: StudyPlan | null): number {
  if (plan) return plan.cards.targetCount - plan.cards.reviewedTodayCount;
  const { due } = buildCardQueues({ ...source, studiedChapterIds: new Set() });
  return Math.min(due.length, UNPLANNED_CARD_COUNT);
}

function findNextChapter(source: PlanSource, plan: StudyPlan | null) {
  if (plan) return plan.reading.toRead[0];
  if (source.examDate === source.today) return undefined;
  return source.chapters.find(({ id }) => !source.firstReadDays.has(id));
}

/** `plan` is the result of `createStudyPlan(source)`. */
export function chooseNextStep(source: PlanSource, plan: StudyPlan | null): NextStep {
  const lastPaper = source.papers.at(-1);
  if (lastPaper?.status === 'running') return { kind: 'resumeMock', paperId: lastPaper.id };
  const satPaper = source.papers.filter(({ wasSat }) => wasSat).at(-1);
  if (satPaper?.status === 'ungraded' && source.today <= addDays(satPaper.day, MARKING_DAYS)) {
    return { kind: 'markMock', paperId: satPaper.id };
  }
  if (plan?.mocks.some(({ status }) => status === 'due')) return { kind: 'sitMock' };

  const chapter = findNextChapter(source, plan);
  const hasReadToday = [...source.firstReadDays.values()].includes(source.today);
  if (chapter && !hasReadToday) return { kind: 'read', chapter };
  const cardCount = countCardsLeft(source, plan);
  if (cardCount > 0) return { kind: 'cards', cardCount };
  return chapter ? { kind: 'read', chapter } : { kind: 'checkReadiness' };
}
