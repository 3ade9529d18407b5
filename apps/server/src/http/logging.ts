import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import { listCauses } from '../error-causes';

/** An error whose message is known to hold no secret, SQL or student's text. */
export class LoggableError extends Error {}

function describeError(error: Error): string {
  const details = [
    error instanceof LoggableError ? error.message : error.constructor.name,
    'code' in error && error.code,
    'status' in error && error.status,
    'responseCode' in error && error.responseCode,
  ];
  return details.filter((detail) => ['string', 'number'].includes(typeof detail)).join(' ');
}

function getStackFrames(error: Error): string {
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return lines.filter((line) => line.startsWith('    at ')).join('\n');
}

/**
 * Allowlists of what is logged. Libraries' messages are left out: Drizzle's holds the query's
 * parameters, an SMTP server's the recipient, and a model endpoint's can quote the prompt.
 */
export const LOG_SERIALIZERS = {
  err: (error: Error) => ({
    type: error.name,
    message: listCauses(error).map(describeError).join(', caused by '),
    stack: getStackFrames(error),
  }),
  // The route's pattern, because a URL can hold a reset token.
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
};

/** Logs each request once, on completion, where Fastify would log its arrival too. */
export class SingleLineLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const entry = { req: request, res: reply, responseTime: Math.round(reply.elapsedTime) };
    if (error) reply.log.error({ ...entry, err: error }, 'request errored');
    else reply.log.info(entry, 'request completed');
  }
}
