import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const PRODUCTION_APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const OFFLINE_APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/app');

const requireFromApp = createRequire(path.join(PRODUCTION_APP_DIRECTORY, 'package.json'));
const EXPO_CLI_PATH = requireFromApp.resolve('expo/bin/cli');

// By default the Expo CLI calls its maker's API and advertises itself on the LAN.
const LOOPBACK_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  EXPO_UNSTABLE_HEADLESS: '1',
};

type Settings = Record<string, string>;

/** Runs an Expo command to its end, and resolves to its standard output. */
export async function runExpo(
  appDirectory: string,
  args: string[],
  settings?: Settings,
): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: appDirectory,
    env: { ...process.env, ...LOOPBACK_SETTINGS, ...settings },
  });
  return stdout;
}

/** The server address of builds that are only checked. It is fixed, so that Metro's cache holds. */
export const TEST_API_URL = 'http://api.localhost';

export function exportProductionApp(args: string[]): Promise<string> {
  return runExpo(PRODUCTION_APP_DIRECTORY, ['export', '--no-minify', ...args], {
    EXPO_PUBLIC_API_URL: TEST_API_URL,
  });
}

/** Starts Expo's development server on loopback. */
export function startExpo(appDirectory: string, port: number, settings?: Settings): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--localhost', '--port', String(port)], {
    cwd: appDirectory,
    env: { ...process.env, ...LOOPBACK_SETTINGS, ...settings },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
