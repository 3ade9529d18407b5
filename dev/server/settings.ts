import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import type { Environment } from '@coach/server/config';

const ENV_FILE_URL = new URL('../../.env', import.meta.url);

/** The checkout's `.env`, if there is one, overridden by the process's environment. */
export function readSettings(): Environment {
  const fileText = existsSync(ENV_FILE_URL) ? readFileSync(ENV_FILE_URL, 'utf8') : '';
  return { ...parseEnv(fileText), ...process.env };
}
