import { describe, expect } from 'vitest';
import { claimReward, createRewardToken } from '../support/premium.js';
import { it } from '../support/server.js';

const IN_24_HOURS = '2027-01-10T03:00:00.000Z';
const INVALID_REWARD = { status: 422, body: { code: 'REWARD_INVALID' } };

describe('a reward pass', () => {
  it('gives 24 hours of premium', async ({ member }) => {
    const expectedUser = { premiumUntil: IN_24_HOURS, nextRewardAt: IN_24_HOURS, subscriptionActive: false };

    expect(await claimReward(member)).toMatchObject({ status: 201, body: expectedUser });
    expect((await member.get('/me')).body).toMatchObject(expectedUser);
  });

  it("is announced to the member's sockets", async ({ member }) => {
    const socket = await member.connectSocket();

    await claimReward(member);

    await socket.waitForEvent('account:update');
  });

  it('is refused within 24 hours of the last one, with the wait', async ({ server, member }) => {
    await claimReward(member);
    server.clock.advanceHours(23);

    expect(await claimReward(member)).toMatchObject({
      status: 429,
      body: { code: 'REWARD_COOLDOWN', retryAfterSeconds: 3600 },
    });
  });

  it('is available again after 24 hours', async ({ server, member }) => {
    await claimReward(member);
    server.clock.advanceHours(24);

    expect((await claimReward(member)).body).toMatchObject({ premiumUntil: '2027-01-11T03:00:00.000Z' });
  });

  it('is granted once for two concurrent claims', async ({ member }) => {
    const responses = await Promise.all([claimReward(member), claimReward(member)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 429]);
    expect((await member.get('/me')).body).toMatchObject({ premiumUntil: IN_24_HOURS });
  });

  it('keeps its cooldown when the account is deleted and created again', async ({ server, member }) => {
    await claimReward(member);
    await member.delete('/me');

    expect(await claimReward(await server.createMember(member.name))).toMatchObject({ status: 429 });
  });
});

describe('a reward token', () => {
  it('cannot be replayed after the cooldown', async ({ server, member }) => {
    const rewardToken = createRewardToken(member);
    await claimReward(member, rewardToken);
    server.clock.advanceHours(25);

    expect(await claimReward(member, rewardToken)).toMatchObject(INVALID_REWARD);
  });

  it('cannot be used by another member', async ({ server, member }) => {
    expect(await claimReward(await server.createMember(), createRewardToken(member))).toMatchObject(INVALID_REWARD);
  });

  it('grants nothing unless the vendor confirms it', async ({ member }) => {
    expect(await claimReward(member, 'unknown')).toMatchObject(INVALID_REWARD);
    expect((await member.get('/me')).body).toMatchObject({ premiumUntil: null, nextRewardAt: null });
  });
});
