import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Removed when the current test finishes. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'coach-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}
