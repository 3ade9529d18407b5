import { describe, expect, test } from 'vitest';
import {
  endFlight,
  flightSchema,
  getFlightMark,
  getLastEditedGlass,
  getMinutesTaken,
  isFlightRunning,
  isGlassLocked,
} from '.';
import { summariseTasting } from '../analytics';
import { isIdentificationField } from '../grid';
import { editTasting, gradeTasting, revealWine, tastingSchema } from '../tasting';
import { GRADING_REPLY, LATER, NOW, PAUILLAC, RED_STRUCTURE } from '../tasting/test';
import { buildFlight } from './test';

const LAST_MOMENT = { ...NOW, instant: '2027-01-08T19:29:59.999Z' };
const DEADLINE = { ...NOW, instant: '2027-01-08T19:30:00.000Z' };
const NEXT_DAY = { instant: '2027-01-09T08:00:00.000Z', day: '2027-01-09' };
const BODY_EDIT = { type: 'setField', field: 'body', value: 'light' };

function gradeGlass(glass, reply = GRADING_REPLY) {
  return gradeTasting(revealWine({ ...glass, grid: RED_STRUCTURE }, PAUILLAC, LATER), reply, LATER);
}

describe('a new flight', () => {
  test.each([
    ['L3', 2, '2027-01-08T19:30:00.000Z'],
    ['DIP', 3, '2027-01-08T19:45:00.000Z'],
  ])('at %s it has %i glasses and ends at %s', (level, glassCount, deadline) => {
    const { flight, glasses } = buildFlight({ level });
    expect([glasses.length, flight.deadline]).toEqual([glassCount, deadline]);
  });

  test('it passes through its schema unchanged', () => {
    const { flight } = buildFlight();
    expect(flightSchema.parse(flight)).toEqual(flight);
  });

  test("a glass passes through a tasting's schema unchanged", () => {
    const [glass] = buildFlight().glasses;
    expect(tastingSchema.parse(glass)).toEqual(glass);
  });

  test.each([0, 7, 1.5])('%d glasses are refused', (glassCount) => {
    expect(() => buildFlight({ glassCount })).toThrow(RangeError);
  });
});

describe('the clock', () => {
  const { flight, glasses } = buildFlight();

  test('it runs up to the deadline, exclusive', () => {
    expect([LAST_MOMENT, DEADLINE].map((now) => isFlightRunning(flight, now))).toEqual([
      true,
      false,
    ]);
  });

  test('an untimed flight runs until it is handed in', () => {
    expect(isFlightRunning(buildFlight({ durationMinutes: undefined }).flight, NEXT_DAY)).toBe(
      true,
    );
  });

  test('a flight that is reopened the next day took only its own time', () => {
    expect(getMinutesTaken(endFlight(flight, NEXT_DAY))).toBe(30);
  });

  test('handing in twice keeps the first time', () => {
    expect(endFlight(endFlight(flight, LATER), LAST_MOMENT).endedAt).toBe(LATER.instant);
  });

  test('a flight resumes at the glass that was edited last', () => {
    const edited = editTasting(glasses[1], BODY_EDIT, LATER);
    expect(getLastEditedGlass([glasses[0], edited])).toBe(edited);
  });

  test.each([
    ['edit', 'before', LATER, true],
    ['reveal', 'before', LATER, true],
    ['edit', 'after', DEADLINE, true],
    ['reveal', 'after', DEADLINE, false],
  ])(
    'the lock on "%s" for an unrevealed glass, %s the deadline',
    (action, _name, now, expected) => {
      expect(isGlassLocked(flight, glasses[0], action, now)).toBe(expected);
    },
  );

  test('a revealed glass can be edited', () => {
    expect(isGlassLocked(flight, gradeGlass(glasses[0]), 'edit', DEADLINE)).toBe(false);
  });
});

describe('identification', () => {
  const [glass] = buildFlight().glasses;

  test('a Level 3 glass is scored without it', () => {
    expect(gradeGlass(glass).grade).toMatchObject({ totalEarned: 22, totalPossible: 22 });
  });

  test('a Diploma glass is scored with it', () => {
    expect(gradeGlass(buildFlight({ level: 'DIP' }).glasses[0]).grade.totalPossible).toBe(30);
  });

  test('Analytics leaves it out of a Level 3 glass, after an edit too', () => {
    const { results } = summariseTasting(editTasting(gradeGlass(glass), BODY_EDIT, DEADLINE));
    expect(results.map(([field]) => field).filter(isIdentificationField)).toEqual([]);
  });

  test('no focus point of a Level 3 glass calls it blank', () => {
    const { grade } = gradeGlass(glass, { ...GRADING_REPLY, focusPoints: undefined });
    expect(grade.focusPoints.join()).not.toContain('blank');
  });
});

describe('the mark', () => {
  const { glasses } = buildFlight();
  const [first, second] = glasses.map((glass) => gradeGlass(glass));

  test('it sums the exam-style marks', () => {
    expect(getFlightMark([first, second])).toMatchObject({ earned: 24, possible: 24 });
  });

  test('it waits for every glass', () => {
    expect(getFlightMark([first, glasses[1]])).toBeUndefined();
  });

  test('a flight whose glasses were all deleted has none', () => {
    expect(getFlightMark([])).toBeUndefined();
  });

  test('an edit after the reveal does not change it', () => {
    expect(getFlightMark([editTasting(first, BODY_EDIT, DEADLINE), second]).earned).toBe(24);
  });

  test('at Level 2 it sums the tasting scores', () => {
    const glass = gradeGlass(buildFlight({ level: 'L2', glassCount: 1 }).glasses[0]);
    expect(getFlightMark([glass])).toMatchObject({ earned: 20, possible: 27 });
  });
});
