import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../../services/storage';

const TOKENS_KEY = 'tokens';

// A refresh that ends after the screen locks must still be stored, and a token that a backup
// copied to a second phone would end the session when both used it.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readTokens: () => SecureStore.getItem(TOKENS_KEY, OPTIONS),
  writeTokens: (json) => SecureStore.setItem(TOKENS_KEY, json, OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
