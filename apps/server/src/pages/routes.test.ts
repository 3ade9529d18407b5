import { PAGE_PATHS } from '@coach/core/api';
import { describe, expect, test } from 'vitest';
import { getResetLink } from '../../../../dev/server';
import { countOutcomes, getOutcome } from '../../test/api-client';
import { PASSWORD } from '../../test/samples';
import { startTestServer } from '../../test/test-server';

const NEW_PASSWORD = 'a different password';
const server = await startTestServer();

async function submitForm(url: string, fields: Record<string, string>) {
  const response = await fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
  return response.text();
}

function signIn(email: string, password: string) {
  return getOutcome(server.callApi('signIn', { email, password }));
}

describe('password reset', () => {
  async function requestLink() {
    const student = await server.signUp();
    await server.callApi('requestPasswordReset', { email: student.email });
    return { ...student, link: getResetLink(await server.waitForMail(student.email)) };
  }

  test('replaces the password', async () => {
    const { email, link } = await requestLink();
    await submitForm(link, { password: NEW_PASSWORD });
    expect(await signIn(email, PASSWORD)).toBe('invalid_credentials');
    expect(await signIn(email, NEW_PASSWORD)).toBe('ok');
  });

  test('ends access tokens and refresh tokens', async () => {
    const { link, tokens, callApi } = await requestLink();
    await submitForm(link, { password: NEW_PASSWORD });
    expect(await countOutcomes([callApi('getProfile'), callApi('refreshTokens', tokens)])).toEqual({
      session_ended: 2,
    });
  });

  test('lifts the limit on password attempts', async () => {
    const { email, link } = await requestLink();
    await Promise.all(Array.from({ length: 10 }, () => signIn(email, 'incorrect')));
    await submitForm(link, { password: NEW_PASSWORD });
    expect(await signIn(email, NEW_PASSWORD)).toBe('ok');
  });

  test('still works when someone has used up the sign-in codes', async () => {
    const { email } = await server.signUp();
    await countOutcomes(
      Array.from({ length: 7 }, () => server.callApi('requestSignInCode', { email })),
    );
    expect(await getOutcome(server.callApi('requestPasswordReset', { email }))).toBe('ok');
  });

  test('a refusal of further links ends before the last link expires', async () => {
    const requestReset = () =>
      server.callApi('requestPasswordReset', { email: 'limited@example.com' });
    await Promise.all([1, 2, 3].map(requestReset));
    await expect(requestReset()).rejects.toMatchObject({
      retryAfterSeconds: expect.toSatisfy((seconds: number) => seconds < 30 * 60),
    });
  });

  test('opening the link does not spend it', async () => {
    const { link } = await requestLink();
    expect(await (await fetch(link)).text()).toContain('Choose a new password');
    expect(await submitForm(link, { password: NEW_PASSWORD })).toContain('Password changed');
  });

  test('a refused password does not spend the link', async () => {
    const { link } = await requestLink();
    expect(await submitForm(link, { password: 'short' })).toContain('Use at least 8 characters.');
    expect(await submitForm(link, { password: NEW_PASSWORD })).toContain('Password changed');
  });

  test('a link works once', async () => {
    const { link } = await requestLink();
    await submitForm(link, { password: NEW_PASSWORD });
    expect(await submitForm(link, { password: PASSWORD })).toContain('This link no longer works');
  });

  test('a link expires after 30 minutes', async () => {
    const { link } = await requestLink();
    await server.backdateColumn('password_resets', 'expires_at', '30 minutes');
    expect((await fetch(link)).status).toBe(410);
    expect(await submitForm(link, { password: NEW_PASSWORD })).toContain(
      'This link no longer works',
    );
  });

  test('the token stays out of the log', async () => {
    const { link } = await requestLink();
    const logLength = server.getLog().length;
    await fetch(link);
    await expect.poll(() => server.getLog().slice(logLength)).toContain(PAGE_PATHS.resetPassword);
    expect(server.getLog()).not.toContain(link.split('=')[1]);
  });

  test('a person without the app can ask for a link', async () => {
    const { email } = await server.signUp();
    await submitForm(`${server.url}${PAGE_PATHS.forgotPassword}`, { email });
    expect((await fetch(getResetLink(await server.waitForMail(email)))).status).toBe(200);
  });
});

describe('account deletion page', () => {
  const pageUrl = `${server.url}${PAGE_PATHS.deleteAccount}`;

  test('deletes the account', async () => {
    const { email } = await server.signUp();
    expect(await submitForm(pageUrl, { email, password: PASSWORD })).toContain('Account deleted');
    expect(await signIn(email, PASSWORD)).toBe('invalid_credentials');
  });

  test('keeps the account after a wrong password', async () => {
    const { email } = await server.signUp();
    expect(await submitForm(pageUrl, { email, password: 'incorrect' })).toContain('role="alert"');
    expect(await signIn(email, PASSWORD)).toBe('ok');
  });

  test('shows the typed address again as text, and never the password', async () => {
    const html = await submitForm(pageUrl, { email: '"><b>typed', password: PASSWORD });
    expect(html).toContain('value="&quot;&gt;&lt;b&gt;typed"');
    expect(html).not.toContain(PASSWORD);
  });
});
