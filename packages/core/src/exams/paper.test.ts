import { describe, expect, test } from 'vitest';
import {
  editPaper,
  getBand,
  getPaperResult,
  listQuestionStates,
  mockPaperSchema,
  scoreWrittenAnswers,
  submitPaper,
  summarisePaper,
  updateWrittenAnswers,
} from '.';
import { addMinutes } from '../calendar';
import { applySelfMark } from '../study';
import { LATER, NOW } from '../tasting/test';
import { buildPaper, buildSubmittedPaper, WRITTEN_ANSWER } from './test';

const NEXT_DAY = { instant: '2027-01-09T08:00:00.000Z', day: '2027-01-09' };
const CHOICE = { type: 'choose', questionIndex: 1, optionIndex: 0 };

/** The three marking points are worth 5, 3 and 2. */
function buildMarkedPaper(choices, madePointIndexLists) {
  const texts = madePointIndexLists.map(() => WRITTEN_ANSWER);
  return updateWrittenAnswers(
    buildSubmittedPaper({ choices, texts }),
    (answer, index) => applySelfMark(answer, madePointIndexLists[index], LATER),
    LATER,
  );
}

describe('sitting a paper', () => {
  test.each([
    ['L2', '2027-01-08T20:00:00.000Z'],
    ['L3', '2027-01-08T21:00:00.000Z'],
    ['DIP', '2027-01-08T20:30:00.000Z'],
  ])('a %s paper begun at 19:00 ends at %s', (level, expected) => {
    expect(buildPaper({ level }).deadline).toBe(expected);
  });

  test('an answer can be changed', () => {
    expect(editPaper(buildPaper(), CHOICE, NOW).quizItems[1].answer).toBe(0);
  });

  test('written questions are numbered after the multiple-choice ones', () => {
    const edit = { type: 'write', questionIndex: 2, text: 'Frost.' };
    expect(editPaper(buildPaper(), edit, NOW).writtenAnswers[0].answer).toBe('Frost.');
  });

  test('a replayed flag counts once', () => {
    const edit = { type: 'flag', questionIndex: 1, isFlagged: true };
    expect(editPaper(editPaper(buildPaper(), edit, NOW), edit, NOW).flaggedIndexes).toEqual([1]);
  });

  test('a written answer that is too short to mark is unanswered', () => {
    const states = listQuestionStates(buildPaper({ choices: [0, null], texts: ['Cool.'] }));
    expect(states.map(({ isAnswered }) => isAnswered)).toEqual([true, false, false]);
  });

  test('no answer is taken from the deadline on', () => {
    const paper = buildPaper();
    expect(editPaper(paper, CHOICE, { ...NOW, instant: paper.deadline })).toBe(paper);
  });

  test('no answer is taken after submission', () => {
    const paper = buildSubmittedPaper();
    expect(editPaper(paper, CHOICE, LATER)).toBe(paper);
  });
});

describe('submitPaper', () => {
  test('a late submission ends at the deadline', () => {
    const paper = buildPaper();
    expect(submitPaper(paper, true, NEXT_DAY).endedAt).toBe(paper.deadline);
  });

  test('a second submission changes nothing', () => {
    const paper = buildSubmittedPaper();
    expect(submitPaper(paper, true, NEXT_DAY)).toBe(paper);
  });

  test.each(['', `  ${'a'.repeat(19)}  `])('the answer "%s" scores 0 without waiting', (text) => {
    expect(buildSubmittedPaper({ texts: [text] }).writtenAnswers).toMatchObject([
      { status: 'graded', mark: { score: 0 } },
    ]);
  });

  test('no answer waits without consent', () => {
    expect(submitPaper(buildPaper(), false, LATER).writtenAnswers).toMatchObject([
      { status: 'ungraded', ungradedReason: 'noConsent' },
    ]);
  });

  test('the result matches the schema', () => {
    const paper = buildMarkedPaper([0, null], [[0]]);
    expect(mockPaperSchema.parse(paper)).toEqual(paper);
  });
});

