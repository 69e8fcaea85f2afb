import type { RestAreaRecord } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useListQuery, type ListQuery } from '@/hooks/common/useListQuery';

const QUERY_KEY = ['admin', 'rest-areas'];

/** Every rest area, inactive ones included, by `sortOrder`. */
export function useRestAreaRecords(): ListQuery<RestAreaRecord> {
  const { api } = useRuntime();
  return useListQuery(QUERY_KEY, async () => (await api.listAllRestAreas()).data.restAreas);
}

export function useSaveRestArea(isNew: boolean): (record: RestAreaRecord) => Promise<void> {
  const { api, queryClient } = useRuntime();
  return async (record) => {
    const { id, ...update } = record;
    await (isNew ? api.createRestArea({ body: record }) : api.updateRestArea({ path: { id }, body: update }));
    // Awaited, so that an editor opened straight afterwards never starts from the old values.
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  };
}
