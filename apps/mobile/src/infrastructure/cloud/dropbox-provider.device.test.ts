import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import { redirectSystemPath } from '@/features/sync/sign-in-redirect';

import { createDropboxProvider } from './dropbox-provider';
import { sendRequest } from './http-client';

jest.mock('./http-client', () => ({
  ...jest.requireActual('./http-client'),
  sendRequest: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const parseQuery = (query) => Object.fromEntries(new URLSearchParams(query.split('?').at(-1)));

function signInWithRedirect(createQuery) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?${createQuery(parseQuery(url).state)}`,
  }));
  return createDropboxProvider().auth.signIn();
}

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_DROPBOX_APP_KEY = 'app-key';
});
afterEach(() => void (process.env.EXPO_PUBLIC_DROPBOX_APP_KEY = ''));

it('returns null without an app key', () => {
  process.env.EXPO_PUBLIC_DROPBOX_APP_KEY = '';
  expect(createDropboxProvider()).toBeNull();
});

it('signs in with PKCE and stores no access token', async () => {
  const tokens = { access_token: 'access', refresh_token: 'refresh', account_id: 'dbid:1' };
  sendRequest.mockResolvedValue({ status: 200, bytes: JSON.stringify(tokens) });

  expect(await signInWithRedirect((state) => `code=secret&state=${state}`)).toBe('dbid:1');

  const authorization = parseQuery(openAuthSessionAsync.mock.calls[0][0]);
  const exchange = parseQuery(sendRequest.mock.calls[0][0].body);
  expect(authorization).toMatchObject({
    client_id: 'app-key',
    code_challenge: createHash('sha256').update(exchange.code_verifier).digest('base64url'),
    code_challenge_method: 'S256',
    redirect_uri: exchange.redirect_uri,
    token_access_type: 'offline',
  });
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.any(String),
    '{"accountId":"dbid:1","refreshToken":"refresh"}',
    { keychainAccessible: 'thisDeviceOnly' },
  );
  expect(
    redirectSystemPath({ path: `${exchange.redirect_uri}?code=secret`, initial: false }),
  ).toBeNull();
  expect(redirectSystemPath({ path: 'weft://entry/new', initial: false })).toBe('weft://entry/new');
});

it('returns null when the user denies access', async () => {
  expect(await signInWithRedirect((state) => `error=access_denied&state=${state}`)).toBeNull();
});

it('rejects a redirect with another state', async () => {
  await expect(signInWithRedirect(() => 'code=secret&state=other')).rejects.toMatchObject({
    code: 'rejected',
  });
  expect(sendRequest).not.toHaveBeenCalled();
});
