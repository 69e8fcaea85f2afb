import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/context/RuntimeContext';
import { useUser } from '@/hooks/auth/useUser';
import { useNowSelector } from '@/hooks/common/useClock';
import { hasPremium } from '@/lib/premium';
import type { SubscriptionOffer } from '@/services/types';

/** Turns false when a pass runs out, without a request. */
export function useIsPremium(): boolean {
  const user = useUser();
  return useNowSelector((nowMs) => hasPremium(user, nowMs));
}

/** The store's offer. Its data is null when no subscription can be sold on this device. */
export function useSubscriptionOffer(): UseQueryResult<SubscriptionOffer | null> {
  const { billing } = useRuntime().services;
  return useQuery({ queryKey: ['subscription-offer'], queryFn: () => billing.getOffer() });
}
