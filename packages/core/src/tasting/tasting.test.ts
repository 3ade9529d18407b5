import { describe, expect, test } from 'vitest';
import {
  createRevealDraft,
  editTasting,
  getBlindScore,
  markUngraded,
  requestGrading,
  requestServiceKey,
  resumeGrading,
  revealWine,
  setMisheard,
  setRevealDraft,
  gradeTasting,
  tastingSchema,
} from '.';
import {
  buildDraftTasting,
  buildGradedTasting,
  buildWaitingTasting,
  GRADING_REPLY,
  LATER,
  PAUILLAC,
  PERFECT_GRID,
} from './test';

function setBody(tasting, value) {
  return editTasting(tasting, { type: 'setField', field: 'body', value }, LATER);
}

describe('editing calls', () => {
  test('an edit before the reveal is a blind call', () => {
    expect(setBody(buildDraftTasting(), 'light').blindGrid).toBeUndefined();
  });

  test('an edit after typing the wine is not a blind call', () => {
    const tasting = setRevealDraft(buildDraftTasting(), createRevealDraft(PAUILLAC));
    expect(setBody(tasting, 'light').blindGrid).toEqual(PERFECT_GRID);
  });

  test('a graded tasting is marked again with the same key', () => {
    expect(setBody(buildGradedTasting(), 'light').grade).toMatchObject({
      totalEarned: 28,
      answerKey: GRADING_REPLY.answerKey,
    });
  });

  test('the focus points follow the edited calls', () => {
    expect(setBody(buildGradedTasting(), 'light').grade.focusPoints[0]).toMatch(
      /^Body: you called “light”, and the key is “full”\. Acidity makes/,
    );
  });

  test.each([
    ['clarity', 'clear'],
    ['colour', 'garnet'],
    ['aromaNotes', ['cedar']],
  ])("an edit of the unscored %s keeps the service's focus points", (field, value) => {
    const { grade } = editTasting(buildGradedTasting(), { type: 'setField', field, value }, LATER);
    expect(grade.focusPoints).toEqual(GRADING_REPLY.focusPoints);
  });

  test("restoring a scored call restores the service's focus points", () => {
    const stored = tastingSchema.parse(setBody(setBody(buildGradedTasting(), 'light'), 'medium'));
    expect(setBody(stored, 'full').grade).toEqual({
      ...buildGradedTasting().grade,
      gradedAt: LATER.instant,
    });
  });

  test('the blind score ignores the edit', () => {
    expect(getBlindScore(setBody(buildGradedTasting(), 'light')).totalEarned).toBe(30);
  });

  test('the blind score takes an edit that corrects a mis-hearing', () => {
    const tasting = setMisheard(setBody(buildGradedTasting(), 'light'), true, LATER);
    expect(getBlindScore(tasting).totalEarned).toBe(28);
  });

  test('restoring the blind calls removes the edited mark', () => {
    expect(setBody(setBody(buildGradedTasting(), 'light'), 'full').blindGrid).toBeUndefined();
  });
});

describe('editing a waiting tasting', () => {
  test('an edit of a call pauses its grading', () => {
    expect(setBody(buildWaitingTasting(), 'light').status).toBe('revealed');
  });

  test('an edit of the transcript alone pauses its grading', () => {
    const edit = { type: 'setTranscript', transcript: 'lovely', spokenGrid: {} };
    expect(editTasting(buildWaitingTasting(), edit, LATER).status).toBe('revealed');
  });

  test('it is queued again after a run of edits', () => {
    const stored = tastingSchema.parse(setBody(setBody(buildWaitingTasting(), 'light'), 'medium'));
    expect(resumeGrading(stored, LATER).status).toBe('waiting');
  });

  test("a request to replace the style guide's key is queued again too", () => {
    const graded = buildGradedTasting({}, { ...GRADING_REPLY, localSource: 'styleGuide' });
    const edited = setBody(requestServiceKey(graded, LATER), 'light');
    expect(resumeGrading(edited, LATER).status).toBe('waiting');
  });

  test('it is not queued once the student has saved it ungraded', () => {
    const saved = markUngraded(setBody(buildWaitingTasting(), 'light'), 'studentChoice', LATER);
    expect(resumeGrading(setBody(saved, 'medium'), LATER).status).toBe('ungraded');
  });
});

describe('revealing again', () => {
  test('the same wine in another spelling keeps its grade', () => {
    const tasting = buildGradedTasting();
    const revealed = revealWine(
      tasting,
      { ...PAUILLAC, region: 'PAUILLAC', source: 'label' },
      LATER,
    );
    expect(requestGrading(revealed, LATER)).toMatchObject({
      status: 'graded',
      grade: tasting.grade,
    });
  });

  test('a different wine needs a new key', () => {
    const revealed = revealWine(buildGradedTasting(), { ...PAUILLAC, vintage: 1990 }, LATER);
    expect([revealed.status, revealed.grade]).toEqual(['revealed', undefined]);
  });

  test('correcting the wine marks the blind calls again', () => {
    const revealed = revealWine(
      setBody(buildGradedTasting(), 'light'),
      { ...PAUILLAC, vintage: 1990 },
      LATER,
    );
    expect(getBlindScore(gradeTasting(revealed, GRADING_REPLY, LATER)).totalEarned).toBe(29);
  });
});

test('an ungraded tasting can be queued later', () => {
  const queued = requestGrading(markUngraded(buildWaitingTasting(), 'noConsent', LATER), LATER);
  expect([queued.status, queued.ungradedReason]).toEqual(['waiting', undefined]);
});

describe("correcting a wine that has a tutor's key", () => {
  const TUTOR_KEY = { ...GRADING_REPLY, localSource: 'tutor', focusPoints: undefined };

  function correctWine(details) {
    const tasting = buildGradedTasting({}, TUTOR_KEY);
    return requestGrading(revealWine(tasting, { ...PAUILLAC, ...details }, LATER), LATER);
  }

  test('the key is kept, and no other is requested', () => {
    expect(correctWine({ producer: 'Château Test' })).toMatchObject({
      status: 'graded',
      grade: { localSource: 'tutor', totalEarned: 30 },
    });
  });

  test('the conclusions are marked against the corrected wine', () => {
    expect(correctWine({ vintage: 1990 }).grade.totalEarned).toBe(29);
  });

  test('tannin follows the corrected type', () => {
    const { lines } = correctWine({ type: 'rosé' }).grade;
    expect(lines.map(({ fieldKey }) => fieldKey)).not.toContain('tannin');
  });
});
