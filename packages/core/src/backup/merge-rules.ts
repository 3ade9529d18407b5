import { getPaperStatus, listQuestionStates, type MockPaper } from '../exams';
import type { Flag } from '../flags';
import {
  getStepProgress,
  GOAL_STEPS,
  type Attempt,
  type ChapterRead,
  type DailyGoal,
  type GoalStep,
} from '../study';
import { copyGrade, isSameWine, type Tasting } from '../tasting';
import { toCanonicalJson } from './canonical-json';

// Every rule is commutative, associative and idempotent, so the order of restores does not matter.
// The one exception is the grade of a tasting whose copies name different wines.

interface Timestamps {
  createdAt: string;
  updatedAt: string;
}

/** Compared element by element; the first difference decides, and the greater value wins. */
type Rank = (boolean | number | string)[];

function compareRanks(first: Rank, second: Rank): number {
  for (const [index, value] of first.entries()) {
    const otherValue = second[index] ?? value;
    if (value !== otherValue) return value > otherValue ? 1 : -1;
  }
  return 0;
}

/** Breaks a tie the same way on every phone, in favour of the version that holds more. */
function getContentRank(value: unknown): Rank {
  const json = toCanonicalJson(value);
  return [json.length, json];
}

function selectByRank<Value>(first: Value, second: Value, getRank: (value: Value) => Rank) {
  const order =
    compareRanks(getRank(first), getRank(second)) ||
    compareRanks(getContentRank(first), getContentRank(second));
  return order >= 0 ? first : second;
}

function mergeTimestamps(first: Timestamps, second: Timestamps): Timestamps {
  return {
    createdAt: selectByRank(first.createdAt, second.createdAt, (instant) => [-Date.parse(instant)]),
    updatedAt: selectByRank(first.updatedAt, second.updatedAt, (instant) => [Date.parse(instant)]),
  };
}

export function selectNewerRecord<Stored extends Timestamps>(
  first: Stored,
  second: Stored,
): Stored {
  return selectByRank(first, second, ({ updatedAt }) => [Date.parse(updatedAt)]);
}

/** Each source's key replaces the keys of those before it. */
const KEY_SOURCES = ['styleGuide', 'service', 'tutor'];

function getGradeRank({ grade }: Tasting): Rank {
  if (!grade) return [-1];
  return [KEY_SOURCES.indexOf(grade.localSource ?? 'service'), Date.parse(grade.gradedAt)];
}

// In the next three rules, a record that waits on this phone outranks its own restored copy,
// whose request was cancelled.

/** The newer calls are kept with the higher-ranked key, unless that key is of another wine. */
export function mergeTastings(first: Tasting, second: Tasting): Tasting {
  const selected = selectByRank(first, second, (tasting) => [
    tasting.wine !== undefined,
    Date.parse(tasting.updatedAt),
    tasting.status === 'waiting' || tasting.isGradingPaused === true,
  ]);
  const other = selected === first ? second : first;
  if (compareRanks(getGradeRank(selected), getGradeRank(other)) >= 0) return selected;
  const hasSameWine = selected.wine && other.wine && isSameWine(selected.wine, other.wine);
  return hasSameWine ? copyGrade(selected, other) : selected;
}

/** A mark is final, so a later failure to get one on another phone does not remove it. */
export function mergeAttempts(first: Attempt, second: Attempt): Attempt {
  return selectByRank(first, second, ({ updatedAt, status }) => [
    status === 'graded',
    Date.parse(updatedAt),
    status === 'waiting',
  ]);
}

/** A half-done copy is handed in by itself at its deadline, and must not replace the whole paper. */
export function mergePapers(first: MockPaper, second: MockPaper): MockPaper {
  return selectByRank(first, second, (paper) => [
    paper.endedAt ? listQuestionStates(paper).filter(({ isAnswered }) => isAnswered).length : -1,
    paper.writtenAnswers.filter(({ mark }) => mark).length,
    Date.parse(paper.updatedAt),
    getPaperStatus(paper) === 'waiting',
  ]);
}

export function mergeChapterReads(first: ChapterRead, second: ChapterRead): ChapterRead {
  return { ...selectNewerRecord(first, second), ...mergeTimestamps(first, second) };
}

function getStepRank(goal: DailyGoal, step: GoalStep): Rank {
  const state = goal[step];
  if (!state) return [-1];
  const { isDone, doneCount } = getStepProgress(goal, step);
  return [
    isDone ? Infinity : doneCount,
    Date.parse(state.startedAt),
    // The answers of a deleted quiz stay erased.
    state.items.length === 0,
    ...getContentRank(state),
  ];
}

/** Each step comes from the version that got further in it. */
export function mergeDailyGoals(first: DailyGoal, second: DailyGoal): DailyGoal {
  let merged = { ...selectNewerRecord(first, second), ...mergeTimestamps(first, second) };
  for (const step of GOAL_STEPS) {
    const state = selectByRank(first, second, (goal) => getStepRank(goal, step))[step];
    if (state) merged = { ...merged, [step]: state };
  }
  return merged;
}

export function mergeFlags(first: Flag, second: Flag): Flag {
  return selectByRank(first, second, ({ status }) => [status === 'sent']);
}

export function selectEarlierRecord<Stored extends { createdAt: string }>(
  first: Stored,
  second: Stored,
) {
  return selectByRank(first, second, ({ createdAt }) => [-Date.parse(createdAt)]);
}
