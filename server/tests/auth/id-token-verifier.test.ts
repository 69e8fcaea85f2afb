import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createGoogleIdTokenVerifier } from '../../src/auth/id-token-verifier.js';

const trustedKeys = await generateKeyPair('RS256');
const otherKeys = await generateKeyPair('RS256');
const CLAIMS = { iss: 'https://accounts.google.com', aud: 'android-client', sub: '1234567890', exp: 4_000_000_000 };

async function createVerifier(jwksStatus = 200) {
  const jwks = JSON.stringify({ keys: [{ ...(await exportJWK(trustedKeys.publicKey)), kid: 'key-1' }] });
  const jwksServer = createServer((_request, response) => response.writeHead(jwksStatus).end(jwks));
  await once(jwksServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void jwksServer.close());
  const jwksUrl = new URL(`http://127.0.0.1:${(jwksServer.address() as AddressInfo).port}`);
  return createGoogleIdTokenVerifier(['ios-client', 'android-client'], jwksUrl);
}

function signToken(claims: JWTPayload, key: Parameters<SignJWT['sign']>[0] = trustedKeys.privateKey, header = {}) {
  return new SignJWT({ ...CLAIMS, ...claims }).setProtectedHeader({ alg: 'RS256', kid: 'key-1', ...header }).sign(key);
}

describe('the Google ID token verifier', () => {
  it.each(['https://accounts.google.com', 'accounts.google.com'])(
    'returns the subject for the issuer %s',
    async (iss) => {
      const verifier = await createVerifier();

      expect(await verifier.verify(await signToken({ iss }))).toBe('1234567890');
    },
  );

  it.each([
    ['a wrong audience', () => signToken({ aud: 'another-app' })],
    ['a wrong issuer', () => signToken({ iss: 'https://accounts.example.com' })],
    ['an expired token', () => signToken({ exp: 1_000_000_000 })],
    ['a token without an expiry', () => signToken({ exp: undefined })],
    ['a token without a subject', () => signToken({ sub: undefined })],
    ['a bad signature', () => signToken({}, otherKeys.privateKey)],
    ['an unknown key id', () => signToken({}, otherKeys.privateKey, { kid: 'key-2' })],
    ['another algorithm', () => signToken({}, new Uint8Array(32), { alg: 'HS256' })],
    ['an unsigned token', () => new UnsecuredJWT(CLAIMS).encode()],
    ['a development login', () => 'dev:admin'],
  ])('refuses %s', async (_description, createToken) => {
    const verifier = await createVerifier();

    await expect(verifier.verify(await createToken())).rejects.toMatchObject({ code: 'INVALID_ID_TOKEN' });
  });

  it('rejects with SERVICE_UNAVAILABLE when the keys cannot be fetched', async () => {
    const verifier = await createVerifier(500);

    await expect(verifier.verify(await signToken({}))).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });
});
