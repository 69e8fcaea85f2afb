import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { selectExistingSessionIds } from '../auth/queries.js';
import { MAX_PAYLOAD_BYTES } from '../http/body-limit.js';
import type { Services } from '../services.js';
import { createBroadcaster } from './broadcaster.js';
import { handleClientEvents } from './client-events.js';
import type { ChangeEvent } from './events.js';
import { startListener } from './listener.js';
import { limitPacketRate } from './packet-limit.js';
import { getRestAreaRoom, getUserRoom, type SocketServer } from './socket-server.js';

interface Realtime {
  stop(): Promise<void>;
}

function disconnectSession(io: SocketServer, userId: string, sessionId: string): void {
  for (const socketId of io.sockets.adapter.rooms.get(getUserRoom(userId)) ?? []) {
    const socket = io.sockets.sockets.get(socketId);
    if (socket?.data.sessionId === sessionId) socket.disconnect(true);
  }
}

async function disconnectRevokedSessions({ db }: Services, io: SocketServer): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  const sessionIds = sockets.flatMap(({ data }) => data.sessionId ?? []);
  const existingIds = new Set(await selectExistingSessionIds(db, sessionIds));
  for (const socket of sockets) {
    if (socket.data.sessionId && !existingIds.has(socket.data.sessionId)) socket.disconnect(true);
  }
}

/** Attaches Socket.IO to `httpServer`, and delivers the change events of all processes to its sockets. */
export async function startRealtime(services: Services, httpServer: HttpServer): Promise<Realtime> {
  const { config, logger, restAreaCache } = services;
  const io: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PAYLOAD_BYTES,
  });
  io.engine.on('connection', limitPacketRate);
  const waitForClientEvents = handleClientEvents(services, io);
  const broadcaster = createBroadcaster(services, io, (error) => listener.reset(error));

  function handleEvent(event: ChangeEvent): void {
    if (event.type === 'sessionRevoked') {
      disconnectSession(io, event.userId, event.sessionId);
    } else if (event.type === 'accountChanged') {
      io.to(getUserRoom(event.userId)).emit('account:update');
    } else if (event.type === 'roomSyncRequired') {
      io.to(getRestAreaRoom(event.restAreaId)).emit('sync:required');
    } else {
      if (event.type === 'restAreaChanged') restAreaCache.invalidate();
      broadcaster.enqueue(event);
    }
  }

  const listener = await startListener({
    databaseUrl: config.DATABASE_URL,
    timeoutMs: config.DATABASE_TIMEOUT_MS,
    logger,
    onEvent: handleEvent,
    onDisconnect: () => restAreaCache.setEnabled(false),
    async onReconnect() {
      restAreaCache.setEnabled(true);
      await disconnectRevokedSessions(services, io);
      io.emit('sync:required');
    },
  });
  restAreaCache.setEnabled(true);

  return {
    async stop() {
      await waitForClientEvents();
      await listener.stop();
      await broadcaster.stop();
      // Closing the transports, unlike disconnect(), makes clients reconnect by themselves.
      io.engine.close();
      await waitForClientEvents();
    },
  };
}
