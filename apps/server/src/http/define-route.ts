import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { errorResponseSchema, type ApiRoute } from '@coach/core/api';
import type { FastifyBaseLogger, FastifyContextConfig, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    requiresAuth?: boolean;
    /** The route's `bodyLimit` as a student should read it. */
    bodyLimitLabel?: string;
  }
}

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

interface RouteSchema<Route extends ApiRoute> {
  body: Route['request'];
  querystring: Route['query'];
  response: { 200: Route['response'] };
}

/** Turns a route of the shared contract into Fastify's options, typed for its handler. */
export function defineRoute<Route extends ApiRoute>(route: Route, config?: FastifyContextConfig) {
  // Fastify warns about a schema key that is present and undefined.
  const schema = {
    summary: route.summary,
    ...(route.requiresAuth && { security: [{ accessToken: [] }] }),
    ...(route.request && { body: route.request }),
    ...(route.query && { querystring: route.query }),
    response: { 200: route.response, default: errorResponseSchema },
  };
  return {
    method: route.method,
    url: route.path,
    config: { ...config, requiresAuth: route.requiresAuth },
    schema: schema as RouteSchema<Route>,
  };
}
