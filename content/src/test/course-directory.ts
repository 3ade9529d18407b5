import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ContentPack } from '@coach/core/content';
import { onTestFinished } from 'vitest';
import { stringify } from 'yaml';
import { compileCourse, type CompileResult } from '../compile-course';
import { formatProblems } from '../problem';

/** A string or buffer is written as it is, and any other value as YAML. */
export type Files = Record<string, unknown>;

export const DETAILS = {
  title: 'Loire',
  part: 'Regions',
  order: 2,
  level: 'L2',
  summary: 'A river.',
};
export const TEXT = '## Essentials\n\nA cool valley.\n\n## Common mistakes\n\n- Guessing.\n';
export const FACT = { id: 'loire-f01', level: 'L2', text: 'Muscadet is made from Melon.' };
export const CARD = {
  id: 'loire-c01',
  level: 'L2',
  front: 'Which grape makes white Sancerre?',
  back: 'Sauvignon Blanc',
};
export const MCQ = {
  id: 'loire-q01',
  level: 'L2',
  topic: 'regional-grapes',
  stem: 'Which grape is used for Vouvray?',
  answer: 'Chenin Blanc',
  distractors: ['Sauvignon Blanc', 'Melon', 'Sémillon'],
  explanation: 'Vouvray is made from Chenin Blanc.',
};
export const WRITTEN = {
  id: 'loire-w01',
  level: 'L3',
  prompt: 'Explain why Vouvray ranges from dry to sweet.',
  points: [
    { text: 'Ripeness varies.', marks: 9 },
    { text: 'Noble rot concentrates sugar.', marks: 1 },
  ],
  modelAnswer: 'Ripeness varies, and noble rot concentrates sugar.',
};

export function createEmptyChapter(id: string, order: number): Files {
  return {
    [`chapters/${id}/chapter.yaml`]: { ...DETAILS, order },
    [`chapters/${id}/text.md`]: TEXT,
    [`chapters/${id}/facts.yaml`]: [],
    [`chapters/${id}/cards.yaml`]: [],
    [`chapters/${id}/mcqs.yaml`]: [],
    [`chapters/${id}/written.yaml`]: [],
  };
}

/** Creates a valid one-chapter course with `overrides` applied, and removes it after the test. */
export function createCourseDirectory(overrides: Files = {}): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'course-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFiles(directory, {
    'release.yaml': { version: 1, retired: [] },
    ...createEmptyChapter('loire', DETAILS.order),
    'chapters/loire/facts.yaml': [FACT],
    'chapters/loire/cards.yaml': [CARD],
    'chapters/loire/mcqs.yaml': [MCQ],
    'chapters/loire/written.yaml': [WRITTEN],
    ...overrides,
  });
  return directory;
}

export function writeFiles(directory: string, files: Files): void {
  for (const [file, data] of Object.entries(files)) {
    const filePath = path.join(directory, file);
    const isRaw = typeof data === 'string' || Buffer.isBuffer(data);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, isRaw ? data : stringify(data, { aliasDuplicateObjects: false }));
  }
}

export function getPack(result: CompileResult): ContentPack {
  if (!result.success) throw new Error(formatProblems(result.problems).join('\n'));
  return result.pack;
}

export function getProblems(result: CompileResult): string[] {
  return result.success ? [] : formatProblems(result.problems);
}

export function compilePack(overrides: Files = {}): ContentPack {
  return getPack(compileCourse(createCourseDirectory(overrides)));
}

export function findProblems(overrides: Files): string[] {
  return getProblems(compileCourse(createCourseDirectory(overrides)));
}
