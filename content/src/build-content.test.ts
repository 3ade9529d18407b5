import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { contentPackSchema } from '@coach/core/content';
import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { buildContent } from './build-content';
import {
  CARD,
  createCourseDirectory,
  createEmptyChapter,
  getPack,
  getProblems,
  writeFiles,
  type Files,
} from './test/course-directory';

const CARDS_FILE = 'chapters/loire/cards.yaml';

function readOutput(directory: string, file: string): string {
  return readFileSync(path.join(directory, file), 'utf8');
}

function createBuiltCourse(overrides: Files = {}, options = { isRelease: false }): string {
  const directory = createCourseDirectory(overrides);
  getPack(buildContent(directory, options));
  return directory;
}

describe('output', () => {
  it('writes a valid pack', () => {
    const pack = contentPackSchema.parse(
      JSON.parse(readOutput(createBuiltCourse(), 'dist/pack.json')),
    );
    expect(pack.cards).toEqual([{ ...CARD, chapterId: 'loire' }]);
  });

  it('writes only the version to the manifest', () => {
    const directory = createBuiltCourse({ 'release.yaml': { version: 7 } });
    expect(JSON.parse(readOutput(directory, 'dist/manifest.json'))).toEqual({ version: 7 });
  });

  it('writes the same bytes for the same source', () => {
    expect(readOutput(createBuiltCourse(), 'dist/pack.json')).toBe(
      readOutput(createBuiltCourse(), 'dist/pack.json'),
    );
  });

  it('leaves no temporary file', () => {
    expect(readdirSync(path.join(createBuiltCourse(), 'dist')).sort()).toEqual([
      'manifest.json',
      'pack.json',
    ]);
  });

  it('keeps the previous pack when the course has a problem', () => {
    const directory = createBuiltCourse();
    const previousPack = readOutput(directory, 'dist/pack.json');
    writeFiles(directory, { [CARDS_FILE]: [{ ...CARD, back: '' }] });
    buildContent(directory);
    expect(readOutput(directory, 'dist/pack.json')).toBe(previousPack);
  });

  it('records no ids without a release', () => {
    expect(existsSync(path.join(createBuiltCourse(), 'published.yaml'))).toBe(false);
  });
});

describe('after a release', () => {
  function createReleasedCourse(overrides: Files = {}): string {
    return createBuiltCourse({ 'release.yaml': { version: 2 }, ...overrides }, { isRelease: true });
  }

  function findProblemsAfterEdit(edits: Files, options = { isRelease: false }): string[] {
    const directory = createReleasedCourse();
    writeFiles(directory, edits);
    return getProblems(buildContent(directory, options));
  }

  it('has recorded the version and ids', () => {
    expect(parse(readOutput(createReleasedCourse(), 'published.yaml'))).toEqual({
      version: 2,
      ids: ['loire', 'loire-c01', 'loire-f01', 'loire-q01', 'loire-w01'],
    });
  });

  it('reports a published item that is removed', () => {
    expect(findProblemsAfterEdit({ [CARDS_FILE]: [] })).toEqual([
      expect.stringContaining('release.yaml (loire-c01): published id is missing'),
    ]);
  });

  it('reports a published chapter that is removed', () => {
    const directory = createReleasedCourse(createEmptyChapter('rhone', 3));
    rmSync(path.join(directory, 'chapters/rhone'), { recursive: true });
    expect(getProblems(buildContent(directory))).toEqual([
      expect.stringContaining('(rhone): published id is missing'),
    ]);
  });

  it('accepts the removal of a retired id', () => {
    const edits = { [CARDS_FILE]: [], 'release.yaml': { version: 3, retired: [CARD.id] } };
    expect(findProblemsAfterEdit(edits, { isRelease: true })).toEqual([]);
  });

  it('reports a retired id that is in use', () => {
    expect(findProblemsAfterEdit({ 'release.yaml': { version: 2, retired: [CARD.id] } })).toEqual([
      `${CARDS_FILE}:1 (loire-c01): id is retired in release.yaml`,
    ]);
  });

  it.each([
    ['back is empty', [{ ...CARD, back: '' }]],
    ['invalid YAML', '- id: "loire-c01'],
  ])('does not report an id as removed when the problem is "%s"', (expected, cards) => {
    expect(findProblemsAfterEdit({ [CARDS_FILE]: cards })).toEqual([
      expect.stringContaining(expected),
    ]);
  });

  it('refuses to release the same version again', () => {
    expect(findProblemsAfterEdit({}, { isRelease: true })).toEqual([
      'release.yaml: version is 2; expected at least 3, because 2 is published',
    ]);
  });

  it('refuses to build a lower version', () => {
    expect(findProblemsAfterEdit({ 'release.yaml': { version: 1 } })).toEqual([
      'release.yaml: version is 1; expected at least 2, because 2 is published',
    ]);
  });
});
