import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { describe, expect } from 'vitest';
import { START_TIME } from '../support/clock.js';
import { it, startTestServer, type TestServer } from '../support/server.js';

describe('every response', () => {
  it.for(['/rest-areas', '/me', '/unknown'])("to %s has the injected clock's Date", async (path, { server }) => {
    expect((await server.guest.get(path)).headers.get('Date')).toBe(START_TIME.toUTCString());
  });

  it('lacks CORS headers', async ({ server }) => {
    const { headers } = await server.guest.fetchPath('/rest-areas', { headers: { Origin: 'http://localhost:8081' } });

    expect(headers.has('Access-Control-Allow-Origin')).toBe(false);
  });
});

describe('a bad request', () => {
  it.for<[string, string, string, number, string]>([
    ['malformed JSON', 'application/json', '{"nickname":', 400, 'VALIDATION_FAILED'],
    ['no body', 'application/json', '', 400, 'VALIDATION_FAILED'],
    ['null', 'application/json', 'null', 400, 'VALIDATION_FAILED'],
    ['deep nesting', 'application/json', '['.repeat(15_000) + ']'.repeat(15_000), 400, 'VALIDATION_FAILED'],
    ['another content type', 'text/plain', '{}', 415, 'UNSUPPORTED_MEDIA_TYPE'],
    ['more than 32 KB', 'application/json', `{}${' '.repeat(32 * 1024)}`, 413, 'PAYLOAD_TOO_LARGE'],
  ])('with %s gets a coded error', async ([, contentType, body, status, code], { member }) => {
    const response = await member.fetchPath('/me', { method: 'PATCH', headers: { 'Content-Type': contentType }, body });

    expect(response).toMatchObject({ status, body: { code, message: expect.any(String) } });
  });

  it.for(['/posts/1', '/rest-areas/%00', '/rest-areas/%E0%A4%A', '/media/..%2Fsecret'])(
    'to %s gets 400',
    async (path, { server }) => {
      expect(await server.guest.get(path)).toMatchObject({ status: 400, body: { code: 'VALIDATION_FAILED' } });
    },
  );

  it('with an endless body gets 413, and its connection is closed', async ({ server }) => {
    const request = httpRequest(`${server.baseUrl}/auth/google`, { method: 'POST' });
    request.write(' '.repeat(33 * 1024));

    const [response] = await once(request, 'response');
    request.destroy();

    expect(response).toMatchObject({ statusCode: 413, headers: { connection: 'close' } });
  });

  it('to a dev route gets 404', async ({ server }) => {
    expect(await server.guest.post('/dev/clock', { advanceSeconds: 1 })).toMatchObject({
      status: 404,
      body: { code: 'NOT_FOUND' },
    });
  });
});

describe('the log', () => {
  it('has no token or message text, even when a statement fails', async ({ server, member }) => {
    await server.queryRows(`ALTER TABLE posts ADD CHECK (text <> 'private text')`);

    const response = await member.createChatPost('daikoku', { text: 'private text' });

    expect(response).toMatchObject({ status: 500, body: { code: 'INTERNAL_ERROR', message: 'internal server error' } });
    expect(server.logLines.join()).toContain('violates check constraint');
    expect(server.logLines.join()).not.toMatch(new RegExp(`private text|${member.token}|${member.name}`));
  });
});

describe('the address limit', () => {
  const LIMIT = { ADDRESS_REQUESTS_PER_MINUTE: '1' };

  async function getStatusesFrom(server: TestServer, forwardedAddresses: string[]) {
    const statuses = [];
    for (const address of forwardedAddresses) {
      statuses.push((await server.guest.fetchPath('/health', { headers: { 'X-Forwarded-For': address } })).status);
    }
    return statuses;
  }

  it('ignores X-Forwarded-For by default', async () => {
    const server = await startTestServer({ env: LIMIT });

    expect(await getStatusesFrom(server, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  it('uses the address that a trusted proxy appended', async () => {
    const server = await startTestServer({ env: { ...LIMIT, TRUSTED_PROXIES: '127.0.0.1' } });

    expect(await getStatusesFrom(server, ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'])).toEqual([200, 200, 429]);
  });

  it('covers socket handshakes', async () => {
    const server = await startTestServer({ env: LIMIT });
    await server.guest.connectSocket();

    await expect(server.guest.connectSocket()).rejects.toMatchObject({ data: { code: 'RATE_LIMITED' } });
  });
});
