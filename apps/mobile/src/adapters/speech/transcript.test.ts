import { distance } from 'fastest-levenshtein';
import { describe, expect, test, vi } from 'vitest';
import { addResult, EMPTY_TRANSCRIPT, endRun, getText } from './transcript';

vi.mock('fastest-levenshtein', { spy: true });

const PAUSE = Symbol('pause');
const RESTART = Symbol('restart');

const createPartial = (text) => ({ text, isFinal: false });
const createFinal = (text) => ({ text, isFinal: true });

/** A pause, a partial for each word of `text`, then its final. */
function createPhrase(text) {
  const words = text.split(' ');
  const partials = words.map((_, index) => createPartial(words.slice(0, index + 1).join(' ')));
  return [PAUSE, ...partials, createFinal(text)];
}

function transcribeEvents(events) {
  let transcript = EMPTY_TRANSCRIPT;
  let timeMs = 0;
  for (const event of events.flat()) {
    timeMs += event === PAUSE ? 3000 : 100;
    if (event === RESTART) transcript = endRun(transcript, timeMs);
    else if (event !== PAUSE) transcript = addResult(transcript, { ...event, timeMs });
  }
  return getText(transcript);
}

describe('words that are spoken again are kept', () => {
  test.each([
    ['in one run', ['acidity', 'medium', 'medium', 'body']],
    ['at the start of a run', ['acidity', RESTART, 'medium', 'medium', 'body']],
    ['as a phrase', ['medium plus', 'medium plus', 'body']],
    ['at the start of a longer phrase', ['medium', 'medium body']],
    ['across a restart', ['acidity', 'high', RESTART, 'high', 'tannin']],
    ['later in the next run', ['high', RESTART, 'tannin', 'high']],
  ])('%s', (_name, steps) => {
    const events = steps.map((step) => (step === RESTART ? step : createPhrase(step)));
    expect(transcribeEvents(events)).toBe(steps.filter((step) => step !== RESTART).join(' '));
  });

  test('as a one-word final without a partial', () => {
    const events = [createFinal('medium'), PAUSE, createFinal('medium')];
    expect(transcribeEvents(events)).toBe('medium medium');
  });
});

describe('words that the recogniser sends again count once', () => {
  test.each([
    ['the same final at once', [createPhrase('dry'), createFinal('dry')], 'dry'],
    ['a partial just after its final', [createPhrase('dry'), createPartial('dry')], 'dry'],
    [
      'the same final later',
      [createPhrase('pale lemon'), PAUSE, createFinal('pale lemon')],
      'pale lemon',
    ],
    ['a late final', [createPartial('dry'), PAUSE, RESTART, createFinal('Dry.')], 'dry'],
    ['a late partial', [createPhrase('dry'), PAUSE, RESTART, createPartial('dry')], 'dry'],
    ['a cumulative partial', [createPhrase('dry'), PAUSE, createPartial('dry red')], 'dry red'],
    [
      'a cumulative final with a repeated word',
      [createPhrase('medium'), PAUSE, createPartial('medium'), createFinal('medium medium body')],
      'medium medium body',
    ],
    [
      'a revised cumulative partial',
      [createPhrase('high acid'), ['high acid high', 'high acid light'].map(createPartial)],
      'high acid light',
    ],
  ])('%s', (_name, events, expected) => expect(transcribeEvents(events)).toBe(expected));
});

test('only the changed end of a long partial is measured', () => {
  const prefix = 'pale lemon '.repeat(150);
  transcribeEvents([`${prefix}try`, `${prefix}dry`].map(createPartial));
  expect(distance).toHaveBeenLastCalledWith('try', 'dry');
});
