import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { User } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useRequireMember } from '@/hooks/auth/useRequireMember';
import { useUser } from '@/hooks/auth/useUser';
import { useExclusiveMutation } from '@/hooks/common/useExclusiveMutation';
import { useToast } from '@/hooks/common/useToast';
import { getRemainingMs } from '@/lib/premium';
import { formatDuration } from '@/lib/time';
import { isClaimRefusal, type PremiumClaim } from '@/stores/purchaseStore';
import type { Toast } from '@/stores/toastStore';

export type PremiumAction = 'subscribe' | 'restore' | 'watchAd' | 'confirm';

interface PremiumActions {
  runningAction: PremiumAction | null;
  /** True when a purchase or a watched ad still awaits the server. The action `confirm` sends it again. */
  hasPendingClaim: boolean;
  /** Sends a guest to Sign in first, and reports the outcome in a toast. */
  runAction: (action: PremiumAction) => void;
}

export function usePremiumActions(): PremiumActions {
  const { t } = useTranslation();
  const { api, services, clockStore, purchaseStore, sessionActions, sessionStore } = useRuntime();
  const { billing, rewardAds } = services;
  const { showToast, showError } = useToast();
  const requireMember = useRequireMember();
  const userId = useUser()?.id;
  const hasPendingClaim = useStore(purchaseStore, (state) =>
    state.pendingClaims.some((claim) => claim.userId === userId),
  );

  async function confirmClaims(): Promise<Toast> {
    await purchaseStore.getState().submitClaims();
    // The session can expire while the store or the ad is open. The claim then waits for the next sign-in.
    return sessionStore.getState().user === null
      ? { type: 'error', message: t('errors.UNAUTHENTICATED') }
      : { type: 'success', message: t('premium.outcomes.activated') };
  }

  async function submitClaim(claim: PremiumClaim): Promise<Toast | null> {
    purchaseStore.getState().addClaim(claim);
    try {
      return await confirmClaims();
    } catch (error) {
      if (isClaimRefusal(error)) throw error;
      // A claim that was not refused stays pending, which the screen shows.
      return null;
    }
  }

  async function buySubscription(user: User): Promise<Toast | null> {
    const result = await billing.purchase();
    if (result.type === 'purchased') {
      return submitClaim({ userId: user.id, type: 'subscription', proof: result.receipt });
    }
    return { type: result.type === 'cancelled' ? 'info' : 'error', message: t(`premium.purchase.${result.type}`) };
  }

  async function restorePurchase(): Promise<Toast> {
    const result = await billing.restore();
    if (result.type !== 'restored') {
      return { type: result.type === 'notFound' ? 'info' : 'error', message: t(`premium.restore.${result.type}`) };
    }
    sessionActions.applyUser((await api.createPurchase({ body: { receipt: result.receipt, isRestore: true } })).data);
    return { type: 'success', message: t('premium.restore.restored') };
  }

  async function watchAd(user: User): Promise<Toast | null> {
    const waitMs = getRemainingMs(user.nextRewardAt, clockStore.getState().nowMs);
    if (waitMs > 0) return { type: 'info', message: t('errors.REWARD_COOLDOWN', { wait: formatDuration(waitMs, t) }) };
    if (!(await rewardAds.load(user.id))) return { type: 'error', message: t('premium.ad.noAd') };

    const result = await rewardAds.show();
    if (result.type === 'rewarded') {
      return submitClaim({ userId: user.id, type: 'rewardPass', proof: result.rewardToken });
    }
    return { type: result.type === 'cancelled' ? 'info' : 'error', message: t(`premium.ad.${result.type}`) };
  }

  async function performAction(action: PremiumAction): Promise<Toast | null> {
    if (action === 'confirm') return confirmClaims();
    if (action === 'restore') return restorePurchase();

    // Another device may have changed the account, so eligibility is checked before a payment or an ad.
    await sessionActions.refreshUser();
    const { user } = sessionStore.getState();
    if (user === null) return null;
    if (user.subscriptionActive) return { type: 'info', message: t('premium.outcomes.alreadySubscribed') };
    return action === 'subscribe' ? buySubscription(user) : watchAd(user);
  }

  const { mutate, isPending, variables } = useExclusiveMutation({
    mutationFn: performAction,
    onSuccess(toast) {
      if (toast) showToast(toast);
    },
    onError: showError,
  });

  return {
    runningAction: isPending ? variables : null,
    hasPendingClaim,
    runAction: (action) => requireMember(() => mutate(action)),
  };
}
