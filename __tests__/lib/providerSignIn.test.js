import { createHash } from 'node:crypto';
import { signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { askProvider } from '@/lib/device/signIn/providerSignIn';

jest.mock('expo-constants', () => ({
  expoConfig: require('@/app.config').default,
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, options) =>
      crypto
        .createHash('sha256')
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'from Google' })),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const sha256 = (text, encoding) =>
  createHash('sha256').update(text).digest(encoding);

const GOOGLE = {
  id: 'google',
  clientIds: { ios: 'google-ios', web: 'google-web' },
  authorizationUrl: 'http://127.0.0.1/authorize',
  tokenUrl: 'http://127.0.0.1/token',
};

/** Has Google's page return with these parameters. Resolves to what it was asked. */
const googleReturns = (params) =>
  new Promise((resolve) =>
    openAuthSessionAsync.mockImplementationOnce(async (url, back) => {
      const asked = Object.fromEntries(new URL(url).searchParams);
      resolve(asked);
      const query = new URLSearchParams({ state: asked.state, ...params });
      return { type: 'success', url: `${back}?${query}` };
    })
  );

test('Apple gets the nonce’s hash, and gives the token and name', async () => {
  signInAsync.mockResolvedValueOnce({
    identityToken: 'from Apple',
    fullName: { givenName: 'Test', familyName: null },
  });
  const answer = await askProvider({ id: 'apple' });
  expect(answer).toMatchObject({
    provider: 'apple',
    identityToken: 'from Apple',
    name: 'Test',
  });
  expect(signInAsync.mock.lastCall[0].nonce).toBe(sha256(answer.nonce, 'hex'));
});

test('Google’s code is traded for a token with the PKCE verifier', async () => {
  const asking = googleReturns({ code: 'the code' });
  const answer = await askProvider(GOOGLE);
  const [{ code, extraParams }] = exchangeCodeAsync.mock.lastCall;

  expect([code, answer.identityToken]).toEqual(['the code', 'from Google']);
  expect(await asking).toMatchObject({
    client_id: 'google-ios',
    redirect_uri: 'org.collegevisittracker.app:/oauthredirect',
    nonce: sha256(answer.nonce, 'hex'),
    code_challenge: sha256(extraParams.code_verifier, 'base64url'),
  });
});

test('backing out is no error, but a reply to another request is', async () => {
  signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
  expect(await askProvider({ id: 'apple' })).toBeNull();
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  expect(await askProvider(GOOGLE)).toBeNull();
  googleReturns({ error: 'access_denied' });
  expect(await askProvider(GOOGLE)).toBeNull();

  googleReturns({ code: 'the code', state: 'another' });
  await expect(askProvider(GOOGLE)).rejects.toMatchObject({
    code: 'state_mismatch',
  });
});
