import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';

/** False while the first connection is being made, so that a normal start shows no offline bar. */
export function useIsOffline(): boolean {
  return useStore(useRuntime().connectionStore, ({ status }) => status === 'offline');
}

/** False while the socket is connecting, too. */
export function useIsOnline(): boolean {
  return useStore(useRuntime().connectionStore, ({ status }) => status === 'online');
}

/** When the cached data was last known to be current, in epoch milliseconds. */
export function useLastUpdatedAt(): number | null {
  return useStore(useRuntime().restAreaStore, ({ updatedAtMs }) => updatedAtMs);
}
