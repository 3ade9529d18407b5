import { API_ROUTES, ApiError, createFieldError } from '@coach/core/api';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { defineRoute, type App } from '../http/define-route';
import { requestPasswordReset } from './password-resets';
import { findUserByCredentials } from './passwords';
import { updateProfile } from './profile';
import { endSession, rotateTokens, startSession } from './sessions';
import { redeemSignInCode, requestSignInCode } from './sign-in-codes';
import { signUp } from './sign-up';
import { deleteUser, serializeUser } from './users';

export function addAccountRoutes(app: App, context: Context): void {
  const { database, rateLimits } = context;
  const limitByIp = (request: FastifyRequest) => rateLimits.accountRequestsByIp.consume(request.ip);

  app.route({
    ...defineRoute(API_ROUTES.signUp),
    onRequest: limitByIp,
    handler: ({ body }) => signUp(database, body),
  });

  app.route({
    ...defineRoute(API_ROUTES.signIn),
    onRequest: limitByIp,
    async handler({ body, ip }) {
      const user = await findUserByCredentials(context, body, ip);
      if (!user) throw new ApiError('invalid_credentials');
      return startSession(database, user);
    },
  });

  app.route({
    ...defineRoute(API_ROUTES.requestSignInCode),
    onRequest: limitByIp,
    async handler({ body }) {
      await requestSignInCode(context, body.email);
      return {};
    },
  });

  app.route({
    ...defineRoute(API_ROUTES.signInWithCode),
    onRequest: limitByIp,
    async handler({ body }) {
      const user = await redeemSignInCode(context, body.email, body.code);
      if (!user) throw createFieldError('sign_in_code_invalid', 'code');
      return startSession(database, user);
    },
  });

  app.route({
    ...defineRoute(API_ROUTES.requestPasswordReset),
    onRequest: limitByIp,
    async handler({ body }) {
      await requestPasswordReset(context, body.email);
      return {};
    },
  });

  // Not limited by IP address: one misbehaving device must not cut off a signed-in classroom.
  app.route({
    ...defineRoute(API_ROUTES.refreshTokens),
    async handler({ body }) {
      const tokens = await rotateTokens(context, body);
      if (!tokens) throw new ApiError('session_ended');
      return tokens;
    },
  });

  app.route({
    ...defineRoute(API_ROUTES.signOut),
    async handler({ body }) {
      await endSession(database, body.refreshToken);
      return {};
    },
  });

  app.route({
    ...defineRoute(API_ROUTES.getProfile),
    handler: ({ user }) => user,
  });

  app.route({
    ...defineRoute(API_ROUTES.updateProfile),
    handler: async ({ user, body }) => serializeUser(await updateProfile(database, user.id, body)),
  });

  app.route({
    ...defineRoute(API_ROUTES.deleteAccount),
    async handler({ user, body, ip }) {
      const credentials = { email: user.email, password: body.password };
      if (!(await findUserByCredentials(context, credentials, ip))) {
        throw createFieldError('wrong_password', 'password');
      }
      await deleteUser(database, user.id);
      return {};
    },
  });
}
