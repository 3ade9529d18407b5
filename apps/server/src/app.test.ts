import { API_ROUTES } from '@coach/core/api';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { runMaintenanceQuery } from '../../../dev/server/postgres';
import { getOutcome } from '../test/api-client';
import { createPack } from '../test/samples';
import { startTestServer } from '../test/test-server';

const APP_ORIGIN = 'https://app.example.com';
const POLL_OPTIONS = { timeout: 20_000 };
const server = await startTestServer({ CORS_ORIGINS: APP_ORIGIN });
const proxiedServer = await startTestServer({ TRUSTED_PROXIES: 'loopback' });

test('the OpenAPI document describes every route of the contract', async () => {
  const document = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const { path, method, summary } of Object.values(API_ROUTES)) {
    expect(document).toHaveProperty(['paths', path, method.toLowerCase(), 'summary'], summary);
  }
});

test.each([
  { origin: APP_ORIGIN, expected: APP_ORIGIN },
  { origin: 'https://other.example.com', expected: null },
])('a preflight from $origin allows $expected', async ({ origin, expected }) => {
  const headers = { origin, 'access-control-request-method': 'PATCH' };
  const response = await fetch(`${server.url}/v1/me`, { method: 'OPTIONS', headers });
  expect(response.headers.get('access-control-allow-origin')).toBe(expected);
});

test.each([
  { peer: 'an untrusted peer', target: server, expectedCount: 1 },
  { peer: 'a trusted proxy', target: proxiedServer, expectedCount: 2 },
])(
  'two addresses forwarded by $peer count as $expectedCount',
  async ({ target, expectedCount }) => {
    await target.runQuery('TRUNCATE rate_limits');
    for (const address of ['192.0.2.1', '192.0.2.2']) {
      await fetch(`${target.url}/delete-account`, { headers: { 'x-forwarded-for': address } });
    }
    expect(await target.runQuery('SELECT FROM rate_limits')).toHaveLength(expectedCount);
  },
);

describe('errors', () => {
  test.each([
    { fault: 'an unknown path', path: '/unknown', body: '{}', code: 'not_found' },
    { fault: 'a malformed path', path: '/%zz', body: '{}', code: 'invalid_request' },
    { fault: 'malformed JSON', path: API_ROUTES.signIn.path, body: '{', code: 'invalid_request' },
    { fault: 'a null body', path: API_ROUTES.signIn.path, body: 'null', code: 'invalid_request' },
  ])('$fault gives $code in the common shape', async ({ path, body, code }) => {
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(`${server.url}${path}`, { method: 'POST', headers, body });
    expect(await response.json()).toMatchObject({ error: { code, message: expect.any(String) } });
  });

  test('oversized headers give invalid_request in the common shape', async () => {
    const response = await fetch(server.url, { headers: { cookie: 'x'.repeat(17_000) } });
    expect(await response.json()).toMatchObject({ error: { code: 'invalid_request' } });
  });

  test("a failed query's SQL and parameters stay out of the reply and the log", async () => {
    await server.runQuery("ALTER TABLE users ADD CHECK (display_name <> 'zyzzyva')");
    await expect(server.signUp({ displayName: 'zyzzyva' })).rejects.toMatchObject({
      code: 'internal_error',
      message: 'Something went wrong on our side. Try again.',
    });
    expect(server.getLog()).toContain('DatabaseError 23514');
    expect(server.getLog()).not.toMatch(/zyzzyva|argon2id|insert into|@example\.com/i);
  });
});

describe('database faults', () => {
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);
  const connectionsSql = `FROM pg_stat_activity WHERE datname = '${databaseName}' AND backend_type = 'client backend'`;
  const getHealthStatus = async () => (await fetch(`${server.url}/health`)).status;
  const allowConnections = (isAllowed: boolean) =>
    runMaintenanceQuery(
      server.databaseUrl,
      `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`,
    );

  test('an outage gives service_unavailable, and the session survives it', async () => {
    const { callApi } = await server.signUp();
    await allowConnections(false);
    await runMaintenanceQuery(
      server.databaseUrl,
      `SELECT pg_terminate_backend(pid, 10000) ${connectionsSql}`,
    );
    expect(await getOutcome(callApi('getProfile'))).toBe('service_unavailable');
    expect(await getHealthStatus()).toBe(503);

    await allowConnections(true);
    expect(await getOutcome(callApi('getProfile'))).toBe('ok');
  });

  test('the server outlives a connection dropped in mid-transaction', async () => {
    const { callApi } = await server.signUp();
    const lockHolder = new pg.Client(server.databaseUrl);
    await lockHolder.connect();
    onTestFinished(() => lockHolder.end());
    await lockHolder.query('BEGIN; SELECT FROM users FOR UPDATE');

    const outcome = getOutcome(callApi('updateProfile', { level: 'L2' }));
    const terminateSql = `SELECT pg_terminate_backend(pid) ${connectionsSql} AND wait_event_type = 'Lock'`;
    await expect.poll(() => server.runQuery(terminateSql), POLL_OPTIONS).toHaveLength(1);
    expect(await outcome).toBe('service_unavailable');

    await lockHolder.query('ROLLBACK');
    expect(await callApi('updateProfile', { level: 'L2' })).toMatchObject({ level: 'L2' });
  });
});

describe('content pack', async () => {
  const packUrl = `${server.url}${API_ROUTES.getContentPack.path}`;
  await server.publishPack(createPack(5));

  test.each([
    { encoding: 'gzip', expected: 'gzip' },
    { encoding: 'identity', expected: null },
  ])('a client that accepts $encoding gets the pack', async ({ encoding, expected }) => {
    const response = await fetch(`${packUrl}?afterVersion=4`, {
      headers: { 'accept-encoding': encoding },
    });
    expect(response.headers.get('content-encoding')).toBe(expected);
    expect(await response.json()).toEqual(createPack(5));
  });

  test.each([5, 6])('a phone that has version %i downloads nothing', async (version) => {
    expect((await fetch(`${packUrl}?afterVersion=${version}`)).status).toBe(204);
  });

  test('a matching ETag gives 304', async () => {
    const etag = (await fetch(packUrl)).headers.get('etag')!;
    expect((await fetch(packUrl, { headers: { 'if-none-match': etag } })).status).toBe(304);
  });
});
