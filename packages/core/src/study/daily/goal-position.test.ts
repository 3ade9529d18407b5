import { expect, test } from 'vitest';
import { GOAL_STEPS, selectGoalPosition } from '.';
import { addDays, createMoment } from '../../calendar';
import { buildGoal, buildMoment } from './test';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const AFTER_MIDNIGHT = buildMoment(SATURDAY, '00:03');
const lateQuizGoal = {
  ...buildGoal(buildMoment(FRIDAY, '23:58'), ['morning', 'cards']),
  evening: undefined,
};

function selectPosition(goal, now, options) {
  const findGoal = (day) => (goal.day === day ? goal : null);
  const goals = { todaysGoal: findGoal(now.day), yesterdaysGoal: findGoal(addDays(now.day, -1)) };
  return selectGoalPosition({ ...goals, ...options }, now);
}

test('the first unfinished step opens by default', () => {
  const now = buildMoment(FRIDAY);
  expect(selectPosition(buildGoal(now, ['morning']), now)).toEqual({ day: FRIDAY, step: 'cards' });
});

test('no step is locked by the hour', () => {
  const now = buildMoment(FRIDAY, '06:00');
  expect(selectPosition(buildGoal(now), now, { requestedStep: 'evening' }).step).toBe('evening');
});

test.each([undefined, 'quiz'])(
  'a quiz begun at 23:58 resumes at 00:03 for step %s',
  (requestedStep) => {
    expect(selectPosition(lateQuizGoal, AFTER_MIDNIGHT, { requestedStep })).toEqual({
      day: FRIDAY,
      step: 'quiz',
    });
  },
);

test.each(['morning', 'evening'])(
  'opening the %s step after midnight starts the new day',
  (requestedStep) => {
    expect(selectPosition(lateQuizGoal, AFTER_MIDNIGHT, { requestedStep }).day).toBe(SATURDAY);
  },
);

test('a student who works through midnight can finish the goal on screen', () => {
  const options = { requestedStep: 'evening', openDay: FRIDAY };
  expect(selectPosition(lateQuizGoal, AFTER_MIDNIGHT, options).day).toBe(FRIDAY);
});

test('a goal left on screen overnight gives way to the new day', () => {
  const position = selectPosition(lateQuizGoal, buildMoment(SATURDAY, '07:00'), {
    openDay: FRIDAY,
  });
  expect(position).toEqual({ day: SATURDAY, step: 'morning' });
});

test('a flight east starts the next goal early', () => {
  const goal = buildGoal(buildMoment(FRIDAY, '08:00'), GOAL_STEPS);
  const now = createMoment(new Date('2027-01-08T22:00Z'), 'Asia/Tokyo');
  expect(selectPosition(goal, now)).toEqual({ day: SATURDAY, step: 'morning' });
});

test('a flight west keeps the goal open after midnight at home', () => {
  const goal = buildGoal(buildMoment(FRIDAY, '08:00'), ['morning']);
  const now = createMoment(new Date('2027-01-09T04:00Z'), 'America/Los_Angeles');
  expect(selectPosition(goal, now)).toEqual({ day: FRIDAY, step: 'cards' });
});
