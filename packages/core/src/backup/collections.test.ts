import { describe, expect, test } from 'vitest';
import { mergeRestoredRecord } from '.';
import { submitPaper } from '../exams';
import { buildPaper, buildSubmittedPaper } from '../exams/test';
import {
  applyMarkingReply,
  eraseGoalQuiz,
  getUnfinishedSteps,
  GOAL_STEPS,
  setAnswerUngraded,
} from '../study';
import { buildGoal, buildMoment } from '../study/daily/test';
import { buildWrittenAttempt, MARKING_REPLY } from '../study/test';
import { buildDraftTasting, buildWaitingTasting, LATER, NOW } from '../tasting/test';

function mergeBothWays(name, first, second) {
  const merged = mergeRestoredRecord(name, first, second, 'sample');
  expect(mergeRestoredRecord(name, second, first, 'sample')).toEqual(merged);
  return merged;
}

test('the newer version of a tasting is kept, even if it holds less', () => {
  const newer = buildDraftTasting({ grid: {}, updatedAt: LATER.instant });
  expect(mergeBothWays('tastings', buildDraftTasting(), newer)).toEqual(newer);
});

test('a mark is kept over a later failure to get one', () => {
  const marked = applyMarkingReply(buildWrittenAttempt(), MARKING_REPLY, NOW);
  const unmarked = setAnswerUngraded(buildWrittenAttempt(), 'unavailable', LATER);
  expect(mergeBothWays('attempts', marked, unmarked)).toEqual(marked);
});

test('a whole paper is kept over a half-done copy that was handed in later', () => {
  const whole = submitPaper(buildPaper(), false, LATER);
  const half = submitPaper(buildPaper({ choices: [0, null] }), false, buildMoment('2027-02-01'));
  expect(mergeBothWays('mockPapers', whole, half)).toEqual(whole);
});

test('a chapter keeps its first and its last opening', () => {
  const createRead = ({ instant }) => ({ id: 'loire', createdAt: instant, updatedAt: instant });
  expect(mergeBothWays('chapterReads', createRead(NOW), createRead(LATER))).toMatchObject({
    createdAt: NOW.instant,
    updatedAt: LATER.instant,
  });
});

describe('daily goals', () => {
  test('a complete goal is not replaced by a newer partial one', () => {
    const goals = [buildGoal(NOW, GOAL_STEPS), buildGoal(LATER, ['morning'])];
    expect(getUnfinishedSteps(mergeBothWays('dailyGoals', ...goals))).toEqual([]);
  });

  test('the steps done on two phones add up', () => {
    const goals = [buildGoal(NOW, ['morning', 'quiz']), buildGoal(LATER, ['cards'])];
    expect(getUnfinishedSteps(mergeBothWays('dailyGoals', ...goals))).toEqual(['evening']);
  });

  test('the answers of a deleted quiz do not come back', () => {
    const goal = buildGoal(NOW, GOAL_STEPS);
    expect(mergeBothWays('dailyGoals', goal, eraseGoalQuiz(goal)).quiz.items).toEqual([]);
  });
});

describe.each([
  ['tastings', buildWaitingTasting()],
  ['attempts', buildWrittenAttempt()],
  ['mockPapers', buildSubmittedPaper()],
])('a waiting record of %s', (name, record) => {
  test('is restored ungraded', () => {
    const json = JSON.stringify(mergeRestoredRecord(name, null, record, 'sample'));
    expect(json.match(/"status":"\w+"/g)).toEqual(['"status":"ungraded"']);
  });

  test('keeps its updatedAt when restored', () => {
    expect(mergeRestoredRecord(name, null, record, 'sample').updatedAt).toBe(record.updatedAt);
  });

  test('keeps waiting on the phone that saved it', () => {
    expect(mergeRestoredRecord(name, record, record, 'sample')).toBe(record);
  });
});
