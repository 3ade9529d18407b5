import { rmSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { stringify } from 'yaml';
import { compileCourse } from '../compile-course';
import {
  CARD,
  compilePack,
  createCourseDirectory,
  findProblems,
  getProblems,
  TEXT,
} from '../test/course-directory';

const CARDS_FILE = 'chapters/loire/cards.yaml';

function createCardYaml(back: string): string {
  return `- id: loire-c01\n  level: L2\n  front: "A question?"\n  back: ${back}\n`;
}

describe('files as editors save them', () => {
  it.each([
    ['CRLF line endings', (text: string) => text.replaceAll('\n', '\r\n')],
    ['a byte-order mark', (text: string) => `\uFEFF${text}`],
  ])('builds the same pack with %s', (_name, convert) => {
    const files = {
      [CARDS_FILE]: convert(stringify([CARD])),
      'chapters/loire/text.md': convert(TEXT),
    };
    expect(compilePack(files)).toEqual(compilePack());
  });

  it.each(['1855', '0.50', '007', 'No', 'true', 'null'])('keeps the unquoted text %s', (back) => {
    expect(compilePack({ [CARDS_FILE]: createCardYaml(back) }).cards[0]?.back).toBe(back);
  });

  it('composes decomposed accents', () => {
    expect(compilePack({ [CARDS_FILE]: createCardYaml('Rho\u0302ne') }).cards[0]?.back).toBe(
      'Rhône',
    );
  });

  it('allows a comment after a value', () => {
    expect(compilePack({ [CARDS_FILE]: createCardYaml('Melon # check') }).cards[0]?.back).toBe(
      'Melon',
    );
  });

  it('allows a commented-out line after an unquoted value', () => {
    expect(findProblems({ [CARDS_FILE]: createCardYaml('Melon\n  #back: Gamay') })).toEqual([]);
  });

  it.each(['', '\n', '# None yet\n', '---\n'])('reads the item file %j as no items', (text) => {
    expect(compilePack({ [CARDS_FILE]: text }).cards).toEqual([]);
  });

  it.each(['version: 3\n', 'version: 3\nretired:\n'])('accepts the release file %j', (text) => {
    expect(compilePack({ 'release.yaml': text }).version).toBe(3);
  });

  it('ignores hidden and backup files', () => {
    const files = {
      'chapters/.DS_Store': '',
      'chapters/loire/._text.md': '',
      [`${CARDS_FILE}~`]: '',
    };
    expect(findProblems(files)).toEqual([]);
  });
});

describe('unreadable files', () => {
  it.each(['Two things: acid and sugar', '"The "sur lie" method"', 'Bin #389', '*Botrytis*'])(
    'reports the line and item of the badly quoted text %s',
    (back) => {
      expect(findProblems({ [CARDS_FILE]: createCardYaml(back) })).toEqual([
        expect.stringMatching(/^chapters\/loire\/cards.yaml:4 \(loire-c01\): .*double quotes$/),
      ]);
    },
  );

  it('reports curly quotes around a text', () => {
    expect(findProblems({ [CARDS_FILE]: createCardYaml('“Melon”') })).toEqual([
      `${CARDS_FILE}:4 (loire-c01): text is in curly quotes; use straight double quotes`,
    ]);
  });

  it('reports a tab once, not on every later line', () => {
    const text = createCardYaml('"Melon"').replace('  level', '\tlevel');
    expect(findProblems({ [CARDS_FILE]: text })).toEqual([
      expect.stringContaining('cards.yaml:2 (loire-c01): invalid YAML'),
    ]);
  });

  it('reports a repeated key', () => {
    expect(findProblems({ [CARDS_FILE]: createCardYaml('"A"\n  back: "B"') })).toEqual([
      expect.stringContaining('cards.yaml:5 (loire-c01): invalid YAML (Map keys must be unique'),
    ]);
  });

  it.each(['latin1', 'utf16le'] as const)('reports the %s encoding', (encoding) => {
    expect(findProblems({ [CARDS_FILE]: Buffer.from(createCardYaml('Rhône'), encoding) })).toEqual([
      `${CARDS_FILE}: the file is not UTF-8; save it with that encoding`,
    ]);
  });

  it('reports an item file that is not a list', () => {
    expect(findProblems({ [CARDS_FILE]: CARD })).toEqual([
      `${CARDS_FILE}:1: must be a list; start each item with "- "`,
    ]);
  });

  it('names the keys that an empty chapter.yaml lacks', () => {
    expect(findProblems({ 'chapters/loire/chapter.yaml': '' })).toEqual(
      ['title', 'part', 'order', 'level', 'summary'].map(
        (key) => `chapters/loire/chapter.yaml:1: ${key} is missing`,
      ),
    );
  });

  it('reports a misnamed file', () => {
    expect(findProblems({ 'chapters/loire/cards.yml': [CARD] })).toEqual([
      expect.stringContaining('chapters/loire/cards.yml: unknown file'),
    ]);
  });

  it.each([
    [CARDS_FILE, 'the file is missing'],
    ['release.yaml', 'the file is missing'],
    ['chapters', 'the course has no chapters'],
  ])('reports the absence of %s', (file, message) => {
    const directory = createCourseDirectory();
    rmSync(path.join(directory, file), { recursive: true });
    expect(getProblems(compileCourse(directory))).toEqual([`${file}: ${message}`]);
  });
});
