import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { API_ERRORS, ApiError, type ErrorResponse } from '@coach/core/api';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionError } from '../database/connection';

/** Maps each invalid field's dotted path to its first message. */
function getFieldMessages(issues: NonNullable<FastifyError['validation']>): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const { instancePath, message = API_ERRORS.invalid_request.message } of issues) {
    fields[instancePath.slice(1).replaceAll('/', '.')] ??= message;
  }
  return fields;
}

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    return new ApiError('invalid_request', { fields: getFieldMessages(error.validation) });
  }
  if (error.statusCode === 413) {
    const { config, bodyLimit } = request.routeOptions;
    const limit = config.bodyLimitLabel ?? `${bodyLimit / 1000} kB`;
    const message = `${API_ERRORS.payload_too_large.message} The limit is ${limit}.`;
    return new ApiError('payload_too_large', { message });
  }
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid_request');
  const code = isConnectionError(error) ? 'service_unavailable' : 'internal_error';
  return new ApiError(code, { cause: error });
}

/** Logs `error` if the operator should know of it, and sets the reply's status and headers. */
export function prepareErrorReply(error: FastifyError, reply: FastifyReply): ApiError {
  const apiError = convertToApiError(error, reply.request);
  const { status } = API_ERRORS[apiError.code];
  if (status >= 500) reply.log.error({ err: error }, 'request failed');
  else if (apiError.cause) reply.log.warn({ err: error }, 'request refused');

  reply.status(status);
  if (apiError.retryAfterSeconds) reply.header('retry-after', apiError.retryAfterSeconds);
  return apiError;
}

export function sendJsonError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, fields, retryAfterSeconds } = prepareErrorReply(error, reply);
  reply.send({ error: { code, message, fields, retryAfterSeconds } } satisfies ErrorResponse);
}

/** Answers a request that Node could not parse, or that took too long to arrive. */
export function sendClientError(error: ConnectionError, socket: Socket): void {
  const code =
    error.code === 'ERR_HTTP_REQUEST_TIMEOUT' ? 'service_unavailable' : 'invalid_request';
  const { status, message } = API_ERRORS[code];
  const body = JSON.stringify({ error: { code, message } } satisfies ErrorResponse);
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    'Connection: close',
    '',
    body,
  ];
  if (socket.writable) socket.write(lines.join('\r\n'));
  socket.destroy();
}
