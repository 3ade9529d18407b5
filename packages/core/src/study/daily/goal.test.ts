import { expect, test } from 'vitest';
import {
  advanceGoalQuiz,
  answerGoalQuestion,
  beginGoalStep,
  createGoalQuizAttempt,
  dailyGoalSchema,
  getStepProgress,
  markFactRead,
  setGoalCard,
} from '.';
import { buildGoal, buildMoment } from './test';

const NOW = buildMoment('2027-01-08', '23:58');
const AFTER_MIDNIGHT = buildMoment('2027-01-09', '00:03');
const goal = buildGoal(NOW);
const knownCard = { ...goal.cards.items[0], result: 'knew' };

test('a goal passes through its schema unchanged', () => {
  expect(dailyGoalSchema.parse(goal)).toEqual(goal);
});

test('a step keeps its first draw', () => {
  expect(beginGoalStep(goal, 'cards', { startedAt: NOW.instant, items: [] })).toBe(goal);
});

test.each([
  ['morning', (current) => markFactRead(current, 'morning', 0, NOW)],
  ['cards', (current) => setGoalCard(current, knownCard, NOW)],
  ['quiz', (current) => answerGoalQuestion(current, 0, 2, NOW)],
])('a repeated change to the %s step counts once', (step, change) => {
  expect(getStepProgress(change(change(goal)), step).doneCount).toBe(1);
});

test('advancing twice from one question skips none', () => {
  expect(advanceGoalQuiz(advanceGoalQuiz(goal, 0, NOW), 0, NOW).quiz.index).toBe(1);
});

test('the first answer to a question stands', () => {
  const answered = answerGoalQuestion(goal, 0, 2, NOW);
  expect(answerGoalQuestion(answered, 0, 0, NOW).quiz.items[0].answer).toBe(2);
});

test('a quiz begun at 23:58 is an attempt of the day on which it began', () => {
  expect(createGoalQuizAttempt(goal, AFTER_MIDNIGHT)).toMatchObject({
    kind: 'daily',
    day: '2027-01-08',
  });
});
