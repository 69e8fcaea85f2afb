import type { Post } from '../../src/posts/schemas.js';
import { addPostWithPhoto } from './scenarios.js';
import { it as baseIt, type TestMember } from './server.js';

/** `it` with a Full report by `member` that has a photo, and another member to report it. */
export const it = baseIt.extend<{ reporter: TestMember; post: Post }>({
  reporter: async ({ server }, use) => use(await server.createMember()),
  post: async ({ member }, use) => use(await addPostWithPhoto(member, 'Original')),
});
