import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../test/test-server';
import { closeDatabase, openDatabase } from '../database/connection';
import { addAuthentication } from './authentication';

const server = await startTestServer();

test('requests that share a query each get the user of their own token', async () => {
  const [first, second] = await Promise.all([server.signUp(), server.signUp()]);
  const database = openDatabase({ DATABASE_URL: server.databaseUrl, DATABASE_POOL_SIZE: 1 });
  onTestFinished(() => closeDatabase(database));
  const app = Fastify();
  addAuthentication(app, database);
  app.get('/', { config: { requiresAuth: true } }, ({ user }) => user);
  await app.ready();
  const tokens = [second.tokens.accessToken, 'unknown', first.tokens.accessToken];

  // Injected requests all arrive in one turn of the event loop, which real ones do only by chance.
  const replies = await Promise.all(
    tokens.map((token) => app.inject({ url: '/', headers: { authorization: `Bearer ${token}` } })),
  );

  expect(replies.map((reply) => reply.json().id)).toEqual([
    second.user.id,
    undefined,
    first.user.id,
  ]);
});
