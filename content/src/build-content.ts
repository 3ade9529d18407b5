import path from 'node:path';
import type { ContentPack } from '@coach/core/content';
import { stringify } from 'yaml';
import { compileCourse, type CompileResult } from './compile-course';
import { PUBLISHED_FILE } from './source/read-course';
import { writeFileAtomically } from './write-file-atomically';

/** Writes the pack and its manifest, unless the course has a problem. */
export function buildContent(contentDirectory: string, { isRelease = false } = {}): CompileResult {
  const result = compileCourse(contentDirectory, { isRelease });
  if (!result.success) return result;

  const { pack } = result;
  const manifest = { version: pack.version };
  const outputDirectory = path.join(contentDirectory, 'dist');
  writeFileAtomically(path.join(outputDirectory, 'pack.json'), JSON.stringify(pack));
  writeFileAtomically(path.join(outputDirectory, 'manifest.json'), JSON.stringify(manifest));
  if (isRelease) {
    writeFileAtomically(path.join(contentDirectory, PUBLISHED_FILE), formatPublishedFile(pack));
  }
  return result;
}

function formatPublishedFile(pack: ContentPack): string {
  const entries = [...pack.chapters, ...pack.facts, ...pack.cards, ...pack.mcqs, ...pack.writtenQs];
  const ids = entries.map((entry) => entry.id).sort();
  const header = '# Written by `npm run content -- --release`. Do not edit.\n';
  return header + stringify({ version: pack.version, ids });
}
