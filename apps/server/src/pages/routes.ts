import {
  ApiError,
  emailRequestSchema,
  newPasswordSchema,
  PAGE_PATHS,
  signInRequestSchema,
} from '@coach/core/api';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  isResetTokenValid,
  requestPasswordReset,
  resetPassword,
} from '../accounts/password-resets';
import { findUserByCredentials } from '../accounts/passwords';
import { deleteUser } from '../accounts/users';
import type { Context } from '../context';
import type { App } from '../http/define-route';
import { prepareErrorReply } from '../http/errors';
import { PAGES } from './pages';
import { sendPage, type Page } from './send-page';

const tokenQuerySchema = z.object({ token: z.string().catch('') });
const typedEmailSchema = z.object({ email: z.string() });

/** Shows `page` again with the error. The typed address is kept; a password is never sent back. */
function createPageErrorHandler(page: Page) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const apiError = prepareErrorReply(error, reply);
    const typedEmail = typedEmailSchema.safeParse(request.body).data?.email;
    const fields = (page.form?.fields ?? []).map((field) => ({
      ...field,
      value: field.type === 'email' ? typedEmail : undefined,
      error: apiError.fields?.[field.name],
    }));
    sendPage(reply, {
      ...page,
      alert: fields.some((field) => field.error) ? undefined : apiError.message,
      form: page.form && { ...page.form, fields },
    });
  };
}

/** The forms need no CSRF token: there are no cookies, so each request carries its own proof. */
export async function addPageRoutes(app: App, context: Context): Promise<void> {
  const { database, rateLimits } = context;
  // The TLS proxy redirects to HTTPS; upgrading requests here would break the forms on loopback.
  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await app.register(formBody);
  app.setErrorHandler(createPageErrorHandler(PAGES.failure));
  app.addHook('onRequest', (request) => rateLimits.accountRequestsByIp.consume(request.ip));

  app.get(PAGE_PATHS.forgotPassword, { schema: { hide: true } }, (_request, reply) =>
    sendPage(reply, PAGES.forgotPassword),
  );

  app.post(PAGE_PATHS.forgotPassword, {
    schema: { hide: true, body: emailRequestSchema },
    errorHandler: createPageErrorHandler(PAGES.forgotPassword),
    async handler({ body }, reply) {
      await requestPasswordReset(context, body.email);
      return sendPage(reply, PAGES.linkSent);
    },
  });

  // Opening the link does not spend it, because mail scanners open links too.
  app.get(PAGE_PATHS.resetPassword, {
    schema: { hide: true, querystring: tokenQuerySchema },
    async handler({ query }, reply) {
      const isValid = await isResetTokenValid(database, query.token);
      if (!isValid) return sendPage(reply.status(410), PAGES.linkExpired);
      return sendPage(reply, PAGES.resetPassword);
    },
  });

  app.post(PAGE_PATHS.resetPassword, {
    schema: {
      hide: true,
      querystring: tokenQuerySchema,
      body: z.object({ password: newPasswordSchema }),
    },
    errorHandler: createPageErrorHandler(PAGES.resetPassword),
    async handler({ query, body }, reply) {
      const isReset = await resetPassword(database, query.token, body.password);
      if (!isReset) return sendPage(reply.status(410), PAGES.linkExpired);
      return sendPage(reply, PAGES.passwordChanged);
    },
  });

  app.get(PAGE_PATHS.deleteAccount, { schema: { hide: true } }, (_request, reply) =>
    sendPage(reply, PAGES.deleteAccount),
  );

  app.post(PAGE_PATHS.deleteAccount, {
    schema: { hide: true, body: signInRequestSchema },
    errorHandler: createPageErrorHandler(PAGES.deleteAccount),
    async handler({ body, ip }, reply) {
      const user = await findUserByCredentials(context, body, ip);
      if (!user) throw new ApiError('invalid_credentials');
      await deleteUser(database, user.id);
      return sendPage(reply, PAGES.accountDeleted);
    },
  });
}
