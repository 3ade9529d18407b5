import {
  API_ROUTES,
  ApiError,
  errorResponseSchema,
  type ApiRequest,
  type ApiResponse,
  type ApiRouteName,
  type SignUpRequest,
} from '@coach/core/api';

export type ApiClient = <Name extends ApiRouteName>(
  routeName: Name,
  body?: ApiRequest<Name>,
) => Promise<ApiResponse<Name>>;

/** Calls the server over HTTP, checks each reply against the contract, and throws its errors. */
export function createApiClient(
  baseUrl: string,
  accessToken?: string,
  extraHeaders?: Record<string, string>,
): ApiClient {
  return async (routeName, body) => {
    const route = API_ROUTES[routeName];
    const response = await fetch(`${baseUrl}${route.path}`, {
      method: route.method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...extraHeaders,
      },
      body: JSON.stringify(body),
    });
    const responseBody = await response.json();
    if (response.ok) return route.response.parse(responseBody) as ApiResponse<typeof routeName>;
    const { code, ...details } = errorResponseSchema.parse(responseBody).error;
    throw new ApiError(code, details);
  };
}

/** Resolves with the request's error code, or with "ok". */
export async function getOutcome(request: Promise<unknown>): Promise<string> {
  try {
    await request;
    return 'ok';
  } catch (error) {
    if (error instanceof ApiError) return error.code;
    throw error;
  }
}

export async function countOutcomes(requests: Promise<unknown>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(requests.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export async function signUpStudent(baseUrl: string, request: SignUpRequest) {
  const { user, tokens } = await createApiClient(baseUrl)('signUp', request);
  return { user, tokens, email: user.email, callApi: createApiClient(baseUrl, tokens.accessToken) };
}

export async function signUpConsentingStudent(baseUrl: string, request: SignUpRequest) {
  const student = await signUpStudent(baseUrl, request);
  await student.callApi('updateProfile', {
    aiConsent: true,
    aiConsentAt: new Date().toISOString(),
  });
  return student;
}