describe('the result', () => {
  test.each([
    ['L2', 54, 'fail'],
    ['L2', 55, 'pass'],
    ['L2', 69.9, 'pass'],
    ['L2', 70, 'merit'],
    ['L2', 84.9, 'merit'],
    ['L2', 85, 'distinction'],
    ['L3', 64.9, 'pass'],
    ['L3', 65, 'merit'],
    ['DIP', 79.9, 'merit'],
    ['DIP', 80, 'distinction'],
  ])('at %s, %d percent is a %s', (level, percent, expected) => {
    expect(getBand(level, percent)).toBe(expected);
  });

  test('is withheld while the paper runs', () => {
    expect(getPaperResult(buildPaper({ texts: [] }))).toBeNull();
  });

  test('is withheld until the written part is marked', () => {
    expect(getPaperResult(buildSubmittedPaper())).toBeNull();
  });

  test('counts a blank as wrong', () => {
    const paper = buildSubmittedPaper({ level: 'L2', choices: [0, 0, 0, null], texts: [] });
    expect(getPaperResult(paper)).toEqual({ percent: 75, band: 'merit' });
  });

  test('scales the written part to 100 marks', () => {
    const { writtenAnswers } = buildMarkedPaper([], [[0], [0], [0], [0, 1]]);
    expect(scoreWrittenAnswers(writtenAnswers)).toMatchObject({ earned: 57.5, possible: 100 });
  });

  test.each([
    ['written', [0, 0], [[0]]],
    ['multiple-choice', [0, 1], [[0, 1, 2]]],
  ])('fails on the %s part alone, whatever the average', (_part, choices, marks) => {
    expect(getPaperResult(buildMarkedPaper(choices, marks))).toEqual({ percent: 75, band: 'fail' });
  });

  test('averages two passed parts', () => {
    const paper = buildMarkedPaper([0, 0], [[0, 2]]);
    expect(getPaperResult(paper)).toEqual({ percent: 85, band: 'distinction' });
  });
});

describe('summarisePaper', () => {
  test('a running paper adds nothing to the history, which would give feedback', () => {
    expect(summarisePaper(buildPaper()).attempt).toBeNull();
  });

  test('a skipped question is a miss, and one that was not reached is left out', () => {
    const { attempt } = summarisePaper(buildSubmittedPaper({ choices: [null, 0, null] }));
    expect(attempt.results).toEqual([
      ['q0', 'loire', 0],
      ['q1', 'loire', 1],
    ]);
  });

  test('a blank paper adds nothing to the history', () => {
    const paper = buildSubmittedPaper({ choices: [null], texts: [''] });
    expect(summarisePaper(paper).attempt).toBeNull();
  });

  test('a marked written answer joins the history', () => {
    const { attempt } = summarisePaper(buildMarkedPaper([], [[0]]));
    expect(attempt.results).toEqual([['w0', 'burgundy', 0.5]]);
  });

  test("the history has the paper's own overall score", () => {
    expect(summarisePaper(buildMarkedPaper([0, 0], [[0]])).attempt.scorePercent).toBe(75);
  });
});

describe('a 60-minute paper of 50 questions', () => {
  const getMoment = (minute) => ({ ...NOW, instant: addMinutes(NOW.instant, minute) });

  function buildAnsweredPaper(answerCount) {
    const choices = Array.from({ length: 50 }, (_, index) => (index < answerCount ? 0 : null));
    return buildPaper({ level: 'L2', choices, texts: [] });
  }

  function getHistoryScore(paper, now = NEXT_DAY) {
    return summarisePaper(submitPaper(paper, false, now)).attempt?.scorePercent;
  }

  test.each([
    [2, 1, undefined],
    [20, 10, undefined],
    [10, 59, 20],
    [45, 20, 90],
  ])(
    'with %i answers, the last at minute %i, enters the history as %s',
    (answerCount, minute, expected) => {
      const paper = editPaper(buildAnsweredPaper(answerCount), CHOICE, getMoment(minute));
      expect(getHistoryScore(paper)).toBe(expected);
    },
  );

  test('is abandoned when handed in after two answers', () => {
    expect(getHistoryScore(editPaper(buildAnsweredPaper(2), CHOICE, NOW), LATER)).toBeUndefined();
  });

  test('stays abandoned when a question is only opened near the end', () => {
    const paper = editPaper(
      buildAnsweredPaper(2),
      { type: 'open', questionIndex: 3 },
      getMoment(59),
    );
    expect(getHistoryScore(paper)).toBeUndefined();
  });

  test.each([
    [2, undefined],
    [20, 40],
  ])('with %i answers and no lastAnsweredAt enters the history as %s', (answerCount, expected) => {
    expect(getHistoryScore(buildAnsweredPaper(answerCount))).toBe(expected);
  });
});
