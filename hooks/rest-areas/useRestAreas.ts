import { useStore } from 'zustand';

import { NetworkError } from '@/api/errors';
import type { RestArea } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useIsOffline } from '@/hooks/common/useConnection';

type RestAreasState =
  | { status: 'loading' }
  | { status: 'error'; error: unknown; retryLoad: () => void }
  | { status: 'ready'; restAreas: RestArea[] };

const OFFLINE_ERROR = new NetworkError('the socket is offline and no rest area list is cached');

/** The active rest areas in no particular order, live or from the cache. */
export function useRestAreas(): RestAreasState {
  const { restAreaStore, connectionStore, runInBackground } = useRuntime();
  const restAreas = useStore(restAreaStore, (state) => state.restAreas);
  const loadError = useStore(restAreaStore, (state) => state.loadError);
  const isOffline = useIsOffline();

  function retryLoad(): void {
    if (isOffline) connectionStore.getState().reconnect();
    runInBackground(restAreaStore.getState().loadRestAreas());
  }

  if (restAreas !== null) return { status: 'ready', restAreas };
  const error = loadError ?? (isOffline ? OFFLINE_ERROR : null);
  return error === null ? { status: 'loading' } : { status: 'error', error, retryLoad };
}
