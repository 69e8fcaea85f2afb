import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/context/RuntimeContext';
import { useToast } from '@/hooks/common/useToast';

/** Pull to refresh: reloads the list and the screen's other data, and retries a lost connection at once. */
export function useRefreshRestAreas(): { isRefreshing: boolean; refreshRestAreas: () => void } {
  const { restAreaStore, connectionStore, queryClient, runInBackground } = useRuntime();
  const { showError } = useToast();
  const { isPending, mutate } = useMutation({
    async mutationFn() {
      const { status, reconnect } = connectionStore.getState();
      if (status === 'offline') reconnect();
      runInBackground(queryClient.invalidateQueries());
      await restAreaStore.getState().loadRestAreas();
    },
    onError: showError,
  });
  return { isRefreshing: isPending, refreshRestAreas: () => mutate() };
}
