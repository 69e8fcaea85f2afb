import { act } from '@testing-library/react-native';

import type { Post } from '@/api/generated';
import { ChatScreen } from '@/components/chat/ChatScreen';
import type { Runtime } from '@/context/createRuntime';

import { createPage } from './chatFixtures';
import { createRestArea } from './fixtures';
import { renderWithRuntime, stubApi } from './runtime';
import { stubSocket } from './socket';

/** Opens Daikoku's chat on a connected socket, and waits for `posts` to load. */
export async function renderChat(runtime: Runtime, posts: Post[] = []) {
  const socket = stubSocket(runtime);
  stubApi(runtime, 'listPosts', createPage(posts));
  runtime.postSync.start();
  renderWithRuntime(<ChatScreen restArea={createRestArea()} />, runtime);
  await act(async () => {});
  return socket;
}
