import { ApiError, type ApiErrorCode, type Tokens } from '@coach/core/api';
import type { DeviceServices } from '../../services/context';
import type { ApiClient } from '../http/api-client';
import type { SessionStore } from './session-store';

const REFRESH_LOCK_NAME = 'token-refresh';

/** Runs `sendRequest` with the access token of `userId`, and once more after a refresh if it had expired. */
export type SendAuthorised = <Reply>(
  userId: string,
  sendRequest: (accessToken: string) => Promise<Reply>,
) => Promise<Reply>;

interface StoredTokens extends Tokens {
  /** Present from the first attempt at a refresh until its reply arrives. */
  idempotencyKey?: string;
}

function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function createTokenManager(
  callApi: ApiClient,
  { tokenStore, tabs }: Pick<DeviceServices, 'tokenStore' | 'tabs'>,
  sessionStore: SessionStore,
) {
  let activeRefresh: Promise<void> | undefined;

  function readTokens(): StoredTokens | null {
    return JSON.parse(tokenStore.readTokens() ?? 'null') as StoredTokens | null;
  }

  function writeTokens(tokens: StoredTokens): void {
    tokenStore.writeTokens(JSON.stringify(tokens));
  }

  /** False after a refresh, a sign-out or a new sign-in, in any tab. */
  function areCurrent(tokens: Tokens | null): boolean {
    return readTokens()?.refreshToken === tokens?.refreshToken;
  }

  /** Marks the session as expired if the server answers that `tokens` belong to an ended one. */
  async function sendWithTokens<Reply>(
    userId: string,
    sendRequest: (tokens: Tokens) => Promise<Reply>,
  ): Promise<Reply> {
    if (sessionStore.loadSession()?.user.id !== userId) throw new ApiError('session_ended');
    const tokens = readTokens();
    try {
      // A phone restored from a backup has the session but not its tokens.
      if (!tokens) throw new ApiError('session_ended');
      return await sendRequest(tokens);
    } catch (error) {
      if (hasErrorCode(error, 'session_ended') && areCurrent(tokens)) {
        sessionStore.patchSession(userId, { isExpired: true });
      }
      throw error;
    }
  }

  function requestNewTokens(tokens: StoredTokens): Promise<Tokens> {
    // Math.random is enough, because one wrong guess at the key ends the session.
    const { refreshToken, idempotencyKey = String(Math.random()) } = tokens;
    writeTokens({ ...tokens, idempotencyKey });
    return callApi('refreshTokens', { refreshToken, idempotencyKey });
  }

  async function replaceTokens(userId: string, expiredTokens: Tokens | null): Promise<void> {
    if (!areCurrent(expiredTokens)) return;
    const newTokens = await sendWithTokens(userId, requestNewTokens);
    if (areCurrent(expiredTokens)) writeTokens(newTokens);
  }

  /** Calls in one tab share a refresh, under a lock, because reusing a token ends the session. */
  function refreshTokens(userId: string, expiredTokens: Tokens | null): Promise<void> {
    activeRefresh ??= tabs
      .runExclusively(REFRESH_LOCK_NAME, () => replaceTokens(userId, expiredTokens))
      .finally(() => {
        activeRefresh = undefined;
      });
    return activeRefresh;
  }

  const sendAuthorised: SendAuthorised = async (userId, sendRequest) => {
    const attemptSend = () => sendWithTokens(userId, ({ accessToken }) => sendRequest(accessToken));
    const tokens = readTokens();
    try {
      return await attemptSend();
    } catch (error) {
      if (!hasErrorCode(error, 'access_token_expired')) throw error;
      await refreshTokens(userId, tokens);
      return attemptSend();
    }
  };

  return { readTokens, writeTokens, sendAuthorised };
}
