import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeContext';
import { useToast } from '@/hooks/common/useToast';

interface AccountActions {
  signOut: () => void;
  deleteAccount: (options: { deleteMessages: boolean }) => void;
  isDeleting: boolean;
}

export function useAccountActions(userId: string): AccountActions {
  const { t } = useTranslation();
  const { api, sessionActions, draftStore, runInBackground } = useRuntime();
  const { showToast, showError } = useToast();

  const signOutMutation = useMutation({
    async mutationFn() {
      await sessionActions.signOut();
      runInBackground(sessionActions.revokePendingTokens());
    },
    onSuccess: () => showToast({ type: 'success', message: t('profile.signOut.done') }),
    onError: showError,
  });

  const deleteMutation = useMutation({
    async mutationFn(query: { deleteMessages: boolean }) {
      await api.deleteMe({ query });
      // Not `signOut`: the closed socket may have ended the session already, which keeps the drafts.
      draftStore.getState().clearUserDrafts(userId);
      await sessionActions.expireSession();
    },
    onSuccess: () => showToast({ type: 'success', message: t('profile.deleteAccount.done') }),
    onError: showError,
  });

  return {
    signOut: () => signOutMutation.mutate(),
    deleteAccount: deleteMutation.mutate,
    isDeleting: deleteMutation.isPending,
  };
}
