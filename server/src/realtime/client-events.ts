import { setImmediate } from 'node:timers/promises';
import { authenticateToken } from '../auth/service.js';
import { ApiError, parseInput, toApiError } from '../common/errors.js';
import { createRateLimiter } from '../common/rate-limiter.js';
import { createPost } from '../posts/write-service.js';
import { getRestArea } from '../rest-areas/service.js';
import type { Services } from '../services.js';
import { roomRequestSchema, sendMessageRequestSchema } from './schemas.js';
import { getRestAreaRoom, getUserRoom, type ClientSocket, type SocketServer } from './socket-server.js';

const EVENT_LIMIT = 100;
const EVENT_WINDOW_SECONDS = 10;

/** Resolves to the fields of the acknowledgement besides `ok`. */
type EventHandler = (services: Services, socket: ClientSocket, payload: unknown) => Promise<object>;

async function joinRoom(services: Services, socket: ClientSocket, payload: unknown): Promise<object> {
  const restArea = await getRestArea(services, parseInput(roomRequestSchema, payload).restAreaId);
  await socket.join(getRestAreaRoom(restArea.id));
  return {};
}

async function leaveRoom(_services: Services, socket: ClientSocket, payload: unknown): Promise<object> {
  await socket.leave(getRestAreaRoom(parseInput(roomRequestSchema, payload).restAreaId));
  return {};
}

async function sendMessage(services: Services, socket: ClientSocket, payload: unknown): Promise<object> {
  // The session can have ended since the handshake.
  const member = await authenticateToken(services, socket.handshake.auth.token);
  const { restAreaId, ...content } = parseInput(sendMessageRequestSchema, payload);
  return { post: await createPost(services, member, restAreaId, { kind: 'chat', ...content }) };
}

export const eventHandlers = new Map<unknown, EventHandler>([
  ['room:join', joinRoom],
  ['room:leave', leaveRoom],
  ['message:send', sendMessage],
]);

async function acceptHandshake(services: Services, socket: ClientSocket): Promise<void> {
  await services.addressLimiter.consume(socket.request);
  const token: unknown = socket.handshake.auth.token;
  if (token === undefined || token === null) return;
  const { userId, sessionId } = await authenticateToken(services, token);
  socket.data.sessionId = sessionId;
  await socket.join(getUserRoom(userId));
}

/** Authenticates sockets and answers their events. Returns a function that waits for the events in flight. */
export function handleClientEvents(services: Services, io: SocketServer): () => Promise<void> {
  const limiter = createRateLimiter(EVENT_LIMIT, EVENT_WINDOW_SECONDS, 'events per socket');
  const lastEventBySocket = new Map<ClientSocket, Promise<unknown>>();

  /** Runs the events of one socket sequentially, so that they take effect in the order of their arrival. */
  async function runInOrder(socket: ClientSocket, work: () => Promise<object>): Promise<object> {
    const result = (lastEventBySocket.get(socket) ?? Promise.resolve()).then(work, work);
    lastEventBySocket.set(socket, result);
    try {
      return await result;
    } finally {
      if (lastEventBySocket.get(socket) === result) lastEventBySocket.delete(socket);
    }
  }

  async function getAcknowledgement(socket: ClientSocket, eventName: unknown, payload: unknown): Promise<object> {
    try {
      await limiter.consume(socket.id);
      const handler = eventHandlers.get(eventName);
      if (!handler) throw new ApiError('NOT_FOUND', 'unknown event name');
      return { ok: true, ...(await runInOrder(socket, () => handler(services, socket, payload))) };
    } catch (error) {
      return { ok: false, ...toApiError(error, services.logger).toBody() };
    }
  }

  io.use((socket, next) => {
    acceptHandshake(services, socket).then(
      () => next(),
      (error: unknown) => {
        const data = toApiError(error, services.logger).toBody();
        next(Object.assign(new Error(data.message), { data }));
      },
    );
  });

  io.on('connection', (socket) => {
    socket.onAny((eventName: unknown, ...args: unknown[]) => {
      const acknowledge = args.find((arg): arg is (response: object) => void => typeof arg === 'function');
      void getAcknowledgement(socket, eventName, args[0]).then(acknowledge);
    });
  });

  return async () => {
    await Promise.allSettled(lastEventBySocket.values());
    // Lets the acknowledgements of those events be written.
    await setImmediate();
  };
}
