export { drawLabel } from './draw-label';
export { getResetLink, getSignInCode, type ReceivedMail } from './mail-sink';
export {
  createDatabase,
  createTemporaryDatabase,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  findConnectionProblem,
  getDatabaseUrl,
  readAllRows,
  runQuery,
} from './postgres';
export { readSettings } from './settings';
export { startDevServer, type DevServer, type DevServerOptions } from './start-dev-server';
