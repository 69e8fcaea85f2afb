import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';
import { isClaimRefusal } from '@/stores/purchaseStore';

import { useIsPremium } from './usePremium';
import { useToast } from './useToast';

/** Retries unconfirmed purchases on each connection, and refetches what premium changes when it begins or ends. */
export function usePremiumSync(): void {
  const { connectionStore, purchaseStore, queryClient, runInBackground } = useRuntime();
  const { showError } = useToast();
  const isOnline = useStore(connectionStore, ({ status }) => status === 'online');
  const isPremium = useIsPremium();
  const wasPremium = useRef(isPremium);

  useEffect(() => {
    if (!isOnline) return;
    const submission = purchaseStore.getState().submitClaims();
    runInBackground(submission.catch((error) => (isClaimRefusal(error) ? showError(error) : Promise.reject(error))));
  }, [isOnline, purchaseStore, runInBackground, showError]);

  useEffect(() => {
    if (isPremium !== wasPremium.current) runInBackground(queryClient.invalidateQueries());
    wasPremium.current = isPremium;
  }, [isPremium, queryClient, runInBackground]);
}
