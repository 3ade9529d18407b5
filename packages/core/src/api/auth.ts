import { z } from 'zod';
import {
  activationCodeSchema,
  birthYearSchema,
  currentPasswordSchema,
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  signInCodeSchema,
} from './inputs';
import { userSchema } from './user';

const MAX_TOKEN_LENGTH = 1000;
const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);

/** The fields that the student types on Sign up. */
export const signUpFormSchema = z.object({
  activationCode: activationCodeSchema,
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

/** The form, with the answers from the age gate. */
export const signUpRequestSchema = signUpFormSchema.extend({
  birthYear: birthYearSchema,
  hasHadBirthday: z.boolean().optional(),
});
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

/** Asks for a sign-in code or a password reset link. */
export const emailRequestSchema = z.object({ email: emailSchema });

export const signInWithCodeRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type SignInWithCodeRequest = z.infer<typeof signInWithCodeRequestSchema>;

export const signOutRequestSchema = z.object({ refreshToken: tokenSchema });

export const refreshTokensRequestSchema = z.object({
  refreshToken: tokenSchema,
  /** Chosen by the app, and repeated until a reply arrives, so that a retry is not taken for theft. */
  idempotencyKey: tokenSchema.optional(),
});
export type RefreshTokensRequest = z.infer<typeof refreshTokensRequestSchema>;

export const deleteAccountRequestSchema = z.object({ password: currentPasswordSchema });

export const tokensSchema = z.object({ accessToken: tokenSchema, refreshToken: tokenSchema });
export type Tokens = z.infer<typeof tokensSchema>;

export const sessionResponseSchema = z.object({ tokens: tokensSchema, user: userSchema });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
