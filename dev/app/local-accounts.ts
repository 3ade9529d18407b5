import {
  ApiError,
  createFieldError,
  SIGN_IN_CODE_LENGTH,
  type ApiRequest,
  type ApiRouteName,
  type User,
} from '@coach/core/api';
import type { ApiClient, ApiResult } from '@coach/mobile/src/adapters/http/api-client';
import { getNow } from '@coach/mobile/src/services/clock';
import type { KeyValueStore } from '@coach/mobile/src/services/storage';
import { ERRORS_BY_CODE, LEVELS_BY_CODE, SAMPLE_USER } from './sample-accounts';

const ACCOUNTS_KEY = 'localAccounts';
const USER_ID_LENGTH = 12;

interface Account {
  user: User;
  password: string;
  signInCode?: string;
}

type RouteHandlers = {
  [Name in ApiRouteName]?: (request: ApiRequest<Name>, accessToken?: string) => ApiResult<Name>;
};

function generateDigits(length: number): string {
  return Array.from({ length }, () => Math.floor(Math.random() * 10)).join('');
}

/** Answers the account routes from `store`. A token is the user's id, and mail is logged. */
export function createLocalAccounts(store: KeyValueStore) {
  function readAccounts(): Account[] {
    return JSON.parse(store.getItem(ACCOUNTS_KEY) ?? '[]') as Account[];
  }

  function readOtherAccounts(userId: string): Account[] {
    return readAccounts().filter(({ user }) => user.id !== userId);
  }

  /** Returns a session for `account`. */
  function saveAccount(account: Account) {
    const { user } = account;
    store.setItem(ACCOUNTS_KEY, JSON.stringify([...readOtherAccounts(user.id), account]));
    return { user, tokens: { accessToken: user.id, refreshToken: user.id } };
  }

  function findByEmail(email: string): Account | undefined {
    return readAccounts().find(({ user }) => user.email === email);
  }

  function getByToken(accessToken?: string): Account {
    const account = readAccounts().find(({ user }) => user.id === accessToken);
    if (!account) throw new ApiError('session_ended');
    return account;
  }

  const handlers: RouteHandlers = {
    signUp({ activationCode, email, displayName, birthYear, password }) {
      const level = LEVELS_BY_CODE[activationCode];
      const codeError = ERRORS_BY_CODE[activationCode] ?? 'activation_code_unknown';
      if (!level) throw createFieldError(codeError, 'activationCode');
      if (findByEmail(email)) throw createFieldError('email_taken', 'email');
      const identity = { id: generateDigits(USER_ID_LENGTH), email, displayName, birthYear };
      const createdAt = getNow().instant;
      const user = { ...SAMPLE_USER, ...identity, level, isOnboarded: false, createdAt };
      return saveAccount({ user, password });
    },
    signIn({ email, password }) {
      const account = findByEmail(email);
      if (account?.password !== password) throw new ApiError('invalid_credentials');
      return saveAccount(account);
    },
    requestSignInCode({ email }) {
      const account = findByEmail(email);
      if (!account) return {};
      const signInCode = generateDigits(SIGN_IN_CODE_LENGTH);
      saveAccount({ ...account, signInCode });
      console.info(`The sign-in code for ${email} is ${signInCode}`);
      return {};
    },
    signInWithCode({ email, code }) {
      const account = findByEmail(email);
      if (account?.signInCode !== code) throw createFieldError('sign_in_code_invalid', 'code');
      return saveAccount({ ...account, signInCode: undefined });
    },
    requestPasswordReset() {
      console.info('The offline entry sends no reset link. Use `npm run dev` with PostgreSQL.');
      return {};
    },
    signOut: () => ({}),
    getProfile: (_request, accessToken) => getByToken(accessToken).user,
    updateProfile({ sentAt, ...changes }, accessToken) {
      const account = getByToken(accessToken);
      return saveAccount({ ...account, user: { ...account.user, ...changes } }).user;
    },
    deleteAccount({ password }, accessToken) {
      const account = getByToken(accessToken);
      if (account.password !== password) throw createFieldError('wrong_password', 'password');
      store.setItem(ACCOUNTS_KEY, JSON.stringify(readOtherAccounts(account.user.id)));
      return {};
    },
  };

  const callApi: ApiClient = (name, request, options) =>
    new Promise((resolve) => {
      const handleRequest = handlers[name];
      if (!handleRequest) throw new ApiError('service_unavailable');
      resolve(handleRequest(request, options?.accessToken));
    });

  return { callApi, saveAccount, isFirstLaunch: store.getItem(ACCOUNTS_KEY) === null };
}
