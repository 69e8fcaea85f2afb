import { useTranslation } from 'react-i18next';

import type { Post } from '@/api/generated';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { useRuntime } from '@/context/RuntimeContext';
import { useRequireMember } from '@/hooks/auth/useRequireMember';
import { useOverlay } from '@/hooks/common/useOverlay';
import { usePostActions } from '@/hooks/posts/usePostActions';
import { getReportValue } from '@/lib/status';
import { getLikeState } from '@/stores/postStore';

import { EditPostSheet } from './EditPostSheet';
import { MenuPreview } from './MenuPreview';
import { openThread } from './postNavigation';
import { useDeleteItem } from './useDeleteItem';
import { useModerationItems } from './useModerationItems';

/** Returns `openPostMenu`. Pass `isInThread` on the post's own screen, which needs no Comment item. */
export function usePostMenu({ isInThread = false } = {}): (post: Post) => void {
  const { t } = useTranslation();
  const { sessionStore, postStore } = useRuntime();
  const { openOverlay } = useOverlay();
  const { setPostLiked, hidePost, deletePost } = usePostActions();
  const requireMember = useRequireMember();
  const getDeleteItem = useDeleteItem(t('posts.deleteQuestion'));
  const getModerationItems = useModerationItems();

  function getReactionItems(post: Post): MenuItem[] {
    const { isLiked } = getLikeState(postStore.getState(), post);
    const likeItem: MenuItem = {
      icon: isLiked ? 'heart' : 'heart-outline',
      label: t(isLiked ? 'posts.unlike' : 'posts.like'),
      onPress: () => requireMember(() => void setPostLiked(post, !isLiked)),
    };
    const commentItem: MenuItem = {
      icon: 'chatbubble-outline',
      label: t('posts.comment'),
      onPress: () => requireMember(() => openThread(post.id)),
    };
    return isInThread ? [likeItem] : [likeItem, commentItem];
  }

  function getOwnerItems(post: Post, userId: string): MenuItem[] {
    const editItem: MenuItem = {
      icon: 'create-outline',
      label: t('posts.edit'),
      onPress: () => openOverlay(<EditPostSheet post={post} userId={userId} />),
    };
    const deleteItem = getDeleteItem(() => void deletePost(post.id));
    return post.state === 'visible' ? [editItem, deleteItem] : [deleteItem];
  }

  return function openPostMenu(post) {
    if (post.state === 'deleted') return;
    const { user } = sessionStore.getState();
    const reportValue = getReportValue(post);
    const summary = post.text || (reportValue ? t(`status.report.${reportValue}`) : t('photos.photo'));
    const items: MenuItem[] = [
      ...(post.state === 'visible' ? getReactionItems(post) : []),
      { icon: 'eye-off-outline', label: t('posts.hide'), onPress: () => requireMember(() => void hidePost(post.id)) },
      ...(user?.id === post.userId
        ? getOwnerItems(post, user.id)
        : getModerationItems({ author: post.author, postId: post.id })),
    ];
    openOverlay(<MenuSheet preview={<MenuPreview author={post.author} text={summary} />} items={items} />);
  };
}
