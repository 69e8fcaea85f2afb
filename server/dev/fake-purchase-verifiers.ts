import { addMilliseconds, DAY_MS, type Clock } from '../src/common/time.js';
import type { Reward, Subscription, Verifier } from '../src/premium/verifiers.js';

const RECEIPT_PATTERN = /^dev-receipt:[\w-]{1,100}$/;
const REWARD_TOKEN_PATTERN = /^dev-reward:(?<userId>[\w-]{1,100}):[\w-]{1,100}$/;
const BILLING_PERIOD_MS = 30 * DAY_MS;

/** A subscription that starts a new period whenever it is verified. */
export const AUTO_RENEWING_RECEIPT = 'dev-receipt:auto-renewing';

interface FakeReceiptVerifier extends Verifier<Subscription> {
  /** Starts a new period now. */
  renew(receipt: string): void;
  refund(receipt: string): void;
}

/** Accepts `dev-receipt:<id>` as a subscription that lasts 30 days from when this process first sees it. */
export function createFakeReceiptVerifier(clock: Clock): FakeReceiptVerifier {
  const periodStarts = new Map<string, Date>();
  const refundedReceipts = new Set<string>();
  return {
    renew: (receipt) => periodStarts.set(receipt, clock.now()),
    refund: (receipt) => refundedReceipts.add(receipt),
    verify(receipt) {
      if (!RECEIPT_PATTERN.test(receipt)) return Promise.resolve(null);
      const startsAt = periodStarts.get(receipt) ?? clock.now();
      if (receipt !== AUTO_RENEWING_RECEIPT) periodStarts.set(receipt, startsAt);
      const endsAt = addMilliseconds(startsAt, BILLING_PERIOD_MS);
      return Promise.resolve({ providerRef: receipt, startsAt, endsAt, isRefunded: refundedReceipts.has(receipt) });
    },
  };
}

/** Accepts `dev-reward:<userId>:<id>`. */
export function createFakeRewardVerifier(): Verifier<Reward> {
  return {
    verify(rewardToken) {
      const userId = REWARD_TOKEN_PATTERN.exec(rewardToken)?.groups?.userId;
      return Promise.resolve(userId ? { providerRef: rewardToken, userId } : null);
    },
  };
}
