import { expect, test } from 'vitest';
import {
  applyMarkingReply,
  applySelfMark,
  attemptSchema,
  createMarkingRequest,
  requestMarking,
  setAnswerUngraded,
  summariseAttempt,
} from '..';
import { markWrittenRequestSchema } from '../../api';
import { LATER, NOW } from '../../tasting/test';
import { buildWrittenAttempt, MARKING_REPLY } from '../test';

const waitingAttempt = buildWrittenAttempt();
const markedAttempt = applyMarkingReply(waitingAttempt, MARKING_REPLY, LATER);

test('the answer is stored trimmed', () => {
  expect(buildWrittenAttempt({ answer: ' \n Cool climate. ' }).answer).toBe('Cool climate.');
});

test('the request has exactly the fields that the server accepts', () => {
  const request = createMarkingRequest(waitingAttempt);
  expect(markWrittenRequestSchema.parse(request)).toEqual(request);
});

test('a marked attempt survives its schema unchanged', () => {
  expect(attemptSchema.parse(markedAttempt)).toEqual(markedAttempt);
});

test('the score is the sum of the marks of the points made', () => {
  expect(markedAttempt).toMatchObject({ status: 'graded', scorePercent: 70, mark: { score: 7 } });
});

test('a repeated or unknown point index earns nothing', () => {
  const reply = { ...MARKING_REPLY, score: 10, madePointIndexes: [0, 0, 9] };
  expect(applyMarkingReply(waitingAttempt, reply, LATER).mark.score).toBe(5);
});

test('a self-mark has no source', () => {
  expect(applySelfMark(waitingAttempt, [1], LATER).mark).toEqual({
    score: 3,
    madePointIndexes: [1],
    source: null,
  });
});

test('a mark of 0 counts in the history', () => {
  expect(summariseAttempt(applySelfMark(waitingAttempt, [], LATER)).scorePercent).toBe(0);
});

test('an unmarked answer does not count in the history', () => {
  expect(summariseAttempt(waitingAttempt)).toBeNull();
});

test('requesting a mark again clears the reason of the last failure', () => {
  const ungradedAttempt = setAnswerUngraded(waitingAttempt, 'refused', NOW);
  expect(requestMarking(ungradedAttempt, NOW)).toEqual(waitingAttempt);
});

test.each([
  ['a new request', (attempt) => requestMarking(attempt, LATER)],
  ['a failure', (attempt) => setAnswerUngraded(attempt, 'noConsent', LATER)],
  ['a self-mark', (attempt) => applySelfMark(attempt, [0, 1, 2], LATER)],
])('%s leaves an existing mark unchanged', (_name, updateAttempt) => {
  expect(updateAttempt(markedAttempt)).toBe(markedAttempt);
});
