import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ContentSkeletons } from '@/components/lists/ContentSkeletons';
import { QueryList } from '@/components/lists/QueryList';
import { PostCard } from '@/components/posts/PostCard';
import { usePostActions } from '@/hooks/posts/usePostActions';
import { usePostList } from '@/hooks/profile/useProfileLists';

export function HiddenPostList(): ReactElement {
  const { t } = useTranslation();
  const unhideMutation = useMutation({ mutationFn: usePostActions().unhidePost });
  return (
    <QueryList
      query={usePostList('listHiddenPosts')}
      skeleton={<ContentSkeletons />}
      getKey={({ id }) => id}
      renderItem={(post) => (
        <PostCard
          post={post}
          footer={
            <Button
              label={t('profile.hiddenPosts.unhide')}
              icon="eye-outline"
              variant="secondary"
              size="compact"
              isLoading={unhideMutation.isPending && unhideMutation.variables === post.id}
              onPress={() => unhideMutation.mutate(post.id)}
            />
          }
        />
      )}
      emptyState={{
        icon: 'eye',
        title: t('profile.hiddenPosts.emptyTitle'),
        message: t('profile.hiddenPosts.emptyMessage'),
      }}
    />
  );
}
