import { expect, test } from 'vitest';
import {
  buildCardQueues,
  cardItemSchema,
  createCardItems,
  drawCards,
  getStudiedChapterIds,
} from '.';
import { createSeededRandom } from '../../random';
import { buildCards, buildMoment } from './test';

const TODAY = '2027-01-08';
const CHAPTERS = [{ id: 'loire' }, { id: 'rhone' }];
const OWN_CARDS = [0, 1, 2, 3].map((index) => ({ id: `own-${index}`, front: 'Fino', back: 'Dry' }));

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

test("new own cards alternate with the course's, however many those are", () => {
  const [first, , third, , fifth] = drawIds([...buildCards(2000), ...OWN_CARDS]);
  expect([first, third, fifth]).toEqual(['own-0', 'own-1', 'own-2']);
});

test('a backlog of due cards leaves the last of five to a new own card', () => {
  const cards = buildCards(20);
  const reviews = cards.map(({ id }) => buildReview(id, 'missed', '2027-01-02'));
  const expectedIds = [...cards.slice(0, 4).map(({ id }) => id), 'own-0'];
  expect(drawIds([...cards, ...OWN_CARDS], reviews)).toEqual(expectedIds);
});

test("a round keeps no copy of an own card's text", () => {
  const [item] = createCardItems(OWN_CARDS, () => 'review');
  expect(cardItemSchema.parse(item).card).toStrictEqual({ id: 'own-0' });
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
