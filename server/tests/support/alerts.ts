import { expectSuccess } from './client.js';
import type { TestMember, TestServer } from './server.js';

export async function followRestAreas(member: TestMember, restAreaIds: string[]) {
  for (const restAreaId of restAreaIds) await expectSuccess(member.put(`/me/follows/${restAreaId}`, {}));
}

export function registerPushToken(member: TestMember, token = `dev-push:${member.id}`) {
  return expectSuccess(member.put('/me/push-token', { token }));
}

/** A member with a push token who follows `restAreaIds`, oldest follow first. */
export async function createFollower(server: Pick<TestServer, 'createMember'>, restAreaIds = ['daikoku']) {
  const follower = await server.createMember();
  await registerPushToken(follower);
  await followRestAreas(follower, restAreaIds);
  return follower;
}

/** Posts as a new member, so that no posting limit applies. */
export async function reportStatus(server: TestServer, value: string, restAreaId = 'daikoku') {
  const reporter = await server.createMember();
  const field = value === 'open' || value === 'closed' ? 'openState' : 'congestion';
  return { reporter, post: await reporter.addStatus(restAreaId, { [field]: value }) };
}

/** Runs the delivery, and returns the titles of the pushes that this run sent. */
export async function sendAlerts(server: TestServer) {
  const { pushes } = server.pushGateway;
  const previousCount = pushes.length;
  await server.runJob('send-alerts');
  return pushes.slice(previousCount).map(({ title }) => title);
}

export async function reportAndSendAlerts(server: TestServer, value: string, restAreaId?: string) {
  await reportStatus(server, value, restAreaId);
  return sendAlerts(server);
}
