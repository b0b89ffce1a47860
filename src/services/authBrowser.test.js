import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import { createAuthBrowser } from './authBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { executionEnvironment: 'bare' },
  ExecutionEnvironment: { Bare: 'bare' },
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const { requestAuthorizationCode } = createAuthBrowser({ apiUrl: 'http://localhost:8080' });

function mockRedirect(query) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state');
    return { type: 'success', url: `${redirectUri}?${new URLSearchParams({ state, ...query })}` };
  });
}

function getOpenedUrl() {
  return new URL(openAuthSessionAsync.mock.calls[0][0]);
}

test("opens the server's authorize route with the app's redirect", async () => {
  mockRedirect({ code: 'single-use-code' });

  await requestAuthorizationCode();

  expect(getOpenedUrl().pathname).toBe('/auth/authorize');
  expect(getOpenedUrl().searchParams.get('redirect_uri')).toBe('hospitalissue://auth');
});

test('returns the code with the verifier of the challenge that it sent', async () => {
  mockRedirect({ code: 'single-use-code' });

  const result = await requestAuthorizationCode();

  const expectedChallenge = createHash('sha256').update(result.codeVerifier).digest('base64url');
  expect(result).toMatchObject({ type: 'success', code: 'single-use-code' });
  expect(getOpenedUrl().searchParams.get('code_challenge')).toBe(expectedChallenge);
});

test("returns the server's error code", async () => {
  mockRedirect({ error: 'account_deactivated' });

  expect(await requestAuthorizationCode()).toEqual({
    type: 'error',
    errorCode: 'account_deactivated',
  });
});

test('refuses a redirect with another state', async () => {
  mockRedirect({ code: 'single-use-code', state: 'another-state' });

  expect(await requestAuthorizationCode()).toEqual({ type: 'error', errorCode: 'state_mismatch' });
});

test.each(['cancel', 'dismiss'])('reports the browser result %s as cancelled', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await requestAuthorizationCode()).toEqual({ type: 'cancelled' });
});
