import { existsSync } from 'node:fs';
import path from 'node:path';
import { TEST_API_URL } from './expo';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function getChromiumLaunchOptions() {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}

/** A checked build has a fixed server address, and the server takes any free port. */
export function getApiMappingArgument(serverUrl: string): string {
  return `--host-resolver-rules=MAP ${new URL(TEST_API_URL).host} ${new URL(serverUrl).host}`;
}
