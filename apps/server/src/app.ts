import { ApiError } from '@coach/core/api';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { sql } from 'drizzle-orm';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { addAuthentication } from './accounts/authentication';
import { createMailer } from './accounts/mailer';
import { addAccountRoutes } from './accounts/routes';
import type { ServerConfig } from './config';
import { addContentRoutes } from './content/routes';
import type { Context } from './context';
import { closeDatabase, openDatabase } from './database/connection';
import { deleteExpiredRows } from './database/expired-rows';
import { addFlagRoutes } from './flags/routes';
import type { Examiner } from './grading/examiner';
import { addGradingRoutes } from './grading/routes';
import { createBackgroundTasks } from './http/background-tasks';
import { addConnectionDraining } from './http/connection-draining';
import type { App } from './http/define-route';
import { sendClientError, sendJsonError } from './http/errors';
import { LOG_SERIALIZERS, SingleLineLogController } from './http/logging';
import { createRateLimits } from './http/rate-limits';
import { addPageRoutes } from './pages/routes';

const BODY_LIMIT_BYTES = 100_000;
const REQUEST_RECEIVE_TIMEOUT_MS = 60_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;
const CLEANUP_INTERVAL_MS = 3_600_000;

export interface AppOptions {
  config: ServerConfig;
  examiner: Examiner;
  /** Receives each line of the JSON log. The default is standard output. */
  logStream?: { write(line: string): void };
}

/** Creates what the routes depend on, and releases it when `app` closes. */
function createContext(app: App, { config, examiner }: AppOptions): Context {
  const database = openDatabase(config, (error) =>
    app.log.warn({ err: error }, 'idle database connection lost'),
  );
  const backgroundTasks = createBackgroundTasks(app.log);
  const cleanupTimer = setInterval(() => {
    backgroundTasks.start('delete expired rows', () => deleteExpiredRows(database));
  }, CLEANUP_INTERVAL_MS).unref();

  app.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await backgroundTasks.waitUntilIdle();
    await closeDatabase(database);
  });

  const mailer = createMailer(config);
  const rateLimits = createRateLimits(database, config);
  return { config, database, examiner, mailer, rateLimits, backgroundTasks };
}

/** Builds the server without listening. The database must already be migrated. */
export async function buildApp(options: AppOptions): Promise<App> {
  const { config, logStream } = options;
  const app = Fastify({
    logger: { level: config.LOG_LEVEL, serializers: LOG_SERIALIZERS, stream: logStream },
    logController: new SingleLineLogController(),
    trustProxy: config.TRUSTED_PROXIES,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    frameworkErrors: sendJsonError,
    clientErrorHandler: sendClientError,
    // Fastify's own 503 has another shape, so requests that arrive during shutdown are served.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();
  const context = createContext(app, options);

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendJsonError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });

  await app.register(cors, {
    origin: config.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PATCH'],
    exposedHeaders: ['etag'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Wine Tasting Exam Coach', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    done();
  });
  addConnectionDraining(app);
  addAuthentication(app, context.database);

  addAccountRoutes(app, context);
  addGradingRoutes(app, context);
  addFlagRoutes(app, context);
  // Registered as plugins, so that their hooks and parsers apply only to their own routes.
  await app.register(addContentRoutes, context);
  await app.register(addPageRoutes, context);

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  app.get('/health', { schema: { summary: 'Check that the database answers' } }, async () => {
    await context.database.execute(sql`SELECT 1`);
    return { status: 'ok' };
  });
  return app;
}
