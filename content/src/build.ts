import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildContent } from './build-content';
import { formatProblems } from './problem';
import { createReport } from './report';

const USAGE = 'Usage: npm run content -- [--chapters] [--release] [--directory <path>]';

function parseOptions() {
  try {
    return parseArgs({
      options: {
        chapters: { type: 'boolean', default: false },
        release: { type: 'boolean', default: false },
        directory: { type: 'string', default: path.join(import.meta.dirname, '..') },
      },
    }).values;
  } catch (error) {
    console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
    process.exit(2);
  }
}

const options = parseOptions();
const result = buildContent(options.directory, { isRelease: options.release });

if (result.success) {
  const { items, topics, chapters, guessers } = createReport(result.pack);
  console.table(items);
  console.table(topics);
  if (options.chapters) console.table(chapters);
  console.log(`Guessers: longest option ${guessers.longest}%, shortest ${guessers.shortest}%.`);
  console.log(`Built version ${result.pack.version} in ${path.join(options.directory, 'dist')}.`);
  if (options.release) console.log('Recorded its ids as published.');
} else {
  console.error(formatProblems(result.problems).join('\n'));
  console.error(
    `\nProblems in ${options.directory}: ${result.problems.length}. Nothing was written.`,
  );
  process.exitCode = 1;
}
