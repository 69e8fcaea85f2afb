import pg from 'pg';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { createFollower, registerPushToken, reportAndSendAlerts, reportStatus, sendAlerts } from '../support/alerts.js';
import { createTestServer, it } from '../support/server.js';

function insertFollowers(server, followerCount) {
  return server.queryRows(
    `WITH new_users AS (
       INSERT INTO users (id, nickname, language, created_at)
       SELECT gen_random_uuid(), 'Follower', 'en', 'epoch' FROM generate_series(1, $1) RETURNING id
     ), new_follows AS (
       INSERT INTO follows (user_id, rest_area_id, notify_full, notify_open, created_at)
       SELECT id, 'daikoku', true, true, 'epoch' FROM new_users
     ), new_sessions AS (
       INSERT INTO sessions (token_hash, user_id, expires_at)
       SELECT uuid_send(id), id, 'infinity' FROM new_users RETURNING id
     )
     INSERT INTO push_tokens (token, session_id) SELECT id, id FROM new_sessions`,
    [followerCount],
  );
}

/** Reports Full, and runs one delivery in which the gateway fails. */
async function failFirstDelivery(server) {
  vi.spyOn(server.pushGateway, 'send').mockRejectedValueOnce(new Error('the gateway is unavailable'));
  expect(await reportAndSendAlerts(server, 'full')).toEqual([]);
}

describe('with many followers', () => {
  it('sends each alert once from two processes', async ({ server }) => {
    const otherServer = await createTestServer({ env: { DATABASE_URL: server.databaseUrl } });
    await insertFollowers(server, 1600);
    await reportStatus(server, 'closed');

    await Promise.all([server, otherServer, server, otherServer].map(sendAlerts));
    await otherServer.stop();

    const userIds = [...server.pushGateway.pushes, ...otherServer.pushGateway.pushes].map(({ userId }) => userId);
    expect([userIds.length, new Set(userIds).size]).toEqual([1600, 1600]);
  });

  it('makes no query per follower', async ({ server }) => {
    await insertFollowers(server, 400);
    // The first announcement on a new database visits every rest area.
    await server.runJob('announce-status-changes');
    await reportStatus(server, 'closed');
    const query = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => query.mockRestore());

    expect(await sendAlerts(server)).toHaveLength(400);
    expect(query.mock.calls.length).toBeLessThan(20);
  });
});

describe('a failing gateway', () => {
  it('is retried after 30 seconds', async ({ server }) => {
    await createFollower(server);
    await failFirstDelivery(server);

    expect(await sendAlerts(server)).toEqual([]);
    server.clock.advance(30_000);
    expect(await sendAlerts(server)).toEqual(['Daikoku is full']);
  });

  it('is retried only for the follower whose alert failed', async ({ server }) => {
    const followers = [await createFollower(server), await createFollower(server)];
    vi.spyOn(server.pushGateway, 'send').mockRejectedValueOnce(new Error('the gateway is unavailable'));
    await reportAndSendAlerts(server, 'full');
    server.clock.advanceMinutes(1);

    await sendAlerts(server);

    expect(server.pushGateway.pushes.map(({ userId }) => userId).sort()).toEqual(followers.map(({ id }) => id).sort());
  });

  it('starts no cooldown', async ({ server }) => {
    await createFollower(server);
    await failFirstDelivery(server);

    expect(await reportAndSendAlerts(server, 'closed')).toEqual(['Daikoku is closed']);
  });

  it('is not retried once quiet hours have begun', async ({ server }) => {
    const follower = await createFollower(server);
    await follower.put('/me/notification-prefs', { enabled: true, quietStart: '12:01', quietEnd: '13:00' });
    await failFirstDelivery(server);
    server.clock.advanceMinutes(1);

    expect(await sendAlerts(server)).toEqual([]);
  });

  it('is retried after it has timed out', async ({ server }) => {
    await createFollower(server);
    const timeout = new AbortController();
    const createTimeoutSignal = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);
    onTestFinished(() => createTimeoutSignal.mockRestore());
    const send = vi.spyOn(server.pushGateway, 'send').mockReturnValueOnce(new Promise(() => undefined));
    const delivery = reportAndSendAlerts(server, 'full');
    await expect.poll(() => send).toHaveBeenCalled();

    timeout.abort();
    await delivery;
    server.clock.advance(30_000);

    expect(await sendAlerts(server)).toEqual(['Daikoku is full']);
  });
});

describe('push tokens', () => {
  async function listAlertedTokens(server) {
    await reportAndSendAlerts(server, 'full');
    return server.pushGateway.pushes.map(({ token }) => token).sort();
  }

  async function addDevice(server, follower) {
    const session = await server.createMember(follower.name);
    await registerPushToken(session, 'tablet');
    return session;
  }

  it('reach every device of the member', async ({ server }) => {
    const follower = await createFollower(server);
    await addDevice(server, follower);

    expect(await listAlertedTokens(server)).toEqual([`dev-push:${follower.id}`, 'tablet']);
  });

  it('end with their own session only', async ({ server }) => {
    const follower = await createFollower(server);
    await addDevice(server, follower);
    await follower.post('/auth/sign-out');

    expect(await listAlertedTokens(server)).toEqual(['tablet']);
  });

  it("replace the session's previous token", async ({ server }) => {
    await registerPushToken(await createFollower(server), 'rotated');

    expect(await listAlertedTokens(server)).toEqual(['rotated']);
  });

  it('move to the account that signs in on the device next', async ({ server, member }) => {
    const follower = await createFollower(server);
    await registerPushToken(member, `dev-push:${follower.id}`);

    expect(await listAlertedTokens(server)).toEqual([]);
  });

  it('are deleted once the vendor reports them unregistered', async ({ server }) => {
    await createFollower(server);
    vi.spyOn(server.pushGateway, 'send').mockResolvedValueOnce('unregistered');

    await reportAndSendAlerts(server, 'full');

    expect(await server.queryRows('SELECT token FROM push_tokens')).toEqual([]);
  });
});
