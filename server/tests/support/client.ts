import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { SignInResult } from '../../src/auth/schemas.js';
import type { Comment } from '../../src/comments/schemas.js';
import type { NewPost, Post, PostPage } from '../../src/posts/schemas.js';
import type { RestArea } from '../../src/rest-areas/schemas.js';
import { createImage, createUploadForm } from './images.js';
import { connectSocket } from './socket.js';

export type TestClient = ReturnType<typeof createClient>;

export interface TestResponse {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- the shape of a body is what the tests assert
  body: any;
}

async function readBody(response: Response) {
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  return isJson ? response.json() : Buffer.from(await response.arrayBuffer());
}

/** For the steps that prepare a test: fails on an error status, and otherwise returns the body. */
export async function expectSuccess<Body>(pendingResponse: Promise<TestResponse>) {
  const { status, body } = await pendingResponse;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body as Body;
}

/** Calls the server over real HTTP and sockets, as a guest unless it has a session token. */
export function createClient(baseUrl: string, token?: string) {
  async function fetchPath(
    path: string,
    init: RequestInit & { headers?: Record<string, string> },
  ): Promise<TestResponse> {
    const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...init.headers };
    const response = await fetch(`${baseUrl}${path}`, { ...init, headers });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  function request(method: string, path: string, body?: unknown) {
    if (body === undefined || body instanceof FormData) return fetchPath(path, { method, body });
    return fetchPath(path, { method, body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } });
  }

  const createPost = (restAreaId: string, post: Partial<NewPost>) =>
    request('POST', `/rest-areas/${restAreaId}/posts`, { idempotencyKey: randomUUID(), ...post });
  const createStatusPost = (restAreaId: string, post: Partial<NewPost>) =>
    createPost(restAreaId, { kind: 'status', ...post });
  const createChatPost = (restAreaId: string, post: Partial<NewPost>) =>
    createPost(restAreaId, { kind: 'chat', ...post });
  const createComment = (postId: string, text: string, idempotencyKey: string = randomUUID()) =>
    request('POST', `/posts/${postId}/comments`, { text, idempotencyKey });
  const uploadFile = (content: Uint8Array | string) => request('POST', '/media', createUploadForm(content));

  return {
    // These return the response, whatever its status.
    fetchPath,
    request,
    get: (path: string) => request('GET', path),
    post: (path: string, body?: unknown) => request('POST', path, body),
    put: (path: string, body?: unknown) => request('PUT', path, body),
    patch: (path: string, body?: unknown) => request('PATCH', path, body),
    delete: (path: string) => request('DELETE', path),
    createStatusPost,
    createChatPost,
    createComment,
    uploadFile,
    reportPost: (postId: string) => request('POST', `/posts/${postId}/reports`, { reason: 'spam' }),

    // These expect success, and return the resource.
    addStatus: (restAreaId: string, post: Partial<NewPost>) => expectSuccess<Post>(createStatusPost(restAreaId, post)),
    addMessage: (text = 'Hello', post: Partial<NewPost> = {}) =>
      expectSuccess<Post>(createChatPost('daikoku', { text, ...post })),
    addComment: (postId: string, text = 'Thanks') => expectSuccess<Comment>(createComment(postId, text)),
    addPhoto: async () => (await expectSuccess<{ url: string }>(uploadFile(await createImage().jpeg().toBuffer()))).url,
    getRestArea: (restAreaId = 'daikoku') => expectSuccess<RestArea>(request('GET', `/rest-areas/${restAreaId}`)),
    getPostPage: (query = '') => expectSuccess<PostPage>(request('GET', `/rest-areas/daikoku/posts${query}`)),

    connectSocket: () => connectSocket(baseUrl, token),
    async joinRoom(restAreaId = 'daikoku') {
      const socket = await connectSocket(baseUrl, token);
      expect(await socket.emit('room:join', { restAreaId })).toEqual({ ok: true });
      return socket;
    },
  };
}

/** Signs in. The same `name` again gives another session of the same account. */
export async function signInMember(baseUrl: string, name: string = randomUUID()) {
  const response = createClient(baseUrl).post('/auth/google', { idToken: `dev:${name}` });
  const { token, user } = await expectSuccess<SignInResult>(response);
  return { ...createClient(baseUrl, token), id: user.id, name, token, user };
}
