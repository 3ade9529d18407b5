import { summariseTasting } from '..';
import { buildGradedTasting, GRADING_REPLY, PERFECT_GRID, RED_KEY } from '../../tasting/test';

/** The summary of a Pauillac whose calls and key agree, except where `calls` and `key` differ. */
export function buildTastingSummary({ calls = {}, key = {}, ...overrides } = {}) {
  const grid = { ...PERFECT_GRID, ...key, ...calls };
  const reply = { ...GRADING_REPLY, answerKey: { ...RED_KEY, ...key } };
  return summariseTasting(buildGradedTasting({ grid, ...overrides }, reply));
}

export function buildTastingSummaries(count, options) {
  return Array(count).fill(buildTastingSummary(options));
}
