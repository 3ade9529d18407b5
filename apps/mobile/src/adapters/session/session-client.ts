import { ApiError, type SessionResponse } from '@coach/core/api';
import type { AuthService } from '../../services/auth';
import type { DeviceServices } from '../../services/context';
import type { ApiClient } from '../http/api-client';
import { createProfileSync } from './profile-sync';
import { createSessionStore } from './session-store';
import { createTokenManager } from './token-manager';

export type SessionDevice = Pick<DeviceServices, 'preferences' | 'tabs' | 'tokenStore'>;

/** The AuthService over `callApi`, with the means to send other requests in its session. */
export function createSessionClient(callApi: ApiClient, device: SessionDevice) {
  const store = createSessionStore(device);
  const { readTokens, writeTokens, sendAuthorised } = createTokenManager(callApi, device, store);
  const { applyPendingChanges, ...profileSync } = createProfileSync(
    callApi,
    device.tabs,
    store,
    sendAuthorised,
  );

  function startSession({ tokens, user }: SessionResponse): void {
    writeTokens(tokens);
    store.writeSession({ user: applyPendingChanges(user), isExpired: false });
  }

  async function discardTokens(): Promise<void> {
    const tokens = readTokens();
    if (!tokens) return;
    // Without a connection the server's session is left to lapse; no one holds its tokens.
    callApi('signOut', { refreshToken: tokens.refreshToken }).catch(() => undefined);
    await device.tokenStore.deleteTokens();
  }

  const auth: AuthService = {
    session$: store.session$,
    getSession: store.getSession,
    ...profileSync,
    signUp: (request) => callApi('signUp', request).then(startSession),
    signIn: (request) => callApi('signIn', request).then(startSession),
    signInWithCode: (request) => callApi('signInWithCode', request).then(startSession),
    async requestSignInCode(email) {
      await callApi('requestSignInCode', { email });
    },
    async requestPasswordReset(email) {
      await callApi('requestPasswordReset', { email });
    },
    async signOut() {
      store.writeSession(null);
      await discardTokens();
    },
    async deleteAccount(password) {
      const session = store.getSession();
      if (!session) throw new ApiError('session_ended');
      await sendAuthorised(session.user.id, (accessToken) =>
        callApi('deleteAccount', { password }, { accessToken }),
      );
    },
  };

  // The iOS keychain outlives an uninstall.
  if (!store.getSession()) {
    discardTokens().catch((error: unknown) => console.warn('discardTokens failed', error));
  }

  return { auth, sendAuthorised, startSession };
}
