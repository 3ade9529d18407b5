import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createHttpClient } from './api-client';

async function startMockServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, callApi: createHttpClient(`http://127.0.0.1:${server.address().port}`) };
}

function startServerWithReply(status, body) {
  return startMockServer((_request, response) => response.writeHead(status).end(body));
}

test.each([
  ["a proxy's HTML 502", 502, '<html>Bad Gateway</html>'],
  ["a gateway's own JSON 503", 503, '{"message":"no healthy upstream"}'],
  ['a Wi-Fi sign-in page', 200, '<html>Accept the terms</html>'],
  ['a reply that is cut off', 200, '{"id":"'],
])('%s counts as unreachable', async (_description, status, body) => {
  const { callApi } = await startServerWithReply(status, body);
  await expect(callApi('getProfile')).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('a server that never answers counts as unreachable', async () => {
  const { server, callApi } = await startMockServer(() => undefined);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const reply = callApi('getProfile');
  await once(server, 'request');

  vi.advanceTimersByTime(15_000);

  await expect(reply).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('a body that ignores the abort, as on Android, still times out', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  vi.stubGlobal('fetch', async () => ({ status: 200, json: () => new Promise(() => undefined) }));
  onTestFinished(() => vi.useRealTimers().unstubAllGlobals());
  const reply = createHttpClient('http://api.localhost')('getProfile');

  vi.advanceTimersByTime(15_000);

  await expect(reply).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('a grading reply of the wrong shape is invalid output', async () => {
  const { callApi } = await startServerWithReply(200, '{"answerKey":{}}');
  await expect(callApi('gradeTasting', {})).rejects.toMatchObject({ code: 'model_invalid_output' });
});

test("an error code from a newer server keeps the server's message", async () => {
  const body = JSON.stringify({ error: { code: 'new_code', message: 'Update the app.' } });
  const { callApi } = await startServerWithReply(400, body);
  await expect(callApi('getProfile')).rejects.toMatchObject({
    code: 'internal_error',
    message: 'Update the app.',
  });
});
