import { screen } from '@testing-library/react-native';

import * as bubbleModule from '@/components/posts/PostBubble';
import { createNumberedPost, getTimestamp } from '@/testing/chatFixtures';
import { createUser } from '@/testing/fixtures';
import { renderChat } from '@/testing/renderChat';
import { createTestRuntime } from '@/testing/runtime';

const posts = [1, 2, 3, 4].map((sequence) => createNumberedPost(sequence));

/** Returns the function that lists the texts of the rows that have rendered since the chat opened. */
async function renderSpiedChat() {
  const bubbleSpy = jest.spyOn(bubbleModule, 'PostBubble');
  const { receiveEvent } = await renderChat(createTestRuntime(), posts);
  expect(screen.getAllByTestId('message')).toHaveLength(posts.length);
  bubbleSpy.mockClear();
  return { receiveEvent, getRenderedTexts: () => bubbleSpy.mock.calls.map(([{ post }]) => post.text) };
}

afterEach(() => jest.restoreAllMocks());

it('renders one row for an arriving message', async () => {
  const { receiveEvent, getRenderedTexts } = await renderSpiedChat();

  await receiveEvent('message:new', createNumberedPost(5));

  expect(getRenderedTexts()).toEqual(['Message 5']);
});

it('renders one row for an arriving like', async () => {
  const { receiveEvent, getRenderedTexts } = await renderSpiedChat();

  await receiveEvent('message:update', createNumberedPost(2, { likeCount: 1, updatedAt: getTimestamp(5) }));

  expect(getRenderedTexts()).toEqual(['Message 2']);
});

it('separates days at midnight in Japan', async () => {
  const times = ['2020-05-01T00:00:00.000Z', '2020-05-01T14:59:00.000Z', '2020-05-01T15:00:00.000Z'];

  await renderChat(
    createTestRuntime(),
    times.map((createdAt, index) => createNumberedPost(index, { createdAt })),
  );

  expect(screen.getAllByRole('heading', { name: /May 2020/ })).toHaveLength(2);
  expect(screen.getByText('Sat 2 May 2020')).toBeOnTheScreen();
});

it('removes a post that goes under review from another member’s chat', async () => {
  const { receiveEvent } = await renderChat(createTestRuntime({ user: createUser() }), posts);

  await receiveEvent(
    'message:update',
    createNumberedPost(2, { state: 'underReview', text: '', updatedAt: getTimestamp(5) }),
  );

  expect(screen.getAllByTestId('message')).toHaveLength(posts.length - 1);
});

it('does not show a broadcast from a blocked member', async () => {
  const runtime = createTestRuntime({ user: createUser() });
  runtime.filterStore.getState().setFilter('blockedUserIds', 'blocked-id', true);
  const { receiveEvent } = await renderChat(runtime, posts);

  await receiveEvent('message:new', createNumberedPost(5, { userId: 'blocked-id' }));

  expect(screen.queryByText('Message 5')).toBeNull();
});
