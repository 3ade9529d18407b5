import { describe, expect, test } from 'vitest';
import {
  describeKeyStyle,
  editTutorNote,
  getMissingTutorFields,
  gradeWithStyleGuide,
  gradeWithTutorKey,
} from '..';
import {
  editTasting,
  gradeTasting,
  markUngraded,
  requestServiceKey,
  tastingSchema,
} from '../../tasting';
import {
  buildGradedTasting,
  buildWaitingTasting,
  GRADING_REPLY,
  LATER,
  NOW,
  PAUILLAC,
  RED_STRUCTURE,
} from '../../tasting/test';

function enterTutorKey(tasting, spokenGrid) {
  return editTutorNote(tasting, { type: 'setTranscript', transcript: 'A key', spokenGrid });
}

function buildTastingOf(wine) {
  return buildWaitingTasting({ wine: { ...PAUILLAC, ...wine } });
}

describe("the style guide's key", () => {
  const marked = gradeWithStyleGuide(buildWaitingTasting(), NOW);

  test('grades a waiting tasting and records the style', () => {
    expect(tastingSchema.parse(marked)).toMatchObject({
      status: 'graded',
      grade: { totalPossible: 30, keyStyle: { matchedBy: 'appellation', isApproximate: false } },
    });
  });

  test('counts the age of the wine at the tasting', () => {
    const muchLater = { instant: '2070-01-01T00:00:00.000Z', day: '2070-01-01' };
    expect(gradeWithStyleGuide(buildWaitingTasting(), muchLater).grade.answerKey).toEqual(
      marked.grade.answerKey,
    );
  });

  test('never replaces a grade that arrived first', () => {
    const graded = buildGradedTasting();
    expect(gradeWithStyleGuide(graded, LATER)).toBe(graded);
  });

  test('says when its style is only the nearest', () => {
    expect(describeKeyStyle({ id: 'merlot', matchedBy: 'grape', isApproximate: true })).toContain(
      'The nearest style is Merlot, matched by grape.',
    );
  });

  test("gives way to the grading service's, leaving no trace", () => {
    const regraded = gradeTasting(requestServiceKey(marked, NOW), GRADING_REPLY, NOW);
    expect(regraded).toEqual(buildGradedTasting());
  });

  test('stands while the grading service is awaited', () => {
    expect(requestServiceKey(marked, LATER)).toMatchObject({
      status: 'waiting',
      grade: marked.grade,
    });
  });

  test('stands when the grading service fails', () => {
    const failed = markUngraded(requestServiceKey(marked, LATER), 'unavailable', LATER);
    expect(failed).toMatchObject({ status: 'graded', grade: marked.grade });
  });

  test('keeps its source through an edit of the calls', () => {
    const edited = editTasting(marked, { type: 'setField', field: 'body', value: 'light' }, LATER);
    expect(edited.grade.keyStyle).toEqual(marked.grade.keyStyle);
  });
});

describe("the tutor's key", () => {
  test("replaces the grading service's key and feedback", () => {
    const graded = buildGradedTasting({}, { ...GRADING_REPLY, keyId: 'key-1' });
    const { grade } = gradeWithTutorKey(
      enterTutorKey(graded, { ...RED_STRUCTURE, body: 'medium+' }),
      LATER,
    );
    expect([grade.totalEarned, grade.keyId, grade.hasServiceFeedback]).toEqual([
      29,
      undefined,
      false,
    ]);
  });

  test('is not replaced by the grading service', () => {
    const graded = gradeWithTutorKey(enterTutorKey(buildWaitingTasting(), RED_STRUCTURE), NOW);
    expect(requestServiceKey(graded, LATER).status).toBe('graded');
  });

  test('marks nothing while it is incomplete', () => {
    const tasting = enterTutorKey(buildWaitingTasting(), { ...RED_STRUCTURE, finish: undefined });
    expect(gradeWithTutorKey(tasting, LATER).grade).toBeUndefined();
  });

  test('does not restart a grading request as it is entered', () => {
    expect(enterTutorKey(buildWaitingTasting(), RED_STRUCTURE)).toMatchObject({
      status: 'waiting',
      updatedAt: NOW.instant,
    });
  });

  const PORT = {
    grapes: ['Touriga Nacional'],
    country: 'Portugal',
    region: 'Port',
    type: 'fortified',
  };

  test.each([
    ['tannin for a red', {}, { tannin: undefined }, ['tannin']],
    [
      'no tannin for a white',
      { grapes: ['Chardonnay'], region: 'Chablis' },
      { tannin: undefined },
      [],
    ],
    ['no tannin for a Port', PORT, { tannin: undefined, sweetness: 'sweet' }, []],
    ['no alcohol when the label gives it', { abv: 13 }, { alcohol: undefined }, []],
    [
      'the colour of an unknown wine',
      { grapes: ['Zorblat'], country: 'Atlantis', region: '' },
      { colour: undefined },
      ['colour'],
    ],
  ])('needs %s', (_, wine, changes, expectedFields) => {
    const tasting = enterTutorKey(buildTastingOf(wine), { ...RED_STRUCTURE, ...changes });
    expect(getMissingTutorFields(tasting)).toEqual(expectedFields);
  });

  test("puts an alcohol figure on a fortified wine's own bands", () => {
    const tasting = enterTutorKey(buildTastingOf(PORT), {
      ...RED_STRUCTURE,
      alcohol: 'high',
      abvGuess: 17,
    });
    expect(gradeWithTutorKey(tasting, LATER).grade.answerKey.alcohol).toBe('medium');
  });
});
