import { expect, test } from 'vitest';
import { getDueDate, getProgressByCardId } from '.';
import { addDays, countDaysBetween } from '../../calendar';

const TODAY = '2027-01-08';

function getBox(results, dayStep = 1) {
  const reviews = results.map((result, index) => ({
    cardId: 'card',
    result,
    day: addDays(TODAY, index * dayStep),
  }));
  return getProgressByCardId(reviews).get('card').box;
}

test('Knew moves a card up one box as far as 5, and a miss returns it to 1', () => {
  const results = ['knew', 'knew', 'knew', 'knew', 'knew', 'missed', 'knew'];
  const boxes = results.map((_, index) => getBox(results.slice(0, index + 1)));
  expect(boxes).toEqual([2, 3, 4, 5, 5, 1, 2]);
});

test('knowing a card again on the same day does not move it further', () => {
  expect(getBox(['missed', 'knew', 'knew', 'knew'], 0)).toBe(2);
});

test('the boxes fall due after 1, 3, 7, 14 and 30 days', () => {
  const dueDates = [1, 2, 3, 4, 5].map((box) =>
    getDueDate({ box, lastReview: { day: TODAY } }, TODAY, null),
  );
  expect(dueDates.map((day) => countDaysBetween(TODAY, day))).toEqual([1, 3, 7, 14, 30]);
});

test.each([
  ['on the eve of an earlier exam', TODAY, '2027-01-20', '2027-01-19'],
  ['on the eve of an exam on its usual day', TODAY, '2027-02-07', '2027-02-06'],
  ['as usual before a later exam', TODAY, '2027-06-01', '2027-02-07'],
  ['as usual when it was reviewed on the eve', TODAY, '2027-01-09', '2027-02-07'],
  ['as usual once the exam has passed', '2027-01-21', '2027-01-20', '2027-02-07'],
])('a card in box 5 falls due %s', (_, today, examDate, expected) => {
  expect(getDueDate({ box: 5, lastReview: { day: TODAY } }, today, examDate)).toBe(expected);
});
