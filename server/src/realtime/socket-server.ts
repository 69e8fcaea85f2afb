import type { Server, Socket } from 'socket.io';
import type { Comment } from '../comments/schemas.js';
import type { Post } from '../posts/schemas.js';
import type { RestArea } from '../rest-areas/schemas.js';

export interface ServerEvents {
  'message:new'(post: Post): void;
  'message:update'(post: Post): void;
  'comment:new'(comment: Comment): void;
  'comment:update'(comment: Comment): void;
  'status:update'(restArea: RestArea): void;
  /** Events may have been lost, so the client must refetch what it shows. */
  'sync:required'(): void;
  /** The member's restriction, role or premium state has changed. */
  'account:update'(): void;
}

/** Clients can send anything, so their events are typed only after validation. */
type ClientEvents = Record<string, (...args: unknown[]) => void>;

interface SocketData {
  /** Absent for a guest. */
  sessionId?: string;
}

export type SocketServer = Server<ClientEvents, ServerEvents, Record<never, never>, SocketData>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, Record<never, never>, SocketData>;

export function getRestAreaRoom(restAreaId: string): string {
  return `rest-area:${restAreaId}`;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}
