import { toComment } from '../comments/comment.js';
import { selectCommentsByIds } from '../comments/queries.js';
import type { Comment } from '../comments/schemas.js';
import type { Queryable } from '../db/database.js';
import { toPost } from '../posts/post.js';
import { selectPostsByIds } from '../posts/read-queries.js';
import type { Post } from '../posts/schemas.js';
import { canReadThread } from '../posts/visibility.js';
import type { Services } from '../services.js';
import type { ContentEvent, PostEvent } from './events.js';
import { getRestAreaRoom, type SocketServer } from './socket-server.js';

/** All changes of a post's like and comment counts within this period make one broadcast. */
const COUNT_COALESCING_MS = 500;

export interface Broadcaster {
  enqueue(event: ContentEvent): void;
  stop(): Promise<void>;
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
  const countEventsByPostId = new Map<string, PostEvent>();
  let countTimer: NodeJS.Timeout | undefined;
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

  function flushCountEvents(): void {
    countTimer = undefined;
    for (const event of countEventsByPostId.values()) addToBatch(event);
    countEventsByPostId.clear();
  }

  return {
    enqueue(event) {
      if (event.type === 'postCountsChanged') {
        countEventsByPostId.set(event.postId, event);
        countTimer ??= setTimeout(flushCountEvents, COUNT_COALESCING_MS);
      } else {
        addToBatch(event);
      }
    },
    async stop() {
      clearTimeout(countTimer);
      await lastBatch;
    },
  };
}
