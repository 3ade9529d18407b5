import { API_ROUTES } from '@coach/core/api';
import type { Context } from '../context';
import { defineRoute, type App } from '../http/define-route';
import { insertFlag } from './flags';

export function addFlagRoutes(app: App, { database, rateLimits }: Context): void {
  app.route({
    ...defineRoute(API_ROUTES.sendFlag),
    async handler({ user, body }) {
      await rateLimits.flagsByUser.consume(user.id);
      await insertFlag(database, user.id, body);
      return {};
    },
  });
}
