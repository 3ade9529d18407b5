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
import { editTasting, gradeTasting, markUngraded, revealWine } from '../tasting';
import {
  buildDraftTasting,
  buildGradedTasting,
  buildWaitingTasting,
  GRADING_REPLY,
  LATER,
  NOW,
  PAUILLAC,
} from '../tasting/test';

function mergeBothWays(name, first, second) {
  const merged = mergeRestoredRecord(name, first, second, 'sample');
  expect(mergeRestoredRecord(name, second, first, 'sample')).toEqual(merged);
  return merged;
}

test('the newer version of a tasting is kept, even if it holds less', () => {
  const newer = buildDraftTasting({ grid: {}, updatedAt: LATER.instant });
  expect(mergeBothWays('tastings', buildDraftTasting(), newer)).toEqual(newer);
});

describe('a graded tasting', () => {
  const graded = buildGradedTasting();
  const ungraded = markUngraded(buildWaitingTasting(), 'noConsent', LATER);

  test('keeps its grade over a copy that was later saved as ungraded', () => {
    expect(mergeBothWays('tastings', graded, ungraded)).toEqual({
      ...graded,
      updatedAt: LATER.instant,
    });
  });

  test('is kept over a later draft', () => {
    const draft = buildDraftTasting({ grid: {}, updatedAt: LATER.instant });
    expect(mergeBothWays('tastings', graded, draft)).toEqual(graded);
  });

  test("marks a later copy's edited calls against its key", () => {
    const edited = editTasting(
      ungraded,
      { type: 'setField', field: 'body', value: 'light' },
      LATER,
    );
    expect(mergeBothWays('tastings', graded, edited)).toMatchObject({
      grid: { body: 'light' },
      grade: { totalEarned: 28, totalPossible: 30 },
    });
  });

  test('gives way to a later correction of the wine', () => {
    const corrected = revealWine(graded, { ...PAUILLAC, region: 'Pomerol' }, LATER);
    expect(mergeBothWays('tastings', graded, corrected)).toEqual(corrected);
  });

  test("keeps the AI's key over a later one from the style guide", () => {
    const later = gradeTasting(ungraded, { ...GRADING_REPLY, localSource: 'styleGuide' }, LATER);
    expect(mergeBothWays('tastings', graded, later).grade).toEqual(graded.grade);
  });

  test('gets the same grade from two files in either order', () => {
    const tutored = buildGradedTasting({}, { ...GRADING_REPLY, localSource: 'tutor' });
    const restoreAll = (copies) =>
      copies.reduce((stored, copy) => mergeBothWays('tastings', stored, copy), ungraded);
    expect(restoreAll([graded, tutored])).toEqual(restoreAll([tutored, graded]));
  });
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

describe('a tasting whose grading is paused', () => {
  const edit = { type: 'setField', field: 'body', value: 'light' };
  const paused = editTasting(buildWaitingTasting(), edit, LATER);

  test('is restored ungraded', () => {
    expect(mergeRestoredRecord('tastings', null, paused, 'sample')).toEqual({
      ...paused,
      status: 'ungraded',
      ungradedReason: 'studentChoice',
      isGradingPaused: undefined,
    });
  });

  test('stays paused on the phone that saved it', () => {
    expect(mergeRestoredRecord('tastings', paused, paused, 'sample')).toBe(paused);
  });
});
