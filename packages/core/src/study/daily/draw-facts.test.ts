import { expect, test } from 'vitest';
import { createDailyGoal, drawFacts, summariseDailyGoal } from '.';
import { addDays } from '../../calendar';
import { createSeededRandom } from '../../random';
import { buildFacts, buildGoal, buildMoment } from './test';

const FACTS = [...buildFacts(40, 'rhone'), ...buildFacts(9, 'loire')];

/** The ids that a student reads, given the facts of each day's course. */
function simulateReading(factsByDay) {
  const random = createSeededRandom(1);
  const studiedChapterIds = new Set(['loire']);
  const pastGoals = [];
  for (const [dayIndex, facts] of factsByDay.entries()) {
    const now = buildMoment(addDays('2027-01-01', dayIndex));
    const goal = createDailyGoal('sample', now.day, now);
    for (const step of ['morning', 'evening']) {
      const items = drawFacts({ facts, goal, pastGoals, studiedChapterIds }, step, random);
      goal[step] = { items, readCount: items.length };
    }
    pastGoals.push(summariseDailyGoal(goal));
  }
  return pastGoals.flatMap(({ seenFactIds }) => seenFactIds);
}

test('no fact repeats until all have been seen, cycle after cycle', () => {
  const ids = simulateReading(Array(30).fill(FACTS));
  const distinctCounts = ids
    .slice(FACTS.length)
    .map((_, index) => new Set(ids.slice(index, index + FACTS.length)).size);
  expect(new Set(distinctCounts)).toEqual(new Set([FACTS.length]));
});

test('the facts of studied chapters come first', () => {
  const firstIds = simulateReading([FACTS, FACTS]).slice(0, 9);
  expect(firstIds.filter((id) => id.startsWith('loire'))).toHaveLength(9);
});

test('facts that a new pack adds are shown once, however often the others were seen', () => {
  const newFacts = [...FACTS, ...buildFacts(3, 'jura')];
  const ids = simulateReading([...Array(30).fill(FACTS), ...Array(5).fill(newFacts)]);
  expect(ids.filter((id) => id.startsWith('jura'))).toHaveLength(3);
});

test('a fact that was drawn but never shown is still unseen', () => {
  const { seenFactIds } = summariseDailyGoal(buildGoal(buildMoment('2027-01-08'), ['morning']));
  expect(seenFactIds).toEqual(['loire-f0', 'loire-f1', 'loire-f2', 'loire-f3']);
});
