import { describe, expect, test } from 'vitest';
import { getResetLink, getSignInCode, readAllRows } from '../../../../dev/server';
import { countOutcomes, createApiClient, getOutcome } from '../../test/api-client';
import { createTastingRequest, PASSWORD, WRITTEN_REQUEST } from '../../test/samples';
import { startTestServer } from '../../test/test-server';
import { getEarliestCurrentDate, getLatestCurrentYear } from '../clock';

const server = await startTestServer({ TRUSTED_PROXIES: 'loopback' });

describe('sign-up', () => {
  test("gives the account the code's level and school, with consent off", async () => {
    const activationCode = await server.createActivationCode({
      level: 'DIP',
      schoolLabel: 'École',
    });
    const { user } = await server.signUp({ activationCode });
    expect(user).toMatchObject({
      level: 'DIP',
      schoolLabel: 'École',
      aiConsent: false,
      isOnboarded: false,
    });
  });

  test('takes a code and an address as people type them', async () => {
    const { user } = await server.signUp({
      activationCode: ' dev-level 2 ',
      email: ' Typed@Example.com ',
    });
    expect(user).toMatchObject({ level: 'L2', email: 'typed@example.com' });
  });

  test('refuses an expired code beside its field, and creates no account', async () => {
    const activationCode = await server.createActivationCode({ expiresAt: '2020-01-01' });
    await expect(
      server.signUp({ activationCode, email: 'late@example.com' }),
    ).rejects.toMatchObject({
      code: 'activation_code_expired',
      fields: { activationCode: 'That code has expired. Ask your school for a new one.' },
    });
    expect(await server.runQuery("SELECT FROM users WHERE email = 'late@example.com'")).toEqual([]);
  });

  test('accepts a code on its last day', async () => {
    const activationCode = await server.createActivationCode({
      expiresAt: getEarliestCurrentDate(),
    });
    expect(await getOutcome(server.signUp({ activationCode }))).toBe('ok');
  });

  test('refuses an unknown code', async () => {
    expect(await getOutcome(server.signUp({ activationCode: 'NOSUCHCODE' }))).toBe(
      'activation_code_unknown',
    );
  });

  test('gives a message for each invalid field', async () => {
    await expect(
      server.signUp({ activationCode: 'SHORT', password: 'short' }),
    ).rejects.toMatchObject({
      code: 'invalid_request',
      fields: {
        activationCode: 'An activation code has 8 to 16 letters and digits.',
        password: 'Use at least 8 characters.',
      },
    });
  });

  test('spends no use of the code when the address is taken', async () => {
    const { email } = await server.signUp();
    const activationCode = await server.createActivationCode({ maxUses: 1 });
    expect(await getOutcome(server.signUp({ activationCode, email }))).toBe('email_taken');
    expect(await getOutcome(server.signUp({ activationCode }))).toBe('ok');
  });

  test('tells a student who repeats a sign-up on a single-use code to sign in', async () => {
    const activationCode = await server.createActivationCode({ maxUses: 1 });
    const { email } = await server.signUp({ activationCode });
    expect(await getOutcome(server.signUp({ activationCode, email }))).toBe('email_taken');
  });

  test.each([
    { age: 17, hasHadBirthday: true, expected: 'under_age' },
    { age: 18, hasHadBirthday: undefined, expected: 'under_age' },
    { age: 18, hasHadBirthday: true, expected: 'ok' },
  ])(
    'turning $age with hasHadBirthday $hasHadBirthday is $expected',
    async ({ age, hasHadBirthday, expected }) => {
      const birthYear = getLatestCurrentYear() - age;
      expect(await getOutcome(server.signUp({ birthYear, hasHadBirthday }))).toBe(expected);
    },
  );

  test('admits forty students at once from one IP address', async () => {
    expect(await countOutcomes(Array.from({ length: 40 }, () => server.signUp()))).toEqual({
      ok: 40,
    });
  });
});

