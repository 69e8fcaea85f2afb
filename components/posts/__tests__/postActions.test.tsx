import { act, screen } from '@testing-library/react-native';

import { NetworkError } from '@/api/errors';
import { createNumberedPost, getTimestamp } from '@/testing/chatFixtures';
import { createDeferred } from '@/testing/deferred';
import { createUser } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/queries';
import { renderChat } from '@/testing/renderChat';
import { createTestRuntime, stubApi } from '@/testing/runtime';

const user = createUser();
const post = createNumberedPost(1);
const ownPost = { ...post, userId: user.id, author: user };
const likedPost = { ...post, likeCount: 1, updatedAt: getTimestamp(2) };

async function startLike() {
  const runtime = createTestRuntime({ user });
  const response = createDeferred();
  stubApi(runtime, 'likePost', likedPost).mockReturnValue(response.promise);
  const { receiveEvent } = await renderChat(runtime, [post]);
  await pressButton('Like, 0 likes');
  return { runtime, response, receiveEvent };
}

async function openMenu(menuPost = post) {
  const runtime = createTestRuntime({ user });
  await renderChat(runtime, [menuPost]);
  await pressButton('More actions');
  return runtime;
}

it('counts a pending like once when its broadcast precedes the response', async () => {
  const { receiveEvent } = await startLike();

  await receiveEvent('message:update', likedPost);

  expect(screen.getByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
});

it('rolls a failed like back', async () => {
  const { response } = await startLike();

  await act(async () => response.reject(new NetworkError('timeout')));

  expect(screen.getByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();
  expect(screen.getByText(/Can’t reach Aiteru/)).toBeOnTheScreen();
});

it('sends an unlike only after the like has been answered', async () => {
  const { runtime, response } = await startLike();
  const unlikePost = stubApi(runtime, 'unlikePost', { ...post, isLiked: false, updatedAt: getTimestamp(3) });

  await pressButton('Unlike, 1 like');
  expect(unlikePost).not.toHaveBeenCalled();

  await act(async () => response.resolve({ data: likedPost }));
  expect(unlikePost).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();
});

it('shows a post again when hiding it fails', async () => {
  await openMenu();

  await pressButton('Hide');

  expect(screen.getByText(/Can’t reach Aiteru/)).toBeOnTheScreen();
  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

it('removes a member’s posts after Block is confirmed', async () => {
  stubApi(await openMenu(), 'blockUser', undefined);

  await pressButton('Block Kenta');
  await pressButton('Block');

  expect(screen.queryByText('Message 1')).toBeNull();
});

it('offers neither Report nor Block on the member’s own post', async () => {
  await openMenu(ownPost);

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Report|Block/ })).toBeNull();
});

it('shows Removed after Delete is confirmed', async () => {
  stubApi(await openMenu(ownPost), 'deletePost', {
    ...ownPost,
    state: 'deleted',
    text: '',
    updatedAt: getTimestamp(2),
  });

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText('Removed')).toBeOnTheScreen();
});

it('keeps an unsaved edit when its sheet is closed', async () => {
  await openMenu(ownPost);
  await pressButton('Edit');
  await fillField('Text', 'Two spaces');

  await pressButton('Close');
  await pressButton('More actions');
  await pressButton('Edit');

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Two spaces');
});
