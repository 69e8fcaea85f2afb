import { describe, expect } from 'vitest';
import { withConnection } from '../../src/db/connection.js';
import { startServer } from '../../src/server.js';
import { createClient } from '../support/client.js';
import { it } from '../support/server.js';

describe('stopping the server', () => {
  it('finishes the request and the socket event in flight', async ({ server, member }) => {
    const stoppingServer = await startServer(server.services);
    const client = createClient(`http://127.0.0.1:${stoppingServer.port}`, member.token);
    const socket = await client.connectSocket();
    const listBlockedConnections = () =>
      server.queryRows(
        `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );

    const results = await withConnection(server.databaseUrl, async (lockHolder) => {
      await lockHolder.query('BEGIN; SELECT FROM users FOR UPDATE');
      const response = client.createChatPost('daikoku', { text: 'By HTTP' });
      const ack = socket.emit('message:send', { restAreaId: 'daikoku', text: 'By socket', idempotencyKey: 'a' });
      await expect.poll(listBlockedConnections).toHaveLength(2);
      return Promise.all([response, ack, stoppingServer.stop(), lockHolder.query('COMMIT')]);
    });

    expect(results.slice(0, 2)).toMatchObject([{ status: 201 }, { ok: true }]);
  });
});
