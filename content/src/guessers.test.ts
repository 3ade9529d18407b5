import { expect, it } from 'vitest';
import { scoreGuesser } from './guessers';

const QUESTIONS = [0, 1, 3, 3].map((correctIndex) => ({
  options: ['a', 'bb', 'ccc', 'dddd'],
  correctIndex,
}));

it('scores the longest option', () => {
  expect(scoreGuesser(QUESTIONS, 'longest')).toBe(50);
});

it('scores the shortest option', () => {
  expect(scoreGuesser(QUESTIONS, 'shortest')).toBe(25);
});

it('splits the mark between tied options', () => {
  expect(scoreGuesser([{ options: ['a', 'b', 'cc', 'dd'], correctIndex: 2 }], 'longest')).toBe(50);
});

it('scores 0 with no questions', () => {
  expect(scoreGuesser([], 'longest')).toBe(0);
});
