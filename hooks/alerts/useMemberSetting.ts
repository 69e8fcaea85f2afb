import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import { useUser } from '@/hooks/auth/useUser';
import { useToast } from '@/hooks/common/useToast';

interface MemberSettingOptions<Data, Change, Result> {
  name: string;
  fetchData: () => Promise<Data>;
  applyChange: (data: Data, change: Change) => Data;
  /** `savedData` includes every earlier change that succeeded. */
  saveChange: (change: Change, savedData: Data | undefined) => Promise<Result>;
}

export interface MemberSetting<Data, Change, Result> {
  /** Undefined for a guest and until the first load succeeds. */
  data: Data | undefined;
  error: unknown;
  retryLoad: () => void;
  /** Shows `change` at once. A failure is rolled back and shown in a toast. */
  submitChange: (change: Change, onSaved?: (result: Result) => void) => void;
}

/**
 * A member's setting on the server, with optimistic updates. Pending changes are applied on top of the cached data and
 * are sent in order, so one that fails disappears without undoing the others.
 */
export function useMemberSetting<Data, Change, Result>({
  name,
  fetchData,
  applyChange,
  saveChange,
}: MemberSettingOptions<Data, Change, Result>): MemberSetting<Data, Change, Result> {
  const queryKey = ['me', name];
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const isMember = useUser() !== null;
  const { data, error, refetch } = useQuery({ queryKey, queryFn: fetchData, enabled: isMember });

  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id: name },
    async mutationFn(change: Change) {
      const result = await saveChange(change, queryClient.getQueryData<Data>(queryKey));
      // A fetch that is in flight may have read the data before this change.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Data>(queryKey, (savedData) => savedData && applyChange(savedData, change));
      return result;
    },
    onError: showError,
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => state.variables as Change,
  });

  return {
    data: isMember && data !== undefined ? pendingChanges.reduce<Data>(applyChange, data) : undefined,
    error,
    retryLoad: () => void refetch(),
    submitChange: (change, onSaved) => mutate(change, { onSuccess: (result) => onSaved?.(result) }),
  };
}
