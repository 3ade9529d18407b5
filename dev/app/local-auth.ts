import { createPlainTokenStore } from '@coach/mobile/src/adapters/browser/token-store';
import { createSessionClient } from '@coach/mobile/src/adapters/session/session-client';
import { createSingleTabService } from '@coach/mobile/src/adapters/single-tab';
import type { AuthService } from '@coach/mobile/src/services/auth';
import type { KeyValueStore } from '@coach/mobile/src/services/storage';
import { recordSignIn } from '@coach/mobile/src/store/age-gate';
import { createLocalAccounts } from './local-accounts';
import { SAMPLE_PASSWORD, SAMPLE_USER } from './sample-accounts';

/** The app's own session logic over local accounts. The first launch signs in as `initialUser`. */
export function createLocalAuthService(
  preferences: KeyValueStore,
  initialUser = SAMPLE_USER,
  { tabs = createSingleTabService(), isSignedIn = true } = {},
): AuthService {
  const { callApi, saveAccount, isFirstLaunch } = createLocalAccounts(preferences);
  const tokenStore = createPlainTokenStore(preferences);
  const { auth, startSession } = createSessionClient(callApi, { preferences, tabs, tokenStore });
  if (!isFirstLaunch) return auth;

  const session = saveAccount({ user: initialUser, password: SAMPLE_PASSWORD });
  if (isSignedIn) {
    startSession(session);
    recordSignIn(preferences);
  }
  return auth;
}
