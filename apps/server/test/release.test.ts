import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase, getResetLink, runQuery } from '../../../dev/server';
import { startMailSink } from '../../../dev/server/mail-sink';
import { countOutcomes, createApiClient, getOutcome, signUpConsentingStudent } from './api-client';
import { startModelMock } from './model-mock';
import { buildTemporaryRelease, startServerProcess } from './release';
import { createSignUpRequest, createTastingRequest } from './samples';

const databaseUrl = await createTemporaryDatabase();
afterAll(() => dropDatabase(databaseUrl));
const releaseDirectory = await buildTemporaryRelease();
afterAll(() => rm(releaseDirectory, { recursive: true }));
const model = await startModelMock();
afterAll(() => model.close());
beforeEach(() => model.reset());
const mailSink = await startMailSink();
afterAll(() => mailSink.close());

const settings = {
  ...model.settings,
  DATABASE_URL: databaseUrl,
  DATABASE_POOL_SIZE: '4',
  SMTP_URL: mailSink.smtpUrl,
};
const mainPath = join(releaseDirectory, 'bin/main.js');
const servers = await Promise.all([1, 2].map(() => startServerProcess([mainPath], settings)));
afterAll(() => Promise.all(servers.map((server) => server.stop())));

function runNode(nodeArguments: string[], env: NodeJS.ProcessEnv) {
  return promisify(execFile)(process.execPath, nodeArguments, { cwd: releaseDirectory, env });
}

async function createActivationCode(useCount: number) {
  const command = `bin/cli.js codes create --school Test --level L2 --expires 2999-01-01 --uses ${useCount}`;
  const { stdout } = await runNode(command.split(' '), { ...process.env, ...settings });
  return /^[A-Z0-9]{12}/m.exec(stdout)![0];
}

/** Calls `sendRequest` `count` times at once, alternating between the servers. */
function spreadRequests<Result>(count: number, sendRequest: (url: string) => Promise<Result>) {
  return Array.from({ length: count }, (_, index) => sendRequest(servers[index % 2]!.url));
}

const classCode = await createActivationCode(100);
const signUp = (url: string) => signUpConsentingStudent(url, createSignUpRequest(classCode));

test('two servers that start together on an empty database both become healthy', async () => {
  const responses = await Promise.all(spreadRequests(2, (url) => fetch(`${url}/health`)));
  expect(responses.map((response) => response.status)).toEqual([200, 200]);
});

test('without settings, the server exits and names what is missing', async () => {
  await expect(runNode([mainPath], {})).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('SECRET_KEY is missing'),
  });
});

test('50 racing sign-ups on a code of 3 uses make 3 accounts', async () => {
  const code = await createActivationCode(3);
  const requests = spreadRequests(50, (url) =>
    createApiClient(url)('signUp', createSignUpRequest(code, { displayName: 'Racer' })),
  );

  expect(await countOutcomes(requests)).toEqual({ ok: 3, activation_code_used: 47 });
  expect(
    await runQuery(databaseUrl, "SELECT FROM users WHERE display_name = 'Racer'"),
  ).toHaveLength(3);
});

test('30 students who reveal one wine at once cause one key request', async () => {
  const students = await Promise.all(spreadRequests(30, signUp));
  const request = createTastingRequest();
  const heldRequest = model.holdNextRequest('answer_key');
  await runQuery(databaseUrl, 'TRUNCATE rate_limits');

  const pendingGrades = students.map((student) => student.callApi('gradeTasting', request));
  const releaseRequest = await heldRequest;
  // Each request writes its allowance row just before it looks for the key.
  await expect
    .poll(() => runQuery(databaseUrl, 'SELECT FROM rate_limits'), { timeout: 20_000 })
    .toHaveLength(30);
  releaseRequest();

  const grades = await Promise.all(pendingGrades);
  expect(model.listRequests('answer_key')).toHaveLength(1);
  expect(grades).toEqual(Array(30).fill(grades[0]));
});

test('servers share a rate limit', async () => {
  const credentials = { email: 'shared-limit@example.com', password: 'incorrect' };
  const requests = spreadRequests(14, (url) => createApiClient(url)('signIn', credentials));
  expect(await countOutcomes(requests)).toEqual({ invalid_credentials: 10, rate_limited: 4 });
});

test('a reset link starts with PUBLIC_URL, not the host of the request', async () => {
  const { email, callApi } = await signUp(servers[0]!.url);
  await callApi('requestPasswordReset', { email });
  expect(getResetLink(await mailSink.waitForMail(email))).toMatch(
    'https://coach.example.com/reset-password?token=',
  );
});

test('SIGTERM lets a request in progress finish, then exits with code 0', async () => {
  const server = await startServerProcess([mainPath], settings);
  onTestFinished(async () => void (await server.stop()));
  const student = await signUp(server.url);
  const heldRequest = model.holdNextRequest('answer_key');
  const outcome = getOutcome(student.callApi('gradeTasting', createTastingRequest()));
  const releaseRequest = await heldRequest;

  const exitCode = server.stop();
  const isListening = () =>
    fetch(`${server.url}/health`).then(
      () => true,
      () => false,
    );
  await expect.poll(isListening, { timeout: 20_000 }).toBe(false);
  releaseRequest();

  expect(await outcome).toBe('ok');
  expect(await exitCode).toBe(0);
});

test('the server outlives a dead SMTP server', async () => {
  const deadSmtpServer = createServer((socket) => socket.resetAndDestroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void deadSmtpServer.close());
  await once(deadSmtpServer, 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${(deadSmtpServer.address() as AddressInfo).port}`;
  const server = await startServerProcess([mainPath], { ...settings, SMTP_URL });
  onTestFinished(async () => void (await server.stop()));
  const { email, callApi } = await signUp(server.url);

  await Promise.all([once(deadSmtpServer, 'connection'), callApi('requestSignInCode', { email })]);

  expect(await callApi('getProfile')).toMatchObject({ email });
  expect(await server.stop()).toBe(0);
});
