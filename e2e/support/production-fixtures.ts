import path from 'node:path';
import { createTemporaryDatabase, dropDatabase, startDevServer } from '../../dev/server/index';
import { getApiMappingArgument } from '../../scripts/chromium';
import { PRODUCTION_APP_DIRECTORY } from '../../scripts/expo';
import { serveDirectory } from '../../scripts/serve-directory';
import { test as offlineTest } from './fixtures';

/** Runs the production build against the real server. Each worker has its own database. */
export const test = offlineTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, runWorker) => {
      const app = await serveDirectory(path.join(PRODUCTION_APP_DIRECTORY, 'dist'));
      const databaseUrl = await createTemporaryDatabase();
      try {
        const onMail = () => undefined;
        const server = await startDevServer({ databaseUrl, appOrigin: app.url, onMail });
        await runWorker({ ...server, databaseUrl, appUrl: app.url });
        await server.close();
      } finally {
        app.close();
        await dropDatabase(databaseUrl);
      }
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ launchOptions, server }, runWorker) => {
      const args = [...launchOptions.args, getApiMappingArgument(server.url)];
      return runWorker({ ...launchOptions, args });
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, runTest) => runTest(server.appUrl),
});

export { expect } from './fixtures';
