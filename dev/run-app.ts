import { once } from 'node:events';
import { OFFLINE_APP_DIRECTORY, startExpo } from '../scripts/expo';
import { LEVELS_BY_CODE, SAMPLE_PASSWORD, SAMPLE_USER } from './app/sample-accounts';
import { readSettings } from './server/settings';

export function getAppPort(): number {
  return Number(readSettings().APP_PORT || 8081);
}

export function getAppUrl(): string {
  return `http://localhost:${getAppPort()}`;
}

/** Runs Expo's development server until it exits or this process is told to stop. */
export async function runApp(appDirectory: string, settings?: Record<string, string>) {
  const expo = startExpo(appDirectory, getAppPort(), settings);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  await once(expo, 'exit');
  process.exitCode = expo.exitCode ?? 0;
}

export function runOfflineApp(): Promise<void> {
  console.log(`
App               ${getAppUrl()} (local stand-ins, no server)
Sample account    ${SAMPLE_USER.email}, password ${SAMPLE_PASSWORD}
Activation codes  ${Object.keys(LEVELS_BY_CODE).join(', ')}
`);
  return runApp(OFFLINE_APP_DIRECTORY);
}
