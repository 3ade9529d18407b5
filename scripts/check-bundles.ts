import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findBundleProblems, findHermesProblems } from './bundle-problems';
import { exportProductionApp } from './expo';

const PLATFORMS = ['ios', 'android', 'web'];

// Hermes's bytecode compiler has no build for Linux on Arm.
const HAS_BYTECODE_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

async function readSourceByPath(bundleDirectory: string): Promise<Map<string, string>> {
  const sourceByPath = new Map<string, string>();
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  for (const name of mapNames) {
    const json = await readFile(path.join(bundleDirectory, name), 'utf8');
    const { sources, sourcesContent } = JSON.parse(json) as SourceMap;
    sources.forEach((modulePath, index) =>
      sourceByPath.set(modulePath, sourcesContent[index] ?? ''),
    );
  }
  return sourceByPath;
}

async function checkBundle(outputDirectory: string, platform: string): Promise<void> {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceByPath = await readSourceByPath(bundleDirectory);
  const problems = findBundleProblems([...sourceByPath.keys()]);
  if (platform !== 'web') {
    for (const [modulePath, source] of sourceByPath) {
      problems.push(...findHermesProblems(modulePath, source));
    }
  }

  const isBytecode = (await readdir(bundleDirectory)).some((name) => name.endsWith('.hbc'));
  const format = isBytecode ? 'Hermes bytecode' : 'JavaScript';
  console.log(
    `${platform}: ${sourceByPath.size} modules as ${format}, ${problems.length} problems`,
  );
  for (const problem of problems) console.error(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'coach-bundles-'));
try {
  const formatArgs = HAS_BYTECODE_COMPILER ? [] : ['--no-bytecode'];
  await exportProductionApp([...formatArgs, '--source-maps', '--output-dir', outputDirectory]);
  for (const platform of PLATFORMS) await checkBundle(outputDirectory, platform);
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
