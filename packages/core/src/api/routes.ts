import { z } from 'zod';
import { contentPackSchema } from '../content';
import {
  deleteAccountRequestSchema,
  emailRequestSchema,
  refreshTokensRequestSchema,
  sessionResponseSchema,
  signInRequestSchema,
  signInWithCodeRequestSchema,
  signOutRequestSchema,
  signUpRequestSchema,
  tokensSchema,
} from './auth';
import { flagRequestSchema } from './flags';
import {
  gradeTastingRequestSchema,
  gradeTastingResponseSchema,
  markWrittenRequestSchema,
  markWrittenResponseSchema,
  readLabelRequestSchema,
  readLabelResponseSchema,
} from './grading';
import { updateProfileRequestSchema, userSchema } from './user';

export interface ApiRoute {
  method: 'GET' | 'POST' | 'PATCH';
  path: string;
  summary: string;
  /** Whether the request needs `Authorization: Bearer <accessToken>`. */
  requiresAuth: boolean;
  /** The JSON body. */
  request?: z.ZodType;
  query?: z.ZodType;
  /** The JSON body of a 200 reply. */
  response: z.ZodType;
}

const emptyResponseSchema = z.object({});

export const API_ROUTES = {
  signUp: {
    method: 'POST',
    path: '/v1/auth/sign-up',
    summary: 'Redeem an activation code and create an account',
    requiresAuth: false,
    request: signUpRequestSchema,
    response: sessionResponseSchema,
  },
  signIn: {
    method: 'POST',
    path: '/v1/auth/sign-in',
    summary: 'Sign in with a password',
    requiresAuth: false,
    request: signInRequestSchema,
    response: sessionResponseSchema,
  },
  requestSignInCode: {
    method: 'POST',
    path: '/v1/auth/sign-in-code',
    summary: 'Mail a one-time sign-in code; an unknown address gets the same reply',
    requiresAuth: false,
    request: emailRequestSchema,
    response: emptyResponseSchema,
  },
  signInWithCode: {
    method: 'POST',
    path: '/v1/auth/sign-in-with-code',
    summary: 'Sign in with a mailed code',
    requiresAuth: false,
    request: signInWithCodeRequestSchema,
    response: sessionResponseSchema,
  },
  requestPasswordReset: {
    method: 'POST',
    path: '/v1/auth/password-reset',
    summary: 'Mail a password reset link; an unknown address gets the same reply',
    requiresAuth: false,
    request: emailRequestSchema,
    response: emptyResponseSchema,
  },
  refreshTokens: {
    method: 'POST',
    path: '/v1/auth/refresh',
    summary: 'Exchange a refresh token for a new pair of tokens',
    requiresAuth: false,
    request: refreshTokensRequestSchema,
    response: tokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/v1/auth/sign-out',
    summary: "End the refresh token's session; succeeds if it has already ended",
    requiresAuth: false,
    request: signOutRequestSchema,
    response: emptyResponseSchema,
  },
  getProfile: {
    method: 'GET',
    path: '/v1/me',
    summary: 'Read the profile',
    requiresAuth: true,
    response: userSchema,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/v1/me',
    summary: 'Change some fields of the profile; the newest consent change wins',
    requiresAuth: true,
    request: updateProfileRequestSchema,
    response: userSchema,
  },
  deleteAccount: {
    method: 'POST',
    path: '/v1/me/delete',
    summary: 'Delete the account and everything stored with it',
    requiresAuth: true,
    request: deleteAccountRequestSchema,
    response: emptyResponseSchema,
  },
  gradeTasting: {
    method: 'POST',
    path: '/v1/ai/grade-tasting',
    summary: "Get a wine's answer key and three focus points",
    requiresAuth: true,
    request: gradeTastingRequestSchema,
    response: gradeTastingResponseSchema,
  },
  readLabel: {
    method: 'POST',
    path: '/v1/ai/read-label',
    summary: 'Read the photo of a label',
    requiresAuth: true,
    request: readLabelRequestSchema,
    response: readLabelResponseSchema,
  },
  markWritten: {
    method: 'POST',
    path: '/v1/ai/mark-written',
    summary: 'Mark a written answer against its marking points',
    requiresAuth: true,
    request: markWrittenRequestSchema,
    response: markWrittenResponseSchema,
  },
  sendFlag: {
    method: 'POST',
    path: '/v1/flags',
    summary: 'Flag a question, a card, an answer key or feedback as wrong',
    requiresAuth: true,
    request: flagRequestSchema,
    response: emptyResponseSchema,
  },
  getContentPack: {
    method: 'GET',
    path: '/v1/content',
    summary: 'Download the newest content pack; 204 if none is newer than afterVersion',
    requiresAuth: false,
    query: z.object({ afterVersion: z.coerce.number().int().min(0).default(0) }),
    response: contentPackSchema,
  },
} as const satisfies Record<string, ApiRoute>;

export type ApiRouteName = keyof typeof API_ROUTES;

export type ApiRequest<Name extends ApiRouteName> = (typeof API_ROUTES)[Name] extends {
  request: infer Schema;
}
  ? z.input<Schema>
  : undefined;

export type ApiResponse<Name extends ApiRouteName> = z.output<
  (typeof API_ROUTES)[Name]['response']
>;

/** The HTML pages that the server hosts. */
export const PAGE_PATHS = {
  forgotPassword: '/forgot-password',
  resetPassword: '/reset-password',
  deleteAccount: '/delete-account',
} as const;
