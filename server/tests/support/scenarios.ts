import { readdir } from 'node:fs/promises';
import type { Post } from '../../src/posts/schemas.js';
import { expectSuccess, type TestClient } from './client.js';
import type { TestMember, TestServer } from './server.js';

/** Has three new members report the post, which puts it under review. */
export async function putUnderReview(server: TestServer, postId: string) {
  for (const reporter of await server.createMembers(3)) await expectSuccess(reporter.reportPost(postId));
}

export function restrictMember(admin: TestMember, member: TestMember, durationDays: number | null = 1) {
  return expectSuccess(admin.put(`/admin/users/${member.id}/restriction`, { durationDays }));
}

export async function addPostWithPhoto(member: TestMember, text = 'Queue at the gate') {
  const photoUrl = await member.addPhoto();
  const post = await member.addStatus('daikoku', { congestion: 'full', text, photoUrl });
  return { ...post, photoUrl };
}

/** Events are delivered in commit order, so the new socket receives none that an earlier step of the test caused. */
export async function connectAfterEarlierEvents(server: TestServer, member: TestMember) {
  const markerSocket = await server.guest.joinRoom();
  const { id } = await (await server.createMember()).addMessage();
  await markerSocket.waitForEvent('message:new', { id });
  return member.connectSocket();
}

/** Fetches every page of Daikoku's changes, as the app does after a reconnection. */
export async function fetchChanges(client: TestClient, since: string) {
  const changes: Post[] = [];
  let nextSince = since;
  let hasMore = true;
  while (hasMore) {
    const page = await client.getPostPage(`?since=${nextSince}`);
    changes.push(...page.posts);
    ({ nextSince, hasMore } = page);
  }
  return { changes, nextSince };
}

export async function listMediaFiles(server: TestServer) {
  return (await readdir(server.mediaDirectory, { recursive: true })).filter((path) => path.endsWith('.jpg'));
}

export function runConcurrently<Result>(count: number, action: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

export function countStatuses(responses: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export const NEW_REST_AREA = {
  id: 'yoyogi',
  name: 'Yoyogi',
  nameJa: '代々木',
  nameKana: 'よよぎ',
  route: 'Route 4',
  routeJa: '4号新宿線',
  lat: 35.68,
  lng: 139.7,
  officialUrl: null,
  active: true,
  sortOrder: 0,
};
