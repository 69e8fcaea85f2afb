import { describe, expect } from 'vitest';
import { expectSuccess } from '../support/client.js';
import { it, type TestServer } from '../support/server.js';
import { allowConnections, terminateConnections } from './support/database-faults.js';

/** The pool keeps the connections that it has, so requests go on working. */
async function disconnectListener({ databaseUrl, logLines }: TestServer) {
  await allowConnections(databaseUrl, false);
  await terminateConnections(databaseUrl, 'aiteru-listener');
  await expect.poll(() => logLines.join()).toContain('event listener disconnected');
}

describe('while only the LISTEN connection is lost', () => {
  it('the list is not served from the cache', async ({ server }) => {
    await server.guest.getRestArea();
    await disconnectListener(server);

    await server.queryRows(`UPDATE rest_areas SET name = 'Renamed' WHERE id = 'daikoku'`);

    expect(await server.guest.getRestArea()).toMatchObject({ name: 'Renamed' });
  });

  it('a session that ends is disconnected once it is back', async ({ server, member }) => {
    const socket = await member.connectSocket();
    await disconnectListener(server);
    await expectSuccess(member.post('/auth/sign-out'));

    await allowConnections(server.databaseUrl, true);

    await socket.waitForDisconnect();
  });
});
