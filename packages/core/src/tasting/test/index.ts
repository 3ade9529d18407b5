import { createTasting, gradeTasting, requestGrading, revealWine } from '..';

export const NOW = { instant: '2027-01-08T19:00:00.000Z', day: '2027-01-08' };
export const LATER = { instant: '2027-01-08T19:05:00.000Z', day: '2027-01-08' };

export const PAUILLAC = {
  grapes: ['Cabernet Sauvignon 70%', 'Merlot 25%', 'Petit Verdot 5%'],
  country: 'France',
  region: 'Pauillac',
  vintage: 2018,
  source: 'typed',
};

export const RED_STRUCTURE = {
  colourIntensity: 'deep',
  colour: 'ruby',
  noseIntensity: 'pronounced',
  sweetness: 'dry',
  acidity: 'medium+',
  tannin: 'high',
  alcohol: 'medium',
  body: 'full',
  flavourIntensity: 'pronounced',
  finish: 'long',
  quality: 'outstanding',
  readiness: 'can age',
};

export const RED_KEY = { ...RED_STRUCTURE, wineType: 'red' };

export const PERFECT_GRID = {
  ...RED_STRUCTURE,
  grapeGuess: 'Cabernet Sauvignon',
  regionGuess: 'Pauillac',
  vintageGuess: 2018,
};

export const GRADING_REPLY = {
  answerKey: RED_KEY,
  focusPoints: ['First point.', 'Second point.', 'Third point.'],
  modelVersion: 'test',
  sourceLabel: 'a test examiner',
};

export function buildDraftTasting(overrides = {}) {
  const tasting = createTasting('tasting-1', { id: 'sample', level: 'L3' }, NOW);
  return { ...tasting, grid: PERFECT_GRID, ...overrides };
}

export function buildWaitingTasting(overrides = {}) {
  const tasting = buildDraftTasting(overrides);
  return requestGrading(revealWine(tasting, tasting.wine ?? PAUILLAC, NOW), NOW);
}

export function buildGradedTasting(overrides = {}, reply = GRADING_REPLY) {
  return gradeTasting(buildWaitingTasting(overrides), reply, NOW);
}
