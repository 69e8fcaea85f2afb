import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createApp, type App } from './app.js';
import { OperatorError, waitForShutdownSignal } from './common/process.js';
import { SECOND_MS } from './common/time.js';
import { startWorker } from './jobs/worker.js';
import { startRealtime } from './realtime/realtime.js';
import type { Services } from './services.js';

/** Longer than the idle timeout of common reverse proxies, so that the proxy is the side that closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
/** With Node's default of 511, a burst of reconnects loses SYNs. The kernel caps this at net.core.somaxconn. */
const LISTEN_BACKLOG = 16_384;
const IDLE_CHECK_INTERVAL_MS = 20;

interface RunningServer {
  port: number;
  /** Finishes the requests and socket events in flight. The database stays open. */
  stop(): Promise<void>;
}

async function closeHttpServer(httpServer: Server, connections: Set<Socket>, timeoutMs: number): Promise<void> {
  // close() alone leaves a keep-alive connection open if it becomes idle afterwards.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  // closeAllConnections() would miss a websocket whose client no longer answers.
  const timeoutTimer = setTimeout(() => connections.forEach((socket) => socket.destroy()), timeoutMs);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/** Serves HTTP and Socket.IO. It runs no jobs. */
export async function startServer(services: Services, app: App = createApp(services)): Promise<RunningServer> {
  const handleRequest = getRequestListener(app.fetch);
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => void handleRequest(request, response),
  );
  const connections = new Set<Socket>();
  httpServer.on('connection', (socket) => {
    connections.add(socket);
    socket.once('close', () => connections.delete(socket));
  });
  const realtime = await startRealtime(services, httpServer);

  const { HOST, PORT } = services.config;
  await once(httpServer.listen(PORT, HOST, LISTEN_BACKLOG), 'listening').catch((error: Error) => {
    throw new OperatorError(`Cannot listen on PORT ${PORT} (${error.message}).`);
  });

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      // The second half of the timeout is for the handlers that still run after their connections are destroyed.
      const timeoutMs = services.config.SHUTDOWN_TIMEOUT_MS / 2;
      await Promise.all([closeHttpServer(httpServer, connections, timeoutMs), realtime.stop()]);
    },
  };
}

/** Runs the server and the job worker until SIGINT or SIGTERM, and then shuts down gracefully. */
export async function runServer(services: Services, app?: App): Promise<void> {
  const server = await startServer(services, app);
  const worker = startWorker(services);
  const shutdownSignal = waitForShutdownSignal(services.logger, services.config.SHUTDOWN_TIMEOUT_MS);
  services.logger.info({ port: server.port }, 'listening');

  await shutdownSignal;
  await Promise.all([server.stop(), worker.stop()]);
  await services.db.close();
}
