import { NOW } from '../../tasting/test';

/** A finished round of one wine, named correctly after the nose. */
export function buildPracticeRound(overrides = {}) {
  return {
    id: 'round-1',
    userId: 'sample',
    createdAt: NOW.instant,
    updatedAt: NOW.instant,
    day: NOW.day,
    level: 'L3',
    kind: 'naming',
    itemIndex: 1,
    items: [
      {
        styleId: 'chablis',
        grid: { colourIntensity: 'pale', colour: 'lemon', aromaNotes: ['oyster shell'] },
        optionIds: ['sancerre', 'chablis', 'soave', 'gavi'],
        sectionIndex: 1,
        answerId: 'chablis',
      },
    ],
    ...overrides,
  };
}
