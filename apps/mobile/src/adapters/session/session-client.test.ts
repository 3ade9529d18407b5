import { API_ROUTES } from '@coach/core/api';
import { BehaviorSubject, NEVER, Subject } from 'rxjs';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  createPack,
  createSignUpRequest,
  createTastingRequest,
  PASSWORD,
} from '../../../../server/test/samples';
import { startTestServer } from '../../../../server/test/test-server';
import { createMemoryStore } from '../../../test/services';
import { startProfileSync } from '../../jobs/profile';
import { createPlainTokenStore } from '../browser/token-store';
import { createHttpClient } from '../http/api-client';
import { createBackendServices } from '../http/backend-services';
import { createSingleTabService } from '../single-tab';

const server = await startTestServer();
const realFetch = fetch;
const UNREACHABLE = { code: 'service_unavailable' };

/** `onResponse` runs after the server has answered, and before the app hears of it. */
let network;

beforeEach(() => {
  network = { isOnline: true, routeNames: [], onResponse: () => undefined };
  vi.stubGlobal('fetch', async (url, init) => {
    const routeName = Object.keys(API_ROUTES).find(
      (name) =>
        url === server.url + API_ROUTES[name].path && init.method === API_ROUTES[name].method,
    );
    if (!routeName) return realFetch(url, init);
    if (!network.isOnline) throw new TypeError('fetch failed');
    network.routeNames.push(routeName);
    const response = await realFetch(url, init);
    await network.onResponse(routeName);
    return response;
  });
});

function interceptNextResponse(expectedRouteName, callback) {
  network.onResponse = async (routeName) => {
    if (routeName !== expectedRouteName) return;
    network.onResponse = () => undefined;
    await callback();
  };
}

function countRequests(routeName) {
  return network.routeNames.filter((name) => name === routeName).length;
}

function createDevice() {
  const preferences = createMemoryStore();
  const tabs = { ...createSingleTabService(), preferencesChange$: new Subject() };
  return { preferences, tabs, tokenStore: createPlainTokenStore(preferences) };
}

/** A second launch on one device is a restart, or another browser tab. */
function launchApp(device = createDevice()) {
  return { device, ...createBackendServices(createHttpClient(server.url), device) };
}

async function launchSignedInApp(device?) {
  const app = launchApp(device);
  const request = createSignUpRequest(server.activationCodes.L3);
  await app.auth.signUp(request);
  return { ...app, credentials: { email: request.email, password: PASSWORD } };
}

async function signInOnSecondPhone(credentials) {
  const { auth } = launchApp();
  await auth.signIn(credentials);
  return auth;
}

async function fetchServerProfile(credentials) {
  return (await signInOnSecondPhone(credentials)).getSession().user;
}

async function updateProfileOffline(auth, changes) {
  network.isOnline = false;
  await auth.updateProfile(changes);
  await expect(auth.pushProfileChanges()).rejects.toMatchObject(UNREACHABLE);
  network.isOnline = true;
}

function expireAccessTokens() {
  return server.backdateColumn('token_pairs', 'access_token_expires_at', '1 hour');
}

function gradeTasting(grading) {
  return grading.gradeTasting(createTastingRequest(), new AbortController().signal);
}

describe('staying signed in', () => {
  test('a student who restarts the app offline is still signed in', async () => {
    const { auth, device } = await launchSignedInApp();
    network.isOnline = false;
    expect(launchApp(device).auth.getSession()).toEqual({
      user: auth.getSession().user,
      isExpired: false,
    });
  });

  test('many calls that meet an expired token cause one refresh', async () => {
    const { flags } = await launchSignedInApp();
    await expireAccessTokens();

    await Promise.all(
      ['a', 'b', 'c', 'd'].map((id) =>
        flags.sendFlag({ id, kind: 'card', itemId: id, comment: '' }),
      ),
    );

    expect(countRequests('refreshTokens')).toBe(1);
  });

  test('a connection lost before a refresh signs no one out', async () => {
    const { auth } = await launchSignedInApp();
    await expireAccessTokens();
    interceptNextResponse('getProfile', () => (network.isOnline = false));

    await expect(auth.pullProfile()).rejects.toMatchObject(UNREACHABLE);

    expect(auth.getSession().isExpired).toBe(false);
  });

  test('a student whose refresh reply was lost carries on an hour later, after a restart', async () => {
    const { auth, device } = await launchSignedInApp();
    await expireAccessTokens();
    interceptNextResponse('refreshTokens', () => Promise.reject(new TypeError('fetch failed')));
    await expect(auth.pullProfile()).rejects.toMatchObject(UNREACHABLE);

    await server.backdateColumn('token_pairs', 'rotated_at', '1 hour');
    await expireAccessTokens();
    const restartedApp = launchApp(device);
    await restartedApp.auth.pullProfile();

    expect(restartedApp.auth.getSession().isExpired).toBe(false);
  });
});

