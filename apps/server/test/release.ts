import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { buildServer } from '../scripts/build-server';
import type { Environment } from '../src/config';

const INSTALLED_MODULES_DIRECTORY = join(import.meta.dirname, '../../../node_modules');

/** Builds the server outside the checkout. Links stand for the `npm install` of a deployment. */
export async function buildTemporaryRelease(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'coach-server-'));
  await buildServer(directory);
  await mkdir(join(directory, 'node_modules'));
  for (const name of ['argon2', 'sharp']) {
    await symlink(join(INSTALLED_MODULES_DIRECTORY, name), join(directory, 'node_modules', name));
  }
  return directory;
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs a Fastify entry point with Node, and resolves when its log says that it is listening. */
export async function startServerProcess(nodeArguments: string[], settings: Environment) {
  const child = spawn(process.execPath, nodeArguments, {
    env: {
      // pg reads a password from these when DATABASE_URL has none.
      HOME: process.env.HOME,
      PGPASSWORD: process.env.PGPASSWORD,
      PORT: '0',
      SECRET_KEY: 'a-secret-key-that-only-tests-ever-use',
      PUBLIC_URL: 'https://coach.example.com',
      MAIL_FROM: 'coach@example.com',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  let url: string | undefined;
  for await (const line of createInterface(child.stdout)) {
    url = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (url) break;
  }
  if (!url) throw new Error(`${nodeArguments.join(' ')} exited before it listened`);
  child.stdout.resume();

  return {
    url,
    pid: child.pid,
    /** Sends SIGTERM, and resolves with the exit code. */
    async stop() {
      if (!child.killed) child.kill('SIGTERM');
      await exit;
      return child.exitCode;
    },
  };
}
