import path from 'node:path';
import { OFFLINE_APP_DIRECTORY, runExpo } from '../../scripts/expo';
import { serveDirectory } from '../../scripts/serve-directory';

/** Set REUSE_BUILD=1 to skip the export when only the tests have changed. */
export default async function startApps() {
  if (!process.env.REUSE_BUILD)
    await runExpo(OFFLINE_APP_DIRECTORY, ['export', '--platform', 'web', '--no-minify']);
  const offlineApp = await serveDirectory(path.join(OFFLINE_APP_DIRECTORY, 'dist'));
  process.env.OFFLINE_APP_URL = offlineApp.url;
  return () => offlineApp.close();
}
