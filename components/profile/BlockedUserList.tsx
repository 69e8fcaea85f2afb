import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/lists/QueryList';
import { UserCard } from '@/components/lists/UserCard';
import { useBlockActions } from '@/hooks/moderation/useBlockActions';
import { useBlockedUsers } from '@/hooks/profile/useProfileLists';

export function BlockedUserList(): ReactElement {
  const { t } = useTranslation();
  const unblockMutation = useMutation({ mutationFn: useBlockActions().unblockUser });
  return (
    <QueryList
      query={useBlockedUsers()}
      getKey={({ id }) => id}
      renderItem={(user) => (
        <UserCard
          user={user}
          action={{
            label: t('profile.blockedUsers.unblock'),
            accessibilityLabel: t('profile.blockedUsers.unblockUser', { nickname: user.nickname }),
            isLoading: unblockMutation.isPending && unblockMutation.variables === user.id,
            onPress: () => unblockMutation.mutate(user.id),
          }}
        />
      )}
      emptyState={{
        icon: 'people',
        title: t('profile.blockedUsers.emptyTitle'),
        message: t('profile.blockedUsers.emptyMessage'),
      }}
    />
  );
}
