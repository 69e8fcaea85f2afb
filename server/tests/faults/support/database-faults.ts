import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { getDatabaseName, runMaintenanceQuery } from '../../support/database.js';

export interface DatabaseFault {
  /** The settings of the server that the fault is to affect. */
  env: Record<string, string>;
  begin(): Promise<unknown>;
  end(): Promise<unknown>;
}

export function terminateConnections(databaseUrl: string, applicationNamePattern = '%') {
  return runMaintenanceQuery(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND application_name LIKE $2 AND application_name <> 'lock-holder'`,
    [getDatabaseName(databaseUrl), applicationNamePattern],
  );
}

export function allowConnections(databaseUrl: string, isAllowed: boolean) {
  return runMaintenanceQuery(`ALTER DATABASE ${getDatabaseName(databaseUrl)} ALLOW_CONNECTIONS ${isAllowed}`);
}

/** As in a restart: every connection is terminated, and new ones are refused. */
export async function createOutage(databaseUrl: string): Promise<DatabaseFault> {
  return {
    env: {},
    async begin() {
      await allowConnections(databaseUrl, false);
      await terminateConnections(databaseUrl);
    },
    end: () => allowConnections(databaseUrl, true),
  };
}

/**
 * As in a failover: a TCP proxy accepts connections and never answers. After `end` new connections work, and the
 * earlier ones stay open without a response.
 */
export async function createHang(databaseUrl: string): Promise<DatabaseFault> {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets: Socket[] = [];
  const upstreamSockets: Socket[] = [];
  let isHanging = false;

  const proxy = createServer({ allowHalfOpen: true, noDelay: true }, (clientSocket) => {
    clientSockets.push(clientSocket.on('error', () => clientSocket.destroy()));
    if (isHanging) return;
    const upstreamSocket = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    upstreamSockets.push(upstreamSocket.on('error', () => clientSocket.destroy()));
    clientSocket.pipe(upstreamSocket).pipe(clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
    for (const socket of [...clientSockets, ...upstreamSockets]) socket.destroy();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    env: { DATABASE_URL: proxyUrl.href, DATABASE_TIMEOUT_MS: '2000' },
    async begin() {
      isHanging = true;
      for (const socket of upstreamSockets) socket.unpipe().destroy();
    },
    async end() {
      isHanging = false;
    },
  };
}
