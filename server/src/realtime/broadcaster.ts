import { toComment } from '../comments/comment.js';
import { selectCommentsByIds } from '../comments/queries.js';
import type { Comment } from '../comments/schemas.js';
import { SECOND_MS } from '../common/time.js';
import type { Queryable } from '../db/database.js';
import { toPost } from '../posts/post.js';
import { selectPostsByIds } from '../posts/read-queries.js';
import type { Post } from '../posts/schemas.js';
import { canReadThread } from '../posts/visibility.js';
import type { Services } from '../services.js';
import type { ContentEvent } from './events.js';
import { getRestAreaRoom, type SocketServer } from './socket-server.js';

/** The shortest interval between two broadcasts of minor changes to one post or rest area. */
const COALESCING_PERIOD_MS = SECOND_MS;

interface Broadcaster {
  enqueue(event: ContentEvent): void;
  stop(): Promise<void>;
}

/** Likes and confirming reports arrive in bursts, and each would otherwise be sent to thousands of sockets. */
function isMinorChange(event: ContentEvent): boolean {
  return event.type === 'postCountsChanged' || (event.type === 'restAreaChanged' && !event.hasNewStatus);
}

async function loadPosts(db: Queryable, events: ContentEvent[]): Promise<Map<string, Post>> {
  const postIds = events.flatMap((event) => ('postId' in event ? [event.postId] : []));
  const records = postIds.length > 0 ? await selectPostsByIds(db, undefined, postIds) : [];
  return new Map(records.map((record) => [record.id, toPost(record, null)]));
}

async function loadComments(db: Queryable, events: ContentEvent[]): Promise<Map<string, Comment>> {
  const commentIds = events.flatMap((event) => ('commentId' in event ? [event.commentId] : []));
  const records = commentIds.length > 0 ? await selectCommentsByIds(db, commentIds) : [];
  const publicRecords = records.filter(({ post }) => canReadThread(post, null));
  return new Map(publicRecords.map((record) => [record.id, toComment(record)]));
}

async function emitStatusUpdates({ restAreaCache }: Services, io: SocketServer, events: ContentEvent[]): Promise<void> {
  const restAreaIds = new Set(events.flatMap((event) => (event.type === 'restAreaChanged' ? [event.restAreaId] : [])));
  if (restAreaIds.size === 0) return;
  const { restAreasById } = await restAreaCache.getSnapshot();
  for (const restAreaId of restAreaIds) {
    const restArea = restAreasById.get(restAreaId);
    if (restArea) io.emit('status:update', restArea);
  }
}

async function emitRoomEvents({ db }: Services, io: SocketServer, allEvents: ContentEvent[]): Promise<void> {
  // A client that joins an empty room later fetches what it has missed, so such a room needs no rows loaded.
  const events = allEvents.filter(({ restAreaId }) => io.sockets.adapter.rooms.has(getRestAreaRoom(restAreaId)));
  const [posts, comments] = await Promise.all([loadPosts(db, events), loadComments(db, events)]);

  for (const event of events) {
    const room = io.to(getRestAreaRoom(event.restAreaId));
    const post = 'postId' in event && posts.get(event.postId);
    const comment = 'commentId' in event && comments.get(event.commentId);
    if (post) room.emit(event.type === 'postCreated' ? 'message:new' : 'message:update', post);
    if (comment) room.emit(event.type === 'commentCreated' ? 'comment:new' : 'comment:update', comment);
  }
}

/**
 * Emits content events to the sockets of this process, in order. The events that arrive during one batch form the
 * next, so the number of queries stays small under load. `onError` means that a batch was lost.
 */
export function createBroadcaster(
  services: Services,
  io: SocketServer,
  onError: (error: unknown) => void,
): Broadcaster {
  const pendingEvents: ContentEvent[] = [];
  /** By post or rest area id. */
  const periodsById = new Map<string, { timer: NodeJS.Timeout; deferredEvent?: ContentEvent }>();
  let lastBatch = Promise.resolve();

  async function emitBatch(): Promise<void> {
    const events = pendingEvents.splice(0);
    await emitStatusUpdates(services, io, events);
    await emitRoomEvents(services, io, events);
  }

  function addToBatch(event: ContentEvent): void {
    if (pendingEvents.length === 0) lastBatch = lastBatch.then(emitBatch).catch(onError);
    pendingEvents.push(event);
  }

  /** An isolated change is sent at once. Those that follow within its period are sent together when it ends. */
  function addMinorChange(event: ContentEvent): void {
    const id = 'postId' in event ? event.postId : event.restAreaId;
    const period = periodsById.get(id);
    if (period) {
      period.deferredEvent = event;
    } else {
      addToBatch(event);
      periodsById.set(id, { timer: setTimeout(() => endPeriod(id), COALESCING_PERIOD_MS) });
    }
  }

  function endPeriod(id: string): void {
    const deferredEvent = periodsById.get(id)?.deferredEvent;
    periodsById.delete(id);
    if (deferredEvent) addMinorChange(deferredEvent);
  }

  return {
    enqueue(event) {
      if (isMinorChange(event)) addMinorChange(event);
      else addToBatch(event);
    },
    async stop() {
      for (const { timer } of periodsById.values()) clearTimeout(timer);
      await lastBatch;
    },
  };
}
