import * as v from 'valibot';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { hasErrorCode } from '@/api/errors';
import type { AiteruApi, ErrorCode, User } from '@/api/generated';
import { getRemainingMs } from '@/lib/premium';

import { createPersistOptions, type PersistedStore } from './persistence';
import type { SessionActions } from './sessionActions';
import type { SessionStore } from './sessionStore';

const claimSchema = v.object({
  userId: v.string(),
  type: v.picklist(['subscription', 'rewardPass']),
  /** The store's receipt, or the ad's reward token. */
  proof: v.string(),
});

/** Something that a member has paid for or earned, which the server has yet to verify. */
export type PremiumClaim = v.InferOutput<typeof claimSchema>;

/** After any other error the same claim may still succeed. */
const REFUSAL_CODES: ErrorCode[] = [
  'RECEIPT_INVALID',
  'RECEIPT_IN_USE',
  'REWARD_INVALID',
  'REWARD_COOLDOWN',
  'VALIDATION_FAILED',
];

export interface PurchaseState {
  pendingClaims: PremiumClaim[];
  addClaim(claim: PremiumClaim): void;
  /** Sends the signed-in member's claims. Each stays pending until the server has granted or refused it. */
  submitClaims(): Promise<void>;
}

export type PurchaseStore = PersistedStore<PurchaseState>;

interface PurchaseDependencies {
  api: AiteruApi;
  sessionStore: SessionStore;
  sessionActions: SessionActions;
  getNowMs: () => number;
}

export function isClaimRefusal(error: unknown): boolean {
  return REFUSAL_CODES.some((code) => hasErrorCode(error, code));
}

export function createPurchaseStore({
  api,
  sessionStore,
  sessionActions,
  getNowMs,
}: PurchaseDependencies): PurchaseStore {
  let submission: Promise<void> | null = null;

  async function sendClaim({ type, proof }: PremiumClaim): Promise<User> {
    if (type === 'subscription') return (await api.createPurchase({ body: { receipt: proof } })).data;
    try {
      return (await api.claimReward({ body: { rewardToken: proof } })).data;
    } catch (error) {
      if (!isClaimRefusal(error)) throw error;
      // A single-use token is also refused when it was granted and only the response was lost.
      const { data: user } = await api.getMe();
      if (getRemainingMs(user.premiumUntil, getNowMs()) === 0) throw error;
      return user;
    }
  }

  return createStore<PurchaseState>()(
    persist(
      (set, get): PurchaseState => {
        function removeClaim(claim: PremiumClaim): void {
          set({ pendingClaims: get().pendingClaims.filter((pendingClaim) => pendingClaim !== claim) });
        }

        async function submitRemainingClaims(): Promise<void> {
          const claim = get().pendingClaims.find(({ userId }) => userId === sessionStore.getState().user?.id);
          if (!claim) return;
          try {
            sessionActions.applyUser(await sendClaim(claim));
          } catch (error) {
            if (isClaimRefusal(error)) removeClaim(claim);
            throw error;
          }
          removeClaim(claim);
          await submitRemainingClaims();
        }

        return {
          pendingClaims: [],
          addClaim: (claim) => set({ pendingClaims: [...get().pendingClaims, claim] }),

          submitClaims() {
            // A reward token is single-use, so concurrent callers share one submission.
            submission ??= submitRemainingClaims().finally(() => {
              submission = null;
            });
            return submission;
          },
        };
      },
      createPersistOptions({
        name: 'purchases',
        // Claims are the user's own data, not a cache: a new version needs a migration from this one.
        version: 1,
        schema: v.object({ pendingClaims: v.array(claimSchema) }),
        select: ({ pendingClaims }: PurchaseState) => ({ pendingClaims }),
      }),
    ),
  );
}
