import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { ReportQueueItem } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import type { ListQuery } from '@/hooks/common/useListQuery';

/** `totalCount` can exceed the items, which the server limits. */
export function useReportQueue(): ListQuery<ReportQueueItem> & { totalCount: number | undefined } {
  const { api } = useRuntime();
  const { data, error, refetch } = useQuery({
    queryKey: ['admin', 'reports'],
    queryFn: async () => (await api.listReportQueue()).data,
    subscribed: useIsFocused(),
  });
  return { items: data?.items, totalCount: data?.totalCount, error, refetch };
}
