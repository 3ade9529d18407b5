import {
  API_ROUTES,
  ApiError,
  errorResponseSchema,
  type ApiRequest,
  type ApiResponse,
  type ApiRoute,
  type ApiRouteName,
} from '@coach/core/api';
import { z } from 'zod';

const REQUEST_TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;
const NO_CONTENT_STATUS = 204;
const AI_PATH_PREFIX = '/v1/ai/';

interface CallOptions {
  accessToken?: string;
  query?: Record<string, string>;
  /** Replaces the client's own timeout. */
  signal?: AbortSignal;
}

export type ApiResult<Name extends ApiRouteName> = Name extends 'getContentPack'
  ? ApiResponse<Name> | null
  : ApiResponse<Name>;

/** Makes one request to a route of API_ROUTES, and rejects with an ApiError. */
export type ApiClient = <Name extends ApiRouteName>(
  name: Name,
  body: ApiRequest<Name>,
  options?: CallOptions,
) => Promise<ApiResult<Name>>;

const errorSchema = errorResponseSchema.shape.error;

/** A newer server may send a code that this build does not know; its message still applies. */
const receivedErrorSchema = z.object({
  error: errorSchema.extend({
    code: z.string().pipe(errorSchema.shape.code.catch('internal_error')),
  }),
});

async function readReply(response: Response) {
  const json: unknown = response.status === NO_CONTENT_STATUS ? null : await response.json();
  return { isOk: response.ok, json };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('the request was aborted')));
  });
}

async function fetchJson(url: string, init: RequestInit & { signal: AbortSignal }) {
  try {
    // On Android, Expo's fetch never settles the read of a body that fails or is aborted.
    return await Promise.race([fetch(url, init).then(readReply), rejectOnAbort(init.signal)]);
  } catch (error) {
    // A body that is not JSON was cut off, or came from a proxy or a Wi-Fi sign-in page.
    throw new ApiError('service_unavailable', { cause: error });
  }
}

function parseError(json: unknown): ApiError {
  const error = receivedErrorSchema.safeParse(json).data?.error;
  return error ? new ApiError(error.code, error) : new ApiError('service_unavailable');
}

function parseResponse(route: ApiRoute, json: unknown): unknown {
  const result = route.response.safeParse(json);
  if (result.success) return result.data;
  const code = route.path.startsWith(AI_PATH_PREFIX) ? 'model_invalid_output' : 'internal_error';
  throw new ApiError(code, { cause: result.error });
}

export function createHttpClient(baseUrl: string): ApiClient {
  async function callApi(name: ApiRouteName, body: unknown, options: CallOptions = {}) {
    const { accessToken, query, signal } = options;
    const route: ApiRoute = API_ROUTES[name];
    const isDownload = name === 'getContentPack';
    const search = query ? `?${new URLSearchParams(query).toString()}` : '';
    const controller = new AbortController();
    const timeoutMs = isDownload ? DOWNLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const timer = setTimeout(() => controller.abort(), timeoutMs);

    const { isOk, json } = await fetchJson(`${baseUrl}${route.path}${search}`, {
      method: route.method,
      headers: {
        ...(route.request && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: route.request && JSON.stringify(body),
      signal: signal ?? controller.signal,
    }).finally(() => clearTimeout(timer));

    if (!isOk) throw parseError(json);
    return isDownload && json === null ? null : parseResponse(route, json);
  }

  // The route's own schema has checked the result.
  return callApi as ApiClient;
}
