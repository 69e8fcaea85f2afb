import { createHash } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createClient, expectSuccess } from '../support/client.js';
import { runConcurrently } from '../support/scenarios.js';
import { it } from '../support/server.js';

describe('sign-in', () => {
  it('sets isNew only the first time', async ({ server }) => {
    const first = await server.guest.post('/auth/google', { idToken: 'dev:aki' });
    const second = await server.guest.post('/auth/google', { idToken: 'dev:aki' });

    expect(first.body.isNew).toBe(true);
    expect(second.body).toMatchObject({ isNew: false, user: first.body.user });
  });

  it('creates one account for concurrent first sign-ins', async ({ server }) => {
    const responses = await runConcurrently(8, () => server.guest.post('/auth/google', { idToken: 'dev:aki' }));

    expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
    expect(responses.filter(({ body }) => body.isNew)).toHaveLength(1);
  });

  it("generates a nickname in the member's language", async ({ server }) => {
    const { body } = await server.guest.post('/auth/google', { idToken: 'dev:aki', language: 'ja' });

    expect(body.user).toMatchObject({ language: 'ja', nickname: expect.stringMatching(/^ドライバー\d{4}$/) });
  });

  it('does not expose the subject', async ({ server }) => {
    const body = await expectSuccess(server.guest.post('/auth/google', { idToken: 'dev:secret-subject' }));

    expect(JSON.stringify(body)).not.toContain('secret-subject');
  });

  it('answers 401 for a refused ID token', async ({ server }) => {
    expect(await server.guest.post('/auth/google', { idToken: 'other' })).toMatchObject({
      status: 401,
      body: { code: 'INVALID_ID_TOKEN' },
    });
  });
});

describe('a session', () => {
  it('is stored as a hash', async ({ server, member }) => {
    const rows = await server.queryRows('SELECT * FROM sessions');

    expect(rows).toMatchObject([{ token_hash: createHash('sha256').update(member.token).digest() }]);
    expect(JSON.stringify(rows)).not.toContain(member.token);
  });

  it('expires after 90 days without use', async ({ server, member }) => {
    server.clock.advanceDays(90);

    expect(await member.get('/me')).toMatchObject({ status: 401, body: { code: 'UNAUTHENTICATED' } });
  });

  it('is extended by use', async ({ server, member }) => {
    server.clock.advanceDays(89);
    await member.get('/me');
    server.clock.advanceDays(89);

    expect(await member.get('/me')).toMatchObject({ status: 200 });
  });

  it('must be valid on a public route too', async ({ server }) => {
    expect(await createClient(server.baseUrl, 'unknown').get('/rest-areas')).toMatchObject({ status: 401 });
  });

  it('is deleted by the cleanup job once it has expired', async ({ server }) => {
    await server.createMember();
    server.clock.advanceDays(90);
    const activeMember = await server.createMember();

    await server.runJob('delete-expired-account-records');

    expect(await server.queryRows('SELECT user_id FROM sessions')).toEqual([{ user_id: activeMember.id }]);
  });

  it('is disconnected by the cleanup job once it has expired', async ({ server, member }) => {
    const socket = await member.connectSocket();
    server.clock.advanceDays(90);

    await server.runJob('delete-expired-account-records');

    await socket.waitForDisconnect();
  });
});

describe('sign-out', () => {
  it('revokes the token', async ({ member }) => {
    await member.post('/auth/sign-out');

    expect(await member.get('/me')).toMatchObject({ status: 401 });
  });

  it('disconnects the sockets of that session only', async ({ server, member }) => {
    const otherSession = await server.createMember(member.name);
    const socket = await member.connectSocket();
    const otherSocket = await otherSession.connectSocket();

    await member.post('/auth/sign-out');

    await socket.waitForDisconnect();
    expect(
      await otherSocket.emit('message:send', { restAreaId: 'daikoku', text: 'Hi', idempotencyKey: 'a' }),
    ).toMatchObject({ ok: true });
  });
});
