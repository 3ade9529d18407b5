import { LEVEL_LABELS, LEVELS } from '@coach/core/grid';
import { getRootMessage } from '@coach/server/error-causes';
import { PRODUCTION_APP_DIRECTORY } from '../scripts/expo';
import { getAppPort, getAppUrl, runApp, runOfflineApp } from './run-app';
import { findConnectionProblem, getDatabaseUrl, startDevServer } from './server';
import { readSettings } from './server/settings';

const settings = readSettings();

async function runAppWithServer(databaseUrl: string): Promise<void> {
  const server = await startDevServer({
    databaseUrl,
    port: Number(settings.PORT || 4000),
    appOrigin: `${getAppUrl()},http://127.0.0.1:${getAppPort()}`,
    settings,
  });
  const codes = LEVELS.map((level) => `${server.activationCodes[level]} (${LEVEL_LABELS[level]})`);
  console.log(`
App               ${getAppUrl()}
Server            ${server.url}
Activation codes  ${codes.join(', ')}
Marking           by ${server.sourceLabel}

Mail is printed here. Ctrl-C stops everything.
`);
  await runApp(PRODUCTION_APP_DIRECTORY, { EXPO_PUBLIC_API_URL: server.url }).finally(server.close);
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  const problem = await findConnectionProblem(databaseUrl);
  if (!problem) return runAppWithServer(databaseUrl);
  if (settings.DATABASE_URL) throw new Error(problem);
  console.warn(`\n${problem}\nStarting the app without a server, as \`npm run dev:offline\` does.`);
  return runOfflineApp();
}

try {
  await startDevelopment();
} catch (error) {
  console.error(getRootMessage(error));
  process.exitCode = 1;
}
