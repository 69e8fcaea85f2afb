import { readdir } from 'node:fs/promises';
import { expectSuccess } from './client.js';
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

export async function listMediaFiles(server: TestServer) {
  return (await readdir(server.mediaDirectory, { recursive: true })).filter((path) => path.endsWith('.jpg'));
}

export function runTimes<Result>(count: number, action: (index: number) => Promise<Result>) {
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
