import { describe, expect, test } from 'vitest';
import {
  answerNamingItem,
  createNamingItem,
  createRound,
  editStructureItem,
  explainWrongAnswer,
  finishItem,
  getItemPoints,
  markStructureItem,
  practiceRoundSchema,
  scoreStructure,
  showSection,
  writeNoteSection,
} from '..';
import { GRID_SECTIONS, LEVELS } from '../../grid';
import { createSeededRandom } from '../../random';
import { NOW, RED_STRUCTURE } from '../../tasting/test';
import { drawStyleNote, getLevelStyles, getStyle, rankStyles, STYLES } from '../../wine';

function buildRound(kind) {
  const request = { id: 'round-1', userId: 'sample', level: 'L3', kind };
  return createRound(request, new Map(), NOW, createSeededRandom(1));
}

test.each(['naming', 'structure'])('a new %s round passes its schema', (kind) => {
  const round = buildRound(kind);
  expect(practiceRoundSchema.parse(round)).toEqual(round);
});

test('finishing an item twice moves on once', () => {
  expect(finishItem(finishItem(buildRound('naming'), 0), 0).itemIndex).toBe(1);
});

describe.each(LEVELS)('the options of Name the wine at %s', (level) => {
  const random = createSeededRandom(2);
  const levelStyles = getLevelStyles(level);
  const items = levelStyles.map((style) => createNamingItem(style, level, random));

  test('are four distinct styles of the level', () => {
    const isValid = ({ optionIds }) =>
      new Set(optionIds).size === 4 && optionIds.every((id) => levelStyles.includes(getStyle(id)));
    expect(items.filter((item) => !isValid(item))).toEqual([]);
  });

  test('hold no rival that fits the whole note better than the answer', () => {
    const findBestOption = ({ grid, optionIds }) =>
      rankStyles(grid, level).find(({ style }) => optionIds.includes(style.id));
    expect(items.filter((item) => findBestOption(item).style.id !== item.styleId)).toEqual([]);
  });

  test('never set Fino against Manzanilla, which differ by a nuance', () => {
    const fino = items.find(({ styleId }) => styleId === 'fino');
    expect(fino.optionIds).not.toContain('manzanilla');
  });

  test('share the colour of a still red or white answer', () => {
    const mixedItems = items.filter(({ styleId, optionIds }) => {
      const { type } = getStyle(styleId);
      return (
        ['red', 'white'].includes(type) && optionIds.some((id) => getStyle(id).colour !== type)
      );
    });
    expect(mixedItems).toEqual([]);
  });
});

test('a note is written out a section at a time', () => {
  const grid = { ...RED_STRUCTURE, aromaNotes: ['blackcurrant', 'cedar'], flavourNotes: ['mint'] };
  expect(GRID_SECTIONS.map((section) => writeNoteSection(grid, section, 'red'))).toEqual([
    'Deep ruby.',
    'Aromas of blackcurrant and cedar, pronounced in intensity.',
    'Dry, medium (+) acidity, high tannin, medium alcohol, full body, a long finish. Flavours of mint, pronounced in intensity.',
    'Outstanding quality, ready now, and can age.',
  ]);
});

test.each([
  ['sparkling', 'appearance', 'with bubbles'],
  ['fortified', 'palate', 'medium alcohol for a fortified wine'],
])('the note of a %s wine says what the grid cannot', (wineType, section, expectedText) => {
  expect(writeNoteSection(RED_STRUCTURE, section, wineType)).toContain(expectedText);
});

describe('answering Name the wine', () => {
  const round = buildRound('naming');
  const { styleId, optionIds } = round.items[0];
  const rivalId = optionIds.find((id) => id !== styleId);
  const getEarnedPoints = ({ items }) => getItemPoints(items[0]).earned;

  test('an earlier answer earns more', () => {
    const rounds = [0, 1, 2, 3].map((index) =>
      answerNamingItem(showSection(round, 0, index), 0, styleId),
    );
    expect(rounds.map(getEarnedPoints)).toEqual([5, 4, 3, 2]);
  });

  test('a wrong answer earns nothing, even if it is then changed', () => {
    expect(getEarnedPoints(answerNamingItem(answerNamingItem(round, 0, rivalId), 0, styleId))).toBe(
      0,
    );
  });

  test('a wrong answer is explained from the note', () => {
    const grid = { acidity: 'high', flavourNotes: ['oyster shell'] };
    expect(explainWrongAnswer({ styleId: 'chablis', answerId: 'condrieu', grid }, 'L3')).toBe(
      "You wouldn't expect high acidity and oyster shell from Condrieu.",
    );
  });
});

describe('Call the structure', () => {
  function findLine(styleId, grid, field) {
    const { lines } = scoreStructure(getStyle(styleId), { level: 'L3', grid });
    return lines.find(({ fieldKey }) => fieldKey === field);
  }

  test.each(LEVELS)("any note within a style's ranges earns full marks at %s", (level) => {
    const random = createSeededRandom(3);
    const getPercent = (style) =>
      scoreStructure(style, { level, grid: drawStyleNote(style, level, random) }).percent;
    expect(STYLES.filter((style) => getPercent(style) < 100)).toEqual([]);
  });

  test('steps off are counted from the edge of the range', () => {
    const bodies = ['light', 'medium-', 'medium', 'medium+', 'full'];
    expect(bodies.map((body) => findLine('chablis', { body }, 'body').earned)).toEqual([
      1, 2, 2, 1, 0,
    ]);
  });

  test.each([
    ['barolo', 18],
    ['chablis', 16],
    ['ruby-port', 16],
  ])('%s is marked on structure alone, out of %i', (styleId, totalPossible) => {
    const score = scoreStructure(getStyle(styleId), { level: 'L3', grid: {} });
    expect(score).toMatchObject({ totalEarned: 0, totalPossible });
  });

  test("an alcohol figure is marked on a fortified wine's own bands", () => {
    expect(findLine('fino', { alcohol: 'high', abvGuess: 15 }, 'alcohol').earned).toBe(2);
  });

  test('words that arrive after the marking change nothing', () => {
    const marked = markStructureItem(buildRound('structure'), 0);
    const edit = { type: 'setTranscript', transcript: 'dry', spokenGrid: { sweetness: 'dry' } };
    expect(editStructureItem(marked, 0, edit)).toEqual(marked);
  });
});
