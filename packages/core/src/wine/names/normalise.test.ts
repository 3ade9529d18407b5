import { describe, expect, test } from 'vitest';
import { normaliseName } from './normalise';

describe('normaliseName', () => {
  test('returns lower-case words without accents or punctuation', () => {
    expect(normaliseName('  Châteauneuf-du-Pape! ')).toBe('chateauneuf du pape');
  });

  test.each([
    ['Gewürztraminer', 'Gewuerztraminer'],
    ['Gewürztraminer', 'GEWURZTRAMINER'],
    ['Spätburgunder', 'Spaetburgunder'],
    ['Weißburgunder', 'Weissburgunder'],
    ['St. Émilion', 'Saint-Emilion'],
    ['Ste-Croix', 'Sainte Croix'],
    ['Hawke’s Bay', 'Hawkes Bay'],
    ["Nero d'Avola", 'nero d’avola'],
    ['Œil', 'Oeil'],
    ['Kalecik Karası', 'Kalecik Karasi'],
    ['Rho\u0302ne', 'Rhône'],
  ])('equates %s and %s', (first, second) => {
    expect(normaliseName(first)).toBe(normaliseName(second));
  });

  test('keeps letters of other scripts', () => {
    expect(normaliseName('Кубань, 山梨')).toBe('кубань 山梨');
  });
});
