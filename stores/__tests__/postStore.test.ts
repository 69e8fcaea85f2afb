import type { PostPage } from '@/api/generated';
import { createNumberedPost, createPage, getRoomTexts, getTimestamp } from '@/testing/chatFixtures';

import { createPostStore } from '../postStore';

function createRoom(page: PostPage) {
  const postStore = createPostStore();
  postStore.getState().replaceRoom('daikoku', page);
  return { postStore, ...postStore.getState() };
}

it('lists posts by creation time, whatever their order of arrival', () => {
  const room = createRoom(createPage([createNumberedPost(1)]));

  room.mergePosts([createNumberedPost(3), createNumberedPost(2)]);

  expect(getRoomTexts(room)).toEqual(['Message 1', 'Message 2', 'Message 3']);
});

it('lists a post once when it arrives twice', () => {
  const room = createRoom(createPage([]));

  room.mergePosts([createNumberedPost(1), createNumberedPost(1)]);

  expect(getRoomTexts(room)).toEqual(['Message 1']);
});

it('keeps its copy when an older one arrives', () => {
  const room = createRoom(createPage([createNumberedPost(1, { text: 'Edited', updatedAt: getTimestamp(2) })]));

  room.mergePosts([createNumberedPost(1)]);

  expect(getRoomTexts(room)).toEqual(['Edited']);
});

it('keeps isLiked when a broadcast lacks it', () => {
  const post = createNumberedPost(1, { isLiked: true, likeCount: 1 });
  const room = createRoom(createPage([post]));

  room.mergePosts([createNumberedPost(1, { likeCount: 2, updatedAt: getTimestamp(2) })]);

  expect(room.postStore.getState().postsById.get(post.id)).toMatchObject({ isLiked: true, likeCount: 2 });
});

it('does not list a changed post that is older than the room', () => {
  const room = createRoom(createPage([createNumberedPost(5)], { hasMore: true }));

  room.mergePosts([createNumberedPost(1, { updatedAt: getTimestamp(6) })]);

  expect(getRoomTexts(room)).toEqual(['Message 5']);
});

it('keeps a post that arrived while the page was in flight', () => {
  const postStore = createPostStore();
  postStore.getState().mergePosts([createNumberedPost(2)]);

  postStore.getState().replaceRoom('daikoku', createPage([createNumberedPost(1)]));

  expect(getRoomTexts({ postStore })).toEqual(['Message 1', 'Message 2']);
});

it('keeps a change that arrived while the older page was in flight', () => {
  const room = createRoom(createPage([createNumberedPost(5)], { hasMore: true }));
  room.mergePosts([createNumberedPost(1, { text: 'Edited', updatedAt: getTimestamp(6) })]);

  room.prependPage('daikoku', createPage([createNumberedPost(1)]));

  expect(getRoomTexts(room)).toEqual(['Edited', 'Message 5']);
});
