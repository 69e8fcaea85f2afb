import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';
import { hasPremium } from '@/lib/premium';
import { isClaimRefusal } from '@/stores/purchaseStore';

import { useIsPremium } from './usePremium';
import { useToast } from './useToast';

function useClaimRetry(): void {
  const { clockStore, connectionStore, purchaseStore, sessionActions, sessionStore, runInBackground } = useRuntime();
  const { showError } = useToast();
  const isOnline = useStore(connectionStore, ({ status }) => status === 'online');

  useEffect(() => {
    async function handleError(error: unknown): Promise<void> {
      if (!isClaimRefusal(error)) throw error;
      // A single-use token is also refused when it was granted and only the response was lost.
      await sessionActions.refreshUser();
      if (!hasPremium(sessionStore.getState().user, clockStore.getState().nowMs)) showError(error);
    }
    if (isOnline) runInBackground(purchaseStore.getState().submitClaims().catch(handleError));
  }, [isOnline, clockStore, purchaseStore, sessionActions, sessionStore, runInBackground, showError]);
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

/** Retries unconfirmed purchases on each connection, and refetches server data when premium begins or ends. */
export function usePremiumSync(): void {
  useClaimRetry();
  usePremiumInvalidation();
}
