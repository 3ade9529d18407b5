import { expect, test } from 'vitest';
import {
  countStreakDays,
  getNextGoalStep,
  getUnfinishedSteps,
  GOAL_STEPS,
  setGoalCard,
  summariseDailyGoal,
} from '.';
import { addDays } from '../../calendar';
import { buildGoal, buildMoment } from './test';

const NOW = buildMoment('2027-01-08');
const completeGoal = buildGoal(NOW, GOAL_STEPS);

function buildSummary(dayOffset, doneSteps = GOAL_STEPS) {
  return summariseDailyGoal(buildGoal(buildMoment(addDays(NOW.day, dayOffset)), doneSteps));
}

test('a new day has every step to do', () => {
  expect(getUnfinishedSteps(null)).toEqual(['morning', 'cards', 'quiz', 'evening']);
});

test('undoing the fifth card reopens its step', () => {
  const undoneCard = { ...completeGoal.cards.items[4], result: null };
  expect(getUnfinishedSteps(setGoalCard(completeGoal, undoneCard, NOW))).toEqual(['cards']);
});

test('the quiz is not done until its attempt is stored', () => {
  const quiz = { ...completeGoal.quiz, isSubmitted: false };
  expect(getUnfinishedSteps({ ...completeGoal, quiz })).toEqual(['quiz']);
});

test.each([
  ['morning', ['cards'], 'quiz'],
  ['quiz', [], 'evening'],
  ['evening', ['morning'], 'cards'],
  ['evening', ['morning', 'cards', 'quiz'], undefined],
])('after %s, with %j done, the next step is %s', (step, doneSteps, expected) => {
  expect(getNextGoalStep(buildGoal(NOW, doneSteps), step)).toBe(expected);
});

test.each([
  ['is 0 with no history', [], 0],
  ['includes today once it is complete', [-2, -1, 0], 3],
  ['stands while today is unfinished', [-2, -1], 2],
  ['ends after a missed day', [-3, -2], 0],
  ['starts again after a gap', [-3, -2, 0], 1],
  ['keeps the day that a flight west turned into tomorrow', [-1, 0, 1], 3],
])('the streak %s', (_, dayOffsets, expected) => {
  expect(
    countStreakDays(
      dayOffsets.map((offset) => buildSummary(offset)),
      NOW.day,
    ),
  ).toBe(expected);
});

test('a partly done goal adds nothing to the streak', () => {
  expect(countStreakDays([buildSummary(-1, ['morning']), buildSummary(0)], NOW.day)).toBe(1);
});
