import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase, findConnectionProblem, runQuery } from './postgres';

test('a missing database is not a connection problem', async () => {
  const databaseUrl = await createTemporaryDatabase();
  await dropDatabase(databaseUrl);
  await expect(runQuery(databaseUrl, 'SELECT 1')).rejects.toMatchObject({ code: '3D000' });
  expect(await findConnectionProblem(databaseUrl)).toBeUndefined();
});

test('a connection problem says what to do, without the password', async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  const problem = await findConnectionProblem(`postgres://user:zyzzyva@127.0.0.1:${port}/coach`);
  expect(problem).toMatch(/^Cannot connect to PostgreSQL: .+ set DATABASE_URL/);
  expect(problem).not.toContain('zyzzyva');
});