describe('sign-in by password', () => {
  test('gives a second phone the profile', async () => {
    const { email, callApi } = await server.signUp();
    const profile = await callApi('updateProfile', {
      examDate: '2030-06-01',
      morningTime: '07:15',
    });
    const { user } = await server.callApi('signIn', { email, password: PASSWORD });
    expect(user).toEqual(profile);
  });

  test('answers alike for a wrong password and an unknown address', async () => {
    const student = await server.signUp();
    const requests = [student.email, 'unknown@example.com'].map((email) =>
      server.callApi('signIn', { email, password: 'incorrect' }),
    );
    expect(await countOutcomes(requests)).toEqual({ invalid_credentials: 2 });
  });

  test('accepts a password whose accents another keyboard composes differently', async () => {
    const { email } = await server.signUp({ password: 'rosé champagne'.normalize('NFC') });
    const password = 'rosé champagne'.normalize('NFD');
    expect(await getOutcome(server.callApi('signIn', { email, password }))).toBe('ok');
  });

  test('refuses even the right password after ten wrong ones, and says when to retry', async () => {
    const { email } = await server.signUp();
    await countOutcomes(
      Array.from({ length: 10 }, () => server.callApi('signIn', { email, password: 'incorrect' })),
    );
    await expect(server.callApi('signIn', { email, password: PASSWORD })).rejects.toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: expect.any(Number),
    });
  });

  function signInFrom(ipAddress: string, email: string, password: string) {
    const callApi = createApiClient(server.url, undefined, { 'x-forwarded-for': ipAddress });
    return getOutcome(callApi('signIn', { email, password }));
  }

  test('wrong passwords from one IP address do not lock the account at another', async () => {
    const { email } = await server.signUp();
    await Promise.all(
      Array.from({ length: 101 }, () => signInFrom('192.0.2.1', email, 'incorrect')),
    );
    expect(await signInFrom('192.0.2.2', email, PASSWORD)).toBe('ok');
  });

  test('wrong passwords from many IP addresses share a limit of 100', async () => {
    const { email } = await server.signUp();
    await server.runQuery('DELETE FROM rate_limits');
    await signInFrom('192.0.2.1', email, 'incorrect');
    await server.runQuery("UPDATE rate_limits SET points = 99 WHERE key LIKE 'password:%'");

    expect(await signInFrom('192.0.2.2', email, 'incorrect')).toBe('invalid_credentials');
    expect(await signInFrom('192.0.2.3', email, 'incorrect')).toBe('rate_limited');
  });
});

describe('sign-in by mailed code', () => {
  async function requestCode() {
    const { email } = await server.signUp();
    await server.callApi('requestSignInCode', { email });
    return { email, code: getSignInCode(await server.waitForMail(email)) };
  }

  test('a code works once', async () => {
    const request = await requestCode();
    const requests = [1, 2].map(() => server.callApi('signInWithCode', request));
    expect(await countOutcomes(requests)).toEqual({ ok: 1, sign_in_code_invalid: 1 });
  });

  test.each([
    { age: '9 minutes', expected: 'ok' },
    { age: '10 minutes', expected: 'sign_in_code_invalid' },
  ])('a code that is $age old is $expected', async ({ age, expected }) => {
    const request = await requestCode();
    await server.backdateColumn('sign_in_codes', 'expires_at', age);
    expect(await getOutcome(server.callApi('signInWithCode', request))).toBe(expected);
  });

  test.each([
    { guessCount: 4, expected: 'ok' },
    { guessCount: 5, expected: 'sign_in_code_invalid' },
  ])(
    'the right code after $guessCount wrong ones is $expected',
    async ({ guessCount, expected }) => {
      const { email, code } = await requestCode();
      const guess = { email, code: code === '000000' ? '111111' : '000000' };
      await countOutcomes(
        Array.from({ length: guessCount }, () => server.callApi('signInWithCode', guess)),
      );
      expect(await getOutcome(server.callApi('signInWithCode', { email, code }))).toBe(expected);
    },
  );

  test.each([
    ['requestSignInCode', 6],
    ['requestPasswordReset', 3],
  ] as const)(
    '%s answers and limits an unknown address like a known one',
    async (routeName, limit) => {
      const student = await server.signUp();
      for (const email of [student.email, `unknown-${routeName}@example.com`]) {
        const requests = Array.from({ length: limit + 1 }, () =>
          server.callApi(routeName, { email }),
        );
        expect(await countOutcomes(requests)).toEqual({ ok: limit, rate_limited: 1 });
      }
    },
  );
});

