import { useTranslation } from 'react-i18next';

import type { Author } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useToast } from '@/hooks/common/useToast';

/** A failure is shown in a toast. */
interface BlockActions {
  blockUser: (author: Author) => Promise<void>;
  unblockUser: (userId: string) => Promise<void>;
}

export function useBlockActions(): BlockActions {
  const { t } = useTranslation();
  const { api, filterStore, queryClient, runInBackground } = useRuntime();
  const { showToast, showError } = useToast();

  async function setUserBlocked(userId: string, isBlocked: boolean): Promise<void> {
    const options = { path: { userId } };
    await (isBlocked ? api.blockUser(options) : api.unblockUser(options));
    // Removing a filter reloads the rooms, so it must follow the server's change.
    filterStore.getState().setFilter('blockedUserIds', userId, isBlocked);
    runInBackground(queryClient.invalidateQueries({ queryKey: ['me'] }));
  }

  return {
    blockUser: ({ id, nickname }) =>
      setUserBlocked(id, true).then(
        () => showToast({ type: 'success', message: t('posts.blocked', { nickname }) }),
        showError,
      ),
    unblockUser: (userId) => setUserBlocked(userId, false).catch(showError),
  };
}
