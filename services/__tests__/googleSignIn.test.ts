import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createGoogleSignIn } from '../googleSignIn';

jest.mock('expo-application', () => ({ applicationId: 'app.aiteru' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const openAuthSession = jest.mocked(openAuthSessionAsync);
const fetchMock = jest.spyOn(globalThis, 'fetch');
const { signIn } = createGoogleSignIn('client-id');

function mockRedirect(parameters) {
  openAuthSession.mockImplementation(async (url, redirectUri) => {
    const query = new URLSearchParams({ state: new URL(url).searchParams.get('state'), ...parameters });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

function mockTokenResponse(body) {
  fetchMock.mockResolvedValue(Response.json(body));
}

function getAuthorizationParameters() {
  return Object.fromEntries(new URL(openAuthSession.mock.calls[0][0]).searchParams);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockRedirect({ code: 'authorization-code' });
  mockTokenResponse({ access_token: 'access-token', id_token: 'id-token' });
});

it('returns the ID token of the code exchange', async () => {
  expect(await signIn()).toEqual({ type: 'success', idToken: 'id-token' });
});

it("requests only the openid scope, with the app's redirect URI", async () => {
  await signIn();

  expect(getAuthorizationParameters()).toMatchObject({
    client_id: 'client-id',
    scope: 'openid',
    redirect_uri: 'app.aiteru:/oauthredirect',
  });
});

it('sends the PKCE verifier that matches the challenge', async () => {
  await signIn();

  const verifier = new URLSearchParams(fetchMock.mock.calls[0][1].body).get('code_verifier');
  expect(createHash('sha256').update(verifier).digest('base64url')).toBe(getAuthorizationParameters().code_challenge);
});

it.each(['cancel', 'dismiss'])('is cancelled when the browser reports %s', async (type) => {
  openAuthSession.mockResolvedValue({ type });

  expect(await signIn()).toEqual({ type: 'cancelled' });
});

it('is refused when Google denies access', async () => {
  mockRedirect({ error: 'access_denied' });

  expect(await signIn()).toEqual({ type: 'refused' });
});

it('is refused when the redirect has another state', async () => {
  mockRedirect({ code: 'authorization-code', state: 'other-state' });

  expect(await signIn()).toEqual({ type: 'refused' });
});

it('is refused when Google rejects the code', async () => {
  mockTokenResponse({ error: 'invalid_grant' });

  expect(await signIn()).toEqual({ type: 'refused' });
});

it('rejects when the token endpoint is unreachable', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await expect(signIn()).rejects.toThrow('Network request failed');
});
