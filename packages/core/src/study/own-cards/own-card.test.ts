import { expect, test } from 'vitest';
import { convertQuestionToCard, createImportedCards, ownCardSchema, searchCards } from '.';
import { NOW } from '../../tasting/test';

const QUESTION = { options: ['Tannin', 'Acidity'], correctIndex: 1, explanation: 'It refreshes.' };
const TEXTS = [
  { front: 'Côte-Rôtie', back: 'Syrah' },
  { front: 'Cornas', back: 'Syrah' },
];

test('a question that stands alone becomes a card without its options', () => {
  expect(convertQuestionToCard({ ...QUESTION, stem: 'What makes the mouth water?' })).toEqual({
    front: 'What makes the mouth water?',
    back: 'Acidity\n\nIt refreshes.',
  });
});

test('a question that asks for a choice keeps its options on the front', () => {
  const { front } = convertQuestionToCard({ ...QUESTION, stem: 'Which lightens a wine?' });
  expect(front).toBe('Which lightens a wine?\n\n• Acidity\n• Tannin');
});

test("a deck's first card is its newest", () => {
  const cards = ownCardSchema.array().parse(createImportedCards(TEXTS, 'sample', () => 'id', NOW));
  expect(cards.map(({ createdAt }) => createdAt)).toEqual([
    NOW.instant,
    '2027-01-08T18:59:59.999Z',
  ]);
});

test('a search needs every word, on either side and without accents', () => {
  expect(searchCards(TEXTS, 'SYRAH rotie')).toEqual([TEXTS[0]]);
});

test.each(['d’Asti', "d'Asti", '“sweet”', 'moscato-d’asti'])(
  'a search for %s ignores the form of its punctuation',
  (query) => {
    const cards = [
      { front: "Moscato d'Asti", back: '"Sweet"' },
      { front: 'Moscato d’Asti', back: '“Sweet”' },
    ];
    expect(searchCards(cards, query)).toEqual(cards);
  },
);
