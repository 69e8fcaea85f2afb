import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeContext';
import { useIsOnline } from '@/hooks/common/useConnection';
import { useToast } from '@/hooks/common/useToast';
import { SECOND_MS } from '@/lib/time';
import { isClaimRefusal } from '@/stores/purchaseStore';

import { useIsPremium } from './usePremium';

/** A claim can also fail while the socket stays connected, as when the store's verification is down. */
const CLAIM_RETRY_INTERVAL_MS = 30 * SECOND_MS;

function useClaimRetry(): void {
  const { t } = useTranslation();
  const { purchaseStore, sessionStore, runInBackground } = useRuntime();
  const { showToast, showError } = useToast();
  const isOnline = useIsOnline();

  useEffect(() => {
    async function retryClaims(): Promise<void> {
      const { pendingClaims, submitClaims } = purchaseStore.getState();
      if (!pendingClaims.some(({ userId }) => userId === sessionStore.getState().user?.id)) return;
      try {
        await submitClaims();
        showToast({ type: 'success', message: t('premium.outcomes.activated') });
      } catch (error) {
        if (!isClaimRefusal(error)) throw error;
        showError(error);
      }
    }

    if (!isOnline) return;
    runInBackground(retryClaims());
    const retryTimer = setInterval(() => runInBackground(retryClaims()), CLAIM_RETRY_INTERVAL_MS);
    return () => clearInterval(retryTimer);
  }, [isOnline, purchaseStore, sessionStore, runInBackground, showToast, showError, t]);
}

function usePremiumInvalidation(): void {
  const { queryClient, runInBackground } = useRuntime();
  const isPremium = useIsPremium();
  const wasPremium = useRef(isPremium);

  useEffect(() => {
    if (isPremium !== wasPremium.current) runInBackground(queryClient.invalidateQueries());
    wasPremium.current = isPremium;
  }, [isPremium, queryClient, runInBackground]);
}

/** Retries unconfirmed purchases while online, and refetches server data when premium begins or ends. */
export function usePremiumSync(): void {
  useClaimRetry();
  usePremiumInvalidation();
}
