import { expect, test } from 'vitest';
import { countOutcomes, getOutcome } from '../../test/api-client';
import type { Responder } from '../../test/model-mock';
import { createTastingRequest } from '../../test/samples';
import { startTestServer } from '../../test/test-server';

const server = await startTestServer({ AI_TIMEOUT_MS: '2000', AI_DAILY_ALLOWANCE: '2' });

test.each<[string, Responder]>([
  ['no reply', () => undefined],
  [
    'a stalled body',
    (response) => response.writeHead(200, { 'content-type': 'application/json' }).write('{'),
  ],
])('%s gives model_timeout after one request', async (_fault, responder) => {
  const { callApi } = await server.signUpWithConsent();
  server.model.respondOnce('answer_key', responder);
  expect(await getOutcome(callApi('gradeTasting', createTastingRequest()))).toBe('model_timeout');
  expect(server.model.listRequests()).toHaveLength(1);
});

test('each student has a daily allowance of their own', async () => {
  for (const { callApi } of [await server.signUpWithConsent(), await server.signUpWithConsent()]) {
    const requests = [1, 2, 3].map(() => callApi('readLabel', { imageBase64: 'AAAA' }));
    expect(await countOutcomes(requests)).toEqual({ label_unreadable: 2, allowance_exceeded: 1 });
  }
});