describe('two browser tabs', () => {
  const FLAG = { id: 'flag', kind: 'card', itemId: 'card', comment: '' };

  test('tabs that meet an expired token together share one refresh', async () => {
    const firstTab = await launchSignedInApp();
    const secondTab = launchApp(firstTab.device);
    await expireAccessTokens();

    await Promise.all([firstTab.flags.sendFlag(FLAG), secondTab.flags.sendFlag(FLAG)]);

    expect(countRequests('refreshTokens')).toBe(1);
  });

  test('a tab left idle does not revoke the session that the other refreshed', async () => {
    const firstTab = await launchSignedInApp();
    const secondTab = launchApp(firstTab.device);
    await expireAccessTokens();
    await firstTab.auth.pullProfile();
    await server.backdateColumn('token_pairs', 'rotated_at', '1 hour');
    await expireAccessTokens();

    await secondTab.auth.pullProfile();
    await firstTab.auth.pullProfile();

    expect(firstTab.auth.getSession().isExpired).toBe(false);
  });

  test('signing out in one tab signs out the other', async () => {
    const { auth, device } = await launchSignedInApp();
    const secondTab = launchApp(device);

    await auth.signOut();
    device.tabs.preferencesChange$.next();

    expect(secondTab.auth.getSession()).toBeNull();
  });

  test('consent revoked in one tab stops the other, even before it is notified', async () => {
    const { auth, device } = await launchSignedInApp();
    await auth.updateProfile({ aiConsent: true });
    const secondTab = launchApp(device);

    await auth.updateProfile({ aiConsent: false });

    await expect(gradeTasting(secondTab.grading)).rejects.toMatchObject({
      code: 'consent_required',
    });
    expect(countRequests('gradeTasting')).toBe(0);
  });
});

describe('settings', () => {
  test('a setting changed offline arrives after a restart', async () => {
    const { auth, device, credentials } = await launchSignedInApp();
    await updateProfileOffline(auth, { examDate: '2031-06-01' });
    const hasArrived = new Promise((resolve) => interceptNextResponse('updateProfile', resolve));

    const connectivity = { isOnline$: new BehaviorSubject(true), foreground$: NEVER };
    const job = startProfileSync({ ...launchApp(device), connectivity });
    onTestFinished(() => job.unsubscribe());
    await hasArrived;

    expect(await fetchServerProfile(credentials)).toMatchObject({ examDate: '2031-06-01' });
  });

  test("an unsent setting is not overwritten by the server's profile", async () => {
    const { auth } = await launchSignedInApp();
    await updateProfileOffline(auth, { level: 'DIP' });

    await auth.pullProfile();

    expect(auth.getSession().user.level).toBe('DIP');
  });

  test('a setting changed again while it is being sent ends at the newer value', async () => {
    const { auth, credentials } = await launchSignedInApp();
    interceptNextResponse('updateProfile', () => auth.updateProfile({ level: 'L2' }));

    await auth.updateProfile({ level: 'DIP' });
    await auth.pushProfileChanges();

    expect(await fetchServerProfile(credentials)).toMatchObject({ level: 'L2' });
  });

  test('a change on a second phone reaches the first', async () => {
    const { auth, credentials } = await launchSignedInApp();
    const secondPhone = await signInOnSecondPhone(credentials);
    await secondPhone.updateProfile({ morningTime: '06:45' });
    await secondPhone.pushProfileChanges();

    await auth.pullProfile();

    expect(auth.getSession().user.morningTime).toBe('06:45');
  });
});

