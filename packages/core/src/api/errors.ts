import { z } from 'zod';

/** Every error of the API, with its HTTP status and a message that a student can read. */
export const API_ERRORS = {
  invalid_request: { status: 400, message: 'Some details need correcting.' },
  payload_too_large: { status: 413, message: 'That is too large to send.' },
  not_found: { status: 404, message: "That isn't available. Try updating the app." },
  rate_limited: { status: 429, message: 'Too many tries. Wait a little, then try again.' },
  /** The server cannot reach its database. The app treats this as no connection. */
  service_unavailable: { status: 503, message: "We can't be reached just now. Try again soon." },
  internal_error: { status: 500, message: 'Something went wrong on our side. Try again.' },

  activation_code_unknown: {
    status: 422,
    message: "We don't recognise that code. Check it, or ask your school.",
  },
  activation_code_expired: {
    status: 422,
    message: 'That code has expired. Ask your school for a new one.',
  },
  activation_code_used: {
    status: 422,
    message: 'That code has already been used. Ask your school for a new one.',
  },
  email_taken: { status: 409, message: 'That address already has an account. Sign in instead.' },
  under_age: { status: 403, message: 'You must be 18 or over to use this app.' },
  invalid_credentials: { status: 401, message: "That e-mail and password don't match." },
  wrong_password: { status: 403, message: "That isn't your password." },
  sign_in_code_invalid: {
    status: 401,
    message: 'That code is wrong or has expired. Check it, or ask for a new one.',
  },
  /** The app refreshes its tokens and repeats the request. */
  access_token_expired: { status: 401, message: 'Your sign-in needs refreshing. Try again.' },
  /** After a sign-out, a password reset, a deletion or a reused token. Refreshing cannot help. */
  session_ended: { status: 401, message: 'You have been signed out. Sign in again.' },

  consent_required: { status: 403, message: 'Turn on AI marking to use this.' },
  allowance_exceeded: {
    status: 429,
    message: "You have used today's AI marking. Try again tomorrow.",
  },
  model_timeout: { status: 504, message: 'The examiner took too long to answer.' },
  model_invalid_output: { status: 502, message: "The examiner's answer couldn't be used." },
  model_refused: { status: 422, message: "The examiner couldn't mark this." },
  /** The model endpoint answered 429 or 503. */
  model_busy: { status: 429, message: 'The examiner is busy. Try again in a few minutes.' },
  model_unavailable: { status: 502, message: 'The examiner is unavailable. Try again later.' },
  label_unreadable: {
    status: 422,
    message: "We couldn't read that label. Type the details instead.",
  },
} as const;

export type ApiErrorCode = keyof typeof API_ERRORS;
const API_ERROR_CODES = Object.keys(API_ERRORS) as ApiErrorCode[];

/** The body of every failed request. Clients branch on `code`, never on the status. */
export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(API_ERROR_CODES),
    message: z.string(),
    /** Messages to show beside inputs, by the dotted path of the request's field. */
    fields: z.record(z.string(), z.string()).optional(),
    retryAfterSeconds: z.int().optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export type ApiErrorDetails = Partial<Omit<ErrorResponse['error'], 'code'>> & { cause?: unknown };

/** Thrown by the server to send an error, and by the app on receiving one. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly fields?: Record<string, string>;
  readonly retryAfterSeconds?: number;

  constructor(code: ApiErrorCode, details: ApiErrorDetails = {}) {
    super(details.message ?? API_ERRORS[code].message, { cause: details.cause });
    this.code = code;
    this.fields = details.fields;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

/** Creates an error whose message belongs beside the input `field`. */
export function createFieldError(code: ApiErrorCode, field: string): ApiError {
  return new ApiError(code, { fields: { [field]: API_ERRORS[code].message } });
}

/** Whether the app makes its one retry after `code`. No layer under the app retries. */
export function isRetryableAiError(code: ApiErrorCode): boolean {
  return code === 'model_timeout' || code === 'model_invalid_output';
}
