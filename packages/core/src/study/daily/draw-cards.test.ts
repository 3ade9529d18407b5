import { expect, test } from 'vitest';
import { buildCardQueues, drawCards, getStudiedChapterIds } from '.';
import { createSeededRandom } from '../../random';
import { buildCards, buildMoment } from './test';

const TODAY = '2027-01-08';
const CHAPTERS = [{ id: 'loire' }, { id: 'rhone' }];

function buildReview(cardId, result, day, time) {
  return { cardId, result, day, createdAt: buildMoment(day, time).instant };
}

function drawIds(cards, reviews = []) {
  const deck = {
    cards,
    reviews,
    studiedChapterIds: new Set(['loire']),
    today: TODAY,
    examDate: null,
  };
  return drawCards(buildCardQueues(deck), 5, createSeededRandom(1)).map(({ id }) => id);
}

test('a chapter is studied once it was opened', () => {
  expect(getStudiedChapterIds(CHAPTERS, ['rhone'])).toEqual(new Set(['rhone']));
});

test('with no chapter of the level opened, its first one counts as studied', () => {
  expect(getStudiedChapterIds(CHAPTERS, ['wine-business'])).toEqual(new Set(['loire']));
});

test('the most overdue cards come first, then new ones, then the next due', () => {
  const reviews = [
    buildReview('loire-c4', 'missed', '2027-01-02'),
    buildReview('loire-c3', 'knew', '2027-01-05'),
    buildReview('loire-c1', 'knew', '2027-01-06'),
    buildReview('loire-c0', 'knew', '2027-01-07'),
  ];
  expect(drawIds(buildCards(5), reviews)).toEqual([
    'loire-c4',
    'loire-c3',
    'loire-c2',
    'loire-c1',
    'loire-c0',
  ]);
});

test('new cards come from studied chapters', () => {
  const cardIds = drawIds([...buildCards(20, 'rhone'), ...buildCards(5)]);
  expect(cardIds.filter((id) => id.startsWith('loire'))).toHaveLength(5);
});

test('other chapters make up five when the studied ones hold too few cards', () => {
  expect(new Set(drawIds([...buildCards(20, 'rhone'), ...buildCards(2)])).size).toBe(5);
});

test('a card without a chapter is drawn as a studied one', () => {
  expect(drawIds([...buildCards(20, 'rhone'), { id: 'own' }])[0]).toBe('own');
});

test('cards reviewed today come back last, the earliest first', () => {
  const reviews = [
    buildReview('loire-c2', 'knew', '2027-01-07'),
    buildReview('loire-c1', 'knew', TODAY, '09:00'),
    buildReview('loire-c0', 'missed', TODAY, '09:01'),
  ];
  expect(drawIds(buildCards(3), reviews)).toEqual(['loire-c2', 'loire-c1', 'loire-c0']);
});

test('a reworded card keeps its progress', () => {
  const cards = buildCards(20).map((card) => ({ ...card, front: 'Reworded' }));
  expect(drawIds(cards, [buildReview('loire-c9', 'missed', '2027-01-02')])[0]).toBe('loire-c9');
});

test('a retired card is not drawn, even when it is due', () => {
  expect(drawIds(buildCards(1), [buildReview('retired', 'missed', '2027-01-02')])).toEqual([
    'loire-c0',
  ]);
});