describe('consent', () => {
  test('consent given offline reaches the server before the tasting that waits', async () => {
    const { auth, grading } = await launchSignedInApp();
    await updateProfileOffline(auth, { aiConsent: true });

    await gradeTasting(grading);

    expect(network.routeNames).toEqual(['signUp', 'updateProfile', 'gradeTasting']);
  });

  test('consent revoked just before sending stops the tasting', async () => {
    const { auth, grading } = await launchSignedInApp();
    await updateProfileOffline(auth, { aiConsent: true });
    interceptNextResponse('updateProfile', () => auth.updateProfile({ aiConsent: false }));

    await expect(gradeTasting(grading)).rejects.toMatchObject({ code: 'consent_required' });

    expect(countRequests('gradeTasting')).toBe(0);
  });

  test('a newer revocation on another phone wins over consent given offline', async () => {
    const { auth, credentials } = await launchSignedInApp();
    await updateProfileOffline(auth, { aiConsent: true });
    const secondPhone = await signInOnSecondPhone(credentials);
    await secondPhone.updateProfile({ aiConsent: false });
    await secondPhone.pushProfileChanges();

    await auth.pushProfileChanges();

    expect(auth.getSession().user.aiConsent).toBe(false);
  });
});

describe('ending a session', () => {
  test('a student whose account was deleted elsewhere keeps an expired session', async () => {
    const { auth, credentials } = await launchSignedInApp();
    await (await signInOnSecondPhone(credentials)).deleteAccount(PASSWORD);

    await expect(auth.pullProfile()).rejects.toMatchObject({ code: 'session_ended' });

    expect(auth.getSession()).toMatchObject({
      isExpired: true,
      user: { email: credentials.email },
    });
  });

  test('a phone restored without its tokens asks for sign-in', async () => {
    const { auth, device } = await launchSignedInApp();
    await device.tokenStore.deleteTokens();

    await expect(auth.pullProfile()).rejects.toMatchObject({ code: 'session_ended' });

    expect(auth.getSession().isExpired).toBe(true);
  });

  test('a reinstalled app discards the tokens that the keychain kept', async () => {
    const { tokenStore } = (await launchSignedInApp()).device;
    launchApp({ ...createDevice(), tokenStore });
    expect(tokenStore.readTokens()).toBeNull();
  });

  test("signing out ends the server's session", async () => {
    const { auth } = await launchSignedInApp();
    const { id } = auth.getSession().user;

    await auth.signOut();

    await expect
      .poll(() => server.runQuery('SELECT id FROM sessions WHERE user_id = $1', [id]), {
        timeout: 10_000,
      })
      .toEqual([]);
  });

  test('a student can sign out offline, and leaves no token or profile', async () => {
    const { auth, device } = await launchSignedInApp();
    network.isOnline = false;

    await auth.signOut();

    expect(device.preferences.getKeys()).toEqual([]);
  });

  test('a refresh that ends after a sign-out stores nothing', async () => {
    const { auth, device } = await launchSignedInApp();
    await expireAccessTokens();
    interceptNextResponse('refreshTokens', auth.signOut);

    await expect(auth.pullProfile()).rejects.toMatchObject({ code: 'session_ended' });

    expect(device.preferences.getKeys()).toEqual([]);
  });

  test("the next account does not inherit the last one's unsent consent", async () => {
    const { auth, device } = await launchSignedInApp();
    await updateProfileOffline(auth, { aiConsent: true });
    await auth.signOut();

    const nextApp = await launchSignedInApp(device);
    await nextApp.auth.pushProfileChanges();

    expect(nextApp.auth.getSession().user.aiConsent).toBe(false);
  });
});

test('a content pack is downloaded only if it is newer', async () => {
  const { content } = launchApp();
  await server.publishPack(createPack(7));
  expect(await content.downloadPack(6)).toMatchObject({ version: 7 });
  expect(await content.downloadPack(7)).toBeNull();
});
