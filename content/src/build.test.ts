import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { createCourseDirectory } from './test/course-directory';

function runBuild(directory: string, ...args: string[]) {
  const script = path.join(import.meta.dirname, 'build.ts');
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', script, '--directory', directory, ...args],
    { encoding: 'utf8' },
  );
}

it('prints the report for a valid course', () => {
  expect(runBuild(createCourseDirectory())).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Guessers: longest option 0%, shortest 0%.'),
  });
});

it('exits with status 1 and prints the problems', () => {
  expect(runBuild(createCourseDirectory({ 'release.yaml': { version: 1.1 } }))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('release.yaml:1: version must be a whole number from 1'),
  });
});

it('records the ids with --release', () => {
  const directory = createCourseDirectory();
  runBuild(directory, '--release');
  expect(existsSync(path.join(directory, 'published.yaml'))).toBe(true);
});

it('prints the usage for an unknown option', () => {
  expect(runBuild(createCourseDirectory(), '--publish')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('Usage:'),
  });
});
