import { createHash } from 'node:crypto';
import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { signInWithProvider } from './provider-sign-in';
import { send } from './server';

// The browser tests run these flows against the real server. Here are the parts that only a phone has.

jest.mock('./server', () => ({ send: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  signInAsync: jest.fn(),
  AppleAuthenticationScope: { EMAIL: 1 },
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (_, text, { encoding }) =>
      crypto.createHash('sha256').update(text).digest(encoding),
  };
});

const sha256 = (text, encoding) => createHash('sha256').update(text).digest(encoding);
const sentTo = (route) => send.mock.calls.find(([{ url }]) => url === `/auth/${route}`)?.[0].data;
const returningWith = (query) =>
  openAuthSessionAsync.mockImplementation(async (_, returnTo) => ({
    type: 'success',
    url: `${returnTo}?${query}`,
  }));

beforeEach(() => {
  jest.clearAllMocks();
  const replies = {
    '/auth/providers': { apple: true, google: true },
    '/auth/browser/start': { url: 'https://provider.test/' },
  };
  send.mockImplementation(async ({ url }) => replies[url] ?? 'signed in');
});

test('the system browser comes back with a code, which is exchanged with its verifier', async () => {
  returningWith('code=abc');
  expect(await signInWithProvider(Platform.OS === 'ios' ? 'google' : 'apple')).toBe('signed in');
  const { code, codeVerifier } = sentTo('browser/finish');
  expect(code).toBe('abc');
  expect(sentTo('browser/start')).toMatchObject({
    returnTo: 'nutritiondiary://signed-in',
    codeChallenge: sha256(codeVerifier, 'base64url'),
  });
});

test('backing out of the browser is no error, and a failure there is one', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await signInWithProvider('google')).toBeNull();
  returningWith('error=cancelled');
  expect(await signInWithProvider('google')).toBeNull();
  returningWith('error=failed');
  await expect(signInWithProvider('google')).rejects.toThrow('could not be confirmed');
});

if (Platform.OS === 'ios') {
  test("Apple's sheet gets the nonce's hash and the server the nonce; closing the sheet is no error", async () => {
    signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'grant' });
    expect(await signInWithProvider('apple')).toBe('signed in');
    const { nonce, ...proof } = sentTo('apple');
    expect(proof).toEqual({ identityToken: 'token', authorizationCode: 'grant' });
    expect(signInAsync.mock.calls[0][0].nonce).toBe(sha256(nonce, 'hex'));

    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await signInWithProvider('apple')).toBeNull();
  });
}
