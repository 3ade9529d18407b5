import {
  API_ROUTES,
  ApiError,
  MAX_PHOTO_BASE64_LENGTH,
  MAX_PHOTO_MEGABYTES,
} from '@coach/core/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { defineRoute, type App } from '../http/define-route';
import { createAnswerKeyCache } from './answer-key-cache';
import { gradeTasting } from './grade-tasting';
import { markWritten } from './mark-written';
import { readLabel } from './read-label';

const JSON_ENVELOPE_BYTES = 100;

function isModelOutage(error: unknown): boolean {
  return error instanceof ApiError && ['model_busy', 'model_unavailable'].includes(error.code);
}

export function addGradingRoutes(
  app: App,
  { config, database, examiner, rateLimits }: Context,
): void {
  const keyCache = createAnswerKeyCache(database, config.AI_TIMEOUT_MS);
  // Leaves half of the pool to admitted requests, which would otherwise queue behind a whole burst.
  const limitAdmissions = pLimit(Math.ceil(config.DATABASE_POOL_SIZE / 2));

  /** Runs before the body is read, so a refusal is quick and nothing is parsed without consent. */
  async function authoriseAiRequest({ user }: FastifyRequest): Promise<void> {
    if (!user.aiConsent) throw new ApiError('consent_required');
    await limitAdmissions(() => rateLimits.aiRequestsByUser.consume(user.id));
  }

  /** One deadline, counted from the request's arrival, covers all of its model calls. */
  async function runAiTask<Result>(
    reply: FastifyReply,
    task: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    // `AbortSignal.timeout` would keep a finished request's listeners in memory until it fired.
    const controller = new AbortController();
    const remainingMs = Math.max(0, Math.round(config.AI_TIMEOUT_MS - reply.elapsedTime));
    const timer = setTimeout(() => controller.abort(), remainingMs);
    try {
      return await task(controller.signal);
    } catch (error) {
      if (isModelOutage(error)) await rateLimits.aiRequestsByUser.refund(reply.request.user.id);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  app.route({
    ...defineRoute(API_ROUTES.gradeTasting),
    onRequest: authoriseAiRequest,
    handler: ({ body }, reply) =>
      runAiTask(reply, (signal) => gradeTasting(examiner, keyCache, body, signal)),
  });

  app.route({
    ...defineRoute(API_ROUTES.readLabel, { bodyLimitLabel: `${MAX_PHOTO_MEGABYTES} MB` }),
    bodyLimit: MAX_PHOTO_BASE64_LENGTH + JSON_ENVELOPE_BYTES,
    onRequest: authoriseAiRequest,
    handler: ({ body }, reply) =>
      runAiTask(reply, (signal) => readLabel(examiner, body.imageBase64, signal)),
  });

  app.route({
    ...defineRoute(API_ROUTES.markWritten),
    onRequest: authoriseAiRequest,
    handler: ({ body }, reply) => runAiTask(reply, (signal) => markWritten(examiner, body, signal)),
  });
}
