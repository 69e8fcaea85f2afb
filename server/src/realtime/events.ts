import type { Transaction } from '../db/database.js';

export const EVENT_CHANNEL = 'aiteru_events';
const MAX_BROADCAST_UPDATE_COUNT = 100;

export interface PostEvent {
  type: 'postCreated' | 'postUpdated' | 'postCountsChanged';
  restAreaId: string;
  postId: string;
}

export interface CommentEvent {
  type: 'commentCreated' | 'commentUpdated';
  restAreaId: string;
  commentId: string;
}

export interface RestAreaEvent {
  type: 'restAreaChanged';
  restAreaId: string;
  hasNewStatus: boolean;
}

export type ContentEvent = PostEvent | CommentEvent | RestAreaEvent;

/** Published to all processes, the publisher included. Events carry ids only; each process loads the rows. */
export type ChangeEvent =
  | ContentEvent
  | { type: 'roomSyncRequired'; restAreaId: string }
  | { type: 'accountChanged'; userId: string }
  | { type: 'sessionRevoked'; userId: string; sessionId: string };

/** PostgreSQL delivers the events if the transaction commits, and in commit order. */
export async function publishEvents(tx: Transaction, events: ChangeEvent[]): Promise<void> {
  const payloads = events.map((event) => JSON.stringify(event));
  await tx.query('SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload', [EVENT_CHANNEL, payloads]);
}

/**
 * Each update is one packet to every socket of its room, so the deletion of an account with a long history would
 * stall all processes. Above MAX_BROADCAST_UPDATE_COUNT, each room gets one `sync:required` instead.
 */
export function publishUpdates(tx: Transaction, events: (PostEvent | CommentEvent)[]): Promise<void> {
  if (events.length <= MAX_BROADCAST_UPDATE_COUNT) return publishEvents(tx, events);
  const restAreaIds = new Set(events.map(({ restAreaId }) => restAreaId));
  return publishEvents(
    tx,
    [...restAreaIds].map((restAreaId) => ({ type: 'roomSyncRequired', restAreaId })),
  );
}
