import { describe, expect } from 'vitest';
import { getDatabaseName, runMaintenanceQuery } from '../support/database.js';
import { it, type TestServer } from '../support/server.js';

function terminateConnections(server: TestServer, applicationNamePattern: string) {
  return runMaintenanceQuery(
    'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1 AND application_name LIKE $2',
    [getDatabaseName(server.databaseUrl), applicationNamePattern],
  );
}

function allowConnections(server: TestServer, isAllowed: boolean) {
  return runMaintenanceQuery(`ALTER DATABASE ${getDatabaseName(server.databaseUrl)} ALLOW_CONNECTIONS ${isAllowed}`);
}

describe('while the database is away', () => {
  it('requests get 503, the cached list included', async ({ server, member }) => {
    await server.guest.get('/rest-areas');
    await allowConnections(server, false);

    await terminateConnections(server, '%');

    const unavailable = { status: 503, body: { code: 'SERVICE_UNAVAILABLE' } };
    await expect.poll(() => server.guest.get('/rest-areas')).toMatchObject(unavailable);
    expect(await member.createChatPost('daikoku', { text: 'Hello' })).toMatchObject(unavailable);
    expect(await server.guest.get('/health')).toMatchObject(unavailable);
  });
});

describe('once the database is back', () => {
  it('clients are told to sync, and get events again', async ({ server, member }) => {
    const socket = await server.guest.joinRoom();

    await terminateConnections(server, '%');

    await socket.waitForEvent('sync:required');
    await member.addMessage('After the outage');
    await socket.waitForEvent('message:new', { text: 'After the outage' });
  });

  it('a session that was revoked without LISTEN is disconnected', async ({ server, member }) => {
    const socket = await member.connectSocket();
    await allowConnections(server, false);
    await terminateConnections(server, 'aiteru-listener');
    expect(await member.post('/auth/sign-out')).toMatchObject({ status: 204 });

    await allowConnections(server, true);

    await socket.waitForDisconnect();
  });
});
