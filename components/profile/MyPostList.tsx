import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ContentSkeletons } from '@/components/lists/ContentSkeletons';
import { QueryList } from '@/components/lists/QueryList';
import { PostCard } from '@/components/posts/PostCard';
import { usePostMenu } from '@/components/posts/usePostMenu';
import { usePostList } from '@/hooks/profile/useProfileLists';

export function MyPostList(): ReactElement {
  const { t } = useTranslation();
  const openPostMenu = usePostMenu();
  return (
    <QueryList
      query={usePostList('listMyPosts')}
      skeleton={<ContentSkeletons />}
      getKey={({ id }) => id}
      renderItem={(post) => (
        <PostCard
          post={post}
          footer={
            <Button
              label={t('profile.myPosts.options')}
              icon="create-outline"
              variant="secondary"
              size="compact"
              onPress={() => openPostMenu(post)}
            />
          }
        />
      )}
      emptyState={{
        icon: 'chatbubbles',
        title: t('profile.myPosts.emptyTitle'),
        message: t('profile.myPosts.emptyMessage'),
        action: { label: t('common.notFound.action'), onPress: () => router.dismissTo('/') },
      }}
    />
  );
}
