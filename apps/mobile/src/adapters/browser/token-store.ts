import type { KeyValueStore, TokenStore } from '../../services/storage';

const TOKENS_KEY = 'tokens';

/** Keeps the tokens unencrypted in `store`, since a browser has no secure storage. */
export function createPlainTokenStore(store: KeyValueStore): TokenStore {
  return {
    readTokens: () => store.getItem(TOKENS_KEY),
    writeTokens: (json) => store.setItem(TOKENS_KEY, json),
    deleteTokens() {
      store.removeItem(TOKENS_KEY);
      return Promise.resolve();
    },
  };
}
