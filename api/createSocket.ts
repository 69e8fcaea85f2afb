import { io, type Socket } from 'socket.io-client';

import type { Comment, Post, RestArea, RoomAck, RoomRequest, SendMessageAck, SendMessageRequest } from './generated';

const CONNECT_TIMEOUT_MS = 8000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 15_000;

export interface ServerEvents {
  'status:update': (restArea: RestArea) => void;
  'message:new': (post: Post) => void;
  'message:update': (post: Post) => void;
  'comment:new': (comment: Comment) => void;
  'comment:update': (comment: Comment) => void;
  'account:update': () => void;
  'sync:required': () => void;
}

export interface ClientEvents {
  'room:join': (request: RoomRequest, acknowledge: (ack: RoomAck) => void) => void;
  'room:leave': (request: RoomRequest, acknowledge: (ack: RoomAck) => void) => void;
  'message:send': (request: SendMessageRequest, acknowledge: (ack: SendMessageAck) => void) => void;
}

export type AppSocket = Socket<ServerEvents, ClientEvents>;

/** The socket starts disconnected. After a drop it reconnects with exponential backoff and jitter. */
export function createSocket(apiUrl: string, getToken: () => string | null): AppSocket {
  return io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: (sendAuth) => sendAuth({ token: getToken() ?? undefined }),
  });
}
