import { expect, test, vi } from 'vitest';
import { createWriteQueue } from './write-queue';

test('a change is in the state before its write starts', () => {
  const writeChanges = vi.fn(async () => undefined);
  const { applyChange, state$ } = createWriteQueue(writeChanges);

  void applyChange('first');

  expect(state$.value.unsavedChanges).toEqual(['first']);
  expect(writeChanges).not.toHaveBeenCalled();
});

test('changes made during a write go together in the next one', async () => {
  const writeChanges = vi.fn(() => new Promise((resolve) => setTimeout(resolve)));
  const { applyChange } = createWriteQueue(writeChanges);
  void applyChange('first');
  await Promise.resolve();

  await Promise.all([applyChange('second'), applyChange('third')]);

  expect(writeChanges.mock.calls).toEqual([[['first']], [['second', 'third']]]);
});

test('a failed write keeps its changes', async () => {
  const { applyChange, state$ } = createWriteQueue(() => Promise.reject(new Error('disk full')));

  expect(await applyChange('first')).toBe(false);
  expect(state$.value).toEqual({ unsavedChanges: ['first'], hasSaveFailed: true });
});

test('the next change retries those of a failed write', async () => {
  const writeChanges = vi.fn().mockRejectedValueOnce(new Error('disk full'));
  const { applyChange, state$ } = createWriteQueue(writeChanges);
  await applyChange('first');

  await applyChange('second');

  expect(writeChanges).toHaveBeenLastCalledWith(['first', 'second']);
  expect(state$.value).toEqual({ unsavedChanges: [], hasSaveFailed: false });
});
