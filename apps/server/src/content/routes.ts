import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { API_ROUTES } from '@coach/core/api';
import accepts from '@fastify/accepts';
import etag from '@fastify/etag';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import { defineRoute, type App } from '../http/define-route';
import { findNewestPack } from './packs';

export async function addContentRoutes(app: App, { database, rateLimits }: Context): Promise<void> {
  await app.register(accepts);
  await app.register(etag);

  app.route({
    ...defineRoute(API_ROUTES.getContentPack),
    // The reply is untyped because it sends bytes, validated and compressed when published.
    async handler(request, reply: FastifyReply) {
      const pack = await findNewestPack(database, request.query.afterVersion);
      if (!pack) return reply.status(204).send();

      await rateLimits.downloadsByIp.consume(request.ip);
      reply.type('application/json; charset=utf-8').headers({
        // Weak, because both encodings share it.
        etag: `W/"${pack.sha256}"`,
        'cache-control': 'no-cache',
        vary: 'Origin, Accept-Encoding',
      });
      if (!request.encodings(['gzip']))
        return reply.send(await promisify(gunzip)(pack.gzippedJson));
      return reply.header('content-encoding', 'gzip').send(pack.gzippedJson);
    },
  });
}
