import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findBundleProblems } from './bundle-problems';
import { exportProductionApp } from './expo';

const PLATFORMS = ['ios', 'android', 'web'];

async function readModulePaths(bundleDirectory: string): Promise<string[]> {
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const sourceMaps = await Promise.all(
    mapNames.map((name) => readFile(path.join(bundleDirectory, name), 'utf8')),
  );
  return sourceMaps.flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources);
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'coach-bundles-'));
try {
  // Hermes's bytecode compiler has no build for Linux on Arm.
  await exportProductionApp(['--no-bytecode', '--source-maps', '--output-dir', outputDirectory]);
  for (const platform of PLATFORMS) {
    const modulePaths = await readModulePaths(
      path.join(outputDirectory, '_expo/static/js', platform),
    );
    const problems = findBundleProblems(modulePaths);
    console.log(`${platform}: ${modulePaths.length} modules, ${problems.length} problems`);
    for (const problem of problems) console.error(`  ${problem}`);
    if (problems.length > 0) process.exitCode = 1;
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
