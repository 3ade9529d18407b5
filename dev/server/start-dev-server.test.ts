import { LEVELS } from '@coach/core/grid';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  createApiClient,
  getOutcome,
  signUpConsentingStudent,
} from '../../apps/server/test/api-client';
import {
  createSignUpRequest,
  createTastingRequest,
  WRITTEN_REQUEST,
} from '../../apps/server/test/samples';
import { createTemporaryDatabase, drawLabel, dropDatabase, startDevServer } from '.';

const databaseUrl = await createTemporaryDatabase();
afterAll(() => dropDatabase(databaseUrl));
const server = await startDevServer({ databaseUrl });
afterAll(() => server.close());

const signUp = (code: string) => signUpConsentingStudent(server.url, createSignUpRequest(code));
const { callApi, tokens } = await signUp(server.activationCodes.L3);

async function readLabel(lines: string[]) {
  return callApi('readLabel', { imageBase64: (await drawLabel(lines)).toString('base64') });
}

test.each(LEVELS)('has an activation code for %s', async (level) => {
  expect((await signUp(server.activationCodes[level])).user.level).toBe(level);
});

test('keeps sessions when it starts again on the same database', async () => {
  const secondServer = await startDevServer({ databaseUrl });
  onTestFinished(secondServer.close);
  expect(
    await getOutcome(createApiClient(secondServer.url, tokens.accessToken)('getProfile')),
  ).toBe('ok');
});

test('grades from the reference style, and says that a stand-in did', async () => {
  expect(await callApi('gradeTasting', createTastingRequest())).toMatchObject({
    answerKey: { acidity: 'high' },
    sourceLabel: 'a development stand-in, not an AI',
  });
});

test('refuses a wine that has no reference style', async () => {
  const request = createTastingRequest({
    grapes: ['Zyzzyva'],
    country: 'Nowhere',
    region: 'Nowhere',
  });
  expect(await getOutcome(callApi('gradeTasting', request))).toBe('model_refused');
});

test('reads the photo of a label', async () => {
  expect(
    await readLabel(['Weingut Beispiel', 'Riesling Kabinett', 'Mosel 2019', '8.5% vol']),
  ).toMatchObject({
    producer: 'Weingut Beispiel',
    grapes: ['Riesling'],
    name: 'Kabinett',
    region: 'Mosel',
    country: 'Germany',
    vintage: 2019,
    abv: 8.5,
  });
});

test('finds a photo without a wine unreadable', async () => {
  expect(await getOutcome(readLabel(['Shopping list', 'Bread and soap']))).toBe('label_unreadable');
});

test.each([
  { source: 'the model answer', answer: WRITTEN_REQUEST.modelAnswer, expected: 10 },
  { source: 'the first point', answer: WRITTEN_REQUEST.answer, expected: 5 },
  { source: 'the question', answer: WRITTEN_REQUEST.prompt, expected: 0 },
])('scores $source as $expected', async ({ answer, expected }) => {
  expect((await callApi('markWritten', { ...WRITTEN_REQUEST, answer })).score).toBe(expected);
});
