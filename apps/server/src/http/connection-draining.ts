import { AI_TIMEOUT_MS } from '@coach/core/api';
import type { FastifyInstance } from 'fastify';

/**
 * `app.close()` ends only the connections that are idle at that moment, and would wait out the
 * keep-alive timeout of the rest. This ends each after its reply, and all after the longest request.
 */
export function addConnectionDraining(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', (done) => {
    isClosing = true;
    setTimeout(() => app.server.closeAllConnections(), AI_TIMEOUT_MS).unref();
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}
