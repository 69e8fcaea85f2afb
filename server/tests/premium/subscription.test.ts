import { describe, expect, vi } from 'vitest';
import { advanceQueuedJobs } from '../../dev/database.js';
import { DAY_MS } from '../../src/common/time.js';
import { refusingVerifier } from '../../src/premium/verifiers.js';
import { buySubscription, claimReward } from '../support/premium.js';
import { connectAfterEarlierEvents } from '../support/scenarios.js';
import { it, startTestServer } from '../support/server.js';

const RECEIPT = 'dev-receipt:1';
const INVALID_RECEIPT = { status: 422, body: { code: 'RECEIPT_INVALID' } };

async function isSubscribed(member) {
  return (await member.get('/me')).body.subscriptionActive;
}

describe('a receipt', () => {
  it('activates the subscription', async ({ member }) => {
    const response = await member.post('/purchases', { receipt: RECEIPT });

    expect(response).toMatchObject({ status: 201, body: { subscriptionActive: true } });
  });

  it('can be uploaded again without extending the subscription', async ({ server, member }) => {
    const receipt = await buySubscription(member);
    server.clock.advanceDays(29);

    expect(await member.post('/purchases', { receipt })).toMatchObject({ status: 201 });
    server.clock.advanceDays(1);
    expect(await isSubscribed(member)).toBe(false);
  });

  it('is refused if the store does not recognise it', async ({ member }) => {
    expect(await member.post('/purchases', { receipt: 'unknown' })).toMatchObject(INVALID_RECEIPT);
  });

  it('is refused once it has expired', async ({ server, member }) => {
    const receipt = await buySubscription(member);
    server.clock.advanceDays(30);

    expect(await member.post('/purchases', { receipt, isRestore: true })).toMatchObject(INVALID_RECEIPT);
  });

  it('is refused once it is refunded', async ({ server, member }) => {
    const receipt = await buySubscription(member);
    server.receiptVerifier.refund(receipt);

    expect(await member.post('/purchases', { receipt })).toMatchObject(INVALID_RECEIPT);
  });

  it('ends the subscription when it is uploaded after a refund', async ({ server, member }) => {
    const receipt = await buySubscription(member);
    server.receiptVerifier.refund(receipt);

    await member.post('/purchases', { receipt });

    expect(await isSubscribed(member)).toBe(false);
  });

  it('gets a 503, not a refusal, while the store is unreachable', async ({ server, member }) => {
    vi.spyOn(server.receiptVerifier, 'verify').mockRejectedValueOnce(new Error('the store is unavailable'));

    expect(await member.post('/purchases', { receipt: RECEIPT })).toMatchObject({ status: 503 });
  });

  it('activates one of two accounts that upload it concurrently', async ({ server }) => {
    const members = await server.createMembers(2);

    const responses = await Promise.all(members.map((member) => member.post('/purchases', { receipt: RECEIPT })));

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['RECEIPT_IN_USE', undefined]);
    expect((await Promise.all(members.map(isSubscribed))).sort()).toEqual([false, true]);
  });

  it('moves to the account that restores it', async ({ server, member }) => {
    const receipt = await buySubscription(member);
    const otherMember = await server.createMember();

    await otherMember.post('/purchases', { receipt, isRestore: true });

    expect([await isSubscribed(member), await isSubscribed(otherMember)]).toEqual([false, true]);
  });

  it('sends account:update to its previous holder when it moves', async ({ server, member }) => {
    const receipt = await buySubscription(member);
    const socket = await connectAfterEarlierEvents(server, member);

    await (await server.createMember()).post('/purchases', { receipt, isRestore: true });

    await socket.waitForEvent('account:update');
  });

  it('can be used by another account once its holder is deleted', async ({ server, member }) => {
    const receipt = await buySubscription(member);
    await member.delete('/me');
    const newAccount = await server.createMember(member.name);

    await newAccount.post('/purchases', { receipt });
    await server.runQueuedJobs();

    expect(await isSubscribed(newAccount)).toBe(true);
  });
});

describe('the verification job', () => {
  it('is enqueued for endsAt, and picks up the renewal', async ({ server, member }) => {
    const receipt = await buySubscription(member);
    server.clock.advanceDays(30);
    server.receiptVerifier.renew(receipt);

    await advanceQueuedJobs(server.services.db, 30 * DAY_MS + 1000);
    await server.runQueuedJobs();

    expect(await isSubscribed(member)).toBe(true);
  });

  it('sends account:update on an expiry', async ({ server, member }) => {
    await buySubscription(member);
    server.clock.advanceDays(30);
    const socket = await connectAfterEarlierEvents(server, member);

    await server.runJob('verify-subscriptions');

    await socket.waitForEvent('account:update');
  });

  it('picks up a renewal that the store records late', async ({ server, member }) => {
    const receipt = await buySubscription(member);
    server.clock.advanceDays(30);
    await server.runJob('verify-subscriptions');
    server.clock.advanceHours(1);
    server.receiptVerifier.renew(receipt);

    await server.runJob('verify-subscriptions');

    expect(await isSubscribed(member)).toBe(true);
  });

  it('ends a refunded subscription within a day', async ({ server, member }) => {
    server.receiptVerifier.refund(await buySubscription(member));
    server.clock.advanceDays(1);

    await server.runJob('verify-subscriptions');

    expect(await isSubscribed(member)).toBe(false);
  });

  it("keeps the member's other subscription after a refund", async ({ server, member }) => {
    await buySubscription(member);
    server.receiptVerifier.refund(await buySubscription(member));
    server.clock.advanceDays(1);

    await server.runJob('verify-subscriptions');

    expect(await isSubscribed(member)).toBe(true);
  });

  it('keeps a subscription that it could not verify, and verifies the next', async ({ server }) => {
    const members = await server.createMembers(2);
    for (const member of members) server.receiptVerifier.refund(await buySubscription(member));
    server.clock.advanceDays(1);
    vi.spyOn(server.receiptVerifier, 'verify').mockRejectedValueOnce(new Error('the store is unavailable'));

    await expect(server.runJob('verify-subscriptions')).rejects.toThrow('1 subscription verifications failed');

    expect((await Promise.all(members.map(isSubscribed))).sort()).toEqual([false, true]);
  });
});

describe('without a vendor', () => {
  it('every receipt is refused', async () => {
    const member = await (await startTestServer({ adapters: { receiptVerifier: refusingVerifier } })).createMember();

    expect(await member.post('/purchases', { receipt: RECEIPT })).toMatchObject(INVALID_RECEIPT);
  });

  it('every reward token is refused', async () => {
    const member = await (await startTestServer({ adapters: { rewardVerifier: refusingVerifier } })).createMember();

    expect(await claimReward(member)).toMatchObject({ status: 422, body: { code: 'REWARD_INVALID' } });
  });
});
