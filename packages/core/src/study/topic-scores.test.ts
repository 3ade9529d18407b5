import { expect, test } from 'vitest';
import { listTopicScores } from './topic-scores';

const CHAPTERS = ['alsace', 'loire', 'port', 'spain'].map((id) => ({ id, title: id }));

function listPercents(results) {
  return listTopicScores([{ results }], CHAPTERS).map(({ chapterId, percent }) => [
    chapterId,
    percent,
  ]);
}

test('topics run from the weakest to the strongest, then the untested', () => {
  const results = [
    ['q1', 'loire', 1],
    ['w1', 'loire', 0.5],
    ['q2', 'spain', 0],
  ];
  expect(listPercents(results)).toEqual([
    ['spain', 0],
    ['loire', 75],
    ['alsace', null],
    ['port', null],
  ]);
});

test('a chapter outside the course is left out', () => {
  expect(listPercents([['q1', 'removed', 0]])).toEqual(listPercents([]));
});
