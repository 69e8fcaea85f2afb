import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Comment } from '@/api/generated';
import { createPage, getTimestamp } from '@/testing/chatFixtures';
import { createPost, createUser } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/queries';
import { createTestRuntime, renderWithRuntime, stubApi } from '@/testing/runtime';
import { stubSocket } from '@/testing/socket';

import { ThreadScreen } from '../ThreadScreen';

const user = createUser();
const post = createPost();
const comment: Comment = {
  id: 'comment-1',
  postId: post.id,
  userId: post.userId,
  author: post.author,
  text: 'Found one',
  state: 'visible',
  idempotencyKey: 'comment-key',
  createdAt: getTimestamp(1),
};

async function renderThread(threadPost = post) {
  const runtime = createTestRuntime({ user });
  const socket = stubSocket(runtime);
  stubApi(runtime, 'getPost', threadPost);
  stubApi(runtime, 'listPosts', createPage([]));
  stubApi(runtime, 'listComments', { comments: [comment], hasMore: false });
  renderWithRuntime(<ThreadScreen postId={post.id} />, runtime);
  await screen.findByText(comment.text);
  return { runtime, ...socket };
}

afterEach(() => jest.restoreAllMocks());

it('ignores a comment on another post of the room', async () => {
  const { receiveEvent } = await renderThread();

  await receiveEvent('comment:new', { ...comment, id: 'comment-2', postId: 'other-post' });

  expect(screen.getAllByTestId('comment')).toHaveLength(1);
});

it('keeps a comment removed when a stale page still has its text', async () => {
  const { runtime, receiveEvent } = await renderThread();
  await receiveEvent('comment:update', { ...comment, state: 'deleted', text: '' });

  await act(() => runtime.queryClient.invalidateQueries());

  expect(screen.getByTestId('comment')).toHaveTextContent(/Removed/);
});

it('clears the draft when its comment arrives after a lost response', async () => {
  const { runtime, receiveEvent } = await renderThread();
  await fillField('Comment', 'Thanks');
  await pressButton('Send');
  const { body } = jest.mocked(runtime.api.createComment).mock.calls[0]?.[0] ?? {};

  await receiveEvent('comment:new', { ...comment, ...body, id: 'comment-2', userId: user.id, author: user });

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  expect(screen.queryByText(/^Not sent/)).toBeNull();
});

it('refuses a comment of 301 characters', async () => {
  await renderThread();

  await fillField('Comment', 'あ'.repeat(301));

  expect(screen.getByText(/The limit is 300 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('closes the comments of a deleted post', async () => {
  await renderThread({ ...post, state: 'deleted', text: '' });

  expect(screen.getByTestId('thread-post')).toHaveTextContent(/Removed/);
  expect(screen.queryByLabelText('Comment')).toBeNull();
});

it('opens the report form with the id of a comment', async () => {
  const navigateSpy = jest.spyOn(router, 'navigate').mockImplementation();
  await renderThread({ ...post, state: 'deleted', text: '' });

  await pressButton('More actions');
  await pressButton('Report');

  expect(navigateSpy).toHaveBeenCalledWith({
    pathname: '/posts/[id]/report',
    params: { id: post.id, commentId: comment.id },
  });
});
