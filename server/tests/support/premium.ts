import { randomUUID } from 'node:crypto';
import { expectSuccess } from './client.js';
import type { TestMember } from './server.js';

export function createRewardToken(member: TestMember) {
  return `dev-reward:${member.id}:${randomUUID()}`;
}

export function claimReward(member: TestMember, rewardToken = createRewardToken(member)) {
  return member.post('/purchases/reward', { rewardToken });
}

/** Buys a 30-day subscription, and returns its receipt. */
export async function buySubscription(member: TestMember) {
  const receipt = `dev-receipt:${randomUUID()}`;
  await expectSuccess(member.post('/purchases', { receipt }));
  return receipt;
}
