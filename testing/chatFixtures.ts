import { act } from '@testing-library/react-native';

import type { ServerEvents } from '@/api/createSocket';
import type { Post, PostPage } from '@/api/generated';
import type { Runtime } from '@/context/createRuntime';

import { createPost } from './fixtures';

/** A higher `sequence` is a later time. */
export function getTimestamp(sequence: number) {
  return new Date(Date.UTC(2027, 0, 1, 3) + sequence * 1000).toISOString();
}

export function createNumberedPost(sequence: number, overrides: Partial<Post> = {}) {
  return createPost({
    id: `00000000-0000-4000-8000-${String(sequence).padStart(12, '0')}`,
    text: `Message ${sequence}`,
    idempotencyKey: `key-${sequence}`,
    createdAt: getTimestamp(sequence),
    ...overrides,
  });
}

export function createPage(posts: Post[], overrides: Partial<PostPage> = {}): PostPage {
  return { posts, hasMore: false, nextSince: posts.at(-1)?.updatedAt ?? getTimestamp(0), ...overrides };
}

export function getRoomTexts({ postStore }: Pick<Runtime, 'postStore'>) {
  const { rooms, postsById } = postStore.getState();
  return rooms.daikoku?.postIds.map((postId) => postsById.get(postId)?.text);
}

export function createDeferred<Value>() {
  let resolve: (value: Value) => void = () => {};
  let reject: (error: Error) => void = () => {};
  const promise = new Promise<Value>((...settlers) => ([resolve, reject] = settlers));
  return { promise, resolve, reject };
}

/** Makes the runtime's socket look connected. The stubs answer its events, and `receiveEvent` plays the server. */
export function stubSocket({ socket }: Runtime) {
  const stubs = {
    'room:join': jest.fn().mockResolvedValue({ ok: true }),
    'room:leave': jest.fn().mockResolvedValue({ ok: true }),
    'message:send': jest.fn(),
  };
  const emitWithAck = (event: keyof typeof stubs, request: unknown) => stubs[event](request);
  Object.assign(socket, { connected: true, timeout: () => ({ emitWithAck }) });
  return {
    joinRoom: stubs['room:join'],
    leaveRoom: stubs['room:leave'],
    sendMessage: stubs['message:send'],
    receiveEvent: (event: keyof ServerEvents | 'connect' | 'disconnect', payload?: unknown) =>
      act(async () => socket.listeners(event).forEach((listener) => listener(payload as never))),
  };
}
