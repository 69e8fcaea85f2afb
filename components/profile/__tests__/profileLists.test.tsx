import { screen } from '@testing-library/react-native';

import { createPost, createUser, getMinutesAgo } from '@/testing/fixtures';
import { pressButton } from '@/testing/queries';
import { renderRoute } from '@/testing/router';
import { createTestRuntime, stubApi } from '@/testing/runtime';

import { BlockedMembersScreen } from '../BlockedMembersScreen';
import { HiddenPostsScreen } from '../HiddenPostsScreen';
import { MyPostsScreen } from '../MyPostsScreen';

const user = createUser();
const ROUTES = { posts: MyPostsScreen, hidden: HiddenPostsScreen, blocked: BlockedMembersScreen };
const EMPTY_PAGE = { posts: [], hasMore: false };

it('offers a guest Sign in without a request', () => {
  const runtime = createTestRuntime();

  renderRoute('/posts', ROUTES, runtime);

  expect(screen.getByText('Sign in to continue')).toBeOnTheScreen();
  expect(runtime.api.listMyPosts).not.toHaveBeenCalled();
});

it('loads the posts before the oldest one at the end of the list', async () => {
  const runtime = createTestRuntime({ user });
  const newerPost = createPost({ id: 'newer' });
  const olderPost = createPost({ id: 'older', text: 'From last week', createdAt: getMinutesAgo(10_000) });
  const listMyPosts = stubApi(runtime, 'listMyPosts', { posts: [olderPost], hasMore: false });
  listMyPosts.mockResolvedValueOnce({ data: { posts: [newerPost], hasMore: true } });

  renderRoute('/posts', ROUTES, runtime);

  expect(await screen.findByText('From last week')).toBeOnTheScreen();
  expect(listMyPosts).toHaveBeenLastCalledWith({ query: { before: newerPost.createdAt } });
});

it('recovers from a failed load with Retry', async () => {
  const runtime = createTestRuntime({ user });
  renderRoute('/posts', ROUTES, runtime);
  await screen.findByText('Couldn’t load this');

  stubApi(runtime, 'listMyPosts', { posts: [createPost()], hasMore: false });
  await pressButton('Retry');

  expect(await screen.findByText('Any space left?')).toBeOnTheScreen();
});

it('takes an unhidden post off the list', async () => {
  const runtime = createTestRuntime({ user });
  stubApi(runtime, 'listHiddenPosts', EMPTY_PAGE).mockResolvedValueOnce({
    data: { posts: [createPost()], hasMore: false },
  });
  stubApi(runtime, 'unhidePost', undefined);
  renderRoute('/hidden', ROUTES, runtime);

  await pressButton('Unhide');

  expect(await screen.findByText('Nothing is hidden')).toBeOnTheScreen();
});

it('takes an unblocked member off the list', async () => {
  const runtime = createTestRuntime({ user });
  stubApi(runtime, 'listBlockedUsers', { users: [] }).mockResolvedValueOnce({ data: { users: [createPost().author] } });
  stubApi(runtime, 'unblockUser', undefined);
  renderRoute('/blocked', ROUTES, runtime);

  await pressButton('Unblock Kenta');

  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
});