describe('sessions', () => {
  const readProfile = (accessToken?: string) =>
    getOutcome(createApiClient(server.url, accessToken)('getProfile'));

  test.each([undefined, 'not-a-token'])(
    'the access token %s has no session',
    async (accessToken) => {
      expect(await readProfile(accessToken)).toBe('session_ended');
    },
  );

  test('a refresh replaces an expired access token', async () => {
    const { tokens } = await server.signUp();
    await server.backdateColumn('token_pairs', 'access_token_expires_at', '15 minutes');
    expect(await readProfile(tokens.accessToken)).toBe('access_token_expired');

    const newTokens = await server.callApi('refreshTokens', tokens);
    expect(await readProfile(newTokens.accessToken)).toBe('ok');
  });

  test('a refresh that is repeated within a minute gets the same new tokens', async () => {
    const { tokens } = await server.signUp();
    const [first, second] = await Promise.all(
      [1, 2].map(() => server.callApi('refreshTokens', tokens)),
    );
    expect(second).toEqual(first);
    expect(second!.refreshToken).not.toBe(tokens.refreshToken);
  });

  test('reusing a refresh token after a minute ends its whole family', async () => {
    const { tokens } = await server.signUp();
    const newTokens = await server.callApi('refreshTokens', tokens);
    await server.backdateColumn('token_pairs', 'rotated_at', '1 minute');

    expect(await getOutcome(server.callApi('refreshTokens', tokens))).toBe('session_ended');
    expect(await getOutcome(server.callApi('refreshTokens', newTokens))).toBe('session_ended');
    expect(await readProfile(newTokens.accessToken)).toBe('session_ended');
  });

  test("a late repeat with another device's idempotency key ends the session", async () => {
    const { tokens } = await server.signUp();
    const newTokens = await server.callApi('refreshTokens', { ...tokens, idempotencyKey: 'first' });
    await server.backdateColumn('token_pairs', 'rotated_at', '1 minute');

    await getOutcome(server.callApi('refreshTokens', { ...tokens, idempotencyKey: 'second' }));

    expect(await readProfile(newTokens.accessToken)).toBe('session_ended');
  });

  test('a session ends after a year without a refresh', async () => {
    const { tokens } = await server.signUp();
    await server.backdateColumn('sessions', 'expires_at', '1 year');
    expect(await getOutcome(server.callApi('refreshTokens', tokens))).toBe('session_ended');
  });

  test("sign-out ends this phone's access token and not another's", async () => {
    const { email, tokens } = await server.signUp();
    const otherPhone = await server.callApi('signIn', { email, password: PASSWORD });
    await server.callApi('signOut', tokens);

    expect(await readProfile(tokens.accessToken)).toBe('session_ended');
    expect(await readProfile(otherPhone.tokens.accessToken)).toBe('ok');
  });

  test('the database holds only hashes of passwords, tokens and codes', async () => {
    const { email, tokens } = await server.signUp();
    await server.callApi('requestSignInCode', { email });
    const code = getSignInCode(await server.waitForMail(email));
    await server.callApi('requestPasswordReset', { email });
    const resetToken = getResetLink(await server.waitForMail(email)).split('=')[1]!;

    const rows = await readAllRows(server.databaseUrl);
    expect(rows).toContain('$argon2id$');
    for (const secret of [PASSWORD, ...Object.values(tokens), `"${code}"`, resetToken]) {
      expect(rows).not.toContain(secret);
    }
  });
});

