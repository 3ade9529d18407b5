import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import packageJson from '../package.json';

const PACKAGE_DIRECTORY = join(import.meta.dirname, '..');

/** Writes a release that needs only Node and `npm install`, for its two native modules. */
export async function buildServer(outputDirectory: string): Promise<void> {
  const { argon2, sharp } = packageJson.dependencies;
  const nativeDependencies = { argon2, sharp };

  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    absWorkingDir: PACKAGE_DIRECTORY,
    entryPoints: ['src/main.ts', 'src/cli.ts'],
    outdir: join(outputDirectory, 'bin'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    sourcesContent: false,
    external: Object.keys(nativeDependencies),
    // Bundled CommonJS modules load Node's built-ins with `require`, which an ES module lacks.
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  });
  await cp(join(PACKAGE_DIRECTORY, 'migrations'), join(outputDirectory, 'migrations'), {
    recursive: true,
  });

  const manifest = {
    name: 'wine-tasting-exam-coach-server',
    private: true,
    type: 'module',
    dependencies: nativeDependencies,
  };
  await writeFile(join(outputDirectory, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}
