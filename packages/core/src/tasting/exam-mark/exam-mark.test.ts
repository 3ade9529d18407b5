import { describe, expect, test } from 'vitest';
import { examMark } from '..';
import { findAroma } from '../../wine';
import { PAUILLAC, RED_KEY, RED_STRUCTURE } from '../test';
import { GENERIC_DESCRIPTORS, KIN_GROUPS } from './kin-groups';

const AROMAS = ['blackcurrant', 'black cherry', 'violet', 'mint', 'graphite', 'cedar', 'tobacco'];
const KEY = { ...RED_KEY, development: 'developing', aromaNotes: AROMAS };
const GRID = {
  ...RED_STRUCTURE,
  development: 'developing',
  aromaNotes: AROMAS,
  flavourNotes: AROMAS,
};

function markNote(gridChanges = {}, keyChanges = {}, inputChanges = {}) {
  return examMark({
    level: 'L3',
    grid: { ...GRID, ...gridChanges },
    answerKey: { ...KEY, ...keyChanges },
    ...inputChanges,
  });
}

function findLine(mark, field) {
  return mark.sections.flatMap(({ lines }) => lines).find(({ fieldKey }) => fieldKey === field);
}

function markAromas(aromaNotes, keyAromas = AROMAS) {
  return findLine(markNote({ aromaNotes }, { aromaNotes: keyAromas }), 'aromaNotes').earned;
}

describe('the paper', () => {
  test.each([
    ['L3', 'red', [2, 7, 10, 2]],
    ['L3', 'white', [2, 7, 9, 2]],
    ['L3', 'sweet', [2, 7, 9, 2]],
    ['DIP', 'red', [2, 6, 10, 2]],
  ])('at %s, the sections of a %s wine carry %j', (level, wineType, expected) => {
    const { sections } = markNote({}, { wineType }, { level });
    expect(sections.map(({ possible }) => possible)).toEqual(expected);
  });

  test('a perfect note earns every mark without naming the wine', () => {
    expect(markNote()).toMatchObject({ earned: 21, possible: 21, passed: true, droppedMarks: [] });
  });

  test('a blank note earns nothing, out of the full total', () => {
    expect(markNote({}, {}, { grid: {} })).toMatchObject({ earned: 0, possible: 21 });
  });
});

describe('scales', () => {
  const acceptedRanges = { acidity: ['medium+', 'high'], alcohol: ['medium', 'high'] };

  test.each([
    ['high', 1],
    ['medium+', 1],
    ['medium', 0],
  ])('against medium+ or high, %s earns %i', (acidity, expected) => {
    expect(findLine(markNote({ acidity }, { acceptedRanges }), 'acidity').earned).toBe(expected);
  });

  test("without a range, only the key's value is accepted", () => {
    expect(findLine(markNote(), 'acidity').accepted).toEqual(['medium+']);
  });

  test("a range is put onto the level's scale", () => {
    const key = { sweetness: 'luscious', acceptedRanges: { sweetness: ['luscious'] } };
    expect(findLine(markNote({}, key, { level: 'DIP' }), 'sweetness').accepted).toEqual(['sweet']);
  });

  test('a printed alcohol figure overrules the range', () => {
    const mark = markNote({}, { acceptedRanges }, { wine: { ...PAUILLAC, abv: 14.5 } });
    expect(findLine(mark, 'alcohol').accepted).toEqual(['high']);
  });
});

describe('descriptors', () => {
  test.each([
    ['a synonym', ['Cassis'], 1],
    ['near kin', ['blackberries'], 1],
    ['a qualified descriptor', ['ripe blueberry'], 1],
    ['a repeat under two names', ['cassis', 'blackcurrant'], 1],
    ['several kin of one descriptor', ['blackberry', 'bramble', 'mulberry'], 1],
    ['an unlike member of the same family', ['honey'], 0],
    ['a family name', ['black fruit'], 0],
    ['five matches from one of three clusters', AROMAS.slice(0, 5), 3],
    ['six matches from two of three clusters', AROMAS.slice(0, 6), 4],
  ])('%s: %j earns %i', (_name, aromas, expected) => {
    expect(markAromas(aromas)).toBe(expected);
  });

  test('a call with two kin in the key leaves one to the call that has no other', () => {
    const keyAromas = ['red cherry', 'black cherry', 'rose', 'mint', 'flint'];
    expect(markAromas(['cherry', 'sour cherry'], keyAromas)).toBe(2);
  });

  test('a family name in the key accepts any member', () => {
    expect(markAromas(['clove'], ['oak', 'lemon', 'peach', 'pear', 'butter'])).toBe(1);
  });

  test('a descriptor outside the lexicon matches itself', () => {
    expect(markAromas(['Medlars'], ['medlar', 'lemon', 'peach', 'pear', 'butter'])).toBe(1);
  });

  test('full marks are possible against a key of two descriptors', () => {
    expect(markAromas(['lime', 'petrol'], ['lime', 'petrol'])).toBe(5);
  });

  test('aromas earn no flavour marks', () => {
    expect(markNote({ flavourNotes: undefined }).earned).toBe(18);
  });

  test("flavours need only the clusters of the key's flavours", () => {
    const flavourNotes = ['blackcurrant', 'black cherry', 'mint'];
    expect(markNote({ flavourNotes }, { flavourNotes }).earned).toBe(21);
  });

  test('a key without descriptors leaves their marks out', () => {
    expect(markNote({}, { aromaNotes: undefined })).toMatchObject({ earned: 13, possible: 13 });
  });

  test('kin and family names are main names in the lexicon', () => {
    const names = [...KIN_GROUPS.flat(), ...GENERIC_DESCRIPTORS];
    expect(names.filter((name) => findAroma(name)?.name !== name)).toEqual([]);
  });
});

describe('dropped marks', () => {
  const wrongAromas = ['lemon', 'peach', 'mango', 'grass', 'butter', 'honey'];

  test.each([
    ['no finish called', { finish: undefined }],
    ['no tertiary aroma', { aromaNotes: AROMAS.slice(0, 6) }],
    ['no tertiary aroma that matches', { aromaNotes: [...AROMAS.slice(0, 6), 'honey'] }],
    ['no flavours named', { flavourNotes: [] }],
    ['fewer than 5 aromas', { aromaNotes: ['mint', 'cedar', 'tobacco'] }],
    ['too many aromas', { aromaNotes: [...AROMAS, ...wrongAromas] }],
    ['“black fruit” is too general', { aromaNotes: ['black fruit', ...AROMAS.slice(3)] }],
  ])('%s', (expected, gridChanges) => {
    expect(markNote(gridChanges).droppedMarks).toEqual([expected]);
  });

  test('a wrong call is not an easy mark', () => {
    expect(markNote({ finish: 'short' }).droppedMarks).toEqual([]);
  });
});

describe('null descriptors', () => {
  test('earn nothing in a note', () => {
    expect(markNote({ aromaNotes: null, flavourNotes: null })).toMatchObject({
      earned: 13,
      possible: 21,
    });
  });

  test('are left out of the total in a key', () => {
    expect(markNote({}, { aromaNotes: null, flavourNotes: null })).toMatchObject({
      earned: 13,
      possible: 13,
    });
  });
});

test.each(['no cedar', 'Not much cedar', 'without cedar', 'lacks black cherry', 'cedar absent'])(
  'the denial "%s" earns no mark',
  (text) => {
    expect(markAromas([text])).toBe(0);
  },
);

test('a descriptor before a denial earns its mark', () => {
  expect(markAromas(['cedar not vanilla'])).toBe(1);
});