describe('profile', () => {
  const getTimeFromNow = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

  test('an update changes only the fields that it holds', async () => {
    const { user, callApi } = await server.signUp();
    await callApi('updateProfile', { level: 'L2', examDate: '2030-06-01' });
    await callApi('updateProfile', { examDate: null });
    expect(await callApi('getProfile')).toEqual({ ...user, level: 'L2' });
  });

  test('an update cannot change the address or the school', async () => {
    const { user, callApi } = await server.signUp();
    const update = { email: 'other@example.com', schoolLabel: 'Other', sentAt: getTimeFromNow(0) };
    expect(await callApi('updateProfile', update)).toEqual(user);
  });

  test('a late update keeps its settings, and loses to a newer consent change', async () => {
    const { callApi } = await server.signUp();
    await callApi('updateProfile', { aiConsent: false, aiConsentAt: getTimeFromNow(-5) });
    const lateUpdate = { level: 'DIP', aiConsent: true, aiConsentAt: getTimeFromNow(-60) } as const;
    expect(await callApi('updateProfile', lateUpdate)).toMatchObject({
      level: 'DIP',
      aiConsent: false,
    });
  });

  test('consent dated in the future can still be revoked', async () => {
    const { callApi } = await server.signUp();
    await callApi('updateProfile', { aiConsent: true, aiConsentAt: getTimeFromNow(600) });
    const user = await callApi('updateProfile', {
      aiConsent: false,
      aiConsentAt: getTimeFromNow(0),
    });
    expect(user.aiConsent).toBe(false);
  });

  test('an older change from a phone whose clock runs ahead loses', async () => {
    const { callApi } = await server.signUp();
    await callApi('updateProfile', { aiConsent: false, aiConsentAt: getTimeFromNow(-5) });
    const update = {
      aiConsent: true,
      aiConsentAt: getTimeFromNow(540),
      sentAt: getTimeFromNow(600),
    };
    expect(await callApi('updateProfile', update)).toMatchObject({ aiConsent: false });
  });

  test.each([-36_000, -85, -25, 35, 36_000])(
    'a newer change from a phone whose clock is off by %i s wins',
    async (errorSeconds) => {
      const { callApi } = await server.signUpWithConsent();
      const phoneTime = getTimeFromNow(errorSeconds / 60);
      const update = { aiConsent: false, aiConsentAt: phoneTime, sentAt: phoneTime };
      expect(await callApi('updateProfile', update)).toMatchObject({ aiConsent: false });
    },
  );
});

describe('account deletion', () => {
  test('needs the password', async () => {
    const { callApi } = await server.signUp();
    expect(await getOutcome(callApi('deleteAccount', { password: 'incorrect' }))).toBe(
      'wrong_password',
    );
    expect(await getOutcome(callApi('getProfile'))).toBe('ok');
  });

  test('ends the access token and the refresh token', async () => {
    const { tokens, callApi } = await server.signUp();
    await callApi('deleteAccount', { password: PASSWORD });
    const requests = [callApi('getProfile'), callApi('refreshTokens', tokens)];
    expect(await countOutcomes(requests)).toEqual({ session_ended: 2 });
  });

  test("leaves none of the student's text, address or id in any table or in the log", async () => {
    const marker = 'zyzzyva';
    const email = `${marker}@example.com`;
    const { user, callApi } = await server.signUpWithConsent({ email, displayName: marker });
    await callApi('gradeTasting', createTastingRequest({ producer: marker, name: marker }));
    await callApi('markWritten', { ...WRITTEN_REQUEST, answer: marker.repeat(5) });
    await callApi('sendFlag', { id: marker, kind: 'feedback', feedback: marker, comment: marker });
    await callApi('requestSignInCode', { email });
    await callApi('requestPasswordReset', { email });
    await Promise.all([server.waitForMail(email), server.waitForMail(email)]);
    expect(await readAllRows(server.databaseUrl)).toContain(marker);

    await callApi('deleteAccount', { password: PASSWORD });

    const personalData = new RegExp(`${marker}|${user.id}`, 'i');
    expect(await readAllRows(server.databaseUrl)).not.toMatch(personalData);
    expect(await readAllRows(server.databaseUrl)).not.toContain('127.0.0.1');
    expect(server.getLog()).not.toMatch(personalData);
  });
});
